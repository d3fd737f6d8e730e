import { SECOND_MS } from '../time.js';
import { getHop, getTrackLengthM, isReversal, listHops, POSITION_TOLERANCE_M } from './hops.js';
import { getResidual } from './jumps.js';

// An excursion is a run of fixes that the track enters by one jump and leaves by another.

// Dropping a longer run would lose more real distance than its jumps add.
const MAX_RUN_DURATION_MS = 60 * SECOND_MS;
// A hop between two scattered fixes can look normal by chance, so a group may skip one hop.
const MAX_JUMP_SPACING = 2;
// These two bound the work for each jump.
const MAX_RUN_LENGTH = 60;
const MAX_PENDING_JUMP_COUNT = 3;

/** Returns the fixes from the start of the first jump to the end of the last. */
function listSpannedFixes(fixes, jumps) {
  return fixes.slice(jumps[0].index, jumps.at(-1).index + 2);
}

/** The excess length of an excursion is a detour, while that of a sudden sprint is progress. */
function isExcursion(fixes, jumps) {
  const excessM = jumps.reduce((totalM, jump) => totalM + jump.excessM, 0);
  if (jumps.length < 2 || excessM <= POSITION_TOLERANCE_M) return false;
  const spannedFixes = listSpannedFixes(fixes, jumps);
  if (spannedFixes.at(-2).timeMs - spannedFixes[1].timeMs > MAX_RUN_DURATION_MS) return false;
  const progressM = getHop(spannedFixes[0], spannedFixes.at(-1)).distanceM;
  return getTrackLengthM(spannedFixes) - progressM > excessM / 2;
}

function dropExcursions(fixes, jumpGroups) {
  const isDropped = Array(fixes.length).fill(false);
  for (const jumps of jumpGroups) isDropped.fill(true, jumps[0].index + 1, jumps.at(-1).index + 1);
  return fixes.filter((_, index) => !isDropped[index]);
}

function groupNearbyJumps(jumps) {
  const jumpGroups = [];
  for (const jump of jumps) {
    const group = jumpGroups.at(-1);
    if (group && jump.index - group.at(-1).index <= MAX_JUMP_SPACING) group.push(jump);
    else jumpGroups.push([jump]);
  }
  return jumpGroups;
}

/** Drops a fix, or several scattered fixes in a row, with a jump on both sides. */
export function dropSpikes(fixes, { getJumps }) {
  const spikes = groupNearbyJumps(getJumps()).filter((group) => isExcursion(fixes, group));
  return dropExcursions(fixes, spikes);
}

function isJumpBack(fixes, entry, exit) {
  if (exit.index - entry.index > MAX_RUN_LENGTH || !isExcursion(fixes, [entry, exit])) return false;
  const hops = listHops(listSpannedFixes(fixes, [entry, exit]));
  return isReversal(getResidual(hops[0], hops[1]), getResidual(hops.at(-1), hops.at(-2)));
}

/** Drops the fixes between a jump and a jump back, which a reflected signal causes. */
export function dropDisplacedRuns(fixes, { getJumps }) {
  const jumpPairs = [];
  let pendingJumps = [];
  for (const jump of getJumps()) {
    const entry = pendingJumps.find((candidate) => isJumpBack(fixes, candidate, jump));
    if (entry) jumpPairs.push([entry, jump]);
    pendingJumps = entry ? [] : [jump, ...pendingJumps].slice(0, MAX_PENDING_JUMP_COUNT);
  }
  return dropExcursions(fixes, jumpPairs);
}
