import { SECOND_MS } from '../time.js';
import { getHop, MAX_START_FIX_AGE_S, POSITION_TOLERANCE_M } from './hops.js';

// A segment is a run of fixes that follow the car without a gap. A gap is a hop that lasts too long
// to show the way driven, or that is too fast for a car.

/** Within a longer hop, a corner or a U-turn can hide over 150 m. */
export const MAX_HOP_DURATION_S = 20;

const MAX_SPEED_MPS = 55;

export function isGapDuration(fromMs, toMs) {
  return toMs - fromMs > MAX_HOP_DURATION_S * SECOND_MS;
}

/** Returns the greatest distance between two good fixes of a car that are `durationS` apart. */
export function getReachM(durationS) {
  return MAX_SPEED_MPS * durationS + POSITION_TOLERANCE_M;
}

export function isReachable(hop) {
  return hop.distanceM <= getReachM(hop.durationS);
}

/** The allowance for an old position also covers the distance from the pickup to a waiting car. */
export function isReachableFromStart(hop) {
  return hop.distanceM <= getReachM(hop.durationS + MAX_START_FIX_AGE_S);
}

export function splitAtGaps(fixes) {
  const segments = [];
  let startIndex = 0;
  for (let index = 1; index < fixes.length; index++) {
    const hop = getHop(fixes[index - 1], fixes[index]);
    const isPossible = index === 1 ? isReachableFromStart(hop) : isReachable(hop);
    if (isPossible && hop.durationS <= MAX_HOP_DURATION_S) continue;
    segments.push(fixes.slice(startIndex, index));
    startIndex = index;
  }
  return fixes.length > 0 ? [...segments, fixes.slice(startIndex)] : [];
}
