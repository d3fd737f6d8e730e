import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@flagfall/rules/time.js';
import sql from 'sql-template-tag';
import { assertProperties } from '../support/assertProperties.js';
import { correctBill, postEntry } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createCompletedRide } from '../support/trips.js';

const WEEK_MS = 7 * DAY_MS;
const server = await startSharedTestServer();
const firstWednesdayNoon = server.clock.now();

/** Drives a trip that earns 168 in a shift from 12:00 to 13:00 on the next Wednesday. */
async function workWednesdayNoon() {
  server.clock.advance(WEEK_MS - ((server.clock.now() - firstWednesdayNoon) % WEEK_MS));
  const startMs = server.clock.now().getTime();
  const ride = await createCompletedRide(server, { paymentMethod: 'online' });
  const { shift } = await ride.driver.api.get('/me');
  await ride.driver.api.post('/shifts/end', { shiftId: shift.id, at: server.clock.now() });
  await server.db.execute(sql`
    update shifts set ended_at = ${new Date(startMs + HOUR_MS)} where id = ${shift.id}`);
  server.clock.advance(DAY_MS);
  return { ...ride, startMs };
}

/** Adds a shift of `hourCount` hours from noon on each of the two Wednesdays before the ride. */
async function insertEarlierShifts({ driver, startMs }, hourCount) {
  for (const shiftStartMs of [startMs - WEEK_MS, startMs - 2 * WEEK_MS]) {
    const shiftEnd = new Date(shiftStartMs + hourCount * HOUR_MS);
    await server.db.execute(sql`
      insert into shifts (driver_id, started_at, ended_at)
      values (${driver.id}, ${new Date(shiftStartMs)}, ${shiftEnd})`);
  }
}

test('a trip moves to the previous period, and then out of it', async () => {
  const { driver } = await createCompletedRide(server);

  const counts = [];
  for (const dayCount of [6, 1, 6, 1]) {
    server.clock.advance(dayCount * DAY_MS);
    const { completedTripCount, previous } = await driver.api.get('/performance');
    counts.push([completedTripCount, previous.completedTripCount, previous.acceptedCount]);
  }

  assert.deepEqual(counts, [
    [1, 0, 0],
    [0, 1, 1],
    [0, 1, 1],
    [0, 0, 0],
  ]);
});

test('a slot’s pay is its trips’ earnings, with later tips and no bonuses, per hour online', async () => {
  const ride = await workWednesdayNoon();
  await insertEarlierShifts(ride, 12);
  await correctBill(server, ride, { tip: 4200 });
  await postEntry(server, ride.driver, { amount: 99_900 });

  const { slots } = await ride.driver.api.get('/performance/best-hours');

  assert.deepEqual(slots, [
    { weekday: 3, startHour: 12, endHour: 15, onlineMs: 7 * HOUR_MS, earningsPerHour: 3000 },
  ]);
});

test('there are no best hours while only three slots can be compared', async () => {
  const ride = await workWednesdayNoon();
  await insertEarlierShifts(ride, 10);

  assertProperties(await ride.driver.api.get('/performance/best-hours'), { slots: [] });
});
