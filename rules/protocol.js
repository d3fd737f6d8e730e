import { SECOND_MS } from './time.js';

export const APP_VERSION_HEADER = 'Flagfall-App-Version';
export const SOCKET_PATH = '/socket';
export const HEARTBEAT_INTERVAL_MS = 4 * SECOND_MS;
/** WebSocket close code for a token that is no longer valid. */
export const SESSION_ENDED_CLOSE_CODE = 4401;
