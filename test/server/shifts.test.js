import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import sql from 'sql-template-tag';
import {
  createApprovedDriver,
  createOnlineDriver,
  registerDriver,
  sendPosition,
} from '../support/drivers.js';
import { runPeriodicTasks } from '../support/periodicTasks.js';
import { startSharedTestServer } from '../support/testServer.js';
import { ORIGIN } from '../support/tracks.js';
import { createAssignedRide, createStartedRide, performAction } from '../support/trips.js';

const server = await startSharedTestServer();

async function getOpenShift(driver) {
  return (await driver.api.get('/me')).shift;
}

test('a driver in review cannot go online', async () => {
  const driver = await registerDriver(server);

  await assert.rejects(driver.api.post('/shifts'), { code: 'not_approved' });
});

test('going online twice at once starts one shift', async () => {
  const { api } = await createApprovedDriver(server);

  const [first, second] = await Promise.all([api.post('/shifts'), api.post('/shifts')]);

  assert.equal(first.shift.id, second.shift.id);
});

test('a shift ends at the time of the tap, however late that is synced', async () => {
  const driver = await createOnlineDriver(server);
  server.clock.advance(MINUTE_MS);
  const at = server.clock.now().toISOString();
  server.clock.advance(5 * MINUTE_MS);

  assert.equal((await driver.api.post('/shifts/end', { at })).shift.endedAt, at);
});

test('a repeated end of an earlier shift leaves the current one open', async () => {
  const driver = await createOnlineDriver(server);
  const { shift: earlierShift } = await driver.api.post('/shifts/end');
  const { shift } = await driver.api.post('/shifts');

  await driver.api.post('/shifts/end', { shiftId: earlierShift.id });

  assert.deepEqual(await getOpenShift(driver), shift);
});

test('going offline is refused during a trip', async () => {
  const { driver } = await createAssignedRide(server);

  await assert.rejects(driver.api.post('/shifts/end'), { code: 'trip_active' });
});

test('an idle driver silent for ten minutes goes offline as of the last contact', async () => {
  const driver = await createOnlineDriver(server);
  server.clock.advance(3 * MINUTE_MS);
  await sendPosition(server, driver, ORIGIN);
  const lastContactAt = server.clock.now().toISOString();
  server.clock.advance(10 * MINUTE_MS - 1);
  await runPeriodicTasks(server);
  const { id } = await getOpenShift(driver);

  server.clock.advance(1);
  await runPeriodicTasks(server);

  await driver.socket.takeFrame('notification.new', ({ title }) => title === 'You’re offline');
  const { endedAt } = await server.db.queryRow(sql`select ended_at from shifts where id = ${id}`);
  assert.equal(endedAt, lastContactAt);
});

test('a silent driver is never taken offline during a trip', async () => {
  const { driver } = await createAssignedRide(server);
  server.clock.advance(HOUR_MS);

  await runPeriodicTasks(server);

  assert.equal((await driver.api.get('/me')).driver.onlineState, 'on_trip');
});

test('a last ride that is undone leaves the shift open', async () => {
  const ride = await createStartedRide(server);
  const shift = await getOpenShift(ride.driver);
  for (const isLastRide of [true, false]) {
    await ride.driver.api.post('/shifts/last-ride', { shiftId: shift.id, isLastRide });
  }

  await performAction(server, ride, 'complete');

  assert.deepEqual(await getOpenShift(ride.driver), shift);
});

test('a last ride that is synced after its trip was cancelled ends the shift', async () => {
  const { driver, trip } = await createAssignedRide(server);
  const shift = await getOpenShift(driver);
  await server.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`);

  await driver.api.post('/shifts/last-ride', { shiftId: shift.id, isLastRide: true });

  assert.equal(await getOpenShift(driver), null);
});
