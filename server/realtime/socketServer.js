import { STATUS_CODES } from 'node:http';
import { SOCKET_PATH } from '@flagfall/rules/protocol.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { WebSocketServer } from 'ws';
import { authenticateToken } from '../accounts/sessions.js';
import { getBearerToken } from '../http/access.js';
import { toRefusal } from '../http/errors.js';
import { MAX_FRAME_BYTES } from './clientFrames.js';
import { createConnectionRegistry } from './connectionRegistry.js';
import { DriverConnection } from './driverConnection.js';
import { startEventListener } from './eventListener.js';

// An oversized frame up to this size gets an error frame; ws closes with 1009 beyond it.
const MAX_PAYLOAD_BYTES = 8 * MAX_FRAME_BYTES;
const GOING_AWAY_CLOSE_CODE = 1001;

function rejectUpgrade(tcpSocket, refusal) {
  const body = JSON.stringify({ error: refusal });
  const headerLines = [
    `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  tcpSocket.end(`${headerLines.join('\r\n')}\r\n\r\n${body}`, () => tcpSocket.destroy());
}

export async function startSocketServer(context, httpServer) {
  const registry = createConnectionRegistry(context);
  const listener = await startEventListener(context, {
    onEvent: registry.deliverEvent,
    onReconnect: registry.replayMissedEvents,
  });
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_PAYLOAD_BYTES,
    closeTimeout: 2000,
  });

  function registerSocket(socket, { id: driverId, sessionId, hasPendingOffer }) {
    const connection = new DriverConnection(context, socket, { driverId, sessionId });
    registry.addConnection(connection);
    socket.on('close', () => registry.removeConnection(connection));
    if (hasPendingOffer) connection.deliverEvent({ type: 'offer.new' });
  }

  httpServer.on('upgrade', async (request, tcpSocket, head) => {
    tcpSocket.on('error', () => tcpSocket.destroy());
    try {
      if (request.url !== SOCKET_PATH) throw new Refusal('not_found');
      const driver = await authenticateToken(context, getBearerToken(request));
      webSocketServer.handleUpgrade(request, tcpSocket, head, (socket) => {
        registerSocket(socket, driver);
      });
    } catch (error) {
      rejectUpgrade(tcpSocket, toRefusal(error, context.logger));
    }
  });

  return {
    async stop() {
      webSocketServer.close();
      for (const socket of webSocketServer.clients) socket.close(GOING_AWAY_CLOSE_CODE);
      await listener.stop();
    },
  };
}
