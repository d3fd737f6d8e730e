import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  correctBill,
  createPayableDriver,
  listPages,
  postEntry,
  requestPayout,
  savePayoutMethod,
} from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createCompletedRide, performAction } from '../support/trips.js';

const server = await startSharedTestServer();

async function listTransactions(driver, limit) {
  const pages = await listPages(driver.api, '/earnings/transactions', { limit });
  return pages.flatMap((page) => page.transactions);
}

async function getDebtByCause(driver) {
  const { causes } = await driver.api.get('/earnings/debt');
  return Object.fromEntries(causes.map(({ cause, amount }) => [cause, amount]));
}

test('a trip is one transaction, with its entries as lines', async () => {
  const { driver, trip } = await createCompletedRide(server, { paymentMethod: 'cash' });

  const [transaction, ...others] = await listTransactions(driver);

  assert.deepEqual([transaction.trip.id, transaction.amount, others], [trip.id, -4200, []]);
  assert.deepEqual(transaction.lines, [
    { type: 'fare', amount: 21_000 },
    { type: 'commission', amount: -4200 },
    { type: 'cash_kept', amount: -21_000 },
  ]);
});

test('no page size splits, merges or repeats transactions of the same instant', async () => {
  const ride = await createCompletedRide(server, { paymentMethod: 'online' });
  await postEntry(server, ride.driver, { amount: 100 });
  await postEntry(server, ride.driver, { amount: 200 });
  await correctBill(server, ride, { finalFare: 15_000 });

  for (const limit of [1, 2, 3, 4]) {
    const amounts = (await listTransactions(ride.driver, limit)).map(({ amount }) => amount);
    assert.deepEqual(amounts, [-4800, 200, 100, 16_800], `limit ${limit}`);
  }
});

test('a payout’s transaction has its masked account and its transfer reference', async () => {
  const driver = await createPayableDriver(server);
  const { id } = await requestPayout(driver);
  await server.dispatchApi.patch(`/dispatch/payouts/${id}`, { state: 'paid', providerRef: 'TR-7' });

  const [{ payout }] = await listTransactions(driver);

  assert.deepEqual(payout, { kind: 'bank', accountRef: '•••• 4821', providerRef: 'TR-7' });
});

test('a debt is split by cause, and a credit repays the oldest part', async () => {
  const { driver } = await createCompletedRide(server, { paymentMethod: 'cash' });
  await postEntry(server, driver, { type: 'adjustment', amount: -5000 });
  await postEntry(server, driver, { amount: 1000 });

  assert.deepEqual(await getDebtByCause(driver), { cash_commission: 3200, adjustment: 5000 });
});

test('the commission of an unpaid trip is its own cause', async () => {
  const ride = await createCompletedRide(server, { paymentMethod: 'cash' });
  await performAction(server, ride, 'report-unpaid');

  assert.deepEqual(await getDebtByCause(ride.driver), { unpaid_commission: 4200 });
});

test('a trip that was written off is not a cause', async () => {
  const { driver } = await createCompletedRide(server, { paymentMethod: 'cash' });
  const ride = await createCompletedRide(server, { driver, paymentMethod: 'cash' });
  await performAction(server, ride, 'report-unpaid');
  await correctBill(server, ride, { finalFare: 0 });

  assert.deepEqual(await getDebtByCause(driver), { cash_commission: 4200 });
});

test('a fare that is lowered after its payout is owed as a correction', async () => {
  const ride = await createCompletedRide(server, { paymentMethod: 'online' });
  await postEntry(server, ride.driver, { amount: 50_000 });
  await savePayoutMethod(ride.driver);
  await requestPayout(ride.driver);
  await correctBill(server, ride, { finalFare: 15_000 });

  assert.deepEqual(await getDebtByCause(ride.driver), { correction: 4800 });
});
