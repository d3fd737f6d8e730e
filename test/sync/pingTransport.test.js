import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Refusal } from '@flagfall/rules/refusals.js';
import { SECOND_MS } from '@flagfall/rules/time.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createStartedPhone } from './support/phones.js';

const HOLD_S = 18;

const server = await startSharedTestServer();

/** `listRequests` describes the ping requests that the server has had since the trip started. */
async function createWatchedRide(t) {
  const ride = await createStartedPhone(t, server);
  await ride.phone.synchronize();
  const { mock: storeMock } = t.mock.method(server.context.pingBatcher, 'storeRequest');
  const listRequests = () =>
    storeMock.calls.map(
      ({ arguments: [{ pings, transport }] }) => `${pings.length} by ${transport}`,
    );
  return { ...ride, storeMock, listRequests };
}

function recordPings(phone, pingCount) {
  const durationMs = pingCount * 5 * SECOND_MS;
  return phone.driveEast({ distanceM: pingCount * 40, durationMs, batchSize: 1 });
}

function askForOneHold(t) {
  t.mock.method(server.context.pingThrottle, 'assignHoldS', () => HOLD_S, { times: 1 });
}

test('a connected phone sends each ping on its socket', async (t) => {
  const { phone, listRequests } = await createWatchedRide(t);

  await recordPings(phone, 2);

  assert.deepEqual(listRequests(), ['1 by socket', '1 by socket']);
});

test('a backlog too large for a frame goes over HTTP', async (t) => {
  const { phone, listRequests } = await createWatchedRide(t);

  await phone.driveEast({ distanceM: 1200, durationMs: 150 * SECOND_MS });

  assert.deepEqual(listRequests(), ['30 by http']);
});

test('a ping whose acknowledgement is lost is sent again over HTTP', async (t) => {
  const { phone, listRequests } = await createWatchedRide(t);
  phone.network.isFrameLost = (type) => type === 'pings.ack';

  await recordPings(phone, 1);

  assert.deepEqual(listRequests(), ['1 by socket', '1 by http']);
});

test('pings that a busy server asks to hold arrive as one batch', async (t) => {
  const { phone, listRequests } = await createWatchedRide(t);
  askForOneHold(t);

  await recordPings(phone, 5);

  assert.deepEqual(listRequests(), ['1 by socket', '4 by socket']);
});

test('a shed ping is kept, and sent with the later ones after its retry time', async (t) => {
  const { phone, storeMock, listRequests } = await createWatchedRide(t);
  const refusal = new Refusal('unavailable', { retryAfterS: HOLD_S });
  storeMock.mockImplementationOnce(() => Promise.reject(refusal));

  await recordPings(phone, 5);

  assert.deepEqual(listRequests(), ['1 by socket', '5 by socket']);
});

test('Complete does not wait for a hold, and is metered on the held pings', async (t) => {
  const { phone, getServerView } = await createWatchedRide(t);
  askForOneHold(t);
  await recordPings(phone, 3);

  await phone.actions.completeTrip();
  await phone.session.actionQueue.flushOutbox();

  const { status, distanceKm } = (await getServerView()).trip;
  assert.deepEqual([status, distanceKm], ['completed', 0.12]);
});

test('a socket that is silent during a hold stays connected', async (t) => {
  const { phone } = await createWatchedRide(t);
  askForOneHold(t);
  await recordPings(phone, 1);

  server.clock.advance(HOLD_S * SECOND_MS);
  phone.setForeground(true);

  assert.equal(phone.state.connection, 'connected');
});
