import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMs, MINUTE_MS } from '@flagfall/rules/time.js';
import { listPings } from '@flagfall/server/features/pings/queries.js';
import sql from 'sql-template-tag';
import { createOnlineDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { ORIGIN } from '../support/tracks.js';

const server = await startSharedTestServer();

test('a ping’s time is read in UTC with its milliseconds, whatever the session’s zone', async () => {
  const driver = await createOnlineDriver(server);
  const recordedAt = addMs(server.clock.now(), 1070).toISOString();
  server.clock.advance(MINUTE_MS);
  await driver.api.post('/pings', { pings: [{ ...ORIGIN, recordedAt }] });

  const [ping] = await server.db.runTransaction(async (db) => {
    await db.execute(sql`set local time zone 'Asia/Kathmandu'`);
    return listPings(db, driver.id, recordedAt, recordedAt);
  });

  assert.equal(ping.recordedAt, recordedAt);
});
