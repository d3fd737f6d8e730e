import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createApprovedDriver } from '../support/drivers.js';
import {
  BANK_ACCOUNT,
  createPayableDriver,
  getBalance,
  getEarnings,
  postEntry,
  requestPayout,
  savePayoutMethod,
  setPayoutState,
} from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';

const server = await startSharedTestServer();

async function listDispatchPayouts(driver) {
  const params = { driverId: driver.id };
  return (await server.dispatchApi.get('/dispatch/payouts', { params })).payouts;
}

test('a payout takes the whole balance, from exactly the minimum', async () => {
  const driver = await createPayableDriver(server, 50_000);

  const { state, amount } = await requestPayout(driver);

  assert.deepEqual([state, amount, await getBalance(driver)], ['requested', 50_000, 0]);
});

test('a balance one cent below the minimum is refused with the minimum named', async () => {
  await assert.rejects(requestPayout(await createPayableDriver(server, 49_999)), {
    code: 'balance_below_minimum',
    message: 'The minimum payout is $500.',
  });
});

test('a payout without a saved method is refused', async () => {
  const driver = await createApprovedDriver(server);
  await postEntry(server, driver, { amount: 60_000 });

  await assert.rejects(requestPayout(driver), { code: 'payout_method_missing' });
});

test('ten requests at once make one payout', async () => {
  const driver = await createPayableDriver(server);

  const results = await Promise.allSettled(Array.from({ length: 10 }, () => requestPayout(driver)));

  assert.equal(results.filter(({ reason }) => reason?.code === 'payout_pending').length, 9);
  assert.equal((await listDispatchPayouts(driver)).length, 1);
  assert.equal(await getBalance(driver), 0);
});

test('a repeated action id returns the same payout', async () => {
  const driver = await createPayableDriver(server);
  const actionId = randomUUID();

  assert.deepEqual(await requestPayout(driver, actionId), await requestPayout(driver, actionId));
});

test('a second payout waits until the first is settled', async () => {
  const driver = await createPayableDriver(server);
  const payout = await setPayoutState(server, await requestPayout(driver), 'processing');
  await postEntry(server, driver, { amount: 70_000 });
  await assert.rejects(requestPayout(driver), { code: 'payout_pending' });

  await setPayoutState(server, payout, 'paid');

  assert.equal((await requestPayout(driver)).amount, 70_000);
});

test('a failure reported twice at once refunds and notifies once', async () => {
  const driver = await createPayableDriver(server, 60_000);
  const payout = await requestPayout(driver);

  await Promise.all([1, 2].map(() => setPayoutState(server, payout, 'failed')));

  const { notifications } = await driver.api.get('/notifications');
  assert.equal(notifications.filter(({ refId }) => refId === payout.id).length, 1);
  assert.equal(await getBalance(driver), 60_000);
});

for (const [settledState, laterState] of [
  ['paid', 'failed'],
  ['failed', 'paid'],
]) {
  test(`a ${settledState} payout cannot become ${laterState}`, async () => {
    const payout = await requestPayout(await createPayableDriver(server));
    await setPayoutState(server, payout, settledState);

    await assert.rejects(setPayoutState(server, payout, laterState), { code: 'payout_settled' });
  });
}

test('the driver sees only the masked account', async () => {
  const driver = await createPayableDriver(server);
  const payout = await requestPayout(driver);

  const { payoutMethod, pendingPayout } = await getEarnings(driver);
  const { payouts } = await driver.api.get('/payouts');

  for (const record of [payout, payoutMethod, pendingPayout, payouts[0]]) {
    assert.equal(record.accountRef, '•••• 4821');
    assert.equal(record.encryptedAccountRef, undefined);
  }
});

test('dispatch pays the account of the request, also after the method has changed', async () => {
  const driver = await createPayableDriver(server);
  await requestPayout(driver);

  await savePayoutMethod(driver, { kind: 'wallet', accountRef: 'ana@wallet' });

  const [{ kind, accountRef }] = await listDispatchPayouts(driver);
  assert.deepEqual([kind, accountRef], ['bank', BANK_ACCOUNT.accountRef]);
});

test('a wrong password leaves the method unchanged', async () => {
  const driver = await createPayableDriver(server);

  const change = savePayoutMethod(driver, { accountRef: '99999999', password: 'not the password' });

  await assert.rejects(change, { code: 'wrong_password' });
  assert.equal((await getEarnings(driver)).payoutMethod.accountRef, '•••• 4821');
});

test('a driver’s list holds no payout of another driver', async () => {
  await requestPayout(await createPayableDriver(server));
  const driver = await createApprovedDriver(server);

  assert.deepEqual((await driver.api.get('/payouts')).payouts, []);
});

test('a payout is refused when the balance is no longer the amount that was confirmed', async () => {
  const driver = await createPayableDriver(server, 70_000);

  await assert.rejects(driver.api.post('/payouts', { actionId: randomUUID(), amount: 60_000 }), {
    code: 'balance_changed',
  });

  assert.equal(await getBalance(driver), 70_000);
});
