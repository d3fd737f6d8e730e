import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';

export const notificationSchema = z.object({
  id: z.guid(),
  driverId: z.guid(),
  kind: z.enum(['offer', 'trip_update', 'document', 'payout']),
  topic: z.enum(['rating', 'cancellation']).nullable().describe('Narrows a trip_update'),
  title: z.string(),
  body: z.string(),
  refId: z.guid().nullable().describe('The offer, trip, document or payout, by kind'),
  read: z.boolean(),
  createdAt: timestampSchema,
});
