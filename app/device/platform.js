import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { systemClock } from '../sync/serverClock.js';
import { alerts } from './alerts.js';
import { appState } from './appState.js';
import { camera } from './camera.js';
import { files } from './files.js';
import { setScreenAwake } from './keepAwake.js';
import { links } from './links.js';
import { localization } from './localization.js';
import { location } from './location.js';
import { createMapView } from './MapboxMap.js';
import { network } from './network.js';
import { sharing } from './sharing.js';
import { speech } from './speech.js';
import { tokenStore } from './tokenStore.js';
import { setUncaughtErrorHandler } from './uncaughtErrors.js';
import { createWebSocket } from './webSocket.js';

/** Everything that the app needs from the phone. An entry point passes it to `startApp`. */
export const platform = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, ''),
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || null,
  MapView: createMapView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  // sync/pushChannel.js describes the interface.
  pushChannel: null,
  storage: AsyncStorage,
  deviceClock: systemClock,
  createId: randomUUID,
  alerts,
  appState,
  camera,
  createWebSocket,
  files,
  links,
  localization,
  location,
  network,
  setScreenAwake,
  setUncaughtErrorHandler,
  sharing,
  speech,
  tokenStore,
};
