import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';

export const flagSchema = z.object({
  id: z.guid(),
  tripId: z.guid(),
  reason: z.enum(['estimated_fare', 'late_stage', 'pin_unavailable', 'unpaid', 'problem']),
  note: z.string().nullable(),
  answer: z.string().nullable(),
  createdAt: timestampSchema,
  answeredAt: timestampSchema.nullable(),
});
