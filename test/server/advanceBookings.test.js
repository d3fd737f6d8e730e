import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CITY } from '@flagfall/dev/seed/network.js';
import { addMs, MINUTE_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { createCity, createOnlineDriver, sendPosition } from '../support/drivers.js';
import { listOfferedDriverIds } from '../support/offers.js';
import { runPeriodicTasks } from '../support/periodicTasks.js';
import { startSharedTestServer } from '../support/testServer.js';
import { ORIGIN } from '../support/tracks.js';
import {
  bookTrip,
  createArrivedRide,
  createAssignedRide,
  getDispatchView,
  performAction,
} from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startSharedTestServer();

function getTimeIn(minutes) {
  return addMs(server.clock.now(), minutes * MINUTE_MS).toISOString();
}

test('an advance booking is priced by the tariff of its pickup time', async () => {
  const tariffs = [{ name: 'Night', rates: CITY.rates, from: '22:00', to: '06:00' }];
  const city = await createCity(server, { tariffs });

  const trip = await bookTrip(server, { city, pickupAt: '2027-02-01T23:00:00-03:00' });

  assert.equal(trip.tariffName, 'Night');
});

test('an advance booking is offered 15 minutes before its pickup time', async () => {
  const driver = await createOnlineDriver(server);
  const pickupAt = getTimeIn(15.5);
  const trip = await bookTrip(server, { city: driver.profile.city, pickupAt });
  assert.deepEqual(await listOfferedDriverIds(server, trip), []);

  server.clock.advance(MINUTE_MS / 2);

  assertProperties(await driver.socket.takeFrame('offer.new'), { tripId: trip.id, pickupAt });
});

test('the matching timeout counts from the pickup time', async () => {
  const trip = await bookTrip(server, { city: await createCity(server), pickupAt: getTimeIn(60) });
  const getStatus = async () => (await getDispatchView(server, trip)).trip.status;

  server.clock.advance(62 * MINUTE_MS);
  await runPeriodicTasks(server);
  assert.equal(await getStatus(), 'requested');
  server.clock.advance(MINUTE_MS);
  await waitUntil(async () => (await getStatus()) === 'cancelled');
});

test('the no-show wait counts from the pickup time', async () => {
  const ride = await createArrivedRide(server, { pickupAt: getTimeIn(10) });
  async function reportNoShowAfter(minutes) {
    server.clock.advance(minutes * MINUTE_MS);
    await sendPosition(server, ride.driver, ORIGIN);
    return performAction(server, ride, 'cancel', { reason: 'no_show' });
  }

  await assert.rejects(reportNoShowAfter(14), { code: 'no_show_too_early' });
  assert.equal((await reportNoShowAfter(1)).status, 'cancelled');
});

test('a pickup time of an hour ago is refused, except in a repeated booking', async () => {
  const booking = { city: await createCity(server), pickupAt: getTimeIn(0) };
  const { id, reference } = await bookTrip(server, booking);
  server.clock.advance(60 * MINUTE_MS);

  await assert.rejects(bookTrip(server, booking), { code: 'invalid_input' });
  assert.equal((await bookTrip(server, { ...booking, reference })).id, id);
});

test('a pickup time in the year 0, which PostgreSQL cannot store, is invalid input', async () => {
  const booking = { city: await createCity(server), pickupAt: '0000-01-01T00:00:00Z' };

  await assert.rejects(bookTrip(server, booking), { code: 'invalid_input' });
});

test('five passengers are not offered to a car with four seats', async () => {
  const driver = await createOnlineDriver(server);

  const trip = await bookTrip(server, { city: driver.profile.city, passengerCount: 5 });

  assert.deepEqual(await listOfferedDriverIds(server, trip), []);
});

test('the phone gets the note, the passenger count and the language', async () => {
  const details = { note: 'Side door', passengerCount: 4 };

  const { driver } = await createAssignedRide(server, { ...details, passengerLanguage: 'PT_br' });

  assertProperties((await driver.api.get('/me')).trip, { ...details, passengerLanguage: 'pt-BR' });
});
