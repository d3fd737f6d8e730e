import mitt from 'mitt';
import { createApiClient } from '../services/apiClient.js';
import { createActionQueue } from './actionQueue.js';
import { startAlerts } from './alerts.js';
import { loadChat } from './chat.js';
import { loadDriverState } from './driverState.js';
import { createJsonStorage } from './jsonStorage.js';
import { createOffers } from './offers.js';
import { loadOutbox } from './outbox.js';
import { connectPushChannel } from './pushChannel.js';
import { createRefresher } from './refresher.js';
import { createSessionStore } from './sessionStore.js';
import { createShiftActions } from './shiftActions.js';
import { createSocket } from './socket.js';
import { createTracking } from './tracking.js';
import { createTripActions } from './tripActions.js';

/**
 * Starts everything that runs for one signed-in driver. Each module receives the session so far.
 *
 * `events` carries every socket frame under its type, and:
 * - `connected`, `disconnected`: the socket's state has changed;
 * - `refreshed`: a `GET /me` has been applied;
 * - `dataChanged`: earnings or history have changed on the server;
 * - `actionSettled`, `passengerMessage`, `missedNotification`.
 */
export async function startSession({
  driverId,
  platform,
  clock,
  showNotice,
  getToken,
  onUnauthorized,
}) {
  const stopController = new AbortController();
  const session = {
    driverId,
    platform,
    clock,
    showNotice,
    getToken,
    signal: stopController.signal,
    stop: () => stopController.abort(),
    events: mitt(),
    store: createSessionStore(),
    storage: createJsonStorage(platform.storage, `v1/drivers/${driverId}/`),
    api: createApiClient({ apiUrl: platform.apiUrl, getToken, onUnauthorized }),
  };
  session.outbox = await loadOutbox(session.storage);
  // The device's clock may have been set back while the app was not running.
  const lastPing = session.outbox.getLastPing();
  if (lastPing && !clock.isVerified()) clock.synchronize(lastPing.recordedAt);
  session.driverState = await loadDriverState(session);
  session.socket = createSocket(session);
  session.chat = await loadChat(session);
  session.offers = createOffers(session);
  session.refreshState = createRefresher(session);
  session.actionQueue = createActionQueue(session);
  session.tracking = createTracking(session);
  session.tripActions = createTripActions(session);
  session.shiftActions = createShiftActions(session);
  startAlerts(session);
  connectPushChannel(session);

  session.events.on('trip.updated', session.driverState.receiveTrip);
  const unsubscribeFromAppState = platform.appState.subscribe((isActive) => {
    if (!isActive) return;
    session.socket.checkLiveness();
    session.tracking.resumeInForeground();
    session.refreshState();
  });
  session.signal.addEventListener('abort', unsubscribeFromAppState);

  session.socket.connect();
  session.actionQueue.flushOutbox();
  return session;
}
