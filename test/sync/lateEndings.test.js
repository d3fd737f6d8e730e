import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { correctBill } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { getWrongPin } from '../support/trips.js';
import { FAULTS } from './support/faultyNetwork.js';
import { createArrivedPhone, createStartedPhone } from './support/phones.js';

const server = await startSharedTestServer();

const postToTrip = (trip, action) =>
  server.dispatchApi.post(`/dispatch/trips/${trip.id}/${action}`);

async function assertReportedUnpaid({ getServerView }) {
  const { trip, flags } = await getServerView();
  assert.equal(trip.isReportedUnpaid, true);
  assert.ok(flags.some(({ reason }) => reason === 'unpaid'));
}

/** Drives the standard trip without signal, after dispatch has cancelled it. */
async function driveCancelledTrip(t) {
  const ride = await createArrivedPhone(t, server);
  ride.phone.network.setSignal(false);
  await postToTrip(ride.trip, 'cancel');
  await ride.phone.actions.startTrip(ride.trip.pin);
  await ride.phone.driveEast();
  return ride;
}

test('an unpaid report reaches dispatch although the trip was cancelled meanwhile', async (t) => {
  const ride = await driveCancelledTrip(t);
  await ride.phone.actions.completeTrip();
  await ride.phone.actions.reportUnpaid();

  await ride.phone.synchronize();

  await assertReportedUnpaid(ride);
});

test('an unpaid report reaches dispatch although the PIN is refused later', async (t) => {
  const ride = await createArrivedPhone(t, server);
  const { phone } = ride;
  phone.network.setSignal(false);
  await phone.actions.startTrip(getWrongPin(ride.trip));
  await phone.actions.completeTrip();
  await phone.actions.reportUnpaid();
  await phone.synchronize();

  await phone.actions.abandonTrip();
  await phone.synchronize();

  await assertReportedUnpaid(ride);
});

test('a cancelled trip’s metered fare reaches the phone without a socket event', async (t) => {
  const { phone } = await driveCancelledTrip(t);
  await phone.actions.completeTrip();
  phone.network.isFrameLost = (type) => type === 'trip.updated';

  await phone.synchronize();

  assertProperties(phone.state.trip, { status: 'cancelled', meteredFare: 21_000 });
});

test('the cash of a trip that turns out cancelled in mid-ride can be confirmed', async (t) => {
  const { phone, getServerView } = await driveCancelledTrip(t);
  await phone.synchronize();

  await phone.actions.confirmCash();
  await phone.synchronize();

  assert.equal((await getServerView()).trip.paymentState, 'cash_collected');
});

test('driving on without signal after dispatch’s completion is metered and flagged', async (t) => {
  const { phone, trip, getServerView } = await createStartedPhone(t, server);
  phone.network.setSignal(false);
  await postToTrip(trip, 'complete');
  await phone.driveEast();

  await phone.synchronize();

  await phone.waitForState((state) => state.trip.meteredFare && state.queuedActionCount === 0);
  assertProperties(phone.state.trip, { finalFare: 6000, meteredFare: 21_000 });
  assert.ok((await getServerView()).flags.some(({ reason }) => reason === 'late_stage'));
});

test('driving on is also metered when a response brings dispatch’s completion', async (t) => {
  const { phone, trip, getServerView } = await createStartedPhone(t, server);
  phone.network.setSignal(false);
  await postToTrip(trip, 'complete');
  await phone.driveEast();
  await phone.actions.reportProblem(trip.id, 'The road is closed.');
  phone.network.pickFault = (path) => path === '/me' && FAULTS.droppedRequest;

  await phone.synchronize();

  assert.equal((await getServerView()).trip.meteredFare, 21_000);
});

test('driving on without signal after a suspension is metered', async (t) => {
  const ride = await createStartedPhone(t, server, { booking: { paymentMethod: 'online' } });
  const { phone, driver, getServerView } = ride;
  phone.network.setSignal(false);
  await server.dispatchApi.patch(`/dispatch/drivers/${driver.id}`, { status: 'suspended' });
  await phone.driveEast();

  await phone.synchronize();
  await phone.session.actionQueue.flushOutbox();

  assertProperties((await getServerView()).trip, { paymentMethod: 'online', meteredFare: 21_000 });
});

test('standing still without signal after dispatch’s completion reports nothing', async (t) => {
  const { phone, trip, getServerView } = await createStartedPhone(t, server);
  phone.network.setSignal(false);
  await postToTrip(trip, 'complete');
  await phone.driveEast({ distanceM: 0, durationMs: 8 * MINUTE_MS });

  await phone.synchronize();
  await phone.session.actionQueue.flushOutbox();

  assert.equal((await getServerView()).trip.meteredFare, null);
});

test('a correction made during a signal cut reaches the open summary', async (t) => {
  const ride = await createStartedPhone(t, server);
  await ride.phone.actions.completeTrip();
  await ride.phone.synchronize();
  ride.phone.network.setSignal(false);
  await correctBill(server, ride, { finalFare: 4000 });

  await ride.phone.synchronize();

  assert.equal(ride.phone.state.trip.amountDue, 4000);
});

test('cash that is confirmed for a bill that has changed meanwhile is flagged', async (t) => {
  const ride = await createStartedPhone(t, server);
  await ride.phone.actions.completeTrip();
  await ride.phone.synchronize();
  ride.phone.network.setSignal(false);
  await correctBill(server, ride, { finalFare: 4000 });

  await ride.phone.actions.confirmCash();
  await ride.phone.synchronize();

  assert.equal((await ride.getServerView()).flags[0].reason, 'cash_mismatch');
});

test('a late payment recorded without signal survives a restart', async (t) => {
  const { phone, trip, getServerView } = await createStartedPhone(t, server);
  await phone.actions.completeTrip();
  await phone.actions.reportUnpaid();
  await phone.synchronize();
  phone.network.setSignal(false);

  await phone.actions.confirmLatePayment(trip.id, 6000);
  await phone.restartApp();
  await phone.synchronize();

  assertProperties((await getServerView()).trip, { isReportedUnpaid: false, cashKept: 6000 });
});
