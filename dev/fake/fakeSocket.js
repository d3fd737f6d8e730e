import {
  HEARTBEAT_INTERVAL_MS,
  SESSION_ENDED_CLOSE_CODE,
  SOCKET_PATH,
} from '@flagfall/rules/protocol.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { toRefusal } from '@flagfall/server/api/http/errors.js';
import { getCorrelationIds, parseFrame } from '@flagfall/server/api/socket/clientFrames.js';
import { messageSchema } from '@flagfall/server/features/chat/schemas.js';
import { offerSchema } from '@flagfall/server/features/matching/schemas.js';
import { notificationSchema } from '@flagfall/server/features/notifications/schemas.js';
import { tripSchema } from '@flagfall/server/features/trips/schemas.js';
import { WebSocketServer } from 'ws';
import { FRAME_HANDLERS } from './handlers/frameHandlers.js';

// The other frames carry no record, and the real server declares no schema for them.
const FRAME_SCHEMAS = {
  'offer.new': offerSchema,
  'trip.updated': tripSchema,
  'message.new': messageSchema,
  'message.ack': messageSchema,
  'notification.new': notificationSchema,
};

export function startFakeSocket(context, httpServer) {
  const { clock, drivers, faults, logger } = context;
  const findDriver = ({ headers }) =>
    drivers.find(({ token }) => token && headers.authorization === `Bearer ${token}`);
  const webSocketServer = new WebSocketServer({
    server: httpServer,
    path: SOCKET_PATH,
    verifyClient: ({ req }) => Boolean(findDriver(req)),
  });
  const listSockets = (driverId) =>
    [...webSocketServer.clients].filter((socket) => socket.driverId === driverId);

  function sendFrame(driverId, type, data) {
    for (const socket of listSockets(driverId)) {
      socket.send(JSON.stringify({ type, data: FRAME_SCHEMAS[type]?.parse(data) ?? data }));
    }
  }

  async function receiveFrame(driver, buffer) {
    let frame;
    try {
      frame = parseFrame(buffer);
      const { type, data } = frame;
      if (!Object.hasOwn(FRAME_HANDLERS, type)) throw new Refusal('unknown_frame');
      await faults.applyFault(type);
      FRAME_HANDLERS[type](context, { driver, data, now: clock.now().toISOString() });
    } catch (error) {
      sendFrame(driver.id, 'error', {
        ...toRefusal(error, logger).toJSON(),
        ...getCorrelationIds(frame),
      });
    }
  }

  webSocketServer.on('connection', (socket, request) => {
    const driver = findDriver(request);
    socket.driverId = driver.id;
    socket.on('message', (buffer) => receiveFrame(driver, buffer));
    socket.on('error', () => socket.terminate());
  });
  const heartbeatTimer = setInterval(() => {
    for (const { id } of drivers) sendFrame(id, 'heartbeat', { serverTime: clock.now() });
  }, HEARTBEAT_INTERVAL_MS);

  return {
    sendFrame,
    disconnectDriver(driverId) {
      for (const socket of listSockets(driverId)) socket.close(SESSION_ENDED_CLOSE_CODE);
    },
    stop() {
      clearInterval(heartbeatTimer);
      for (const socket of webSocketServer.clients) socket.terminate();
    },
  };
}
