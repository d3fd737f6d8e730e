import { KMH_PER_MPS } from '../geo.js';
import { SECOND_MS } from '../time.js';
import { matchFix } from './routeMatching.js';

const MAX_SPEED_MPS = 45;
const SEARCH_MARGIN_M = 30;
const MAX_STANDSTILL_SPEED_MPS = 1;
// A fix beyond the first distance is suspect. Beyond the second it confirms the suspicion, and
// beyond the third it does so if the car is also heading another way.
const SUSPECT_DEVIATION_M = 20;
const OFF_ROUTE_DEVIATION_M = 50;
const OFF_HEADING_DEVIATION_M = 25;
const MAX_HEADING_ERROR = 40;
const MIN_SUSPICION_MS = 4 * SECOND_MS;

/** The progress before the first fix, which may be anywhere on the route or off it. */
export const INITIAL_PROGRESS = {
  offsetM: 0,
  furthestOffsetM: 0,
  speedMps: 0,
  matchedAtMs: 0,
  suspectSinceMs: 0,
  isOffRoute: false,
};

function getElapsedS(progress, fix) {
  return Math.max(1, (fix.timeMs - progress.matchedAtMs) / SECOND_MS);
}

function getReportedSpeedMps({ speedKmh }) {
  return typeof speedKmh === 'number' ? speedKmh / KMH_PER_MPS : null;
}

// The range starts near the furthest point reached, so a car that turns round leaves the route.
function getSearchRange(progress, fix) {
  const { offsetM, furthestOffsetM, speedMps, matchedAtMs, isOffRoute } = progress;
  if (isOffRoute || matchedAtMs === 0) {
    return { minOffsetM: 0, maxOffsetM: Infinity, expectedOffsetM: offsetM };
  }
  const elapsedS = getElapsedS(progress, fix);
  const averageSpeedMps = (speedMps + (getReportedSpeedMps(fix) ?? speedMps)) / 2;
  return {
    minOffsetM: furthestOffsetM - SEARCH_MARGIN_M,
    maxOffsetM: offsetM + MAX_SPEED_MPS * elapsedS + SEARCH_MARGIN_M,
    expectedOffsetM: offsetM + averageSpeedMps * elapsedS,
  };
}

function moveToMatch(progress, match, fix) {
  const advanceM = match.offsetM - progress.offsetM;
  const derivedSpeedMps = Math.max(0, advanceM / getElapsedS(progress, fix));
  const speedMps = getReportedSpeedMps(fix) ?? (progress.speedMps + derivedSpeedMps) / 2;
  // Drift must not carry a waiting car through the junction ahead.
  const isDrift =
    Math.max(speedMps, progress.speedMps) < MAX_STANDSTILL_SPEED_MPS &&
    Math.abs(advanceM) < SEARCH_MARGIN_M;
  const offsetM = isDrift ? progress.offsetM : match.offsetM;
  const furthestOffsetM = progress.isOffRoute
    ? offsetM
    : Math.max(offsetM, progress.furthestOffsetM);
  return { offsetM, furthestOffsetM, speedMps, matchedAtMs: fix.timeMs, isOffRoute: false };
}

/** Returns the car's progress along `plan` after `fix`. Off the route, its offset stays as it was. */
export function advanceProgress(plan, progress, fix) {
  const match = matchFix(plan, fix, getSearchRange(progress, fix));
  const isOffHeading = match.headingError > MAX_HEADING_ERROR;
  const isSuspect = isOffHeading || match.deviationM > SUSPECT_DEVIATION_M;
  if (progress.isOffRoute && isSuspect) return progress;

  const suspectSinceMs = isSuspect ? (progress.suspectSinceMs ?? fix.timeMs) : null;
  const maxDeviationM = isOffHeading ? OFF_HEADING_DEVIATION_M : OFF_ROUTE_DEVIATION_M;
  if (match.deviationM <= Math.max(maxDeviationM, fix.accuracyM ?? 0)) {
    return { ...moveToMatch(progress, match, fix), suspectSinceMs };
  }
  const isOffRoute = fix.timeMs - suspectSinceMs >= MIN_SUSPICION_MS;
  return { ...progress, suspectSinceMs, isOffRoute };
}
