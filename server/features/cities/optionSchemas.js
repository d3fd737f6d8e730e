import { amountSchema, createLineSchema, dateSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';

const MAX_TARIFF_COUNT = 20;
const MAX_TARIFF_DATE_COUNT = 100;
const CLOCK_TIME_MESSAGE = 'Expected a time as HH:MM, such as 06:00.';

export const priceSchema = amountSchema.min(0).max(1e9);

export const ratesSchema = z.object({
  base: priceSchema,
  perKm: priceSchema,
  perMin: priceSchema,
  minimum: priceSchema,
});

export const feesSchema = z.object({
  waitPerMin: priceSchema.describe('For each whole minute beyond the free ones, 30 at most'),
  freeWaitMin: z.int().min(0).max(120),
  cancellation: priceSchema.describe('For a no-show, or a passenger who cancels a waiting car'),
  maxExtras: priceSchema.describe('The most that a driver may add to a trip in tolls and parking'),
});

const tariffSchema = z.object({
  name: createLineSchema(40).describe('Shown on the offer'),
  rates: ratesSchema,
  days: z.array(z.int().min(1).max(7)).min(1).max(7).optional().describe('1 is Monday'),
  from: z.iso.time({ precision: -1, error: CLOCK_TIME_MESSAGE }).optional(),
  to: z
    .string()
    .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, CLOCK_TIME_MESSAGE)
    .optional()
    .describe('Exclusive. Unless it is after `from`, it is on the next day'),
  dates: z
    .array(dateSchema)
    .min(1)
    .max(MAX_TARIFF_DATE_COUNT)
    .optional()
    .describe('Holidays, on which the tariff applies whatever its `days`'),
});

export const cityOptionsSchema = z.object({
  networkName: createLineSchema(100)
    .nullable()
    .describe('Heads receipts. Without it they have “Flagfall” and the city’s name'),
  fees: feesSchema,
  tariffs: z
    .array(tariffSchema)
    .max(MAX_TARIFF_COUNT)
    .describe('The first that matches the pickup time replaces `rates`'),
  commissionPercent: z.number().min(0).max(100).multipleOf(0.01),
  minimumPayout: priceSchema,
  fareStep: priceSchema.min(1).describe('A metered fare is rounded to a multiple of this'),
  rematchOnCancel: z.boolean(),
  searchRadiusKm: z.number().min(0.1).max(50),
  matchTimeoutMin: z.int().min(1).max(60),
});
