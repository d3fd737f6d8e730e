import { describeEntry } from '@flagfall/rules/entries.js';
import { toMinorUnits } from '@flagfall/rules/money.js';
import { stringify } from 'csv-stringify/sync';
import { toLocalDateTime } from '../cities/calendar.js';
import { findCity } from '../cities/queries.js';
import { getPeriod } from './periods.js';
import { getBalanceAt, listEntriesInRange } from './queries.js';

function toCsv(rows, city) {
  const formatAmount = (amount) => (amount / toMinorUnits(1, city)).toFixed(city.currencyDecimals);
  return stringify(rows, {
    // Excel needs the BOM to read UTF-8.
    bom: true,
    header: true,
    record_delimiter: 'windows',
    columns: {
      time: 'Date',
      description: 'Description',
      pickupAddress: 'Pickup',
      dropAddress: 'Drop-off',
      note: 'Note',
      amount: `Amount (${city.currency})`,
      balance: `Balance (${city.currency})`,
    },
    // Text must not run as a formula, but a negative amount must stay a number.
    escape_formulas: true,
    cast: { number: (amount) => ({ value: formatAmount(amount), escape_formulas: false }) },
  });
}

export async function getStatement({ db, clock }, driver, periodQuery) {
  const city = await findCity(db, driver.city);
  const period = getPeriod(periodQuery, clock.now(), city);
  let balance = await getBalanceAt(db, driver.id, period.start);

  const rows = [{ time: period.startsOn, description: 'Opening balance', balance }];
  for (const entry of await listEntriesInRange(db, driver.id, period)) {
    balance += entry.amount;
    const time = toLocalDateTime(entry.createdAt, city);
    rows.push({ ...entry, time, description: describeEntry(entry), balance });
  }
  rows.push({ time: period.endsOn, description: 'Closing balance', balance });

  return {
    fileName: `flagfall-statement-${period.startsOn}-to-${period.endsOn}.csv`,
    contentType: 'text/csv',
    content: toCsv(rows, city),
  };
}
