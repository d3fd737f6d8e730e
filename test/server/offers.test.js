import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND_MS, toEpochMs } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { createDriversAtDistances } from '../support/offers.js';
import { startRestartableServer } from '../support/restartableServer.js';
import { startSharedTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';
import {
  bookTrip,
  createAssignedRide,
  createOfferedRide,
  getDispatchView,
} from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startSharedTestServer();

/** Returns three rides that share one trip, each with its own driver and pending offer. */
async function createCompetingRides() {
  const { city, drivers } = await createDriversAtDistances(server, [100, 200, 300]);
  const trip = await bookTrip(server, { city });
  const rides = [];
  for (const driver of drivers) {
    rides.push({ driver, trip, offer: await driver.socket.takeFrame('offer.new') });
    server.clock.advance(5 * SECOND_MS);
  }
  return rides;
}

function sendAccept({ driver, offer }) {
  driver.socket.sendFrame('offer.accept', { offerId: offer.id });
}

async function getOfferResponse({ driver, offer }) {
  return (await driver.api.get(`/offers/${offer.id}`)).offer.response;
}

async function getOnlineState({ driver }) {
  return (await driver.api.get('/me')).driver.onlineState;
}

test('an unanswered offer expires 20 s after it was sent', async () => {
  const ride = await createOfferedRide(server);
  assert.equal(toEpochMs(ride.offer.expiresAt) - toEpochMs(ride.offer.sentAt), 20 * SECOND_MS);

  server.clock.advance(20 * SECOND_MS);

  assert.equal((await ride.driver.socket.takeFrame('offer.expired')).reason, 'expired');
  assert.equal(await getOfferResponse(ride), 'expired');
});

test('an accept in the last millisecond wins the trip', async () => {
  const ride = await createOfferedRide(server);
  server.clock.advance(20 * SECOND_MS - 1);

  sendAccept(ride);

  assert.equal((await ride.driver.socket.takeFrame('trip.updated')).status, 'assigned');
  assert.equal(await getOnlineState(ride), 'on_trip');
});

test('an accept at the deadline is refused and leaves the driver online', async () => {
  const ride = await createOfferedRide(server);
  server.clock.advance(20 * SECOND_MS);

  sendAccept(ride);

  assert.equal((await ride.driver.socket.takeFrame('error')).message, 'Ride no longer available');
  assert.equal(await getOnlineState(ride), 'online');
});

test('twenty concurrent accepts have one winner, and the others stay online', async () => {
  const rides = await createCompetingRides();
  const countReplies = () =>
    rides
      .flatMap(({ driver }) => driver.socket.frames)
      .filter(({ type }) => type === 'error' || type === 'trip.updated').length;

  for (let index = 0; index < 20; index++) sendAccept(rides[index % rides.length]);
  await waitUntil(() => countReplies() === 20);

  const outcomes = await Promise.all(
    rides.map(async (ride) => `${await getOfferResponse(ride)} ${await getOnlineState(ride)}`),
  );
  assert.deepEqual(outcomes.sort(), ['accepted on_trip', 'withdrawn online', 'withdrawn online']);
});

test('a repeated accept succeeds, even after the deadline', async () => {
  const ride = await createAssignedRide(server);
  server.clock.advance(30 * SECOND_MS);

  sendAccept(ride);

  assertProperties(await ride.driver.socket.takeFrame('trip.updated'), {
    status: 'assigned',
    acceptedAt: ride.offer.sentAt,
  });
});

test('a driver whose offer was taken is told that it is withdrawn', async () => {
  const [winningRide, losingRide] = await createCompetingRides();

  sendAccept(winningRide);

  assertProperties(await losingRide.driver.socket.takeFrame('offer.expired'), {
    id: losingRide.offer.id,
    reason: 'withdrawn',
  });
});

test('the offer of a cancelled booking is withdrawn and cannot be accepted', async () => {
  const ride = await createOfferedRide(server);
  await server.dispatchApi.post(`/dispatch/trips/${ride.trip.id}/cancel`);

  sendAccept(ride);

  assert.equal((await ride.driver.socket.takeFrame('error')).code, 'ride_unavailable');
  assert.equal(await getOfferResponse(ride), 'withdrawn');
});

test('going offline declines the pending offer', async () => {
  const ride = await createOfferedRide(server);

  await ride.driver.api.post('/shifts/end');

  assert.equal(await getOfferResponse(ride), 'declined');
});

test('signing out declines the pending offer', async () => {
  const ride = await createOfferedRide(server);

  await ride.driver.api.delete('/sessions/current');

  assert.equal((await getDispatchView(server, ride.trip)).offers[0].response, 'declined');
});

test('going offline passes the offer to the next driver at once', async () => {
  const { city, drivers } = await createDriversAtDistances(server, [100, 200]);
  const trip = await bookTrip(server, { city });

  await drivers[0].api.post('/shifts/end');

  assert.equal((await drivers[1].socket.takeFrame('offer.new')).tripId, trip.id);
});

test('an offer sent after a queued tap on offline is withdrawn, not declined', async () => {
  const ride = await createOfferedRide(server);

  await ride.driver.api.post('/shifts/end', { at: new Date(toEpochMs(ride.offer.sentAt) - 1) });

  assert.equal(await getOfferResponse(ride), 'withdrawn');
});

test('a new socket receives the pending offer with its original deadline', async () => {
  const { driver, offer } = await createOfferedRide(server);
  server.clock.advance(8 * SECOND_MS);

  const socket = await openTestSocket(server.url, driver.token);

  assert.deepEqual(await socket.takeFrame('offer.new'), offer);
});

test('a deadline that passes during a server restart still expires the offer', async (t) => {
  const ownServer = await startRestartableServer();
  t.after(ownServer.stop);
  const { trip } = await createOfferedRide(ownServer);
  const getResponse = async () => (await getDispatchView(ownServer, trip)).offers[0].response;

  await ownServer.restart({ downtimeMs: 21 * SECOND_MS });

  await waitUntil(async () => (await getResponse()) !== 'pending');
  assert.equal(await getResponse(), 'expired');
});
