import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OFFER_DURATION_MS } from '@flagfall/rules/stages.js';
import { MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { createApprovedDriver, createOnlineDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import {
  createAssignedRide,
  createCompletedRide,
  createOfferedRide,
  performAction,
} from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startSharedTestServer();

function getPerformance(driver, days = 7) {
  return driver.api.get('/performance', { params: { days } });
}

function cancelAsPassenger({ trip }) {
  return server.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`, { cancelledBy: 'passenger' });
}

function rateRide({ trip }, rating) {
  return server.dispatchApi.post(`/dispatch/trips/${trip.id}/rating`, { rating });
}

test('a new driver has no rates and no rating', async () => {
  const metrics = await getPerformance(await createApprovedDriver(server));

  const { acceptanceRate, cancellationRate, averageRating } = metrics;
  assert.deepEqual([acceptanceRate, cancellationRate, averageRating], [null, null, null]);
});

test('declined and expired offers lower the acceptance rate', async () => {
  const { driver } = await createCompletedRide(server);
  const { offer } = await createOfferedRide(server, { driver });
  driver.socket.sendFrame('offer.decline', { offerId: offer.id });
  await waitUntil(async () => (await getPerformance(driver)).declinedCount === 1);
  await createOfferedRide(server, { driver });
  server.clock.advance(OFFER_DURATION_MS + SECOND_MS);
  await waitUntil(async () => (await getPerformance(driver)).expiredCount === 1);

  assert.equal((await getPerformance(driver)).acceptanceRate, 1 / 3);
});

test('a withdrawn offer is outside the acceptance rate', async () => {
  const ride = await createOfferedRide(server);

  await cancelAsPassenger(ride);

  assert.equal((await getPerformance(ride.driver)).acceptanceRate, null);
});

test('only the driver’s own cancellations raise the cancellation rate', async () => {
  const ride = await createAssignedRide(server);
  await performAction(server, ride, 'cancel', { reason: 'unsafe' });
  await cancelAsPassenger(await createAssignedRide(server, { driver: ride.driver }));

  assert.equal((await getPerformance(ride.driver)).cancellationRate, 1 / 2);
});

test('the average rating leaves out unrated trips', async () => {
  const ride = await createCompletedRide(server);
  await createCompletedRide(server, { driver: ride.driver });
  await rateRide(ride, 4);

  const { averageRating, ratingCount, completedTripCount } = await getPerformance(ride.driver);

  assert.deepEqual([averageRating, ratingCount, completedTripCount], [4, 1, 2]);
});

test('a repeated or corrected rating counts once', async () => {
  const ride = await createCompletedRide(server);
  const { driver } = ride;
  await rateRide(await createCompletedRide(server, { driver }), 5);

  for (const rating of [1, 4, 4]) await rateRide(ride, rating);

  assert.equal((await getPerformance(driver)).averageRating, 4.5);
  assert.equal((await driver.api.get('/me')).driver.rating, 4.5);
});

test('an open shift counts as online time up to now', async () => {
  const driver = await createOnlineDriver(server);

  server.clock.advance(7 * MINUTE_MS);

  assert.equal((await getPerformance(driver)).onlineMs, 7 * MINUTE_MS);
});

for (const [days, lastDate] of Object.entries({ 7: '2027-02-07', 30: '2027-03-02' })) {
  test(`a trip counts for ${days} of the city’s days`, async () => {
    server.clock.setTime('2027-02-01T12:00:00-03:00');
    const { driver } = await createCompletedRide(server);

    server.clock.setTime(`${lastDate}T23:59:00-03:00`);
    assert.equal((await getPerformance(driver, days)).completedTripCount, 1);
    server.clock.advance(MINUTE_MS);
    assert.equal((await getPerformance(driver, days)).completedTripCount, 0);
  });
}
