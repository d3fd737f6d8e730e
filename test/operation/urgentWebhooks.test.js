import assert from 'node:assert/strict';
import { json as readJson } from 'node:stream/consumers';
import { test } from 'node:test';
import { queueWebhook } from '@flagfall/server/infrastructure/webhooks/webhookQueue.js';
import { raiseAlarm } from '../support/alarms.js';
import { registerDriver } from '../support/drivers.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { startHttpServer } from './support/httpServers.js';

const DELIVERY_LIMIT = 100;

test('driver.sos overtakes a backlog while every other delivery is stalled', async (t) => {
  const receivedTypes = [];
  let endStall;
  const stall = new Promise((resolve) => (endStall = resolve));
  const receiver = await startHttpServer(async (request, response) => {
    receivedTypes.push((await readJson(request)).type);
    await stall;
    response.writeHead(204).end();
  });
  const settings = { webhookUrl: receiver.url, webhookSecret: btoa('s'.repeat(32)) };
  const server = await startTestServer({ settings });
  t.after(async () => {
    endStall();
    await server.stop();
    await receiver.stop();
  });
  const driver = await registerDriver(server);
  await server.context.runTransaction(async (tx) => {
    for (let index = 0; index < DELIVERY_LIMIT + 30; index++) await queueWebhook(tx, 'test', {});
  });
  await waitUntil(() => receivedTypes.length === DELIVERY_LIMIT);

  await raiseAlarm(server, driver);

  await waitUntil(() => receivedTypes.length > DELIVERY_LIMIT);
  assert.deepEqual(receivedTypes.slice(DELIVERY_LIMIT), ['driver.sos']);
  // A delivery that timed out would have freed a slot.
  assert.doesNotMatch(server.logLines.join(''), /webhook delivery failed/);
});
