import * as z from 'zod';
import { t } from '../i18n/translate.js';
import { normalizeTypedText } from '../typedText.js';

// PostgreSQL rejects NUL in text, and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\u200b\ud800-\udfff]/gu;

// zod calls `error` as it parses, so a schema follows the current language.
const REQUIRED_MESSAGE = { error: () => t('validation.required') };
const CITY_MESSAGE = { error: () => t('validation.account.city') };

export function createTooLongMessage(maxLength) {
  return { error: () => t('validation.tooLong', { maxLength }) };
}

function cleanText(text) {
  return text.replace(UNSTORABLE_CHARACTER_PATTERN, '').normalize('NFC').trim();
}

function limitLength(schema, maxLength, emptyMessage) {
  return schema.min(1, emptyMessage).max(maxLength, createTooLongMessage(maxLength));
}

/** A required single line of text, with whitespace collapsed. */
export function createLineSchema(maxLength, emptyMessage = REQUIRED_MESSAGE) {
  const schema = z.string(emptyMessage).overwrite((text) => cleanText(text).replace(/\s+/g, ' '));
  return limitLength(schema, maxLength, emptyMessage);
}

/** Required text that keeps its line breaks. */
export function createTextSchema(maxLength, emptyMessage = REQUIRED_MESSAGE) {
  return limitLength(z.string(emptyMessage).overwrite(cleanText), maxLength, emptyMessage);
}

/** A string of `length` digits, typed with or without separators. */
export function createDigitsSchema(length, message) {
  return z
    .string(message)
    .overwrite((text) => normalizeTypedText(text).replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${length}}$`), message);
}

/** An integer from `min` to `max`, given as a number or as the digits typed into a field. */
export function createIntegerSchema(
  min,
  max,
  message = { error: () => t('validation.numberRange', { min, max }) },
) {
  const parseDigits = (value) =>
    typeof value === 'string' && /^\d+$/.test(normalizeTypedText(value))
      ? Number(normalizeTypedText(value))
      : value;
  return z.preprocess(parseDigits, z.int(message).min(min, message).max(max, message));
}

export const CITY_ID_PATTERN = /^[a-z0-9-]{1,60}$/;

export const idSchema = z.guid('Expected a UUID.').toLowerCase();
export const cityIdSchema = z.string(CITY_MESSAGE).regex(CITY_ID_PATTERN, CITY_MESSAGE);
export const latitudeSchema = z.number().min(-85).max(85);
export const longitudeSchema = z.number().min(-180).max(180);
export const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export const timestampSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date('Use YYYY-MM-DD.').regex(/^[12]/, 'The year is out of range.');
export const amountSchema = z.int().min(-1e12).max(1e12);
