import assert from 'node:assert/strict';
import { getEarnings, getYearRows, parseStatement } from '../../support/money.js';

function parseAmount(text) {
  return Number(text.replace('.', ''));
}

/** Resolves to every report of the month `offset` months ago, which must be in the current year. */
export async function getMonthReports(server, driver, offset) {
  const params = { period: 'month', offset };
  const { period, totals } = await getEarnings(driver, params);
  const month = period.startsOn.slice(0, 7);
  const statementRows = parseStatement(await driver.api.get('/earnings/statement', { params }));
  const { drivers } = await server.dispatchApi.get('/dispatch/reports/month-end', {
    params: { month, city: driver.profile.city },
  });
  return {
    earnings: totals.earnings,
    tripCount: totals.tripCount,
    openingBalance: parseAmount(statementRows[0].balance),
    closingBalance: parseAmount(statementRows.at(-1).balance),
    statementRows,
    monthEndRow: drivers.find(({ driverId }) => driverId === driver.id),
    yearRow: (await getYearRows(driver)).find((row) => row.Month === month),
  };
}

/** Compares the year's statement and the month-end report with the month's earnings and statement. */
export function assertReportsAgree({ yearRow, monthEndRow, ...month }) {
  const expectedAmounts = [month.openingBalance, month.earnings, month.closingBalance];
  const yearAmounts = [yearRow['Opening balance'], yearRow.Earnings, yearRow['Closing balance']];
  assert.deepEqual(yearAmounts.map(parseAmount), expectedAmounts);
  assert.equal(Number(yearRow.Trips), month.tripCount);

  // A driver without a balance or an entry has no row.
  const sumColumns = (...keys) => keys.reduce((sum, key) => sum + (monthEndRow?.[key] ?? 0), 0);
  const monthEndAmounts = [
    sumColumns('openingBalance'),
    sumColumns('fares', 'waitingFees', 'cancellationFees', 'tips', 'bonuses', 'commission'),
    sumColumns('closingBalance'),
  ];
  assert.deepEqual(monthEndAmounts, expectedAmounts);
}
