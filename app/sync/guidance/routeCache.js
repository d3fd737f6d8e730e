import { getPickup } from '@flagfall/rules/geo.js';
import { getTravelHeading } from '@flagfall/rules/guidance/routeMatching.js';
import { isGoodFix } from '@flagfall/rules/pings.js';
import { isBeforeStart, isTripActive } from '@flagfall/rules/stages.js';
import { MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { getCurrentLeg, getLeg } from './legs.js';

const STORAGE_KEY = 'cache/routes';
const MIN_FETCH_INTERVAL_MS = 4 * SECOND_MS;
// A straight line means that the network has no router, or that it is down.
const NO_ROUTER_RETRY_MS = MINUTE_MS;

/**
 * Fetches and stores the road routes of the current ride, as `routes` by leg key. Both legs are
 * fetched with the offer, so that guidance survives a signal lost just after Accept.
 */
export async function loadRouteCache({ store, storage, api, clock, events, signal }) {
  const nextFetchMsByKey = new Map();

  function saveRoute({ key, tripId }, route) {
    const entries = Object.entries(store.getState().routes);
    const tripEntries = entries.filter(([otherKey]) => otherKey.startsWith(tripId));
    const routes = { ...Object.fromEntries(tripEntries), [key]: route };
    store.setState({ routes });
    storage.cacheValue(STORAGE_KEY, routes);
  }

  async function fetchRoute(leg, origin) {
    const isDue = clock.now() >= (nextFetchMsByKey.get(leg.key) ?? 0);
    if (!isDue || store.getState().connection !== 'connected') return;
    nextFetchMsByKey.set(leg.key, Infinity);
    const { lat, lng } = origin;
    const body = { lat, lng, heading: getTravelHeading(origin), stop: leg.stop };
    // A failed request is repeated at a later fix.
    const { route } = await api.post(`/trips/${leg.tripId}/route`, body).catch(() => ({}));
    const delayMs = route?.isApproximate ? NO_ROUTER_RETRY_MS : MIN_FETCH_INTERVAL_MS;
    nextFetchMsByKey.set(leg.key, clock.now() + delayMs);
    const { trip, offer } = store.getState();
    // A late response for an earlier offer must not displace the routes of the current ride.
    if (signal.aborted || ![trip?.id, offer?.tripId].includes(leg.tripId)) return;
    if (route && !route.isApproximate) saveRoute(leg, route);
    events.emit('routeSettled', leg);
  }

  function fetchRouteFromCar(leg) {
    const { position } = store.getState();
    if (isGoodFix(position, clock.now())) fetchRoute(leg, position);
  }

  function fetchMissingRoutes() {
    const { trip, offer, routes } = store.getState();
    const ride = isTripActive(trip) ? trip : offer;
    if (!ride) return nextFetchMsByKey.clear();
    const isMissing = (leg) => leg && !routes[leg.key];

    const firstLeg = ride === offer ? getLeg(offer, 'pickup') : getCurrentLeg(trip);
    if (isMissing(firstLeg)) fetchRouteFromCar(firstLeg);
    const laterLeg = (ride === offer || isBeforeStart(trip)) && getLeg(ride, 'drop');
    if (isMissing(laterLeg)) fetchRoute(laterLeg, getPickup(ride));
  }

  store.setState({ routes: (await storage.readValue(STORAGE_KEY)) ?? {} });
  for (const name of ['offer', 'trip', 'position', 'connection']) {
    store.subscribe((state) => state[name], fetchMissingRoutes);
  }
  return { fetchRouteFromCar };
}
