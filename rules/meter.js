import { toRoundedKm } from './geo.js';
import { ARRIVAL_RADIUS_M } from './stages.js';
import { MINUTE_MS } from './time.js';
import { buildPath, checkFixes, parseFixes } from './track/checks.js';
import { getDropOffDistanceM, hasDropOff } from './track/dropOff.js';
import { estimateFinalGapM, getMaxDurationMs } from './track/finalGap.js';
import { bridgeGaps } from './track/gaps.js';
import { createRouteLine } from './track/routeLine.js';
import { STANDSTILL_RADIUS_M } from './track/standstill.js';
import { buildTripTrack } from './track/tripTrack.js';

export { isAtDropOff } from './track/dropOff.js';
export { getTrackStartTime } from './track/tripTrack.js';

const MAX_UNREVIEWED_ESTIMATE_RATIO = 0.1;

/** Returns the result of `measureTrip` as `measurement`, and the parts of it that are estimated. */
function analyzeTrip(trip, pings, endedAt) {
  const track = buildTripTrack(trip, pings, endedAt);
  const { startMs, endMs, segments, path, lastFix, hasFinalGap } = track;
  const hasClosedGap = segments.length > 1;
  const line = hasClosedGap || hasFinalGap ? createRouteLine(trip) : null;
  const bridges = bridgeGaps(track, line);
  const drivenM = Math.max(0, track.pathLengthM + bridges.addedM);

  // Losing GPS under the drop-off's own roof hides no driving. A round trip must first have left.
  const hasArrived =
    drivenM > ARRIVAL_RADIUS_M && getDropOffDistanceM(trip, lastFix) <= STANDSTILL_RADIUS_M;
  const isEndUnknown = hasFinalGap && !hasArrived;
  const finalGapM = isEndUnknown ? estimateFinalGapM(trip, track, { line, drivenM }) : 0;
  const addedM = Math.max(0, Math.min(finalGapM, (line?.lengthM ?? Infinity) - bridges.estimatedM));

  const elapsedMs = endMs - startMs;
  const durationMs = Math.min(elapsedMs, getMaxDurationMs(lastFix.timeMs - startMs, line));
  return {
    measurement: {
      distanceKm: toRoundedKm(drivenM + addedM),
      durationMin: Math.round(durationMs / MINUTE_MS),
      isEstimated:
        hasClosedGap || isEndUnknown || track.hasUnexplainedJump || durationMs < elapsedMs,
      path,
    },
    isEndUnknown,
    estimatedKm: toRoundedKm(bridges.estimatedM + addedM),
    estimatedMin: hasFinalGap ? (endMs - lastFix.timeMs) / MINUTE_MS : 0,
  };
}

/** Measures the distance driven. `pings` may be unordered, repeated or invalid. */
export function measureTrack(pings) {
  const { usableFixes, validFixes } = checkFixes(parseFixes(pings));
  const { path, pathLengthM } = buildPath({ usableFixes, validFixes });
  return { distanceKm: toRoundedKm(pathLengthM), path, validFixes };
}

/**
 * Returns the billable {distanceKm, durationMin, isEstimated, path} of `trip` from its `startedAt`
 * to `endedAt`. `trip.isAtDropOff` is the driver's answer at Complete, if there is one.
 * `trip.isPickupUnknown` says that the trip began elsewhere than booked, without a good fix.
 */
export function measureTrip(trip, pings, endedAt) {
  return analyzeTrip(trip, pings, endedAt).measurement;
}

/** Returns whether Complete at `time` must ask the driver if the car is at the drop-off. */
export function needsDropOffAnswer(trip, pings, time) {
  return hasDropOff(trip) && analyzeTrip({ ...trip, isAtDropOff: true }, pings, time).isEndUnknown;
}

/** Returns whether the gaps' distance and the final gap's time are worth over a tenth of `fare`. */
export function needsEstimateReview(trip, pings, endedAt, fare) {
  const { measurement, estimatedKm, estimatedMin } = analyzeTrip(trip, pings, endedAt);
  const estimatedAmount = estimatedKm * trip.rates.perKm + estimatedMin * trip.rates.perMin;
  return measurement.isEstimated && estimatedAmount > fare * MAX_UNREVIEWED_ESTIMATE_RATIO;
}
