import { isTripActive } from '@flagfall/rules/stages.js';
import { useSession, useSessionState } from '../context/SessionContext.js';
import { useServerTimeValue } from './useServerTime.js';

export function useIsGpsLost() {
  const { store, tracking } = useSession();
  const isGpsStale = useSessionState((state) => state.isGpsStale);
  // On a trip the meter and Arrived depend on GPS, so its loss is reported before tracking restarts.
  const isTripFixMissing = useServerTimeValue(() => {
    const { trip, position } = store.getState();
    return isTripActive(trip) && Boolean(position) && !tracking.getGoodPosition();
  });
  return isGpsStale || isTripFixMissing;
}
