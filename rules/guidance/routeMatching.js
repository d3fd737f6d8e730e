import { createRuler, getTurnAngle, toCoordinate } from '../geo.js';
import { findSegmentIndex } from './routePlan.js';

// A receiver's heading is noise at walking pace.
const MIN_SPEED_FOR_HEADING_KMH = 8;
// The two penalties are in metres, and are added to the fix's distance from a segment.
const OPPOSITE_HEADING_PENALTY_M = 50;
const MAX_JUMP_PENALTY_M = 40;
const JUMP_PENALTY_RATIO = 0.2;

/** Returns the direction in which the car moves, or null if the fix does not tell. */
export function getTravelHeading({ heading, speedKmh }) {
  return speedKmh >= MIN_SPEED_FOR_HEADING_KMH ? (heading ?? null) : null;
}

/**
 * Returns the most likely {offsetM, deviationM, headingError} of `fix` on the part of the route
 * from `minOffsetM` to `maxOffsetM`. Where the route crosses or doubles back on itself, the car's
 * heading and `expectedOffsetM` decide between the passes.
 */
export function matchFix(plan, fix, { minOffsetM, maxOffsetM, expectedOffsetM }) {
  const { offsetsM, route } = plan;
  const ruler = createRuler(fix.lat);
  const coordinate = toCoordinate(fix);
  const heading = getTravelHeading(fix);
  const lastIndex = findSegmentIndex(plan, maxOffsetM);
  let best = { cost: Infinity };
  for (let index = findSegmentIndex(plan, minOffsetM); index <= lastIndex; index++) {
    const segment = [route.coordinates[index], route.coordinates[index + 1]];
    const { t: ratio } = ruler.pointOnLine(segment, coordinate);
    const nearestOffsetM = offsetsM[index] + ratio * (offsetsM[index + 1] - offsetsM[index]);
    const offsetM = Math.max(minOffsetM, nearestOffsetM);
    const deviationM = ruler.distance(coordinate, ruler.along(segment, offsetM - offsetsM[index]));
    if (deviationM >= best.cost) continue;

    const headingError =
      heading === null ? 0 : Math.abs(getTurnAngle(heading, ruler.bearing(...segment)));
    const cost =
      deviationM +
      (OPPOSITE_HEADING_PENALTY_M * headingError) / 180 +
      Math.min(MAX_JUMP_PENALTY_M, JUMP_PENALTY_RATIO * Math.abs(offsetM - expectedOffsetM));
    if (cost < best.cost) best = { cost, offsetM, deviationM, headingError };
  }
  return best;
}
