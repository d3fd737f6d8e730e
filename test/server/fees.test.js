import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPickup } from '@flagfall/rules/geo.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { createCity, createOnlineDriver } from '../support/drivers.js';
import { listFlagReasons } from '../support/flags.js';
import { correctBill, getBalance, getEarnings } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createStraightTrack, offsetPosition, ORIGIN } from '../support/tracks.js';
import {
  createArrivedRide,
  createAssignedRide,
  createCompletedRide,
  createStartedRide,
  driveStandardTrack,
  getDispatchView,
  performAction,
} from '../support/trips.js';

const server = await startSharedTestServer();

const FEES = { waitPerMin: 200, freeWaitMin: 2, cancellation: 4000, maxExtras: 10_000 };
const TOLL = { kind: 'toll', amount: 4200 };

async function createDriver(cityOverrides = { fees: FEES }) {
  return createOnlineDriver(server, { city: await createCity(server, cityOverrides) });
}

function setExtras(ride, extras) {
  return performAction(server, ride, 'set-extras', { extras });
}

async function cancelBooking({ trip }, cancelledBy) {
  return (await server.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`, { cancelledBy })).trip;
}

async function completeAfterEightMinuteWait(ride, extras) {
  server.clock.advance(8 * MINUTE_MS);
  await performAction(server, ride, 'start', { pin: ride.trip.pin });
  await setExtras(ride, extras);
  await driveStandardTrack(server, ride);
  return performAction(server, ride, 'complete');
}

for (const [currency, unit] of Object.entries({ JPY: 1, UYU: 100, KWD: 1000 })) {
  for (const [paymentMethod, balance] of Object.entries({ cash: -42, online: 222 })) {
    test(`a fare of 210 ${currency}, waiting of 12 and a toll of 42, paid ${paymentMethod}, earn 180`, async () => {
      const rates = { base: 50 * unit, perKm: 12 * unit, perMin: 2 * unit, minimum: 0 };
      const fees = { waitPerMin: 2 * unit, maxExtras: 100 * unit };
      const driver = await createDriver({ currency, rates, fees });
      const ride = await createArrivedRide(server, { driver, paymentMethod });

      const trip = await completeAfterEightMinuteWait(ride, [{ kind: 'toll', amount: 42 * unit }]);

      assertProperties(trip, { finalFare: 210 * unit, waitingMin: 6, amountDue: 264 * unit });
      const earnings = await getEarnings(driver);
      assert.equal(earnings.totals.earnings, 180 * unit);
      assert.equal(earnings.balance, balance * unit);
    });
  }
}

test('start-here earns no waiting fee', async () => {
  const ride = await createAssignedRide(server, { driver: await createDriver() });
  server.clock.advance(8 * MINUTE_MS);

  const trip = await performAction(server, ride, 'start-here', { pin: ride.trip.pin, ...ORIGIN });

  assert.equal(trip.waitingFee, 0);
});

for (const [description, extras, code] of [
  ['over the cap together', [TOLL, { kind: 'parking', amount: 5801 }], 'extras_over_limit'],
  ['negative', [{ kind: 'toll', amount: -1 }], 'invalid_input'],
  ['of dispatch’s own kind', [{ kind: 'other', amount: 100 }], 'invalid_input'],
]) {
  test(`extras that are ${description} are refused, and change nothing`, async () => {
    const ride = await createStartedRide(server, { driver: await createDriver() });
    await setExtras(ride, [TOLL]);

    await assert.rejects(setExtras(ride, extras), { code });

    assert.deepEqual((await getDispatchView(server, ride.trip)).trip.extras, [TOLL]);
  });
}

test('a city without maxExtras allows no extras', async () => {
  await assert.rejects(setExtras(await createStartedRide(server), [TOLL]), {
    code: 'extras_over_limit',
  });
});

test('extras cannot be set after Complete', async () => {
  const ride = await createCompletedRide(server, { driver: await createDriver() });

  await assert.rejects(setExtras(ride, [TOLL]), { code: 'wrong_stage' });
});

test('a no-show credits the cancellation fee, without waiting or commission', async () => {
  const ride = await createArrivedRide(server, { driver: await createDriver() });
  server.clock.advance(8 * MINUTE_MS);

  await performAction(server, ride, 'cancel', { reason: 'no_show', ...getPickup(ride.trip) });

  assert.equal(await getBalance(ride.driver), 4000);
});

test('a driver who cancels gets neither the fee nor the extras', async () => {
  const ride = await createArrivedRide(server, { driver: await createDriver() });
  await setExtras(ride, [TOLL]);

  await performAction(server, ride, 'cancel', { reason: 'Flat tyre' });

  assert.equal(await getBalance(ride.driver), 0);
});

for (const [description, createRide, cancelledBy, amountDue] of [
  [
    'the passenger after Arrived costs the fee and the extras',
    createArrivedRide,
    'passenger',
    8200,
  ],
  ['the passenger before Arrived costs nothing', createAssignedRide, 'passenger', 0],
  ['dispatch costs nothing', createArrivedRide, 'dispatch', 0],
]) {
  test(`a cancellation by ${description}`, async () => {
    const ride = await createRide(server, { driver: await createDriver() });
    await setExtras(ride, [TOLL]);

    const trip = await cancelBooking(ride, cancelledBy);

    assert.deepEqual([trip.amountDue, await getBalance(ride.driver)], [amountDue, amountDue]);
  });
}

test('a fixed fare replaces the estimate and the meter, with waiting and extras beside it', async () => {
  const ride = await createArrivedRide(server, { driver: await createDriver(), fixedFare: 30_050 });

  const trip = await completeAfterEightMinuteWait(ride, [TOLL]);

  const fareLines = [{ kind: 'fixed', amount: 30_050 }];
  assertProperties(trip, { estFare: 30_050, finalFare: 30_050, fareLines, amountDue: 35_450 });
  assert.deepEqual(await listFlagReasons(server, trip), []);
});

test('a fixed fare that ends short of the drop-off is flagged', async () => {
  const { lat: dropLat, lng: dropLng } = offsetPosition(ORIGIN, { eastM: 15_000 });

  const ride = await createCompletedRide(server, { fixedFare: 30_000, dropLat, dropLng });

  assert.deepEqual(await listFlagReasons(server, ride.trip), ['early_end']);
});

test('a fixed fare that is completed beyond the drop-off is not flagged', async () => {
  const { lat: dropLat, lng: dropLng } = offsetPosition(ORIGIN, { eastM: 9000 });

  const ride = await createCompletedRide(server, { fixedFare: 30_000, dropLat, dropLng });

  assert.deepEqual(await listFlagReasons(server, ride.trip), []);
});

/** GPS is lost after 2 of the 10 km, and Complete follows `gapMin` later. */
async function completeFixedFareWithoutGps(gapMin, answer) {
  const ride = await createStartedRide(server, { fixedFare: 30_000 });
  const track = { startTime: server.clock.now(), distanceM: 2000, durationMs: 4 * MINUTE_MS };
  server.clock.advance(track.durationMs + gapMin * MINUTE_MS);
  await ride.driver.api.post('/pings', { pings: createStraightTrack(track) });
  return performAction(server, ride, 'complete', answer);
}

test('a fixed fare whose drop-off the driver confirms without GPS is not flagged', async () => {
  const trip = await completeFixedFareWithoutGps(16, { isAtDropOff: true });

  assert.deepEqual(await listFlagReasons(server, trip), []);
});

test('a fixed fare whose confirmed drop-off is out of reach of the last fix is flagged', async () => {
  const trip = await completeFixedFareWithoutGps(2, { isAtDropOff: true });

  assert.deepEqual(await listFlagReasons(server, trip), ['early_end']);
});

for (const isAtDropOff of [false, undefined]) {
  test(`a fixed fare that ends without GPS is flagged if isAtDropOff is ${isAtDropOff}`, async () => {
    const trip = await completeFixedFareWithoutGps(16, { isAtDropOff });

    assert.deepEqual(await listFlagReasons(server, trip), ['early_end']);
  });
}

test('a trip that was driven after its cancellation is booked with its waiting and extras', async () => {
  const ride = await createArrivedRide(server, { driver: await createDriver() });
  const refusal = { code: 'trip_cancelled' };
  await cancelBooking(ride, 'passenger');
  server.clock.advance(8 * MINUTE_MS);
  await assert.rejects(performAction(server, ride, 'start', { pin: ride.trip.pin }), refusal);
  await assert.rejects(setExtras(ride, [TOLL]), refusal);
  await driveStandardTrack(server, ride);
  await assert.rejects(performAction(server, ride, 'complete'), refusal);

  const { trip } = await server.dispatchApi.post(`/dispatch/trips/${ride.trip.id}/complete`, {});

  assertProperties(trip, {
    waitingFee: 1200,
    extras: [TOLL],
    cancellationFee: 0,
    amountDue: 26_400,
  });
});

test('a tip arrives as its own notification, and is not listed as a correction', async () => {
  const ride = await createCompletedRide(server);

  const trip = await correctBill(server, ride, { tip: 2000 });

  const { notifications } = await ride.driver.api.get('/notifications');
  const titles = notifications
    .filter(({ kind }) => kind === 'trip_update')
    .map(({ title }) => title);
  assert.deepEqual(titles, ['Martín tipped you $20']);
  assert.deepEqual(trip.corrections, []);
});
