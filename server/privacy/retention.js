import { addMs, DAY_MS } from '@flagfall/rules/time.js';
import sql from 'sql-template-tag';
import { deleteInBatches } from './queries.js';

const PING_RETENTION_MS = 30 * DAY_MS;

export async function deleteExpiredData({ db, clock }) {
  const now = clock.now();
  const pingCutoff = addMs(now, -PING_RETENTION_MS);
  await deleteInBatches(db, sql`location_pings`, sql`recorded_at < ${pingCutoff}`);
  await deleteInBatches(db, sql`driver_positions`, sql`recorded_at < ${pingCutoff}`);
  await deleteInBatches(db, sql`one_time_codes`, sql`expires_at < ${now}`);
  // rate-limiter-flexible writes `expire` from the system clock.
  await deleteInBatches(db, sql`rate_limits`, sql`expire < ${Date.now()}`);
}
