import { createLineSchema, timestampSchema } from '@flagfall/rules/schemas/fields.js';
import { toIsoString } from '@flagfall/rules/time.js';
import * as z from 'zod';

const MAX_PASSENGER_COUNT = 8;

// A booking form sends a field that was left empty as an empty string.
function allowBlank(schema) {
  const parseBlank = (value) => (typeof value === 'string' && !value.trim() ? null : value);
  return z.preprocess(parseBlank, schema.nullable()).optional();
}

function normalizeLanguageTag(text) {
  const tag = text.trim().replaceAll('_', '-').toLowerCase();
  return tag.replace(/-[a-z]{2}$/, (region) => region.toUpperCase());
}

const languageSchema = z
  .string()
  .overwrite(normalizeLanguageTag)
  .regex(/^[a-z]{2,3}(-[A-Za-z\d]{2,8}){0,3}$/, 'Expected a language tag such as es or pt-BR.');

/** The optional fields of a booking that say when, for whom and how the car is to come. */
export const detailFields = {
  pickupAt: timestampSchema
    .regex(/^[12]/, 'The year is out of range.')
    .transform((time) => toIsoString(time))
    .nullish()
    .describe('Matching starts 15 minutes before it'),
  note: allowBlank(createLineSchema(300)).describe('Shown to the driver who accepts'),
  passengerCount: z.int().min(1).max(MAX_PASSENGER_COUNT).nullish(),
  passengerLanguage: allowBlank(languageSchema),
};
