import { describeDropOff } from '@flagfall/rules/destinations.js';
import { describeEntry } from '@flagfall/rules/entries.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { formatAccount } from './payouts.js';
import { describePaymentMethod } from './trips.js';

const ENTRY_ICONS = {
  cancellation_fee: 'time',
  tip: 'heart',
  bonus: 'gift',
  adjustment: 'swap-vertical',
  payout: 'arrow-up',
};

const SUMMARIES_BY_CAUSE = {
  unpaid: { icon: 'alert-circle', getTitle: () => t('earnings.transaction.unpaid') },
  payment: { icon: 'checkmark-circle', getTitle: () => t('earnings.transaction.paidLate') },
  correction: { icon: 'create', getTitle: () => t('earnings.transaction.corrected') },
};

export function formatBalanceChange(amount, city) {
  return `${amount > 0 ? '+' : ''}${formatMoney(amount, city, { fixedDecimals: true })}`;
}

export function describeTransactionLine({ cause, trip }, line) {
  return describeEntry({ ...trip, ...line, cause });
}

function summarizeBill({ trip, lines, amount }) {
  const title = describeDropOff(trip) ?? trip.pickupAddress;
  if (trip.paymentMethod === 'online') {
    return { icon: 'car', title, detail: describePaymentMethod('online') };
  }
  const isCommissionOnly = amount === lines.find(({ type }) => type === 'commission')?.amount;
  return {
    icon: 'cash',
    title,
    detail: isCommissionOnly
      ? t('earnings.transaction.cashCommission')
      : describePaymentMethod('cash'),
  };
}

/** Returns the {icon, title, detail} of a transaction's row. */
export function summarizeTransaction(transaction) {
  const { trip, payout, lines, cause, note } = transaction;
  const [firstLine] = lines;
  const icon = lines.length === 1 && ENTRY_ICONS[firstLine.type];
  if (!icon && !cause) return summarizeBill(transaction);

  const dropOff = trip && firstLine.type !== 'cancellation_fee' ? describeDropOff(trip) : null;
  const detail = payout ? formatAccount(payout) : (note ?? dropOff ?? trip?.pickupAddress);
  if (icon) return { icon, title: describeTransactionLine(transaction, firstLine), detail };
  const summary = SUMMARIES_BY_CAUSE[cause];
  return { icon: summary.icon, title: summary.getTitle(), detail };
}
