import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { createOnlineDriver } from '../support/drivers.js';
import { runPeriodicTasks } from '../support/periodicTasks.js';
import { startRestartableServer } from '../support/restartableServer.js';
import { waitUntil } from '../support/waitUntil.js';

const OUTAGE_MS = 15 * MINUTE_MS;

const server = await startRestartableServer();
after(server.stop);

async function getStateAfterTasks({ id }) {
  await runPeriodicTasks(server);
  return (await server.dispatchApi.get(`/dispatch/drivers/${id}`)).driver.onlineState;
}

test('an idle driver stays online through a long stop of the server', async () => {
  const driver = await createOnlineDriver(server);

  await server.restart({ downtimeMs: OUTAGE_MS });
  server.clock.advance(10 * MINUTE_MS - 1);

  assert.equal(await getStateAfterTasks(driver), 'online');
});

test('a driver who stays silent for ten minutes after the outage goes offline', async () => {
  const driver = await createOnlineDriver(server);
  await server.restart({ downtimeMs: OUTAGE_MS });

  server.clock.advance(10 * MINUTE_MS);

  await waitUntil(async () => (await getStateAfterTasks(driver)) !== 'online');
  assert.equal(await getStateAfterTasks(driver), 'offline');
});

test('an idle driver stays online after a process could run no job for long', async (context) => {
  const driver = await createOnlineDriver(server);
  const getSystemTimeMs = Date.now;

  context.mock.method(Date, 'now', () => getSystemTimeMs() + OUTAGE_MS);
  server.clock.advance(OUTAGE_MS);

  assert.equal(await getStateAfterTasks(driver), 'online');
});
