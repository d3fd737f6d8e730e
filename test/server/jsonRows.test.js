import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseJsonRow } from '@flagfall/server/infrastructure/database/rows.js';
import sql, { raw } from 'sql-template-tag';
import { startSharedTestServer } from '../support/testServer.js';
import { createCompletedRide } from '../support/trips.js';

const server = await startSharedTestServer();
await createCompletedRide(server);

for (const table of ['trips', 'drivers', 'cities', 'ride_offers']) {
  test(`a row of ${table} reads the same as JSON and as columns`, async () => {
    const jsonRow = await server.db.queryJsonRow(raw(`select to_json(${table}) from ${table}`));

    assert.ok(jsonRow.id);
    assert.deepEqual(jsonRow, await server.db.queryRow(raw(`select * from ${table}`)));
  });
}

test('a column’s name tells whether it holds a timestamp', async () => {
  const columns = await server.db.queryRows(sql`
    select column_name as name, udt_name = 'timestamptz' as is_timestamp
    from information_schema.columns
    where table_name in ('trips', 'drivers', 'cities', 'ride_offers')`);

  const misnamedColumns = columns.filter(({ name, isTimestamp }) => {
    const [value] = Object.values(parseJsonRow({ [name]: '2027-01-13T12:00:00-03:00' }));
    return isTimestamp !== (value === '2027-01-13T15:00:00.000Z');
  });

  assert.ok(columns.length > 0);
  assert.deepEqual(misnamedColumns, []);
});

for (const time of ['0001-01-01T00:00:00Z', '1900-01-01T00:00:00Z', '9999-12-31T23:59:59-08:00']) {
  test(`${time} reads the same as JSON and as a column, in a local time zone`, async () => {
    const selectTime = sql`select ${time}::timestamptz as ended_at`;

    const [jsonRow, row] = await server.db.runTransaction((txDb) => {
      txDb.enqueue(sql`set local time zone 'America/Montevideo'`);
      return Promise.all([
        txDb.queryJsonRow(sql`select to_json(sample) from (${selectTime}) as sample`),
        txDb.queryRow(selectTime),
      ]);
    });

    assert.deepEqual(jsonRow, row);
  });
}
