import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { isAtPickup, isBeforeStart } from '@flagfall/rules/stages.js';
import { MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import fc from 'fast-check';
import { offsetPosition, ORIGIN } from '../../support/tracks.js';
import { editTrip, moveDropOff, movePickup } from '../../support/tripEdits.js';
import { getWrongPin } from '../../support/trips.js';
import { FAULTS } from './faultyNetwork.js';
import { offerTrip } from './phones.js';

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

const DISPATCH_EDITS = [
  movePickup,
  (server, trip) => movePickup(server, trip, { northM: 60 }),
  moveDropOff,
  (server, trip) => editTrip(server, trip, { note: 'Side door' }),
];

export const planArbitrary = fc.record({
  startsHere: createRareArbitrary(5, [true]),
  typedAddress: createRareArbitrary(5, ['Tres Cruces']),
  extra: createRareArbitrary(5, [{ kind: 'toll', amount: 4200 }]),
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
  edits: fc.infiniteStream(createRareArbitrary(8, DISPATCH_EDITS)),
  faults: fc.infiniteStream(createRareArbitrary(3, Object.values(FAULTS))),
  // How many of the trip's fault injections come before the alarm.
  alarmStep: createRareArbitrary(5, [0, 1, 2, 3, 4]),
});

async function arriveIfAtPickup(phone) {
  await phone.deliverCurrentFix();
  const position = phone.session.tracking.getGoodPosition();
  if (position && isAtPickup(phone.state.trip, position)) await phone.actions.arriveAtPickup();
}

async function driveLeg(phone, { speedMps, durationMs, gapMs }) {
  await phone.driveEast({ distanceM: (speedMps * durationMs) / SECOND_MS, durationMs });
  phone.server.clock.advance(gapMs);
  phone.position = offsetPosition(phone.position, { northM: (speedMps * gapMs) / SECOND_MS });
}

/** Dispatch does not know how far the phone has got, and may be too late. */
async function injectEdit({ server }, trip, { edits }) {
  try {
    await edits.next().value?.(server, trip);
  } catch (error) {
    if (error.code !== 'wrong_stage') throw error;
  }
}

async function startTrip(phone, trip, { isPinMistyped }) {
  if (isPinMistyped) phone.network.setSignal(false);
  const { actions, state } = phone;
  const submitPin = state.trip.status === 'arrived' ? actions.startTrip : actions.startTripHere;
  const tap = submitPin(isPinMistyped ? getWrongPin(trip) : trip.pin);
  // Retrying at once stands for the time that the backoff would take.
  while (isBeforeStart(phone.state.trip)) {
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
  let step = 0;
  async function injectFault() {
    if (step++ === plan.alarmStep) await phone.session.alarm.raiseAlarm(phone.position);
    await plan.disruptions.next().value?.(phone);
    await injectEdit(phone, trip, plan);
  }

  phone.network.pickFault = () => plan.faults.next().value;
  phone.server.clock.advance(3 * SECOND_MS);
  await injectFault();
  if (!plan.startsHere) await arriveIfAtPickup(phone);
  await injectFault();
  await startTrip(phone, trip, plan);
  if (plan.typedAddress) await phone.actions.changeDestination(plan.typedAddress);
  for (const leg of plan.legs) {
    await driveLeg(phone, leg);
    await injectFault();
  }
  if (plan.extra) await phone.actions.addExtra(plan.extra);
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
export async function runTrip(phone, plan) {
  // On the manual clock, the last idle ping would share its time with the acceptance.
  phone.server.clock.advance(SECOND_MS);
  const trip = await offerTrip(phone, { paymentMethod: plan.paymentMethod });
  phone.session.offers.acceptOffer(phone.state.offer.id);
  await phone.waitForState((state) => state.trip?.id === trip.id);
  // The trip shows a moment before it is stored, and the first fault may kill the app.
  await phone.synchronize();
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
  // Stands for the alarm's retry timer.
  await phone.session.alarm.syncAlarm();
  return shownTrip;
}
