import * as z from 'zod';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../infrastructure/database/pagination.js';
import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { postEntry } from '../ledger/ledger.js';
import { listEntries } from '../ledger/queries.js';
import { listTransactions } from '../ledger/transactionQueries.js';
import { listDebtCauses } from './debt.js';
import {
  debtSchema,
  earningsSummarySchema,
  entryInputSchema,
  entrySchema,
  periodQuerySchema,
  statementQuerySchema,
  transactionSchema,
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
    path: '/earnings/transactions',
    summary: 'List the entries in the groups in which they were posted, such as a trip’s bill',
    access: 'driver',
    query: entryPageQuerySchema,
    response: createPageSchema('transactions', transactionSchema),
    handle: ({ db }, { driver, query }) => listTransactions(db, driver.id, query),
  },
  {
    method: 'get',
    path: '/earnings/debt',
    summary: 'Split a negative balance by cause',
    access: 'account',
    response: debtSchema,
    handle: async ({ db }, { driver }) => ({ causes: await listDebtCauses(db, driver) }),
  },
  {
    method: 'get',
    path: '/earnings/statement',
    summary: 'Download a period’s entries, or a year’s totals by month',
    access: 'account',
    query: statementQuerySchema,
    fileTypes: ['text/csv'],
    handle: (context, { driver, query, language }) =>
      getStatement(context, driver, query, language),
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
