import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { CITY } from '@flagfall/dev/seed/network.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { startWebhookReceiver } from '../operation/support/httpServers.js';
import { assertProperties } from '../support/assertProperties.js';
import { createCity, createOnlineDriver } from '../support/drivers.js';
import { listFlagReasons } from '../support/flags.js';
import { listOfferedDriverIds } from '../support/offers.js';
import { runPeriodicTasks } from '../support/periodicTasks.js';
import { startSharedTestServer } from '../support/testServer.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import {
  acceptOffer,
  bookTrip,
  createAssignedRide,
  getDispatchView,
  performAction,
} from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

const receiver = await startWebhookReceiver();
const server = await startSharedTestServer({
  settings: { webhookUrl: receiver.url, webhookSecret: receiver.secret },
});
after(receiver.stop);

async function createRematchableRide(booking) {
  const city = await createCity(server, { rematchOnCancel: true });
  const driver = await createOnlineDriver(server, { city });
  return { city, ...(await createAssignedRide(server, { driver, ...booking })) };
}

/** Resolves to the cancelled trip's successor, or null. */
async function cancelRide(ride, reason = 'vehicle_problem') {
  const { nextTripId } = await performAction(server, ride, 'cancel', { reason });
  return nextTripId && (await getDispatchView(server, { id: nextTripId })).trip;
}

test('a successor keeps the PIN, the prepayment, the note and the prices', async () => {
  const ride = await createRematchableRide({
    paymentMethod: 'online',
    fixedFare: 9900,
    note: 'Gate B',
  });
  await server.dispatchApi.post(`/dispatch/trips/${ride.trip.id}/payment`);
  const prices = { rates: { ...CITY.rates, base: 1 }, commissionPercent: 5 };
  await server.dispatchApi.put(`/dispatch/cities/${ride.city}`, { ...CITY, ...prices });

  const successor = await cancelRide(ride);

  assertProperties(successor, {
    status: 'requested',
    reference: `${ride.trip.reference}#2`,
    pin: ride.trip.pin,
    paymentState: 'paid',
    note: 'Gate B',
    rates: CITY.rates,
    fixedFare: 9900,
    commissionPercent: 20,
  });
});

for (const [action, expectedTrip] of [
  ['payment', { paymentState: 'paid' }],
  ['cancel', { status: 'cancelled' }],
]) {
  test(`dispatch’s ${action} that crosses the driver’s cancellation reaches the successor`, async () => {
    const ride = await createRematchableRide({ paymentMethod: 'online' });
    const successor = await cancelRide(ride);

    await server.dispatchApi.post(`/dispatch/trips/${ride.trip.id}/${action}`);

    assertProperties((await getDispatchView(server, successor)).trip, expectedTrip);
  });
}

test('a successor is offered to no driver who cancelled the ride', async () => {
  const ride = await createRematchableRide();
  const trip = await cancelRide(ride);
  const driver = await createOnlineDriver(server, { city: ride.city });
  server.clock.advance(1000);
  const secondRide = { driver, trip, offer: await driver.socket.takeFrame('offer.new') };
  await acceptOffer(secondRide);

  const thirdTrip = await cancelRide(secondRide);

  assert.equal(thirdTrip.reference, `${ride.trip.reference}#3`);
  assert.deepEqual(await listOfferedDriverIds(server, thirdTrip), []);
});

test('the cancellation’s webhook names the successor', async () => {
  const ride = await createRematchableRide();

  const successor = await cancelRide(ride);

  const { body } = await receiver.waitForDelivery('trip.updated', {
    tripId: ride.trip.id,
    status: 'cancelled',
  });
  assert.equal(JSON.parse(body).data.nextTripId, successor.id);
});

test('a successor skips a reference that is taken', async () => {
  const ride = await createRematchableRide();
  await bookTrip(server, { city: await createCity(server), reference: `${ride.trip.reference}#2` });

  assert.equal((await cancelRide(ride)).reference, `${ride.trip.reference}#3`);
});

test('a city does not rematch by default', async () => {
  assert.equal(await cancelRide(await createAssignedRide(server)), null);
});

test('a cancellation that the passenger asked for is not rematched', async () => {
  assert.equal(await cancelRide(await createRematchableRide(), 'passenger_asked'), null);
});

test('a cancellation for safety is flagged, and not rematched', async () => {
  const ride = await createRematchableRide();

  assert.equal(await cancelRide(ride, 'unsafe'), null);
  assert.deepEqual(await listFlagReasons(server, ride.trip), ['unsafe']);
});

for (const [searchRadiusKm, eastM, offerCount] of [
  [20, 15_000, 1],
  [2, 2300, 0],
]) {
  test(`a radius of ${searchRadiusKm} km makes ${offerCount} offers at ${eastM} m`, async () => {
    const city = await createCity(server, { searchRadiusKm });
    await createOnlineDriver(server, { city, position: offsetPosition(ORIGIN, { eastM }) });

    const trip = await bookTrip(server, { city });

    assert.equal((await listOfferedDriverIds(server, trip)).length, offerCount);
  });
}

test('matching lasts for the city’s timeout', async () => {
  const trip = await bookTrip(server, { city: await createCity(server, { matchTimeoutMin: 10 }) });
  const getStatus = async () => (await getDispatchView(server, trip)).trip.status;

  server.clock.advance(9 * MINUTE_MS);
  await runPeriodicTasks(server);
  assert.equal(await getStatus(), 'requested');
  server.clock.advance(MINUTE_MS);
  await waitUntil(async () => (await getStatus()) === 'cancelled');
});
