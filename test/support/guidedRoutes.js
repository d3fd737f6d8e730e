import { getDistanceM, toCoordinate } from '@flagfall/rules/geo.js';
import { offsetPosition, ORIGIN } from './tracks.js';

/**
 * Returns a router's result from `from` through `corners`, each {eastM, northM} from ORIGIN. The
 * last is the arrival; the others are turns, with the `modifier` and `name` that they hold.
 */
export function createRoadRoute(corners, from = ORIGIN) {
  const points = [{ type: 'depart' }, ...corners.slice(0, -1), { type: 'arrive' }];
  const positions = [from, ...corners.map((corner) => offsetPosition(ORIGIN, corner))];
  return {
    coordinates: positions.map(toCoordinate),
    steps: points.map(({ type = 'turn', modifier, name = '' }, index) => ({
      distance: getDistanceM(positions[index], positions[index + 1] ?? positions[index]),
      name,
      driving_side: 'right',
      maneuver: { type, modifier, location: toCoordinate(positions[index]) },
    })),
  };
}
