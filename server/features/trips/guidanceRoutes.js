import { positionSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { getRouteToNextStop } from './driverTrips.js';
import { routeSchema } from './schemas.js';

const stepSchema = z.object({
  coordinateIndex: z.int().describe('The coordinate of the route where the maneuver is made'),
  type: z.string().describe('An OSRM maneuver type'),
  modifier: z.string().nullable(),
  exit: z.int().nullable(),
  name: z.string().describe('The road that the step follows; empty if it has no name'),
  drivingSide: z.enum(['left', 'right']),
});

export const guidanceRoutes = [
  {
    // POST keeps the driver's position out of URLs, and so out of proxy logs.
    method: 'post',
    path: '/trips/:id/route',
    summary: 'Route from a position to a stop of an offered or assigned trip, with its steps',
    access: 'driver',
    params: idParamsSchema,
    body: positionSchema.extend({
      stop: z.enum(['pickup', 'drop']),
      heading: z.number().min(0).max(360).nullish().describe('Of a moving car, in degrees'),
    }),
    response: z.object({ route: routeSchema.extend({ steps: z.array(stepSchema) }) }),
    handle: async (context, { driver, params, body }) => ({
      route: await getRouteToNextStop(context, driver.id, params.id, body),
    }),
  },
];
