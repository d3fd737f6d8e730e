import { describeDropOff } from '@flagfall/rules/destinations.js';
import { describeEntry, getStatementFileName } from '@flagfall/rules/entries.js';
import { renderInLanguage, t } from '@flagfall/rules/i18n/translate.js';
import { findCity } from '../cities/queries.js';
import { getBalanceAt, listEntriesInRange } from '../ledger/queries.js';
import { createCsvFile } from './csv.js';
import { getPeriod } from './periods.js';
import { getYearStatement } from './yearStatement.js';

function getHeadings({ currency }) {
  return {
    time: t('statement.headings.date'),
    description: t('statement.headings.description'),
    pickupAddress: t('statement.headings.pickup'),
    dropAddress: t('statement.headings.dropOff'),
    note: t('statement.headings.note'),
    amount: t('statement.headings.amount', { currency }),
    balance: t('statement.headings.balance', { currency }),
  };
}

/** Translating is slow, and a month's entries have only a few distinct descriptions. */
function createEntryDescriber() {
  const descriptions = new Map();
  return ({ type, amount, cause, paymentState, commissionPercent }) => {
    const variant = { type, amount: Math.sign(amount), cause, paymentState, commissionPercent };
    const cacheKey = Object.values(variant).join();
    if (!descriptions.has(cacheKey)) descriptions.set(cacheKey, describeEntry(variant));
    return descriptions.get(cacheKey);
  };
}

function applyFrozenDetails(entry) {
  return entry.frozenTripDetails ? { ...entry, ...entry.frozenTripDetails } : entry;
}

function createStatementFile({ openingBalance, entries }, period, city) {
  const getDescription = createEntryDescriber();
  let balance = openingBalance;
  const rows = [{ time: period.startsOn, description: t('statement.openingBalance'), balance }];
  for (const entry of entries.map(applyFrozenDetails)) {
    const { localTime: time, pickupAddress, note, amount } = entry;
    const dropAddress = describeDropOff(entry);
    balance += amount;
    const description = getDescription(entry);
    rows.push({ time, description, pickupAddress, dropAddress, note, amount, balance });
  }
  rows.push({ time: period.endsOn, description: t('statement.closingBalance'), balance });

  const { currencyDecimals } = city;
  return createCsvFile(getStatementFileName(period), getHeadings(city), [
    { rows, currencyDecimals },
  ]);
}

export async function getStatement({ db, clock }, driver, periodQuery, language) {
  const city = await findCity(db, driver.city);
  const period = getPeriod(periodQuery, clock.now(), city);
  if (period.unit === 'year') return getYearStatement(db, driver.id, { period, city, language });

  const [openingBalance, entries] = await Promise.all([
    getBalanceAt(db, driver.id, period.start),
    listEntriesInRange(db, driver.id, period, city.timeZone),
  ]);
  return renderInLanguage(language, () =>
    createStatementFile({ openingBalance, entries }, period, city),
  );
}
