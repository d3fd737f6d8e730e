import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { ratesSchema } from '../cities/optionSchemas.js';
import { vehicleSchema } from '../drivers/schemas.js';
import { amountDueSchema, billFields } from './billSchemas.js';

const coordinatesSchema = z.array(z.array(z.number())).describe('[lng, lat] pairs');
const optionalTimestampSchema = timestampSchema.nullable();

export const paymentMethodSchema = z.enum(['cash', 'online']);
export const paymentStateSchema = z.enum(['pending', 'paid', 'cash_collected']);
export const tripStatusSchema = z.enum([
  'requested',
  'assigned',
  'arrived',
  'in_progress',
  'completed',
  'cancelled',
]);

export const routeSchema = z.object({
  coordinates: coordinatesSchema,
  distanceKm: z.number(),
  durationMin: z.int(),
  isApproximate: z.boolean(),
});

// Names, addresses, coordinates and routes are null once the driver has been anonymised.
export const tripSummarySchema = z.object({
  id: z.guid(),
  driverId: z.guid().nullable(),
  status: tripStatusSchema,
  passengerName: z.string().nullable(),
  pickupAddress: z.string().nullable(),
  dropAddress: z.string().nullable(),
  estFare: z.int(),
  finalFare: z.int().nullable(),
  amountDue: amountDueSchema,
  meteredFare: z
    .int()
    .nullable()
    .describe(
      'The unbilled fare of a trip driven on after it was cancelled, or completed by dispatch',
    ),
  distanceKm: z.number().nullable(),
  durationMin: z.int().nullable(),
  paymentMethod: paymentMethodSchema,
  paymentState: paymentStateSchema,
  isReportedUnpaid: z.boolean(),
  cancelledBy: z.enum(['driver', 'passenger', 'dispatch']).nullable(),
  cancelReason: z.string().nullable(),
  nextTripId: z.guid().nullable().describe('The trip that replaces one whose driver cancelled'),
  isEndedEarly: z.boolean().describe('It was completed without reaching the drop-off'),
  ratingByPassenger: z.int().nullable(),
  requestedAt: timestampSchema,
  pickupAt: optionalTimestampSchema,
  acceptedAt: optionalTimestampSchema,
  arrivedAt: optionalTimestampSchema,
  startedAt: optionalTimestampSchema,
  completedAt: optionalTimestampSchema,
  cancelledAt: optionalTimestampSchema,
});

const previousPickupSchema = z.object({
  pickupAddress: z.string(),
  pickupLat: z.number(),
  pickupLng: z.number(),
  arrivedAt: optionalTimestampSchema,
});

// They are also null for a destination that the driver typed.
const dropOffFields = {
  dropLat: z.number().nullable(),
  dropLng: z.number().nullable(),
  route: routeSchema.nullable(),
};

const previousDropOffSchema = z.object({
  ...dropOffFields,
  dropAddress: z.string(),
  estFare: z.int(),
  fixedFare: billFields.fixedFare,
  replacedAt: timestampSchema,
});

const previousRouteSchema = z.object({
  pickupLat: z.number(),
  pickupLng: z.number(),
  dropLat: z.number(),
  dropLng: z.number(),
  route: routeSchema,
});

/** A trip as the phone receives it. It must never declare the PIN. */
export const tripSchema = tripSummarySchema.extend({
  version: z.int(),
  passengerPhone: z.string().nullable(),
  passengerCount: z.int().nullable(),
  passengerLanguage: z.string().nullable(),
  note: z.string().nullable(),
  pickupLat: z.number().nullable(),
  pickupLng: z.number().nullable(),
  ...dropOffFields,
  previousPickups: z.array(previousPickupSchema).describe('Replaced since the acceptance'),
  previousDropOffs: z.array(previousDropOffSchema).describe('Replaced since the acceptance'),
  previousRoutes: z.array(previousRouteSchema).describe('Replaced since the acceptance'),
  track: coordinatesSchema.nullable(),
  vehicle: vehicleSchema
    .pick({ make: true, model: true, colour: true, plate: true })
    .nullable()
    .describe('The car, as it was when the driver accepted'),
  rates: ratesSchema,
  currencyDecimals: z.int(),
  ...billFields,
  meteredAmountDue: z
    .int()
    .nullable()
    .describe('The `meteredFare` of a cancelled trip, with its waiting and extras'),
  isEstimated: z.boolean(),
  isPickupUnknown: z.boolean().describe('It was started by `start-here` without a position'),
  isAtDropOff: z.boolean().nullable().describe('The driver’s answer at a Complete without GPS'),
  wrongPinCount: z.int(),
  pinLockedUntil: optionalTimestampSchema,
});

const dispatchOnlyFields = { reference: z.string(), city: z.string(), pin: z.string() };
export const dispatchTripSchema = tripSchema.extend({
  ...dispatchOnlyFields,
  unbilledExtras: billFields.extras.describe(
    'The extras that booking a cancelled trip bills, or that the driver set after dispatch’s completion',
  ),
});
export const dispatchTripSummarySchema = tripSummarySchema.extend(dispatchOnlyFields);
export const dispatchTripResponseSchema = z.object({ trip: dispatchTripSchema });

/** The data of the `trip.bill_changed` webhook. */
export const billChangeSchema = dispatchTripSchema
  .pick({
    reference: true,
    driverId: true,
    finalFare: true,
    waitingFee: true,
    extras: true,
    cancellationFee: true,
    tip: true,
    cashKept: true,
    amountDue: true,
  })
  .extend({ tripId: z.guid(), previousAmountDue: z.int() });
