import { predictRemainingRoute } from '@flagfall/rules/guidance/remainingRoute.js';
import { TRIP_PING_INTERVAL_MS } from '@flagfall/rules/pings.js';
import { buildStraightRoute } from '@flagfall/rules/routes.js';
import { isBeforeStart } from '@flagfall/rules/stages.js';
import { SECOND_MS } from '@flagfall/rules/time.js';
import { TRACKING_INTERVAL_MS } from '../../components/map/camera.js';
import { useSessionState } from '../../context/SessionContext.js';
import { useIsGpsLost } from '../../hooks/useIsGpsLost.js';
import { useServerTimeValue } from '../../hooks/useServerTime.js';
import { getStopPosition } from '../../sync/guidance/legs.js';

const POLL_INTERVAL_MS = 100;

/** Fixes can be 5 s apart. This counts the time since one in steps, so that the car moves on. */
function usePredictionTimeMs(progress) {
  return useServerTimeValue((nowMs) => {
    if (!progress?.speedMps) return 0;
    const ageMs = Math.min(Math.max(0, nowMs - progress.matchedAtMs), TRIP_PING_INTERVAL_MS);
    return ageMs - (ageMs % TRACKING_INTERVAL_MS);
  }, POLL_INTERVAL_MS);
}

/**
 * Returns the trip's next `stop`, its `address`, the `car` and the `line` to draw, what remains of
 * the `route`, and the next `turn` or `isOffRoute`. Re-renders on every fix, and between fixes.
 */
export function useNextStop(trip) {
  const position = useSessionState((state) => state.position);
  const { plan, progress } = useSessionState((state) => state.guidance) ?? {};
  const predictionTimeMs = usePredictionTimeMs(progress);
  const isGpsLost = useIsGpsLost();

  const isPickup = isBeforeStart(trip);
  const stop = getStopPosition(trip, isPickup ? 'pickup' : 'drop');
  const address = isPickup ? trip.pickupAddress : trip.dropAddress;
  const straightRoute = position && stop && buildStraightRoute(position, stop);
  const nextStop = { isPickup, stop, address, car: position, route: straightRoute };

  if (!plan) return { ...nextStop, line: straightRoute };
  const { car, route, turn } = predictRemainingRoute(plan, progress, predictionTimeMs / SECOND_MS);
  if (progress.isOffRoute) {
    return { ...nextStop, line: route, isOffRoute: Boolean(turn) && !isGpsLost };
  }
  if (progress.matchedAtMs === 0) return { ...nextStop, line: route, route };
  // Without GPS, the turn on the card could be one that the car has already passed.
  return { ...nextStop, line: route, route, car, turn: isGpsLost ? null : turn };
}
