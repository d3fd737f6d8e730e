import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { SESSION_ENDED_CLOSE_CODE, SOCKET_PATH } from '@flagfall/rules/protocol.js';
import { createConnectionRegistry } from '@flagfall/server/api/socket/connectionRegistry.js';
import { LIVENESS_INTERVAL_MS } from '@flagfall/server/api/socket/keepAlive.js';
import { authenticateToken } from '@flagfall/server/features/sessions/sessions.js';
import { WebSocket } from 'ws';
import { registerDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';
import { signInAgain } from './support/rides.js';

const ABNORMAL_CLOSE_CODE = 1006;

const server = await startSharedTestServer();

/** Resolves once the server has processed everything that `webSocket` has sent so far. */
async function completeRoundTrip(webSocket) {
  webSocket.ping();
  await once(webSocket, 'pong');
}

test('of two sockets, only the one that answers no ping is dropped', async (context) => {
  const { token } = await registerDriver(server);
  context.mock.timers.enable({ apis: ['setInterval'] });
  const [liveSocket, deadSocket] = [true, false].map(
    (autoPong) =>
      new WebSocket(server.url + SOCKET_PATH, {
        headers: { Authorization: `Bearer ${token}` },
        autoPong,
      }),
  );
  await Promise.all([once(liveSocket, 'open'), once(deadSocket, 'open')]);

  context.mock.timers.tick(LIVENESS_INTERVAL_MS);
  await once(liveSocket, 'ping');
  await completeRoundTrip(liveSocket);
  context.mock.timers.tick(LIVENESS_INTERVAL_MS);

  const [closeCode] = await once(deadSocket, 'close');
  assert.equal(closeCode, ABNORMAL_CLOSE_CODE);
  await completeRoundTrip(liveSocket);
});

test('a driver’s fourth socket drops the oldest', async () => {
  const { token } = await registerDriver(server);
  const oldestSocket = await openTestSocket(server.url, token);

  for (let index = 0; index < 3; index += 1) await openTestSocket(server.url, token);

  assert.equal(await oldestSocket.closeCode, ABNORMAL_CLOSE_CODE);
});

test('a session that ends during the handshake loses its socket', async (context) => {
  const driver = await registerDriver(server);
  const { queryJsonRow } = server.db;
  const queryMock = context.mock.method(server.db, 'queryJsonRow', async (statement) => {
    const row = await queryJsonRow(statement);
    if (row?.sessionId) {
      queryMock.mock.restore();
      await signInAgain(server, driver);
    }
    return row;
  });

  const socket = await openTestSocket(server.url, driver.token);

  assert.equal(await socket.closeCode, SESSION_ENDED_CLOSE_CODE);
});

test('the refreshes after missed events are spread out', async () => {
  const registry = createConnectionRegistry(server.context);
  const delaysMs = [];
  for (let index = 0; index < 3; index += 1) {
    const { token } = await registerDriver(server);
    const { id: driverId, sessionId } = await authenticateToken(server.context, token);
    const scheduleRefresh = (delayMs) => delaysMs.push(delayMs);
    registry.addConnection({ driverId, sessionId, scheduleRefresh });
  }

  await registry.replayMissedEvents();

  assert.deepEqual(delaysMs, [0, 5, 10]);
});
