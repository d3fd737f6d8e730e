import { once } from 'node:events';
import { SOCKET_PATH } from '@flagfall/rules/protocol.js';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil.js';

/** Opens a driver's WebSocket and records its frames. */
export async function openTestSocket(apiUrl, token) {
  const webSocket = new WebSocket(apiUrl + SOCKET_PATH, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const frames = [];
  webSocket.on('message', (buffer) => frames.push(JSON.parse(buffer)));
  const closeCode = new Promise((resolve) => webSocket.on('close', resolve));
  await once(webSocket, 'open');

  return {
    webSocket,
    frames,
    closeCode,
    sendFrame: (type, data) => webSocket.send(JSON.stringify({ type, data })),

    /** Removes the oldest matching frame of `type`, and resolves to its data. */
    async takeFrame(type, isMatch = () => true) {
      const frame = await waitUntil(() =>
        frames.find((other) => other.type === type && isMatch(other.data)),
      );
      frames.splice(frames.indexOf(frame), 1);
      return frame.data;
    },
  };
}
