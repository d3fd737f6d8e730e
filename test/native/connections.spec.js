import { expect, jest, test } from '@jest/globals';
import { addEventListener } from '@react-native-community/netinfo';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';
import { NativeModules } from 'react-native';
import { network } from '../../app/device/network.js';
import { tokenStore } from '../../app/device/tokenStore.js';
import { createWebSocket } from '../../app/device/webSocket.js';
import { emitSocketEvent } from './support/nativeNetwork.js';

const SOCKET_URL = 'wss://api.example.com/socket';
const { WebSocketModule } = NativeModules;

test('the token stays readable on a locked iPhone, and never leaves it', async () => {
  await tokenStore.writeToken('test-token');
  const [, , options] = setItemAsync.mock.lastCall;
  expect(options).toEqual({ keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
});

test('the socket handshake carries the bearer token', () => {
  createWebSocket(SOCKET_URL, 'test-token');
  const [, , { headers }] = WebSocketModule.connect.mock.lastCall;
  expect(headers).toEqual({ Authorization: 'Bearer test-token' });
});

test('a socket that is closed during its handshake is closed again when it opens', () => {
  createWebSocket(SOCKET_URL, 'test-token').close();
  emitSocketEvent('websocketOpen');
  expect(WebSocketModule.close).toHaveBeenCalledTimes(2);
});

test('an unknown network state counts as connected', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = addEventListener.mock.lastCall;
  emitState({ isConnected: null });
  expect(listener).toHaveBeenCalledWith(true);
});
