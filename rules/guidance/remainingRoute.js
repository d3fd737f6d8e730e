import { KMH_PER_MPS, toPosition } from '../geo.js';
import { buildRoute } from '../routes.js';
import {
  findNextTurnIndex,
  getCoordinateAt,
  getCoordinatesFrom,
  getHeadingAt,
} from './routePlan.js';

/**
 * Returns {car, route, turn}: where the car probably is `elapsedS` after the fix that gave
 * `progress`, what remains of the route, and the next turn with its `distanceM`, if there is one.
 */
export function predictRemainingRoute(plan, progress, elapsedS) {
  const { speedMps } = progress;
  const turn = plan.turns[findNextTurnIndex(plan, progress.offsetM)];
  // Only a fix can tell that a turn has been made.
  const maxOffsetM = Math.max(progress.offsetM, turn?.offsetM ?? plan.lengthM);
  const offsetM = Math.min(maxOffsetM, progress.offsetM + speedMps * elapsedS);
  const distanceM = plan.lengthM - offsetM;
  const durationS = (plan.route.durationMin * 60 * distanceM) / Math.max(plan.lengthM, 1);
  // The camera takes a second to reach the car, so the line starts that far behind it.
  const coordinates = getCoordinatesFrom(plan, offsetM - speedMps);
  return {
    car: {
      ...toPosition(getCoordinateAt(plan, offsetM)),
      heading: getHeadingAt(plan, offsetM),
      speedKmh: speedMps * KMH_PER_MPS,
    },
    route: buildRoute({ coordinates, distanceM, durationS }),
    turn: turn && { ...turn, distanceM: turn.offsetM - offsetM },
  };
}
