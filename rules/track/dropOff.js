import { getDropOff, getPickup } from '../geo.js';
import { getHop, toPoint } from './hops.js';
import { isMoving } from './quality.js';
import { findStandstillIndex } from './standstill.js';

const MIN_DROP_OFF_RADIUS_M = 100;
const MAX_DROP_OFF_RADIUS_M = 500;
const MAX_ALIGHTING_S = 50;

/** A destination that the driver typed has no position. */
export function hasDropOff(trip) {
  return typeof trip.dropLat === 'number';
}

export function getDropOffDistanceM(trip, position) {
  return hasDropOff(trip)
    ? getHop(toPoint(position), toPoint(getDropOff(trip))).distanceM
    : Infinity;
}

/** On a short trip the radius is half of the way, so that it does not include the pickup. */
export function isAtDropOff(trip, position) {
  const halfwayM = getDropOffDistanceM(trip, getPickup(trip)) / 2;
  const radiusM = Math.min(Math.max(halfwayM, MIN_DROP_OFF_RADIUS_M), MAX_DROP_OFF_RADIUS_M);
  return getDropOffDistanceM(trip, position) <= radiusM;
}

/**
 * Drops a final standstill that is a frozen position: the driver says that the car is at the
 * drop-off, and the standstill is elsewhere.
 */
export function dropFrozenEnd(trip, fixes) {
  const lastFix = fixes.at(-1);
  const repeatedIndex = findStandstillIndex(fixes, 0);
  const wasMoving = isMoving(fixes[repeatedIndex]);
  const unrepeatedFixes = fixes.slice(0, repeatedIndex + 1);
  // Without a drop-off nobody is asked, but no car stays exactly where it reported driving.
  if (!hasDropOff(trip)) return wasMoving ? unrepeatedFixes : fixes;

  if (!trip.isAtDropOff || getDropOffDistanceM(trip, lastFix) <= MIN_DROP_OFF_RADIUS_M) {
    return fixes;
  }
  if (!isAtDropOff(trip, lastFix)) return fixes.slice(0, findStandstillIndex(fixes) + 1);
  // Passengers often get out a little short, so only exact repeats are suspect there.
  const isLasting = getHop(fixes[repeatedIndex], lastFix).durationS > MAX_ALIGHTING_S;
  return wasMoving || isLasting ? unrepeatedFixes : fixes;
}
