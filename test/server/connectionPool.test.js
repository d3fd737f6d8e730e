import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DatabaseUnavailableError } from '@flagfall/server/infrastructure/database/connectionPool.js';
import { openDatabase } from '@flagfall/server/infrastructure/database/database.js';
import { createLogger } from '@flagfall/server/infrastructure/logger.js';
import sql from 'sql-template-tag';
import { startTcpServer } from '../operation/support/tcpProxy.js';
import { createTestDatabase } from '../support/database.js';

const database = await createTestDatabase();
const db = openDatabase(database.url, createLogger({ level: 'silent' }));
after(async () => {
  await db.close();
  await database.drop();
});

test('a transaction that fails inside one SQL string does not affect the next query', async () => {
  await assert.rejects(db.query('begin; select 1 / 0; commit'), /division by zero/);

  assert.deepEqual(await db.queryRow(sql`select 1 as value`), { value: 1 });
});

test('a prepared statement whose table gains a column succeeds when it is retried', async () => {
  const selectSample = sql`select * from samples`;
  await db.query('create table samples as select 1 as first');
  await db.queryRow(selectSample);

  await db.query('alter table samples add column second integer default 2');

  await assert.rejects(db.queryRow(selectSample), DatabaseUnavailableError);
  assert.deepEqual(await db.queryRow(selectSample), { first: 1, second: 2 });
});

function openOwnDatabase(context, url) {
  const ownDb = openDatabase(url, createLogger({ level: 'silent' }));
  context.after(ownDb.close);
  return ownDb;
}

test('a failed statement keeps its connection', async () => {
  const getBackend = () => db.queryRow(sql`select pg_backend_pid()`);
  const backend = await getBackend();

  await assert.rejects(db.queryRow(sql`select 1 / 0`), /division by zero/);

  assert.deepEqual(await getBackend(), backend);
});

test('the startup message has no parameter that PgBouncer refuses', async (context) => {
  let startupMessage;
  const pooler = await startTcpServer((socket) =>
    socket.once('data', (buffer) => {
      startupMessage = buffer;
      socket.destroy();
    }),
  );
  context.after(pooler.stop);

  await assert.rejects(openOwnDatabase(context, `postgres://ana@${pooler.host}/cabs`).query(''));

  const parameters = startupMessage.subarray(8).toString().split('\0').filter(Boolean);
  assert.deepEqual(parameters, ['user', 'ana', 'database', 'cabs', 'client_encoding', 'UTF8']);
});

test('the options in DATABASE_URL override only the settings that they name', async (context) => {
  const url = new URL(database.url);
  url.searchParams.set('options', '-c random_page_cost=3');

  const settings = await openOwnDatabase(context, url.href).queryRow(sql`
    select current_setting('random_page_cost') as page_cost,
      current_setting('statement_timeout') as timeout`);

  assert.deepEqual(settings, { pageCost: '3', timeout: '10s' });
});
