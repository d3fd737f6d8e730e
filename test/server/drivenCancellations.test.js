import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPickup } from '@flagfall/rules/geo.js';
import { HOUR_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { correctBill, getBalance } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import {
  createArrivedRide,
  createAssignedRide,
  driveStandardTrack,
  getDispatchView,
  performAction,
} from '../support/trips.js';

const server = await startSharedTestServer();

async function postToTrip({ trip }, action) {
  return (await server.dispatchApi.post(`/dispatch/trips/${trip.id}/${action}`)).trip;
}

/** The standard trip, driven without signal after dispatch had cancelled it. */
async function createDrivenCancellation(options) {
  const ride = await createArrivedRide(server, options);
  await postToTrip(ride, 'cancel');
  await assert.rejects(performAction(server, ride, 'start', { pin: ride.trip.pin }));
  await driveStandardTrack(server, ride);
  await assert.rejects(performAction(server, ride, 'complete'));
  return ride;
}

test('dispatch books a driven cancellation at its metered fare and its real times', async () => {
  const ride = await createDrivenCancellation({ paymentMethod: 'online' });
  const completedAt = server.clock.now().toISOString();
  server.clock.advance(HOUR_MS);

  const trip = await postToTrip(ride, 'complete');

  assertProperties(trip, {
    status: 'completed',
    amountDue: 21_000,
    meteredFare: null,
    completedAt,
  });
  assert.equal(await getBalance(ride.driver), 16_800);
});

for (const [reportType, expectedTrip] of [
  ['collect-cash', { paymentState: 'cash_collected', cashKept: 21_000 }],
  ['report-unpaid', { isReportedUnpaid: true, cashKept: 0 }],
]) {
  test(`a booked cancellation keeps its ${reportType}`, async () => {
    const ride = await createDrivenCancellation();
    await performAction(server, ride, reportType);

    assertProperties(await postToTrip(ride, 'complete'), expectedTrip);
    assert.equal(await getBalance(ride.driver), -4200);
  });
}

test('a booked cancellation loses its cancellation fee', async () => {
  const ride = await createDrivenCancellation({ paymentMethod: 'online' });
  await correctBill(server, ride, { cancellationFee: 4000 });

  await postToTrip(ride, 'complete');

  assert.equal(await getBalance(ride.driver), 16_800);
});

test('a cancellation that was never driven cannot be booked', async () => {
  const ride = await createArrivedRide(server);
  await postToTrip(ride, 'cancel');

  await assert.rejects(postToTrip(ride, 'complete'), { code: 'wrong_stage' });
});

test('an Arrived that crosses a cancellation is refused without a flag', async () => {
  const ride = await createAssignedRide(server);
  await postToTrip(ride, 'cancel');

  await assert.rejects(performAction(server, ride, 'arrive', getPickup(ride.trip)), {
    message: 'This trip was cancelled.',
  });

  assert.deepEqual((await getDispatchView(server, ride.trip)).flags, []);
});
