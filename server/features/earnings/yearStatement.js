import { getStatementFileName, sumEarnings } from '@flagfall/rules/entries.js';
import { formatDecimal } from '@flagfall/rules/i18n/formats.js';
import { renderInLanguage, t } from '@flagfall/rules/i18n/translate.js';
import { sumAmounts } from '@flagfall/rules/money.js';
import { getBalanceAt } from '../ledger/queries.js';
import { getBalanceHeadings, toBalanceColumns } from './balanceColumns.js';
import { createCsvFile } from './csv.js';
import { sumCompletedTripsByDay, sumEntriesByDay } from './queries.js';

function getHeadings() {
  return {
    label: t('statement.headings.month'),
    tripCount: t('statement.headings.trips'),
    distanceKm: t('statement.headings.distance'),
    currency: t('statement.headings.currency'),
    earnings: t('statement.headings.earnings'),
    ...getBalanceHeadings(),
  };
}

function createYearFile({ yearOpeningBalance, entryRows, tripRows }, period, city) {
  /** `datePrefix` is YYYY-MM or YYYY. */
  function createRow(label, datePrefix) {
    const isInRow = ({ date }) => date.startsWith(datePrefix);
    const sumTrips = (key) => tripRows.filter(isInRow).reduce((sum, row) => sum + row[key], 0);
    const entries = entryRows.filter(isInRow);
    const earlierEntries = entryRows.filter(({ date }) => date < datePrefix);
    return {
      label,
      tripCount: String(sumTrips('tripCount')),
      distanceKm: formatDecimal(sumTrips('distanceKm'), 2),
      currency: city.currency,
      earnings: sumEarnings(entries).earnings,
      ...toBalanceColumns(yearOpeningBalance + sumAmounts(earlierEntries), entries),
    };
  }

  const year = period.startsOn.slice(0, 4);
  const months = [...new Set(period.dates.map((date) => date.slice(0, 7)))];
  const rows = [
    ...months.map((month) => createRow(month, month)),
    createRow(t('statement.yearTotal', { year }), year),
  ];
  const { currencyDecimals } = city;
  return createCsvFile(getStatementFileName(period), getHeadings(), [{ rows, currencyDecimals }]);
}

/** Returns the statement of a year as a tax return needs it: one row a month, and their total. */
export async function getYearStatement(db, driverId, { period, city, language }) {
  const [yearOpeningBalance, entryRows, tripRows] = await Promise.all([
    getBalanceAt(db, driverId, period.start),
    sumEntriesByDay(db, driverId, period, city.timeZone),
    sumCompletedTripsByDay(db, driverId, period, city.timeZone),
  ]);
  const sums = { yearOpeningBalance, entryRows, tripRows };
  return renderInLanguage(language, () => createYearFile(sums, period, city));
}
