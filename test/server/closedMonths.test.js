import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_SHOW_WAIT_MS } from '@flagfall/rules/stages.js';
import { assertProperties } from '../support/assertProperties.js';
import { createCity, createOnlineDriver } from '../support/drivers.js';
import { getEarnings } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { ORIGIN } from '../support/tracks.js';
import {
  createArrivedRide,
  createStartedRide,
  driveStandardTrack,
  performAction,
} from '../support/trips.js';
import { getMonthReports } from './support/monthReports.js';

const server = await startSharedTestServer();

// Both times are in February in UTC.
const JANUARY_EVENING = '2027-01-31T23:00-03:00';
const FEBRUARY_START = '2027-02-01T00:00-03:00';

async function createRideAt(time, createRide, booking) {
  server.clock.setTime(time);
  const city = await createCity(server, { fees: { cancellation: 4000 } });
  return createRide(server, { driver: await createOnlineDriver(server, { city }), ...booking });
}

/** Resolves to a ride that is still in progress, with the time `at` of reaching its drop-off. */
async function createDrivenRide(time = JANUARY_EVENING) {
  const ride = await createRideAt(time, createStartedRide);
  await driveStandardTrack(server, ride);
  return { ...ride, at: server.clock.now() };
}

function postToTrip({ trip }, action) {
  return server.dispatchApi.post(`/dispatch/trips/${trip.id}/${action}`);
}

async function assertJanuaryUnchanged({ driver }, changeInFebruary) {
  server.clock.setTime(FEBRUARY_START);
  const expectedReports = await getMonthReports(server, driver, 1);
  await changeInFebruary();
  assert.deepEqual(await getMonthReports(server, driver, 1), expectedReports);
}

test('a Complete that syncs days later in its month counts on the day of the trip', async () => {
  const ride = await createDrivenRide('2027-01-28T12:00-03:00');
  server.clock.setTime(JANUARY_EVENING);

  await performAction(server, ride, 'complete', { at: ride.at });

  const { totals } = await getEarnings(ride.driver, { period: 'day', offset: 3 });
  assertProperties(totals, { earnings: 16_800, tripCount: 1 });
});

test('a Complete that syncs after its month has closed leaves that month unchanged', async () => {
  const ride = await createDrivenRide();

  await assertJanuaryUnchanged(ride, () =>
    performAction(server, ride, 'complete', { at: ride.at }),
  );
});

test('every report counts a trip from a closed month in the month of its sync', async () => {
  const ride = await createDrivenRide();
  server.clock.setTime(FEBRUARY_START);

  await performAction(server, ride, 'complete', { at: ride.at });

  const reports = await getMonthReports(server, ride.driver, 0);
  assertProperties(reports, { earnings: 16_800, tripCount: 1 });
  assertProperties(reports.yearRow, { Trips: '1', 'Km on trips': '10.00', Earnings: '168.00' });
  assertProperties(reports.monthEndRow, { fares: 21_000, closingBalance: -4200 });
  assert.equal(reports.statementRows.at(-1).balance, '-42.00');
});

test('History keeps a trip from a closed month on the day on which it was driven', async () => {
  const ride = await createDrivenRide();
  server.clock.setTime(FEBRUARY_START);

  await performAction(server, ride, 'complete', { at: ride.at });

  const { days } = await ride.driver.api.get('/trips');
  assert.deepEqual(days, [{ date: '2027-01-31', tripCount: 1 }]);
});

test('the fee of a queued no-show is not dated in a closed month', async () => {
  const ride = await createRideAt(JANUARY_EVENING, createArrivedRide);
  server.clock.advance(NO_SHOW_WAIT_MS);
  const noShow = { reason: 'no_show', ...ORIGIN, at: server.clock.now() };

  await assertJanuaryUnchanged(ride, () => performAction(server, ride, 'cancel', noShow));

  assert.equal((await getMonthReports(server, ride.driver, 0)).earnings, 4000);
});

test('dispatch’s completion as of the last ping leaves a closed month unchanged', async () => {
  const ride = await createDrivenRide();

  await assertJanuaryUnchanged(ride, () => postToTrip(ride, 'complete'));
});

test('booking a driven cancellation adds no trip or distance to a closed month', async () => {
  const ride = await createRideAt(JANUARY_EVENING, createArrivedRide);
  await postToTrip(ride, 'cancel');
  await assert.rejects(performAction(server, ride, 'start', { pin: ride.trip.pin }));
  await driveStandardTrack(server, ride);
  await assert.rejects(performAction(server, ride, 'complete'));

  await assertJanuaryUnchanged(ride, () => postToTrip(ride, 'complete'));
});

test('a late payment changes no description in the statement of a closed month', async () => {
  const ride = await createDrivenRide();
  await performAction(server, ride, 'complete');
  await performAction(server, ride, 'report-unpaid');

  await assertJanuaryUnchanged(ride, () => performAction(server, ride, 'collect-cash'));
});

test('queued destinations change no address in the statement of a closed month', async () => {
  const ride = await createDrivenRide();
  await postToTrip(ride, 'complete');

  await assertJanuaryUnchanged(ride, async () => {
    for (const address of ['Tres Cruces', 'Pocitos']) {
      const change = performAction(server, ride, 'change-destination', { address, at: ride.at });
      await assert.rejects(change, { code: 'wrong_stage' });
    }
  });
});
