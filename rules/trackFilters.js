import { getDistanceM } from './geo.js';

// Each filter takes time-ordered fixes and drops those that fail one check.

const MAX_ACCURACY_M = 100;
const MAX_SPEED_MPS = 55;
const POSITION_TOLERANCE_M = 20;
const CHAIN_LOOKBACK_COUNT = 24;
const MIN_SPIKE_EXCESS_M = 120;
const STATIONARY_RADIUS_M = 45;

function getElapsedS(from, to) {
  return (to.timeMs - from.timeMs) / 1000;
}

function isReachable(from, to) {
  return getDistanceM(from, to) <= MAX_SPEED_MPS * getElapsedS(from, to) + POSITION_TOLERANCE_M;
}

export function dropDuplicateFixes(fixes) {
  return fixes.filter((fix, index) => fix.timeMs !== fixes[index - 1]?.timeMs);
}

export function dropInaccurateFixes(fixes) {
  return fixes.filter((fix) => (fix.accuracyM ?? 0) <= MAX_ACCURACY_M);
}

/** Keeps the longest chain of hops under MAX_SPEED_MPS, so a bad first fix cannot reject the rest. */
export function dropUnreachableFixes(fixes) {
  const chains = [];
  let longestChain = null;
  for (const fix of fixes) {
    let previous = null;
    for (const chain of chains.slice(-CHAIN_LOOKBACK_COUNT).reverse()) {
      if (chain.length > (previous?.length ?? 0) && isReachable(chain.fix, fix)) previous = chain;
    }
    const chain = { fix, previous, length: (previous?.length ?? 0) + 1 };
    chains.push(chain);
    if (chain.length > (longestChain?.length ?? 0)) longestChain = chain;
  }
  const keptFixes = [];
  for (let chain = longestChain; chain; chain = chain.previous) keptFixes.push(chain.fix);
  return keptFixes.reverse();
}

/** Drops a fix that lies far off the line between its neighbours. */
export function dropSpikes(fixes) {
  const keptFixes = [];
  fixes.forEach((fix, index) => {
    const previous = keptFixes.at(-1);
    const next = fixes[index + 1];
    const isSpike =
      previous &&
      next &&
      getElapsedS(previous, next) <= 15 &&
      getDistanceM(previous, fix) + getDistanceM(fix, next) - getDistanceM(previous, next) >
        MIN_SPIKE_EXCESS_M;
    if (!isSpike) keptFixes.push(fix);
  });
  return keptFixes;
}

/** Drops fixes within STATIONARY_RADIUS_M of the last kept fix, except the final one. */
export function dropStationaryDrift(fixes) {
  const keptFixes = [];
  for (const fix of fixes) {
    const anchor = keptFixes.at(-1);
    if (!anchor || fix === fixes.at(-1) || getDistanceM(anchor, fix) > STATIONARY_RADIUS_M) {
      keptFixes.push(fix);
    }
  }
  return keptFixes;
}
