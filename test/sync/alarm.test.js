import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { acknowledgeAlarm, listAlarms } from '../support/alarms.js';
import { startSharedTestServer } from '../support/testServer.js';
import { ORIGIN } from '../support/tracks.js';
import { getWrongPin } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';
import { FAULTS } from './support/faultyNetwork.js';
import { createArrivedPhone, createOnlinePhone, createStartedPhone } from './support/phones.js';

const server = await startSharedTestServer();

const stallRequest = () => new Promise(() => {});

function waitForRequest(phone, pathSuffix) {
  return waitUntil(() => phone.network.requests.some(({ path }) => path.endsWith(pathSuffix)));
}

async function sendAlarm(phone) {
  await phone.session.alarm.raiseAlarm(ORIGIN);
  await phone.waitForState((state) => state.alarm.receivedAt);
}

async function sendAcknowledgedAlarm(phone, driver) {
  await sendAlarm(phone);
  await acknowledgeAlarm(server, (await listAlarms(server, driver))[0]);
  await phone.waitForState((state) => state.alarm.acknowledgedAt);
}

test('an alarm without signal survives a restart, and arrives with the time of the tap', async (t) => {
  const { phone, driver } = await createOnlinePhone(t, server);
  const tappedAt = server.clock.now().toISOString();
  phone.network.setSignal(false);
  await phone.session.alarm.raiseAlarm(ORIGIN);
  await phone.restartApp();
  assert.equal(phone.state.alarm.receivedAt, null);
  server.clock.advance(MINUTE_MS);

  phone.network.setSignal(true);

  await phone.waitForState((state) => state.alarm.receivedAt);
  const alarms = await listAlarms(server, driver);
  assert.deepEqual(
    alarms.map(({ raisedAt }) => raisedAt),
    [tappedAt],
  );
});

test('an alarm overtakes a stalled request', async (t) => {
  const { phone, driver } = await createStartedPhone(t, server);
  phone.network.failNextRequest('/complete', stallRequest);
  await phone.actions.completeTrip();
  await waitForRequest(phone, '/complete');

  await sendAlarm(phone);

  assert.equal(phone.state.queuedActionCount, 1);
  assert.equal((await listAlarms(server, driver)).length, 1);
});

test('an alarm overtakes the actions that a refused PIN holds', async (t) => {
  const { phone, driver, trip } = await createArrivedPhone(t, server);
  phone.network.setSignal(false);
  await phone.waitForState((state) => state.connection !== 'connected');
  await phone.actions.startTrip(getWrongPin(trip));
  await phone.synchronize();

  await sendAlarm(phone);

  assert.equal(phone.state.pinState, 'refused');
  assert.equal((await listAlarms(server, driver))[0].tripId, trip.id);
});

test('a second tap overtakes the stalled first one, and raises one alarm', async (t) => {
  const { phone, driver } = await createOnlinePhone(t, server);
  phone.network.failNextRequest('/sos', (forward) => forward().then(stallRequest));
  await phone.session.alarm.raiseAlarm(ORIGIN);
  await waitUntil(async () => (await listAlarms(server, driver)).length === 1);

  await sendAlarm(phone);

  assert.equal((await listAlarms(server, driver)).length, 1);
});

test('a captive portal’s page does not count as sent', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  phone.network.pickFault = () => FAULTS.captivePortal;

  await phone.session.alarm.raiseAlarm(ORIGIN);
  await phone.session.alarm.syncAlarm();

  assert.equal(phone.state.alarm.receivedAt, null);
});

test('an alarm and its acknowledgement cause no alert, speech or notice', async (t) => {
  const { phone, driver } = await createOnlinePhone(t, server);
  const listOutput = () => [phone.device.alertCalls, phone.device.spokenTexts, phone.notices];
  phone.setForeground(false);
  const expected = structuredClone(listOutput());

  await sendAcknowledgedAlarm(phone, driver);
  await phone.synchronize();

  assert.deepEqual(listOutput(), expected);
});

test('an acknowledgement that was missed without signal shows after reconnecting', async (t) => {
  const { phone, driver } = await createOnlinePhone(t, server);
  await sendAlarm(phone);
  phone.network.setSignal(false);
  const { acknowledgedAt } = await acknowledgeAlarm(server, (await listAlarms(server, driver))[0]);
  assert.equal(phone.state.alarm.acknowledgedAt, null);

  phone.network.setSignal(true);

  await phone.waitForState((state) => state.alarm.acknowledgedAt === acknowledgedAt);
});

test('a new alarm does not inherit the acknowledgement of the last one', async (t) => {
  const { phone, driver } = await createOnlinePhone(t, server);
  await sendAcknowledgedAlarm(phone, driver);

  await sendAlarm(phone);

  assert.equal(phone.state.alarm.acknowledgedAt, null);
  assert.equal((await listAlarms(server, driver)).length, 1);
});

test('signing out is refused while the alarm is unsent', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  phone.network.pickFault = (path) => path === '/sos' && FAULTS.droppedRequest;
  await phone.session.alarm.raiseAlarm(null);

  await assert.rejects(phone.runtime.signOut(), /alarm hasn’t been sent/);
});
