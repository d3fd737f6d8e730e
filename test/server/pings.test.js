import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMs, MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import fc from 'fast-check';
import { assertProperties } from '../support/assertProperties.js';
import { createApprovedDriver, createOnlineDriver, sendPosition } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createStraightTrack, offsetPosition, ORIGIN } from '../support/tracks.js';
import {
  createCompletedRide,
  createStartedRide,
  getDispatchView,
  performAction,
} from '../support/trips.js';

const server = await startSharedTestServer();

/** Starts a ride, lets 20 minutes pass, and returns it with the unsent pings of a 10 km drive. */
async function createDrivenRide() {
  const ride = await createStartedRide(server);
  const pings = createStraightTrack({ startTime: server.clock.now() });
  server.clock.advance(20 * MINUTE_MS);
  return { ...ride, pings };
}

async function sendShuffledTwice({ driver, pings }) {
  const shuffle = fc.shuffledSubarray([...pings, ...pings], { minLength: 2 * pings.length });
  const [shuffledPings] = fc.sample(shuffle, { seed: 1, numRuns: 1 });
  while (shuffledPings.length > 0) {
    await driver.api.post('/pings', { pings: shuffledPings.splice(0, 60) });
  }
}

test('pings that are shuffled and sent twice give the same fare', async () => {
  const ride = await createDrivenRide();

  await sendShuffledTwice(ride);

  assert.equal((await performAction(server, ride, 'complete')).finalFare, 21_000);
});

test('the newest ping is the position, whatever the order of arrival', async () => {
  const ride = await createDrivenRide();

  await sendShuffledTwice(ride);
  await ride.driver.api.post('/pings', { pings: [ride.pings[3]] });

  const { lat, lng, recordedAt } = ride.pings.at(-1);
  const { driverPosition } = await getDispatchView(server, ride.trip);
  assertProperties(driverPosition, { lat, lng, recordedAt });
});

test('a trip’s pings are returned once each, in order and with their exact values', async () => {
  const ride = await createDrivenRide();
  ride.pings[5] = { ...ride.pings[5], heading: 89.123456789, speedKmh: 1 / 3, accuracyM: 4.7001 };

  await sendShuffledTwice(ride);

  const { pings } = await ride.driver.api.get(`/trips/${ride.trip.id}/pings`);
  // The first ping is from the approach.
  assert.deepEqual(
    pings.slice(1),
    ride.pings.map((ping) => ({ ...ping, isMocked: false })),
  );
});

const TRACK_FAULTS = [
  {
    fault: 'a first fix at (0, 0) and a later one 3 km off',
    addFault: (pings) =>
      pings
        .with(0, { ...pings[0], lat: 0, lng: 0 })
        .with(90, { ...pings[90], ...offsetPosition(pings[90], { northM: 3000 }) }),
    isEstimated: false,
  },
  {
    fault: 'no fixes through a 2 km tunnel',
    addFault: (pings) => pings.toSpliced(100, 48),
    isEstimated: true,
  },
];

for (const { fault, addFault, isEstimated } of TRACK_FAULTS) {
  test(`a track with ${fault} gives the same fare`, async () => {
    const ride = await createDrivenRide();

    await ride.driver.api.post('/pings', { pings: addFault(ride.pings) });

    const trip = await performAction(server, ride, 'complete');
    assertProperties(trip, { finalFare: 21_000, isEstimated });
  });
}

test('a trip without pings that ends at the drop-off is billed on its route and flagged', async () => {
  const ride = await createDrivenRide();

  await performAction(server, ride, 'complete', { isAtDropOff: true });

  const { trip, flags } = await getDispatchView(server, ride.trip);
  assertProperties(trip, { isEstimated: true, distanceKm: 13, durationMin: 20 });
  assert.equal(flags[0].reason, 'estimated_fare');
});

test('an invalid ping is dropped alone', async () => {
  const driver = await createOnlineDriver(server);
  const ping = { ...ORIGIN, recordedAt: server.clock.now() };
  const pings = [null, { ...ping, lat: 91 }, { ...ping, recordedAt: 'noon' }, ping];

  assert.equal((await driver.api.post('/pings', { pings })).acceptedCount, 1);
});

test('a ping stamped in the future does not freeze the position', async () => {
  const { driver, trip } = await createStartedRide(server);
  const recordedAt = addMs(server.clock.now(), 10 * MINUTE_MS);
  await driver.api.post('/pings', { pings: [{ ...ORIGIN, recordedAt }] });
  const position = offsetPosition(ORIGIN, { eastM: 50 });

  server.clock.advance(5 * SECOND_MS);
  await sendPosition(server, driver, position);

  assertProperties((await getDispatchView(server, trip)).driverPosition, position);
});

test('a ping from a driver who has never been online is refused', async () => {
  const driver = await createApprovedDriver(server);
  server.clock.advance(SECOND_MS);

  await assert.rejects(sendPosition(server, driver, ORIGIN), { code: 'driver_offline' });
});

test('after a shift, only the pings recorded during it are accepted', async () => {
  const driver = await createOnlineDriver(server);
  const pings = createStraightTrack({ startTime: server.clock.now(), durationMs: MINUTE_MS });
  server.clock.advance(10 * SECOND_MS);
  await driver.api.post('/shifts/end');
  server.clock.advance(MINUTE_MS);

  assert.deepEqual(await driver.api.post('/pings', { pings }), {
    acceptedCount: 3,
    onlineState: 'offline',
  });
});

test('dispatch cannot read the position once the trip has ended', async () => {
  const { trip } = await createCompletedRide(server);

  assert.equal((await getDispatchView(server, trip)).driverPosition, null);
});
