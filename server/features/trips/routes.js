import { dateSchema, positionSchema } from '@flagfall/rules/schemas/fields.js';
import { TRIP_ACTIONS } from '@flagfall/rules/tripActions.js';
import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/database/pagination.js';
import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { listTripFlags } from '../flags/queries.js';
import { flagSchema } from '../flags/schemas.js';
import { pingSchema } from '../pings/schemas.js';
import { performTripAction } from './driverActions.js';
import { getDriverTrip, getRouteToNextStop, getTripPings } from './driverTrips.js';
import { getTripHistory } from './history.js';
import { routeSchema, tripSchema, tripSummarySchema } from './schemas.js';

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
    access: 'driver',
    params: idParamsSchema,
    response: z.object({ trip: tripSchema, flags: z.array(flagSchema) }),
    handle: async (context, { driver, params }) => ({
      trip: await getDriverTrip(context, driver.id, params.id),
      flags: await listTripFlags(context.db, params.id),
    }),
  },
  {
    method: 'get',
    path: '/trips/:id/pings',
    summary: 'Get the pings since the trip started, for a phone that takes it over',
    access: 'driver',
    params: idParamsSchema,
    response: z.object({ pings: z.array(pingSchema) }),
    handle: async (context, { driver, params }) => ({
      pings: await getTripPings(context, driver.id, params.id),
    }),
  },
  {
    // POST keeps the driver's position out of URLs, and so out of proxy logs.
    method: 'post',
    path: '/trips/:id/route',
    summary: 'Route from a position to a stop of an offered or assigned trip',
    access: 'driver',
    params: idParamsSchema,
    body: positionSchema.extend({ stop: z.enum(['pickup', 'drop']) }),
    response: z.object({ route: routeSchema }),
    handle: async (context, { driver, params, body }) => ({
      route: await getRouteToNextStop(context, driver.id, params.id, body),
    }),
  },
];
