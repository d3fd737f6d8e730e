import { KMH_PER_MPS } from '../geo.js';
import { getHop, getSpeedMps, isSamePosition, listHops, POSITION_TOLERANCE_M } from './hops.js';
import { isMoving, isStanding } from './quality.js';
import { isGapDuration } from './segments.js';
import { getReachFromRestM, STANDSTILL_RADIUS_M } from './standstill.js';

// A repeat is a run of fixes with exactly the same position. Some receivers produce one at every
// stop, so it counts as a freeze only if the fixes around it contradict a stop.

// From this speed, hard braking takes a whole ping interval and STANDSTILL_RADIUS_M.
const MAX_STOPPING_SPEED_KMH = 72;

/** Returns {firstIndex, lastIndex} of each run of `isLinked` fixes that lasts as long as a gap. */
function listLongRuns(fixes, isLinked) {
  const runs = [];
  let firstIndex = 0;
  for (let lastIndex = 0; lastIndex < fixes.length; lastIndex++) {
    if (lastIndex + 1 < fixes.length && isLinked(fixes[lastIndex], fixes[lastIndex + 1])) continue;
    if (isGapDuration(fixes[firstIndex].timeMs, fixes[lastIndex].timeMs)) {
      runs.push({ firstIndex, lastIndex });
    }
    firstIndex = lastIndex + 1;
  }
  return runs;
}

function isStandingHop(from, to) {
  return isStanding(from) && isStanding(to) && getHop(from, to).distanceM < POSITION_TOLERANCE_M;
}

/** Returns whether `fixes` hold a repeat that began as abruptly as one that begins at `fix`. */
export function hasSimilarRepeat(fixes, fix) {
  return listLongRuns(fixes, isSamePosition).some(
    ({ firstIndex }) => isMoving(fixes[firstIndex]) || !isMoving(fix),
  );
}

function hasDriftingStop(fixes, repeats) {
  return listLongRuns(fixes, isStandingHop).some((stop) =>
    repeats.every((run) => run.firstIndex > stop.lastIndex || run.lastIndex < stop.firstIndex),
  );
}

/** Returns whether the hop from fix `index` is too long both from rest and for the speed after it. */
function isExitTooLong(fixes, index) {
  const [exitHop, nextHop] = listHops(fixes.slice(index, index + 3));
  if (!nextHop) return false;
  const { distanceM, durationS } = exitHop;
  const speedMps = Math.max(fixes[index + 1].speedKmh / KMH_PER_MPS, getSpeedMps(nextHop));
  const drivenM = speedMps * durationS + POSITION_TOLERANCE_M;
  return distanceM > Math.max(drivenM, getReachFromRestM(durationS), STANDSTILL_RADIUS_M);
}

/** Turns each repeat that cannot have been a stop into a gap. */
export function dropFrozenRepeats(fixes) {
  const repeats = listLongRuns(fixes, isSamePosition);
  if (repeats.length === 0) return fixes;
  const isDrifting = hasDriftingStop(fixes, repeats);
  const isAlwaysDrifting = isDrifting && repeats.every((run) => isMoving(fixes[run.firstIndex]));
  const freezes = repeats.filter(
    ({ firstIndex, lastIndex }) =>
      isAlwaysDrifting ||
      fixes[firstIndex].speedKmh > MAX_STOPPING_SPEED_KMH ||
      // A receiver that never drifts may hold its position through a crawl, and then catch up.
      (isDrifting && isExitTooLong(fixes, lastIndex)),
  );
  const isDropped = Array(fixes.length).fill(false);
  for (const freeze of freezes) isDropped.fill(true, freeze.firstIndex + 1, freeze.lastIndex + 1);
  return fixes.filter((_, index) => !isDropped[index]);
}
