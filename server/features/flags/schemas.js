import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { FLAG_NOTES } from './reasons.js';

export const flagSchema = z.object({
  id: z.guid(),
  tripId: z.guid(),
  reason: z.enum(Object.keys(FLAG_NOTES)),
  note: z.string().nullable(),
  answer: z.string().nullable(),
  createdAt: timestampSchema,
  answeredAt: timestampSchema.nullable(),
});
