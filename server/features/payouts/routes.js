import { amountSchema, createLineSchema, idSchema } from '@flagfall/rules/schemas/fields.js';
import { payoutMethodInputSchema } from '@flagfall/rules/schemas/payouts.js';
import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/database/pagination.js';
import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { dateFilterFields } from '../cities/dateFilter.js';
import { revealAccountRef, savePayoutMethod } from './methods.js';
import { advancePayout, requestPayout } from './payouts.js';
import { listPayouts } from './queries.js';
import { payoutMethodSchema, payoutSchema, payoutStateSchema } from './schemas.js';

const payoutResponseSchema = z.object({ payout: payoutSchema });
const payoutPageSchema = createPageSchema('payouts', payoutSchema);

export const payoutRoutes = [
  {
    method: 'put',
    path: '/payout-method',
    summary: 'Save the bank account or wallet',
    access: 'driver',
    body: payoutMethodInputSchema,
    response: z.object({ payoutMethod: payoutMethodSchema }),
    handle: async (context, { driver, body }) => ({
      payoutMethod: await savePayoutMethod(context, driver, body),
    }),
  },
  {
    method: 'post',
    path: '/payouts',
    summary: 'Request a payout of the whole balance',
    access: 'driver',
    body: z.object({
      actionId: idSchema,
      amount: amountSchema.optional().describe('The balance that the driver confirmed'),
    }),
    status: 201,
    response: payoutResponseSchema,
    handle: async (context, { driver, body }) => ({
      payout: await requestPayout(context, driver.id, body.actionId, body.amount),
    }),
  },
  {
    method: 'get',
    path: '/payouts',
    summary: 'List the driver’s payouts',
    access: 'driver',
    query: pageQuerySchema,
    response: payoutPageSchema,
    handle: ({ db }, { driver, query }) => listPayouts(db, { ...query, driverId: driver.id }),
  },
  {
    method: 'get',
    path: '/dispatch/payouts',
    summary: 'List payouts, with their complete accounts',
    access: 'dispatch',
    query: pageQuerySchema.extend({
      state: payoutStateSchema.optional(),
      driverId: idSchema.optional(),
      ...dateFilterFields,
    }),
    response: payoutPageSchema,
    async handle(context, { query }) {
      const { payouts, nextCursor } = await listPayouts(context.db, query);
      return { payouts: payouts.map((payout) => revealAccountRef(context, payout)), nextCursor };
    },
  },
  {
    method: 'patch',
    path: '/dispatch/payouts/:id',
    summary: 'Move a payout on; `failed` returns its amount once',
    access: 'dispatch',
    params: idParamsSchema,
    body: z.object({
      state: payoutStateSchema.exclude(['requested']),
      providerRef: createLineSchema(200).nullish(),
    }),
    response: payoutResponseSchema,
    handle: async (context, { params, body }) => ({
      payout: revealAccountRef(context, await advancePayout(context, params.id, body)),
    }),
  },
];
