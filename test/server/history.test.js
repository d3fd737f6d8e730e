import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApprovedDriver } from '../support/drivers.js';
import { listPages } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createAssignedRide, createCompletedRide, performAction } from '../support/trips.js';

const server = await startSharedTestServer();

async function createCancelledRide(driver) {
  const ride = await createAssignedRide(server, { driver });
  await performAction(server, ride, 'cancel', { reason: 'unsafe' });
  return ride;
}

// Three trips end at the same instant, 23:50 on the 20th, one at 00:10 on the 21st, and one is active.
server.clock.setTime('2027-01-20T23:30:00-03:00');
const eveningRide = await createCompletedRide(server);
const { driver } = eveningRide;
const cancelledRides = [await createCancelledRide(driver), await createCancelledRide(driver)];
const midnightRide = await createCompletedRide(server, { driver });
await createAssignedRide(server, { driver });

async function assertListedRides(params, expectedRides) {
  const pages = await listPages(driver.api, '/trips', params);
  assert.deepEqual(
    pages.flatMap((page) => page.trips.map((trip) => trip.id)).sort(),
    expectedRides.map((ride) => ride.trip.id).sort(),
  );
}

test('paging lists each ended trip once, also when trips share their end time', async () => {
  await assertListedRides({ limit: 1 }, [eveningRide, ...cancelledRides, midnightRide]);
});

test('the newest trip comes first', async () => {
  assert.equal((await driver.api.get('/trips')).trips[0].id, midnightRide.trip.id);
});

test('a full last page has no cursor', async () => {
  assert.equal((await driver.api.get('/trips', { params: { limit: 4 } })).nextCursor, null);
});

test('the status filter holds across pages', async () => {
  await assertListedRides({ status: 'cancelled', limit: 1 }, cancelledRides);
});

test('`from` starts at midnight in the city', async () => {
  await assertListedRides({ from: '2027-01-21' }, [midnightRide]);
});

test('`to` includes the whole of its day in the city', async () => {
  await assertListedRides({ to: '2027-01-20' }, [eveningRide, ...cancelledRides]);
});

test('the status and date filters combine', async () => {
  await assertListedRides({ status: 'completed', from: '2027-01-20', to: '2027-01-20' }, [
    eveningRide,
  ]);
});

test('a day’s count includes its trips on later pages', async () => {
  const { days } = await driver.api.get('/trips', { params: { limit: 2 } });

  assert.deepEqual(days, [
    { date: '2027-01-21', tripCount: 1 },
    { date: '2027-01-20', tripCount: 3 },
  ]);
});

for (const [name, value] of Object.entries({ from: '2027-02-30', cursor: 'x_y', limit: 0 })) {
  test(`a \`${name}\` of ${value} is refused`, async () => {
    await assert.rejects(driver.api.get('/trips', { params: { [name]: value } }), {
      code: 'invalid_input',
    });
  });
}

test('another driver can neither list nor open the trips', async () => {
  const { api } = await createApprovedDriver(server, { city: driver.profile.city });

  assert.deepEqual((await api.get('/trips')).trips, []);
  await assert.rejects(api.get(`/trips/${eveningRide.trip.id}`), { code: 'not_found' });
});
