import { cityIdSchema, createTextSchema, idSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/database/pagination.js';
import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { notificationSchema } from '../notifications/schemas.js';
import { sendInboxMessage } from './inboxMessages.js';
import { listWorkingCars } from './queries.js';
import { tripCarSchema, workingCarSchema } from './schemas.js';
import { findTripCar } from './tripCar.js';

export const fleetRoutes = [
  {
    method: 'get',
    path: '/dispatch/fleet',
    summary: 'List the cars on shift, with their last positions',
    access: 'dispatch',
    query: pageQuerySchema.extend({ city: cityIdSchema.optional() }),
    response: createPageSchema('cars', workingCarSchema),
    handle: ({ db }, { query }) => listWorkingCars(db, query),
  },
  {
    // A separate route, so that polling a trip does not call the router.
    method: 'get',
    path: '/dispatch/trips/:id/car',
    summary: 'Get a trip’s driver and vehicle, and the minutes to the pickup',
    access: 'dispatch',
    params: idParamsSchema,
    response: z.object({ car: tripCarSchema.nullable() }),
    handle: async (context, { params }) => ({ car: await findTripCar(context, params.id) }),
  },
  {
    method: 'post',
    path: '/dispatch/drivers/:id/notifications',
    summary: 'Write to a driver’s inbox',
    access: 'dispatch',
    status: 201,
    params: idParamsSchema,
    body: z.object({
      id: idSchema.optional().describe('Your own UUID; repeating it sends nothing new'),
      body: createTextSchema(500),
      tripId: idSchema.optional().describe('A trip of this driver, which the message opens'),
    }),
    response: z.object({ notification: notificationSchema }),
    handle: async (context, { params, body }) => ({
      notification: await sendInboxMessage(context, params.id, body),
    }),
  },
];
