import { getDropOff } from '../geo.js';
import { MAX_FIX_ACCURACY_M } from '../pings.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time.js';
import { hasDropOff } from './dropOff.js';
import { createGap, getMaxBridgeM } from './gaps.js';
import { getHop, toPoint } from './hops.js';
import { dropFrozenFixes } from './quality.js';
import { locateGapStart } from './routeLine.js';
import { MAX_HOP_DURATION_S } from './segments.js';

// The final gap lasts from the last valid fix of a track to its end.

const MAX_DURATION_FACTOR = 2;
const MIN_BILLED_GAP_MS = 10 * MINUTE_MS;
const BILLED_GAP_WITHOUT_ROUTE_MS = HOUR_MS;
const MAX_DETOUR_FACTOR = 1.5;

/** Fixes that are too coarse to measure with still show that a car has not gone far. */
function readCoarseFixes({ fixes, endMs }, lastFix) {
  const coarseFixes = dropFrozenFixes(fixes).filter(
    (fix) => fix.timeMs > lastFix.timeMs && fix.accuracyM > MAX_FIX_ACCURACY_M,
  );
  const unseenS = (endMs - (coarseFixes.at(-1) ?? lastFix).timeMs) / SECOND_MS;
  return {
    seenM: coarseFixes.reduce((maxM, fix) => Math.max(maxM, getHop(lastFix, fix).distanceM), 0),
    // Without this allowance, the live fare would rise and fall between two coarse fixes.
    unseenS: coarseFixes.length > 0 ? Math.max(0, unseenS - MAX_HOP_DURATION_S) : unseenS,
  };
}

/**
 * Estimates the distance driven in the final gap, after `drivenM`: the way to the drop-off if the
 * driver confirms it, and otherwise as much of that way as the route's pace covers.
 */
export function estimateFinalGapM(trip, track, { line, drivenM }) {
  if (!hasDropOff(trip)) return 0;
  const gap = createGap(track.segments.at(-1), [toPoint(getDropOff(trip), track.endMs)]);
  if (!line) return trip.isAtDropOff ? gap.straightM : 0;

  const fromM = locateGapStart(line, gap, drivenM);
  const remainingM = fromM === null ? gap.straightM : line.lengthM - fromM;
  if (trip.isAtDropOff) return Math.min(remainingM, getMaxBridgeM(line, gap));

  const { seenM, unseenS } = readCoarseFixes(track, gap.from);
  return Math.min(
    remainingM,
    line.lengthM - drivenM,
    line.paceMps * gap.durationS,
    MAX_DETOUR_FACTOR * seenM + line.paceMps * unseenS,
  );
}

/** Caps the duration of a trip that is completed long after its last fix, as with a flat battery. */
export function getMaxDurationMs(trackedMs, line) {
  if (!line) return trackedMs + BILLED_GAP_WITHOUT_ROUTE_MS;
  return Math.max(trackedMs + MIN_BILLED_GAP_MS, MAX_DURATION_FACTOR * line.durationS * SECOND_MS);
}
