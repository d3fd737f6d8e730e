import { advanceGuidance, INITIAL_GUIDANCE } from '@flagfall/rules/guidance/announcements.js';
import { createRoutePlan } from '@flagfall/rules/guidance/routePlan.js';
import { isGoodFix } from '@flagfall/rules/pings.js';
import { getCurrentLeg } from './legs.js';

/** The booked route has no steps, so it serves only until a route has been fetched. */
function selectRoadRoute({ trip, routes }) {
  const leg = getCurrentLeg(trip);
  if (!leg) return null;
  const isBookedRouteUsable = leg.stop === 'drop' && trip.route?.isApproximate === false;
  return routes[leg.key] ?? (isBookedRouteUsable ? trip.route : null);
}

/**
 * Follows the car along the current leg's road route. It publishes `guidance`, {plan, progress} or
 * null, emits `announcementsDue`, and asks for a new route while the car is off this one.
 */
export function startRouteFollower({ store, clock, events }, { routeCache }) {
  let plan = null;
  let guidance = INITIAL_GUIDANCE;

  function applyPosition() {
    const { position, trip } = store.getState();
    if (!plan || !isGoodFix(position, clock.now())) return;
    const result = advanceGuidance(plan, guidance, position);
    guidance = result.guidance;
    store.setState({ guidance: { plan, progress: guidance.progress } });
    if (result.announcements.length > 0) events.emit('announcementsDue', result.announcements);
    if (guidance.progress.isOffRoute) routeCache.fetchRouteFromCar(getCurrentLeg(trip));
  }

  function followRoute(route) {
    plan = route && createRoutePlan(route);
    guidance = INITIAL_GUIDANCE;
    store.setState({ guidance: plan && { plan, progress: guidance.progress } });
    applyPosition();
  }

  store.subscribe(selectRoadRoute, followRoute, { fireImmediately: true });
  store.subscribe((state) => state.position, applyPosition);
}
