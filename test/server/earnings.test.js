import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { createApprovedDriver, sendPosition } from '../support/drivers.js';
import { getBalance, getEarnings, listPages, postEntry } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { ORIGIN } from '../support/tracks.js';
import { createCompletedRide } from '../support/trips.js';

// The server's zone is twelve hours ahead of the city's.
process.env.TZ = 'Asia/Tokyo';
const server = await startSharedTestServer();

test('a cash trip of 210 from zero leaves a balance of −42 and earnings of 168', async () => {
  const { driver } = await createCompletedRide(server, { paymentMethod: 'cash' });

  const { balance, totals } = await getEarnings(driver);

  assert.deepEqual([balance, totals.earnings], [-4200, 16_800]);
});

test('an online trip of 210 after a cash one leaves a balance of 126 and earnings of 336', async () => {
  const { driver } = await createCompletedRide(server, { paymentMethod: 'cash' });
  await createCompletedRide(server, { driver, paymentMethod: 'online' });

  const { balance, totals } = await getEarnings(driver);

  assert.deepEqual([balance, totals.earnings, totals.commission], [12_600, 33_600, 8400]);
});

test('pay per hour divides the earnings by the time online', async () => {
  const driver = await createApprovedDriver(server);
  await postEntry(server, driver, { amount: 3000 });
  await driver.api.post('/shifts');
  server.clock.advance(9 * MINUTE_MS);
  await sendPosition(server, driver, ORIGIN);
  server.clock.advance(9 * MINUTE_MS);

  assert.equal((await getEarnings(driver)).totals.earningsPerHour, 10_000);
});

test('a new driver has zero totals, no pay per hour and no earlier period', async () => {
  const { totals, period } = await getEarnings(await createApprovedDriver(server));

  assert.deepEqual([totals.earnings, totals.earningsPerHour, period.hasEarlier], [0, null, false]);
});

test('paging lists each entry once, although a trip’s entries share their time', async () => {
  const { driver } = await createCompletedRide(server);

  const pages = await listPages(driver.api, '/earnings/entries', { limit: 2 });

  assert.deepEqual(
    pages.map((page) => page.entries.map((entry) => entry.type)),
    [['cash_kept', 'commission'], ['fare']],
  );
});

test('a repayment clears a debt without counting as earnings', async () => {
  const { driver } = await createCompletedRide(server, { paymentMethod: 'cash' });

  await postEntry(server, driver, { type: 'adjustment', amount: 4200 });

  const { balance, totals } = await getEarnings(driver);
  assert.deepEqual([balance, totals.earnings], [0, 16_800]);
});

for (const [type, amount] of Object.entries({ bonus: 5000, adjustment: -5000 })) {
  test(`the same ${type} posted five times at once is booked once`, async () => {
    const driver = await createApprovedDriver(server);
    const entry = { reference: 'week-2', type, amount };

    await Promise.all(Array.from({ length: 5 }, () => postEntry(server, driver, entry)));

    assert.equal(await getBalance(driver), amount);
  });
}

test('a reference that is reused with another amount is refused', async () => {
  const driver = await createApprovedDriver(server);
  await postEntry(server, driver, { reference: 'week-2', amount: 5000 });

  await assert.rejects(postEntry(server, driver, { reference: 'week-2', amount: 6000 }), {
    code: 'reference_reused',
  });
});

test('an online payment recorded twice credits nothing more', async () => {
  const { driver, trip } = await createCompletedRide(server, { paymentMethod: 'online' });

  await server.dispatchApi.post(`/dispatch/trips/${trip.id}/payment`);
  const repeated = await server.dispatchApi.post(`/dispatch/trips/${trip.id}/payment`);

  assert.equal(repeated.trip.paymentState, 'paid');
  assert.equal(await getBalance(driver), 16_800);
});

test('trips completed at 23:50 and 00:10 in the city fall on different days', async () => {
  server.clock.setTime('2027-01-20T23:30:00-03:00');
  const { driver } = await createCompletedRide(server);
  await createCompletedRide(server, { driver });

  const { days } = await getEarnings(driver, { period: 'week' });

  assert.deepEqual(
    days.filter((day) => day.tripCount === 1).map((day) => day.date),
    ['2027-01-20', '2027-01-21'],
  );
});
