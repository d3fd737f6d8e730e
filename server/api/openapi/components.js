import {
  createDetailsUpdateSchema,
  createRegistrationSchema,
  createVehicleSchema,
} from '@flagfall/rules/schemas/accounts.js';
import * as z from 'zod';
import { messageSchema } from '../../features/chat/schemas.js';
import { ratesSchema } from '../../features/cities/optionSchemas.js';
import { citySchema } from '../../features/cities/schemas.js';
import { documentSchema } from '../../features/documents/schemas.js';
import {
  driverSchema,
  sessionResponseSchema,
  vehicleSchema,
} from '../../features/drivers/schemas.js';
import { entrySchema } from '../../features/earnings/schemas.js';
import { flagSchema } from '../../features/flags/schemas.js';
import { offerSchema } from '../../features/matching/schemas.js';
import { notificationSchema } from '../../features/notifications/schemas.js';
import { offerRecordSchema } from '../../features/offers/schemas.js';
import { payoutMethodSchema, payoutSchema } from '../../features/payouts/schemas.js';
import { shiftSchema } from '../../features/shifts/schemas.js';
import {
  dispatchTripSchema,
  routeSchema,
  tripSchema,
  tripStatusSchema,
} from '../../features/trips/schemas.js';

// The year has no fixed maximum, so that the document does not change on 1 January.
const VALIDATION_OPTIONS = { currentYear: Number.MAX_SAFE_INTEGER, isSmsEnabled: true };
const CONTACT_RULES =
  'A phone number without a country code is read in the city’s country. ' +
  'The email is required unless the server has an SMS gateway.';

const vehicleInputSchema = createVehicleSchema(VALIDATION_OPTIONS.currentYear).describe(
  'The year is at most the current one. The plate loses its separators and goes to upper case.',
);

/** The bodies that handlers validate themselves, because their rules depend on the city. */
export const CITY_DEPENDENT_BODIES = {
  'post /drivers': createRegistrationSchema(VALIDATION_OPTIONS)
    .extend({ vehicle: vehicleInputSchema })
    .describe(CONTACT_RULES),
  'put /me/details': createDetailsUpdateSchema(VALIDATION_OPTIONS).describe(CONTACT_RULES),
  'put /me/vehicle': vehicleInputSchema,
};

export const refusalSchema = z.object({
  error: z.object({
    code: z.string().describe('One of the codes in rules/refusals.js'),
    message: z.string().describe('Written for the person who made the request'),
    fields: z.record(z.string(), z.string()).optional().describe('A message for each bad field'),
    retryAfterS: z.int().optional(),
  }),
});

/** The schemas that appear once under `components`, and as references everywhere else. */
export const NAMED_SCHEMAS = {
  City: citySchema,
  DispatchTrip: dispatchTripSchema,
  Document: documentSchema,
  Driver: driverSchema,
  Entry: entrySchema,
  Flag: flagSchema,
  Message: messageSchema,
  Notification: notificationSchema,
  Offer: offerSchema,
  OfferRecord: offerRecordSchema,
  Payout: payoutSchema,
  PayoutMethod: payoutMethodSchema,
  Rates: ratesSchema,
  Refusal: refusalSchema,
  Route: routeSchema,
  Session: sessionResponseSchema,
  Shift: shiftSchema,
  Trip: tripSchema,
  TripStatus: tripStatusSchema,
  Vehicle: vehicleSchema,
  VehicleInput: vehicleInputSchema,
};
