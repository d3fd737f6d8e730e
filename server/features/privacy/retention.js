import { addMs, DAY_MS } from '@flagfall/rules/time.js';
import sql from 'sql-template-tag';
import { runForEachRow } from '../../infrastructure/tasks/batches.js';
import { eraseAlarmPositions } from '../alarms/queries.js';
import {
  deleteInBatches,
  erasePassengerPhones,
  eraseUnassignedTrips,
  listDriversWithPingsBefore,
} from './queries.js';

const RETENTION_MS = 30 * DAY_MS;

function deleteExpiredPings({ db, clock }, driver) {
  const cutoff = addMs(clock.now(), -RETENTION_MS);
  const isExpired = sql`driver_id = ${driver.id} and recorded_at < ${cutoff}`;
  return deleteInBatches(db, sql`location_pings`, isExpired);
}

export async function deleteExpiredData(context) {
  const { db, clock } = context;
  const now = clock.now();
  const cutoff = addMs(now, -RETENTION_MS);
  // One driver at a time uses the primary key. A scan of all pings would exceed the timeout.
  await runForEachRow(context, await listDriversWithPingsBefore(db, cutoff), deleteExpiredPings);
  await deleteInBatches(db, sql`driver_positions`, sql`recorded_at < ${cutoff}`);
  await eraseAlarmPositions(db, cutoff);
  await eraseUnassignedTrips(db, cutoff);
  await erasePassengerPhones(db, cutoff);
  await deleteInBatches(db, sql`ended_sessions`, sql`ended_at < ${cutoff}`);
  await deleteInBatches(db, sql`one_time_codes`, sql`expires_at < ${now}`);
  // rate-limiter-flexible writes `expire` from the system clock.
  await deleteInBatches(db, sql`rate_limits`, sql`expire < ${Date.now()}`);
}
