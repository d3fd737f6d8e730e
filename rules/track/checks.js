import { parsePing } from '../pings.js';
import { collapseStationaryDrift } from './drift.js';
import { dropDisplacedEndpoints, replaceDroppedEndpoints } from './endpoints.js';
import { dropDisplacedRuns, dropSpikes } from './excursions.js';
import { getTrackLengthM } from './hops.js';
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
];

/** Returns the valid `pings` as fixes in time order, one for each timestamp. */
export function parseFixes(pings) {
  const fixes = pings.map(parsePing).filter(Boolean);
  return dropDuplicateFixes(fixes.sort((first, second) => first.timeMs - second.timeMs));
}

/** `start` may hold the trip's `pickup` and `startFix`, each with a `timeMs`. */
export function checkFixes(fixes, start = {}) {
  const applyCheck = (keptFixes, check) => check(keptFixes, start);
  const usableFixes = QUALITY_CHECKS.reduce(applyCheck, fixes);
  return { usableFixes, validFixes: MOTION_CHECKS.reduce(applyCheck, usableFixes) };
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
