import { describeDropOff } from '@flagfall/rules/destinations.js';
import { describeEntry, getStatementFileName } from '@flagfall/rules/entries.js';
import { findCity } from '../cities/queries.js';
import { getBalanceAt, listEntriesInRange } from '../ledger/queries.js';
import { createCsvFile } from './csv.js';
import { getPeriod } from './periods.js';
import { getYearStatement } from './yearStatement.js';

function getHeadings({ currency }) {
  return {
    time: 'Date',
    description: 'Description',
    pickupAddress: 'Pickup',
    dropAddress: 'Drop-off',
    note: 'Note',
    amount: `Amount (${currency})`,
    balance: `Balance (${currency})`,
  };
}

export async function getStatement({ db, clock }, driver, periodQuery) {
  const city = await findCity(db, driver.city);
  const period = getPeriod(periodQuery, clock.now(), city);
  if (period.unit === 'year') return getYearStatement(db, driver.id, period, city);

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

  const { currencyDecimals } = city;
  return createCsvFile(getStatementFileName(period), getHeadings(city), [
    { rows, currencyDecimals },
  ]);
}
