import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';

export const driverPositionSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  heading: z.number().nullable(),
  speedKmh: z.number().nullable(),
  recordedAt: timestampSchema,
});

export const pingSchema = driverPositionSchema.extend({
  accuracyM: z.number().nullable(),
  isMocked: z.boolean(),
});
