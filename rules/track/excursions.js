import { SECOND_MS } from '../time.js';
import { getHop, getTrackLengthM, isReversal, listHops, POSITION_TOLERANCE_M } from './hops.js';
import { getResidual, listJumps } from './jumps.js';

// An excursion is a run of fixes that the track enters by one jump and leaves by another.

// Dropping a longer run would lose more real distance than its jumps add.
const MAX_RUN_DURATION_MS = 60 * SECOND_MS;
const MAX_ENDPOINT_RUN_DURATION_MS = 12 * SECOND_MS;
// These two bound the work for each jump.
const MAX_RUN_LENGTH = 60;
const MAX_PENDING_JUMP_COUNT = 3;

function getDurationMs(fixes) {
  return fixes.at(-1).timeMs - fixes[0].timeMs;
}

/** Returns the fixes from the start of the first jump to the end of the last. */
function listSpannedFixes(fixes, jumps) {
  return fixes.slice(jumps[0].index, jumps.at(-1).index + 2);
}

/** The excess length of an excursion is a detour, while that of a sudden sprint is progress. */
function isExcursion(fixes, jumps) {
  const excessM = jumps.reduce((totalM, jump) => totalM + jump.excessM, 0);
  if (jumps.length < 2 || excessM <= POSITION_TOLERANCE_M) return false;
  const spannedFixes = listSpannedFixes(fixes, jumps);
  if (getDurationMs(spannedFixes.slice(1, -1)) > MAX_RUN_DURATION_MS) return false;
  const progressM = getHop(spannedFixes[0], spannedFixes.at(-1)).distanceM;
  return getTrackLengthM(spannedFixes) - progressM > excessM / 2;
}

function dropExcursions(fixes, jumpGroups) {
  const isDropped = Array(fixes.length).fill(false);
  for (const jumps of jumpGroups) isDropped.fill(true, jumps[0].index + 1, jumps.at(-1).index + 1);
  return fixes.filter((_, index) => !isDropped[index]);
}

function groupAdjacentJumps(jumps) {
  const jumpGroups = [];
  for (const jump of jumps) {
    if (jumpGroups.at(-1)?.at(-1).index === jump.index - 1) jumpGroups.at(-1).push(jump);
    else jumpGroups.push([jump]);
  }
  return jumpGroups;
}

/** Drops a fix, or several scattered fixes in a row, with a jump on both sides. */
export function dropSpikes(fixes) {
  const jumpGroups = groupAdjacentJumps(listJumps(fixes));
  const spikes = jumpGroups.filter((jumps) => isExcursion(fixes, jumps));
  return dropExcursions(fixes, spikes);
}

function isJumpBack(fixes, entry, exit) {
  if (exit.index - entry.index > MAX_RUN_LENGTH || !isExcursion(fixes, [entry, exit])) return false;
  const hops = listHops(listSpannedFixes(fixes, [entry, exit]));
  return isReversal(getResidual(hops[0], hops[1]), getResidual(hops.at(-1), hops.at(-2)));
}

/** Drops the fixes between a jump and a jump back, which a reflected signal causes. */
export function dropDisplacedRuns(fixes) {
  const jumpPairs = [];
  let pendingJumps = [];
  for (const jump of listJumps(fixes)) {
    const entry = pendingJumps.find((candidate) => isJumpBack(fixes, candidate, jump));
    if (entry) jumpPairs.push([entry, jump]);
    pendingJumps = entry ? [] : [jump, ...pendingJumps].slice(0, MAX_PENDING_JUMP_COUNT);
  }
  return dropExcursions(fixes, jumpPairs);
}

function isDisplacedEndpoint(runFixes, jump, innerJump) {
  // A run that is followed by more jumps is a fast start on winding streets.
  const isIsolated = !innerJump || Math.abs(innerJump.index - jump.index) > 1;
  return (
    jump.excessM > POSITION_TOLERANCE_M &&
    (runFixes.length === 1 ||
      (isIsolated && getDurationMs(runFixes) <= MAX_ENDPOINT_RUN_DURATION_MS))
  );
}

/** Drops the few fixes before the first jump or after the last one, which have no jump back. */
export function dropDisplacedEndpoints(fixes) {
  const jumps = listJumps(fixes);
  if (jumps.length === 0 || fixes.length < 3) return fixes;
  const head = fixes.slice(0, jumps[0].index + 1);
  const tail = fixes.slice(jumps.at(-1).index + 1);
  return fixes.slice(
    isDisplacedEndpoint(head, jumps[0], jumps[1]) ? head.length : 0,
    isDisplacedEndpoint(tail, jumps.at(-1), jumps.at(-2)) ? -tail.length : fixes.length,
  );
}
