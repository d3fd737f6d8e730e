import { getDropOff, getPickup } from '@flagfall/rules/geo.js';
import { buildStraightRoute, getRemainingRoute } from '@flagfall/rules/routes.js';
import { isBeforeStart } from '@flagfall/rules/stages.js';
import { useSessionState } from '../../context/SessionContext.js';
import { useRouteToStop } from '../../services/trips.service.js';

/** Returns the trip's next stop and what remains of the route to it. Re-renders on every fix. */
export function useNextStop(trip) {
  const position = useSessionState((state) => state.position);
  const isPickup = isBeforeStart(trip);
  const stop = isPickup ? getPickup(trip) : getDropOff(trip);
  const routeQuery = useRouteToStop(
    trip.id,
    isPickup ? 'pickup' : 'drop',
    isPickup ? undefined : trip.route,
  );
  const route = position
    ? getRemainingRoute(routeQuery.data ?? buildStraightRoute(position, stop), position)
    : routeQuery.data;
  return { position, isPickup, stop, route, fetchRoute: routeQuery.refetch };
}
