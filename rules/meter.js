import { getDistanceM, getDropOff, toRoundedKm } from './geo.js';
import { parsePing } from './pings.js';
import { MINUTE_MS, toEpochMs } from './time.js';
import {
  dropDuplicateFixes,
  dropInaccurateFixes,
  dropSpikes,
  dropStationaryDrift,
  dropUnreachableFixes,
} from './trackFilters.js';

const DROP_OFF_RADIUS_M = 500;
const MIN_GAP_MS = MINUTE_MS;
const MAX_ESTIMATED_DURATION_FACTOR = 2;

function parseFixes(pings) {
  return pings
    .map(parsePing)
    .filter(Boolean)
    .sort((first, second) => first.timeMs - second.timeMs);
}

function measureFixes(fixes) {
  const validFixes = dropSpikes(
    dropUnreachableFixes(dropInaccurateFixes(dropDuplicateFixes(fixes))),
  );
  const path = dropStationaryDrift(validFixes);
  let distanceM = 0;
  for (let index = 1; index < path.length; index++) {
    distanceM += getDistanceM(path[index - 1], path[index]);
  }
  return { distanceKm: toRoundedKm(distanceM), path, validFixes };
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
  return getDistanceM(position, getDropOff(trip)) <= DROP_OFF_RADIUS_M;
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
  const isEstimated = gapsMs > (endMs - startMs) / 2;
  if (!isEstimated) return { distanceKm, durationMin, isEstimated, path };

  const lastFix = validFixes.at(-1);
  return {
    distanceKm: !lastFix || isAtDropOff(trip, lastFix) ? trip.route.distanceKm : distanceKm,
    durationMin: Math.min(durationMin, trip.route.durationMin * MAX_ESTIMATED_DURATION_FACTOR),
    isEstimated,
    path,
  };
}
