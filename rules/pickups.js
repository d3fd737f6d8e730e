// A phone without signal goes on working at a pickup that dispatch has moved. The trip therefore
// keeps `previousPickups`, each {pickupAddress, pickupLat, pickupLng, arrivedAt}.
import { getDistanceM, getPickup } from './geo.js';
import { parseAccurateFixes } from './pings.js';
import { getRestoredRoute } from './previousRoutes.js';
import { isAtPickup, isRemoteStart } from './stages.js';
import { SECOND_MS, toEpochMs, toIsoString } from './time.js';

// Another door of the same building needs no second Arrived.
const MAX_MOVE_AFTER_ARRIVAL_M = 100;
const MIN_STANDSTILL_MS = 45 * SECOND_MS;
const STANDSTILL_RADIUS_M = 30;
const RECENT_PING_COUNT = 30;

/** Returns the further changes to `trip` when dispatch moves its pickup to `position`. */
export function getMovedPickupChanges(trip, position) {
  if (!trip.driverId) return {};
  const { pickupAddress, pickupLat, pickupLng, arrivedAt } = trip;
  const isFar = getDistanceM(getPickup(trip), position) > MAX_MOVE_AFTER_ARRIVAL_M;
  return {
    previousPickups: [...trip.previousPickups, { pickupAddress, pickupLat, pickupLng, arrivedAt }],
    ...(isFar && { status: 'assigned', arrivedAt: null }),
  };
}

/** Returns the previous pickup that `position` is at, unless it is also at the current one. */
export function findPreviousPickup(trip, position) {
  if (position.lat === undefined || isAtPickup(trip, position)) return undefined;
  return trip.previousPickups?.findLast((pickup) => isAtPickup(pickup, position));
}

export function findPreviousArrival(trip) {
  return trip.previousPickups?.findLast((pickup) => pickup.arrivedAt);
}

/** An arrival at a previous pickup is only recorded, so that navigation leads on to the new one. */
export function getArrivalChanges(trip, action) {
  const reachedPickup = findPreviousPickup(trip, action);
  if (!reachedPickup) return { status: 'arrived', arrivedAt: action.at };
  const previousPickups = trip.previousPickups.map((pickup) =>
    pickup === reachedPickup ? { ...pickup, arrivedAt: action.at } : pickup,
  );
  return { previousPickups };
}

/** Returns the changes that put `trip` back at a previous `pickup`, if there is one. */
export function restorePickup(trip, pickup) {
  return pickup && { ...pickup, ...getRestoredRoute({ ...trip, ...pickup }) };
}

/** A Start that follows an arrival at a previous pickup shows that the passenger was there. */
export function getRestoredPickup(trip, startedAt) {
  const pickup = !trip.arrivedAt && findPreviousArrival(trip);
  if (!pickup) return {};
  const arrivedMs = Math.min(toEpochMs(pickup.arrivedAt), toEpochMs(startedAt));
  return { ...restorePickup(trip, pickup), arrivedAt: toIsoString(arrivedMs) };
}

/** Like `getRestoredPickup` after a refused start. A `start-here` was where `pings` put the car. */
export function getDrivenPickup(trip, pings, startedAt) {
  if (trip.arrivedAt || findPreviousArrival(trip)) return getRestoredPickup(trip, startedAt);
  const startFix = parseAccurateFixes(pings).findLast((fix) => fix.timeMs <= toEpochMs(startedAt));
  return startFix && restorePickup(trip, findPreviousPickup(trip, startFix));
}

/** Returns whether `pings` end with a standstill within walking distance of the pickup. */
export function hasStoodNearPickup(trip, pings) {
  const fixes = parseAccurateFixes(pings.slice(-RECENT_PING_COUNT));
  const lastFix = fixes.at(-1);
  if (!lastFix || isRemoteStart(trip, lastFix)) return false;
  const movingIndex = fixes.findLastIndex(
    (fix) => getDistanceM(fix, lastFix) > STANDSTILL_RADIUS_M,
  );
  return lastFix.timeMs - fixes[movingIndex + 1].timeMs >= MIN_STANDSTILL_MS;
}
