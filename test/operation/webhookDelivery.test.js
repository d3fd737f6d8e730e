import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { deliverWebhook } from '@flagfall/server/infrastructure/webhooks/delivery.js';
import { startHttpServer } from './support/httpServers.js';

async function startReceiver(context, respond = (response) => response.end()) {
  const requests = [];
  const server = await startHttpServer((request, response) => {
    requests.push(request);
    respond(response);
  });
  context.after(server.stop);
  return { url: server.url, requests };
}

function deliverTestEvent(webhookUrl) {
  const settings = { webhookUrl, webhookSecret: 'A'.repeat(32) };
  return deliverWebhook(settings, randomUUID(), { type: 'test' });
}

test('a delivery goes to the URL’s path and query, without authorization', async (context) => {
  const { url, requests } = await startReceiver(context);

  await deliverTestEvent(`${url}/events?source=flagfall`);

  assert.equal(requests[0].url, '/events?source=flagfall');
  assert.equal(requests[0].headers.authorization, undefined);
});

test('credentials in the URL are sent as basic authorization', async (context) => {
  const { url, requests } = await startReceiver(context);

  await deliverTestEvent(url.replace('//', '//dispatch:p%40ss@'));

  assert.equal(requests[0].headers.authorization, `Basic ${btoa('dispatch:p@ss')}`);
});

test('a redirect fails the delivery and is not followed', async (context) => {
  const { url, requests } = await startReceiver(context, (response) =>
    response.writeHead(307, { location: '/moved' }).end(),
  );

  await assert.rejects(deliverTestEvent(url), /status 307/);

  assert.equal(requests.length, 1);
});

test('a 2xx response with a large body counts as delivered', async (context) => {
  const { url } = await startReceiver(context, (response) => response.end(Buffer.alloc(5e6)));

  await assert.doesNotReject(deliverTestEvent(url));
});
