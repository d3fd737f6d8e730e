import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DatabaseUnavailableError } from '@flagfall/server/infrastructure/database/connectionPool.js';
import { openDatabase } from '@flagfall/server/infrastructure/database/database.js';
import { createLogger } from '@flagfall/server/infrastructure/logger.js';
import sql from 'sql-template-tag';
import { createTestDatabase } from '../support/database.js';

const INSERT_SAMPLE = sql`insert into samples values (1)`;
const COUNT_SAMPLES = sql`select count(*) from samples`;
const FAILING_STATEMENT = sql`select 1 / 0`;

const database = await createTestDatabase();
const db = openDatabase(database.url, createLogger({ level: 'silent' }));
await db.query('create table samples (value integer)');
beforeEach(() => db.query('delete from samples'));
after(async () => {
  await db.close();
  await database.drop();
});

test('a query sees the statements that were enqueued before it', async () => {
  const { count } = await db.runTransaction((txDb) => {
    txDb.enqueue(INSERT_SAMPLE);
    return txDb.queryRow(COUNT_SAMPLES);
  });

  assert.equal(count, 1);
});

test('an enqueued statement is rolled back when the transaction throws', async () => {
  const transaction = db.runTransaction(async (txDb) => {
    txDb.enqueue(INSERT_SAMPLE);
    throw new Error('Refused');
  });

  await assert.rejects(transaction, /Refused/);
  assert.deepEqual(await db.queryRow(COUNT_SAMPLES), { count: 0 });
});

for (const [source, statement, expectedError] of [
  ['PostgreSQL', FAILING_STATEMENT, /division by zero/],
  ['pg', sql`select ${{ value: 1n }}::jsonb`, DatabaseUnavailableError],
]) {
  test(`a last enqueued statement that fails in ${source} prevents the commit`, async () => {
    const transaction = db.runTransaction(async (txDb) => {
      txDb.enqueue(INSERT_SAMPLE);
      txDb.enqueue(statement);
    });

    await assert.rejects(transaction, expectedError);
    assert.deepEqual(await db.queryRow(COUNT_SAMPLES), { count: 0 });
  });
}

test('a query after a failed statement rejects with that statement’s error', async () => {
  const transaction = db.runTransaction((txDb) => {
    txDb.enqueue(FAILING_STATEMENT);
    return txDb.queryRow(COUNT_SAMPLES);
  });

  await assert.rejects(transaction, /division by zero/);
});
