import { dateSchema } from '@flagfall/rules/schemas/fields.js';
import { TRIP_ACTIONS } from '@flagfall/rules/tripActions.js';
import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/database/pagination.js';
import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { listTranslatedFlags } from '../flags/flags.js';
import { flagSchema } from '../flags/schemas.js';
import { pingSchema } from '../pings/schemas.js';
import { performTripAction } from './driverActions.js';
import { getDriverTrip, getTripPings } from './driverTrips.js';
import { guidanceRoutes } from './guidanceRoutes.js';
import { getTripHistory } from './history.js';
import { tripSchema, tripSummarySchema } from './schemas.js';

const actionRoutes = Object.entries(TRIP_ACTIONS).map(([type, { summary, bodySchema }]) => ({
  method: 'post',
  path: `/trips/:id/${type}`,
  summary,
  // A suspended driver has no active trip, but may hold queued actions that dispatch must review.
  access: 'account',
  params: idParamsSchema,
  body: bodySchema,
  response: z.object({ trip: tripSchema }),
  handle: async (context, { driver, params, body }) => ({
    trip: await performTripAction(context, driver.id, params.id, { ...body, type }),
  }),
}));

export const tripRoutes = [
  ...actionRoutes,
  ...guidanceRoutes,
  {
    method: 'get',
    path: '/trips',
    summary: 'List ended trips; `from` and `to` are inclusive dates in the city',
    access: 'driver',
    query: pageQuerySchema.extend({
      status: z.enum(['completed', 'cancelled']).optional(),
      from: dateSchema.optional(),
      to: dateSchema.optional(),
    }),
    response: createPageSchema('trips', tripSummarySchema.extend({ endedOn: dateSchema })).extend({
      days: z.array(z.object({ date: dateSchema, tripCount: z.int() })),
    }),
    handle: (context, { driver, query }) => getTripHistory(context, driver, query),
  },
  {
    method: 'get',
    path: '/trips/:id',
    summary: 'Get a trip, with its review flags',
    // A suspended driver's phone must learn when its trip ended, to report any later driving.
    access: 'account',
    params: idParamsSchema,
    response: z.object({ trip: tripSchema, flags: z.array(flagSchema) }),
    handle: async (context, { driver, params, language }) => ({
      trip: await getDriverTrip(context, driver.id, params.id),
      flags: await listTranslatedFlags(context.db, params.id, language),
    }),
  },
  {
    method: 'get',
    path: '/trips/:id/pings',
    summary: 'Get the pings that the meter reads, for a phone that takes it over',
    access: 'driver',
    params: idParamsSchema,
    response: z.object({ pings: z.array(pingSchema) }),
    handle: async (context, { driver, params }) => ({
      pings: await getTripPings(context, driver.id, params.id),
    }),
  },
];
