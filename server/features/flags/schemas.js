import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { FLAG_NOTES } from './reasons.js';

export const flagStateSchema = z.enum(['open', 'answered']);

export const flagSchema = z.object({
  id: z.guid(),
  tripId: z.guid(),
  reason: z.enum(Object.keys(FLAG_NOTES)),
  note: z.string().nullable(),
  answer: z.string().nullable(),
  createdAt: timestampSchema,
  answeredAt: timestampSchema.nullable(),
});

export const listedFlagSchema = flagSchema.extend({
  reference: z.string().describe('The trip’s'),
  city: z.string(),
  driverId: z.guid().nullable(),
  driverName: z.string().nullable(),
  amountDue: z.int().nullable(),
  meteredFare: z.int().nullable().describe('Of a trip that was driven but ended as cancelled'),
});
