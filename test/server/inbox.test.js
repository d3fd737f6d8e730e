import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND_MS } from '@flagfall/rules/time.js';
import { createOnlineDriver, registerDriver } from '../support/drivers.js';
import { listPages, postEntry } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createAssignedRide, createCompletedRide, createOfferedRide } from '../support/trips.js';

const server = await startSharedTestServer();

async function createDriverWithThreeAlerts() {
  const driver = await registerDriver(server);
  for (const amount of [100, 200, 300]) {
    server.clock.advance(SECOND_MS);
    await postEntry(server, driver, { amount });
  }
  return driver;
}

async function getUnreadCount(driver) {
  return (await driver.api.get('/me')).unreadNotificationCount;
}

async function listNotifications(driver) {
  return (await driver.api.get('/notifications')).notifications;
}

test('the inbox is paged, newest first', async () => {
  const driver = await createDriverWithThreeAlerts();

  const pages = await listPages(driver.api, '/notifications', { limit: 2 });

  assert.deepEqual(
    pages.map((page) => page.notifications.map(({ title }) => title)),
    [['$3 bonus', '$2 bonus'], ['$1 bonus']],
  );
});

test('marking one alert as read leaves the others unread', async () => {
  const driver = await createDriverWithThreeAlerts();
  const [{ id }] = await listNotifications(driver);

  await driver.api.post('/notifications/read', { ids: [id] });

  assert.equal(await getUnreadCount(driver), 2);
});

test('marking without ids clears the unread count', async () => {
  const driver = await createDriverWithThreeAlerts();

  await driver.api.post('/notifications/read', {});

  assert.equal(await getUnreadCount(driver), 0);
});

test('another driver cannot mark an alert as read', async () => {
  const driver = await createDriverWithThreeAlerts();
  const [{ id }] = await listNotifications(driver);
  const otherDriver = await registerDriver(server);

  await otherDriver.api.post('/notifications/read', { ids: [id] });

  assert.equal(await getUnreadCount(driver), 3);
});

test('a new alert reaches the open socket', async () => {
  const driver = await createOnlineDriver(server);

  await postEntry(server, driver, { amount: 100, note: 'Rainy day' });

  const alert = await driver.socket.takeFrame('notification.new', ({ kind }) => kind === 'payout');
  assert.equal(alert.body, 'Rainy day');
});

test('an offer is listed as already read', async () => {
  const { driver, offer } = await createOfferedRide(server);

  const { kind, read } = (await listNotifications(driver)).find(({ refId }) => refId === offer.id);

  assert.deepEqual([kind, read], ['offer', true]);
});

test('the list of offers says what became of each', async () => {
  const { driver } = await createAssignedRide(server);

  const { notifications } = await driver.api.get('/notifications?group=offers');

  assert.deepEqual(
    notifications.map(({ offerResponse }) => offerResponse),
    ['accepted'],
  );
});

test('the list of updates leaves out offers', async () => {
  const { driver } = await createOfferedRide(server);
  const expected = (await listNotifications(driver)).filter(({ kind }) => kind !== 'offer');

  const { notifications } = await driver.api.get('/notifications?group=updates');

  assert.deepEqual(notifications, expected);
});

test('the alert of a rating has the topic "rating"', async () => {
  const { driver, trip } = await createCompletedRide(server);
  server.clock.advance(SECOND_MS);

  await server.dispatchApi.post(`/dispatch/trips/${trip.id}/rating`, { rating: 5 });

  assert.equal((await listNotifications(driver))[0].topic, 'rating');
});

test('the alert of a cancelled trip has the topic "cancellation"', async () => {
  const { driver, trip } = await createAssignedRide(server);
  server.clock.advance(SECOND_MS);

  await server.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`);

  assert.equal((await listNotifications(driver))[0].topic, 'cancellation');
});
