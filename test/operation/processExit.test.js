import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { after, test } from 'node:test';
import { createCity, createOnlineDriver } from '../support/drivers.js';
import { createBookingBody, createOfferedRide, getDispatchView } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';
import { startAppSession } from './support/appSession.js';
import { createCluster } from './support/serverProcess.js';
import { startTcpProxy } from './support/tcpProxy.js';
import { listMissingKeys, writeThroughFault } from './support/writeLoad.js';

const GOING_AWAY_CLOSE_CODE = 1001;

const cluster = await createCluster();
after(cluster.stop);
const survivingServer = await cluster.startServer();

test('SIGKILL loses no acknowledged ping, booking or entry', async () => {
  const server = await cluster.startServer();
  const driver = await createOnlineDriver(server);

  const { acknowledgedKeys } = await writeThroughFault(server, driver, () =>
    server.sendSignal('SIGKILL'),
  );

  assert.deepEqual(await listMissingKeys(cluster.databaseUrl, acknowledgedKeys), []);
});

test('after SIGKILL the app reconnects and repeats the accept that was lost', async (context) => {
  const server = await cluster.startServer();
  const loadBalancer = await startTcpProxy(server.url);
  context.after(loadBalancer.stop);
  const { driver, trip, offer } = await createOfferedRide(server);
  const session = await startAppSession(loadBalancer.url, driver);
  context.after(session.stop);

  loadBalancer.setTarget(survivingServer.url);
  server.sendSignal('SIGKILL');
  session.offers.acceptOffer(offer.id);

  await waitUntil(() => session.store.getState().trip?.status === 'assigned');
  assert.equal((await getDispatchView(survivingServer, trip)).trip.driverId, driver.id);
});

test('SIGTERM closes sockets as going away, and exits with 0', async () => {
  const server = await cluster.startServer();
  const { socket } = await createOnlineDriver(server);

  const exit = await server.sendSignal('SIGTERM');

  assert.equal(await socket.closeCode, GOING_AWAY_CLOSE_CODE);
  assert.deepEqual(exit, { exitCode: 0, stderr: '' });
});

test('SIGTERM lets a request in flight finish', async () => {
  const server = await cluster.startServer();
  const booking = createBookingBody({ city: await createCity(server) });
  const request = createRequest(`${server.url}/dispatch/trips`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${cluster.dispatchApiKey}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exit = server.sendSignal('SIGTERM');
  await waitUntil(() => server.findLog('server stopping'));
  const [response] = await once(request.end(JSON.stringify(booking)), 'response');

  assert.equal(response.resume().statusCode, 201);
  assert.equal((await exit).exitCode, 0);
});
