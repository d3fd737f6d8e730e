import { randomUUID } from 'node:crypto';
import { STATUS_CODES } from 'node:http';
import { SOCKET_PATH } from '@flagfall/rules/protocol.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { WebSocketServer } from 'ws';
import { authenticateToken, hashToken } from '../../features/sessions/sessions.js';
import { startEventListener } from '../../infrastructure/events/eventListener.js';
import { ACCESS_CHECKS, getBearerToken } from '../http/access.js';
import { toRefusal } from '../http/errors.js';
import { MAX_FRAME_BYTES } from './clientFrames.js';
import { createConnectionRegistry } from './connectionRegistry.js';
import { DriverConnection } from './driverConnection.js';

// An oversized frame up to this size gets an error frame; ws closes with 1009 beyond it.
const MAX_PAYLOAD_BYTES = 8 * MAX_FRAME_BYTES;
const GOING_AWAY_CLOSE_CODE = 1001;

// Node destroys a socket that fails. A closure here would retain the request for the socket's life.
function ignoreError() {}

function rejectUpgrade(tcpSocket, refusal, requestId) {
  const body = JSON.stringify({ error: refusal });
  const headerLines = [
    `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
    'Connection: close',
    `X-Request-Id: ${requestId}`,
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

  async function registerSocket(socket, token, { id: driverId, sessionId, language }) {
    const session = { driverId, sessionId, tokenHash: hashToken(token), language };
    const connection = new DriverConnection(context, socket, session);
    registry.addConnection(connection);
    socket.on('close', () => registry.removeConnection(connection));
    try {
      // Read again, because an event published during the handshake found no connection.
      const driver = await authenticateToken(context, token);
      connection.language = driver.language;
      if (driver.hasPendingOffer) connection.deliverEvent({ type: 'offer.new' });
    } catch (error) {
      if (error instanceof Refusal) connection.closeAsSignedOut();
      else connection.closeAfterError(error);
    }
  }

  httpServer.on('upgrade', async (request, tcpSocket, head) => {
    const requestId = randomUUID();
    const logger = context.logger.child({ requestId, method: request.method, route: SOCKET_PATH });
    tcpSocket.on('error', ignoreError);
    try {
      if (request.url !== SOCKET_PATH) throw new Refusal('not_found');
      const { driver } = await ACCESS_CHECKS.account(context, request);
      webSocketServer.handleUpgrade(request, tcpSocket, head, (socket) => {
        logger.info({ status: 101 }, 'request');
        registerSocket(socket, getBearerToken(request), driver);
      });
    } catch (error) {
      const refusal = toRefusal(error, logger);
      logger.info({ status: refusal.status }, 'request');
      rejectUpgrade(tcpSocket, refusal, requestId);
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
