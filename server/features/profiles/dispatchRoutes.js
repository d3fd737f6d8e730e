import { requireFound } from '@flagfall/rules/refusals.js';
import { cityIdSchema, createLineSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/database/pagination.js';
import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { findDriver, listDrivers } from '../drivers/queries.js';
import {
  driverResponseSchema,
  driverSchema,
  driverStatusSchema,
  onlineStateSchema,
} from '../drivers/schemas.js';
import { setDriverStatus } from './review.js';
import { profileSchema } from './schemas.js';
import { getProfile } from './snapshot.js';

export const driverDispatchRoutes = [
  {
    method: 'get',
    path: '/dispatch/drivers',
    summary: 'List drivers; `status=pending_review` lists the applicants',
    access: 'dispatch',
    query: pageQuerySchema.extend({
      status: driverStatusSchema.optional(),
      onlineState: onlineStateSchema.optional(),
      city: cityIdSchema.optional(),
    }),
    response: createPageSchema('drivers', driverSchema),
    handle: ({ db }, { query }) => listDrivers(db, query),
  },
  {
    method: 'get',
    path: '/dispatch/drivers/:id',
    summary: 'Get a driver with the vehicle and the documents',
    access: 'dispatch',
    params: idParamsSchema,
    response: profileSchema,
    handle: async (context, { params }) =>
      getProfile(context, requireFound(await findDriver(context.db, params.id))),
  },
  {
    method: 'patch',
    path: '/dispatch/drivers/:id',
    summary: 'Approve, reject or suspend a driver',
    access: 'dispatch',
    params: idParamsSchema,
    body: z.object({
      status: driverStatusSchema.exclude(['deletion_requested']),
      reason: createLineSchema(500).nullish(),
    }),
    response: driverResponseSchema,
    handle: async (context, { params, body }) => ({
      driver: await setDriverStatus(context, params.id, body),
    }),
  },
];
