import { TRIP_PING_INTERVAL_MS } from './pings.js';
import { SECOND_MS } from './time.js';

export const APP_VERSION_HEADER = 'Flagfall-App-Version';
export const DEVICE_TOKENS_HEADER = 'Flagfall-Device-Tokens';
export const SOCKET_PATH = '/socket';
export const HEARTBEAT_INTERVAL_MS = 4 * SECOND_MS;
/** WebSocket close code for a token that is no longer valid. */
export const SESSION_ENDED_CLOSE_CODE = 4401;
const PING_JITTER_MS = 500;

/** Returns how long after `lastFrame` the server sends a heartbeat, unless it sends another frame. */
export function getHeartbeatDelayMs(lastFrame) {
  if (lastFrame?.type !== 'pings.ack') return HEARTBEAT_INTERVAL_MS;
  // The next acknowledgement usually comes first, and serves as the heartbeat.
  return (lastFrame.data.holdS ?? 0) * SECOND_MS + TRIP_PING_INTERVAL_MS + PING_JITTER_MS;
}
