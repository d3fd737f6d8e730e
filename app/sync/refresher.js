import { isDriverRestricted } from '@flagfall/rules/drivers.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { createCoalescedRunner } from './coalescedRunner.js';

const RETRY_DELAY_MS = 5000;

/**
 * Returns `refreshState`, which reconciles the local state with `GET /me`. It resolves after one
 * attempt, keeps retrying in the background, and never rejects.
 */
export function createRefresher(environment, { outbox, driverState, chat, offers }) {
  const { api, clock, events, platform, reportError, signal, store } = environment;
  let mergedTrackTripId = null;
  let retryTimer;
  events.on('stopped', () => clearTimeout(retryTimer));

  /** A trip that has left `GET /me` stays current until the driver has seen how it ended. */
  async function resolveCurrentTrip(serverTrip, driver) {
    const { trip: knownTrip, dismissedTripId } = driverState.getSnapshot();
    if (isTripActive(serverTrip) || !knownTrip || serverTrip?.id === knownTrip.id) {
      return serverTrip;
    }
    if (isDriverRestricted(driver) && !isTripActive(knownTrip)) return null;
    const isDismissed = knownTrip.id === dismissedTripId && !isTripActive(knownTrip);
    return isDismissed ? (serverTrip ?? knownTrip) : (await api.get(`/trips/${knownTrip.id}`)).trip;
  }

  /** Adds the pings that only the server has: another phone's, or those a full disk lost. */
  async function mergeServerTrack(trip) {
    if (trip?.status !== 'in_progress' || trip.id === mergedTrackTripId) return;
    const { pings } = await api.get(`/trips/${trip.id}/pings`);
    if (!signal.aborted) await outbox.addSentPings(pings, trip.id);
    mergedTrackTripId = trip.id;
  }

  /**
   * The socket does not replay notifications. They matter to a driver in another app, and to one
   * whose shift or status has changed. Returns the oldest first.
   */
  async function fetchMissedNotifications({ driver, shift }) {
    const { refreshedAt, driver: knownDriver, shift: knownShift } = driverState.getSnapshot();
    if (!refreshedAt) return [];
    const hasStatusChanged = driver.status !== knownDriver.status || (knownShift && !shift);
    if (platform.appState.isActive() && !hasStatusChanged) return [];
    const { notifications } = await api.get('/notifications');
    return notifications
      .filter(({ read, createdAt }) => !read && createdAt > refreshedAt)
      .reverse();
  }

  async function fetchSnapshot() {
    if (signal.aborted) return;
    const revision = driverState.getRevision();
    const offerBeforeRequest = offers.getOffer();
    const sentAtMs = platform.deviceClock.getMonotonicMs();
    const { serverTime, offer, deviceToken, ...snapshot } = await api.get('/me');
    clock.synchronize(serverTime, platform.deviceClock.getMonotonicMs() - sentAtMs);
    const trip = await resolveCurrentTrip(snapshot.trip, snapshot.driver);
    // The track comes first, so that the trip cannot be completed on part of it.
    await mergeServerTrack(trip);
    const missedNotifications = await fetchMissedNotifications(snapshot);

    // An event that arrived during the request may be newer than the response.
    if (driverState.getRevision() !== revision || offers.getOffer() !== offerBeforeRequest) {
      return fetchSnapshot();
    }
    for (const notification of missedNotifications) events.emit('missedNotification', notification);
    offers.reconcileOffer(offer, trip);
    await driverState.updateSnapshot({ ...snapshot, trip, refreshedAt: serverTime });
    await environment.saveDeviceToken(deviceToken);
    await chat.fetchMessages();
    if (!signal.aborted) events.emit('refreshed');
  }

  const refreshState = createCoalescedRunner(async () => {
    clearTimeout(retryTimer);
    try {
      await fetchSnapshot();
      store.setState({ refreshError: null });
    } catch (refreshError) {
      reportError(refreshError, 'refresh');
      store.setState({ refreshError });
      if (!signal.aborted) retryTimer = setTimeout(refreshState, RETRY_DELAY_MS);
    }
  });

  for (const type of ['connected', 'disconnected', 'state.changed', 'notification.new']) {
    events.on(type, refreshState);
  }
  events.on('heartbeat', ({ serverTime }) => {
    clock.synchronize(serverTime);
    // Only a timed round trip can tell a late heartbeat from a clock that was set forward.
    if (!clock.isVerified()) refreshState();
  });
  return refreshState;
}
