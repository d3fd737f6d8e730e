import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPickup } from '@flagfall/rules/geo.js';
import { MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { listFlagReasons } from '../support/flags.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createStraightTrack, offsetPosition, ORIGIN } from '../support/tracks.js';
import {
  createAssignedRide,
  driveStandardTrack,
  getWrongPin,
  performAction,
} from '../support/trips.js';

const server = await startSharedTestServer();
const CAR_POSITION = offsetPosition(ORIGIN, { northM: 270 });

function startHere(ride, fields) {
  return performAction(server, ride, 'start-here', { pin: ride.trip.pin, ...fields });
}

test('the right PIN records Arrived and Start together, and moves the pickup', async () => {
  const ride = await createAssignedRide(server);
  const at = server.clock.now().toISOString();

  const trip = await startHere(ride, CAR_POSITION);

  assertProperties(trip, { status: 'in_progress', arrivedAt: at, startedAt: at });
  assert.deepEqual(getPickup(trip), CAR_POSITION);
});

for (const [name, position, expectedReasons] of [
  ['270 m from the pickup', CAR_POSITION, []],
  ['510 m from the pickup', offsetPosition(ORIGIN, { northM: 510 }), ['remote_start']],
  ['without GPS', {}, ['remote_start']],
]) {
  test(`a start ${name} has the flags [${expectedReasons}]`, async () => {
    const ride = await createAssignedRide(server);

    await startHere(ride, position);

    assert.deepEqual(await listFlagReasons(server, ride.trip), expectedReasons);
  });
}

test('a latitude without a longitude is refused', async () => {
  const ride = await createAssignedRide(server);

  await assert.rejects(startHere(ride, { lat: ORIGIN.lat }), { code: 'invalid_input' });
});

test('its wrong PINs count towards the lock of Start', async () => {
  const ride = await createAssignedRide(server);
  const pin = getWrongPin(ride.trip);
  await assert.rejects(startHere(ride, { pin }), { code: 'wrong_pin' });
  await assert.rejects(startHere(ride, { pin }), { code: 'wrong_pin' });
  await performAction(server, ride, 'arrive', ORIGIN);

  await assert.rejects(performAction(server, ride, 'start', { pin }), { code: 'pin_locked' });
});

test('a start without GPS is metered from the first good fix', async () => {
  const ride = await createAssignedRide(server, {
    pickupLng: offsetPosition(ORIGIN, { eastM: -900 }).lng,
  });
  server.clock.advance(2 * MINUTE_MS);
  await startHere(ride);
  server.clock.advance(25 * SECOND_MS);
  await driveStandardTrack(server, ride);

  assert.equal((await performAction(server, ride, 'complete')).distanceKm, 10);
});

test('a refused PIN permits abandon, with the metered fare', async () => {
  const ride = await createAssignedRide(server);
  server.clock.advance(2 * MINUTE_MS);
  const pings = createStraightTrack({ from: CAR_POSITION, startTime: server.clock.now() });
  await assert.rejects(startHere(ride, { pin: getWrongPin(ride.trip), ...CAR_POSITION }));
  server.clock.advance(20 * MINUTE_MS);
  await ride.driver.api.post('/pings', { pings });

  const trip = await performAction(server, ride, 'abandon');

  assertProperties(trip, { status: 'cancelled', meteredFare: 21_000 });
});

test('abandon is refused on an assigned trip without a refused PIN', async () => {
  const ride = await createAssignedRide(server);

  await assert.rejects(performAction(server, ride, 'abandon'), { code: 'wrong_stage' });
});
