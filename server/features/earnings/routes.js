import * as z from 'zod';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../infrastructure/database/pagination.js';
import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { postEntry } from '../ledger/ledger.js';
import { listEntries } from '../ledger/queries.js';
import {
  earningsSummarySchema,
  entryInputSchema,
  entrySchema,
  periodQuerySchema,
} from './schemas.js';
import { getStatement } from './statement.js';
import { getEarningsSummary } from './summary.js';

const entryPageQuerySchema = createPageQuerySchema(z.string().regex(/^\d{1,15}$/));
const entryPageSchema = createPageSchema('entries', entrySchema);

export const earningsRoutes = [
  {
    method: 'get',
    path: '/earnings',
    summary: 'Get the balance, and the totals and days of a period',
    access: 'account',
    query: periodQuerySchema,
    response: earningsSummarySchema,
    handle: (context, { driver, query }) => getEarningsSummary(context, driver, query),
  },
  {
    method: 'get',
    path: '/earnings/entries',
    summary: 'List the entries behind the balance',
    access: 'driver',
    query: entryPageQuerySchema,
    response: entryPageSchema,
    handle: ({ db }, { driver, query }) => listEntries(db, driver.id, query),
  },
  {
    method: 'get',
    path: '/earnings/statement',
    summary: 'Download a period’s statement',
    access: 'account',
    query: periodQuerySchema,
    fileTypes: ['text/csv'],
    handle: (context, { driver, query }) => getStatement(context, driver, query),
  },
  {
    method: 'get',
    path: '/dispatch/drivers/:id/entries',
    summary: 'List a driver’s ledger entries',
    access: 'dispatch',
    params: idParamsSchema,
    query: entryPageQuerySchema,
    response: entryPageSchema,
    handle: ({ db }, { params, query }) => listEntries(db, params.id, query),
  },
  {
    method: 'post',
    path: '/dispatch/drivers/:id/entries',
    summary: 'Post a bonus or an adjustment, once per `reference`',
    access: 'dispatch',
    params: idParamsSchema,
    body: entryInputSchema,
    status: 201,
    response: z.object({ entry: entrySchema }),
    handle: async (context, { params, body }) => ({
      entry: await postEntry(context, params.id, body),
    }),
  },
];
