import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';

export const messageSchema = z.object({
  id: z.guid(),
  tripId: z.guid(),
  sender: z.enum(['driver', 'passenger']),
  body: z.string(),
  sentAt: timestampSchema,
  delivery: z.literal('sent').default('sent'),
});
