import { t } from '@flagfall/rules/i18n/translate.js';
import { Refusal, requireFound } from '@flagfall/rules/refusals.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { publishEvent } from '../../infrastructure/events/events.js';
import { queueWebhook } from '../../infrastructure/webhooks/webhookQueue.js';
import { requireOwnTrip } from '../trips/driverTrips.js';
import { lockTrip } from '../trips/queries.js';
import { countMessages, findMessage, insertMessage } from './queries.js';

const MAX_MESSAGES_PER_TRIP = 500;

async function deliverMessage(tx, trip, { id, tripId, sender, body }) {
  const { driverId, reference } = trip;
  if (sender === 'passenger') {
    publishEvent(tx, driverId, 'message.new', { tripId, messageId: id });
    return;
  }
  const data = { messageId: id, tripId, reference, body };
  await queueWebhook(tx, 'message.created', data, { personalDataOwnerId: driverId });
}

/** Stores and delivers a message once per id, even if the chat has closed since the first try. */
async function postMessage(tx, trip, input) {
  const existingMessage = await findMessage(tx.db, trip.id, input.id);
  if (existingMessage) return existingMessage;
  if (!isTripActive(trip)) throw new Refusal('chat_closed');
  if ((await countMessages(tx.db, trip.id)) >= MAX_MESSAGES_PER_TRIP) {
    throw new Refusal('chat_closed', { message: () => t('refusals.chatFull') });
  }
  const message = await insertMessage(tx.db, { ...input, tripId: trip.id, sentAt: tx.now });
  await deliverMessage(tx, trip, message);
  return message;
}

export function sendDriverMessage(context, driverId, { id, tripId, body }) {
  return context.runTransaction(async (tx) => {
    const trip = requireOwnTrip(await lockTrip(tx.db, tripId), driverId);
    return postMessage(tx, trip, { id, body, sender: 'driver' });
  });
}

export function sendPassengerMessage(context, tripId, { id, body }) {
  return context.runTransaction(async (tx) => {
    const trip = requireFound(await lockTrip(tx.db, tripId));
    return postMessage(tx, trip, { id, body, sender: 'passenger' });
  });
}
