import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import pg from 'pg';
import { createApprovedDriver } from '../support/drivers.js';
import { savePayoutMethod } from '../support/money.js';
import { createCluster } from './support/serverProcess.js';
import { startTcpProxy } from './support/tcpProxy.js';

const cluster = await createCluster();
after(cluster.stop);
const server = await cluster.startServer();

test('two processes that start together on an empty database both serve', async (context) => {
  const emptyCluster = await createCluster();
  context.after(emptyCluster.stop);

  const servers = await Promise.all([emptyCluster.startServer(), emptyCluster.startServer()]);

  for (const { publicApi } of servers) {
    assert.deepEqual(await publicApi.get('/health'), { status: 'ok' });
  }
});

test('the server names every missing or weak setting, and no value', async () => {
  const { exit } = cluster.spawnServer({ DISPATCH_API_KEY: 'hunter2', DATA_KEY: '' });

  assert.deepEqual(await exit, {
    exitCode: 1,
    stderr:
      'Flagfall cannot start:\nDISPATCH_API_KEY must have 32 characters or more\nDATA_KEY is required\n',
  });
});

test('an unreachable database is reported as DATABASE_URL', async (context) => {
  const proxy = await startTcpProxy(cluster.databaseUrl);
  context.after(proxy.stop);

  await proxy.runDuringOutage(() =>
    assert.rejects(
      cluster.startServer({ DATABASE_URL: proxy.url }),
      /DATABASE_URL cannot be reached/,
    ),
  );
});

test('a port that is in use is reported as PORT', async () => {
  const start = cluster.startServer({ PORT: new URL(server.url).port });

  await assert.rejects(start, /HOST and PORT cannot be used: listen EADDRINUSE/);
});

test('a DATA_KEY that cannot decrypt the stored payout accounts is refused', async () => {
  await savePayoutMethod(await createApprovedDriver(server));

  await assert.rejects(
    cluster.startServer({ DATA_KEY: 'ab'.repeat(32) }),
    /DATA_KEY is not the key/,
  );
});

for (const [description, getObjectName] of [
  ['tables', () => 'schema public from pg_database_owner'],
  ['a schema', ({ database }) => `database ${database} from current_user`],
]) {
  test(`a role that cannot create ${description} is told what to do`, async (context) => {
    const restrictedCluster = await createCluster();
    context.after(restrictedCluster.stop);
    const client = await new pg.Client(restrictedCluster.databaseUrl).connect();
    await client.query(`revoke create on ${getObjectName(client)}`);
    await client.end();

    const { stderr } = await restrictedCluster.spawnServer().exit;

    assert.match(stderr, /permission denied.*\nThe role must own its database\. .*\n$/);
  });
}
