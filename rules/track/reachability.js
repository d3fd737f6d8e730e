import { getHop, getSpeedMps, listHops } from './hops.js';
import { getReachM, isReachable, isReachableFromStart, splitAtGaps } from './segments.js';
import { findStandstillIndex, STANDSTILL_RADIUS_M } from './standstill.js';

// A chain is a linked list of segments, from the last one backwards. Its score is the ground that
// they cover, less the unexplained distance between them. Time earns nothing, so a jammer's fixed
// position loses however long it lasts.

const CITY_SPEED_MPS = 15;
// Only breaks ties, in favour of keeping a standing car's fixes.
const SCORE_PER_FIX_M = 0.01;
// After Arrived, a car may still drive about this far to its passenger.
const PICKUP_AREA_RADIUS_M = 750;
// A chain below this score is dropped even if it is the only one, as when a whole trip is jammed.
const MIN_SCORE_M = -2000;
// A segment can extend this many of the latest chains, and of the best chain and its predecessors.
const CANDIDATE_COUNT = 8;

function describeSegment(fixes, index) {
  const getSpeedsMps = (pair) => listHops(pair).filter(isReachable).map(getSpeedMps);
  return {
    fixes,
    index,
    extentM: fixes.reduce((maxM, fix) => Math.max(maxM, getHop(fixes[0], fix).distanceM), 0),
    entrySpeedMps: Math.max(CITY_SPEED_MPS, ...getSpeedsMps(fixes.slice(0, 2))),
    exitSpeedMps: Math.max(CITY_SPEED_MPS, ...getSpeedsMps(fixes.slice(-2))),
    finalStandstillS: getHop(fixes[findStandstillIndex(fixes)], fixes.at(-1)).durationS,
  };
}

/** Returns the distance between two segments that the car's speed on either side doesn't explain. */
function getLinkPenaltyM(previous, segment) {
  const link = getHop(previous.fixes.at(-1), segment.fixes[0]);
  if (segment.index === previous.index + 1 && isReachable(link)) return 0;
  // If the car drives on after the link, a standstill before it may have been a frozen position.
  const frozenS = segment.extentM > 2 * STANDSTILL_RADIUS_M ? previous.finalStandstillS : 0;
  const speedMps = Math.max(previous.exitSpeedMps, segment.entrySpeedMps);
  return Math.max(0, link.distanceM - speedMps * (link.durationS + frozenS));
}

/** Prefers a chain that begins at the pickup, and then one that begins within reach of it. */
function getStartPenaltyM(pickup, segment) {
  if (!pickup) return 0;
  const { distanceM, durationS } = getHop(pickup, segment.fixes[0]);
  return Math.max(Math.min(distanceM, PICKUP_AREA_RADIUS_M), distanceM - getReachM(durationS));
}

function listLastChains(lastChain, maxCount = Infinity) {
  const chains = [];
  for (let chain = lastChain; chain && chains.length < maxCount; chain = chain.previous) {
    chains.push(chain);
  }
  return chains.reverse();
}

function findBestChain(segments, pickup) {
  const chains = [];
  let bestChain = null;
  for (const segment of segments) {
    const candidates = listLastChains(bestChain, CANDIDATE_COUNT);
    let chain = { segment, previous: null, scoreM: -getStartPenaltyM(pickup, segment) };
    for (const previous of candidates.concat(chains.slice(-CANDIDATE_COUNT))) {
      const scoreM = previous.scoreM - getLinkPenaltyM(previous.segment, segment);
      if (scoreM >= chain.scoreM) chain = { segment, previous, scoreM };
    }
    chain.scoreM += segment.extentM + segment.fixes.length * SCORE_PER_FIX_M;
    chains.push(chain);
    if (chain.scoreM > (bestChain?.scoreM ?? MIN_SCORE_M)) bestChain = chain;
  }
  return bestChain;
}

/**
 * Where a hop is too fast for a car, the fixes on one of its sides are wrong. This keeps the best
 * chain. A jump is penalised, not forbidden, so a lasting position correction keeps both its sides.
 * A segment that can be reached from neither `startFix` nor `pickup` loses to any that can.
 */
export function dropUnreachableFixes(fixes, { pickup, startFix }) {
  const segments = splitAtGaps(fixes).map(describeSegment);
  const starts = [pickup, startFix].filter(Boolean);
  const reachableSegments = segments.filter((segment) =>
    starts.some((start) => isReachableFromStart(getHop(start, segment.fixes[0]))),
  );
  const bestChain = findBestChain(
    reachableSegments.length > 0 ? reachableSegments : segments,
    pickup,
  );
  // flatMap copies long arrays several times more slowly.
  return [].concat(...listLastChains(bestChain).map((chain) => chain.segment.fixes));
}
