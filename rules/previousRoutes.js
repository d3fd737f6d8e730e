// A trip keeps the routes that dispatch has replaced as `previousRoutes`, each
// {pickupLat, pickupLng, dropLat, dropLng, route}, because either stop can be restored alone.
import { getTripFare } from './fare.js';
import { getDistanceM, getDropOff, getPickup } from './geo.js';
import { buildStraightRoute } from './routes.js';
import { isAtPickup } from './stages.js';
import { hasDropOff } from './track/dropOff.js';

/** Returns {route, estFare} for the stops of `trip`. Stops that never had a route get a straight one. */
export function getRestoredRoute(trip) {
  if (!hasDropOff(trip)) return {};
  // `start-here` has moved the pickup to the car, so the nearest one matches.
  const pickup = getPickup(trip);
  const getOffsetM = (stops) => getDistanceM(pickup, getPickup(stops));
  const [previousRoute] = (trip.previousRoutes ?? [])
    .filter(({ dropLat, dropLng }) => dropLat === trip.dropLat && dropLng === trip.dropLng)
    .filter((stops) => isAtPickup(stops, pickup))
    .sort((first, second) => getOffsetM(first) - getOffsetM(second));
  const route = previousRoute?.route ?? buildStraightRoute(pickup, getDropOff(trip));
  return { route, estFare: getTripFare(trip, route) };
}
