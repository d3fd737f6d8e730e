import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createLocalPushChannel } from '@flagfall/dev/localPushChannel.js';
import { SECOND_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { startSharedTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';
import { bookTrip } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  createAssignedPhone,
  createOnlinePhone,
  createPhone,
  offerTrip,
  prepareDriver,
} from './support/phones.js';

const server = await startSharedTestServer();

function listCalls(phone, methodName) {
  const calls = phone.device.alertCalls.filter(({ name }) => name === methodName);
  return calls.map((call) => call.argument);
}

async function postBonus(phone) {
  const { unreadNotificationCount } = phone.state;
  const entry = { reference: randomUUID(), type: 'bonus', amount: 5000 };
  await server.dispatchApi.post(`/dispatch/drivers/${phone.state.driver.id}/entries`, entry);
  await phone.waitForState((state) => state.unreadNotificationCount > unreadNotificationCount);
}

/** Returns an online phone in the background, and `sendPush`, which delivers a push message. */
async function createPushPhone(t, pushToken = null) {
  const pushChannel = {
    register: async () => pushToken,
    onMessage: t.mock.fn(),
    unregister: t.mock.fn(),
  };
  const ride = await createOnlinePhone(t, server, { pushChannel, isForeground: false });
  return { ...ride, pushChannel, sendPush: pushChannel.onMessage.mock.calls[0].arguments[0] };
}

test('an offer rings once, however often it is delivered, until it closes', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  await offerTrip(phone);
  phone.network.setSignal(false);
  await phone.synchronize();

  phone.session.offers.declineOffer(phone.state.offer.id);

  assert.deepEqual(
    phone.device.alertCalls.map((call) => call.name),
    ['startRinging', 'stopRinging', 'cancelNotification'],
  );
});

test('an offer in the background rings, because silent mode mutes a notification', async (t) => {
  const { phone } = await createOnlinePhone(t, server, { isForeground: false });

  await offerTrip(phone);

  assert.equal(listCalls(phone, 'startRinging').length, 1);
});

test('an offer keeps ringing when the driver leaves the app, with one notification', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  await offerTrip(phone);

  // iOS reports "inactive" and then "background".
  phone.setForeground(false);
  phone.setForeground(false);

  assert.deepEqual(
    phone.device.alertCalls.map((call) => call.name),
    ['startRinging', 'showNotification'],
  );
});

test('an offer in the background raises a notification that lasts as long as it', async (t) => {
  const { phone } = await createOnlinePhone(t, server, { isForeground: false });

  await offerTrip(phone);

  assertProperties(listCalls(phone, 'showNotification')[0], {
    kind: 'offer',
    refId: phone.state.offer.id,
    timeoutMs: 20_000,
  });
});

test('a passenger’s message alerts once, although a refresh delivers it again', async (t) => {
  const { phone, trip } = await createAssignedPhone(t, server);
  phone.setForeground(false);

  await server.dispatchApi.post(`/dispatch/trips/${trip.id}/messages`, { body: 'Blue door' });
  await phone.waitForState((state) => state.unreadMessageCount === 1);
  await phone.synchronize();

  assert.deepEqual(
    listCalls(phone, 'showNotification').map(({ title, body }) => [title, body]),
    [['Martín', 'Blue door']],
  );
});

test('a cancellation during lost signal alerts a driver in another app once it returns', async (t) => {
  const { phone, driver, trip } = await createAssignedPhone(t, server);
  const observerSocket = await openTestSocket(server.url, driver.token);
  phone.setForeground(false);
  phone.network.setSignal(false);
  server.clock.advance(SECOND_MS);
  await server.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`);
  await observerSocket.takeFrame('notification.new', ({ topic }) => topic === 'cancellation');

  await phone.synchronize();

  assert.deepEqual(
    listCalls(phone, 'showNotification').map(({ topic, refId }) => [topic, refId]),
    [['cancellation', trip.id]],
  );
});

test('the kinds of alert that are turned off stay silent', async (t) => {
  const { phone, driver } = await createOnlinePhone(t, server);
  const alertSettings = { ...phone.state.driver.alertSettings, offer: false, payout: false };
  await driver.api.patch('/me', { alertSettings });
  await phone.synchronize();

  await offerTrip(phone);
  await postBonus(phone);

  assert.deepEqual([phone.device.alertCalls, phone.notices], [[], []]);
});

test('a notification that comes by the socket and by the PushChannel alerts once', async (t) => {
  const pushChannel = createLocalPushChannel();
  const phone = await createPhone(t, server, { pushChannel, isForeground: false });
  pushChannel.followRuntime(phone.runtime);
  await phone.signIn(await prepareDriver(server));
  await phone.synchronize();
  const onNotification = t.mock.fn();
  phone.session.events.on('notification.new', onNotification);

  await postBonus(phone);

  await waitUntil(() => onNotification.mock.callCount() === 2);
  assert.equal(listCalls(phone, 'showNotification').length, 1);
});

test('the PushChannel is registered with the server for the length of the session', async (t) => {
  const { phone, driver, pushChannel } = await createPushPhone(t, 'test-push-token');
  const pushToken = await waitUntil(async () => (await driver.api.get('/me')).driver.pushToken);

  await phone.runtime.signOut();

  assert.deepEqual([pushToken, pushChannel.unregister.mock.callCount()], ['test-push-token', 1]);
});

test('a push message brings in an offer that the socket has missed', async (t) => {
  const { phone, driver, sendPush } = await createPushPhone(t);
  phone.network.isFrameLost = (type) => type !== 'heartbeat';
  await bookTrip(server, { city: phone.state.city.id });

  sendPush({ id: randomUUID(), driverId: driver.id, kind: 'offer' });

  await phone.waitForState((state) => state.offer);
  assert.deepEqual(
    listCalls(phone, 'showNotification').map((alert) => alert.id),
    [phone.state.offer.id],
  );
});

test('a push message for another driver is ignored', async (t) => {
  const { phone, sendPush } = await createPushPhone(t);

  sendPush({ id: randomUUID(), driverId: randomUUID(), kind: 'payout', title: 'Paid', body: '$5' });

  assert.deepEqual(phone.device.alertCalls, []);
});
