import { createLineSchema, idSchema, timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/database/pagination.js';
import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { dateFilterFields } from '../cities/dateFilter.js';
import { flagSchema } from '../flags/schemas.js';
import { dispatchOfferSchema } from '../offers/schemas.js';
import { driverPositionSchema } from '../pings/schemas.js';
import { correctionInputSchema, receivedBySchema } from './billSchemas.js';
import { correctBill } from './corrections.js';
import {
  cancelBooking,
  completeTripForDispatch,
  getTripForDispatch,
  recordRating,
} from './dispatchActions.js';
import { listTripsForDispatch } from './listQueries.js';
import { recordPayment } from './payments.js';
import {
  dispatchTripResponseSchema,
  dispatchTripSummarySchema,
  tripStatusSchema,
} from './schemas.js';

function defineActionRoute({ method = 'post', action, summary, body, perform }) {
  return {
    method,
    path: `/dispatch/trips/:id/${action}`,
    summary,
    access: 'dispatch',
    params: idParamsSchema,
    body,
    response: dispatchTripResponseSchema,
    handle: async (context, input) => ({
      trip: await perform(context, input.params.id, input.body),
    }),
  };
}

export const tripDispatchRoutes = [
  {
    method: 'get',
    path: '/dispatch/trips',
    summary: 'List trips',
    access: 'dispatch',
    query: pageQuerySchema.extend({
      status: tripStatusSchema.optional(),
      driverId: idSchema.optional(),
      reference: createLineSchema(200).optional(),
      ...dateFilterFields,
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
    response: dispatchTripResponseSchema.extend({
      offers: z.array(dispatchOfferSchema),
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
    summary:
      'Complete a trip in progress as of `at`, by default the driver’s last ping, or book a cancelled trip at its `meteredFare`',
    body: z.object({ at: timestampSchema.optional() }),
    perform: completeTripForDispatch,
  }),
  defineActionRoute({
    action: 'payment',
    summary: 'Record that the passenger has paid; a trip reported unpaid requires `receivedBy`',
    body: z.strictObject({ receivedBy: receivedBySchema.optional() }),
    perform: recordPayment,
  }),
  defineActionRoute({
    method: 'patch',
    action: 'bill',
    summary: 'Set the amounts of an ended trip, and tell the driver; `finalFare: 0` writes it off',
    body: correctionInputSchema,
    perform: correctBill,
  }),
  defineActionRoute({
    action: 'rating',
    summary: 'Record or correct the passenger’s rating',
    body: z.object({ rating: z.int().min(1).max(5) }),
    perform: (context, tripId, { rating }) => recordRating(context, tripId, rating),
  }),
];
