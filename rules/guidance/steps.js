import { createRuler, getDistanceM, toCoordinate, toPosition } from '../geo.js';
import { buildRoute } from '../routes.js';

// A step is {coordinateIndex, type, modifier, exit, name, drivingSide}, in OSRM's vocabulary.

const MIN_CONNECTOR_LENGTH_M = 30;
const STEP_LENGTH_TOLERANCE_M = 200;

/** A route can pass a junction twice, so the distance along it decides which pass is meant. */
function findManeuverIndex(coordinates, { startIndex, distanceM, location }) {
  const ruler = createRuler(location[1]);
  const maxDistanceM = 1.1 * distanceM + STEP_LENGTH_TOLERANCE_M;
  let best = { index: startIndex, errorM: Infinity };
  let travelledM = 0;
  for (let index = startIndex; index < coordinates.length && travelledM <= maxDistanceM; index++) {
    if (index > startIndex) {
      travelledM += ruler.distance(coordinates[index - 1], coordinates[index]);
    }
    const errorM =
      ruler.distance(coordinates[index], location) + Math.abs(travelledM - distanceM) / 10;
    if (errorM < best.errorM) best = { index, errorM };
  }
  return best.index;
}

function locateSteps(coordinates, osrmSteps, firstIndex) {
  let coordinateIndex = firstIndex;
  return osrmSteps.map(({ name, ref, maneuver, driving_side: drivingSide }, stepIndex) => {
    const { location, type, modifier = null, exit = null } = maneuver;
    // A maneuver is at the start of its step, and so at the end of the previous one.
    const distanceM = osrmSteps[stepIndex - 1]?.distance ?? 0;
    const search = { startIndex: coordinateIndex, distanceM, location };
    coordinateIndex = findManeuverIndex(coordinates, search);
    return { coordinateIndex, type, modifier, exit, name: name || ref || '', drivingSide };
  });
}

function getConnector(position, roadCoordinate) {
  const isOffRoad = getDistanceM(position, toPosition(roadCoordinate)) > MIN_CONNECTOR_LENGTH_M;
  return isOffRoad ? [toCoordinate(position)] : [];
}

/**
 * Builds a route with `steps` from a router's result. An end that is away from the road, as in a
 * car park, is joined to it by a straight line, so that a car there is not off the route.
 */
export function buildGuidedRoute({ steps, coordinates: road, ...totals }, from, to) {
  const start = getConnector(from, road[0]);
  const coordinates = [...start, ...road, ...getConnector(to, road.at(-1))];
  return {
    ...buildRoute({ ...totals, coordinates }),
    steps: locateSteps(coordinates, steps, start.length),
  };
}
