import { getDropOff, toRoundedKm } from './geo.js';
import { isGoodFix, MAX_FIX_AGE_MS, parsePing } from './pings.js';
import { MINUTE_MS, toEpochMs, toIsoString } from './time.js';
import { collapseStationaryDrift } from './track/drift.js';
import { dropDisplacedEndpoints, replaceDroppedEndpoints } from './track/endpoints.js';
import { dropDisplacedRuns, dropSpikes } from './track/excursions.js';
import { estimateFinalGapKm } from './track/finalGap.js';
import { getHop, getTrackLengthM } from './track/hops.js';
import { dropDuplicateFixes, dropFrozenFixes, dropInaccurateFixes } from './track/quality.js';
import { dropUnreachableFixes } from './track/reachability.js';
import { dropCloseFixes, dropOversampledFixes } from './track/spacing.js';

const DROP_OFF_RADIUS_M = 500;
const MIN_GAP_MS = MINUTE_MS;
const MAX_ESTIMATED_DURATION_FACTOR = 2;

// Each check takes time-ordered fixes and returns those that pass it.
const QUALITY_CHECKS = [
  dropDuplicateFixes,
  dropInaccurateFixes,
  dropFrozenFixes,
  dropOversampledFixes,
];
const MOTION_CHECKS = [dropSpikes, dropUnreachableFixes, dropDisplacedRuns, dropDisplacedEndpoints];

function parseFixes(pings) {
  return pings
    .map(parsePing)
    .filter(Boolean)
    .sort((first, second) => first.timeMs - second.timeMs);
}

function applyChecks(checks, fixes) {
  return checks.reduce((keptFixes, applyCheck) => applyCheck(keptFixes), fixes);
}

function measureFixes(fixes) {
  const usableFixes = applyChecks(QUALITY_CHECKS, fixes);
  const validFixes = applyChecks(MOTION_CHECKS, usableFixes);
  const movingFixes = collapseStationaryDrift(validFixes);
  const pathFixes = dropCloseFixes(
    replaceDroppedEndpoints(movingFixes, { usableFixes, validFixes }),
  );
  const path = pathFixes.map(({ lat, lng }) => ({ lat, lng }));
  return { distanceKm: toRoundedKm(getTrackLengthM(pathFixes)), path, validFixes };
}

function sumGapsMs(timesMs) {
  let totalMs = 0;
  for (let index = 1; index < timesMs.length; index++) {
    const gapMs = timesMs[index] - timesMs[index - 1];
    if (gapMs > MIN_GAP_MS) totalMs += gapMs;
  }
  return totalMs;
}

export function isAtDropOff(trip, position) {
  return getHop(position, getDropOff(trip)).distanceM <= DROP_OFF_RADIUS_M;
}

function estimateDistanceKm(trip, { trackedKm, fixes, lastFix, endMs }) {
  const routeKm = trip.route.distanceKm;
  if (!lastFix || isAtDropOff(trip, lastFix)) return routeKm;
  if (endMs - lastFix.timeMs <= MIN_GAP_MS || trackedKm >= routeKm) return trackedKm;
  const newestFix = dropFrozenFixes(dropDuplicateFixes(fixes)).at(-1);
  const finalGapKm = estimateFinalGapKm(trip, { lastFix, newestFix, endMs });
  return toRoundedKm(Math.min(trackedKm + finalGapKm, routeKm) * 1000);
}

/** Measures the distance driven. `pings` may be unordered, repeated or invalid. */
export function measureTrack(pings) {
  return measureFixes(parseFixes(pings));
}

/** Returns the billable distance and duration of `trip` from its `startedAt` to `endedAt`. */
export function measureTrip(trip, pings, endedAt) {
  const startMs = toEpochMs(trip.startedAt);
  const endMs = Math.max(startMs, toEpochMs(endedAt));
  const fixes = parseFixes(pings).filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);
  const { distanceKm, path, validFixes } = measureFixes(fixes);
  const durationMin = Math.round((endMs - startMs) / MINUTE_MS);

  const gapsMs = sumGapsMs([startMs, ...validFixes.map((fix) => fix.timeMs), endMs]);
  const isMostlyUntracked = gapsMs > (endMs - startMs) / 2;
  const lastFix = validFixes.at(-1);
  const hasFinalGap = Boolean(lastFix) && endMs - lastFix.timeMs > MIN_GAP_MS;
  const isEstimated = isMostlyUntracked || (hasFinalGap && !isAtDropOff(trip, lastFix));
  if (!isEstimated) return { distanceKm, durationMin, isEstimated, path };

  const maxDurationMin = trip.route.durationMin * MAX_ESTIMATED_DURATION_FACTOR;
  return {
    distanceKm: estimateDistanceKm(trip, { trackedKm: distanceKm, fixes, lastFix, endMs }),
    durationMin: isMostlyUntracked ? Math.min(durationMin, maxDurationMin) : durationMin,
    isEstimated,
    path,
  };
}

/** Returns the time of the earliest ping that the meter reads: a fix that is still good at Start. */
export function getTrackStartTime({ acceptedAt, startedAt }) {
  const oldestMs = toEpochMs(startedAt) - MAX_FIX_AGE_MS;
  // The phone keeps a trip's pings only from its acceptance.
  return toIsoString(Math.max(oldestMs, toEpochMs(acceptedAt ?? oldestMs)));
}

/** Returns whether Complete at `time` must ask the driver if the car is at the drop-off. */
export function needsDropOffAnswer(trip, pings, time) {
  return trip.dropLat !== null && !isGoodFix(measureTrack(pings).validFixes.at(-1), time);
}

/** Returns whether the estimated part of the trip is worth over a tenth of `fare`. */
export function needsEstimateReview(trip, pings, endedAt, fare) {
  const estimatedKm = measureTrip(trip, pings, endedAt).distanceKm - measureTrack(pings).distanceKm;
  return estimatedKm * trip.rates.perKm > fare / 10;
}
