export const EVENT_CHANNEL = 'driver_events';

/**
 * After the commit, notifies the process that holds the driver's socket. The payload carries only
 * `id`, because NOTIFY is limited to 8,000 bytes; eventFrames.js loads the rest.
 */
export async function publishEvent(tx, driverId, type, id = null) {
  tx.db.notifyAfterCommit(EVENT_CHANNEL, JSON.stringify({ driverId, type, id }));
}
