import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OFFER_DURATION_MS } from '@flagfall/rules/stages.js';
import { DAY_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import sql, { raw } from 'sql-template-tag';
import { createCity, createOnlineDriver } from '../support/drivers.js';
import { runPeriodicTasks } from '../support/periodicTasks.js';
import { startSharedTestServer } from '../support/testServer.js';
import { bookTrip, createOfferedRide } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startSharedTestServer();
await server.db.query(`
  create function fail_write() returns trigger language plpgsql
  as $$ begin raise exception 'Damaged row'; end $$`);

const createDriverId = async () => (await createOnlineDriver(server)).id;

// `createId` makes a record that falls due after `delayMs`. Its rows in `table`, found by `column`,
// match `isWaiting` until the job has processed them.
const JOBS = {
  'offer expiry': {
    createId: async () => (await createOfferedRide(server)).offer.id,
    delayMs: OFFER_DURATION_MS,
    rows: { table: 'ride_offers', column: 'id', isWaiting: `response = 'pending'` },
  },
  matching: {
    createId: async () => (await bookTrip(server, { city: await createCity(server) })).id,
    delayMs: 3 * MINUTE_MS,
    rows: { table: 'trips', column: 'id', isWaiting: `status = 'requested'` },
  },
  'the end of silent shifts': {
    createId: createDriverId,
    delayMs: 10 * MINUTE_MS,
    rows: { table: 'shifts', column: 'driver_id', isWaiting: 'ended_at is null' },
  },
  'expiry warnings': {
    async createId() {
      const id = await createDriverId();
      await server.db.execute(sql`
        update documents set expires_on = ${server.clock.now()}::timestamptz::date + 35
        where driver_id = ${id} and type = 'licence'`);
      return (
        await server.db.queryRow(
          sql`select id from documents where driver_id = ${id} and type = 'licence'`,
        )
      ).id;
    },
    delayMs: 10 * DAY_MS,
    rows: { table: 'documents', column: 'id', isWaiting: 'warned_days is null' },
  },
  'ping retention': {
    createId: createDriverId,
    delayMs: 31 * DAY_MS,
    rows: { table: 'location_pings', column: 'driver_id', isWaiting: 'true' },
  },
  erasure: {
    async createId() {
      const { id, api } = await createOnlineDriver(server);
      await server.db.execute(sql`update drivers set balance = 1 where id = ${id}`);
      await api.delete('/me');
      return id;
    },
    delayMs: 31 * DAY_MS,
    rows: { table: 'vehicles', column: 'driver_id', isWaiting: 'true' },
  },
};

function waitUntilProcessed({ table, column, isWaiting }, id) {
  const statement = sql`select 1 from ${raw(table)} where ${raw(column)} = ${id} and ${raw(isWaiting)}`;
  return waitUntil(async () => {
    await runPeriodicTasks(server);
    return !(await server.db.queryRow(statement));
  });
}

for (const [name, { createId, delayMs, rows }] of Object.entries(JOBS)) {
  test(`a failing row is logged, does not hold up ${name}, and is retried later`, async () => {
    const [failingId, otherId] = [await createId(), await createId()];
    await server.db.query(`
      create trigger fail_write before update or delete on ${rows.table}
      for each row when (old.${rows.column} = '${failingId}') execute function fail_write()`);

    server.clock.advance(delayMs);
    await waitUntilProcessed(rows, otherId);
    const logLine = await waitUntil(() =>
      server.logLines.find((line) => line.includes(`"rowId":"${failingId}"`)),
    );
    await server.db.query(`drop trigger fail_write on ${rows.table}`);
    server.clock.advance(MINUTE_MS);
    await waitUntilProcessed(rows, failingId);

    assert.equal(JSON.parse(logLine).error.message, 'Damaged row');
  });
}
