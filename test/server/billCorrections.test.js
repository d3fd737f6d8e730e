import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import {
  correctBill,
  getBalance,
  getEarnings,
  listEntries,
  parseStatement,
  postEntry,
  recordPayment,
} from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import {
  createArrivedRide,
  createCompletedRide,
  createStartedRide,
  getDispatchView,
  performAction,
} from '../support/trips.js';

const server = await startSharedTestServer();
const TOLL = { kind: 'toll', amount: 4200 };

async function createReportedRide(reportType) {
  const ride = await createCompletedRide(server);
  await performAction(server, ride, reportType);
  return ride;
}

async function getBooks({ driver }) {
  const { balance, totals } = await getEarnings(driver, { period: 'month' });
  return { balance, earnings: totals.earnings };
}

test('a fare that is reported unpaid earns nothing, and its commission stands', async () => {
  const ride = await createReportedRide('report-unpaid');

  assert.deepEqual(await getBooks(ride), { balance: -4200, earnings: -4200 });
});

test('writing off an unpaid fare returns its commission', async () => {
  const ride = await createReportedRide('report-unpaid');

  await correctBill(server, ride, { finalFare: 0 });

  assert.deepEqual(await getBooks(ride), { balance: 0, earnings: 0 });
});

test('a write-off clears the waiting fee and the extras, unless they are given', async () => {
  const ride = await createCompletedRide(server);
  await correctBill(server, ride, { waitingFee: 1200, extras: [TOLL] });

  const trip = await correctBill(server, ride, { finalFare: 0, extras: [TOLL] });

  assertProperties(trip, { waitingFee: 0, amountDue: 4200 });
});

test('a cash trip that is written off no longer asks for its cash', async () => {
  const ride = await createCompletedRide(server);

  await correctBill(server, ride, { finalFare: 0 });

  assert.equal((await ride.driver.api.get('/me')).trip, null);
});

for (const [receivedBy, balance] of [
  ['network', 16_800],
  ['driver', -4200],
]) {
  test(`a late payment to the ${receivedBy} leaves a balance of ${balance}`, async () => {
    const ride = await createReportedRide('report-unpaid');

    await recordPayment(server, ride, { receivedBy });

    assert.deepEqual(await getBooks(ride), { balance, earnings: 16_800 });
  });
}

test('a late payment closes the trip’s unpaid flag', async () => {
  const ride = await createReportedRide('report-unpaid');

  await performAction(server, ride, 'collect-cash');

  const { flags } = await getDispatchView(server, ride.trip);
  assertProperties(flags[0], { reason: 'unpaid', answer: 'The fare has been paid.' });
});

test('a write-off closes the unpaid flag of a trip that a suspension ended', async () => {
  const ride = await createStartedRide(server);
  await server.dispatchApi.patch(`/dispatch/drivers/${ride.driver.id}`, { status: 'suspended' });

  await correctBill(server, ride, { finalFare: 0 });

  const { flags } = await getDispatchView(server, ride.trip);
  assertProperties(flags[0], { reason: 'unpaid', answer: 'The fare was written off.' });
});

async function listFlagAnswers({ trip }) {
  return (await getDispatchView(server, trip)).flags.map(({ reason, answer }) => [reason, answer]);
}

test('an unpaid trip is flagged again when its write-off is undone', async () => {
  const ride = await createReportedRide('report-unpaid');
  await correctBill(server, ride, { finalFare: 0 });
  server.clock.advance(MINUTE_MS);

  await correctBill(server, ride, { finalFare: 21_000 });

  assert.deepEqual((await listFlagAnswers(ride)).at(-1), ['unpaid', null]);
});

test('an unpaid report that was queued during a write-off leaves no open flag', async () => {
  const ride = await createCompletedRide(server);
  await correctBill(server, ride, { finalFare: 0 });

  await performAction(server, ride, 'report-unpaid');

  assert.deepEqual(await listFlagAnswers(ride), [['unpaid', 'The fare was written off.']]);
});

test('a late payment without receivedBy is refused', async () => {
  const ride = await createReportedRide('report-unpaid');

  await assert.rejects(recordPayment(server, ride), { code: 'invalid_input' });
});

test('a payment to the network is refused once the driver has confirmed the cash', async () => {
  const ride = await createReportedRide('collect-cash');

  await assert.rejects(recordPayment(server, ride, { receivedBy: 'network' }), {
    message: /cashKept/,
  });
});

const BALANCE_CASES = [
  ['a collected fare that is lowered', 'collect-cash', { finalFare: 15_000 }, -9000],
  ['a refund in cash', 'collect-cash', { finalFare: 15_000, cashKept: 15_000 }, -3000],
  ['an unpaid fare that is lowered', 'report-unpaid', { finalFare: 15_000 }, -3000],
];

for (const [name, reportType, amounts, expectedBalance] of BALANCE_CASES) {
  test(`${name} leaves a balance of ${expectedBalance}`, async () => {
    const ride = await createReportedRide(reportType);

    await correctBill(server, ride, amounts);

    assert.equal(await getBalance(ride.driver), expectedBalance);
  });
}

test('unconfirmed cash follows a correction', async () => {
  const ride = await createCompletedRide(server);

  const trip = await correctBill(server, ride, { waitingFee: 1200, extras: [TOLL] });

  assertProperties(trip, { amountDue: 26_400, cashKept: 26_400, commission: 4200 });
});

test('extras move the balance but are not earnings, and a tip is both', async () => {
  const ride = await createCompletedRide(server, { paymentMethod: 'online' });

  await correctBill(server, ride, { waitingFee: 1200, extras: [TOLL], tip: 1000 });

  assert.deepEqual(await getBooks(ride), { balance: 23_200, earnings: 19_000 });
});

test('a cancellation fee is credited without commission', async () => {
  const ride = await createArrivedRide(server);
  await server.dispatchApi.post(`/dispatch/trips/${ride.trip.id}/cancel`);

  await correctBill(server, ride, { cancellationFee: 4000 });

  assert.deepEqual(await getBooks(ride), { balance: 4000, earnings: 4000 });
});

test('a repeated correction changes nothing', async () => {
  const ride = await createCompletedRide(server);
  const correction = { finalFare: 15_000, extras: [TOLL], cashKept: 10_000, note: 'Detour' };
  const trip = await correctBill(server, ride, correction);

  assert.deepEqual(await correctBill(server, ride, correction), trip);
});

test('the driver is told what changed and why', async () => {
  const ride = await createCompletedRide(server);

  await correctBill(server, ride, { finalFare: 15_000, note: 'A detour was refunded.' });

  const [notification] = (await ride.driver.api.get('/notifications')).notifications;
  assert.equal(notification.body, 'Fare: from $210 to $150\nA detour was refunded.');
});

test('a corrected trip counts once', async () => {
  const ride = await createCompletedRide(server);

  await correctBill(server, ride, { finalFare: 25_000 });

  assert.equal((await getEarnings(ride.driver, { period: 'month' })).totals.tripCount, 1);
});

test('a negative bonus takes one back from the earnings', async () => {
  const ride = await createArrivedRide(server);
  await postEntry(server, ride.driver, { amount: 50_000 });

  await postEntry(server, ride.driver, { amount: -50_000 });

  assert.deepEqual(await getBooks(ride), { balance: 0, earnings: 0 });
});

test('the bill of a trip in progress cannot be corrected', async () => {
  const ride = await createStartedRide(server);

  await assert.rejects(correctBill(server, ride, { tip: 1000 }), { code: 'wrong_stage' });
});

for (const amounts of [{ finalFare: -1 }, { cancellationFee: 1 }, { cashKept: 1 }, { fare: 0 }]) {
  test(`${JSON.stringify(amounts)} is refused on an unpaid trip, and posts nothing`, async () => {
    const ride = await createReportedRide('report-unpaid');
    const entries = await listEntries(ride.driver);

    await assert.rejects(correctBill(server, ride, amounts), { code: 'invalid_input' });

    assert.deepEqual(await listEntries(ride.driver), entries);
  });
}

test('a correction is dated now, so a closed month’s statement stays the same', async () => {
  const ride = await createReportedRide('collect-cash');
  const getStatement = (offset) =>
    ride.driver.api.get('/earnings/statement', { params: { period: 'month', offset } });
  const closedStatement = await getStatement(0);
  server.clock.advance(30 * DAY_MS);

  await correctBill(server, ride, { finalFare: 15_000, note: 'Detour' });

  assert.equal(await getStatement(1), closedStatement);
  assert.deepEqual(
    parseStatement(await getStatement(0))
      .slice(1, -1)
      .map(({ description, note, amount }) => [description, note, amount]),
    [
      ['Fare corrected', 'Detour', '-60.00'],
      ['Commission corrected', 'Detour', '12.00'],
    ],
  );
});
