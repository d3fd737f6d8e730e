import { describeDropOff } from '@flagfall/rules/destinations.js';
import { describeEntry } from '@flagfall/rules/entries.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { formatAccount } from './payouts.js';

const ENTRY_ICONS = {
  cancellation_fee: 'time',
  tip: 'heart',
  bonus: 'gift',
  adjustment: 'swap-vertical',
  payout: 'arrow-up',
};

const SUMMARIES_BY_CAUSE = {
  unpaid: { icon: 'alert-circle', title: 'Fare not paid' },
  payment: { icon: 'checkmark-circle', title: 'Fare paid late' },
  correction: { icon: 'create', title: 'Bill corrected' },
};

export function formatBalanceChange(amount, city) {
  return `${amount > 0 ? '+' : ''}${formatMoney(amount, city, { fixedDecimals: true })}`;
}

export function describeTransactionLine({ cause, trip }, line) {
  return describeEntry({ ...trip, ...line, cause });
}

function summarizeBill({ trip, lines, amount }) {
  const title = describeDropOff(trip) ?? trip.pickupAddress;
  if (trip.paymentMethod === 'online') return { icon: 'car', title, detail: 'Online' };
  const isCommissionOnly = amount === lines.find(({ type }) => type === 'commission')?.amount;
  return { icon: 'cash', title, detail: isCommissionOnly ? 'Cash · commission' : 'Cash' };
}

/** Returns the {icon, title, detail} of a transaction's row. */
export function summarizeTransaction(transaction) {
  const { trip, payout, lines, cause, note } = transaction;
  const [firstLine] = lines;
  const icon = lines.length === 1 && ENTRY_ICONS[firstLine.type];
  if (!icon && !cause) return summarizeBill(transaction);

  const dropOff = trip && firstLine.type !== 'cancellation_fee' ? describeDropOff(trip) : null;
  const detail = payout ? formatAccount(payout) : (note ?? dropOff ?? trip?.pickupAddress);
  return icon
    ? { icon, title: describeTransactionLine(transaction, firstLine), detail }
    : { ...SUMMARIES_BY_CAUSE[cause], detail };
}
