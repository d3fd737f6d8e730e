import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getMinimumPayout } from '@flagfall/rules/payouts.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import fc from 'fast-check';
import { createCity, createOnlineDriver } from '../support/drivers.js';
import {
  getEarnings,
  listPages,
  parseStatement,
  postEntry,
  requestPayout,
  savePayoutMethod,
  setPayoutState,
} from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createStraightTrack } from '../support/tracks.js';
import { createStartedRide, performAction } from '../support/trips.js';

const server = await startSharedTestServer();

// Each history opens with a trip that starts a minute before the named day, so its shift crosses midnight.
const SCENARIOS = [
  {
    name: 'a skipped midnight, without decimals',
    timeZone: 'America/Santiago',
    currency: 'CLP',
    startTime: '2024-09-07T23:59-04:00',
  },
  {
    name: 'a repeated midnight, with three decimals',
    timeZone: 'America/Havana',
    currency: 'KWD',
    startTime: '2024-11-02T23:59-04:00',
  },
  {
    name: 'a 23-hour day at the end of a month',
    timeZone: 'Europe/Madrid',
    currency: 'EUR',
    startTime: '2024-03-30T23:59+01:00',
  },
];

const tripArbitrary = fc.record({
  type: fc.constant('trip'),
  paymentMethod: fc.constantFrom('cash', 'online'),
  durationMin: fc.integer({ min: 2, max: 25 }),
  metresPerMinute: fc.integer({ min: 100, max: 900 }),
});
const stepArbitrary = fc.oneof(
  tripArbitrary,
  fc.record({ type: fc.constant('bonus'), amount: fc.integer({ min: 1, max: 900_000 }) }),
  fc.record({
    type: fc.constant('adjustment'),
    amount: fc.integer({ min: -50_000, max: 50_000 }).filter((amount) => amount !== 0),
  }),
  fc.record({ type: fc.constant('payout'), state: fc.constantFrom('paid', 'failed') }),
  fc.record({ type: fc.constant('pause'), durationMin: fc.integer({ min: 1, max: 1500 }) }),
);
const historyArbitrary = fc
  .tuple(tripArbitrary, fc.array(stepArbitrary, { minLength: 12, maxLength: 20 }))
  .map(([firstTrip, steps]) => [firstTrip, ...steps]);

function sumBy(rows, key) {
  return rows.reduce((sum, row) => sum + (row[key] ?? 0), 0);
}

/** The expected books: records of {date, balance, earnings, onlineMs} changes, dated by Intl. */
function createModel(city) {
  const dateFormat = new Intl.DateTimeFormat('sv', { timeZone: city.timeZone });
  const records = [];
  const addRecord = (changes, time = server.clock.now()) =>
    records.push({ ...changes, date: dateFormat.format(time) });
  return { city, records, addRecord };
}

async function playTrip(driver, model, { paymentMethod, durationMin, metresPerMinute }) {
  const shiftStartMs = server.clock.now().getTime();
  await driver.api.post('/shifts');
  const ride = await createStartedRide(server, { driver, paymentMethod });
  const pings = createStraightTrack({
    startTime: server.clock.now(),
    distanceM: durationMin * metresPerMinute,
    durationMs: durationMin * MINUTE_MS,
  });
  const shiftEndMs = shiftStartMs + (durationMin + 1) * MINUTE_MS;
  server.clock.setTime(shiftEndMs);
  await driver.api.post('/pings', { pings });
  const { finalFare } = await performAction(server, ride, 'complete');
  await driver.api.post('/shifts/end');

  const earnings = finalFare - Math.round(finalFare / 5);
  model.addRecord({
    earnings,
    balance: paymentMethod === 'cash' ? earnings - finalFare : earnings,
  });
  for (let timeMs = shiftStartMs; timeMs < shiftEndMs; timeMs += MINUTE_MS) {
    model.addRecord({ onlineMs: MINUTE_MS }, timeMs);
  }
}

async function playEntry(driver, model, { type, amount }) {
  await postEntry(server, driver, { type, amount });
  model.addRecord({ balance: amount, earnings: type === 'bonus' ? amount : 0 });
}

async function playPayout(driver, model, { state }) {
  const balance = sumBy(model.records, 'balance');
  if (balance < getMinimumPayout(model.city)) {
    await assert.rejects(requestPayout(driver), { code: 'balance_below_minimum' });
    return;
  }
  await setPayoutState(server, await requestPayout(driver), state);
  if (state === 'paid') model.addRecord({ balance: -balance });
}

const STEP_PLAYERS = {
  trip: playTrip,
  bonus: playEntry,
  adjustment: playEntry,
  payout: playPayout,
  pause: (driver, model, { durationMin }) => server.clock.advance(durationMin * MINUTE_MS),
};

async function assertBalanceAgrees(driver, model) {
  const pages = await listPages(driver.api, '/earnings/entries');
  const entries = pages.flatMap((page) => page.entries);
  assert.equal(sumBy(entries, 'amount'), sumBy(model.records, 'balance'));
  assert.equal((await getEarnings(driver)).balance, sumBy(entries, 'amount'));
}

function assertSummaryAgrees({ period, totals, days }, model) {
  const records = model.records.filter(
    ({ date }) => date >= period.startsOn && date <= period.endsOn,
  );
  assert.equal(totals.earnings, sumBy(records, 'earnings'));
  assert.equal(totals.earnings, sumBy(days, 'earnings'));
  assert.equal(totals.onlineMs, sumBy(records, 'onlineMs'));
  for (const day of days) {
    const dayRecords = records.filter(({ date }) => date === day.date);
    assert.equal(day.earnings, sumBy(dayRecords, 'earnings'));
  }
}

function assertStatementAgrees(csv, { period, totals }, model) {
  const parseAmount = (text) => Number(text.replace('.', ''));
  const rows = parseStatement(csv).map((row) => ({
    ...row,
    amount: parseAmount(row.amount),
    balance: parseAmount(row.balance),
  }));
  const earningRows = rows.filter((row) => /^(Trip fare|Commission|Bonus)/.test(row.description));
  const recordsBefore = model.records.filter(({ date }) => date < period.startsOn);
  const recordsThrough = model.records.filter(({ date }) => date <= period.endsOn);

  assert.equal(rows[0].balance, sumBy(recordsBefore, 'balance'));
  assert.equal(rows.at(-1).balance, sumBy(recordsThrough, 'balance'));
  assert.equal(rows.at(-1).balance, rows[0].balance + sumBy(rows, 'amount'));
  assert.equal(sumBy(earningRows, 'amount'), totals.earnings);
}

/** Steps back through every period of `unit` since the driver's registration. */
async function assertPeriodsAgree(driver, model, unit) {
  for (let offset = 0; ; offset++) {
    const params = { period: unit, offset };
    const summary = await getEarnings(driver, params);
    assertSummaryAgrees(summary, model);
    assertStatementAgrees(await driver.api.get('/earnings/statement', { params }), summary, model);
    if (!summary.period.hasEarlier) return;
  }
}

for (const [index, { name, startTime, ...cityFields }] of SCENARIOS.entries()) {
  test(`the balance, totals, chart days and statements agree across ${name}`, async () => {
    const property = fc.asyncProperty(historyArbitrary, async (steps) => {
      server.clock.setTime(startTime);
      const driver = await createOnlineDriver(server, {
        city: await createCity(server, cityFields),
      });
      await savePayoutMethod(driver);
      const model = createModel((await driver.api.get('/me')).city);

      for (const step of steps) await STEP_PLAYERS[step.type](driver, model, step);

      await assertBalanceAgrees(driver, model);
      for (const unit of ['day', 'week', 'month']) await assertPeriodsAgree(driver, model, unit);
    });
    await fc.assert(property, { seed: index + 1, numRuns: 4, unbiased: true, endOnFailure: true });
  });
}
