import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OFFER_DURATION_MS } from '@flagfall/rules/stages.js';
import { SECOND_MS } from '@flagfall/rules/time.js';
import { createOnlineDriver, sendPosition } from '../support/drivers.js';
import { listOfferedDriverIds } from '../support/offers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { ORIGIN } from '../support/tracks.js';
import { acceptOffer, bookTrip, createOfferedRide, getDispatchView } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startSharedTestServer();

/** The socket stays open but reads nothing, like that of a phone that has lost its signal. */
async function bookWithoutSignal() {
  const driver = await createOnlineDriver(server);
  driver.socket.webSocket.pause();
  return { driver, trip: await bookTrip(server, { city: driver.profile.city }) };
}

function waitForClosedOffer({ trip }) {
  return waitUntil(async () =>
    (await getDispatchView(server, trip)).offers.find(({ response }) => response !== 'pending'),
  );
}

function passDeadline(ride) {
  server.clock.advance(OFFER_DURATION_MS);
  return waitForClosedOffer(ride);
}

test('an offer that never reached the phone is withdrawn at its deadline', async () => {
  const ride = await bookWithoutSignal();

  assert.equal((await passDeadline(ride)).response, 'withdrawn');
  ride.driver.socket.webSocket.terminate();
});

test('going offline does not decline an offer that never reached the phone', async () => {
  const ride = await bookWithoutSignal();
  ride.driver.socket.webSocket.terminate();

  await ride.driver.api.post('/shifts/end');

  assert.equal((await waitForClosedOffer(ride)).response, 'withdrawn');
});

test('an undelivered offer is not repeated while the phone stays silent', async () => {
  const ride = await bookWithoutSignal();
  ride.driver.socket.webSocket.terminate();
  await passDeadline(ride);

  server.clock.advance(5 * SECOND_MS);

  assert.deepEqual(await listOfferedDriverIds(server, ride.trip), [ride.driver.id]);
});

test('an undelivered offer is made again once the phone is back, and can win', async () => {
  const ride = await bookWithoutSignal();
  const { driver, trip } = ride;
  const missedOffer = await passDeadline(ride);

  driver.socket.webSocket.resume();
  await sendPosition(server, driver, ORIGIN);
  server.clock.advance(5 * SECOND_MS);
  const offer = await driver.socket.takeFrame('offer.new', ({ id }) => id !== missedOffer.id);
  await acceptOffer({ ...ride, offer });

  assert.equal((await getDispatchView(server, trip)).trip.driverId, driver.id);
});

test('an offer that reached the phone and expired is not made again', async () => {
  const ride = await createOfferedRide(server);
  await passDeadline(ride);

  await sendPosition(server, ride.driver, ORIGIN);
  server.clock.advance(5 * SECOND_MS);

  assert.deepEqual(await listOfferedDriverIds(server, ride.trip), [ride.driver.id]);
});
