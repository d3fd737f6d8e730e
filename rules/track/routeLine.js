import { findFloorIndex } from '../bisection.js';
import { getPickup, toPosition } from '../geo.js';
import { ARRIVAL_RADIUS_M } from '../stages.js';
import { createHop, getDotProduct, getHop, interpolateFix, toPoint } from './hops.js';

// An offset is a distance along the booked route, from its start.

const MAX_DEVIATION_M = 50;
// Where a route passes a position more than once, the pass that the car's other fixes follow wins,
// and then the one nearest to the offset that it should have reached.
const MISSED_PROBE_PENALTY_M = 300;
const OFFSET_ERROR_WEIGHT = 0.1;

/** Returns null without a route, or for a round trip's, whose length says nothing of the ride. */
export function createRouteLine(trip) {
  const { coordinates = [], distanceKm = 0, durationMin, isApproximate } = trip.route ?? {};
  const lengthM = distanceKm * 1000;
  if (lengthM <= ARRIVAL_RADIUS_M) return null;
  const positions = isApproximate ? [] : coordinates.map((pair) => toPoint(toPosition(pair)));
  const offsetsM = [0];
  for (let index = 1; index < positions.length; index++) {
    offsetsM.push(offsetsM[index - 1] + getHop(positions[index - 1], positions[index]).distanceM);
  }
  const durationS = durationMin * 60;
  const paceMps = lengthM / durationS;
  return { pickup: toPoint(getPickup(trip)), positions, offsetsM, lengthM, durationS, paceMps };
}

// The ratio along a leg of length 0 is NaN.
function clampRatio(ratio) {
  return Math.min(Math.max(ratio || 0, 0), 1);
}

/** Projects the end of `hop` onto `leg`. Both start at the same vertex. */
function projectOntoLeg(hop, leg) {
  const ratio = clampRatio(getDotProduct(hop, leg) / getDotProduct(leg, leg));
  const deviation = createHop(hop.eastM - leg.eastM * ratio, hop.northM - leg.northM * ratio, 0);
  return { alongM: leg.distanceM * ratio, deviationM: deviation.distanceM };
}

function isNearOffset({ positions, offsetsM }, position, offsetM) {
  const index = Math.min(findFloorIndex(offsetsM, offsetM), positions.length - 2);
  const ratio = clampRatio((offsetM - offsetsM[index]) / (offsetsM[index + 1] - offsetsM[index]));
  const routePosition = interpolateFix(positions[index], positions[index + 1], ratio);
  return getHop(routePosition, position).distanceM <= MAX_DEVIATION_M;
}

/**
 * Returns the offset of `position`, or null if it is not on the road between `minM` and `maxM`.
 * Each of `probes` is a `fix` that the car reached `aheadM` later, or earlier if that is negative.
 */
export function locateOnRoute(line, position, { probes, expectedM, minM = 0, maxM = Infinity }) {
  const { positions, offsetsM } = line;
  let best = { offsetM: null, costM: Infinity };
  let index = findFloorIndex(offsetsM, minM);
  while (index < positions.length - 1 && offsetsM[index] <= maxM) {
    const hop = getHop(positions[index], position);
    const leg = getHop(positions[index], positions[index + 1]);
    const { alongM, deviationM } = projectOntoLeg(hop, leg);
    const offsetM = offsetsM[index] + alongM;
    let costM = deviationM + Math.abs(offsetM - expectedM) * OFFSET_ERROR_WEIGHT;
    if (deviationM <= MAX_DEVIATION_M && offsetM >= minM && offsetM <= maxM && costM < best.costM) {
      for (const { fix, aheadM } of probes) {
        if (!isNearOffset(line, fix, offsetM + aheadM)) costM += MISSED_PROBE_PENALTY_M;
      }
      if (costM < best.costM) best = { offsetM, costM };
    }
    // The road needs at least the straight distance to get near, so the legs until then are skipped.
    index = findFloorIndex(offsetsM, offsetsM[index] + hop.distanceM - MAX_DEVIATION_M, index + 1);
  }
  return best.offsetM;
}

/**
 * Returns the offset at which a gap begins after `drivenM`, or null off the route. A car that has
 * not left the pickup is at the route's start, even in a yard beside the road.
 */
export function locateGapStart(line, { from, entryProbes }, drivenM) {
  const pickupDistanceM = getHop(line.pickup, from).distanceM;
  const isAtPickup = pickupDistanceM <= ARRIVAL_RADIUS_M && drivenM < line.lengthM / 2;
  const offsetM = locateOnRoute(line, from, { probes: entryProbes, expectedM: drivenM });
  return offsetM ?? (isAtPickup ? Math.min(drivenM, pickupDistanceM) : null);
}
