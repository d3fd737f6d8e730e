import { ENTRY_CAUSES, ENTRY_TYPES } from '@flagfall/rules/entries.js';
import {
  amountSchema,
  createIntegerSchema,
  createLineSchema,
  dateSchema,
  timestampSchema,
} from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { payoutMethodSchema, payoutSchema } from '../payouts/schemas.js';
import { paymentStateSchema, tripSchema } from '../trips/schemas.js';
import { DEBT_CAUSES } from './debt.js';

const MAX_YEAR_OFFSET = 100;

const periodUnitSchema = z.enum(['day', 'week', 'month']);

export const periodQuerySchema = z.object({
  period: periodUnitSchema.default('day'),
  offset: createIntegerSchema(0, 5000).default(0).describe('Periods before the current one'),
});

export const statementQuerySchema = periodQuerySchema
  .extend({ period: z.enum([...periodUnitSchema.options, 'year']).default('day') })
  .refine(({ period, offset }) => period !== 'year' || offset <= MAX_YEAR_OFFSET, {
    path: ['offset'],
    error: `Expected at most ${MAX_YEAR_OFFSET} for a year.`,
  });

const sumsSchema = z.object({
  tripCount: z.int(),
  fares: z.int(),
  commission: z.int(),
  fees: z.int().describe('Waiting and cancellation fees'),
  tips: z.int(),
  bonuses: z.int(),
  earnings: z.int().describe('Fares less commission, plus fees, tips and bonuses'),
});

export const earningsSummarySchema = z.object({
  balance: z.int(),
  payoutMethod: payoutMethodSchema.nullable(),
  pendingPayout: payoutSchema.nullable(),
  period: z.object({
    unit: periodUnitSchema,
    offset: z.int(),
    startsOn: dateSchema,
    endsOn: dateSchema,
    hasEarlier: z.boolean(),
  }),
  totals: sumsSchema.extend({ onlineMs: z.int(), earningsPerHour: z.int().nullable() }),
  days: z.array(sumsSchema.extend({ date: dateSchema })),
});

export const entrySchema = z.object({
  id: z.guid(),
  driverId: z.guid(),
  tripId: z.guid().nullable(),
  payoutId: z.guid().nullable(),
  type: z.enum(ENTRY_TYPES),
  amount: z.int(),
  cause: z.enum(ENTRY_CAUSES).nullable().describe('Why it changes a trip that had already ended'),
  note: z.string().nullable(),
  pickupAddress: z.string().nullable(),
  dropAddress: z.string().nullable(),
  isEndedEarly: z.boolean().nullable(),
  paymentState: paymentStateSchema.nullable(),
  commissionPercent: z.number().nullable(),
  createdAt: timestampSchema,
});

export const transactionSchema = entrySchema
  .pick({ id: true, amount: true, cause: true, note: true, createdAt: true })
  .extend({
    lines: z.array(entrySchema.pick({ type: true, amount: true })),
    trip: tripSchema
      .pick({
        id: true,
        pickupAddress: true,
        dropAddress: true,
        isEndedEarly: true,
        paymentMethod: true,
        paymentState: true,
        commissionPercent: true,
      })
      .nullable(),
    payout: payoutSchema.pick({ kind: true, accountRef: true, providerRef: true }).nullable(),
  });

export const debtSchema = z.object({
  causes: z.array(z.object({ cause: z.enum(DEBT_CAUSES), amount: z.int() })),
});

export const entryInputSchema = z.object({
  reference: createLineSchema(200),
  type: z.enum(['bonus', 'adjustment']),
  amount: amountSchema.refine((amount) => amount !== 0, 'The amount must not be zero.'),
  note: createLineSchema(300).nullish(),
});
