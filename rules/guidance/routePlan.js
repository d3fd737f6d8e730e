import { findFloorIndex } from '../bisection.js';
import { createRuler } from '../geo.js';
import { getManeuver } from './maneuvers.js';

// A plan is a route prepared for guidance. An offset is a distance along it from its start.

// A car that waits at a junction is often placed a few metres beyond it.
const TURN_CLEARANCE_M = 12;
const HEADING_SPAN_M = 20;
const MAX_IMMEDIATE_EXIT_M = 40;

/** A small roundabout is one instruction, which names its exit. */
function isImmediateExit(turn, previousTurn) {
  return (
    turn.maneuver === 'leaveRoundabout' &&
    previousTurn?.maneuver === 'roundabout' &&
    turn.offsetM - previousTurn.offsetM < MAX_IMMEDIATE_EXIT_M
  );
}

/** Returns {route, offsetsM, lengthM, turns}. A turn is a step with its `maneuver` and `offsetM`. */
export function createRoutePlan(route) {
  const { coordinates, steps = [] } = route;
  const offsetsM = [0];
  for (let index = 1; index < coordinates.length; index++) {
    const ruler = createRuler(coordinates[index][1]);
    offsetsM.push(offsetsM.at(-1) + ruler.distance(coordinates[index - 1], coordinates[index]));
  }
  const turns = steps
    .map((step) => ({
      ...step,
      maneuver: getManeuver(step),
      offsetM: offsetsM[step.coordinateIndex],
    }))
    .filter((turn, index, all) => turn.maneuver && !isImmediateExit(turn, all[index - 1]));
  return { route, offsetsM, lengthM: offsetsM.at(-1), turns };
}

/** Returns the index of the coordinate that starts the segment containing `offsetM`. */
export function findSegmentIndex({ offsetsM }, offsetM) {
  const lastSegmentIndex = Math.max(0, offsetsM.length - 2);
  return Math.min(findFloorIndex(offsetsM, offsetM), lastSegmentIndex);
}

/** An offset beyond an end of the route gives that end. */
export function getCoordinateAt(plan, offsetM) {
  const index = findSegmentIndex(plan, offsetM);
  const segment = plan.route.coordinates.slice(index, index + 2);
  return createRuler(segment[0][1]).along(segment, offsetM - plan.offsetsM[index]);
}

/** Returns the route's direction around `offsetM`, which changes gradually through a corner. */
export function getHeadingAt(plan, offsetM) {
  const behind = getCoordinateAt(plan, offsetM - HEADING_SPAN_M);
  const ahead = getCoordinateAt(plan, offsetM + HEADING_SPAN_M / 2);
  return (createRuler(behind[1]).bearing(behind, ahead) + 360) % 360;
}

export function getCoordinatesFrom(plan, offsetM) {
  const coordinatesAhead = plan.route.coordinates.slice(findSegmentIndex(plan, offsetM) + 1);
  return [getCoordinateAt(plan, offsetM), ...coordinatesAhead];
}

/** Returns the index of the first turn not yet passed. The last turn, the arrival, is never passed. */
export function findNextTurnIndex({ turns, lengthM }, offsetM) {
  const isAhead = (turn) => offsetM < Math.min(turn.offsetM + TURN_CLEARANCE_M, lengthM - 1);
  const index = turns.findIndex(isAhead);
  return index === -1 ? turns.length - 1 : index;
}
