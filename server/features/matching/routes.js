import { requireFound } from '@flagfall/rules/refusals.js';
import * as z from 'zod';
import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { findOffer } from '../offers/queries.js';
import { offerRecordSchema } from '../offers/schemas.js';

export const offerRoutes = [
  {
    method: 'get',
    path: '/offers/:id',
    summary: 'Get how an offer ended',
    access: 'driver',
    params: idParamsSchema,
    response: z.object({ offer: offerRecordSchema }),
    handle: async ({ db }, { driver, params }) => ({
      offer: requireFound(await findOffer(db, driver.id, params.id)),
    }),
  },
];
