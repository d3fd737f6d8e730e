import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { onlineStateSchema, vehicleSchema } from '../drivers/schemas.js';

const carDriverSchema = z.object({
  driverId: z.guid(),
  driverName: z.string().nullable(),
  driverPhone: z.string().nullable(),
});

export const workingCarSchema = carDriverSchema.extend({
  plate: z.string(),
  city: z.string(),
  onlineState: onlineStateSchema,
  shiftStartedAt: timestampSchema,
  tripId: z.guid().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  locatedAt: timestampSchema.nullable().describe('When the car was at `lat` and `lng`'),
});

export const tripCarSchema = carDriverSchema.extend({
  vehicle: vehicleSchema.pick({ make: true, model: true, colour: true, plate: true }).nullable(),
  minutesAway: z
    .int()
    .nullable()
    .describe('To the pickup: 0 after Arrived; null after Start, or without a fresh position'),
});
