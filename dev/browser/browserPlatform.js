import { appState } from '@flagfall/app/device/appState.js';
import { network } from '@flagfall/app/device/network.js';
import { systemClock } from '@flagfall/app/sync/serverClock.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createLocalPushChannel } from '../localPushChannel.js';
import { alerts } from './standIns/alerts.js';
import { camera } from './standIns/camera.js';
import { files, sharing } from './standIns/files.js';
import { links } from './standIns/links.js';
import { localization } from './standIns/localization.js';
import { location } from './standIns/location.js';
import { speech } from './standIns/speech.js';
import { StreetMap } from './standIns/StreetMap.js';

const TOKEN_KEY = 'sessionToken';

/** The counterpart of app/device/platform.js for a browser. */
export const browserPlatform = {
  apiUrl: `${window.location.origin}/api`,
  privacyPolicyUrl: 'https://example.com/privacy',
  MapView: StreetMap,
  pushChannel: createLocalPushChannel(),
  storage: AsyncStorage,
  deviceClock: systemClock,
  createId: () => crypto.randomUUID(),
  createWebSocket: (url, token) => new WebSocket(url, [token]),
  setScreenAwake: (isAwake) =>
    document.documentElement.toggleAttribute('data-screen-awake', isAwake),
  setUncaughtErrorHandler(handleError) {
    window.addEventListener('error', (event) => handleError(event.error));
    window.addEventListener('unhandledrejection', (event) => handleError(event.reason));
  },
  tokenStore: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  alerts,
  appState,
  camera,
  files,
  links,
  localization,
  location,
  network,
  sharing,
  speech,
};
