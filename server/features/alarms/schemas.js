import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';

export const alarmStateSchema = z.enum(['open', 'acknowledged']);

export const alarmSchema = z.object({
  id: z.guid(),
  driverId: z.guid(),
  tripId: z.guid().nullable().describe('The driver’s current trip when the alarm arrived'),
  lat: z.number().nullable().describe('From the alarm, or else from the driver’s last ping'),
  lng: z.number().nullable(),
  locatedAt: timestampSchema.nullable().describe('When the driver was at `lat` and `lng`'),
  raisedAt: timestampSchema.describe('The tap; without signal, long before `receivedAt`'),
  receivedAt: timestampSchema,
  acknowledgedAt: timestampSchema.nullable(),
});

export const dispatchAlarmSchema = alarmSchema.extend({
  city: z.string(),
  driverName: z.string().nullable(),
  driverPhone: z.string().nullable(),
  plate: z.string().nullable(),
});
