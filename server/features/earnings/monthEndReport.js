import { groupBy } from '@flagfall/rules/groups.js';
import { requireCity } from '../cities/cities.js';
import { findCurrencyDecimals } from '../cities/currencies.js';
import { listCities } from '../cities/queries.js';
import { BALANCE_KEYS, getBalanceHeadings, toBalanceColumns } from './balanceColumns.js';
import { createCsvFile } from './csv.js';
import { getMonthRange } from './periods.js';
import { sumEntriesByDriver } from './queries.js';

const CSV_HEADINGS = {
  driverId: 'Driver',
  fullName: 'Name',
  city: 'City',
  currency: 'Currency',
  ...getBalanceHeadings(),
};

async function listCityRows(db, city, month) {
  const drivers = await sumEntriesByDriver(db, city.id, getMonthRange(month, city));
  return drivers
    .filter(({ openingBalance, entries }) => openingBalance !== 0 || entries.length > 0)
    .map(({ driverId, fullName, openingBalance, entries }) => ({
      driverId,
      fullName,
      city: city.id,
      currency: city.currency,
      ...toBalanceColumns(openingBalance, entries),
    }));
}

function sumByCurrency(drivers) {
  return [...groupBy(drivers, (row) => row.currency)].map(([currency, rows]) => {
    const sums = BALANCE_KEYS.map((key) => [key, rows.reduce((sum, row) => sum + row[key], 0)]);
    return { currency, ...Object.fromEntries(sums) };
  });
}

/** Lists each driver who had a balance or an entry in their city's `month`, which is YYYY-MM. */
export async function getMonthEndReport({ db }, { month, city: cityId }) {
  const cities = cityId ? [await requireCity(db, cityId)] : await listCities(db);
  const rowsByCity = [];
  for (const city of cities) rowsByCity.push(await listCityRows(db, city, month));
  const drivers = rowsByCity.flat();
  return { month, drivers, totals: sumByCurrency(drivers) };
}

export function createMonthEndFile({ month, drivers, totals }) {
  const sections = totals.map((total) => ({
    currencyDecimals: findCurrencyDecimals(total.currency),
    rows: [
      ...drivers.filter(({ currency }) => currency === total.currency),
      { ...total, driverId: 'Total' },
    ],
  }));
  return createCsvFile(`flagfall-month-end-${month}.csv`, CSV_HEADINGS, sections);
}
