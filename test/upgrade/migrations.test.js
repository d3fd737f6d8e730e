import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { migrateDatabase } from '@flagfall/server/infrastructure/database/migrate.js';
import { createLogger } from '@flagfall/server/infrastructure/logger.js';
import { createTestDatabase } from '../support/database.js';
import { queryDatabase, restoreReleasedDatabase } from './support/releasedDatabase.js';

/** Resolves to a {name, columnList} for each table that holds data. */
function listTables(database) {
  return queryDatabase(
    database,
    `select format('%I.%I', table_schema, table_name) as name,
       string_agg(quote_ident(column_name), ', ') as "columnList"
     from information_schema.columns
     where (table_schema = 'public' and table_name <> 'migrations')
       or (table_schema, table_name) = ('pgboss', 'job')
     group by 1 order by 1`,
  );
}

function listRows(database, { name, columnList }) {
  return queryDatabase(
    database,
    `select to_jsonb(released) as row from (select ${columnList} from ${name}) as released order by 1`,
  );
}

function listSchemaDefinitions(database) {
  return queryDatabase(
    database,
    `select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default)
       collate "C" as definition
     from information_schema.columns where table_schema = 'public'
     union all select indexdef from pg_indexes where schemaname = 'public'
     union all select concat_ws(' ', conrelid::regclass, conname)
     from pg_constraint where connamespace = 'public'::regnamespace
     union all select prosrc from pg_proc where pronamespace = 'public'::regnamespace
     order by 1`,
  ).then((rows) => rows.map(({ definition }) => definition.replace(/\s+/g, ' ')));
}

const database = await restoreReleasedDatabase();
after(database.drop);
const releasedTables = await listTables(database);
for (const table of releasedTables) table.rows = await listRows(database, table);
await migrateDatabase(database.url, createLogger({ level: 'silent' }));

test('the sample has rows in every released table', () => {
  const emptyTables = releasedTables.filter(({ rows }) => rows.length === 0);

  assert.deepEqual([releasedTables.length, emptyTables], [22, []]);
});

// For earning_entries, this also proves that no migration posts to the ledger.
for (const table of releasedTables) {
  test(`migrations add, change and delete no row of ${table.name}`, async () => {
    assert.deepEqual(await listRows(database, table), table.rows);
  });
}

// This fails if a released migration has been edited.
test('an upgraded database has the same schema as a new one', async (t) => {
  const newDatabase = await createTestDatabase();
  t.after(newDatabase.drop);

  assert.deepEqual(await listSchemaDefinitions(database), await listSchemaDefinitions(newDatabase));
});
