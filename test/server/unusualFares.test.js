import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMs, HOUR_MS, MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { sendPosition } from '../support/drivers.js';
import { listFlagReasons } from '../support/flags.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createStraightTrack, offsetPosition, ORIGIN } from '../support/tracks.js';
import {
  createArrivedRide,
  createAssignedRide,
  createStartedRide,
  getDispatchView,
  getWrongPin,
  performAction,
} from '../support/trips.js';

const server = await startSharedTestServer();

/** Drives a straight track, and uploads `changePings(pings)`. */
async function driveTrack({ driver }, options, changePings = (pings) => pings) {
  const pings = createStraightTrack({ startTime: server.clock.now(), ...options });
  server.clock.setTime(pings.at(-1).recordedAt);
  await driver.api.post('/pings', { pings: changePings(pings) });
  return pings.at(-1);
}

async function completeAndListFlags(ride, fields) {
  await performAction(server, ride, 'complete', fields);
  return listFlagReasons(server, ride.trip);
}

test('an ordinary ride is not flagged', async () => {
  const ride = await createStartedRide(server);
  await driveTrack(ride);

  assert.deepEqual(await completeAndListFlags(ride, { shownAmount: 21_000 }), []);
});

test('a different shownAmount is flagged with both amounts, and is not booked', async () => {
  const ride = await createStartedRide(server);
  await driveTrack(ride);

  await performAction(server, ride, 'complete', { shownAmount: 24_000 });

  const { trip, flags } = await getDispatchView(server, ride.trip);
  assert.equal(trip.amountDue, 21_000);
  assertProperties(flags[0], {
    reason: 'amount_mismatch',
    note: 'The phone showed $240, and $210 was booked.',
  });
});

test('a meter that runs on for ten hours at the drop-off is flagged', async () => {
  const ride = await createStartedRide(server);
  const dropOff = await driveTrack(ride);
  for (let hour = 0; hour < 10; hour++) {
    await driveTrack(ride, { from: dropOff, distanceM: 0, durationMs: HOUR_MS });
  }

  assert.deepEqual(await completeAndListFlags(ride), ['high_fare']);
});

test('75 km at 180 km/h is flagged although the booking is as long', async () => {
  const ride = await createStartedRide(server, {
    dropLng: offsetPosition(ORIGIN, { eastM: 75_000 }).lng,
  });
  await driveTrack(ride, { distanceM: 75_000, durationMs: 25 * MINUTE_MS });

  assert.deepEqual(await completeAndListFlags(ride), ['implausible_speed']);
});

test('mocked pings are flagged', async () => {
  const ride = await createStartedRide(server);
  await driveTrack(ride, {}, (pings) => pings.map((ping) => ({ ...ping, isMocked: true })));

  assert.deepEqual(await completeAndListFlags(ride), ['mocked_location']);
});

test('a Start backdated to Accept is flagged by the pings of the approach', async () => {
  const pickup = offsetPosition(ORIGIN, { eastM: 1500 });
  const ride = await createAssignedRide(server, { pickupLng: pickup.lng });
  await performAction(server, ride, 'arrive', pickup);
  await performAction(server, ride, 'start', { pin: ride.trip.pin });
  await driveTrack(ride);

  assert.deepEqual(await completeAndListFlags(ride), ['stage_mismatch']);
});

test('a Start backdated over a wait at the pickup is flagged', async () => {
  const ride = await createArrivedRide(server);
  const at = server.clock.now();
  await driveTrack(ride, { distanceM: 0, durationMs: 5 * MINUTE_MS });

  await performAction(server, ride, 'start', { pin: ride.trip.pin, at });

  assert.deepEqual(await listFlagReasons(server, ride.trip), ['stage_mismatch']);
});

test('a wrong PIN does not hide a Start that is then backdated', async () => {
  const ride = await createArrivedRide(server);
  const at = server.clock.now();
  await driveTrack(ride, { distanceM: 0, durationMs: 5 * MINUTE_MS });
  await assert.rejects(performAction(server, ride, 'start', { pin: getWrongPin(ride.trip) }));

  await performAction(server, ride, 'start', { pin: ride.trip.pin, at });

  assert.deepEqual(await listFlagReasons(server, ride.trip), ['stage_mismatch']);
});

test('a start-here backdated over a wait away from the pickup is flagged', async () => {
  const ride = await createAssignedRide(server);
  const at = server.clock.now();
  const from = offsetPosition(ORIGIN, { northM: 270 });
  await driveTrack(ride, { from, distanceM: 0, durationMs: 5 * MINUTE_MS });

  await performAction(server, ride, 'start-here', { pin: ride.trip.pin, at, ...from });

  assert.deepEqual(await listFlagReasons(server, ride.trip), ['stage_mismatch']);
});

test('a Complete backdated to the middle of the drive is flagged', async () => {
  const ride = await createStartedRide(server);
  await driveTrack(ride);
  const at = addMs(server.clock.now(), -10 * MINUTE_MS);

  assert.deepEqual(await completeAndListFlags(ride, { at }), ['stage_mismatch']);
});

test('a Complete dated 15 minutes ahead of the server is flagged', async () => {
  const ride = await createStartedRide(server);
  await driveTrack(ride);
  const at = addMs(server.clock.now(), 15 * MINUTE_MS);

  assert.deepEqual(await completeAndListFlags(ride, { at }), ['uncertain_time']);
});

for (const [name, ping, expectedCode] of [
  ['a stale fix', { ...ORIGIN, ageMs: 61 * SECOND_MS }, 'no_gps'],
  ['an inaccurate fix', { ...ORIGIN, accuracyM: 4600, ageMs: 0 }, 'no_gps'],
  [
    'a fix 1.1 km away',
    { ...offsetPosition(ORIGIN, { eastM: 1100 }), ageMs: 0 },
    'too_far_from_pickup',
  ],
]) {
  test(`a no-show with ${name} is refused`, async () => {
    const ride = await createArrivedRide(server);
    server.clock.advance(5 * MINUTE_MS);
    await sendPosition(server, ride.driver, ping);
    server.clock.advance(ping.ageMs);

    await assert.rejects(performAction(server, ride, 'cancel', { reason: 'no_show' }), {
      code: expectedCode,
    });
  });
}
