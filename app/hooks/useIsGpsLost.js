import { TRIP_PING_INTERVAL_MS } from '@flagfall/rules/pings.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { useSession, useSessionState } from '../context/SessionContext.js';
import { useServerTimeValue } from './useServerTime.js';

// On a trip the meter and Arrived depend on GPS, so its loss is reported before tracking restarts.
const MAX_TRIP_FIX_AGE_MS = 4 * TRIP_PING_INTERVAL_MS;

export function useIsGpsLost() {
  const { store } = useSession();
  const isGpsStale = useSessionState((state) => state.isGpsStale);
  const isTripFixOverdue = useServerTimeValue((nowMs) => {
    const { trip, position } = store.getState();
    return isTripActive(trip) && Boolean(position) && nowMs - position.timeMs > MAX_TRIP_FIX_AGE_MS;
  });
  return isGpsStale || isTripFixOverdue;
}
