import { getPickup } from '../geo.js';
import { isGoodFix, MAX_FIX_AGE_MS, parsePing } from '../pings.js';
import { toEpochMs, toIsoString } from '../time.js';
import { buildPath, checkFixes, parseFixes } from './checks.js';
import { dropFrozenEnd } from './dropOff.js';
import { toPoint } from './hops.js';
import { isGapDuration, splitAtGaps } from './segments.js';

const MAX_UNMARKED_JUMP_M = 75;

/** The first hop may look like a jump only because the position at Start is old. */
function isUnexplained({ index, excessM }, isStartAssumed) {
  return (index > 0 || isStartAssumed) && excessM > MAX_UNMARKED_JUMP_M;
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
  const pickupFixes = fixes.filter((fix) => fix.timeMs <= startMs && isGoodFix(fix, startMs));
  const laterFixes = fixes.filter((fix) => fix.timeMs > startMs);
  if (pickupFixes.length === 0) return { pickupFixes, fixes: laterFixes };
  const startFix = parsePing({ ...pickupFixes.at(-1), recordedAt: toIsoString(startMs) });
  return { pickupFixes, startFix, fixes: [startFix].concat(laterFixes) };
}

/**
 * Returns what the pings show of `trip` until `endedAt`. Its `segments` always begin at Start:
 * without a valid fix there, at the pickup, or where that is unknown at the first fix.
 */
export function buildTripTrack(trip, pings, endedAt) {
  const startMs = toEpochMs(trip.startedAt);
  const endMs = Math.max(startMs, toEpochMs(endedAt));
  const { pickupFixes, startFix, fixes } = selectTripFixes(trip, pings, { startMs, endMs });
  const pickup = trip.isPickupUnknown ? null : toPoint(getPickup(trip), startMs);
  const checked = checkFixes(fixes, { pickup, startFix });

  const [firstFix] = checked.validFixes;
  const isStartAssumed = !startFix || !firstFix || isGapDuration(startMs, firstFix.timeMs);
  const assumedFixes = isStartAssumed
    ? [toPoint(pickup ?? firstFix ?? getPickup(trip), startMs)]
    : [];
  const validFixes = dropFrozenEnd(trip, assumedFixes.concat(checked.validFixes), {
    pickupFixes,
    hasFinalJump: checked.usableFixes.at(-1) !== checked.validFixes.at(-1),
  });
  const lastFix = validFixes.at(-1);
  const hasFinalGap = isGapDuration(lastFix.timeMs, endMs);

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
    hasUnexplainedJump: checked.getJumps().some((jump) => isUnexplained(jump, isStartAssumed)),
  };
}
