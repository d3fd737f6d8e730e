import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCatalogue } from './translate.js';

export const NO_BREAK_SPACE = '\u00a0';

const numberFormats = new Map();

// Creating a format takes far longer than using it, and toLocaleString creates one on each call.
function getNumberFormat(decimals, useGrouping) {
  const { locale } = getCatalogue();
  const cacheKey = [locale, decimals, useGrouping].join();
  if (!numberFormats.has(cacheKey)) {
    const options = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    numberFormats.set(cacheKey, new Intl.NumberFormat(locale, { ...options, useGrouping }));
  }
  return numberFormats.get(cacheKey);
}

/** Formats `value` as "3,578.80" or "3.578,80". */
export function formatNumber(value, decimals = 0) {
  return getNumberFormat(decimals, true).format(value);
}

/** Like `value.toFixed(decimals)`, with the language's decimal separator. */
export function formatDecimal(value, decimals) {
  return getNumberFormat(decimals, false).format(Number(value.toFixed(decimals)));
}

export function preventLineBreaks(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** `date` is YYYY-MM-DD. `pattern` is date-fns's for English, which a catalogue may replace. */
export function formatDate(date, pattern = 'd MMM yyyy') {
  const { datePatterns, dateLocale } = getCatalogue();
  return format(parseISO(date), datePatterns[pattern] ?? pattern, { locale: dateLocale });
}
