import { COMMISSION_PERCENT } from './fare.js';

const ENTRY_DESCRIPTIONS = {
  fare: 'Trip fare',
  commission: `Commission, ${COMMISSION_PERCENT}%`,
  cash_kept: 'Cash you kept',
  bonus: 'Bonus',
  adjustment: 'Adjustment by dispatch',
  payout: 'Payout',
};

export const ENTRY_TYPES = Object.keys(ENTRY_DESCRIPTIONS);

/** Names a ledger entry in the driver's words, for the app and the statement. */
export function describeEntry({ type, amount, paymentState }) {
  if (type === 'payout' && amount > 0) return 'Failed payout returned';
  if (type === 'cash_kept' && paymentState === 'pending') return 'Cash not collected';
  return ENTRY_DESCRIPTIONS[type];
}

export function getStatementFileName({ startsOn, endsOn }) {
  return `flagfall-statement-${startsOn}-to-${endsOn}.csv`;
}
