import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND_MS, toEpochMs } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { startSharedTestServer } from '../support/testServer.js';
import { bookTrip, getDispatchView } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';
import { createOnlinePhone, offerTrip } from './support/phones.js';

const server = await startSharedTestServer();

async function createOfferedPhone(t) {
  const { phone } = await createOnlinePhone(t, server);
  const trip = await offerTrip(phone);
  return { phone, trip, offerId: phone.state.offer.id };
}

function reconnect(phone) {
  phone.network.setSignal(false);
  phone.network.isFrameLost = () => false;
  return phone.synchronize();
}

test('a socket that is silent for 10 s is replaced, and the offer keeps its deadline', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  const connections = [];
  phone.session.store.subscribe(
    (state) => state.connection,
    (connection) => connections.push(connection),
  );
  phone.network.isFrameLost = () => true;
  await bookTrip(server, { city: phone.state.city.id });

  server.clock.advance(10 * SECOND_MS);
  await phone.deliverCurrentFix();

  await phone.waitForState((state) => state.offer && state.connection === 'connected');
  assert.deepEqual(connections, ['disconnected', 'connected']);
  assert.equal(toEpochMs(phone.state.offer.expiresAt) - phone.session.clock.now(), 10 * SECOND_MS);
});

test('a fix reconnects the socket although its backoff timer is paused', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  const { setTimeout } = globalThis;
  const isBackoff = (delayMs) => delayMs >= 500 && !Number.isInteger(delayMs);
  const setTimeoutMock = t.mock.method(globalThis, 'setTimeout', (callback, delayMs, ...args) =>
    setTimeout(isBackoff(delayMs) ? () => {} : callback, delayMs, ...args),
  );
  phone.network.setSignal(false);
  await waitUntil(() => setTimeoutMock.mock.calls.some((call) => isBackoff(call.arguments[1])));

  phone.network.hasSignal = true;
  server.clock.advance(10 * SECOND_MS);
  await phone.deliverCurrentFix();

  assert.ok(await phone.waitForState((state) => state.connection === 'connected'));
});

test('an offer cannot be accepted without signal', async (t) => {
  const { phone, trip, offerId } = await createOfferedPhone(t);
  phone.network.setSignal(false);

  phone.session.offers.acceptOffer(offerId);
  await phone.synchronize();

  assert.equal(phone.state.isAcceptingOffer, false);
  assert.equal((await getDispatchView(server, trip)).trip.status, 'requested');
});

test('an accept that is lost with its connection is sent again', async (t) => {
  const { phone, offerId } = await createOfferedPhone(t);
  phone.network.isFrameLost = () => true;
  phone.session.offers.acceptOffer(offerId);

  await reconnect(phone);

  await phone.waitForState((state) => state.trip);
  assertProperties(phone.state, { offer: null, isAcceptingOffer: false });
});

test('a trip whose accept won opens although its event was lost', async (t) => {
  const { phone, trip, offerId } = await createOfferedPhone(t);
  phone.network.isFrameLost = (type) => type === 'trip.updated';
  phone.session.offers.acceptOffer(offerId);
  await waitUntil(async () => (await getDispatchView(server, trip)).trip.driverId);

  await reconnect(phone);

  assert.deepEqual([phone.state.trip.id, phone.state.offer, phone.notices], [trip.id, null, []]);
});

test('a decline made without signal reaches the server, and the offer stays closed', async (t) => {
  const { phone, trip, offerId } = await createOfferedPhone(t);
  phone.network.setSignal(false);

  phone.session.offers.declineOffer(offerId);
  await phone.synchronize();

  await waitUntil(
    async () => (await getDispatchView(server, trip)).offers[0].response === 'declined',
  );
  assert.equal(phone.state.offer, null);
});

for (const hasSignal of [true, false]) {
  test(`an offer withdrawn ${hasSignal ? 'with' : 'without'} signal closes with one notice`, async (t) => {
    const { phone, trip } = await createOfferedPhone(t);
    phone.network.setSignal(hasSignal);

    await server.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`);
    await phone.synchronize();

    assert.deepEqual([phone.state.offer, phone.notices], [null, ['Ride no longer available']]);
  });
}

test('an expired offer closes without a notice', async (t) => {
  const { phone } = await createOfferedPhone(t);

  server.clock.advance(21 * SECOND_MS);

  await phone.waitForState((state) => !state.offer);
  assert.deepEqual(phone.notices, []);
});
