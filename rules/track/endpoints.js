import { TRIP_PING_INTERVAL_MS } from '../pings.js';
import { SECOND_MS } from '../time.js';
import {
  getSpeedMps,
  interpolateFix,
  listHops,
  MAX_START_FIX_AGE_S,
  POSITION_TOLERANCE_M,
} from './hops.js';
import { getResidual } from './jumps.js';

const MAX_RUN_DURATION_MS = 12 * SECOND_MS;

/** Returns whether the first hop looks too fast only because the Start ping's position is old. */
function isStaleStart(fixes) {
  const [hop, nextHop] = listHops(fixes.slice(0, 3));
  const travelS = hop.distanceM / getSpeedMps(nextHop);
  const durationS = Math.min(travelS, hop.durationS + MAX_START_FIX_AGE_S);
  return getResidual({ ...hop, durationS }, nextHop).distanceM <= 2 * POSITION_TOLERANCE_M;
}

function isDisplacedRun(runFixes, jumps, innerHopIndex) {
  // Several jumps in a row next to agreeing fixes are a fast start or stop on winding streets.
  const isJumpIsolated = jumps.every((jump) => jump.index !== innerHopIndex);
  return isJumpIsolated && runFixes.at(-1).timeMs - runFixes[0].timeMs <= MAX_RUN_DURATION_MS;
}

/** Drops the few fixes before the first jump or after the last one, which have no jump back. */
export function dropDisplacedEndpoints(fixes, { getJumps }) {
  const jumps = getJumps();
  const excessiveJumps = jumps.filter((jump) => jump.excessM > POSITION_TOLERANCE_M);
  if (excessiveJumps.length === 0) return fixes;

  const firstIndex = excessiveJumps[0].index;
  const lastIndex = excessiveJumps.at(-1).index;
  const head = fixes.slice(0, firstIndex + 1);
  const tail = fixes.slice(lastIndex + 1);
  const isHeadDisplaced =
    head.length === 1 ? !isStaleStart(fixes) : isDisplacedRun(head, jumps, firstIndex + 1);
  const isTailDisplaced = tail.length === 1 || isDisplacedRun(tail, jumps, lastIndex - 1);
  const keptFixes = fixes.slice(
    isHeadDisplaced ? head.length : 0,
    isTailDisplaced ? -tail.length : fixes.length,
  );
  // In a track of a few fixes, both sides of one jump can qualify. The longer one stays.
  if (keptFixes.length === 0) return head.length >= tail.length ? head : tail;
  return keptFixes;
}

/** Continues the hop to `endFix` toward `timeMs`, by at most itself and one ping interval. */
function extrapolateFix(innerFix, endFix, timeMs) {
  const hopDurationMs = Math.abs(endFix.timeMs - innerFix.timeMs);
  const durationMs = Math.min(
    Math.abs(timeMs - endFix.timeMs),
    hopDurationMs,
    TRIP_PING_INTERVAL_MS,
  );
  return interpolateFix(innerFix, endFix, 1 + durationMs / hopDurationMs);
}

/**
 * No hop bridges an endpoint of `usableFixes` that is missing from `validFixes`, so this extends
 * `pathFixes` there, unless that end is collapsed drift.
 */
export function replaceDroppedEndpoints(pathFixes, { usableFixes, validFixes }) {
  function listReplacements(endIndex, innerIndex) {
    const endFix = pathFixes.at(endIndex);
    const originalFix = usableFixes.at(endIndex);
    if (endFix === originalFix || endFix !== validFixes.at(endIndex)) return [];
    return [extrapolateFix(pathFixes.at(innerIndex), endFix, originalFix.timeMs)];
  }

  if (pathFixes.length < 2) return pathFixes;
  return listReplacements(0, 1).concat(pathFixes, listReplacements(-1, -2));
}
