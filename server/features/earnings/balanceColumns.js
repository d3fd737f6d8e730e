import { t } from '@flagfall/rules/i18n/translate.js';
import { sumAmounts } from '@flagfall/rules/money.js';

// One column for each type of entry, with the ledger's sign, so that a row adds up from left to right.
const ENTRY_COLUMNS = [
  { type: 'fare', key: 'fares', getHeading: () => t('statement.headings.fares') },
  {
    type: 'waiting_fee',
    key: 'waitingFees',
    getHeading: () => t('statement.headings.waitingFees'),
  },
  {
    type: 'cancellation_fee',
    key: 'cancellationFees',
    getHeading: () => t('statement.headings.cancellationFees'),
  },
  { type: 'tip', key: 'tips', getHeading: () => t('statement.headings.tips') },
  { type: 'bonus', key: 'bonuses', getHeading: () => t('statement.headings.bonuses') },
  { type: 'commission', key: 'commission', getHeading: () => t('statement.headings.commission') },
  { type: 'extras', key: 'extras', getHeading: () => t('statement.headings.extras') },
  { type: 'cash_kept', key: 'cashKept', getHeading: () => t('statement.headings.cashKept') },
  { type: 'adjustment', key: 'adjustments', getHeading: () => t('statement.headings.adjustments') },
  { type: 'payout', key: 'payouts', getHeading: () => t('statement.headings.payouts') },
];

export const BALANCE_KEYS = [
  'openingBalance',
  ...ENTRY_COLUMNS.map(({ key }) => key),
  'closingBalance',
];

export function getBalanceHeadings() {
  return {
    openingBalance: t('statement.openingBalance'),
    ...Object.fromEntries(ENTRY_COLUMNS.map(({ key, getHeading }) => [key, getHeading()])),
    closingBalance: t('statement.closingBalance'),
  };
}

/** Returns the amounts of BALANCE_KEYS for a period with these {type, amount} `entries`. */
export function toBalanceColumns(openingBalance, entries) {
  const sums = ENTRY_COLUMNS.map(({ key, type }) => [
    key,
    sumAmounts(entries.filter((entry) => entry.type === type)),
  ]);
  const closingBalance = openingBalance + sumAmounts(entries);
  return { openingBalance, ...Object.fromEntries(sums), closingBalance };
}
