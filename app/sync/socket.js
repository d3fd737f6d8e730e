import { HEARTBEAT_INTERVAL_MS, SOCKET_PATH } from '@flagfall/rules/protocol.js';
import { SECOND_MS } from '@flagfall/rules/time.js';
import ReconnectingWebSocket from 'partysocket/ws';

const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 1000;

/** Keeps the WebSocket open, and emits each frame on `events` under its type. */
export function createSocket({ platform, store, events, signal }, { getToken }) {
  const { getMonotonicMs } = platform.deviceClock;
  let token;
  let socket;
  let silenceTimer;
  let silenceDeadlineMs = getMonotonicMs() + SILENCE_TIMEOUT_MS;

  async function prepareUrl() {
    token = await getToken();
    return platform.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH;
  }

  // Called with `new`, so it cannot be an arrow function.
  function AuthenticatedWebSocket(url) {
    return platform.createWebSocket(url, token);
  }

  function setConnection(connection) {
    if (signal.aborted || store.getState().connection === connection) return;
    store.setState({ connection });
    events.emit(connection);
  }

  /** A busy server sends no heartbeat during the `holdS` that it has set on pings. */
  function restartSilenceTimer(holdS = 0) {
    const timeoutMs = SILENCE_TIMEOUT_MS + holdS * SECOND_MS;
    silenceDeadlineMs = getMonotonicMs() + timeoutMs;
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(reconnect, timeoutMs);
  }

  function handleOpen() {
    restartSilenceTimer();
    setConnection('connected');
  }

  function handleClose() {
    clearTimeout(silenceTimer);
    setConnection('disconnected');
  }

  function handleMessage(message) {
    const { type, data } = JSON.parse(message.data);
    restartSilenceTimer(data?.holdS);
    events.emit(type, data);
    if (type === 'pings.ack') events.emit('heartbeat', data);
  }

  function connect() {
    silenceDeadlineMs = getMonotonicMs() + SILENCE_TIMEOUT_MS;
    socket = new ReconnectingWebSocket(prepareUrl, null, {
      WebSocket: AuthenticatedWebSocket,
      // The random part spreads the reconnections after a server restart.
      minReconnectionDelay: 500 + Math.random() * 1000,
      maxReconnectionDelay: 5000,
      connectionTimeout: 8000,
      maxEnqueuedMessages: 0,
    });
    socket.onopen = handleOpen;
    socket.onclose = handleClose;
    socket.onerror = handleClose;
    socket.onmessage = handleMessage;
  }

  /** The library's own `reconnect` waits for a pending backoff timer, which Android may pause. */
  function reconnect() {
    if (signal.aborted) return;
    socket.close();
    handleClose();
    connect();
  }

  const unsubscribeFromNetwork = platform.network.subscribe((isConnected) => {
    const staleConnection = isConnected ? 'disconnected' : 'connected';
    if (store.getState().connection === staleConnection) reconnect();
  });
  events.on('stopped', () => {
    unsubscribeFromNetwork();
    clearTimeout(silenceTimer);
    socket.close();
  });

  return {
    connect,
    reconnect,

    /** Returns false if the socket is not open. */
    sendFrame: (type, data) => !signal.aborted && socket.send(JSON.stringify({ type, data })),

    /** Android stops timers in the background, so each location fix runs this check too. */
    checkLiveness() {
      if (getMonotonicMs() > silenceDeadlineMs) reconnect();
    },
  };
}
