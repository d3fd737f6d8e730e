import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  DatabaseUnavailableError,
  openDatabase,
} from '@flagfall/server/infrastructure/database/database.js';
import { createLogger } from '@flagfall/server/infrastructure/logger.js';
import sql from 'sql-template-tag';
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
