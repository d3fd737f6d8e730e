import { getHeartbeatDelayMs } from '@flagfall/rules/protocol.js';

export const LIVENESS_INTERVAL_MS = 30_000;

/** A phone that loses its signal sends no close frame, and a proxy keeps accepting writes. */
export function terminateWhenSilent(socket) {
  let hasReceivedMessage = false;
  let isAwaitingPong = false;

  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = !hasReceivedMessage;
    hasReceivedMessage = false;
    if (isAwaitingPong) socket.ping();
  }, LIVENESS_INTERVAL_MS);

  socket.on('message', () => (hasReceivedMessage = true));
  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('close', () => clearInterval(timer));
}

/** Returns the function to call with every frame that is sent, heartbeats included. */
export function startHeartbeats(socket, sendHeartbeat) {
  let timer;
  let timerDelayMs;

  function postponeHeartbeat(sentFrame) {
    if (socket.readyState !== socket.OPEN) return;
    const delayMs = getHeartbeatDelayMs(sentFrame);
    // A new timer for every ping would live long enough to burden the garbage collector.
    if (delayMs === timerDelayMs) return timer.refresh();
    clearTimeout(timer);
    timer = setTimeout(sendHeartbeat, delayMs);
    timerDelayMs = delayMs;
  }

  postponeHeartbeat();
  socket.on('close', () => clearTimeout(timer));
  return postponeHeartbeat;
}
