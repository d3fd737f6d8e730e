import { HEARTBEAT_INTERVAL_MS, SOCKET_PATH } from '@flagfall/rules/protocol.js';
import ReconnectingWebSocket from 'partysocket/ws';

const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 1000;

/** Keeps the WebSocket open, and emits each frame on `events` under its type. */
export function createSocket({ platform, getToken, store, clock, events, signal }) {
  const { getMonotonicMs } = platform.deviceClock;
  let token;
  let silenceTimer;
  let lastActivityMs = getMonotonicMs();

  async function prepareUrl() {
    token = await getToken();
    return platform.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH;
  }

  // Called with `new`, so it cannot be an arrow function.
  function AuthenticatedWebSocket(url) {
    return platform.createWebSocket(url, token);
  }

  const socket = new ReconnectingWebSocket(prepareUrl, null, {
    WebSocket: AuthenticatedWebSocket,
    // The random part spreads the reconnections after a server restart.
    minReconnectionDelay: 500 + Math.random() * 1000,
    maxReconnectionDelay: 5000,
    connectionTimeout: 8000,
    maxEnqueuedMessages: 0,
    startClosed: true,
  });

  function setConnection(connection) {
    if (signal.aborted || store.getState().connection === connection) return;
    store.setState({ connection });
    events.emit(connection);
  }

  function reconnect() {
    lastActivityMs = getMonotonicMs();
    setConnection('disconnected');
    socket.reconnect();
  }

  function restartSilenceTimer() {
    lastActivityMs = getMonotonicMs();
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(reconnect, SILENCE_TIMEOUT_MS);
  }

  socket.onopen = () => {
    restartSilenceTimer();
    setConnection('connected');
  };
  socket.onclose = () => {
    clearTimeout(silenceTimer);
    setConnection('disconnected');
  };
  socket.onerror = socket.onclose;
  socket.onmessage = (message) => {
    restartSilenceTimer();
    const { type, data } = JSON.parse(message.data);
    events.emit(type, data);
  };

  events.on('heartbeat', ({ serverTime }) => clock.synchronize(serverTime));
  const unsubscribeFromNetwork = platform.network.subscribe((isConnected) => {
    const staleConnection = isConnected ? 'disconnected' : 'connected';
    if (store.getState().connection === staleConnection) reconnect();
  });
  signal.addEventListener('abort', () => {
    unsubscribeFromNetwork();
    clearTimeout(silenceTimer);
    socket.close();
  });

  return {
    connect: () => socket.reconnect(),

    /** Returns false if the socket is not open. */
    sendFrame: (type, data) => !signal.aborted && socket.send(JSON.stringify({ type, data })),

    /** Android stops timers in the background, so each location fix runs this check too. */
    checkLiveness() {
      if (getMonotonicMs() - lastActivityMs > SILENCE_TIMEOUT_MS) reconnect();
    },
  };
}
