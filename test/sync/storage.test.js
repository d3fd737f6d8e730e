import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { startSharedTestServer } from '../support/testServer.js';
import { FAULTS } from './support/faultyNetwork.js';
import {
  createAssignedPhone,
  createOnlinePhone,
  createStartedPhone,
  offerTrip,
} from './support/phones.js';

const server = await startSharedTestServer();

function fillStorage({ device: { storage } }) {
  storage.capacityBytes = storage.getUsedBytes();
}

// The fixture is what release 1 leaves on a phone. Add a file for a new format; never edit this one.
test('an outbox stored by release 1 is shown and sent', async (t) => {
  server.clock.setTime('2027-01-13T15:00:00.000Z');
  const { phone, driver, trip, getServerView } = await createAssignedPhone(t, server);
  const ids = { DRIVER_ID: driver.id, TRIP_ID: trip.id, SHIFT_ID: phone.state.shift.id };
  const fixture = await readFile(new URL('fixtures/outbox-v1.json', import.meta.url), 'utf8');
  const values = JSON.parse(fixture.replace(/[A-Z]+_ID/g, (name) => ids[name]));
  phone.killApp();
  phone.device.storage.values = new Map(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  phone.network.requests = [];
  server.clock.advance(5 * MINUTE_MS);

  await phone.launchApp();
  await phone.synchronize();
  assertProperties(phone.state, { pinState: 'refused', queuedActionCount: 4 });
  await phone.actions.correctPin(trip.pin);
  await phone.synchronize();

  assertProperties((await getServerView()).trip, {
    startedAt: '2027-01-13T15:01:00.000Z',
    finalFare: 6400,
    paymentState: 'cash_collected',
  });
  assert.equal(phone.listSentPings().length, 4);
  assert.equal(phone.state.driver.onlineState, 'offline');
});

test('ten hours of pings fit the storage and drain in order, 100 at most a request', async (t) => {
  const { phone, getServerView } = await createStartedPhone(t, server);
  phone.network.setSignal(false);
  await phone.driveEast({ distanceM: 500_000, durationMs: 10 * HOUR_MS });
  await phone.actions.completeTrip();
  // A request left in flight by the killed app could arrive after the signal has returned.
  await phone.session.actionQueue.flushOutbox();
  await phone.restartApp();
  const { finalFare } = phone.state.trip;
  phone.network.requests = [];

  await phone.synchronize();

  const times = phone.listSentPings().map((ping) => ping.recordedAt);
  assert.equal(new Set(times).size, 7200);
  assert.deepEqual(times, times.toSorted());
  assert.ok(phone.network.requests.every(({ body }) => (body.pings?.length ?? 0) <= 100));
  assertProperties((await getServerView()).trip, { finalFare, durationMin: 600 });
  assert.deepEqual(phone.listOutboxKeys(), []);
});

test('full storage drops the oldest idle pings, and keeps the trip and its actions', async (t) => {
  const { phone, getServerView } = await createStartedPhone(t, server);
  phone.network.setSignal(false);
  await phone.driveEast();
  await phone.actions.completeTrip();
  const { completedAt } = phone.state.trip;
  await phone.driveEast({ durationMs: 2 * HOUR_MS });
  const fullAt = server.clock.now().toISOString();
  fillStorage(phone);

  await phone.driveEast({ durationMs: 2 * HOUR_MS });
  fillStorage(phone);
  await phone.actions.confirmCash();
  await phone.restartApp();
  await phone.synchronize();

  const idlePings = phone.listSentPings().filter((ping) => ping.recordedAt > completedAt);
  assert.ok(idlePings[0].recordedAt > fullAt);
  assert.ok(idlePings.length >= 100, `${idlePings.length} idle pings are left`);
  assert.equal(idlePings.at(-1).recordedAt, server.clock.now().toISOString());
  assertProperties((await getServerView()).trip, {
    finalFare: 21_000,
    paymentState: 'cash_collected',
  });
});

test('full storage drops idle pings to save the state that reopens a trip', async (t) => {
  const { phone, driver } = await createOnlinePhone(t, server);
  phone.network.pickFault = (path) => path === '/pings' && FAULTS.serverError;
  await phone.driveEast({ durationMs: 5 * MINUTE_MS, distanceM: 0 });
  await driver.api.post('/pings', { pings: phone.listSentPings() });
  fillStorage(phone);

  const trip = await offerTrip(phone);
  phone.session.offers.acceptOffer(phone.state.offer.id);
  await phone.waitForState((state) => state.trip);
  await phone.session.refreshState();
  phone.network.setSignal(false);
  await phone.restartApp();

  assert.equal(phone.state.trip.id, trip.id);
});

test('an action that cannot be saved warns the driver, and is still sent', async (t) => {
  const { phone, getServerView } = await createStartedPhone(t, server);
  fillStorage(phone);
  await phone.driveEast();

  await phone.actions.completeTrip();
  await phone.synchronize();

  assert.match(phone.notices[0], /storage is full/);
  assert.equal((await getServerView()).trip.finalFare, 21_000);
});

test('what could not be saved is saved once there is room', async (t) => {
  const { phone } = await createStartedPhone(t, server);
  phone.network.setSignal(false);
  fillStorage(phone);
  await phone.driveEast();
  await phone.actions.completeTrip();

  phone.device.storage.capacityBytes = Infinity;
  await phone.driveEast({ distanceM: 100, durationMs: MINUTE_MS });
  await phone.restartApp();

  assertProperties(phone.state.trip, { finalFare: 21_000, isEstimated: false });
});

test('pings that were sent but could not be saved return to the meter after a restart', async (t) => {
  const { phone } = await createStartedPhone(t, server);
  fillStorage(phone);
  await phone.driveEast();

  await phone.restartApp();
  await phone.synchronize();
  phone.network.setSignal(false);
  await phone.actions.completeTrip();

  assertProperties(phone.state.trip, { finalFare: 21_000, isEstimated: false });
});
