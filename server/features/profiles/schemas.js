import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { appVersionSchema } from '../../infrastructure/appVersions.js';
import { citySchema } from '../cities/schemas.js';
import { documentSchema } from '../documents/schemas.js';
import { driverResponseSchema, vehicleSchema } from '../drivers/schemas.js';
import { offerSchema } from '../matching/schemas.js';
import { shiftSchema } from '../shifts/schemas.js';
import { tripSchema } from '../trips/schemas.js';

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
  minAppVersion: appVersionSchema.describe('An older app cannot go online'),
  deviceToken: z.string().describe('Kept by the phone, and sent with its later sign-ins'),
  serverTime: timestampSchema,
});
