import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALERT_KINDS } from '@flagfall/rules/schemas/accounts.js';
import { MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { setStatus } from '../support/accounts.js';
import { approveDriver, registerDriver } from '../support/drivers.js';
import { runPeriodicTasks } from '../support/periodicTasks.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createAssignedPhone, createOnlinePhone, createPhone } from './support/phones.js';

const server = await startSharedTestServer();

async function turnAlertsOff(phone) {
  const alertSettings = Object.fromEntries(ALERT_KINDS.map((kind) => [kind, false]));
  await phone.session.api.patch('/me', { alertSettings });
  await phone.synchronize();
}

/** Runs `action`, and resolves once the phone has received the notification with `title`. */
async function receiveNotification(phone, title, action) {
  const received = new Promise((resolve) => {
    phone.session.events.on('notification.new', (data) => data.title === title && resolve());
  });
  await action();
  await received;
}

test('a suspension alerts although every switch is off', async (t) => {
  const { phone, driver } = await createOnlinePhone(t, server);
  await turnAlertsOff(phone);

  await receiveNotification(phone, 'Account suspended', () =>
    setStatus(server, driver, 'suspended'),
  );

  assert.match(phone.notices.join(), /^Account suspended/);
});

test('an approval alerts although the reviews of its documents are muted', async (t) => {
  const driver = await registerDriver(server);
  const phone = await createPhone(t, server);
  await phone.runtime.signIn({ token: driver.token, driver });
  await turnAlertsOff(phone);

  await receiveNotification(phone, 'You’re approved', () => approveDriver(server, driver));

  assert.deepEqual(phone.notices, ['You’re approved. Go online whenever you’re ready.']);
});

test('dispatch’s answer alerts although every switch is off', async (t) => {
  const { phone, trip, getServerView } = await createAssignedPhone(t, server);
  await phone.actions.reportProblem(trip.id, 'The pickup is wrong');
  await turnAlertsOff(phone);
  const [flag] = (await getServerView()).flags;

  await receiveNotification(phone, 'Dispatch reviewed your trip', () =>
    server.dispatchApi.patch(`/dispatch/flags/${flag.id}`, { answer: 'Use the side gate' }),
  );

  assert.deepEqual(phone.notices, [
    'Reported. Dispatch will answer in your inbox.',
    'Dispatch reviewed your trip. Use the side gate',
  ]);
});

test('a cancellation stays silent when its switch is off', async (t) => {
  const { phone, trip } = await createAssignedPhone(t, server, { isForeground: false });
  await turnAlertsOff(phone);
  phone.device.alertCalls = [];

  await receiveNotification(phone, 'Trip cancelled', () =>
    server.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`),
  );

  assert.deepEqual(phone.device.alertCalls, []);
});

test('being taken offline without signal alerts once signal returns', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  await turnAlertsOff(phone);
  phone.network.setSignal(false);
  server.clock.advance(11 * MINUTE_MS);
  await runPeriodicTasks(server);

  await phone.synchronize();

  assert.match(phone.notices.join(), /^You’re offline/);
});

test('a suspension without signal alerts once signal returns', async (t) => {
  const { phone, driver } = await createOnlinePhone(t, server);
  phone.network.setSignal(false);
  phone.network.isFrameLost = (type) => type === 'notification.new';
  server.clock.advance(SECOND_MS);
  await setStatus(server, driver, 'suspended');

  await phone.synchronize();

  assert.match(phone.notices.join(), /^Account suspended/);
});
