import { getHop, getSpeedMps, listHops } from './hops.js';
import { MAX_HOP_DURATION_S } from './segments.js';

// A frozen position that reports no speed looks like a standstill. Only what follows tells them
// apart: a jump, or the driver's confirmation that the car is at the drop-off.

export const STANDSTILL_RADIUS_M = 50;

const MAX_ACCELERATION_MPS2 = 4;

/** Returns the index at which the final standstill of `fixes` begins, or else their last index. */
export function findStandstillIndex(fixes, radiusM = STANDSTILL_RADIUS_M) {
  const lastFix = fixes.at(-1);
  let index = fixes.length - 1;
  while (index > 0 && getHop(fixes[index - 1], lastFix).distanceM <= radiusM) index--;
  return getHop(fixes[index], lastFix).durationS >= MAX_HOP_DURATION_S ? index : fixes.length - 1;
}

export function getReachFromRestM(durationS) {
  return (MAX_ACCELERATION_MPS2 * durationS * durationS) / 2;
}

function isTooLongFromRest({ distanceM, durationS }, nextHop) {
  const nextSpeedMps = nextHop ? getSpeedMps(nextHop) : 0;
  const reachM = Math.max(getReachFromRestM(durationS), nextSpeedMps * durationS);
  return distanceM > reachM + STANDSTILL_RADIUS_M;
}

/** Turns a standstill into a gap if the hop that ends it is too long for a car that was at rest. */
export function dropFalseStandstills(fixes) {
  const hops = listHops(fixes);
  const keptFixes = fixes.slice(0, 1);
  hops.forEach((hop, index) => {
    if (isTooLongFromRest(hop, hops[index + 1])) {
      keptFixes.length = findStandstillIndex(keptFixes) + 1;
    }
    keptFixes.push(fixes[index + 1]);
  });
  return keptFixes;
}
