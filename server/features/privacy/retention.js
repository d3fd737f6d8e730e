import { addMs, DAY_MS } from '@flagfall/rules/time.js';
import sql from 'sql-template-tag';
import {
  deleteInBatches,
  erasePassengerPhones,
  eraseUnassignedTrips,
  listDriversWithPingsBefore,
} from './queries.js';

const RETENTION_MS = 30 * DAY_MS;

export async function deleteExpiredData({ db, clock }) {
  const now = clock.now();
  const cutoff = addMs(now, -RETENTION_MS);
  // One driver at a time uses the primary key. A scan of all pings would exceed the timeout.
  for (const { id } of await listDriversWithPingsBefore(db, cutoff)) {
    const isExpired = sql`driver_id = ${id} and recorded_at < ${cutoff}`;
    await deleteInBatches(db, sql`location_pings`, isExpired);
  }
  await deleteInBatches(db, sql`driver_positions`, sql`recorded_at < ${cutoff}`);
  await eraseUnassignedTrips(db, cutoff);
  await erasePassengerPhones(db, cutoff);
  await deleteInBatches(db, sql`ended_sessions`, sql`ended_at < ${cutoff}`);
  await deleteInBatches(db, sql`one_time_codes`, sql`expires_at < ${now}`);
  // rate-limiter-flexible writes `expire` from the system clock.
  await deleteInBatches(db, sql`rate_limits`, sql`expire < ${Date.now()}`);
}
