import { EXTRA_KINDS } from '@flagfall/rules/bill.js';
import { CORRECTABLE_FIELDS } from '@flagfall/rules/corrections.js';
import { MAX_EXTRA_COUNT } from '@flagfall/rules/fees.js';
import { createLineSchema, timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { feesSchema } from '../cities/optionSchemas.js';

const MAX_AMOUNT = 1e11;

const billAmountSchema = z.int().min(0).max(MAX_AMOUNT);
const extraSchema = z.object({ kind: z.enum(EXTRA_KINDS), amount: billAmountSchema });
const fareLineSchema = z.object({
  kind: z.enum(['fixed', 'base', 'distance', 'time', 'rounding', 'minimum', 'correction']),
  amount: z.int(),
});
const correctionSchema = z.object({
  correctedAt: timestampSchema,
  note: z.string().nullable(),
  changes: z.array(z.object({ field: z.enum(CORRECTABLE_FIELDS), from: z.int(), to: z.int() })),
});

export const amountDueSchema = z
  .int()
  .nullable()
  .describe(
    'What the passenger owes for an ended trip: the fare, fees and extras, without the tip',
  );

/** The properties of a whole trip that make up its bill, beside `finalFare` and `amountDue`. */
export const billFields = {
  fees: feesSchema,
  fareStep: z.int().nullable().describe('Null is one unit of the currency'),
  tariffName: z.string().nullable().describe('The tariff that `rates` came from'),
  fixedFare: z.int().nullable(),
  fareLines: z.array(fareLineSchema).describe('They add up to `finalFare`'),
  commissionPercent: z.number(),
  commission: z.int(),
  waitingMin: z.int().describe('The paid minutes of waiting'),
  waitingFee: z.int(),
  extras: z.array(extraSchema),
  cancellationFee: z.int(),
  tip: z.int(),
  cashKept: z.int().describe('The cash that the driver holds, or is yet to confirm'),
  corrections: z.array(correctionSchema),
};

const extrasInputSchema = z
  .union([z.array(extraSchema).max(MAX_EXTRA_COUNT), billAmountSchema])
  .describe('Replaces all extras. A bare amount is one extra of the kind `other`')
  .transform((extras) => (Array.isArray(extras) ? extras : [{ kind: 'other', amount: extras }]))
  .transform((extras) => extras.filter(({ amount }) => amount > 0));

export const correctionInputSchema = z
  .strictObject({
    finalFare: billAmountSchema,
    waitingFee: billAmountSchema,
    extras: extrasInputSchema,
    cancellationFee: billAmountSchema,
    tip: billAmountSchema,
    cashKept: billAmountSchema,
    note: createLineSchema(300).nullable().describe('Shown to the driver'),
  })
  .partial()
  .refine(
    (input) => CORRECTABLE_FIELDS.some((field) => field in input),
    `Give at least one of ${CORRECTABLE_FIELDS.join(', ')}.`,
  );

export const receivedBySchema = z.enum(['driver', 'network']);
