import { CATALOGUES } from '@flagfall/rules/i18n/languages.js';
import { ALERT_KINDS } from '@flagfall/rules/schemas/accounts.js';
import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';

export const driverStatusSchema = z.enum([
  'pending_review',
  'approved',
  'rejected',
  'suspended',
  'deletion_requested',
]);
export const onlineStateSchema = z.enum(['offline', 'online', 'on_trip']);

export const driverSchema = z.object({
  id: z.guid(),
  fullName: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  isPhoneConfirmed: z.boolean(),
  isEmailConfirmed: z.boolean(),
  city: z.string(),
  status: driverStatusSchema,
  statusReason: z.string().nullable(),
  onlineState: onlineStateSchema,
  rating: z.number().nullable(),
  balance: z.int(),
  dailyGoal: z.int().nullable(),
  alertSettings: z.record(z.enum(ALERT_KINDS), z.boolean()),
  language: z.enum(Object.keys(CATALOGUES)).describe('The language of pushes, mail and SMS'),
  pushToken: z.string().nullable(),
  createdAt: timestampSchema,
});

export const vehicleSchema = z.object({
  id: z.guid(),
  driverId: z.guid(),
  make: z.string(),
  model: z.string(),
  year: z.int(),
  colour: z.string(),
  plate: z.string(),
  seats: z.int(),
});

export const driverResponseSchema = z.object({ driver: driverSchema });
export const sessionResponseSchema = driverResponseSchema.extend({ token: z.string() });
