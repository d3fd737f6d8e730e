import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getDropOff } from '@flagfall/rules/geo.js';
import { HOUR_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { sendPosition } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import {
  createArrivedRide,
  createCompletedRide,
  createStartedRide,
  driveStandardTrack,
  getDispatchView,
  performAction,
} from '../support/trips.js';

const server = await startSharedTestServer();
const { dispatchApi } = server;

function suspendDriver({ driver }) {
  return dispatchApi.patch(`/dispatch/drivers/${driver.id}`, {
    status: 'suspended',
    reason: 'Audit',
  });
}

async function listOpenFlags({ trip }) {
  return (await dispatchApi.get('/dispatch/flags')).flags.filter(
    ({ tripId }) => tripId === trip.id,
  );
}

async function listOpenFlagReasons(ride) {
  return (await listOpenFlags(ride)).map((flag) => flag.reason);
}

for (const isLastRide of [false, true]) {
  test(`stages that follow the cancellation of a ${isLastRide ? 'last ride' : 'ride'} keep its track for review`, async () => {
    const ride = await createArrivedRide(server);
    const { shift } = await ride.driver.api.get('/me');
    await ride.driver.api.post('/shifts/last-ride', { shiftId: shift.id, isLastRide });
    await dispatchApi.post(`/dispatch/trips/${ride.trip.id}/cancel`, { cancelledBy: 'passenger' });
    const refusal = { code: 'trip_cancelled' };

    await assert.rejects(performAction(server, ride, 'start', { pin: ride.trip.pin }), refusal);
    await driveStandardTrack(server, ride);
    await assert.rejects(performAction(server, ride, 'complete'), refusal);

    const { trip } = await getDispatchView(server, ride.trip);
    assertProperties(trip, { status: 'cancelled', finalFare: null, meteredFare: 21_000 });
    assert.equal(trip.track.length, 2);
    assert.deepEqual(await listOpenFlagReasons(ride), ['late_stage']);
    assert.equal((await ride.driver.api.get('/earnings')).balance, 0);
  });
}

test('dispatch completes a silent trip as of its last ping', async () => {
  const ride = await createStartedRide(server);
  await driveStandardTrack(server, ride);
  server.clock.advance(3 * HOUR_MS);

  const { trip } = await dispatchApi.post(`/dispatch/trips/${ride.trip.id}/complete`);

  assert.equal(trip.finalFare, 21_000);
});

test('a suspension ends a silent trip as of its last ping', async () => {
  const ride = await createStartedRide(server);
  await driveStandardTrack(server, ride);
  server.clock.advance(3 * HOUR_MS);

  await suspendDriver(ride);

  assert.equal((await getDispatchView(server, ride.trip)).trip.finalFare, 21_000);
});

test('a late Complete raises a new flag if dispatch has answered the first', async () => {
  const ride = await createArrivedRide(server);
  await dispatchApi.post(`/dispatch/trips/${ride.trip.id}/cancel`);
  const refusal = { code: 'trip_cancelled' };
  await assert.rejects(performAction(server, ride, 'start', { pin: ride.trip.pin }), refusal);
  const [flag] = await listOpenFlags(ride);
  await dispatchApi.patch(`/dispatch/flags/${flag.id}`, { answer: 'Nothing was driven.' });

  await assert.rejects(performAction(server, ride, 'complete'), refusal);

  assert.deepEqual(await listOpenFlagReasons(ride), ['late_stage']);
});

test('a Complete that agrees with dispatch’s completion succeeds unflagged', async () => {
  const ride = await createStartedRide(server);
  await driveStandardTrack(server, ride);
  await dispatchApi.post(`/dispatch/trips/${ride.trip.id}/complete`);

  assert.equal((await performAction(server, ride, 'complete')).finalFare, 21_000);
  assert.deepEqual(await listOpenFlags(ride), []);
});

test('a Complete that follows dispatch’s completion with another fare flags the trip', async () => {
  const ride = await createStartedRide(server);
  server.clock.advance(MINUTE_MS / 4);
  await dispatchApi.post(`/dispatch/trips/${ride.trip.id}/complete`);
  await driveStandardTrack(server, ride);

  await assert.rejects(performAction(server, ride, 'complete'), { message: /will review/ });

  const { trip } = await getDispatchView(server, ride.trip);
  assertProperties(trip, { status: 'completed', finalFare: 6000, meteredFare: 21_000 });
  assert.deepEqual(await listOpenFlagReasons(ride), ['late_stage']);
});

test('suspension completes a trip in progress at the fare so far', async () => {
  const ride = await createStartedRide(server);
  await driveStandardTrack(server, ride);

  await suspendDriver(ride);

  assert.equal((await getDispatchView(server, ride.trip)).trip.finalFare, 21_000);
});

test('a Complete that a suspended driver had queued flags the trip', async () => {
  const ride = await createStartedRide(server, { paymentMethod: 'online' });
  await driveStandardTrack(server, ride);
  await suspendDriver(ride);
  server.clock.advance(5 * MINUTE_MS);

  await assert.rejects(performAction(server, ride, 'complete'), { message: /will review/ });

  assert.deepEqual(await listOpenFlagReasons(ride), ['late_stage']);
});

test('a Complete tapped before a suspension is metered as of the tap', async () => {
  const ride = await createStartedRide(server);
  await driveStandardTrack(server, ride);
  const at = server.clock.now();
  server.clock.advance(15 * MINUTE_MS);
  await sendPosition(server, ride.driver, getDropOff(ride.trip));
  await suspendDriver(ride);

  await assert.rejects(performAction(server, ride, 'complete', { at }), { message: /will review/ });

  const { trip } = await getDispatchView(server, ride.trip);
  assertProperties(trip, { finalFare: 24_000, meteredFare: 21_000 });
});

test('pings that were queued during a suspension still reach the track', async () => {
  const ride = await createStartedRide(server);
  await suspendDriver(ride);
  await driveStandardTrack(server, ride);

  await assert.rejects(performAction(server, ride, 'complete'), { message: /will review/ });

  assert.equal((await getDispatchView(server, ride.trip)).trip.meteredFare, 21_000);
});

test('a last ride that dispatch completed still accepts its queued pings', async () => {
  const ride = await createStartedRide(server);
  const { shift } = await ride.driver.api.get('/me');
  await ride.driver.api.post('/shifts/last-ride', { shiftId: shift.id, isLastRide: true });
  await dispatchApi.post(`/dispatch/trips/${ride.trip.id}/complete`);
  await driveStandardTrack(server, ride);

  await assert.rejects(performAction(server, ride, 'complete'), { message: /will review/ });

  assert.equal((await getDispatchView(server, ride.trip)).trip.meteredFare, 21_000);
});

test('dispatch bills no time for a phone that has been silent since Start', async () => {
  const ride = await createStartedRide(server);
  server.clock.advance(HOUR_MS);

  const { trip } = await dispatchApi.post(`/dispatch/trips/${ride.trip.id}/complete`);

  assert.equal(trip.durationMin, 0);
});

test('suspension during a cash trip flags its payment for review', async () => {
  const ride = await createStartedRide(server);

  await suspendDriver(ride);

  assert.deepEqual(await listOpenFlagReasons(ride), ['unpaid']);
});

test('suspension cancels a trip that has not started, and ends the shift', async () => {
  const ride = await createArrivedRide(server);

  await suspendDriver(ride);

  assert.equal((await getDispatchView(server, ride.trip)).trip.cancelledBy, 'dispatch');
  assert.equal((await ride.driver.api.get('/me')).shift, null);
});

test('an unpaid fare stays pending, is flagged, and lets the driver go Home', async () => {
  const ride = await createCompletedRide(server);

  assert.equal((await performAction(server, ride, 'report-unpaid')).paymentState, 'pending');

  assert.deepEqual(await listOpenFlagReasons(ride), ['unpaid']);
  assert.equal((await ride.driver.api.get('/me')).trip, null);
});

test('a repeated problem report makes one flag', async () => {
  const ride = await createArrivedRide(server);
  const report = { actionId: randomUUID(), note: 'The toll is missing.' };

  await performAction(server, ride, 'report-problem', report);
  await performAction(server, ride, 'report-problem', report);

  assert.deepEqual(await listOpenFlagReasons(ride), ['problem']);
});

test('dispatch’s answer closes a flag and reaches the driver', async () => {
  const ride = await createArrivedRide(server);
  await performAction(server, ride, 'report-problem', { note: 'The toll is missing.' });
  const [flag] = await listOpenFlags(ride);
  const answer = 'We’ve added the toll.';

  await dispatchApi.patch(`/dispatch/flags/${flag.id}`, { answer });

  assert.deepEqual(await listOpenFlags(ride), []);
  assertProperties(
    await ride.driver.socket.takeFrame('notification.new', ({ refId }) => refId === ride.trip.id),
    { body: answer },
  );
});
