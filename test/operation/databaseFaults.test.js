import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { SESSION_ENDED_CLOSE_CODE } from '@flagfall/rules/protocol.js';
import { createOnlineDriver, registerDriver, sendPosition } from '../support/drivers.js';
import { openTestSocket } from '../support/testSocket.js';
import { ORIGIN } from '../support/tracks.js';
import { bookTrip, createAssignedRide } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';
import { startAppSession } from './support/appSession.js';
import { startWebhookReceiver } from './support/httpServers.js';
import { cancelRide, finishRide, sendPassengerMessage, signInAgain } from './support/rides.js';
import { createCluster } from './support/serverProcess.js';
import { startTcpProxy } from './support/tcpProxy.js';
import { listMissingKeys, writeThroughFault } from './support/writeLoad.js';

const cluster = await createCluster();
after(cluster.stop);
const proxy = await startTcpProxy(cluster.databaseUrl);
after(proxy.stop);
const [server, healthyServer] = await Promise.all([
  cluster.startServer({ DATABASE_URL: proxy.url }),
  cluster.startServer(),
]);

// Every test cuts the connections, and the next one needs a process that has recovered.
afterEach(async () => {
  await waitUntil(() => server.findLog('event listener reconnected'));
  server.clearLogs();
});

async function connectApp(context, driver) {
  const session = await startAppSession(server.url, driver);
  context.after(session.stop);
  return session.store;
}

test('during an outage every kind of request answers 503', async () => {
  const driver = await createOnlineDriver(server);
  const requests = [
    () => server.publicApi.get('/health'),
    () => driver.api.get('/me'),
    () => driver.api.post('/shifts/end', {}),
    () => sendPosition(server, driver, ORIGIN),
    () => signInAgain(server, driver),
    () => bookTrip(server, { city: driver.profile.city }),
  ];

  await proxy.runDuringOutage(async () => {
    for (const request of requests) await assert.rejects(request, { status: 503 });
    await assert.rejects(openTestSocket(server.url, driver.token), /503/);
  });
});

test('the same process and token finish a ride after an outage', async () => {
  const ride = await createAssignedRide(server);

  await proxy.runDuringOutage(() => assert.rejects(finishRide(server, ride), { status: 503 }));
  await waitUntil(() => server.publicApi.get('/health').catch(() => null));

  assert.equal((await finishRide(server, ride)).status, 'completed');
});

test('cutting every connection loses no acknowledged write, and fails others with 503', async () => {
  const driver = await createOnlineDriver(server);

  const result = await writeThroughFault(server, driver, proxy.destroyConnections);

  assert.deepEqual(await listMissingKeys(cluster.databaseUrl, result.acknowledgedKeys), []);
  assert.deepEqual(
    result.failureStatuses.filter((status) => status !== 503),
    [],
  );
});

test('the app gets an offer that was made while its process was cut off', async (context) => {
  const driver = await createOnlineDriver(healthyServer);
  const store = await connectApp(context, driver);

  const trip = await proxy.runDuringOutage(() =>
    bookTrip(healthyServer, { city: driver.profile.city }),
  );

  assert.equal((await waitUntil(() => store.getState().offer)).tripId, trip.id);
});

test('the app gets a message that was sent while its process was cut off', async (context) => {
  const ride = await createAssignedRide(healthyServer);
  const store = await connectApp(context, ride.driver);

  await proxy.runDuringOutage(() => sendPassengerMessage(healthyServer, ride, 'By the kiosk'));

  assert.equal((await waitUntil(() => store.getState().messages[0])).body, 'By the kiosk');
});

test('the app learns of a cancellation made while its process was cut off', async (context) => {
  const ride = await createAssignedRide(healthyServer);
  const store = await connectApp(context, ride.driver);

  await proxy.runDuringOutage(() => cancelRide(healthyServer, ride));

  assert.equal(await waitUntil(() => store.getState().trip.cancelledBy), 'dispatch');
});

test('a session that ended while its process was cut off loses its socket', async () => {
  const { driver } = await createAssignedRide(server);

  await proxy.runDuringOutage(() => signInAgain(healthyServer, driver));

  assert.equal(await driver.socket.closeCode, SESSION_ENDED_CLOSE_CODE);
});

test('an outage during a webhook delivery does not end the process', async (context) => {
  const receiver = await startWebhookReceiver();
  context.after(receiver.stop);
  const sender = await cluster.startServer({
    DATABASE_URL: proxy.url,
    DISPATCH_WEBHOOK_URL: receiver.url,
    DISPATCH_WEBHOOK_SECRET: receiver.secret,
  });
  let answerDelivery;
  receiver.getStatus = () => new Promise((resolve) => (answerDelivery = resolve));
  await registerDriver(sender);
  await waitUntil(() => answerDelivery);

  await proxy.runDuringOutage(() => {
    answerDelivery(204);
    return waitUntil(() => sender.findLog('webhook queue failed') || !sender.isRunning());
  });

  assert.deepEqual(await sender.publicApi.get('/health'), { status: 'ok' });
});
