import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeSignOut } from '@flagfall/app/format/signOuts.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { createApprovedDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { getWrongPin } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';
import { FAULTS } from './support/faultyNetwork.js';
import {
  createArrivedPhone,
  createOnlinePhone,
  createPhone,
  createStartedPhone,
} from './support/phones.js';

const server = await startSharedTestServer();
const HALF_TRIP = { distanceM: 5000, durationMs: 10 * MINUTE_MS };

/** Signs the driver in on a new phone, and returns it once the first phone has been signed out. */
async function takeOverSession(t, { phone, driver }) {
  const newPhone = await createPhone(t, server);
  await newPhone.signIn(driver);
  phone.network.setSignal(true);
  phone.setForeground(true);
  await waitUntil(() => !phone.session);
  return newPhone;
}

/** Returns a ride whose phone got a 401 while it held a whole unsent trip. */
async function createSignedOutRide(t, getPin = (trip) => trip.pin) {
  const ride = await createArrivedPhone(t, server);
  ride.phone.network.setSignal(false);
  await ride.phone.actions.startTrip(getPin(ride.trip));
  await ride.phone.driveEast();
  await ride.phone.actions.completeTrip();
  await takeOverSession(t, ride);
  return ride;
}

function getSignOutMessage(phone) {
  return describeSignOut(phone.runtime.store.getState().signOutReason);
}

test('a second phone takes the trip over with its track so far', async (t) => {
  const ride = await createStartedPhone(t, server);
  await ride.phone.driveEast(HALF_TRIP);

  const newPhone = await takeOverSession(t, ride);
  newPhone.position = ride.phone.position;
  newPhone.network.setSignal(false);
  await newPhone.driveEast(HALF_TRIP);
  await newPhone.actions.completeTrip();

  assert.equal(newPhone.state.trip.finalFare, 21_000);
  await newPhone.synchronize();
  assert.equal((await ride.getServerView()).trip.finalFare, 21_000);
});

test('the phone that was taken over stops tracking and says why', async (t) => {
  const { phone, driver } = await createOnlinePhone(t, server);

  await (await createPhone(t, server)).signIn(driver);

  await waitUntil(() => !phone.session);
  assert.match(getSignOutMessage(phone), /another phone/);
  assertProperties(phone.device, { isTracking: false, token: null });
});

test('a deletion that dispatch records clears the phone and says why', async (t) => {
  const { phone, driver } = await createOnlinePhone(t, server);
  phone.network.setSignal(false);
  await phone.driveEast(HALF_TRIP);
  assert.notDeepEqual(phone.listOutboxKeys(), []);

  await server.dispatchApi.delete(`/dispatch/drivers/${driver.id}`);
  phone.network.setSignal(true);
  phone.setForeground(true);

  await waitUntil(() => !phone.session && phone.listOutboxKeys().length === 0);
  assert.match(getSignOutMessage(phone), /^Your account is being deleted/);
});

test('after a 401 the queue is sent when the same driver signs in again', async (t) => {
  const { phone, driver, getServerView } = await createSignedOutRide(t);

  await phone.signIn(driver);
  await phone.synchronize();

  assert.equal((await getServerView()).trip.finalFare, 21_000);
});

test('after a 401 another driver neither sends nor clears the queue', async (t) => {
  const { phone } = await createSignedOutRide(t);
  const outboxKeys = phone.listOutboxKeys();

  await phone.signIn(await createApprovedDriver(server));
  assertProperties(phone.state, { trip: null, queuedActionCount: 0 });
  await phone.runtime.signOut();

  assert.deepEqual(phone.listOutboxKeys(), outboxKeys);
});

test('a kept queue that is sent before the first snapshot arrives keeps its track', async (t) => {
  const { phone, driver, getServerView } = await createSignedOutRide(t, getWrongPin);
  const isStartRefused = async () => (await getServerView()).trip.wrongPinCount === 1;
  phone.network.failNextRequest('/me', (forward) => waitUntil(isStartRefused).then(forward));

  await phone.signIn(driver);
  await phone.synchronize();

  assertProperties(phone.state.trip, { distanceKm: 10, finalFare: 21_000 });
});

test('a snapshot that a kept queue overtakes does not reopen the completed trip', async (t) => {
  const { phone, driver } = await createSignedOutRide(t);
  const isQueueSent = () => ![...phone.device.storage.values].join().includes('"action"');
  let isSnapshotTaken = false;
  const faultsByPath = {
    '/pings': (forward) => waitUntil(() => isSnapshotTaken).then(forward),
    async '/me'(forward) {
      const reply = await forward();
      isSnapshotTaken = true;
      await waitUntil(isQueueSent);
      return reply;
    },
  };
  phone.network.pickFault = (path) => faultsByPath[path];

  await phone.signIn(driver);

  assert.equal(phone.state.trip.status, 'completed');
});

test('while the token store throws, pings queue and nobody is signed out', async (t) => {
  const { phone, getServerView } = await createStartedPhone(t, server);
  phone.device.isLocked = true;
  await phone.restartApp();
  phone.network.requests = [];

  await phone.driveEast();
  assert.deepEqual(phone.listSentPings(), []);

  phone.device.isLocked = false;
  await phone.actions.completeTrip();
  await phone.synchronize();
  assertProperties((await getServerView()).trip, { finalFare: 21_000, isEstimated: false });
});

for (const methodName of ['signOut', 'deleteAccount']) {
  test(`${methodName} waits for the trip and its unsent actions, then clears the phone`, async (t) => {
    const { phone, driver } = await createStartedPhone(t, server);
    await assert.rejects(phone.runtime[methodName](), { code: 'trip_active' });
    phone.network.pickFault = (path) => path.endsWith('/complete') && FAULTS.lostResponse;
    await phone.actions.completeTrip();
    await assert.rejects(phone.runtime[methodName](), { message: /hasn’t synced yet/ });

    phone.network.pickFault = () => null;
    await phone.runtime[methodName]();

    assert.equal(phone.device.token, null);
    assert.ok(![...phone.device.storage.values].join().includes(driver.id));
  });
}
