import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import { deleteExpiredData } from '@flagfall/server/features/privacy/retention.js';
import sql from 'sql-template-tag';
import { createCity, createOnlineDriver, sendPosition } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { ORIGIN } from '../support/tracks.js';
import { bookTrip, createCompletedRide, getDispatchView } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startSharedTestServer();

async function listPingTimes(driver) {
  const rows = await server.db.queryRows(
    sql`select recorded_at from location_pings where driver_id = ${driver.id}`,
  );
  return rows.map((row) => row.recordedAt);
}

test('only pings older than 30 days are dropped', async () => {
  const driver = await createOnlineDriver(server);
  server.clock.advance(MINUTE_MS);
  const lastPingTime = server.clock.now().toISOString();
  await sendPosition(server, driver, ORIGIN);

  server.clock.advance(30 * DAY_MS);
  await deleteExpiredData(server.context);

  // The scheduler's own run may hold the rows' locks.
  await waitUntil(async () => (await listPingTimes(driver)).length < 2);
  assert.deepEqual(await listPingTimes(driver), [lastPingTime]);
});

test('a trip keeps its track after the scheduler has dropped its pings', async () => {
  const { driver, trip } = await createCompletedRide(server);

  server.clock.advance(31 * DAY_MS);
  await waitUntil(async () => (await listPingTimes(driver)).length === 0);

  assert.ok((await driver.api.get(`/trips/${trip.id}`)).trip.track.length >= 2);
});

test('a booking that nobody accepted loses its passenger and addresses after 30 days', async () => {
  const trip = await bookTrip(server, { city: await createCity(server) });
  await server.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`);
  server.clock.advance(30 * DAY_MS + 1);

  await deleteExpiredData(server.context);

  const { passengerName, pickupAddress } = (await getDispatchView(server, trip)).trip;
  assert.deepEqual([passengerName, pickupAddress], [null, null]);
});

test('a passenger’s phone number is dropped 30 days after the trip', async () => {
  const { trip } = await createCompletedRide(server, { passengerPhone: '+59899123456' });
  async function isPhoneStored() {
    await deleteExpiredData(server.context);
    const row = await server.db.queryRow(sql`select * from trips where id = ${trip.id}`);
    return JSON.stringify(row).includes('+59899123456');
  }
  server.clock.advance(30 * DAY_MS);
  assert.equal(await isPhoneStored(), true);

  server.clock.advance(1);

  await waitUntil(async () => !(await isPhoneStored()));
});
