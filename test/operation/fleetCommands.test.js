import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { listAlarms, raiseAlarm } from '../support/alarms.js';
import { createOnlineDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import { createAssignedRide, createCompletedRide, performAction } from '../support/trips.js';
import { runDispatch } from './support/commandLine.js';

const server = await startSharedTestServer();

function formatCityTimeNow() {
  return server.clock.now().toLocaleString('sv', { timeZone: 'America/Montevideo' }).slice(0, 16);
}

/** Without a router, 1.6 km count as 2.08 km at 25 km/h, which take 5 minutes. */
function createApproachingRide() {
  return createAssignedRide(server, { pickupLat: offsetPosition(ORIGIN, { northM: 1600 }).lat });
}

test('`trips show` names the driver, the car and the minutes away', async () => {
  const { driver, trip } = await createApproachingRide();

  const { stdout } = await runDispatch(server, `trips show ${trip.id}`);

  assert.match(stdout, /Driver’s name +Ana Torres/);
  assert.ok(stdout.includes(`${driver.profile.vehicle.plate}, Blue Kia Rio`));
  assert.match(stdout, /Minutes away +5\n/);
});

test('`trips show` estimates no minutes from a stale position', async () => {
  const { trip } = await createApproachingRide();
  server.clock.advance(2 * MINUTE_MS);

  const { stdout } = await runDispatch(server, `trips show ${trip.id}`);

  assert.match(stdout, /Minutes away +unknown/);
});

test('`fleet list` shows one city’s cars with their positions, in the city’s time', async () => {
  await createOnlineDriver(server);
  const { driver, trip } = await createAssignedRide(server);

  const { stdout } = await runDispatch(server, `fleet list --city ${driver.profile.city}`);

  const [, ...rows] = stdout.trim().split('\n');
  const position = `${ORIGIN.lat.toFixed(5)},${ORIGIN.lng.toFixed(5)} at ${formatCityTimeNow()}`;
  assert.deepEqual(
    rows.map((row) => row.split(/ {2,}/)),
    [[driver.profile.vehicle.plate, 'Ana Torres', 'on_trip', position, driver.id, trip.id]],
  );
});

test('`flags list` says whose flag it is, and for how much', async () => {
  const ride = await createCompletedRide(server);
  await performAction(server, ride, 'report-unpaid');

  const { stdout } = await runDispatch(server, 'flags list');

  assert.match(
    stdout,
    new RegExp(`${ride.trip.id} +${formatCityTimeNow()} +Ana Torres +210.00 UYU`),
  );
});

test('`alarms list` shows an alarm, and `alarms acknowledge` closes it', async () => {
  const driver = await createOnlineDriver(server);
  await raiseAlarm(server, driver);

  const { stdout } = await runDispatch(server, 'alarms list');
  await runDispatch(server, `alarms acknowledge ${/Alarm +(\S+)/.exec(stdout)[1]}`);

  assert.ok(stdout.includes(driver.profile.phone));
  assert.deepEqual(await listAlarms(server, driver), []);
});

test('`drivers message` writes to the inbox, about a trip', async () => {
  const { driver, trip } = await createCompletedRide(server);

  await runDispatch(server, `drivers message ${driver.id} "A bag was left" --trip ${trip.id}`);

  const { notifications } = await driver.api.get('/notifications');
  assert.equal(notifications.find(({ body }) => body === 'A bag was left').refId, trip.id);
});
