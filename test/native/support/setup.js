// Replaces what is native. The JavaScript of React Native's networking and of notifee stays real.
import { beforeEach, jest } from '@jest/globals';
import { AppState, NativeModules } from 'react-native';
import './viewLibraries.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
jest.mock('expo-location');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-splash-screen');
jest.mock('expo-task-manager');

Object.assign(NativeModules.BlobModule, { addWebSocketHandler() {}, removeWebSocketHandler() {} });
NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotifications: jest.fn(async () => {}),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  cancelNotification: jest.fn(async () => {}),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
  isChannelBlocked: jest.fn(async () => false),
};

// The preset leaves Node's globals in place, which differ from those on a phone.
const REACT_NATIVE_GLOBALS = {
  Event: 'react-native/src/private/webapis/dom/events/Event',
  EventTarget: 'react-native/src/private/webapis/dom/events/EventTarget',
  FormData: 'react-native/Libraries/Network/FormData',
  WebSocket: 'react-native/Libraries/WebSocket/WebSocket',
  XMLHttpRequest: 'react-native/Libraries/Network/XMLHttpRequest',
};
for (const [name, modulePath] of Object.entries(REACT_NATIVE_GLOBALS)) {
  globalThis[name] = jest.requireActual(modulePath).default;
}
globalThis.AbortController = jest.requireActual('abort-controller/dist/abort-controller');
delete globalThis.MessageEvent;

process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';
delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  const location = jest.requireMock('expo-location');
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: true });
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.startLocationUpdatesAsync.mockResolvedValue();
  location.stopLocationUpdatesAsync.mockResolvedValue();
  jest.requireMock('expo-secure-store').getItemAsync.mockResolvedValue('test-token');
});
