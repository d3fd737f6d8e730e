import { getHop, POSITION_TOLERANCE_M } from './hops.js';

const MIN_SHORT_HOP_DURATION_S = 4;

/** Keeps both endpoints, and each fix whose hop from the last kept fix passes `isHopKept`. */
function filterByHop(fixes, isHopKept) {
  const keptFixes = [];
  fixes.forEach((fix, index) => {
    const isEndpoint = index === 0 || index === fixes.length - 1;
    if (isEndpoint || isHopKept(getHop(keptFixes.at(-1), fix))) keptFixes.push(fix);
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

/** Noise across the direction of travel adds the most length to short hops, as in a traffic jam. */
export function dropCloseFixes(fixes) {
  return filterByHop(fixes, exceedsNoise);
}
