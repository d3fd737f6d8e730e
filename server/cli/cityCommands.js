import { cityInputSchema, ratesSchema } from '../features/cities/schemas.js';
import { callApi, fetchCitiesById } from './api.js';
import { createUsageError } from './errors.js';
import { parseAmount } from './input.js';
import { createAction, formatAmount, formatRecord, formatTable } from './output.js';

const OPTIONAL_FIELDS = ['supportPhone', 'emergencyPhone'];

function toCityRow({ rates, currency, ...city }) {
  return {
    City: city.id,
    Name: city.name,
    Country: city.country,
    'Time zone': city.timeZone,
    Base: formatAmount(rates.base, currency),
    'Per km': formatAmount(rates.perKm, currency),
    'Per min': formatAmount(rates.perMin, currency),
    Minimum: formatAmount(rates.minimum, currency),
    Support: city.supportPhone,
    Emergency: city.emergencyPhone,
  };
}

function requireAllOptions(command) {
  const missingFlags = command.options
    .filter((option) => !OPTIONAL_FIELDS.includes(option.attributeName()))
    .filter((option) => command.getOptionValue(option.attributeName()) === undefined)
    .map((option) => option.long);
  if (missingFlags.length > 0) {
    throw createUsageError(`A new city or currency also needs ${missingFlags.join(', ')}.`);
  }
}

/** The API replaces the whole city, so options that are not given keep their stored values. */
async function setCity(cityId, options, command) {
  const storedCity = (await fetchCitiesById()).get(cityId);
  const city = { ...storedCity, ...options };
  if (!storedCity || city.currency !== storedCity.currency) requireAllOptions(command);

  const rates = { ...storedCity?.rates };
  for (const name of Object.keys(ratesSchema.shape)) {
    if (options[name] !== undefined) rates[name] = parseAmount(options[name], city.currency);
  }
  for (const name of OPTIONAL_FIELDS) city[name] ||= null;
  const path = `/dispatch/cities/${encodeURIComponent(cityId)}`;
  const fields = Object.entries(city).filter(([name]) => name in cityInputSchema.shape);
  return callApi('put', path, { data: { ...Object.fromEntries(fields), rates } });
}

export function addCityCommands(group) {
  group
    .command('list')
    .description('list the cities')
    .action(
      createAction(
        () => callApi('get', '/cities'),
        ({ cities }) => formatTable(cities.map(toCityRow), 'No cities.'),
      ),
    );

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
    .option('--support-phone <number>', 'optional; "" removes it')
    .option('--emergency-phone <number>', 'optional; "" removes it')
    .action(createAction(setCity, ({ city }) => formatRecord(toCityRow(city))));
}
