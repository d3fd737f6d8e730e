import { getDropOff, getPickup } from '../geo.js';
import { MINUTE_MS } from '../time.js';
import { getHop } from './hops.js';

/**
 * Estimates the kilometres driven from `lastFix` until `endMs`, at the average speed of the trip's
 * route. `newestFix` may be too coarse to measure with, but still shows that a car has not moved.
 */
export function estimateFinalGapKm(trip, { lastFix, newestFix, endMs }) {
  const { distanceKm, durationMin } = trip.route;
  const dropOff = getDropOff(trip);
  const roadKmPerStraightM = distanceKm / Math.max(1, getHop(getPickup(trip), dropOff).distanceM);
  const getRoadKmTo = (position) => getHop(lastFix, position).distanceM * roadKmPerStraightM;
  const getKmSince = (fix) => (distanceKm * (endMs - fix.timeMs)) / (durationMin * MINUTE_MS);
  return Math.min(
    getKmSince(lastFix),
    getRoadKmTo(dropOff),
    getRoadKmTo(newestFix) + getKmSince(newestFix),
  );
}
