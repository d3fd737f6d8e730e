import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { createTokenClient } from '@flagfall/dev/apiClient.js';
import { calculateCommission } from '@flagfall/rules/fare.js';
import { MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import fc from 'fast-check';
import { assertProperties } from '../support/assertProperties.js';
import { startRestartableServer } from '../support/restartableServer.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import { getDispatchView, getWrongPin } from '../support/trips.js';
import { FAULTS } from './support/faultyNetwork.js';
import { createOnlinePhone, offerTrip } from './support/phones.js';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const TRIP_COUNT = Number(process.env.FAULT_TRIP_COUNT ?? 200);

/** Yields one of `values` once in `period` samples, and otherwise null. */
function createRareArbitrary(period, values) {
  const arbitrary = fc.constantFrom(...values);
  return fc.oneof({ weight: period - 1, arbitrary: fc.constant(null) }, { weight: 1, arbitrary });
}

const DISRUPTIONS = [
  (phone) => phone.network.setSignal(false),
  (phone) => phone.network.setSignal(true),
  (phone) => phone.restartApp(),
];

const planArbitrary = fc.record({
  paymentMethod: fc.constantFrom('cash', 'online'),
  isPinMistyped: createRareArbitrary(10, [true]),
  legs: fc.array(
    fc.record({
      speedMps: fc.integer({ min: 0, max: 25 }),
      durationMs: fc.integer({ min: 20 * SECOND_MS, max: 4 * MINUTE_MS }),
      gapMs: fc.integer({ min: 0, max: 40 * SECOND_MS }),
    }),
    { minLength: 1, maxLength: 2 },
  ),
  // How many turns of the event loop the app survives after the tap on Complete.
  killDelayTurns: createRareArbitrary(6, [0, 1, 2, 3, 5, 20]),
  syncDelayMs: fc.integer({ min: 0, max: 5 * MINUTE_MS }),
  disruptions: fc.infiniteStream(createRareArbitrary(4, DISRUPTIONS)),
  faults: fc.infiniteStream(createRareArbitrary(3, Object.values(FAULTS))),
});

async function driveLeg(phone, { speedMps, durationMs, gapMs }) {
  await phone.driveEast({ distanceM: (speedMps * durationMs) / SECOND_MS, durationMs });
  phone.server.clock.advance(gapMs);
  phone.position = offsetPosition(phone.position, { northM: (speedMps * gapMs) / SECOND_MS });
}

async function startTrip(phone, trip, { isPinMistyped }) {
  if (isPinMistyped) phone.network.setSignal(false);
  const tap = phone.actions.startTrip(isPinMistyped ? getWrongPin(trip) : trip.pin);
  // Retrying at once stands for the time that the backoff would take.
  while (phone.state.trip.status === 'arrived') {
    await phone.session.actionQueue.flushOutbox();
    await Promise.race([tap, waitForNextTurn()]);
  }
}

async function completeTrip(phone, { killDelayTurns }) {
  if (killDelayTurns !== null) {
    phone.actions.completeTrip();
    for (let turn = 0; turn < killDelayTurns; turn++) await waitForNextTurn();
    await phone.restartApp();
  }
  await phone.actions.completeTrip();
}

/** Takes an accepted trip to its summary under faults, and returns the trip that the phone shows. */
async function driveTrip(phone, trip, plan) {
  const injectFault = () => plan.disruptions.next().value?.(phone);
  phone.network.pickFault = () => plan.faults.next().value;
  phone.server.clock.advance(3 * SECOND_MS);
  await phone.actions.arriveAtPickup();
  await injectFault();
  await startTrip(phone, trip, plan);
  for (const leg of plan.legs) {
    await driveLeg(phone, leg);
    await injectFault();
  }
  if (plan.restartsServer) await phone.server.restart();
  await completeTrip(phone, plan);
  const shownTrip = phone.state.trip;
  await injectFault();
  await phone.actions.confirmCash();
  await phone.session.actionQueue.flushOutbox();
  await injectFault();
  phone.network.pickFault = () => null;
  return shownTrip;
}

/** Runs one trip from its booking until it is synchronized, and returns what the phone showed. */
async function runTrip(phone, plan) {
  const trip = await offerTrip(phone, { paymentMethod: plan.paymentMethod });
  phone.session.offers.acceptOffer(phone.state.offer.id);
  await phone.waitForState((state) => state.trip?.id === trip.id);
  const shownTrip = await driveTrip(phone, trip, plan);

  phone.server.clock.advance(15 * SECOND_MS + plan.syncDelayMs);
  if (plan.isPinMistyped) {
    await phone.synchronize();
    await phone.actions.correctPin(trip.pin);
  }
  await phone.actions.dismissTrip();
  phone.position = ORIGIN;
  await phone.deliverCurrentFix();
  await phone.synchronize();
  return shownTrip;
}

test(`${TRIP_COUNT} trips under random faults are each booked once, at the fare shown`, async (t) => {
  const server = await startRestartableServer();
  const { phone, driver } = await createOnlinePhone(t, server, { clockErrorMs: 7 * MINUTE_MS });
  t.after(server.stop);
  const plans = fc.sample(planArbitrary, { seed: SEED, numRuns: TRIP_COUNT, unbiased: true });
  let expectedBalance = 0;

  for (const [index, plan] of plans.entries()) {
    const shownTrip = await runTrip(phone, { ...plan, restartsServer: index % 80 === 79 });

    const { finalFare, distanceKm, durationMin, startedAt, completedAt } = shownTrip;
    const isCash = plan.paymentMethod === 'cash';
    assertProperties((await getDispatchView(server, shownTrip)).trip, {
      finalFare,
      distanceKm,
      durationMin,
      startedAt,
      completedAt,
      status: 'completed',
      paymentState: isCash ? 'cash_collected' : 'pending',
      wrongPinCount: plan.isPinMistyped ? 1 : 0,
    });
    expectedBalance += (isCash ? 0 : finalFare) - calculateCommission(finalFare);
  }

  const { balance } = await createTokenClient(server.url, driver.token).get('/earnings');
  assert.equal(balance, expectedBalance);
  assert.deepEqual([phone.notices, phone.listOutboxKeys()], [[], []]);
});
