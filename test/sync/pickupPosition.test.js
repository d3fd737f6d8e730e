import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPickup } from '@flagfall/rules/geo.js';
import { NO_SHOW_REASON, NO_SHOW_WAIT_MS } from '@flagfall/rules/stages.js';
import { MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { startSharedTestServer } from '../support/testServer.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import { getWrongPin } from '../support/trips.js';
import { createArrivedPhone, createAssignedPhone, createOnlinePhone } from './support/phones.js';

const server = await startSharedTestServer();

function deliverInaccurateFix(phone) {
  return phone.deliverFixes([{ ...ORIGIN, accuracyM: 4600, recordedAt: server.clock.now() }]);
}

async function createPhoneAwayFromPickup(t, northM) {
  const ride = await createAssignedPhone(t, server);
  server.clock.advance(5 * MINUTE_MS);
  ride.phone.position = offsetPosition(ORIGIN, { northM });
  await ride.phone.deliverCurrentFix();
  server.clock.advance(SECOND_MS);
  return ride;
}

test('an inaccurate fix at the pickup does not permit Arrived', async (t) => {
  const { phone } = await createPhoneAwayFromPickup(t, 4000);
  await deliverInaccurateFix(phone);

  await phone.actions.arriveAtPickup();

  assert.equal(phone.state.trip.status, 'assigned');
});

test('a fix at the pickup that is 30 s old does not permit Arrived', async (t) => {
  const { phone } = await createAssignedPhone(t, server);
  server.clock.advance(30 * SECOND_MS);

  await phone.actions.arriveAtPickup();

  assert.equal(phone.state.trip.status, 'assigned');
});

test('a no-show is not queued without a good fix', async (t) => {
  const { phone } = await createArrivedPhone(t, server);
  phone.network.setSignal(false);
  server.clock.advance(NO_SHOW_WAIT_MS);

  await phone.actions.cancelTrip(NO_SHOW_REASON);

  assert.equal(phone.state.trip?.status, 'arrived');
});

test('a minute of only inaccurate fixes raises the GPS warning', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  server.clock.advance(MINUTE_MS);
  await deliverInaccurateFix(phone);

  phone.session.tracking.checkUpdates();

  assert.equal(phone.state.isGpsStale, true);
});

for (const hasSignal of [true, false]) {
  test(`a trip started 270 m from the pickup ${hasSignal ? 'with' : 'without'} signal is billed from there`, async (t) => {
    const { phone, trip, getServerView } = await createPhoneAwayFromPickup(t, 270);
    const startPosition = phone.position;
    phone.network.setSignal(hasSignal);

    await phone.actions.startTripHere(trip.pin);
    await phone.driveEast();
    await phone.actions.completeTrip();
    await phone.synchronize();

    const view = await getServerView();
    assert.deepEqual(
      [getPickup(view.trip), view.trip.finalFare, view.flags],
      [startPosition, 21_000, []],
    );
  });
}

test('a start away from the pickup keeps its time when its PIN is corrected', async (t) => {
  const { phone, trip, getServerView } = await createPhoneAwayFromPickup(t, 270);
  phone.network.setSignal(false);
  await phone.actions.startTripHere(getWrongPin(trip));
  await phone.driveEast();
  await phone.actions.completeTrip();
  await phone.driveEast({ distanceM: 2000, durationMs: 4 * MINUTE_MS });
  await phone.synchronize();

  await phone.actions.correctPin(trip.pin);
  await phone.synchronize();

  const view = await getServerView();
  assert.deepEqual([view.trip.finalFare, view.flags], [21_000, []]);
});

test('a start away from the pickup with a refused PIN can be abandoned', async (t) => {
  const { phone, trip, getServerView } = await createPhoneAwayFromPickup(t, 270);
  phone.network.setSignal(false);
  await phone.actions.startTripHere(getWrongPin(trip));
  await phone.driveEast();
  await phone.synchronize();

  await phone.actions.abandonTrip();
  await phone.synchronize();

  assertProperties((await getServerView()).trip, { status: 'cancelled', meteredFare: 21_000 });
});
