import mitt from 'mitt';
import { createApiClient } from '../services/apiClient.js';
import { createActionQueue } from './actionQueue.js';
import { createActionSender } from './actionSender.js';
import { loadAlarm } from './alarm.js';
import { startAlerts } from './alerts.js';
import { loadChat } from './chat.js';
import { startCompleteReminder } from './completeReminder.js';
import { loadDriverState } from './driverState.js';
import { loadGuidance } from './guidance/guidance.js';
import { createJsonStorage } from './jsonStorage.js';
import { startNotices } from './notices.js';
import { createOffers } from './offers.js';
import { loadOutbox } from './outbox.js';
import { createPingSender } from './pingSender.js';
import { connectPushChannel } from './pushChannel.js';
import { createRefresher } from './refresher.js';
import { createSessionStore } from './sessionStore.js';
import { createShiftActions } from './shiftActions.js';
import { createSocket } from './socket.js';
import { createSocketRequests } from './socketRequests.js';
import { createTracking } from './tracking.js';
import { createTripActions } from './tripActions.js';

/**
 * Starts everything that runs for one signed-in driver. Each module receives `environment`, and by
 * name the earlier modules that it uses.
 *
 * `events` carries every socket frame under its type, and:
 * - `connected`, `disconnected`: the socket's state has changed;
 * - `refreshed`: a `GET /me` has been applied;
 * - `completedTripReceived`: this completed trip is about to replace the known one;
 * - `stopped`: `signal` has been aborted, and each module must release what it holds;
 * - `dataChanged`: earnings or history have changed on the server;
 * - `actionSettled`: the server has applied or refused a queued action;
 * - `passengerMessage`, `missedNotification`: one that the driver has not yet been alerted to;
 * - `routeSettled`, `announcementsDue`: guidance/ has finished fetching a leg, or has turns to say.
 */
export async function startSession({
  driverId,
  platform,
  clock,
  showNotice,
  dismissNotice,
  reportError,
  saveDeviceToken,
  getToken,
  onUnauthorized,
}) {
  const stopController = new AbortController();
  const environment = {
    driverId,
    platform,
    clock,
    showNotice,
    dismissNotice,
    reportError,
    saveDeviceToken,
    signal: stopController.signal,
    events: mitt(),
    store: createSessionStore(),
    storage: createJsonStorage(platform.storage, `v1/drivers/${driverId}/`, reportError),
    api: createApiClient({ apiUrl: platform.apiUrl, getToken, onUnauthorized }),
  };
  environment.signal.addEventListener('abort', () => environment.events.emit('stopped'));

  const outbox = await loadOutbox(environment);
  // The device's clock may have been changed while the app was not running.
  clock.resumeAfterPing(outbox.getLastPing());

  const driverState = await loadDriverState(environment, { outbox });
  const socket = createSocket(environment, { getToken });
  const chat = await loadChat(environment, { socket });
  const alarm = await loadAlarm(environment, { outbox });
  const guidance = await loadGuidance(environment);

  // Stored data is loaded above, so that a failure to read it leaves nothing running.
  const offers = createOffers(environment, { socket });
  const refreshState = createRefresher(environment, { outbox, driverState, chat, offers });
  const socketRequests = createSocketRequests(environment, { socket });
  const actionQueue = createActionQueue(environment, {
    outbox,
    driverState,
    refreshState,
    pingSender: createPingSender(environment, { socketRequests }),
    sendAction: createActionSender(environment, { socketRequests }),
  });
  const tracking = createTracking(environment, { outbox, socket, actionQueue });
  const tripActions = createTripActions(environment, {
    outbox,
    driverState,
    refreshState,
    actionQueue,
    tracking,
  });
  const shiftActions = createShiftActions(environment, { driverState, refreshState, actionQueue });
  startNotices(environment);
  startAlerts(environment);
  startCompleteReminder(environment);
  connectPushChannel(environment);

  const unsubscribeFromAppState = platform.appState.subscribe((isActive) => {
    if (!isActive) return;
    socket.checkLiveness();
    tracking.checkUpdates();
    refreshState();
  });
  environment.events.on('stopped', unsubscribeFromAppState);

  alarm.syncAlarm();
  socket.connect();
  actionQueue.flushOutbox();
  return {
    ...environment,
    socket,
    alarm,
    chat,
    offers,
    refreshState,
    actionQueue,
    tracking,
    tripActions,
    shiftActions,
    guidance,
    stop: () => stopController.abort(),
  };
}
