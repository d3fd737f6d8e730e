import { getHop, getSpeedMps, listHops, POSITION_TOLERANCE_M } from './hops.js';

// A chain is a linked list of fixes, {fix, previous, scoreS}, from its last fix backwards.

const MAX_SPEED_MPS = 55;
const CITY_SPEED_MPS = 15;
const LOOKBACK_COUNT = 12;

function isReachable(hop) {
  return hop.distanceM <= MAX_SPEED_MPS * hop.durationS + POSITION_TOLERANCE_M;
}

/** Returns the seconds that the car lacks to drive `hop`, at the speed that it has afterwards. */
function getTimeDeficitS(hop, nextHop) {
  const nextSpeedMps = nextHop && isReachable(nextHop) ? getSpeedMps(nextHop) : 0;
  return Math.max(0, hop.distanceM / Math.max(CITY_SPEED_MPS, nextSpeedMps) - hop.durationS);
}

/** The shorter of the two hops, so that a fix next to a gap gets no credit for the gap. */
function getCoveredTimeS(previousHop, nextHop) {
  return Math.min(previousHop?.durationS ?? Infinity, nextHop?.durationS ?? Infinity);
}

function listChainFixes(lastChain) {
  const fixes = [];
  for (let chain = lastChain; chain; chain = chain.previous) fixes.push(chain.fix);
  return fixes.reverse();
}

/**
 * Where a hop is too fast for a car, the fixes on one of its sides are wrong. This keeps the chain
 * that covers the most time, less the time deficit of each link that is too fast or skips fixes.
 * Such links are penalised, not forbidden, so a lasting position correction keeps both its sides.
 */
export function dropUnreachableFixes(fixes) {
  const hops = listHops(fixes);
  if (hops.every(isReachable)) return fixes;

  const chains = [];
  let bestChain = null;
  fixes.forEach((fix, index) => {
    const chain = { fix, previous: null, scoreS: 0 };
    const candidates = bestChain ? [bestChain, ...chains.slice(-LOOKBACK_COUNT)] : [];
    for (const candidate of candidates) {
      const link = getHop(candidate.fix, fix);
      const isContinuous = candidate === chains[index - 1] && isReachable(link);
      const scoreS = candidate.scoreS - (isContinuous ? 0 : getTimeDeficitS(link, hops[index]));
      if (scoreS >= chain.scoreS) {
        chain.previous = candidate;
        chain.scoreS = scoreS;
      }
    }
    chain.scoreS += getCoveredTimeS(hops[index - 1], hops[index]);
    chains.push(chain);
    if (!bestChain || chain.scoreS > bestChain.scoreS) bestChain = chain;
  });
  return listChainFixes(bestChain);
}
