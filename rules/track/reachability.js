import {
  getHop,
  getSpeedMps,
  listHops,
  MAX_START_FIX_AGE_S,
  POSITION_TOLERANCE_M,
} from './hops.js';

// A chain is a linked list of fixes from the last one backwards. `link` is the hop to its `fix`.

const MAX_SPEED_MPS = 55;
const CITY_SPEED_MPS = 15;
// A fix can extend the best chain, a recent one, or one that a recent unreachable hop interrupted.
const RECENT_CHAIN_COUNT = 8;
const INTERRUPTED_CHAIN_COUNT = 4;

function isReachable(hop) {
  return hop.distanceM <= MAX_SPEED_MPS * hop.durationS + POSITION_TOLERANCE_M;
}

function getCredibleSpeedMps(hop) {
  return hop && isReachable(hop) ? getSpeedMps(hop) : 0;
}

/** Returns the seconds that the car lacks to drive `link`, at its speed before or after it. */
function getTimeDeficitS(link, previousHop, nextHop) {
  const speedMps = Math.max(
    CITY_SPEED_MPS,
    getCredibleSpeedMps(previousHop),
    getCredibleSpeedMps(nextHop),
  );
  return Math.max(0, link.distanceM / speedMps - link.durationS);
}

/** The shorter of the two hops, so that a fix next to a gap gets no credit for the gap. */
function getCoveredTimeS(previousHop, nextHop) {
  return Math.min(previousHop?.durationS ?? Infinity, nextHop?.durationS ?? Infinity);
}

/** Returns the best chain that ends at `fix`: one of `candidates` extended, or `fix` alone. */
function extendBestChain(candidates, fix, previousFix, nextHop) {
  let chain = { fix, link: null, previous: null, scoreS: 0 };
  for (const candidate of candidates) {
    const link = getHop(candidate.fix, fix);
    link.durationS += candidate.maxAgeS;
    const isContinuous = candidate.fix === previousFix && isReachable(link);
    const penaltyS = isContinuous ? 0 : getTimeDeficitS(link, candidate.link, nextHop);
    const scoreS = candidate.scoreS - penaltyS;
    if (scoreS >= chain.scoreS) chain = { fix, link, previous: candidate, scoreS };
  }
  return chain;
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
  const interruptedChains = [];
  let bestChain = null;
  fixes.forEach((fix, index) => {
    const candidates = bestChain
      ? [
          bestChain,
          ...interruptedChains.slice(-INTERRUPTED_CHAIN_COUNT),
          ...chains.slice(-RECENT_CHAIN_COUNT),
        ]
      : [];
    const chain = extendBestChain(candidates, fix, fixes[index - 1], hops[index]);
    chain.maxAgeS = index === 0 ? MAX_START_FIX_AGE_S : 0;
    chain.scoreS += getCoveredTimeS(hops[index - 1], hops[index]);
    chains.push(chain);
    if (hops[index] && !isReachable(hops[index])) interruptedChains.push(chain);
    if (!bestChain || chain.scoreS > bestChain.scoreS) bestChain = chain;
  });
  return listChainFixes(bestChain);
}
