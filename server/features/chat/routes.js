import { randomUUID } from 'node:crypto';
import { requireFound } from '@flagfall/rules/refusals.js';
import { idSchema } from '@flagfall/rules/schemas/fields.js';
import { messageBodySchema } from '@flagfall/rules/schemas/trips.js';
import * as z from 'zod';
import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { requireOwnTrip } from '../trips/driverTrips.js';
import { findTrip } from '../trips/queries.js';
import { sendPassengerMessage } from './messages.js';
import { listMessages } from './queries.js';
import { messageSchema } from './schemas.js';

const messageListSchema = z.object({ messages: z.array(messageSchema) });

export const chatRoutes = [
  {
    method: 'get',
    path: '/trips/:id/messages',
    summary: 'Get a trip’s chat',
    access: 'driver',
    params: idParamsSchema,
    response: messageListSchema,
    async handle({ db }, { driver, params }) {
      requireOwnTrip(await findTrip(db, params.id), driver.id);
      return { messages: await listMessages(db, params.id) };
    },
  },
  {
    method: 'get',
    path: '/dispatch/trips/:id/messages',
    summary: 'Get a trip’s chat',
    access: 'dispatch',
    params: idParamsSchema,
    response: messageListSchema,
    async handle({ db }, { params }) {
      requireFound(await findTrip(db, params.id));
      return { messages: await listMessages(db, params.id) };
    },
  },
  {
    method: 'post',
    path: '/dispatch/trips/:id/messages',
    summary: 'Send the passenger’s message; with an `id` it is safe to repeat',
    access: 'dispatch',
    params: idParamsSchema,
    body: z.object({ id: idSchema.optional(), body: messageBodySchema }),
    status: 201,
    response: z.object({ message: messageSchema }),
    handle: async (context, { params, body }) => ({
      message: await sendPassengerMessage(context, params.id, { id: randomUUID(), ...body }),
    }),
  },
];
