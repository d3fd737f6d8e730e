import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BATCH_SIZE } from '@flagfall/server/features/privacy/queries.js';
import sql from 'sql-template-tag';
import { registerDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { deleteAndAnonymize, waitUntilAnonymized } from './support/deletion.js';

const server = await startSharedTestServer();

test('a driver with more pings than one statement may delete is erased', async () => {
  const driver = await registerDriver(server);
  await server.db.execute(sql`
    insert into location_pings (driver_id, recorded_at, lat, lng)
    select ${driver.id}, ${server.clock.now()}::timestamptz - age * interval '5 s', 1, 1
    from generate_series(1, ${3.5 * BATCH_SIZE}) as age`);
  await server.db.query(`
    create function time_out_large_delete() returns trigger language plpgsql as $$ begin
      if (select count(*) from deleted) > ${BATCH_SIZE} then raise query_canceled; end if;
      return null;
    end $$;
    create trigger time_out_large_delete after delete on location_pings
      referencing old table as deleted execute function time_out_large_delete()`);

  await deleteAndAnonymize(server, driver);

  assert.deepEqual(await server.db.queryRows(sql`select from location_pings`), []);
});

test('a junk applicant that dispatch removes leaves no files', async () => {
  const applicant = await registerDriver(server);

  await server.dispatchApi.delete(`/dispatch/drivers/${applicant.id}`);
  await waitUntilAnonymized(server, applicant);

  assert.deepEqual(await server.db.queryRows(sql`select from document_files`), []);
});
