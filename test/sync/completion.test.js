import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { listFlagReasons } from '../support/flags.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createAssignedPhone, createStartedPhone } from './support/phones.js';

const server = await startSharedTestServer();

function park(phone, durationMs) {
  return phone.driveEast({ distanceM: 0, durationMs, batchSize: 240 });
}

function listAlertArguments(phone, methodName) {
  return phone.device.alertCalls
    .filter(({ name }) => name === methodName)
    .map(({ argument }) => argument);
}

test('a whole ride without signal sends the amount that it showed, and is not flagged', async (t) => {
  const { phone, trip } = await createAssignedPhone(t, server);
  phone.network.setSignal(false);
  await phone.actions.arriveAtPickup();
  await park(phone, 4 * MINUTE_MS);
  await phone.actions.startTrip(trip.pin);
  await phone.driveEast();
  await phone.actions.completeTrip();
  await phone.driveEast();

  await phone.synchronize();

  const { body } = phone.network.requests.findLast(({ path }) => path.endsWith('/complete'));
  assert.equal(body.shownAmount, 21_000);
  assert.deepEqual(await listFlagReasons(server, trip), []);
});

test('a driver in another app is reminded once after standing at the drop-off', async (t) => {
  const { phone } = await createStartedPhone(t, server);
  phone.setForeground(false);
  await phone.driveEast();

  await park(phone, 3 * MINUTE_MS);
  await park(phone, 3 * MINUTE_MS);

  const titles = listAlertArguments(phone, 'showNotification').map(({ title }) => title);
  assert.deepEqual(titles, ['The meter is still running']);
});

test('Complete removes the reminder', async (t) => {
  const { phone } = await createStartedPhone(t, server);
  phone.setForeground(false);
  await phone.driveEast();
  await park(phone, 3 * MINUTE_MS);

  await phone.actions.completeTrip();

  const [{ id }] = listAlertArguments(phone, 'showNotification');
  assert.ok(listAlertArguments(phone, 'cancelNotification').includes(id));
});

test('a forgotten trip that is completed as of the drop-off books 210, unflagged', async (t) => {
  const { phone, getServerView } = await createStartedPhone(t, server);
  await phone.driveEast();
  await park(phone, HOUR_MS);
  await phone.driveEast();

  await phone.actions.completeTrip({ at: phone.state.overdueDropOffAt });
  await phone.synchronize();

  const { trip, flags } = await getServerView();
  assert.deepEqual([trip.finalFare, flags], [21_000, []]);
});

test('a position frozen at km 2 with the answer isAtDropOff is estimated and flagged', async (t) => {
  const { phone, trip, getServerView } = await createStartedPhone(t, server);
  await phone.driveEast({ distanceM: 2000, durationMs: 4 * MINUTE_MS });
  await park(phone, 16 * MINUTE_MS);

  await phone.actions.completeTrip({ isAtDropOff: true });
  await phone.synchronize();

  assertProperties((await getServerView()).trip, { isAtDropOff: true, isEstimated: true });
  assert.deepEqual(await listFlagReasons(server, trip), ['estimated_fare']);
});
