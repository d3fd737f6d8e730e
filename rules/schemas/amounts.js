import * as z from 'zod';
import { formatDecimal } from '../i18n/formats.js';
import { t } from '../i18n/translate.js';
import { formatMoney, toMinorUnits } from '../money.js';
import { normalizeTypedText } from '../typedText.js';

const MESSAGE = { error: () => t('validation.amount.whole') };
const MAX_GOAL_MAJOR_UNITS = 99_999_999;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
const GROUPED_DIGITS_PATTERN = /^\d{1,3}([.,]\d{2,3})*[.,]\d{3}$/;
const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// Two different separators settle which is which, as in "1.250,50".
const GROUPED_DECIMAL_PATTERN = /^\d{1,3}([.,])\d{3}(?:\1\d{3})*(?!\1)[.,]\d+$/;
const POSSIBLE_THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
// A space between digits must group thousands: "42 50" is not 4250.
const MISPLACED_SPACE_PATTERN = /\d[\s'’]+(?!\d{3}(?!\d))\d/;

/** Returns `text` with ASCII digits, and without spaces or the currency's code and symbol. */
function normalizeTypedAmount(text, { currency, currencySymbol }) {
  return normalizeTypedText(text)
    .toUpperCase()
    .replace(currency, '')
    .replace(currencySymbol.toUpperCase(), '')
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(/[\s'’]/g, '');
}

/** Reads "2000", "$2,000", "2.000", "2 000" and "2000.00" alike. Returns NaN for anything else. */
function parseWholeAmount(text, city) {
  const number = normalizeTypedAmount(text, city).replace(/[.,]00?$/, '');
  // With three decimals, "2.500" could be two and a half.
  const isGrouped = city.currencyDecimals !== 3 && GROUPED_DIGITS_PATTERN.test(number);
  const digits = isGrouped ? number.replace(/[.,]/g, '') : number;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** The goal as typed in whole units of the city's currency, parsed to minor units. */
export function createDailyGoalSchema(city) {
  return z.object({
    dailyGoal: z
      .string(MESSAGE)
      .transform((text) => parseWholeAmount(text, city))
      .pipe(
        z
          .number(MESSAGE)
          .positive({ error: () => t('validation.amount.positive') })
          .max(MAX_GOAL_MAJOR_UNITS, { error: () => t('validation.amount.tooLarge') }),
      )
      .transform((majorUnits) => toMinorUnits(majorUnits, city)),
  });
}

/**
 * Reads "42.50" and "42,50" alike, as minor units. Returns NaN for more decimals than the currency
 * has, and so for "1,250", which is a thousand to some and one to others.
 */
function parseDecimalAmount(text, city) {
  if (MISPLACED_SPACE_PATTERN.test(normalizeTypedText(text))) return NaN;
  const number = normalizeTypedAmount(text, city);
  const groupSeparator = GROUPED_DECIMAL_PATTERN.exec(number)?.[1] ?? '';
  const match = DECIMAL_PATTERN.exec(number.replaceAll(groupSeparator, ''));
  if (!match) return NaN;
  const [, units, decimals = ''] = match;
  if (decimals.length > city.currencyDecimals) return NaN;
  return toMinorUnits(Number(`${units}.${decimals}`), city);
}

/** With three decimals, "1,250" is ambiguous if 1250 is also within `maxAmount`. */
function isAmbiguousAmount(text, city, maxAmount) {
  const number = normalizeTypedAmount(text, city);
  if (!POSSIBLE_THOUSANDS_PATTERN.test(number)) return false;
  return toMinorUnits(Number(number.replace(/[.,]/, '')), city) <= maxAmount;
}

/** A toll or parking fee as typed, parsed to minor units of at most `maxAmount`. */
export function createExtraFormSchema(city, maxAmount) {
  const example = city.currencyDecimals > 0 ? formatDecimal(42.5, 2) : '1200';
  const formatMessage = { error: () => t('validation.amount.decimal', { example }) };
  return z.object({
    amount: z
      .string()
      .trim()
      .min(1, { error: () => t('validation.amount.paid') })
      .refine((text) => !isAmbiguousAmount(text, city, maxAmount), formatMessage)
      .transform((text) => parseDecimalAmount(text, city))
      .pipe(
        z
          .number(formatMessage)
          .positive({ error: () => t('validation.amount.positive') })
          .max(maxAmount, {
            error: () =>
              t('validation.amount.extrasLimit', { amount: formatMoney(maxAmount, city) }),
          }),
      ),
  });
}
