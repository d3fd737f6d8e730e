import { toMinorUnits } from '@flagfall/rules/money.js';
import { idSchema } from '@flagfall/rules/schemas/fields.js';
import { InvalidArgumentError, Option } from 'commander';
import { findCurrencyDecimals } from '../features/cities/currencies.js';
import { createUsageError } from './errors.js';

const DEFAULT_ROW_LIMIT = 100;
const POSITION_PATTERN = /^\s*(-?\d+(?:\.\d+)?)\s*,\s*(-?\d+(?:\.\d+)?)\s*$/;

export function parseId(text) {
  const { data: id } = idSchema.safeParse(text.trim());
  if (!id) throw new InvalidArgumentError('Expected a UUID.');
  return id;
}

export function parsePosition(text) {
  const match = POSITION_PATTERN.exec(text);
  if (!match) throw new InvalidArgumentError('Expected lat,lng such as -34.9035,-56.188.');
  return { lat: Number(match[1]), lng: Number(match[2]) };
}

/** Converts `text` in major units of `currency`, such as "12.50", to minor units. */
export function parseAmount(text, currency) {
  const currencyDecimals = findCurrencyDecimals(currency);
  if (currencyDecimals === undefined) {
    throw createUsageError(`"${currency}" is not an ISO 4217 currency code such as UYU.`);
  }
  // "1.000" and "1,000" are refused, because each is a thousand to some and one to others.
  if (!new RegExp(`^[+-]?\\d+(\\.\\d{0,${currencyDecimals}})?$`).test(text.trim())) {
    throw createUsageError(
      `"${text}" is not an amount in ${currency}. Use digits with no grouping, and at most ${currencyDecimals} decimals after a point.`,
    );
  }
  return toMinorUnits(Number(text), { currencyDecimals });
}

/** Applies `parseAmount` to each value of `textsByName` that was given. */
export function parseAmounts(textsByName, currency) {
  const givenEntries = Object.entries(textsByName).filter(([, text]) => text !== undefined);
  return Object.fromEntries(
    givenEntries.map(([name, text]) => [name, parseAmount(text, currency)]),
  );
}

export function parseNumber(text) {
  if (!/^\d+(\.\d+)?$/.test(text.trim())) {
    throw new InvalidArgumentError('Expected a number such as 5 or 12.5.');
  }
  return Number(text);
}

function parseRowLimit(text) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Expected a positive integer.');
  return Number(text);
}

export function createLimitOption() {
  return new Option('--limit <count>', 'the most rows to list, newest first')
    .default(DEFAULT_ROW_LIMIT)
    .argParser(parseRowLimit);
}

/** Creates an option whose choices are the values of the zod `enumSchema`. */
export function createEnumOption(flags, enumSchema) {
  return new Option(flags).choices(enumSchema.options);
}
