import { getHop, POSITION_TOLERANCE_M } from './hops.js';
import { isMoving, isStanding } from './quality.js';
import { STANDSTILL_RADIUS_M } from './standstill.js';

const MIN_SHORT_HOP_DURATION_S = 4;

/** Keeps both endpoints, and each fix whose hop from the last kept fix passes `isHopKept`. */
function filterByHop(fixes, isHopKept) {
  const keptFixes = [];
  fixes.forEach((fix, index) => {
    const isEndpoint = index === 0 || index === fixes.length - 1;
    const lastKeptFix = keptFixes.at(-1);
    if (isEndpoint || isHopKept(getHop(lastKeptFix, fix), lastKeptFix, fix)) keptFixes.push(fix);
  });
  return keptFixes;
}

function exceedsNoise(hop) {
  return hop.distanceM >= POSITION_TOLERANCE_M;
}

/** The velocity of a hop that is both short and brief is mostly noise. */
export function dropOversampledFixes(fixes) {
  return filterByHop(
    fixes,
    (hop) => exceedsNoise(hop) || hop.durationS >= MIN_SHORT_HOP_DURATION_S,
  );
}

/**
 * Noise across the direction of travel adds the most length to short hops, as in a traffic jam.
 * Between two fixes that report standing it reaches further, unless the speed is stuck at 0.
 */
export function dropCloseFixes(fixes) {
  const hasWorkingSpeed = fixes.some(isMoving);
  return filterByHop(fixes, (hop, from, to) =>
    hasWorkingSpeed && isStanding(from) && isStanding(to)
      ? hop.distanceM >= STANDSTILL_RADIUS_M
      : exceedsNoise(hop),
  );
}
