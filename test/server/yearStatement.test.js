import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { createApprovedDriver } from '../support/drivers.js';
import { correctBill, getYearRows } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createCompletedRide } from '../support/trips.js';

const server = await startSharedTestServer();

test('a year’s statement has each month, and totals the money and the kilometres', async () => {
  const ride = await createCompletedRide(server, { paymentMethod: 'online' });
  await createCompletedRide(server, { driver: ride.driver, paymentMethod: 'cash' });
  server.clock.advance(20 * DAY_MS);
  await correctBill(server, ride, { tip: 2000 });

  const rows = await getYearRows(ride.driver);

  assertProperties(rows[0], { Month: '2027-01', Trips: '2', 'Closing balance': '126.00' });
  assertProperties(rows[1], { Month: '2027-02', 'Opening balance': '126.00', Tips: '20.00' });
  assertProperties(rows[12], {
    Month: 'Total 2027',
    'Km on trips': '20.00',
    Earnings: '356.00',
    'Opening balance': '0.00',
    Commission: '-84.00',
    'Closing balance': '146.00',
  });
});

test('an offset of over 100 years is refused', async () => {
  const driver = await createApprovedDriver(server);

  await assert.rejects(getYearRows(driver, 5000), { code: 'invalid_input' });
});
