import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createOnlineDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';
import {
  createAssignedRide,
  createOfferedRide,
  getDispatchView,
  performAction,
} from '../support/trips.js';

const server = await startSharedTestServer();

async function postRawBody(driver, path, body) {
  const headers = { Authorization: `Bearer ${driver.token}`, 'Content-Type': 'application/json' };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  return { status: response.status, code: (await response.json()).error.code };
}

test('malformed JSON is refused and changes nothing', async () => {
  const driver = await createOnlineDriver(server);

  const refusal = await postRawBody(driver, '/shifts/end', '{"at":');

  assert.deepEqual(refusal, { status: 400, code: 'malformed_request' });
  assert.equal((await driver.api.get('/me')).driver.onlineState, 'online');
});

test('a body is read even without the JSON content type', async () => {
  const { trip } = await createAssignedRide(server);
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };

  await server.dispatchApi.post(
    `/dispatch/trips/${trip.id}/cancel`,
    '{"cancelledBy":"passenger"}',
    { headers },
  );

  assert.equal((await getDispatchView(server, trip)).trip.cancelledBy, 'passenger');
});

test('a request that offers an upgrade to HTTP/2 is served over HTTP/1.1', async () => {
  const { trip } = await createAssignedRide(server);
  const headers = { Connection: 'Upgrade', Upgrade: 'h2c' };

  await server.dispatchApi.post(
    `/dispatch/trips/${trip.id}/cancel`,
    { cancelledBy: 'passenger' },
    { headers },
  );

  assert.equal((await getDispatchView(server, trip)).trip.cancelledBy, 'passenger');
});

test('an oversized body is refused', async () => {
  const driver = await createOnlineDriver(server);

  const refusal = await postRawBody(
    driver,
    '/pings',
    JSON.stringify({ pings: ['x'.repeat(300_000)] }),
  );

  assert.deepEqual(refusal, { status: 413, code: 'too_large' });
});

test('an id that is not a UUID is refused with the field named', async () => {
  const driver = await createOnlineDriver(server);

  await assert.rejects(driver.api.get('/trips/42'), {
    status: 400,
    details: { fields: { id: 'Expected a UUID.' } },
  });
});

test('an unknown trip id is not found', async () => {
  const driver = await createOnlineDriver(server);

  await assert.rejects(driver.api.get(`/trips/${randomUUID()}`), { code: 'not_found' });
});

test('another driver cannot cancel a trip', async () => {
  const { trip } = await createAssignedRide(server);
  const driver = await createOnlineDriver(server);

  await assert.rejects(performAction(server, { driver, trip }, 'cancel', { reason: 'unsafe' }), {
    code: 'not_found',
  });
  assert.equal((await getDispatchView(server, trip)).trip.status, 'assigned');
});

test('another driver cannot accept an offer', async () => {
  const { trip, offer } = await createOfferedRide(server);
  const { socket } = await createOnlineDriver(server);

  socket.sendFrame('offer.accept', { offerId: offer.id });

  assert.equal((await socket.takeFrame('error')).code, 'ride_unavailable');
  assert.equal((await getDispatchView(server, trip)).trip.status, 'requested');
});

const BAD_FRAMES = [
  { name: 'that is not JSON', text: '{', expectedCode: 'malformed_request' },
  { name: 'that is not an object', text: 'null', expectedCode: 'invalid_input' },
  { name: 'of an unknown type', text: '{"type":"constructor"}', expectedCode: 'unknown_frame' },
  { name: 'without its data', text: '{"type":"offer.accept"}', expectedCode: 'invalid_input' },
  { name: 'over 8 KB', text: `"${'x'.repeat(9000)}"`, expectedCode: 'too_large' },
];

for (const { name, text, expectedCode } of BAD_FRAMES) {
  test(`a frame ${name} is refused and leaves the offer pending`, async () => {
    const { driver, offer } = await createOfferedRide(server);

    driver.socket.webSocket.send(text);

    assert.equal((await driver.socket.takeFrame('error')).code, expectedCode);
    assert.equal((await driver.api.get('/me')).offer.id, offer.id);
  });
}

test('a frame over 64 KB closes the socket as too big', async () => {
  const { socket } = await createOnlineDriver(server);

  socket.webSocket.send('x'.repeat(70_000));

  assert.equal(await socket.closeCode, 1009);
});

test('a socket with an unknown token is refused at the handshake', async () => {
  await assert.rejects(openTestSocket(server.url, 'unknown'), /401/);
});
