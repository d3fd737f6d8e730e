import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import { acknowledgeAlarm, listAlarms, raiseAlarm } from '../support/alarms.js';
import { assertProperties } from '../support/assertProperties.js';
import { createApprovedDriver, createOnlineDriver } from '../support/drivers.js';
import { runPeriodicTasks } from '../support/periodicTasks.js';
import { startSharedTestServer } from '../support/testServer.js';
import { ORIGIN } from '../support/tracks.js';
import { createStartedRide } from '../support/trips.js';

const server = await startSharedTestServer();

test('an alarm is listed with its driver, car, trip and position', async () => {
  const { driver, trip } = await createStartedRide(server);

  await raiseAlarm(server, driver, { lat: -34.9, lng: -56.1 });

  assertProperties((await listAlarms(server, driver))[0], {
    driverName: 'Ana Torres',
    driverPhone: driver.profile.phone,
    plate: driver.profile.vehicle.plate,
    tripId: trip.id,
    lat: -34.9,
    lng: -56.1,
  });
});

test('an alarm needs no shift and no position', async () => {
  const alarm = await raiseAlarm(server, await createApprovedDriver(server));

  assertProperties(alarm, { tripId: null, lat: null, locatedAt: null });
});

test('an alarm without GPS takes the last ping, with the time of that ping', async () => {
  const driver = await createOnlineDriver(server);
  const locatedAt = server.clock.now().toISOString();
  server.clock.advance(5 * MINUTE_MS);

  assertProperties(await raiseAlarm(server, driver), { ...ORIGIN, locatedAt });
});

test('a repeated alarm returns its acknowledgement, and stays closed', async () => {
  const driver = await createApprovedDriver(server);
  const actionId = randomUUID();
  const alarm = await raiseAlarm(server, driver, { actionId });
  await acknowledgeAlarm(server, alarm);

  const repeat = await raiseAlarm(server, driver, { actionId });

  assertProperties(repeat, { id: alarm.id, acknowledgedAt: server.clock.now().toISOString() });
  assert.deepEqual(await listAlarms(server, driver), []);
});

test('a repeated acknowledgement keeps the first time', async () => {
  const alarm = await raiseAlarm(server, await createApprovedDriver(server));
  const expected = await acknowledgeAlarm(server, alarm);
  server.clock.advance(MINUTE_MS);

  assert.deepEqual(await acknowledgeAlarm(server, alarm), expected);
});

test('erasing a driver deletes the alarms', async () => {
  const driver = await createApprovedDriver(server);
  await acknowledgeAlarm(server, await raiseAlarm(server, driver, ORIGIN));
  await driver.api.delete('/me');

  await runPeriodicTasks(server);

  assert.deepEqual(await listAlarms(server, driver, 'acknowledged'), []);
});

test('an open alarm delays the erasure', async () => {
  const driver = await createApprovedDriver(server);
  await raiseAlarm(server, driver, ORIGIN);
  await driver.api.delete('/me');

  await runPeriodicTasks(server);

  assert.equal((await listAlarms(server, driver))[0].driverName, 'Ana Torres');
});

test('an alarm loses its position after 30 days', async () => {
  const driver = await createApprovedDriver(server);
  await raiseAlarm(server, driver, ORIGIN);
  server.clock.advance(31 * DAY_MS);

  await runPeriodicTasks(server);

  assertProperties((await listAlarms(server, driver))[0], { lat: null, lng: null });
});
