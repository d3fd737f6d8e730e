import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTokenClient } from '@flagfall/dev/apiClient.js';
import { createManualClock } from '@flagfall/dev/simulation/clock.js';
import { SECOND_MS } from '@flagfall/rules/time.js';
import { startWebhookReceiver } from '../operation/support/httpServers.js';
import { assertProperties } from '../support/assertProperties.js';
import { getBalance, getEarnings, listPages, parseStatement } from '../support/money.js';
import { startTestServer } from '../support/testServer.js';
import { createStraightTrack, offsetPosition, ORIGIN } from '../support/tracks.js';
import { getDispatchView, performAction } from '../support/trips.js';
import { DUMP_PASSWORD, DUMP_TIME, restoreReleasedDatabase } from './support/releasedDatabase.js';

const database = await restoreReleasedDatabase();
const receiver = await startWebhookReceiver();
const clock = createManualClock(DUMP_TIME);
const settings = {
  databaseUrl: database.url,
  webhookUrl: receiver.url,
  webhookSecret: receiver.secret,
};
const server = { ...(await startTestServer({ settings, clock })), clock };
after(async () => {
  await server.stop();
  receiver.stop();
  await database.drop();
});

async function signIn(email) {
  const credentials = { identifier: email, password: DUMP_PASSWORD };
  const { token } = await server.publicApi.post('/sessions', credentials);
  return { api: createTokenClient(server.url, token) };
}

for (const [email, expectedStatus, expectedTripStatus] of [
  ['pending@example.com', 'pending_review'],
  ['rejected@example.com', 'rejected'],
  ['suspended@example.com', 'suspended'],
  ['history@example.com', 'approved'],
  ['assigned@example.com', 'approved', 'assigned'],
  ['arrived@example.com', 'approved', 'arrived'],
]) {
  test(`${email} signs in and gets the stored account and trip`, async () => {
    const { driver, trip } = await (await signIn(email)).api.get('/me');

    assert.deepEqual([driver.status, trip?.status], [expectedStatus, expectedTripStatus]);
  });
}

test('the history lists every ended trip with its fare', async () => {
  const { trips } = await (await signIn('history@example.com')).api.get('/trips');

  assert.deepEqual(
    trips.map(({ status, finalFare }) => [status, finalFare]),
    [
      ...Array(5).fill(['cancelled', null]),
      ['completed', 23_600],
      ...Array(4).fill(['completed', 6400]),
    ],
  );
});

test('each trip of the history opens with the fare that is listed', async () => {
  const { api } = await signIn('history@example.com');

  for (const { id, finalFare } of (await api.get('/trips')).trips) {
    assertProperties((await api.get(`/trips/${id}`)).trip, { id, finalFare });
  }
});

test('dispatch opens every trip, the anonymised ones too', async () => {
  const pages = await listPages(server.dispatchApi, '/dispatch/trips');
  const trips = pages.flatMap((page) => page.trips);

  const views = await Promise.all(trips.map((trip) => getDispatchView(server, trip)));

  assert.equal(new Set(views.map(({ trip }) => trip.reference)).size, 17);
});

test('earnings show the stored balance and commission', async () => {
  const { balance, totals } = await getEarnings(await signIn('history@example.com'));

  assert.deepEqual([balance, totals.commission], [77_490, 8560]);
});

test('the statement leads from the opening balance to the stored one', async () => {
  const { api } = await signIn('history@example.com');

  const csv = await api.get('/earnings/statement', { responseType: 'arraybuffer' });

  const balances = parseStatement(csv.toString()).map(({ balance }) => balance);
  assert.deepEqual([balances[0], balances.at(-1)], ['0.00', '774.90']);
});

test('dispatch reads the account number of a requested payout', async () => {
  const { payouts } = await server.dispatchApi.get('/dispatch/payouts?state=requested');

  assertProperties(payouts[0], { amount: 65_000, accountRef: '001234564821' });
});

test('the queued webhook is delivered', async () => {
  const { event } = await receiver.waitForDelivery('trip.flagged', {});

  assert.equal(event.data.reason, 'problem');
});

test('the trip in progress is billed for its distance before and after the upgrade', async () => {
  const driver = await signIn('driving@example.com');
  const { trip } = await driver.api.get('/me');
  const durationMs = 25 * SECOND_MS;
  const from = offsetPosition(ORIGIN, { eastM: 500 });
  const pings = createStraightTrack({ from, startTime: clock.now(), distanceM: 500, durationMs });
  clock.advance(durationMs);
  await driver.api.post('/pings', { pings });

  const completedTrip = await performAction(server, { driver, trip }, 'complete');
  await performAction(server, { driver, trip }, 'collect-cash');

  assertProperties(completedTrip, { status: 'completed', distanceKm: 1, finalFare: 6400 });
  assert.equal(await getBalance(driver), -1280);
});
