import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getTripProceeds } from '@flagfall/rules/entries.js';
import { sumAmounts } from '@flagfall/rules/money.js';
import { DAY_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import fc from 'fast-check';
import { createCity, createOnlineDriver } from '../support/drivers.js';
import {
  correctBill,
  getBalance,
  recordPayment,
  requestPayout,
  savePayoutMethod,
  setPayoutState,
} from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createStraightTrack, ORIGIN } from '../support/tracks.js';
import {
  createAssignedRide,
  getDispatchView,
  getWrongPin,
  performAction,
} from '../support/trips.js';
import { assertReportsAgree, getMonthReports } from './support/monthReports.js';

const server = await startSharedTestServer();
const SEED = Number(process.env.BILL_SEED ?? 1);

const CITY_OPTIONS = {
  fees: { waitPerMin: 200, cancellation: 4000, maxExtras: 10_000 },
  commissionPercent: 17.5,
  minimumPayout: 100,
};
const TOLL = { kind: 'toll', amount: 4200 };
const TRACK = { distanceM: 3000, durationMs: 6 * MINUTE_MS };

const postToTrip = ({ trip }, action, body) =>
  server.dispatchApi.post(`/dispatch/trips/${trip.id}/${action}`, body);

function ignoreRefusal(error) {
  if (![400, 403, 409].includes(error.status)) throw error;
}

async function sendQueuedRequests({ queuedRequests }, count = Infinity) {
  for (const send of queuedRequests.splice(0, count)) await send().catch(ignoreRefusal);
}

const STEP_REQUESTS = {
  sync: (ride) => sendQueuedRequests(ride, 3),
  cancel: (ride) => postToTrip(ride, 'cancel', { cancelledBy: 'passenger' }),
  complete: (ride) => postToTrip(ride, 'complete'),
  correction: (ride, { field, amount }) => correctBill(server, ride, { [field]: amount }),
  writeOff: (ride) => correctBill(server, ride, { finalFare: 0 }),
  payment: (ride, { receivedBy }) => recordPayment(server, ride, { receivedBy }),
  payout: async ({ driver }, { state }) =>
    setPayoutState(server, await requestPayout(driver), state),
};

const stepArbitrary = fc.record({
  type: fc.constantFrom(...Object.keys(STEP_REQUESTS)),
  delayDays: fc.constantFrom(0, 0, 1, 16),
  field: fc.constantFrom('finalFare', 'extras', 'cancellationFee', 'tip', 'cashKept'),
  amount: fc.nat(40_000),
  receivedBy: fc.constantFrom('driver', 'network'),
  state: fc.constantFrom('paid', 'failed'),
});
const planArbitrary = fc.record({
  paymentMethod: fc.constantFrom('cash', 'cash', 'online'),
  ending: fc.constantFrom('complete', 'complete', 'abandon', 'no_show'),
  cashReport: fc.constantFrom('collect-cash', 'report-unpaid'),
  stepsWithoutSignal: fc.array(stepArbitrary, { minLength: 2, maxLength: 4 }),
  stepsAfterSync: fc.array(stepArbitrary, { minLength: 2, maxLength: 4 }),
});

/** Resolves to a ride whose phone lost signal after accepting, with its `queuedRequests`. */
async function driveWithoutSignal(driver, { paymentMethod, ending, cashReport }) {
  await driver.api.post('/shifts');
  const ride = await createAssignedRide(server, { driver, paymentMethod });
  const queuedRequests = [];
  function queueAction(type, fields) {
    const body = { ...fields, at: server.clock.now() };
    queuedRequests.push(() => performAction(server, ride, type, body));
  }

  queueAction('arrive', ORIGIN);
  queueAction('set-extras', { extras: [TOLL] });
  server.clock.advance(8 * MINUTE_MS);
  if (ending === 'no_show') {
    queueAction('cancel', { reason: ending, ...ORIGIN });
  } else {
    queueAction('start', { pin: ending === 'abandon' ? getWrongPin(ride.trip) : ride.trip.pin });
    const pings = createStraightTrack({ ...TRACK, startTime: server.clock.now() });
    queuedRequests.push(() => driver.api.post('/pings', { pings }));
    server.clock.advance(TRACK.durationMs);
    queueAction(ending);
    queueAction(cashReport);
  }
  return { ...ride, queuedRequests };
}

/** Adds the reports of each month that closes meanwhile to `closedMonths`, which begins in January. */
async function playSteps(ride, steps, closedMonths) {
  for (const step of steps) {
    server.clock.advance(step.delayDays * DAY_MS);
    if (server.clock.now().getUTCMonth() > closedMonths.length) {
      closedMonths.push(await getMonthReports(server, ride.driver, 1));
    }
    await STEP_REQUESTS[step.type](ride, step).catch(ignoreRefusal);
  }
}

async function assertBalanceEqualsBills(driver, rides) {
  const views = await Promise.all(rides.map(({ trip }) => getDispatchView(server, trip)));
  const proceeds = views.reduce((sum, { trip }) => sum + getTripProceeds(trip).balance, 0);
  const { payouts } = await driver.api.get('/payouts');
  const paidAmount = sumAmounts(payouts.filter(({ state }) => state === 'paid'));
  assert.equal(await getBalance(driver), proceeds - paidAmount);
}

async function assertMonthsJoin(driver, closedMonths) {
  let closingBalance = await getBalance(driver);
  for (let offset = 0; offset <= closedMonths.length; offset++) {
    const reports = await getMonthReports(server, driver, offset);
    if (offset > 0) assert.deepEqual(reports, closedMonths.at(-offset));
    assertReportsAgree(reports);
    assert.equal(reports.closingBalance, closingBalance);
    closingBalance = reports.openingBalance;
  }
}

test(`reports agree and closed months stay the same after late syncs, with seed ${SEED}`, async () => {
  const plansArbitrary = fc.array(planArbitrary, { minLength: 2, maxLength: 2 });
  const property = fc.asyncProperty(plansArbitrary, async (plans) => {
    server.clock.setTime('2027-01-31T12:00-03:00');
    const city = await createCity(server, CITY_OPTIONS);
    const driver = await createOnlineDriver(server, { city });
    await savePayoutMethod(driver);
    const rides = [];
    const closedMonths = [];

    for (const plan of plans) {
      const ride = await driveWithoutSignal(driver, plan);
      await playSteps(ride, plan.stepsWithoutSignal, closedMonths);
      await sendQueuedRequests(ride);
      await driver.api.post('/shifts/end');
      await playSteps(ride, plan.stepsAfterSync, closedMonths);
      rides.push(ride);
    }

    await assertBalanceEqualsBills(driver, rides);
    await assertMonthsJoin(driver, closedMonths);
  });
  await fc.assert(property, { seed: SEED, numRuns: 5, unbiased: true, endOnFailure: true });
});
