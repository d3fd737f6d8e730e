import { createLineSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { findCurrencyDecimals } from './currencies.js';
import { cityOptionsSchema, feesSchema, ratesSchema } from './optionSchemas.js';

function isTimeZoneName(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  // PostgreSQL reads offsets and abbreviations differently from JavaScript.
  return timeZone === 'UTC' || timeZone.includes('/');
}

const diallableNumberSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s().-]/g, ''))
  .regex(/^\+?\d{2,17}$/, 'Expected a phone number.');

export const cityInputSchema = z.object({
  name: createLineSchema(100),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Expected an ISO 3166 code such as UY.'),
  timeZone: z.string().trim().refine(isTimeZoneName, 'Expected a zone such as America/Montevideo.'),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      (code) => findCurrencyDecimals(code) !== undefined,
      'Expected an ISO 4217 code such as UYU.',
    ),
  rates: ratesSchema,
  supportPhone: diallableNumberSchema.nullable().default(null),
  emergencyPhone: diallableNumberSchema.nullable().default(null),
  ...cityOptionsSchema.extend({ fees: feesSchema.partial() }).partial().shape,
});

export const citySchema = z.object({
  id: z.string(),
  name: z.string(),
  country: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  currencyDecimals: z.int(),
  currencySymbol: z.string(),
  rates: ratesSchema,
  supportPhone: z.string().nullable(),
  emergencyPhone: z.string().nullable(),
  ...cityOptionsSchema.shape,
});
