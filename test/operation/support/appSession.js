import { randomUUID } from 'node:crypto';
import { createJsonStorage } from '@flagfall/app/sync/jsonStorage.js';
import { loadServerClock, systemClock } from '@flagfall/app/sync/serverClock.js';
import { startSession } from '@flagfall/app/sync/session.js';
import { WebSocket } from 'ws';
import { waitUntil } from '../../support/waitUntil.js';

const inertModule = new Proxy({}, { get: () => async () => null });
const subscribe = () => () => {};

/** Runs the app's own sync layer for `driver`, with no storage and no device behind it. */
export async function startAppSession(apiUrl, driver) {
  const platform = {
    apiUrl,
    deviceClock: systemClock,
    createId: randomUUID,
    createWebSocket: (url, token) =>
      new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } }).on('error', () => {}),
    storage: { getAllKeys: async () => [], getItem: async () => null, setItem: async () => {} },
    appState: { isActive: () => true, subscribe },
    network: { subscribe },
    alerts: inertModule,
    speech: inertModule,
    location: inertModule,
  };
  const session = await startSession({
    driverId: driver.id,
    platform,
    clock: await loadServerClock(createJsonStorage(platform.storage, ''), systemClock),
    getToken: async () => driver.token,
    // A request to a server that the test has stopped is expected to fail.
    reportError: (error) => error.isTransient || Promise.reject(error),
    showNotice: () => {},
    saveDeviceToken: () => {},
    dismissNotice: () => {},
    onUnauthorized: () => session.stop(),
  });
  await waitUntil(() => session.store.getState().connection === 'connected');
  await session.refreshState();
  return session;
}
