import { sumAmounts } from '@flagfall/rules/money.js';

// One column for each type of entry, with the ledger's sign, so that a row adds up from left to right.
const ENTRY_COLUMNS = [
  { type: 'fare', key: 'fares', heading: 'Fares' },
  { type: 'waiting_fee', key: 'waitingFees', heading: 'Waiting fees' },
  { type: 'cancellation_fee', key: 'cancellationFees', heading: 'Cancellation fees' },
  { type: 'tip', key: 'tips', heading: 'Tips' },
  { type: 'bonus', key: 'bonuses', heading: 'Bonuses' },
  { type: 'commission', key: 'commission', heading: 'Commission' },
  { type: 'extras', key: 'extras', heading: 'Tolls and costs' },
  { type: 'cash_kept', key: 'cashKept', heading: 'Cash kept' },
  { type: 'adjustment', key: 'adjustments', heading: 'Adjustments' },
  { type: 'payout', key: 'payouts', heading: 'Payouts' },
];

export const BALANCE_HEADINGS = {
  openingBalance: 'Opening balance',
  ...Object.fromEntries(ENTRY_COLUMNS.map(({ key, heading }) => [key, heading])),
  closingBalance: 'Closing balance',
};
export const BALANCE_KEYS = Object.keys(BALANCE_HEADINGS);

/** Returns the amounts of BALANCE_KEYS for a period with these {type, amount} `entries`. */
export function toBalanceColumns(openingBalance, entries) {
  const sums = ENTRY_COLUMNS.map(({ key, type }) => [
    key,
    sumAmounts(entries.filter((entry) => entry.type === type)),
  ]);
  const closingBalance = openingBalance + sumAmounts(entries);
  return { openingBalance, ...Object.fromEntries(sums), closingBalance };
}
