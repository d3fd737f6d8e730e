import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createOnlineDriver } from '../support/drivers.js';
import { createAssignedRide } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';
import { finishRide } from './support/rides.js';
import { createCluster } from './support/serverProcess.js';
import { startTcpServer } from './support/tcpProxy.js';

const URL_SCHEMES_BY_SETTING = {
  SMTP_URL: 'smtp',
  SMS_GATEWAY_URL: 'http',
  OSRM_URL: 'http',
  DISPATCH_WEBHOOK_URL: 'http',
};

const FAULTS = {
  'reset every connection': (socket) => socket.resetAndDestroy(),
  'never answer': (socket) => socket.resume(),
};

const cluster = await createCluster();
after(cluster.stop);

async function startServerWithFaultyServices(context, handleConnection) {
  const uncalledSettings = new Set(Object.keys(URL_SCHEMES_BY_SETTING));
  const environment = { DISPATCH_WEBHOOK_SECRET: 'A'.repeat(32) };
  for (const [name, scheme] of Object.entries(URL_SCHEMES_BY_SETTING)) {
    const service = await startTcpServer((socket) => {
      uncalledSettings.delete(name);
      handleConnection(socket);
    });
    context.after(service.stop);
    environment[name] = `${scheme}://${service.host}`;
  }
  const server = await cluster.startServer(environment);
  context.after(() => server.sendSignal('SIGKILL'));
  return { server, uncalledSettings };
}

for (const [description, handleConnection] of Object.entries(FAULTS)) {
  test(`a ride completes while mail, SMS, router and webhooks ${description}`, async (context) => {
    const { server, uncalledSettings } = await startServerWithFaultyServices(
      context,
      handleConnection,
    );
    const driver = await createOnlineDriver(server);
    await driver.api.post('/me/contacts/email/codes');
    await driver.api.post('/me/contacts/phone/codes');

    const ride = await createAssignedRide(server, { driver });
    await waitUntil(() => uncalledSettings.size === 0);
    const trip = await finishRide(server, ride);

    assert.equal(trip.status, 'completed');
    assert.equal(trip.route.isApproximate, true);
  });
}
