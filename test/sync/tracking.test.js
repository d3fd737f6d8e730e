import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMs, HOUR_MS, MINUTE_MS, SECOND_MS, toEpochMs } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createStraightTrack } from '../support/tracks.js';
import { FAULTS } from './support/faultyNetwork.js';
import { createOnlinePhone, createStartedPhone } from './support/phones.js';

const server = await startSharedTestServer();

const PACING_CASES = [
  { state: 'idle', createRide: createOnlinePhone, expectedTimesS: [15, 30] },
  { state: 'on a trip', createRide: createStartedPhone, expectedTimesS: [5, 10, 15, 20, 25, 30] },
];

for (const { state, createRide, expectedTimesS } of PACING_CASES) {
  test(`a fix every second gives a ping every ${expectedTimesS[0]} s while ${state}`, async (t) => {
    const { phone } = await createRide(t, server);
    const startMs = server.clock.now().getTime();
    phone.network.requests = [];

    for (let elapsedS = 0; elapsedS < 30; elapsedS++) {
      server.clock.advance(SECOND_MS);
      await phone.deliverCurrentFix();
    }

    const getTimeS = (ping) => (toEpochMs(ping.recordedAt) - startMs) / SECOND_MS;
    assert.deepEqual(phone.listSentPings().map(getTimeS), expectedTimesS);
  });
}

test('a ping is taken at Start and at Complete', async (t) => {
  const { phone, driver, trip } = await createStartedPhone(t, server);
  server.clock.advance(2 * SECOND_MS);

  await phone.actions.completeTrip();
  await phone.synchronize();

  const { pings } = await driver.api.get(`/trips/${trip.id}/pings`);
  assert.deepEqual(
    pings.map((ping) => ping.recordedAt),
    [phone.state.trip.acceptedAt, phone.state.trip.startedAt, phone.state.trip.completedAt],
  );
});

test('batches of fixes that the system delivers late keep their own times', async (t) => {
  const { phone } = await createStartedPhone(t, server);
  const points = createStraightTrack({ startTime: server.clock.now() });
  server.clock.advance(20 * MINUTE_MS);

  while (points.length > 0) await phone.deliverFixes(points.splice(0, 80));
  await phone.actions.completeTrip();

  assertProperties(phone.state.trip, { finalFare: 21_000, isEstimated: false });
});

test('a cached fix from before the shift is never sent', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  await phone.restartApp();
  phone.network.requests = [];

  await phone.deliverFixes([
    { ...phone.position, recordedAt: addMs(server.clock.now(), -HOUR_MS) },
  ]);

  assert.deepEqual(phone.listSentPings(), []);
});

const TRACKING_ENDINGS = {
  'going offline': (phone) => phone.actions.goOffline().then(() => phone.synchronize()),
  'sign-out': (phone) => phone.runtime.signOut(),
  deletion: (phone) => phone.runtime.deleteAccount(),
};

for (const [ending, endTracking] of Object.entries(TRACKING_ENDINGS)) {
  test(`the location task records no ping after ${ending}, and stops itself`, async (t) => {
    const { phone } = await createOnlinePhone(t, server);
    await endTracking(phone);
    await phone.restartApp();
    phone.network.requests = [];
    phone.device.isTracking = true;

    await phone.driveEast({ distanceM: 500, durationMs: MINUTE_MS });

    assert.deepEqual([phone.listSentPings(), phone.listOutboxKeys()], [[], []]);
    assert.equal(phone.device.isTracking, false);
  });
}

test('60 s without a fix raises a warning and restarts tracking, until a fix comes', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  const setIntervalMock = t.mock.method(globalThis, 'setInterval');
  phone.network.setSignal(false);
  await phone.restartApp();
  const { checkUpdates } = phone.session.tracking;
  assert.ok(setIntervalMock.mock.calls.some((call) => call.arguments[0] === checkUpdates));
  phone.device.trackingStartCount = 0;

  server.clock.advance(MINUTE_MS - 1);
  checkUpdates();
  assert.equal(phone.state.isGpsStale, false);
  server.clock.advance(1);
  checkUpdates();
  assert.deepEqual([phone.state.isGpsStale, phone.device.trackingStartCount], [true, 1]);

  await phone.deliverCurrentFix();
  assert.equal(phone.state.isGpsStale, false);
});

test('tracking that stalls in the background restarts only in the foreground', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  phone.setForeground(false);
  server.clock.advance(2 * MINUTE_MS);
  phone.session.tracking.checkUpdates();
  assert.equal(phone.device.trackingStartCount, 1);

  phone.setForeground(true);

  assert.equal(phone.device.trackingStartCount, 2);
});

test('a start that is rejected in the background is repeated in the foreground', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  phone.setForeground(false);
  phone.device.isBackgroundStartRejected = true;
  await phone.restartApp();
  assert.equal(phone.device.trackingStartCount, 1);

  phone.setForeground(true);

  assert.equal(phone.device.trackingStartCount, 2);
});

test('a suspension stops the tracking of an app in the background', async (t) => {
  const { phone, driver } = await createOnlinePhone(t, server);
  phone.setForeground(false);

  const suspension = { status: 'suspended', reason: 'A complaint is open.' };
  await server.dispatchApi.patch(`/dispatch/drivers/${driver.id}`, suspension);

  await phone.waitForState((state) => state.driver.status === 'suspended');
  assert.equal(phone.device.isTracking, false);
});

test('a last ride ends the shift and the tracking permanently at Complete', async (t) => {
  const { phone, driver } = await createStartedPhone(t, server);
  phone.network.setSignal(false);
  await phone.actions.setLastRide(true);

  await phone.actions.completeTrip();
  assert.equal(phone.state.shift, null);
  phone.network.pickFault = (path) => path === '/me' && FAULTS.droppedRequest;
  await phone.synchronize();

  assertProperties(phone.device, { isTracking: false, trackingStartCount: 1 });
  assert.equal((await driver.api.get('/me')).driver.onlineState, 'offline');
});

test('a shift whose start was not acknowledged is found, and tracked', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  await phone.actions.goOffline();
  await phone.synchronize();
  phone.network.failNextRequest('/shifts', FAULTS.lostResponse);

  await assert.rejects(phone.actions.goOnline(), { code: 'no_connection' });

  await phone.waitForState((state) => state.shift);
  assert.equal(phone.device.isTracking, true);
});

test('tracking stops when the server ends a silent shift', async (t) => {
  const { phone } = await createOnlinePhone(t, server);

  server.clock.advance(11 * MINUTE_MS);

  await phone.waitForState((state) => !state.shift);
  assert.equal(phone.device.isTracking, false);
});
