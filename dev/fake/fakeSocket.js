import { HEARTBEAT_INTERVAL_MS, SOCKET_PATH } from '@flagfall/rules/protocol.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { toRefusal } from '@flagfall/server/api/http/errors.js';
import { getCorrelationIds, parseFrame } from '@flagfall/server/api/socket/clientFrames.js';
import { messageSchema } from '@flagfall/server/features/chat/schemas.js';
import { offerSchema } from '@flagfall/server/features/matching/schemas.js';
import { notificationSchema } from '@flagfall/server/features/notifications/schemas.js';
import { tripSchema } from '@flagfall/server/features/trips/schemas.js';
import { WebSocketServer } from 'ws';
import { FRAME_HANDLERS } from './handlers.js';
import { fillDefaults } from './schemaDefaults.js';

// The other frames carry no record, and the real server declares no schema for them.
const FRAME_SCHEMAS = {
  'offer.new': offerSchema,
  'trip.updated': tripSchema,
  'message.new': messageSchema,
  'message.ack': messageSchema,
  'notification.new': notificationSchema,
};

export function startFakeSocket(context, server) {
  const { accounts, clock, faults, logger } = context;
  const findAccount = ({ headers }) =>
    accounts.find(({ token }) => headers.authorization === `Bearer ${token}`);
  const verifyClient = ({ req }) => Boolean(findAccount(req));
  const webSocketServer = new WebSocketServer({ server, path: SOCKET_PATH, verifyClient });

  function sendFrame(driverId, type, record) {
    const data = FRAME_SCHEMAS[type] ? fillDefaults(FRAME_SCHEMAS[type], record) : record;
    for (const socket of webSocketServer.clients) {
      if (socket.driverId === driverId) socket.send(JSON.stringify({ type, data }));
    }
  }

  async function receiveFrame(account, buffer) {
    let frame;
    try {
      frame = parseFrame(buffer);
      // That includes `trip.action`. The app repeats it over HTTP, where each action has its own fault.
      if (!FRAME_HANDLERS[frame.type]) throw new Refusal('unknown_frame');
      await faults.applyFault(frame.type);
      FRAME_HANDLERS[frame.type]({ ...frame, account, now: clock.now().toISOString() }, context);
    } catch (error) {
      const refusal = toRefusal(error, logger).toJSON();
      sendFrame(account.driver.id, 'error', { ...refusal, ...getCorrelationIds(frame) });
    }
  }

  webSocketServer.on('connection', (socket, request) => {
    socket.driverId = findAccount(request).driver.id;
    socket.on('message', (buffer) => receiveFrame(findAccount(request), buffer));
    socket.on('error', () => socket.terminate());
  });
  const heartbeatTimer = setInterval(() => {
    for (const { driver } of accounts) {
      sendFrame(driver.id, 'heartbeat', { serverTime: clock.now() });
    }
  }, HEARTBEAT_INTERVAL_MS);

  function stop() {
    clearInterval(heartbeatTimer);
    for (const socket of webSocketServer.clients) socket.terminate();
  }
  return { sendFrame, stop };
}
