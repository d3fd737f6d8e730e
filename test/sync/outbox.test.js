import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMs, MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { startSharedTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import { FAULTS } from './support/faultyNetwork.js';
import { createArrivedPhone, createAssignedPhone, createStartedPhone } from './support/phones.js';

const server = await startSharedTestServer();

function cancelAsPassenger(trip) {
  return server.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`, { cancelledBy: 'passenger' });
}

test('a Complete without signal shows the fare that is booked 30 minutes later', async (t) => {
  const { phone, getServerView } = await createStartedPhone(t, server);
  phone.network.setSignal(false);
  await phone.driveEast();

  await phone.actions.completeTrip();
  assert.deepEqual([phone.state.trip.finalFare, phone.state.queuedActionCount], [21_000, 1]);
  server.clock.advance(30 * MINUTE_MS);
  phone.network.setSignal(true);

  await phone.waitForState((state) => state.queuedActionCount === 0);
  assert.equal((await getServerView()).trip.finalFare, 21_000);
});

test('an action is retried through every kind of network fault, and applied once', async (t) => {
  const { phone, driver } = await createStartedPhone(t, server);
  await phone.driveEast();
  const faults = Object.values(FAULTS);
  phone.network.pickFault = (path) => path.endsWith('/complete') && faults.pop();

  await phone.actions.completeTrip();
  while (phone.state.queuedActionCount > 0) await phone.session.actionQueue.flushOutbox();

  assert.deepEqual([faults, phone.notices], [[], []]);
  assert.equal((await driver.api.get('/earnings')).balance, -4200);
});

test('a failed action is retried with no further event to prompt it', async (t) => {
  const { phone, getServerView } = await createAssignedPhone(t, server);
  phone.network.failNextRequest('/arrive', FAULTS.serverError);

  await phone.actions.arriveAtPickup();

  await phone.waitForState((state) => state.queuedActionCount === 0);
  assert.equal((await getServerView()).trip.status, 'arrived');
});

test('a double tap queues one action', async (t) => {
  const { phone } = await createStartedPhone(t, server);
  phone.network.setSignal(false);

  await Promise.all([phone.actions.completeTrip(), phone.actions.completeTrip()]);

  assert.equal(phone.state.queuedActionCount, 1);
});

test('Arrived more than 200 m from the pickup is refused on the phone', async (t) => {
  const { phone } = await createAssignedPhone(t, server);
  phone.network.setSignal(false);
  await phone.driveEast({ distanceM: 210, durationMs: MINUTE_MS });

  await phone.actions.arriveAtPickup();

  assert.equal(phone.state.trip.status, 'assigned');
  assert.deepEqual(phone.notices, ['Get within 200 m of the pickup first.']);
});

test('a fix from before Complete that is delivered after it changes neither fare', async (t) => {
  const { phone, getServerView } = await createStartedPhone(t, server);
  await phone.driveEast();
  phone.network.setSignal(false);
  const recordedAt = addMs(server.clock.now(), 15 * SECOND_MS);
  server.clock.advance(20 * SECOND_MS);

  await Promise.all([
    phone.actions.completeTrip(),
    phone.deliverFixes([{ ...offsetPosition(ORIGIN, { eastM: 10_130 }), recordedAt }]),
  ]);
  const shownFare = phone.state.trip.finalFare;
  await phone.synchronize();

  assert.deepEqual([shownFare, (await getServerView()).trip.finalFare], [21_000, 21_000]);
});

test('a trip finished without signal after its cancellation goes to review', async (t) => {
  const { phone, driver, trip, getServerView } = await createAssignedPhone(t, server);
  const observerSocket = await openTestSocket(server.url, driver.token);
  phone.network.setSignal(false);
  await cancelAsPassenger(trip);
  await phone.actions.arriveAtPickup();
  await phone.actions.startTrip(trip.pin);
  await phone.driveEast();
  await phone.actions.completeTrip();
  await phone.actions.confirmCash();
  await phone.actions.dismissTrip();
  // The server ends the silent shift. A later alert about that would be the phone's last notice.
  await observerSocket.takeFrame('notification.new', ({ title }) => title === 'You’re offline');

  await phone.synchronize();

  await phone.waitForState((state) => state.trip?.meteredFare);
  assertProperties(phone.state.trip, { status: 'cancelled', finalFare: null, meteredFare: 21_000 });
  assert.match(phone.notices.at(-1), /already been cancelled/);
  assert.equal(phone.state.queuedActionCount, 0);
  assert.equal((await getServerView()).flags[0].reason, 'late_stage');
});

test('the track is kept when a cancellation event arrives in mid-drive', async (t) => {
  const { phone, trip, getServerView } = await createArrivedPhone(t, server);
  phone.network.setSignal(false);
  await cancelAsPassenger(trip);
  await phone.actions.startTrip(trip.pin);
  await phone.driveEast();

  await phone.synchronize();

  const { meteredFare, track } = (await getServerView()).trip;
  assert.equal(meteredFare, 21_000);
  assert.ok(track.length >= 2);
});

test('a refused action does not block a later one that is independent of it', async (t) => {
  const { phone, driver, trip } = await createAssignedPhone(t, server);
  phone.network.setSignal(false);
  await cancelAsPassenger(trip);
  await phone.actions.cancelTrip('Flat tyre');
  await phone.actions.goOffline();

  await phone.synchronize();

  assert.ok(phone.notices.includes('This trip was cancelled.'));
  assert.equal((await driver.api.get('/me')).driver.onlineState, 'offline');
});

test('dispatch sees that cash was collected after a cancellation that the phone missed', async (t) => {
  const { phone, trip, getServerView } = await createArrivedPhone(t, server);
  phone.network.setSignal(false);
  await cancelAsPassenger(trip);
  await phone.actions.startTrip(trip.pin);
  await phone.actions.completeTrip();
  await phone.actions.confirmCash();

  await phone.synchronize();

  const expectedTrip = { status: 'cancelled', paymentState: 'cash_collected' };
  assertProperties((await getServerView()).trip, expectedTrip);
});
