import { randomUUID } from 'node:crypto';
import { MemoryStorage } from './memoryStorage.js';

const ALERT_METHOD_NAMES = [
  'startRinging',
  'stopRinging',
  'vibrate',
  'showNotification',
  'cancelNotification',
  'cancelAllNotifications',
];

/** The state of a phone that outlives the app's process. Tests read and change it directly. */
export function createDevice() {
  return {
    storage: new MemoryStorage(),
    token: null,
    isLocked: false,
    /** How far the wall clock is ahead of the server's. */
    clockErrorMs: 0,
    /** The same for the timestamps of fixes. Null puts them on the wall clock. */
    receiverErrorMs: null,
    /** Time that the monotonic clock has not counted. */
    deepSleepMs: 0,
    isForeground: true,
    appStateListeners: new Set(),
    isTracking: false,
    trackingStartCount: 0,
    isBackgroundStartRejected: false,
    alertCalls: [],
    spokenTexts: [],
    languageTags: ['en-US'],
    pushChannel: null,
  };
}

/** Returns what app/device/platform.js gives the sync layer, for one process on `device`. */
export function createTestPlatform({ device, network, clock, killSignal }) {
  const launchMs = clock.now().getTime();

  async function updateDevice(changes) {
    if (!killSignal.aborted) Object.assign(device, changes);
  }

  function createAlertMethod(name) {
    return [name, (argument) => killSignal.aborted || device.alertCalls.push({ name, argument })];
  }

  return {
    apiUrl: network.url,
    network,
    createWebSocket: network.createWebSocket,
    createId: randomUUID,
    pushChannel: device.pushChannel,
    storage: device.storage.createAsyncStorage(killSignal),
    alerts: Object.fromEntries(ALERT_METHOD_NAMES.map(createAlertMethod)),
    speech: { speak: (text) => device.spokenTexts.push(text), stop() {} },
    localization: { listLanguageTags: () => device.languageTags },
    files: { deleteKeptFiles: async () => {} },
    deviceClock: {
      getWallMs: () => clock.now().getTime() + device.clockErrorMs,
      getMonotonicMs: () => clock.now().getTime() - launchMs - device.deepSleepMs,
    },
    appState: {
      isActive: () => device.isForeground,
      subscribe(listener) {
        device.appStateListeners.add(listener);
        return () => device.appStateListeners.delete(listener);
      },
    },
    location: {
      async startUpdates() {
        if (device.isBackgroundStartRejected && !device.isForeground) {
          throw new Error('A foreground service cannot start in the background.');
        }
        await updateDevice({ isTracking: true, trackingStartCount: device.trackingStartCount + 1 });
      },
      stopUpdates: () => updateDevice({ isTracking: false }),
    },
    tokenStore: {
      async readToken() {
        if (device.isLocked) throw new Error('User interaction is not allowed.');
        return device.token;
      },
      writeToken: (token) => updateDevice({ token }),
      deleteToken: () => updateDevice({ token: null }),
    },
  };
}
