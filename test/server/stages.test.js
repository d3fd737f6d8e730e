import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CITY } from '@flagfall/dev/seed/network.js';
import { addMs, HOUR_MS, MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { sendPosition } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import {
  createArrivedRide,
  createAssignedRide,
  createCompletedRide,
  createStartedRide,
  driveStandardTrack,
  getDispatchView,
  performAction,
} from '../support/trips.js';

const server = await startSharedTestServer();

async function getBalance({ driver }) {
  return (await driver.api.get('/earnings')).balance;
}

test('10 km in 20 minutes books a fare of 210 less 42, and frees the driver', async () => {
  const ride = await createCompletedRide(server, { paymentMethod: 'online' });

  const { trip, flags } = await getDispatchView(server, ride.trip);

  assertProperties(trip, { distanceKm: 10, durationMin: 20, finalFare: 21_000 });
  assert.deepEqual([await getBalance(ride), flags], [16_800, []]);
  assert.equal((await ride.driver.api.get('/me')).driver.onlineState, 'online');
});

test('a Complete that is synced 30 minutes late bills no extra minute or metre', async () => {
  const ride = await createStartedRide(server);
  await driveStandardTrack(server, ride);
  const at = server.clock.now();
  server.clock.advance(10 * MINUTE_MS);
  await driveStandardTrack(server, ride);

  assert.equal((await performAction(server, ride, 'complete', { at })).finalFare, 21_000);
});

test('the fare comes from the rates at booking, and never from the phone', async () => {
  const ride = await createStartedRide(server);
  const rates = { ...CITY.rates, perKm: 9900 };
  await server.dispatchApi.put(`/dispatch/cities/${ride.trip.city}`, { ...CITY, rates });
  await driveStandardTrack(server, ride);

  const trip = await performAction(server, ride, 'complete', { finalFare: 1, distanceKm: 99 });

  assert.equal(trip.finalFare, 21_000);
});

test('concurrent repeats of one Complete all succeed and book one fare', async () => {
  const ride = await createStartedRide(server);
  await driveStandardTrack(server, ride);
  const actionId = randomUUID();

  await Promise.all([1, 2, 3, 4].map(() => performAction(server, ride, 'complete', { actionId })));

  assert.equal(await getBalance(ride), -4200);
});

test('a second Complete with a new id is refused and changes nothing', async () => {
  const ride = await createCompletedRide(server);
  const expectedView = await getDispatchView(server, ride.trip);
  server.clock.advance(5 * MINUTE_MS);

  await assert.rejects(performAction(server, ride, 'complete'), { code: 'wrong_stage' });

  assert.deepEqual(await getDispatchView(server, ride.trip), expectedView);
});

test('a stage’s time is kept between the previous stage and 5 s past now', async () => {
  const ride = await createAssignedRide(server);
  const now = server.clock.now();

  await performAction(server, ride, 'arrive', { ...ORIGIN, at: addMs(now, -HOUR_MS) });
  const fields = { pin: ride.trip.pin, at: addMs(now, HOUR_MS) };
  const trip = await performAction(server, ride, 'start', fields);

  assertProperties(trip, {
    arrivedAt: trip.acceptedAt,
    startedAt: addMs(now, 5 * SECOND_MS).toISOString(),
  });
});

test('a stage cannot be skipped', async () => {
  const ride = await createAssignedRide(server);

  for (const type of ['start', 'complete', 'collect-cash']) {
    const request = performAction(server, ride, type, { pin: ride.trip.pin });
    await assert.rejects(request, { code: 'wrong_stage' });
  }
});

test('Arrived needs a position within 200 m of the pickup', async () => {
  const ride = await createAssignedRide(server);
  const arriveFrom = (northM) =>
    performAction(server, ride, 'arrive', offsetPosition(ORIGIN, { northM }));

  await assert.rejects(arriveFrom(201), { code: 'too_far_from_pickup' });
  assert.equal((await arriveFrom(199)).status, 'arrived');
});

test('a driver’s cancellation is recorded with its reason', async () => {
  const ride = await createArrivedRide(server);

  const trip = await performAction(server, ride, 'cancel', { reason: 'Flat tyre' });

  assertProperties(trip, { status: 'cancelled', cancelledBy: 'driver', cancelReason: 'Flat tyre' });
});

test('nobody can cancel a trip that has started', async () => {
  const ride = await createStartedRide(server);
  const refusal = { code: 'wrong_stage' };

  await assert.rejects(performAction(server, ride, 'cancel', { reason: 'Flat tyre' }), refusal);
  await assert.rejects(server.dispatchApi.post(`/dispatch/trips/${ride.trip.id}/cancel`), refusal);
});

test('a no-show counts as the passenger’s cancellation, after five minutes only', async () => {
  const ride = await createArrivedRide(server);
  const reportNoShow = () => performAction(server, ride, 'cancel', { reason: 'no_show' });

  server.clock.advance(5 * MINUTE_MS - 1);
  await assert.rejects(reportNoShow(), { code: 'no_show_too_early' });
  server.clock.advance(1);
  await sendPosition(server, ride.driver, ORIGIN);
  assert.equal((await reportNoShow()).cancelledBy, 'passenger');
});

test('a cash trip stays current until its cash is confirmed', async () => {
  const ride = await createCompletedRide(server);
  assert.equal((await ride.driver.api.get('/me')).trip.id, ride.trip.id);

  assert.equal((await performAction(server, ride, 'collect-cash')).paymentState, 'cash_collected');

  assert.equal((await ride.driver.api.get('/me')).trip, null);
});

test('the passenger’s number is given only during the trip', async () => {
  const ride = await createStartedRide(server, { passengerPhone: '099 123 456' });
  const { driver, offer, trip } = ride;
  assert.equal((await driver.api.get('/me')).trip.passengerPhone, '+59899123456');

  const responses = [offer, await performAction(server, ride, 'complete')];
  for (const path of ['/me', '/trips', `/trips/${trip.id}`]) {
    responses.push(await driver.api.get(path));
  }

  assert.doesNotMatch(JSON.stringify(responses), /59899123456/);
});
