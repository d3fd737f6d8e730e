import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { dispatchAlarmSchema } from '../../features/alarms/schemas.js';
import { documentTypeSchema } from '../../features/documents/schemas.js';
import { flagSchema } from '../../features/flags/schemas.js';
import { notificationSchema } from '../../features/notifications/schemas.js';
import { billChangeSchema, tripSchema } from '../../features/trips/schemas.js';

const driverId = z.guid();
const tripFields = { tripId: z.guid(), reference: z.string() };

function defineWebhook(type, summary, dataFields) {
  const schema = z.object({
    type: z.literal(type),
    timestamp: timestampSchema,
    data: z.object(dataFields),
  });
  return { type, summary, schema };
}

/** Every event that the server posts to DISPATCH_WEBHOOK_URL. */
export const webhooks = [
  defineWebhook('driver.sos', 'A driver has raised the alarm', dispatchAlarmSchema.shape),
  defineWebhook('driver.applied', 'A driver has registered or returned to review', {
    driverId,
    city: z.string(),
  }),
  defineWebhook('document.submitted', 'A driver has uploaded a document again, or its renewal', {
    documentId: z.guid(),
    driverId,
    type: documentTypeSchema,
  }),
  defineWebhook('trip.updated', 'A trip’s status has changed', {
    ...tripFields,
    ...tripSchema.pick({
      status: true,
      driverId: true,
      finalFare: true,
      amountDue: true,
      cancelledBy: true,
    }).shape,
    nextTripId: z.guid().optional().describe('The trip that replaces one whose driver cancelled'),
  }),
  defineWebhook('trip.bill_changed', 'Dispatch has corrected a bill', billChangeSchema.shape),
  defineWebhook('trip.unmatched', 'No driver was found, and the trip is cancelled', tripFields),
  defineWebhook('message.created', 'The driver has written to the passenger', {
    ...tripFields,
    messageId: z.guid(),
    body: z.string(),
  }),
  defineWebhook('trip.flagged', 'A trip needs review', {
    ...tripFields,
    flagId: z.guid(),
    driverId,
    reason: flagSchema.shape.reason,
  }),
  defineWebhook('payout.requested', 'A driver has requested a payout', {
    payoutId: z.guid(),
    driverId,
    amount: z.int(),
  }),
  defineWebhook('driver.deletion_requested', 'A driver has asked to be deleted', {
    driverId,
    balance: z.int(),
  }),
  defineWebhook('notification.created', 'A notification is ready for the network’s push service', {
    ...notificationSchema.shape,
    pushToken: z.string(),
  }),
];
