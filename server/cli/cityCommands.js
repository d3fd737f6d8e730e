import { cityInputSchema } from '../features/cities/schemas.js';
import { callApi, fetchCitiesById } from './api.js';
import { formatCities, formatCity } from './cityOutput.js';
import { createUsageError } from './errors.js';
import { parseAmounts, parseNumber } from './input.js';
import { createAction } from './output.js';
import { parseTariff } from './tariffInput.js';

const REQUIRED_OPTIONS = [
  'name',
  'country',
  'timeZone',
  'currency',
  'base',
  'perKm',
  'perMin',
  'minimum',
];

function requireAllOptions(command) {
  const missingFlags = command.options
    .filter((option) => REQUIRED_OPTIONS.includes(option.attributeName()))
    .filter((option) => command.getOptionValue(option.attributeName()) === undefined)
    .map((option) => option.long);
  if (missingFlags.length > 0) {
    throw createUsageError(`A new city or currency also needs ${missingFlags.join(', ')}.`);
  }
}

/** Returns the API's fields that hold amounts. One that is undefined keeps its value. */
function parsePrices(options, { rates: storedRates, currency }) {
  const { base, perKm, perMin, minimum, minimumPayout, fareStep } = options;
  const { waitPerMin, freeWaitMin, cancellationFee: cancellation, maxExtras } = options;
  const rates = { ...storedRates, ...parseAmounts({ base, perKm, perMin, minimum }, currency) };
  const tariffTexts = options.tariffs?.filter((text) => text.trim());
  return {
    rates,
    fees: { ...parseAmounts({ waitPerMin, cancellation, maxExtras }, currency), freeWaitMin },
    tariffs: tariffTexts?.map((text) => parseTariff(text, { rates, currency })),
    ...parseAmounts({ minimumPayout, fareStep }, currency),
  };
}

/** The API replaces these fields on every call, so their stored values are sent again. */
function pickReplacedFields(city) {
  const { name, country, timeZone, currency, rates, supportPhone, emergencyPhone } = city;
  return { name, country, timeZone, currency, rates, supportPhone, emergencyPhone };
}

async function setCity(cityId, options, command) {
  const storedCity = (await fetchCitiesById()).get(cityId);
  const city = { ...(storedCity && pickReplacedFields(storedCity)), ...options };
  if (!storedCity || city.currency !== storedCity.currency) requireAllOptions(command);

  if (city.networkName === '') city.networkName = null;
  city.supportPhone ||= null;
  city.emergencyPhone ||= null;
  const fields = Object.entries(city).filter(([name]) => name in cityInputSchema.shape);
  const data = { ...Object.fromEntries(fields), ...parsePrices(options, city) };
  return callApi('put', `/dispatch/cities/${encodeURIComponent(cityId)}`, { data });
}

export function addCityCommands(group) {
  group
    .command('list')
    .description('list the cities')
    .action(createAction(() => callApi('get', '/cities'), formatCities));

  group
    .command('set')
    .description('create a city, or change the given values of one')
    .argument('<city>', 'a slug such as montevideo')
    .option('--name <name>', 'as drivers see it')
    .option('--country <code>', 'ISO 3166, such as UY')
    .option('--time-zone <zone>', 'such as America/Montevideo')
    .option('--currency <code>', 'ISO 4217, such as UYU', (text) => text.trim().toUpperCase())
    .option('--base <amount>', 'the base fare, such as 50')
    .option('--per-km <amount>', 'such as 12.50')
    .option('--per-min <amount>', 'such as 2')
    .option('--minimum <amount>', 'the minimum fare')
    .option('--network-name <name>', 'optional, heads receipts; "" removes it')
    .option('--support-phone <number>', 'optional; "" removes it')
    .option('--emergency-phone <number>', 'optional; "" removes it')
    .option('--wait-per-min <amount>', 'the waiting fee for each minute beyond the free ones')
    .option('--free-wait-min <minutes>', 'at first 2', parseNumber)
    .option('--cancellation-fee <amount>', 'for a no-show, or cancelling a waiting car')
    .option('--max-extras <amount>', 'the most that a driver may add in tolls and parking')
    .option(
      '--tariffs <tariff...>',
      'replaces all of them, such as "Night; from=22:00; to=06:00; per-km=15"; "" removes them',
    )
    .option('--commission-percent <percent>', 'at first 20', parseNumber)
    .option('--minimum-payout <amount>', 'at first 500')
    .option('--fare-step <amount>', 'fares are rounded to a multiple of it; at first 1')
    .option('--rematch-on-cancel', 'find another driver when one cancels')
    .option('--no-rematch-on-cancel', 'end the booking when its driver cancels')
    .option('--search-radius-km <km>', 'at first 7', parseNumber)
    .option('--match-timeout-min <minutes>', 'at first 3', parseNumber)
    .action(createAction(setCity, formatCity));
}
