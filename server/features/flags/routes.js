import { createTextSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/database/pagination.js';
import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { answerFlag } from './flags.js';
import { listFlags } from './queries.js';
import { flagSchema, flagStateSchema, listedFlagSchema } from './schemas.js';

export const flagRoutes = [
  {
    method: 'get',
    path: '/dispatch/flags',
    summary: 'List the trips that are flagged for review',
    access: 'dispatch',
    query: pageQuerySchema.extend({ state: flagStateSchema.default('open') }),
    response: createPageSchema('flags', listedFlagSchema),
    handle: ({ db }, { query }) => listFlags(db, query),
  },
  {
    method: 'patch',
    path: '/dispatch/flags/:id',
    summary: 'Answer the driver and close the flag',
    access: 'dispatch',
    params: idParamsSchema,
    body: z.object({ answer: createTextSchema(1000) }),
    response: z.object({ flag: flagSchema }),
    handle: async (context, { params, body }) => ({
      flag: await answerFlag(context, params.id, body.answer),
    }),
  },
];
