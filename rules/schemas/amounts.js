import * as z from 'zod';
import { normalizeTypedCode } from '../contacts.js';
import { toMinorUnits } from '../money.js';

const MESSAGE = 'Enter a whole amount, such as 2000.';
const MAX_GOAL_MAJOR_UNITS = 99_999_999;
const GROUPED_DIGITS_PATTERN = /^\d{1,3}([.,]\d{2,3})*[.,]\d{3}$/;

/** Reads "2000", "$2,000", "2.000", "2 000" and "2000.00" alike. Returns NaN for anything else. */
function parseWholeAmount(text, { currency, currencyDecimals, currencySymbol }) {
  const number = normalizeTypedCode(text)
    .toUpperCase()
    .replace(currency, '')
    .replace(currencySymbol.toUpperCase(), '')
    .replace(/[\s'’]/g, '')
    .replace(/[.,]00?$/, '');
  // With three decimals, "2.500" could be two and a half.
  const isGrouped = currencyDecimals !== 3 && GROUPED_DIGITS_PATTERN.test(number);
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
          .positive('Enter an amount above zero.')
          .max(MAX_GOAL_MAJOR_UNITS, 'That amount is too large.'),
      )
      .transform((majorUnits) => toMinorUnits(majorUnits, city)),
  });
}
