import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { createTestDatabase, EMPTY_TEMPLATE } from '../../support/database.js';

// A pg_dump of a database that the 1.0.0 server filled through its API. Never regenerate it.
const DUMP_URL = new URL('../fixtures/1.0.0.sql.gz', import.meta.url);

/** The server's time when the dump was taken. */
export const DUMP_TIME = '2027-01-06T15:00:00.000Z';
export const DUMP_PASSWORD = 'correct horse battery';

export async function queryDatabase({ url }, text) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database with the schema and the sample data of release 1.0.0. */
export async function restoreReleasedDatabase() {
  const database = await createTestDatabase(EMPTY_TEMPLATE);
  await queryDatabase(database, gunzipSync(await readFile(DUMP_URL)).toString());
  // pg-boss runs on the system clock, so its job is made due whatever today's date is.
  await queryDatabase(
    database,
    `update pgboss.job set created_on = now(), start_after = now(), keep_until = now() + '1 day'`,
  );
  return database;
}
