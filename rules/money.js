// Amounts are integers in minor units. `city` supplies currencyDecimals and currencySymbol.

const MINUS_SIGN = '\u2212';
export const NO_BREAK_SPACE = '\u00a0';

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

const numberFormatsByDecimals = new Map();

// Creating a format takes far longer than using it, and toLocaleString creates one on each call.
function getNumberFormat(decimals) {
  if (!numberFormatsByDecimals.has(decimals)) {
    const options = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    numberFormatsByDecimals.set(decimals, new Intl.NumberFormat('en-US', options));
  }
  return numberFormatsByDecimals.get(decimals);
}

/** Formats `amount` as "$1,284" or "$134.40". `fixedDecimals` keeps a zero fraction. */
export function formatMoney(amount, city, { fixedDecimals = false } = {}) {
  const majorUnit = toMinorUnits(1, city);
  const decimals = fixedDecimals || amount % majorUnit !== 0 ? city.currencyDecimals : 0;
  const digits = getNumberFormat(decimals).format(Math.abs(amount) / majorUnit);
  const separator = /[a-z]$/i.test(city.currencySymbol) ? NO_BREAK_SPACE : '';
  return `${amount < 0 ? MINUS_SIGN : ''}${city.currencySymbol}${separator}${digits}`;
}
