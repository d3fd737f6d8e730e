import { formatNumber, NO_BREAK_SPACE } from './i18n/formats.js';
import { getCatalogue } from './i18n/translate.js';

// Amounts are integers in minor units. `city` supplies currencyDecimals and currencySymbol.

const MINUS_SIGN = '\u2212';

export function toMinorUnits(majorUnits, { currencyDecimals }) {
  return Math.round(majorUnits * 10 ** currencyDecimals);
}

/** Divides non-negative integers, rounding half up without floating-point error. */
export function divideHalfUp(dividend, divisor) {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export function sumAmounts(lines) {
  return lines.reduce((sum, { amount }) => sum + amount, 0);
}

export function roundToMajorUnit(amount, city) {
  const majorUnit = toMinorUnits(1, city);
  return Math.round(amount / majorUnit) * majorUnit;
}

/** Formats `amount` as "$1,284" or "$ 134,40". `fixedDecimals` keeps a zero fraction. */
export function formatMoney(amount, city, { fixedDecimals = false } = {}) {
  const majorUnit = toMinorUnits(1, city);
  const decimals = fixedDecimals || amount % majorUnit !== 0 ? city.currencyDecimals : 0;
  const digits = formatNumber(Math.abs(amount) / majorUnit, decimals);
  const hasSpace = getCatalogue().hasSpaceAfterCurrency || /[a-z]$/i.test(city.currencySymbol);
  const separator = hasSpace ? NO_BREAK_SPACE : '';
  return `${amount < 0 ? MINUS_SIGN : ''}${city.currencySymbol}${separator}${digits}`;
}
