import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createManualClock } from '@flagfall/dev/simulation/clock.js';
import { billFare } from '@flagfall/rules/bill.js';
import { sumAmounts } from '@flagfall/rules/money.js';
import { assertProperties } from '../support/assertProperties.js';
import { correctBill } from '../support/money.js';
import { startTestServer } from '../support/testServer.js';
import { getDispatchView } from '../support/trips.js';
import { DUMP_TIME, restoreReleasedDatabase } from './support/releasedDatabase.js';

const database = await restoreReleasedDatabase();
const server = await startTestServer({
  settings: { databaseUrl: database.url },
  clock: createManualClock(DUMP_TIME),
});
after(async () => {
  await server.stop();
  await database.drop();
});

const { trips } = await server.dispatchApi.get('/dispatch/trips?status=completed');
const unpaidTrip = trips.find((trip) => trip.isReportedUnpaid);

async function listTripEntries({ id, driverId }) {
  const { entries } = await server.dispatchApi.get(`/dispatch/drivers/${driverId}/entries`);
  return entries.filter(({ tripId }) => tripId === id);
}

test('each completed trip gets the bill that 1.0.0 showed for it', async () => {
  for (const summary of trips) {
    const { trip } = await getDispatchView(server, summary);

    const expectedBill = billFare({ ...trip, fareLines: [] }, trip.finalFare);
    assertProperties(trip, { ...expectedBill, amountDue: trip.finalFare });
  }
});

test('a trip of 1.0.0 gets the car that its driver has had since', async () => {
  const { vehicle } = await server.dispatchApi.get(`/dispatch/drivers/${unpaidTrip.driverId}`);

  const { trip } = await getDispatchView(server, unpaidTrip);

  assert.equal(trip.vehicle.plate, vehicle.plate);
});

test('rating a trip that 1.0.0 left unpaid posts nothing', async () => {
  const entries = await listTripEntries(unpaidTrip);

  await server.dispatchApi.post(`/dispatch/trips/${unpaidTrip.id}/rating`, { rating: 1 });

  assert.deepEqual(await listTripEntries(unpaidTrip), entries);
});

test('writing off a trip that 1.0.0 left unpaid reverses each of its entries', async () => {
  await correctBill(server, { trip: unpaidTrip }, { finalFare: 0 });

  const entries = await listTripEntries(unpaidTrip);
  const sumType = (type) => sumAmounts(entries.filter((entry) => entry.type === type));
  assert.deepEqual(['fare', 'commission', 'cash_kept'].map(sumType), [0, 0, 0]);
});
