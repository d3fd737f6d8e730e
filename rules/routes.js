import { getDistanceM, getPathLengthM, KMH_PER_MPS, toCoordinate, toRoundedKm } from './geo.js';

// A route is {coordinates, distanceKm, durationMin, isApproximate}.

const STRAIGHT_LINE_FACTOR = 1.3;
const AVERAGE_CITY_SPEED_KMH = 25;

function estimateDurationS(distanceM) {
  return distanceM / (AVERAGE_CITY_SPEED_KMH / KMH_PER_MPS);
}

export function buildRoute({
  coordinates,
  distanceM = getPathLengthM(coordinates),
  durationS = estimateDurationS(distanceM),
  isApproximate = false,
}) {
  return {
    coordinates,
    distanceKm: toRoundedKm(distanceM),
    durationMin: Math.max(1, Math.round(durationS / 60)),
    isApproximate,
  };
}

export function buildStraightRoute(from, to) {
  return buildRoute({
    coordinates: [toCoordinate(from), toCoordinate(to)],
    distanceM: getDistanceM(from, to) * STRAIGHT_LINE_FACTOR,
    isApproximate: true,
  });
}
