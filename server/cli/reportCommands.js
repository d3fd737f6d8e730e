import { getBalanceHeadings } from '../features/earnings/balanceColumns.js';
import { callApi, downloadFile } from './api.js';
import { createAction, formatDecimalAmount, formatTable } from './output.js';

const REPORT_PATH = '/dispatch/reports/month-end';

function toReportRow({ driverId = 'Total', fullName, city, currency, ...amounts }) {
  const amountCells = Object.entries(getBalanceHeadings()).map(([key, heading]) => [
    heading,
    formatDecimalAmount(amounts[key], currency),
  ]);
  const driverCells = { Driver: driverId, Name: fullName, City: city, Currency: currency };
  return { ...driverCells, ...Object.fromEntries(amountCells) };
}

function formatReport({ month, drivers, totals }) {
  const rows = [...drivers, ...totals].map(toReportRow);
  return formatTable(rows, `No balances or entries in ${month}.`);
}

const printReport = createAction(
  (month, { city }) => callApi('get', REPORT_PATH, { params: { month, city } }),
  formatReport,
);

async function printReportCsv(month, { city }) {
  process.stdout.write(await downloadFile(`${REPORT_PATH}/csv`, { month, city }));
}

export function addReportCommands(group) {
  group
    .command('month-end')
    .description('list each driver from opening to closing balance, with totals per currency')
    .argument('<month>', 'such as 2027-01, in each city’s time zone')
    .option('--city <city>', 'the city’s id; the default is every city')
    .option('--csv', 'print CSV for a spreadsheet')
    .action((month, options, command) =>
      options.csv ? printReportCsv(month, options) : printReport(month, options, command),
    );
}
