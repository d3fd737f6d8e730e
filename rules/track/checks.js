import { parsePing } from '../pings.js';
import { collapseStationaryDrift } from './drift.js';
import { dropDisplacedEndpoints, replaceDroppedEndpoints } from './endpoints.js';
import { dropDisplacedRuns, dropSpikes } from './excursions.js';
import { dropFrozenRepeats } from './freezes.js';
import { getTrackLengthM } from './hops.js';
import { listJumps } from './jumps.js';
import { dropDuplicateFixes, dropFrozenFixes, dropInaccurateFixes } from './quality.js';
import { dropUnreachableFixes } from './reachability.js';
import { dropCloseFixes, dropOversampledFixes } from './spacing.js';
import { dropFalseStandstills } from './standstill.js';

// Each check takes time-ordered fixes and returns those that pass it.
const QUALITY_CHECKS = [dropInaccurateFixes, dropFrozenFixes, dropOversampledFixes];
const MOTION_CHECKS = [
  dropSpikes,
  dropUnreachableFixes,
  dropDisplacedRuns,
  dropDisplacedEndpoints,
  dropFalseStandstills,
  dropFrozenRepeats,
];

// The live meter reads the whole track at each fix, and parsing is its largest cost.
const fixesByPing = new WeakMap();

function parsePingOnce(ping) {
  const cachedFix = fixesByPing.get(ping);
  if (cachedFix) return cachedFix;
  const fix = parsePing(ping);
  if (fix) fixesByPing.set(ping, fix);
  return fix;
}

/** Returns the valid `pings` as fixes in time order, one for each timestamp. */
export function parseFixes(pings) {
  const fixes = pings.map(parsePingOnce).filter(Boolean);
  return dropDuplicateFixes(fixes.sort((first, second) => first.timeMs - second.timeMs));
}

/**
 * Returns the fixes that pass the quality checks, those that pass all, and a getter of their jumps.
 * `start` may hold the trip's `pickup` and `startFix`, each with a `timeMs`.
 */
export function checkFixes(fixes, start = {}) {
  const usableFixes = QUALITY_CHECKS.reduce((keptFixes, check) => check(keptFixes), fixes);
  let validFixes = usableFixes;
  // Several checks read the jumps, which change only when fixes are dropped.
  let jumps = null;
  const getJumps = () => (jumps ??= listJumps(validFixes));
  for (const check of MOTION_CHECKS) {
    const keptFixes = check(validFixes, { ...start, getJumps });
    if (keptFixes.length === validFixes.length) continue;
    validFixes = keptFixes;
    jumps = null;
  }
  return { usableFixes, validFixes, getJumps };
}

/** Returns the positions without their noise, and the sum of the straight hops between them. */
export function buildPath({ usableFixes, validFixes }) {
  const movingFixes = collapseStationaryDrift(validFixes);
  const pathFixes = dropCloseFixes(
    replaceDroppedEndpoints(movingFixes, { usableFixes, validFixes }),
  );
  const path = pathFixes.map(({ lat, lng }) => ({ lat, lng }));
  return { path, pathLengthM: getTrackLengthM(pathFixes) };
}
