import { isAlertEnabled } from '@flagfall/rules/alerts.js';
import { publishEvent } from '../../infrastructure/events/events.js';
import { queueWebhook } from '../../infrastructure/webhooks/webhookQueue.js';
import { insertNotification } from './queries.js';

/**
 * Adds {kind, topic, title, body, refId} to the inbox, and requests a push if there is a token.
 * One that is created as `read` is only a record, so it sends no socket event.
 */
export async function notifyDriver(tx, driverId, { refId = null, read = false, ...content }) {
  const input = { ...content, driverId, refId, read, createdAt: tx.now };
  const { alertSettings, ...notification } = await insertNotification(tx.db, input);
  if (!read) await publishEvent(tx, driverId, 'notification.new', notification.id);
  if (notification.pushToken && isAlertEnabled(alertSettings, notification)) {
    await queueWebhook(tx, 'notification.created', notification, { personalDataOwnerId: driverId });
  }
}
