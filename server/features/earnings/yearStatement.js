import { getStatementFileName, sumEarnings } from '@flagfall/rules/entries.js';
import { sumAmounts } from '@flagfall/rules/money.js';
import { getBalanceAt } from '../ledger/queries.js';
import { BALANCE_HEADINGS, toBalanceColumns } from './balanceColumns.js';
import { createCsvFile } from './csv.js';
import { sumCompletedTripsByDay, sumEntriesByDay } from './queries.js';

const HEADINGS = {
  label: 'Month',
  tripCount: 'Trips',
  distanceKm: 'Km on trips',
  currency: 'Currency',
  earnings: 'Earnings',
  ...BALANCE_HEADINGS,
};

/** Returns the statement of a year as a tax return needs it: one row a month, and their total. */
export async function getYearStatement(db, driverId, period, city) {
  const [yearOpeningBalance, entryRows, tripRows] = await Promise.all([
    getBalanceAt(db, driverId, period.start),
    sumEntriesByDay(db, driverId, period, city.timeZone),
    sumCompletedTripsByDay(db, driverId, period, city.timeZone),
  ]);

  /** `datePrefix` is YYYY-MM or YYYY. */
  function createRow(label, datePrefix) {
    const isInRow = ({ date }) => date.startsWith(datePrefix);
    const sumTrips = (key) => tripRows.filter(isInRow).reduce((sum, row) => sum + row[key], 0);
    const entries = entryRows.filter(isInRow);
    const earlierEntries = entryRows.filter(({ date }) => date < datePrefix);
    return {
      label,
      tripCount: String(sumTrips('tripCount')),
      distanceKm: sumTrips('distanceKm').toFixed(2),
      currency: city.currency,
      earnings: sumEarnings(entries).earnings,
      ...toBalanceColumns(yearOpeningBalance + sumAmounts(earlierEntries), entries),
    };
  }

  const year = period.startsOn.slice(0, 4);
  const months = [...new Set(period.dates.map((date) => date.slice(0, 7)))];
  const rows = [
    ...months.map((month) => createRow(month, month)),
    createRow(`Total ${year}`, year),
  ];
  const { currencyDecimals } = city;
  return createCsvFile(getStatementFileName(period), HEADINGS, [{ rows, currencyDecimals }]);
}
