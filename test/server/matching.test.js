import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMs, MINUTE_MS, SECOND_MS, toEpochMs } from '@flagfall/rules/time.js';
import { matchDueTrips } from '@flagfall/server/features/matching/matching.js';
import { createCity, createOnlineDriver, sendPosition } from '../support/drivers.js';
import {
  createDriversAtDistances,
  listOfferedDriverIds,
  waitForOffers,
} from '../support/offers.js';
import { runPeriodicTasks } from '../support/periodicTasks.js';
import { startSharedTestServer } from '../support/testServer.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import {
  bookTrip,
  createAssignedRide,
  createOfferedRide,
  getDispatchView,
} from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startSharedTestServer();

test('a booking goes at once to the nearest driver alone', async () => {
  const { city, drivers } = await createDriversAtDistances(server, [900, 300]);

  const trip = await bookTrip(server, { city });

  assert.deepEqual(await listOfferedDriverIds(server, trip), [drivers[1].id]);
});

for (const [nearOffset, farOffset] of [
  [{ eastM: 1000 }, { northM: 1050 }],
  [{ northM: 1000 }, { eastM: 1050 }],
]) {
  test(`at 70°N a driver at ${JSON.stringify(nearOffset)} is nearer than ${JSON.stringify(farOffset)}`, async () => {
    const pickup = { lat: 69.65, lng: 18.96 };
    const city = await createCity(server);
    const [nearDriver] = await Promise.all(
      [nearOffset, farOffset].map((offset) =>
        createOnlineDriver(server, { city, position: offsetPosition(pickup, offset) }),
      ),
    );

    const stops = { pickupLat: pickup.lat, pickupLng: pickup.lng, dropLat: 69.68, dropLng: 18.92 };
    const trip = await bookTrip(server, { city, ...stops });

    assert.deepEqual(await listOfferedDriverIds(server, trip), [nearDriver.id]);
  });
}

test('a driver gets the offer only within 7 km of the pickup', async () => {
  const { city, drivers } = await createDriversAtDistances(server, [7100]);
  const trip = await bookTrip(server, { city });
  assert.deepEqual(await listOfferedDriverIds(server, trip), []);

  server.clock.advance(5 * SECOND_MS);
  await sendPosition(server, drivers[0], offsetPosition(ORIGIN, { eastM: 6900 }));
  server.clock.advance(5 * SECOND_MS);

  assert.equal((await drivers[0].socket.takeFrame('offer.new')).tripId, trip.id);
});

test('the nearest driver is skipped after 60 s without a fix', async () => {
  const { city, drivers } = await createDriversAtDistances(server, [100, 2000]);
  server.clock.advance(SECOND_MS);
  await sendPosition(server, drivers[1], offsetPosition(ORIGIN, { eastM: 2000 }));
  server.clock.advance(59 * SECOND_MS);

  const trip = await bookTrip(server, { city });

  assert.deepEqual(await listOfferedDriverIds(server, trip), [drivers[1].id]);
});

test('a driver of another city gets no offer', async () => {
  await createOnlineDriver(server);

  const trip = await bookTrip(server, { city: await createCity(server) });

  assert.deepEqual(await listOfferedDriverIds(server, trip), []);
});

const UNAVAILABLE_STATES = {
  'who has gone offline': (driver) => driver.api.post('/shifts/end'),
  'with a pending offer': (driver) => createOfferedRide(server, { driver }),
  'on a trip': (driver) => createAssignedRide(server, { driver }),
  'who is suspended': ({ id }) =>
    server.dispatchApi.patch(`/dispatch/drivers/${id}`, { status: 'suspended', reason: 'Audit' }),
};

for (const [state, enterState] of Object.entries(UNAVAILABLE_STATES)) {
  test(`a driver ${state} gets no offer`, async () => {
    const driver = await createOnlineDriver(server);
    await enterState(driver);

    const trip = await bookTrip(server, { city: driver.profile.city });

    assert.deepEqual(await listOfferedDriverIds(server, trip), []);
  });
}

test('the next nearest driver joins every 5 s, up to three pending offers', async () => {
  const { city, drivers } = await createDriversAtDistances(server, [100, 200, 300, 400]);
  const trip = await bookTrip(server, { city });

  for (const [elapsedS, expectedCount] of Object.entries({ 4: 1, 5: 2, 10: 3, 19: 3, 21: 4 })) {
    server.clock.setTime(toEpochMs(trip.requestedAt) + elapsedS * SECOND_MS);
    await runPeriodicTasks(server);
    // The search may have run just before the first offer expired, and then retries in a second.
    if (expectedCount === 4) server.clock.advance(2 * SECOND_MS);
    const offers = await waitForOffers(server, trip, expectedCount);

    assert.deepEqual(
      offers.map((offer) => offer.driverId),
      drivers.slice(0, expectedCount).map((driver) => driver.id),
    );
  }
});

test('a decline passes the booking on at once', async () => {
  const { city, drivers } = await createDriversAtDistances(server, [100, 200]);
  const trip = await bookTrip(server, { city });
  const offer = await drivers[0].socket.takeFrame('offer.new');

  drivers[0].socket.sendFrame('offer.decline', { offerId: offer.id });

  assert.equal((await drivers[1].socket.takeFrame('offer.new')).sentAt, trip.requestedAt);
  assert.equal((await drivers[0].api.get(`/offers/${offer.id}`)).offer.response, 'declined');
});

test('a driver is never offered the same trip twice', async () => {
  const { driver, trip } = await createOfferedRide(server);
  server.clock.advance(20 * SECOND_MS);
  await driver.socket.takeFrame('offer.expired');

  server.clock.advance(10 * SECOND_MS);

  assert.deepEqual(await listOfferedDriverIds(server, trip), [driver.id]);
});

test('concurrent bookings go to different drivers', async () => {
  const { city, drivers } = await createDriversAtDistances(server, [100, 200, 300, 400]);

  await Promise.all(drivers.map(() => bookTrip(server, { city })));
  server.clock.advance(SECOND_MS);

  const offers = await Promise.all(drivers.map(({ socket }) => socket.takeFrame('offer.new')));
  assert.equal(new Set(offers.map((offer) => offer.tripId)).size, drivers.length);
});

test('a booking is cancelled after three minutes without a driver', async () => {
  const booking = await bookTrip(server, { city: await createCity(server) });
  const getTrip = async () => (await getDispatchView(server, booking)).trip;
  server.clock.advance(3 * MINUTE_MS - 5 * SECOND_MS);
  await runPeriodicTasks(server);
  assert.equal((await getTrip()).status, 'requested');

  server.clock.advance(5 * SECOND_MS);

  await waitUntil(async () => (await getTrip()).status === 'cancelled');
  const { cancelledBy, cancelReason } = await getTrip();
  assert.deepEqual([cancelledBy, cancelReason], ['dispatch', 'no_driver']);
});

test('a matching run ends although the clock is set back during it', async (t) => {
  await bookTrip(server, { city: await createCity(server) });
  const clock = { now: () => addMs(server.clock.now(), MINUTE_MS) };
  const runTransaction = t.mock.fn(server.context.runTransaction);
  runTransaction.mock.mockImplementationOnce(() => Promise.reject(new Error('No end')), 100);

  // The run starts on the later `clock`, and its transactions read the server's.
  await assert.doesNotReject(matchDueTrips({ ...server.context, clock, runTransaction }));
});
