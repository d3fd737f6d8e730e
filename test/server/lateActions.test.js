import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCashDue, NO_SHOW_WAIT_MS } from '@flagfall/rules/stages.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { createCity, createOnlineDriver, sendPosition } from '../support/drivers.js';
import { listFlagReasons } from '../support/flags.js';
import { correctBill, getBalance } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import {
  createArrivedRide,
  createAssignedRide,
  createStartedRide,
  driveStandardTrack,
  getDispatchView,
  getWrongPin,
  performAction,
} from '../support/trips.js';

const server = await startSharedTestServer();

const FEES = { waitPerMin: 200, freeWaitMin: 2, cancellation: 4000, maxExtras: 10_000 };
const TOLL = { kind: 'toll', amount: 4200 };

async function createRideWithFees(createRide, booking) {
  const city = await createCity(server, { fees: FEES });
  return createRide(server, { driver: await createOnlineDriver(server, { city }), ...booking });
}

async function postToTrip({ trip }, action, body) {
  return (await server.dispatchApi.post(`/dispatch/trips/${trip.id}/${action}`, body)).trip;
}

/** Resolves to a time before the cancellation, for an action that is still queued. */
async function cancelMinuteLater(ride, cancelledBy) {
  const tapTime = server.clock.now();
  server.clock.advance(MINUTE_MS);
  await postToTrip(ride, 'cancel', { cancelledBy });
  return tapTime;
}

/** Resolves to the trip after the action's refusal. */
async function sendLateAction(ride, type, fields) {
  await assert.rejects(performAction(server, ride, type, fields), ({ status }) => status < 500);
  return (await getDispatchView(server, ride.trip)).trip;
}

/** Eight minutes of waiting, a toll and the standard trip come to 264. */
async function driveAfterRefusedStart(ride, { pin = ride.trip.pin, stopType = 'complete' } = {}) {
  server.clock.advance(8 * MINUTE_MS);
  await sendLateAction(ride, 'start', { pin });
  await Promise.allSettled([performAction(server, ride, 'set-extras', { extras: [TOLL] })]);
  await driveStandardTrack(server, ride);
  await Promise.allSettled([performAction(server, ride, stopType)]);
  return (await ride.driver.api.get(`/trips/${ride.trip.id}`)).trip;
}

test('a queued Arrived from before the passenger’s cancellation earns the fee', async () => {
  const ride = await createRideWithFees(createAssignedRide);
  const at = await cancelMinuteLater(ride, 'passenger');

  await sendLateAction(ride, 'arrive', { ...ORIGIN, at });

  assert.equal(await getBalance(ride.driver), 4000);
  assert.deepEqual(await listFlagReasons(server, ride.trip), []);
});

test('an Arrived from after the passenger’s cancellation earns nothing', async () => {
  const ride = await createRideWithFees(createAssignedRide);
  await cancelMinuteLater(ride, 'passenger');

  await sendLateAction(ride, 'arrive', ORIGIN);

  assert.equal(await getBalance(ride.driver), 0);
});

test('a fee for a queued Arrived that the pings contradict is flagged', async () => {
  const ride = await createRideWithFees(createAssignedRide);
  server.clock.advance(5 * MINUTE_MS);
  await sendPosition(server, ride.driver, offsetPosition(ORIGIN, { eastM: 2000 }));
  const at = await cancelMinuteLater(ride, 'passenger');

  await sendLateAction(ride, 'arrive', { ...ORIGIN, at });

  assert.deepEqual(await listFlagReasons(server, ride.trip), ['stage_mismatch']);
});

test('a queued Arrived leaves a bill that dispatch has corrected', async () => {
  const ride = await createRideWithFees(createAssignedRide);
  const at = await cancelMinuteLater(ride, 'passenger');
  await correctBill(server, ride, { cancellationFee: 1000 });

  assert.equal((await sendLateAction(ride, 'arrive', { ...ORIGIN, at })).amountDue, 1000);
});

test('a queued toll from before the passenger’s cancellation is repaid', async () => {
  const ride = await createRideWithFees(createArrivedRide);
  const at = await cancelMinuteLater(ride, 'passenger');

  await sendLateAction(ride, 'set-extras', { extras: [TOLL], at });

  assert.equal(await getBalance(ride.driver), 8200);
});

for (const [waitMs, expectedBalance] of [
  [NO_SHOW_WAIT_MS, 4000],
  [MINUTE_MS, 0],
]) {
  test(`a no-show after ${waitMs} ms, queued until dispatch had cancelled, earns ${expectedBalance}`, async () => {
    const ride = await createRideWithFees(createArrivedRide);
    server.clock.advance(waitMs);
    const at = await cancelMinuteLater(ride, 'dispatch');

    await sendLateAction(ride, 'cancel', { reason: 'no_show', ...ORIGIN, at });

    assert.equal(await getBalance(ride.driver), expectedBalance);
  });
}

test('a cancellation for safety that crosses the passenger’s is flagged', async () => {
  const ride = await createArrivedRide(server);
  const at = await cancelMinuteLater(ride, 'passenger');

  await sendLateAction(ride, 'cancel', { reason: 'unsafe', at });

  assert.deepEqual(await listFlagReasons(server, ride.trip), ['unsafe']);
});

test('the cash due for a driven cancellation includes a queued Arrived’s waiting, and the toll', async () => {
  const ride = await createRideWithFees(createAssignedRide);
  await cancelMinuteLater(ride, 'dispatch');
  await sendLateAction(ride, 'arrive', ORIGIN);

  assert.equal(getCashDue(await driveAfterRefusedStart(ride)), 26_400);
});

test('an abandoned trip is booked with the cash that the driver was asked to confirm', async () => {
  const ride = await createRideWithFees(createArrivedRide);
  const pin = getWrongPin(ride.trip);
  const shownAmount = getCashDue(await driveAfterRefusedStart(ride, { pin, stopType: 'abandon' }));
  await performAction(server, ride, 'collect-cash', { shownAmount });

  const trip = await postToTrip(ride, 'complete');

  assertProperties(trip, { amountDue: 26_400, cashKept: shownAmount });
});

test('extras that dispatch sets on a driven cancellation replace the driver’s, but not the cash', async () => {
  const ride = await createRideWithFees(createArrivedRide);
  await postToTrip(ride, 'cancel');
  await driveAfterRefusedStart(ride);
  await performAction(server, ride, 'collect-cash');
  await correctBill(server, ride, { extras: 2000 });

  assertProperties(await postToTrip(ride, 'complete'), { amountDue: 24_200, cashKept: 26_400 });
});

test('a toll that is removed after the cancellation is not booked with the trip', async () => {
  const ride = await createRideWithFees(createArrivedRide);
  await performAction(server, ride, 'set-extras', { extras: [TOLL] });
  await cancelMinuteLater(ride, 'passenger');
  await sendLateAction(ride, 'start', { pin: ride.trip.pin });
  await sendLateAction(ride, 'set-extras', { extras: [] });
  await sendLateAction(ride, 'complete');

  assert.deepEqual((await postToTrip(ride, 'complete')).extras, []);
});

test('a destination typed after the cancellation makes a fixed fare metered', async () => {
  const ride = await createArrivedRide(server, { fixedFare: 15_000 });
  await postToTrip(ride, 'cancel');
  await sendLateAction(ride, 'start', { pin: ride.trip.pin });
  await sendLateAction(ride, 'change-destination', { address: 'Tres Cruces' });
  await driveStandardTrack(server, ride);

  const trip = await sendLateAction(ride, 'complete');

  assertProperties(trip, { meteredFare: 21_000, dropAddress: 'Tres Cruces' });
});

test('a toll that was queued when dispatch completed the trip reaches dispatch', async () => {
  const ride = await createRideWithFees(createStartedRide, { fixedFare: 15_000 });
  await driveStandardTrack(server, ride);
  await postToTrip(ride, 'complete');

  const trip = await sendLateAction(ride, 'set-extras', { extras: [TOLL] });

  assert.deepEqual(trip.unbilledExtras, [TOLL]);
  assert.deepEqual(await listFlagReasons(server, trip), ['late_stage']);
});

test('late extras over the cap are not kept', async () => {
  const ride = await createArrivedRide(server);
  await postToTrip(ride, 'cancel');
  await driveAfterRefusedStart(ride);

  assert.deepEqual((await postToTrip(ride, 'complete')).extras, []);
});

test('the flag for cash that differs from the bill names both amounts', async () => {
  const ride = await createStartedRide(server);
  await postToTrip(ride, 'complete');

  await performAction(server, ride, 'collect-cash', { shownAmount: 21_000 });

  const { flags } = await getDispatchView(server, ride.trip);
  assert.match(flags.find(({ reason }) => reason === 'cash_mismatch').note, /\$210.*\$60/);
});
