import { getDistanceM, getDropOff, getPickup } from './geo.js';
import { isAtDropOff } from './meter.js';
import { parseAccurateFixes } from './pings.js';
import { ARRIVAL_RADIUS_M } from './stages.js';
import { MINUTE_MS, toEpochMs, toIsoString } from './time.js';
import { getTrackLengthM } from './track/hops.js';

// Long enough to unload luggage.
const MAX_STOP_MS = 3 * MINUTE_MS;
// Beyond ARRIVAL_RADIUS_M, a stop is more likely to be traffic.
const MAX_DISTANT_STOP_MS = 10 * MINUTE_MS;
const STOP_SEARCH_MARGIN_M = 60;
const MAX_STOPPED_HOP_M = 10;
// One-way streets can lead a car this far around the drop-off.
const DEPARTURE_DISTANCE_M = 500;
// Fewer fixes outside the area can be a GPS spike.
const MIN_DEPARTURE_FIX_COUNT = 3;

/** Returns each stay in the drop-off's area as {fixes, hasLeft}. A round trip must leave it first. */
function listVisits(trip, fixes) {
  const visits = [];
  let outsideCount = isAtDropOff(trip, getPickup(trip)) ? 0 : MIN_DEPARTURE_FIX_COUNT;
  for (const fix of fixes) {
    const distanceM = getDistanceM(fix, getDropOff(trip));
    if (isAtDropOff(trip, fix)) {
      if (outsideCount >= MIN_DEPARTURE_FIX_COUNT) visits.push({ fixes: [], hasLeft: false });
      visits.at(-1)?.fixes.push({ ...fix, distanceM });
      outsideCount = 0;
    } else {
      outsideCount += 1;
      const isDeparture =
        outsideCount >= MIN_DEPARTURE_FIX_COUNT && distanceM > DEPARTURE_DISTANCE_M;
      if (isDeparture && visits.length > 0) visits.at(-1).hasLeft = true;
    }
  }
  return visits;
}

/** Returns the first stop near the closest approach, or that approach if the car never stopped. */
function findArrivalFix(fixes) {
  const closestFix = fixes.reduce((closest, fix) =>
    fix.distanceM < closest.distanceM ? fix : closest,
  );
  const stopFix = fixes
    .slice(0, -1)
    .find(
      (fix, index) =>
        fix.distanceM <= closestFix.distanceM + STOP_SEARCH_MARGIN_M &&
        getDistanceM(fix, fixes[index + 1]) <= MAX_STOPPED_HOP_M,
    );
  return { ...(stopFix ?? closestFix), hasStopped: Boolean(stopFix) };
}

/** On a divided road, the booked route itself leads past the drop-off and back. */
function isPassingOnRoute({ route }, fixes, { hasStopped, timeMs }) {
  if (hasStopped || !route) return false;
  const drivenM = getTrackLengthM(fixes.filter((fix) => fix.timeMs <= timeMs));
  return route.distanceKm * 1000 - drivenM > DEPARTURE_DISTANCE_M;
}

/**
 * Returns when the car reached the drop-off, if by `time` it has left or has stood there for so
 * long that Complete is overdue. Otherwise returns null.
 */
export function findOverdueDropOffTime(trip, pings, time) {
  // The car may have passed a place before it became the drop-off.
  const dropOffSetAt = trip.previousDropOffs?.at(-1)?.replacedAt ?? trip.startedAt;
  const startMs = Math.max(toEpochMs(trip.startedAt), toEpochMs(dropOffSetAt));
  const tripFixes = parseAccurateFixes(pings).filter((fix) => fix.timeMs >= startMs);
  const arrival = listVisits(trip, tripFixes)
    .map(({ fixes, hasLeft }) => ({ ...findArrivalFix(fixes), hasLeft }))
    .findLast(({ distanceM, hasLeft }) => distanceM <= ARRIVAL_RADIUS_M || !hasLeft);
  if (!arrival || isPassingOnRoute(trip, tripFixes, arrival)) return null;
  const maxStopMs = arrival.distanceM <= ARRIVAL_RADIUS_M ? MAX_STOP_MS : MAX_DISTANT_STOP_MS;
  const isOverdue = arrival.hasLeft || toEpochMs(time) - arrival.timeMs >= maxStopMs;
  return isOverdue ? toIsoString(arrival.timeMs) : null;
}
