import { priceTrip } from '@flagfall/rules/fare.js';
import { TRIP_PING_INTERVAL_MS } from '@flagfall/rules/pings.js';
import { SECOND_MS, toEpochMs } from '@flagfall/rules/time.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';
import { useServerTimeValue } from '../../hooks/useServerTime.js';

const REFRESH_INTERVAL_MS = TRIP_PING_INTERVAL_MS + SECOND_MS;

/** Returns the result of `priceTrip` for the running `trip`, as it changes. */
export function useLiveFare(trip) {
  const { clock } = useSession();
  const track = useSessionState((state) => state.track);
  // Measuring reads the whole track, so it runs once per ping, and on a timer only while none comes.
  const lastPingMs = toEpochMs(track.at(-1)?.recordedAt ?? trip.startedAt);
  useServerTimeValue((nowMs) => Math.floor((nowMs - lastPingMs) / REFRESH_INTERVAL_MS));
  return priceTrip(trip, track, clock.now());
}
