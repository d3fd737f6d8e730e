import { after } from 'node:test';
import { anonymizeDeletedDrivers } from '@flagfall/server/features/privacy/deletion.js';
import sql from 'sql-template-tag';
import { startWebhookReceiver } from '../../operation/support/httpServers.js';
import { startSharedTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

/** Starts a shared server whose webhook deliveries fail, which keeps their jobs in the database. */
export async function startServerWithFailingWebhooks() {
  const receiver = await startWebhookReceiver();
  receiver.getStatus = () => 503;
  const server = await startSharedTestServer({
    settings: { webhookUrl: receiver.url, webhookSecret: receiver.secret },
  });
  after(receiver.stop);
  return server;
}

/** Runs the job, and reports whether the driver is anonymised. */
export async function runAnonymization(server, driver) {
  await anonymizeDeletedDrivers(server.context);
  const row = await server.db.queryRow(
    sql`select anonymized_at from drivers where id = ${driver.id}`,
  );
  return row.anonymizedAt !== null;
}

// The server's own scheduler may hold the driver's lock, in which case a run skips the driver.
export function waitUntilAnonymized(server, driver) {
  return waitUntil(() => runAnonymization(server, driver));
}

export async function deleteAndAnonymize(server, driver) {
  await driver.api.delete('/me');
  await waitUntilAnonymized(server, driver);
}
