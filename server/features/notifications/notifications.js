import { isAlertEnabled } from '@flagfall/rules/alerts.js';
import { DEFAULT_LANGUAGE } from '@flagfall/rules/i18n/languages.js';
import { publishEvent } from '../../infrastructure/events/events.js';
import { queueWebhook } from '../../infrastructure/webhooks/webhookQueue.js';
import { insertNotification, listNotifications } from './queries.js';
import { renderTemplate, translateNotification } from './templates.js';

/**
 * Adds {kind, topic, template, values, refId} to the inbox, and requests a push if there is a token.
 * One that is created as `read` is only a record, so it sends no socket event.
 */
export async function notifyDriver(tx, driverId, content) {
  const { kind, topic = null, template, values = {}, refId = null, read = false } = content;
  const notification = { driverId, kind, topic, refId, read, createdAt: tx.now };
  const { id, pushToken, alertSettings, language } = await insertNotification(tx.db, {
    ...notification,
    ...renderTemplate(template, values, DEFAULT_LANGUAGE),
    id: content.id,
    template,
    values,
  });
  if (!read) publishEvent(tx, driverId, 'notification.new', id);
  if (pushToken && isAlertEnabled(alertSettings, notification)) {
    const push = { id, ...notification, ...renderTemplate(template, values, language), pushToken };
    await queueWebhook(tx, 'notification.created', push, { personalDataOwnerId: driverId });
  }
}

export async function getInboxPage(db, driverId, query, language) {
  const page = await listNotifications(db, driverId, query);
  return {
    ...page,
    notifications: page.notifications.map((row) => translateNotification(row, language)),
  };
}
