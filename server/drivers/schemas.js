import { ALERT_KINDS } from '@flagfall/rules/schemas/accounts.js';
import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { citySchema } from '../cities/schemas.js';
import { documentSchema } from '../documents/schemas.js';
import { offerSchema } from '../offers/schemas.js';
import { shiftSchema } from '../shifts/schemas.js';
import { tripSchema } from '../trips/schemas.js';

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

export const profileSchema = driverResponseSchema.extend({
  vehicle: vehicleSchema.nullable(),
  documents: z.array(documentSchema),
});

export const snapshotSchema = profileSchema.extend({
  city: citySchema,
  shift: shiftSchema.nullable(),
  offer: offerSchema.nullable(),
  trip: tripSchema.nullable().describe('The active trip, or else one awaiting cash confirmation'),
  unreadNotificationCount: z.int().describe('Capped at 100'),
  isSmsEnabled: z.boolean(),
  serverTime: timestampSchema,
});
