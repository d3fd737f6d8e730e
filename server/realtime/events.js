import sql from 'sql-template-tag';

export const EVENT_CHANNEL = 'driver_events';

/**
 * Notifies, on commit, the process that holds the driver's socket. The payload carries only `id`,
 * because NOTIFY is limited to 8,000 bytes; eventFrames.js loads the rest.
 */
export async function publishEvent(tx, driverId, type, id = null) {
  const payload = JSON.stringify({ driverId, type, id });
  await tx.db.execute(sql`select pg_notify(${EVENT_CHANNEL}, ${payload})`);
}
