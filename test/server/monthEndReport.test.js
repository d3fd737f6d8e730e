import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ENTRY_TYPES } from '@flagfall/rules/entries.js';
import { sumAmounts } from '@flagfall/rules/money.js';
import { runDispatch } from '../operation/support/commandLine.js';
import { assertProperties } from '../support/assertProperties.js';
import { createApprovedDriver, createCity } from '../support/drivers.js';
import {
  correctBill,
  createPayableDriver,
  listEntries,
  postEntry,
  requestPayout,
} from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createAssignedRide, createCompletedRide, performAction } from '../support/trips.js';

const server = await startSharedTestServer();

function getReport(params, suffix = '') {
  return server.dispatchApi.get(`/dispatch/reports/month-end${suffix}`, { params });
}

function advanceClockTo(time) {
  server.clock.advance(new Date(time) - server.clock.now());
}

/** Posts every type of entry in January, and a correction in February. */
async function seedLedger() {
  const cashRide = await createCompletedRide(server, { paymentMethod: 'cash' });
  await performAction(server, cashRide, 'collect-cash');
  const onlineRide = await createCompletedRide(server, { paymentMethod: 'online' });
  await correctBill(server, onlineRide, { waitingFee: 1200, extras: 4200, tip: 2000 });
  const cancelledRide = await createAssignedRide(server);
  await performAction(server, cancelledRide, 'cancel', { reason: 'unsafe' });
  await correctBill(server, cancelledRide, { cancellationFee: 4000 });
  const paidDriver = await createPayableDriver(server);
  await requestPayout(paidDriver);
  const tokyo = await createCity(server, { currency: 'JPY', timeZone: 'Asia/Tokyo' });
  const tokyoDriver = await createApprovedDriver(server, { city: tokyo });
  await postEntry(server, tokyoDriver, { amount: 700 });
  await createApprovedDriver(server, { city: tokyo });

  // It is still January in Montevideo, and already February in Tokyo and in UTC.
  advanceClockTo('2027-02-01T02:59:00Z');
  await postEntry(server, paidDriver, { type: 'adjustment', amount: -350 });
  await postEntry(server, tokyoDriver, { type: 'adjustment', amount: -900 });
  const pesoDrivers = [cashRide.driver, onlineRide.driver, cancelledRide.driver, paidDriver];
  const januaryEntries = (await Promise.all(pesoDrivers.map(listEntries))).flat();

  advanceClockTo('2027-02-01T03:00:00Z');
  await correctBill(server, onlineRide, { finalFare: 15_000 });
  return { januaryEntries, tokyo, tokyoDriver };
}

const { januaryEntries, tokyo, tokyoDriver } = await seedLedger();

async function getPesoTotals(month) {
  return (await getReport({ month })).totals.find(({ currency }) => currency === 'UYU');
}

test('the totals of a currency equal the ledger', async () => {
  const sumType = (type) => sumAmounts(januaryEntries.filter((entry) => entry.type === type));
  for (const type of ENTRY_TYPES) assert.notEqual(sumType(type), 0, `no ${type} was seeded`);

  assert.deepEqual(await getPesoTotals('2027-01'), {
    currency: 'UYU',
    openingBalance: 0,
    fares: sumType('fare'),
    waitingFees: sumType('waiting_fee'),
    cancellationFees: sumType('cancellation_fee'),
    tips: sumType('tip'),
    bonuses: sumType('bonus'),
    commission: sumType('commission'),
    extras: sumType('extras'),
    cashKept: sumType('cash_kept'),
    adjustments: sumType('adjustment'),
    payouts: sumType('payout'),
    closingBalance: sumAmounts(januaryEntries),
  });
});

test('a month opens at the closing balance before it, and holds the later correction', async () => {
  const openingBalance = sumAmounts(januaryEntries);

  assertProperties(await getPesoTotals('2027-02'), {
    openingBalance,
    fares: -6000,
    commission: 1200,
    closingBalance: openingBalance - 4800,
  });
});

test('a driver is listed for a balance without entries, and not without either', async () => {
  const { drivers } = await getReport({ month: '2027-03', city: tokyo });

  assert.deepEqual(
    drivers.map(({ driverId, closingBalance }) => [driverId, closingBalance]),
    [[tokyoDriver.id, -200]],
  );
});

test('the CSV has each currency’s total with its own decimals', async () => {
  const csv = await getReport({ month: '2027-02' }, '/csv');

  assert.match(csv, /^Total,,,JPY,700,0,0,0,0,0,0,0,0,-900,0,-200\r$/m);
  assert.match(csv, /^Total,,,UYU,236\.50,-60\.00,.*,188\.50\r$/m);
});

test('an unknown city or a malformed month is refused', async () => {
  await assert.rejects(getReport({ month: '2027-01', city: 'atlantis' }), {
    code: 'invalid_input',
  });
  await assert.rejects(getReport({ month: '2027-13' }), { code: 'invalid_input' });
});

test('`reports month-end` prints a table that ends with the totals', async () => {
  const { stdout } = await runDispatch(server, `reports month-end 2027-02 --city ${tokyo}`);

  assert.match(
    stdout,
    /^Driver .* Closing balance\n.* Ana Torres .*\nTotal .* JPY +700 .* -200\n$/,
  );
});

test('`reports month-end --csv` prints the file', async () => {
  const { stdout } = await runDispatch(server, `reports month-end 2027-02 --city ${tokyo} --csv`);

  assert.match(stdout, /^\ufeffDriver,Name,.*\r\n.*,Ana Torres,.*\r\nTotal,,,JPY,700,.*,-200\r\n$/);
});
