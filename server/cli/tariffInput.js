import { createUsageError } from './errors.js';
import { parseAmount } from './input.js';

const RATE_NAMES_BY_KEY = {
  base: 'base',
  'per-km': 'perKm',
  'per-min': 'perMin',
  minimum: 'minimum',
};

const splitList = (text) => text.split(',').map((item) => item.trim());
const padClockTime = (text) => text.padStart(5, '0');

const SCHEDULE_PARSERS = {
  days: (text) => splitList(text).map(Number),
  from: padClockTime,
  to: padClockTime,
  dates: splitList,
};

/** Parses "Night; from=22:00; to=06:00; per-km=15". A rate that it omits is the city's. */
export function parseTariff(text, { rates, currency }) {
  const [name, ...settings] = text.split(';').filter((part) => part.trim());
  const tariff = { name, rates: { ...rates } };
  if (!name || name.includes('=')) {
    throw createUsageError(`The tariff "${text}" must begin with its name.`);
  }
  for (const setting of settings) {
    const [, key, value] = /^\s*([\w-]+)\s*=\s*(.*?)\s*$/.exec(setting) ?? [];
    if (Object.hasOwn(RATE_NAMES_BY_KEY, key)) {
      tariff.rates[RATE_NAMES_BY_KEY[key]] = parseAmount(value, currency);
    } else if (Object.hasOwn(SCHEDULE_PARSERS, key)) {
      tariff[key] = SCHEDULE_PARSERS[key](value);
    } else {
      const keys = Object.keys({ ...SCHEDULE_PARSERS, ...RATE_NAMES_BY_KEY }).join(', ');
      throw createUsageError(`Expected key=value with a key of ${keys}; got "${setting.trim()}".`);
    }
  }
  return tariff;
}
