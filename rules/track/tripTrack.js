import { getPickup } from '../geo.js';
import { isGoodFix, MAX_FIX_AGE_MS } from '../pings.js';
import { SECOND_MS, toEpochMs, toIsoString } from '../time.js';
import { buildPath, checkFixes, parseFixes } from './checks.js';
import { dropFrozenEnd } from './dropOff.js';
import { toPoint } from './hops.js';
import { listJumps } from './jumps.js';
import { MAX_HOP_DURATION_S, splitAtGaps } from './segments.js';

const MAX_UNMARKED_JUMP_M = 75;

function isGap(fromMs, toMs) {
  return toMs - fromMs > MAX_HOP_DURATION_S * SECOND_MS;
}

/** The first hop may look like a jump only because the position at Start is old. */
function isUnexplained({ index, excessM }) {
  return index > 0 && excessM > MAX_UNMARKED_JUMP_M;
}

/** Returns the time of the earliest ping that the meter reads: a fix that is still good at Start. */
export function getTrackStartTime({ acceptedAt, startedAt }) {
  const oldestMs = toEpochMs(startedAt) - MAX_FIX_AGE_MS;
  // The phone keeps a trip's pings only from its acceptance.
  return toIsoString(Math.max(oldestMs, toEpochMs(acceptedAt ?? oldestMs)));
}

/** Returns the fixes from Start to `endMs`. The last good one until Start is dated at Start. */
function selectTripFixes(trip, pings, { startMs, endMs }) {
  const oldestMs = toEpochMs(getTrackStartTime(trip));
  const fixes = parseFixes(pings).filter(({ timeMs }) => timeMs >= oldestMs && timeMs <= endMs);
  const startFix = fixes.findLast((fix) => fix.timeMs <= startMs && isGoodFix(fix, startMs));
  const laterFixes = fixes.filter((fix) => fix.timeMs > startMs);
  if (!startFix) return { fixes: laterFixes };
  startFix.timeMs = startMs;
  return { startFix, fixes: [startFix, ...laterFixes] };
}

/**
 * Returns what the pings show of `trip` until `endedAt`. Its `segments` always begin at Start:
 * without a valid fix there, at the pickup, or where that is unknown at the first fix.
 */
export function buildTripTrack(trip, pings, endedAt) {
  const startMs = toEpochMs(trip.startedAt);
  const endMs = Math.max(startMs, toEpochMs(endedAt));
  const { startFix, fixes } = selectTripFixes(trip, pings, { startMs, endMs });
  const pickup = trip.isPickupUnknown ? null : toPoint(getPickup(trip), startMs);
  const checked = checkFixes(fixes, { pickup, startFix });

  const [firstFix] = checked.validFixes;
  const isStartAssumed = !startFix || !firstFix || isGap(startMs, firstFix.timeMs);
  const assumedFixes = isStartAssumed
    ? [toPoint(pickup ?? firstFix ?? getPickup(trip), startMs)]
    : [];
  const validFixes = dropFrozenEnd(trip, assumedFixes.concat(checked.validFixes));
  const lastFix = validFixes.at(-1);
  const hasFinalGap = isGap(lastFix.timeMs, endMs);

  // An end that lies in a gap is bridged, and must not be extrapolated as well.
  const usableFixes = [
    assumedFixes[0] ?? startFix,
    hasFinalGap ? lastFix : checked.usableFixes.at(-1),
  ];
  const { path, pathLengthM } = buildPath({ usableFixes, validFixes: firstFix ? validFixes : [] });
  const segments = splitAtGaps(validFixes);
  return {
    startMs,
    endMs,
    fixes,
    segments,
    path,
    pathLengthM,
    lastFix,
    isStartAssumed,
    hasFinalGap,
    hasUnexplainedJump: listJumps(validFixes).some(isUnexplained),
  };
}
