import { t } from '@flagfall/rules/i18n/translate.js';
import { createFieldRefusal } from '@flagfall/rules/refusals.js';
import { findCurrencyDecimals } from './currencies.js';
import { resolveCityOptions } from './options.js';
import { findCity, isTimeZoneKnown, lockCity, upsertCity } from './queries.js';

// Resolved here because Hermes does not support narrow symbols on every platform.
function getCurrencySymbol(currency) {
  const options = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' };
  const parts = new Intl.NumberFormat('en', options).formatToParts(0);
  return parts.find((part) => part.type === 'currency').value;
}

export async function saveCity(context, cityId, input) {
  // Some systems omit legacy names that Node accepts, such as Asia/Calcutta.
  if (!(await isTimeZoneKnown(context.db, input.timeZone))) {
    const message = `PostgreSQL does not know the zone ${input.timeZone}. Use its current name.`;
    throw createFieldRefusal('invalid_input', 'timeZone', message);
  }
  const givenCity = {
    ...input,
    id: cityId,
    currencyDecimals: findCurrencyDecimals(input.currency),
    currencySymbol: getCurrencySymbol(input.currency),
  };
  const city = await context.runTransaction(async ({ db }) =>
    upsertCity(db, resolveCityOptions(givenCity, await lockCity(db, cityId))),
  );
  if (!city) throw createFieldRefusal('currency_locked', 'currency');
  return city;
}

/** Returns the city that a request's `city` field names. */
export async function requireCity(db, cityId) {
  const city = await findCity(db, cityId);
  if (!city) throw createFieldRefusal('invalid_input', 'city', () => t('validation.unknownCity'));
  return city;
}
