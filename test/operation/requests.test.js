import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { PER_PROCESS_LIMITS } from '@flagfall/server/infrastructure/attemptLimits.js';
import { assertProperties } from '../support/assertProperties.js';
import { createOnlineDriver, sendPosition } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';
import { ORIGIN } from '../support/tracks.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startSharedTestServer();

function exhaustLimit(name, key) {
  const consume = () => server.context.attemptLimits.consume(name, key);
  return Promise.allSettled(Array.from({ length: PER_PROCESS_LIMITS[name].points }, consume));
}

async function createRateLimitedDriver() {
  const driver = await createOnlineDriver(server);
  await exhaustLimit('driverRequest', driver.token);
  return driver;
}

function waitForLog(message, response) {
  const isMatch = ({ msg, requestId }) =>
    msg === message && requestId === response.headers.get('X-Request-Id');
  return waitUntil(() => server.logLines.map((line) => JSON.parse(line)).find(isMatch));
}

test('the request limit covers calls, pings and socket handshakes', async () => {
  const driver = await createRateLimitedDriver();

  await assert.rejects(driver.api.get('/earnings'), { status: 429 });
  await assert.rejects(sendPosition(server, driver, ORIGIN), { status: 429 });
  await assert.rejects(openTestSocket(server.url, driver.token), /429/);
});

test('a request over the limit is told when to retry', async () => {
  const { token } = await createRateLimitedDriver();

  const response = await fetch(`${server.url}/me`, {
    headers: { Authorization: `Bearer ${token}` },
  });

  assert.match(response.headers.get('Retry-After'), /^[1-9]\d?$/);
});

test('one driver’s request limit does not affect another at the same address', async () => {
  await createRateLimitedDriver();
  const driver = await createOnlineDriver(server);

  assert.equal((await driver.api.get('/me')).driver.id, driver.id);
});

test('a frame over the limit is refused with its offer’s id', async () => {
  const { id, socket } = await createOnlineDriver(server);
  await exhaustLimit('socketFrame', id);
  const offerId = randomUUID();

  socket.sendFrame('offer.accept', { offerId });

  assertProperties(await socket.takeFrame('error'), { code: 'rate_limited', offerId });
});

test('a request is logged under the id in its X-Request-Id header', async () => {
  const response = await fetch(`${server.url}/trips/${randomUUID()}`);

  const log = await waitForLog('request', response);

  assertProperties(log, { method: 'GET', route: '/trips/:id', status: 401 });
});

test('a fault is logged under its request’s id, and kept out of the answer', async (context) => {
  context.mock.method(server.db, 'queryRow', () => Promise.reject(new Error('Disk failure')));

  const response = await fetch(`${server.url}/health`);

  assert.equal((await waitForLog('request failed', response)).error.message, 'Disk failure');
  assert.doesNotMatch(await response.text(), /Disk failure/);
});
