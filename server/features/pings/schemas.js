import { MAX_PINGS_PER_REQUEST } from '@flagfall/rules/pings.js';
import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { onlineStateSchema } from '../drivers/schemas.js';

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

const rawPingSchema = z
  .unknown()
  .describe(
    '{lat, lng, heading, speedKmh, accuracyM, isMocked, recordedAt}. An invalid ping is skipped.',
  );

export const pingRequestSchema = z.object({
  pings: z.array(rawPingSchema).max(MAX_PINGS_PER_REQUEST),
  isUrgent: z
    .boolean()
    .optional()
    .describe('An action waits for these pings, so they are never shed'),
});

export const pingResponseSchema = z.object({
  acceptedCount: z.int(),
  onlineState: onlineStateSchema,
  holdS: z
    .int()
    .optional()
    .describe('The server is busy: keep the next pings for this many seconds'),
});
