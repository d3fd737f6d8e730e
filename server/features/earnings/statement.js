import { describeDropOff } from '@flagfall/rules/destinations.js';
import { describeEntry, getStatementFileName } from '@flagfall/rules/entries.js';
import { toMinorUnits } from '@flagfall/rules/money.js';
import { stringify } from 'csv-stringify/sync';
import { findCity } from '../cities/queries.js';
import { getBalanceAt, listEntriesInRange } from '../ledger/queries.js';
import { getPeriod } from './periods.js';

function toAmountCell(amount, city) {
  return (amount / toMinorUnits(1, city)).toFixed(city.currencyDecimals);
}

/** Where the comma is the decimal mark, a spreadsheet starts a new cell at each semicolon. */
function toTextCell(text) {
  return text
    .replace(/\p{Cc}/gu, ' ')
    .trim()
    .replace(/;(?=[\s"]*[=+@＝＋－＠-])/g, ";'");
}

function toCsv(rows, city) {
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
    // This leaves the minus sign of a number alone, so amounts stay numbers until `cast`.
    escape_formulas: true,
    cast: { number: (amount) => toAmountCell(amount, city), string: toTextCell },
  });
}

export async function getStatement({ db, clock }, driver, periodQuery) {
  const city = await findCity(db, driver.city);
  const period = getPeriod(periodQuery, clock.now(), city);
  const [openingBalance, entries] = await Promise.all([
    getBalanceAt(db, driver.id, period.start),
    listEntriesInRange(db, driver.id, period, city.timeZone),
  ]);

  let balance = openingBalance;
  const rows = [{ time: period.startsOn, description: 'Opening balance', balance }];
  for (const entry of entries) {
    const { localTime: time, pickupAddress, note, amount } = entry;
    const dropAddress = describeDropOff(entry);
    balance += amount;
    const description = describeEntry(entry);
    rows.push({ time, description, pickupAddress, dropAddress, note, amount, balance });
  }
  rows.push({ time: period.endsOn, description: 'Closing balance', balance });

  return {
    fileName: getStatementFileName(period),
    contentType: 'text/csv',
    content: toCsv(rows, city),
  };
}
