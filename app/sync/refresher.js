import { isTripActive } from '@flagfall/rules/stages.js';

const RETRY_DELAY_MS = 5000;

/** Reconciles the local state with `GET /me`. */
export function createRefresher(session) {
  const { api, clock, driverState, outbox, events, platform, signal } = session;
  let activeRun = null;
  let isRunRequested = false;
  let retryTimer;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  /** A trip that has left `GET /me` stays current until the driver has seen how it ended. */
  async function resolveCurrentTrip(serverTrip, driver) {
    const { trip: knownTrip, dismissedTripId } = driverState.getSnapshot();
    if (isTripActive(serverTrip) || !knownTrip || serverTrip?.id === knownTrip.id)
      return serverTrip;
    if (driver.status === 'suspended' || driver.status === 'rejected') return null;
    if (isTripActive(knownTrip)) return (await api.get(`/trips/${knownTrip.id}`)).trip;
    return knownTrip.id === dismissedTripId ? (serverTrip ?? knownTrip) : knownTrip;
  }

  /** Fetches the track so far of a trip that was started on another phone. */
  async function takeOverTrack() {
    const { trip, meteredTripId } = driverState.getSnapshot();
    if (trip?.status !== 'in_progress' || trip.id === meteredTripId) return;
    const { pings } = await api.get(`/trips/${trip.id}/pings`);
    await outbox.addSentPings(pings, trip.id);
    await driverState.updateSnapshot({ meteredTripId: trip.id });
  }

  async function fetchSnapshot() {
    const revision = driverState.getRevision();
    const offerBeforeRequest = session.offers.getOffer();
    const sentAtMs = platform.deviceClock.getMonotonicMs();
    const { serverTime, offer, ...snapshot } = await api.get('/me');
    clock.synchronize(serverTime, platform.deviceClock.getMonotonicMs() - sentAtMs);
    const trip = await resolveCurrentTrip(snapshot.trip, snapshot.driver);

    // An event that arrived during the request may be newer than the response.
    if (
      driverState.getRevision() !== revision ||
      session.offers.getOffer() !== offerBeforeRequest
    ) {
      isRunRequested = true;
      return;
    }
    session.offers.receiveOffer(offer);
    await driverState.updateSnapshot({ ...snapshot, trip });
    await takeOverTrack();
    await session.chat.fetchMessages();
    events.emit('refreshed');
  }

  async function runWhileRequested() {
    while (isRunRequested && !signal.aborted) {
      isRunRequested = false;
      clearTimeout(retryTimer);
      await fetchSnapshot().catch(() => {
        if (!signal.aborted) retryTimer = setTimeout(refreshState, RETRY_DELAY_MS);
      });
    }
    activeRun = null;
  }

  /** Resolves after one attempt, and keeps retrying in the background. Never rejects. */
  function refreshState() {
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  }

  for (const type of ['connected', 'disconnected', 'state.changed', 'notification.new']) {
    events.on(type, refreshState);
  }
  return refreshState;
}
