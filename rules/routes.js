import { createRuler, getDistanceM, getPathLengthM, toCoordinate, toRoundedKm } from './geo.js';

// A route is {coordinates, distanceKm, durationMin, isApproximate}.

const STRAIGHT_LINE_FACTOR = 1.3;
const AVERAGE_CITY_SPEED_KMH = 25;

function estimateDurationS(distanceM) {
  return distanceM / (AVERAGE_CITY_SPEED_KMH / 3.6);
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

/** Returns the part of `route` ahead of `position`; `deviationM` is the distance between them. */
export function getRemainingRoute(route, position) {
  const end = route.coordinates.at(-1);
  if (route.isApproximate) {
    return { ...buildStraightRoute(position, { lng: end[0], lat: end[1] }), deviationM: 0 };
  }
  const ruler = createRuler(position.lat);
  const { point, index } = ruler.pointOnLine(route.coordinates, toCoordinate(position));
  const coordinates = [point, ...route.coordinates.slice(index + 1)];
  const deviationM = ruler.distance(point, toCoordinate(position));
  const distanceM = ruler.lineDistance(coordinates) + deviationM;
  const remainingRatio = distanceM / Math.max(route.distanceKm * 1000, distanceM, 1);
  const durationS = route.durationMin * 60 * remainingRatio;
  return { ...buildRoute({ coordinates, distanceM, durationS }), deviationM };
}
