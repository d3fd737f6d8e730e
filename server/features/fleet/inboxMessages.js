import { randomUUID } from 'node:crypto';
import { createFieldRefusal, Refusal, requireFound } from '@flagfall/rules/refusals.js';
import { lockDriver } from '../drivers/queries.js';
import { notifyDriver } from '../notifications/notifications.js';
import { findNotification } from '../notifications/queries.js';
import { findTrip } from '../trips/queries.js';

export function sendInboxMessage(context, driverId, { id = randomUUID(), body, tripId }) {
  return context.runTransaction(async (tx) => {
    const driver = requireFound(await lockDriver(tx.db, driverId));
    if (driver.status === 'deletion_requested') throw new Refusal('account_deleted');
    if (tripId && (await findTrip(tx.db, tripId))?.driverId !== driverId) {
      throw createFieldRefusal('invalid_input', 'tripId', 'The trip is not this driver’s.');
    }

    const sentMessage = await findNotification(tx.db, id);
    if (sentMessage?.driverId === driverId && sentMessage.body === body) return sentMessage;
    if (sentMessage) throw createFieldRefusal('reference_reused', 'id');

    await notifyDriver(tx, driverId, {
      id,
      kind: 'trip_update',
      refId: tripId,
      template: 'dispatchMessage',
      values: { body },
    });
    return findNotification(tx.db, id);
  });
}
