import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { queueWebhook } from '@flagfall/server/infrastructure/webhooks/webhookQueue.js';
import sql from 'sql-template-tag';
import { startSharedTestServer, startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { startWebhookReceiver } from './support/httpServers.js';

// This server has no webhook URL. It outlives the senders that share its database.
const observer = await startSharedTestServer();
const receiver = await startWebhookReceiver();
after(receiver.stop);

async function startSender(context) {
  const { databaseUrl } = observer.context.settings;
  const sender = await startTestServer({
    settings: { databaseUrl, webhookUrl: receiver.url, webhookSecret: receiver.secret },
  });
  context.after(sender.stop);
  return sender;
}

function queueTestEvents(sender, names) {
  return sender.context.runTransaction(async (tx) => {
    for (const name of names) await queueWebhook(tx, 'test', { name });
  });
}

async function listQueuedNames(names) {
  const jobs = await observer.db.queryRows(sql`select data from pgboss.job`);
  return jobs.map(({ data }) => data.event.data.name).filter((name) => names.includes(name));
}

test('only the refused event of a batch stays in the queue', async (context) => {
  const names = ['first', 'refused', 'last'];
  context.mock.method(receiver, 'getStatus', ({ data }) => (data.name === 'refused' ? 500 : 204));

  await queueTestEvents(await startSender(context), names);

  await waitUntil(async () => (await listQueuedNames(names)).length <= 1);
  assert.deepEqual(await listQueuedNames(names), ['refused']);
});

test('an event that is delivered just before shutdown leaves the queue', async (context) => {
  const sender = await startSender(context);
  await queueTestEvents(sender, ['final']);
  await receiver.waitForDelivery('test', { name: 'final' });

  await sender.stop();

  assert.deepEqual(await listQueuedNames(['final']), []);
});
