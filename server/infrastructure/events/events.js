export const EVENT_CHANNEL = 'driver_events';
/** Replaces the events of a transaction whose outcome is unknown. */
export const EVENTS_LOST_TYPE = 'events.lost';

/**
 * After the commit, notifies the process that holds the driver's socket. The payload carries only
 * `id`, because NOTIFY is limited to 8,000 bytes; eventFrames.js loads the rest, unless this
 * process holds the socket and `record` is given.
 */
export function publishEvent(tx, driverId, type, id = null, record = undefined) {
  const recordKey = record && `${tx.id}/${id}`;
  if (record) tx.eventRecords.setRecord(recordKey, record);
  tx.db.notifyAfterCommit({
    channel: EVENT_CHANNEL,
    payload: JSON.stringify({ driverId, type, id, recordKey }),
    fallbackPayload: JSON.stringify({ driverId, type: EVENTS_LOST_TYPE }),
  });
}
