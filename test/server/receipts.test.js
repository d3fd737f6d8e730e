import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CITY } from '@flagfall/dev/seed/network.js';
import { upsertVehicle } from '@flagfall/server/features/drivers/queries.js';
import { createReceipt, formatReceiptText } from '../../app/format/receipts.js';
import { createCity } from '../support/drivers.js';
import { correctBill } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createCompletedRide, performAction } from '../support/trips.js';

const server = await startSharedTestServer();

async function getReceipt({ driver, trip: { id } }) {
  const { trip } = await driver.api.get(`/trips/${id}`);
  return createReceipt(trip, (await driver.api.get('/me')).city);
}

test('a receipt has the passenger’s lines, which add up to its total', async () => {
  const ride = await createCompletedRide(server, { paymentMethod: 'online' });
  const extras = [{ kind: 'toll', amount: 4200 }];
  await correctBill(server, ride, { waitingFee: 1200, extras, tip: 2000 });

  const [, , lines, total] = formatReceiptText(await getReceipt(ride)).split('\n\n');

  assert.deepEqual(lines.split('\n'), [
    'Base fare: $50.00',
    '10.00 km × $12: $120.00',
    '20 min × $2: $40.00',
    'Waiting: $12.00',
    'Toll: $42.00',
    'Tip: $20.00',
  ]);
  assert.equal(total, 'Total (UYU): $284.00\nTo be paid online');
});

test('a receipt says how much cash was paid for a bill that changed afterwards', async () => {
  const ride = await createCompletedRide(server, { paymentMethod: 'cash' });
  await performAction(server, ride, 'collect-cash');
  await correctBill(server, ride, { finalFare: 15_000 });

  const { total, payment } = await getReceipt(ride);

  assert.deepEqual([total.value, payment], ['$150.00', '$210 paid in cash']);
});

test('a trip keeps the car that drove it', async () => {
  const { driver, trip } = await createCompletedRide(server);
  const { vehicle } = await driver.api.get('/me');
  await upsertVehicle(server.db, driver.id, { ...vehicle, make: 'Fiat', plate: 'NEW1234' });

  const detail = await driver.api.get(`/trips/${trip.id}`);

  const { make, model, colour, plate } = vehicle;
  assert.deepEqual(detail.trip.vehicle, { make, model, colour, plate });
});

test('a city that is saved without `networkName` keeps it', async () => {
  const cityId = await createCity(server, { networkName: 'Radio Taxi Sur' });
  const body = { ...CITY, networkName: undefined };

  const { city } = await server.dispatchApi.put(`/dispatch/cities/${cityId}`, body);

  assert.equal(city.networkName, 'Radio Taxi Sur');
});
