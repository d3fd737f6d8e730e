import { createLineSchema, idSchema, timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../database/pagination.js';
import { flagSchema } from '../flags/schemas.js';
import { idParamsSchema } from '../http/schemas.js';
import { offerRecordSchema } from '../offers/schemas.js';
import { driverPositionSchema } from '../pings/schemas.js';
import { bookTrip } from './booking.js';
import { bookingSchema } from './bookingSchema.js';
import {
  cancelBooking,
  completeAbandonedTrip,
  getTripForDispatch,
  recordPayment,
  recordRating,
} from './dispatchActions.js';
import { listTripsForDispatch } from './listQueries.js';
import { dispatchTripSchema, dispatchTripSummarySchema, tripStatusSchema } from './schemas.js';

const tripResponseSchema = z.object({ trip: dispatchTripSchema });

function defineActionRoute({ action, summary, body, perform }) {
  return {
    method: 'post',
    path: `/dispatch/trips/:id/${action}`,
    summary,
    access: 'dispatch',
    params: idParamsSchema,
    body,
    response: tripResponseSchema,
    handle: async (context, input) => ({
      trip: await perform(context, input.params.id, input.body),
    }),
  };
}

export const tripDispatchRoutes = [
  {
    method: 'post',
    path: '/dispatch/trips',
    summary: 'Book a ride; a repeated `reference` returns the same trip',
    access: 'dispatch',
    body: bookingSchema,
    status: 201,
    response: tripResponseSchema,
    handle: async (context, { body }) => ({ trip: await bookTrip(context, body) }),
  },
  {
    method: 'get',
    path: '/dispatch/trips',
    summary: 'List trips',
    access: 'dispatch',
    query: pageQuerySchema.extend({
      status: tripStatusSchema.optional(),
      driverId: idSchema.optional(),
      reference: createLineSchema(200).optional(),
    }),
    response: createPageSchema('trips', dispatchTripSummarySchema),
    handle: ({ db }, { query }) => listTripsForDispatch(db, query),
  },
  {
    method: 'get',
    path: '/dispatch/trips/:id',
    summary: 'Get a trip with its offers, its flags and, while it is active, the live position',
    access: 'dispatch',
    params: idParamsSchema,
    response: tripResponseSchema.extend({
      offers: z.array(offerRecordSchema),
      flags: z.array(flagSchema),
      driverPosition: driverPositionSchema.nullable(),
    }),
    handle: (context, { params }) => getTripForDispatch(context, params.id),
  },
  defineActionRoute({
    action: 'cancel',
    summary: 'Cancel a trip that has not started',
    body: z.object({
      cancelledBy: z.enum(['passenger', 'dispatch']).default('dispatch'),
      reason: createLineSchema(200).nullish(),
    }),
    perform: cancelBooking,
  }),
  defineActionRoute({
    action: 'complete',
    summary: 'Complete an abandoned trip as of `at`, by default the driver’s last ping',
    body: z.object({ at: timestampSchema.optional() }),
    perform: completeAbandonedTrip,
  }),
  defineActionRoute({
    action: 'payment',
    summary: 'Record that the passenger has paid',
    perform: recordPayment,
  }),
  defineActionRoute({
    action: 'rating',
    summary: 'Record or correct the passenger’s rating',
    body: z.object({ rating: z.int().min(1).max(5) }),
    perform: (context, tripId, { rating }) => recordRating(context, tripId, rating),
  }),
];
