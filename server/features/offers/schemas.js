import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';

export const offerRecordSchema = z.object({
  id: z.guid(),
  tripId: z.guid(),
  driverId: z.guid(),
  sentAt: timestampSchema,
  expiresAt: timestampSchema,
  response: z.enum(['pending', 'accepted', 'declined', 'expired', 'withdrawn']),
});

export const dispatchOfferSchema = offerRecordSchema.extend({
  isDelivered: z.boolean().describe('The offer reached the phone while it was pending'),
});
