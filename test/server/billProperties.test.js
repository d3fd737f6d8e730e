import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getEntryTotals } from '@flagfall/rules/entries.js';
import { sumAmounts } from '@flagfall/rules/money.js';
import { DAY_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import fc from 'fast-check';
import { createOnlineDriver } from '../support/drivers.js';
import {
  correctBill,
  getEarnings,
  listEntries,
  parseStatement,
  recordPayment,
} from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createStraightTrack } from '../support/tracks.js';
import { createArrivedRide, getDispatchView, performAction } from '../support/trips.js';
import { applyModelStep, createModelTrip, getModelProceeds } from './support/billModel.js';

const server = await startSharedTestServer();
const SEED = Number(process.env.BILL_SEED ?? 1);
const TRIP_COUNT = 4;

const amountArbitrary = fc.oneof(fc.constant(0), fc.nat(40_000), fc.nat(40_000));
const correctionArbitrary = fc
  .uniqueArray(
    fc.constantFrom('finalFare', 'waitingFee', 'extras', 'cancellationFee', 'tip', 'cashKept'),
    { minLength: 1, maxLength: 2 },
  )
  .chain((fields) =>
    fc.record(Object.fromEntries(fields.map((field) => [field, amountArbitrary]))),
  );
const stepArbitrary = fc.record({
  type: fc.constantFrom('bill', 'bill', 'unpaid', 'unpaid', 'cash', 'payment', 'complete', 'rate'),
  tripIndex: fc.nat(TRIP_COUNT - 1),
  delayDays: fc.nat(2),
  correction: correctionArbitrary,
  receivedBy: fc.constantFrom('driver', 'network', undefined),
});
const tripArbitrary = fc.record({
  paymentMethod: fc.constantFrom('cash', 'cash', 'online'),
  isCancelled: fc.constantFrom(false, false, true),
  durationMin: fc.integer({ min: 1, max: 8 }),
});

const postToTrip = ({ trip }, action, body) =>
  server.dispatchApi.post(`/dispatch/trips/${trip.id}/${action}`, body);

const STEP_REQUESTS = {
  bill: (ride, { correction }) => correctBill(server, ride, correction),
  unpaid: (ride) => performAction(server, ride, 'report-unpaid'),
  cash: (ride) => performAction(server, ride, 'collect-cash'),
  payment: (ride, { receivedBy }) => recordPayment(server, ride, { receivedBy }),
  complete: (ride) => postToTrip(ride, 'complete'),
  rate: (ride) => postToTrip(ride, 'rating', { rating: 5 }),
};

/** The model leaves a trip as it is where the server must refuse. */
function ignoreRefusal(error) {
  if (error.status !== 400 && error.status !== 409) throw error;
}

async function driveTrip(driver, { paymentMethod, isCancelled, durationMin }) {
  const ride = await createArrivedRide(server, { driver, paymentMethod });
  if (isCancelled) await postToTrip(ride, 'cancel');
  await performAction(server, ride, 'start', { pin: ride.trip.pin }).catch(ignoreRefusal);
  const track = { distanceM: durationMin * 470, durationMs: durationMin * MINUTE_MS };
  const pings = createStraightTrack({ ...track, startTime: server.clock.now() });
  server.clock.advance(track.durationMs);
  await driver.api.post('/pings', { pings });
  await performAction(server, ride, 'complete').catch(ignoreRefusal);
  return { ...ride, model: createModelTrip((await getDispatchView(server, ride.trip)).trip) };
}

async function assertEntriesEqualBill(ride, entries) {
  const { trip } = await getDispatchView(server, ride.trip);
  const tripEntries = entries.filter(({ tripId }) => tripId === trip.id);
  for (const [type, total] of Object.entries(getEntryTotals(trip))) {
    assert.equal(sumAmounts(tripEntries.filter((entry) => entry.type === type)), total, type);
  }
  assert.equal(sumAmounts(trip.fareLines), trip.finalFare ?? 0);
  assert.equal(trip.amountDue, getModelProceeds(ride.model).amountDue);
  assert.equal(sumAmounts(tripEntries), getModelProceeds(ride.model).balance);
}

/** Adds up every month since the driver's registration, and checks that the statements join up. */
async function sumMonths(driver) {
  const parseAmount = (text) => Number(text.replace('.', ''));
  const { balance } = await getEarnings(driver);
  const books = { balance, earnings: 0, tripCount: 0 };
  let closingBalance = balance;
  for (let offset = 0; ; offset++) {
    const params = { period: 'month', offset };
    const { period, totals } = await getEarnings(driver, params);
    const rows = parseStatement(await driver.api.get('/earnings/statement', { params }));
    assert.equal(parseAmount(rows.at(-1).balance), closingBalance);
    closingBalance = parseAmount(rows[0].balance);
    books.earnings += totals.earnings;
    books.tripCount += totals.tripCount;
    if (!period.hasEarlier) return books;
  }
}

test(`entries, earnings, balance and statements follow random bills, with seed ${SEED}`, async () => {
  const tripsArbitrary = fc.array(tripArbitrary, { minLength: TRIP_COUNT, maxLength: TRIP_COUNT });
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 40 });
  const property = fc.asyncProperty(tripsArbitrary, stepsArbitrary, async (trips, steps) => {
    const driver = await createOnlineDriver(server);
    const rides = [];
    for (const trip of trips) rides.push(await driveTrip(driver, trip));

    for (const step of steps) {
      const ride = rides[step.tripIndex];
      server.clock.advance(step.delayDays * DAY_MS);
      await STEP_REQUESTS[step.type](ride, step).catch(ignoreRefusal);
      applyModelStep(ride.model, step);
    }

    const entries = await listEntries(driver);
    for (const ride of rides) await assertEntriesEqualBill(ride, entries);
    const sumProceeds = (key) =>
      rides.reduce((sum, { model }) => sum + getModelProceeds(model)[key], 0);
    assert.deepEqual(await sumMonths(driver), {
      balance: sumProceeds('balance'),
      earnings: sumProceeds('earnings'),
      tripCount: rides.filter(({ model }) => model.isCompleted).length,
    });
  });
  await fc.assert(property, { seed: SEED, numRuns: 10, unbiased: true, endOnFailure: true });
});
