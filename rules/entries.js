import { t } from './i18n/translate.js';
import { sumAmounts } from './money.js';
import { isTripEnded } from './stages.js';

// By type, and then by the entry's cause. An entry has a cause if it changes a trip that had ended.
const ENTRY_DESCRIPTIONS = {
  fare: {
    default: () => t('statement.entries.fare'),
    unpaid: () => t('statement.entries.fareUnpaid'),
    payment: () => t('statement.entries.farePaidLate'),
    correction: () => t('statement.entries.fareCorrected'),
  },
  waiting_fee: {
    default: () => t('statement.entries.waitingFee'),
    unpaid: () => t('statement.entries.waitingFeeUnpaid'),
    correction: () => t('statement.entries.waitingFeeCorrected'),
  },
  extras: {
    default: () => t('statement.entries.extras'),
    unpaid: () => t('statement.entries.extrasUnpaid'),
    correction: () => t('statement.entries.extrasCorrected'),
  },
  cancellation_fee: {
    default: () => t('statement.entries.cancellationFee'),
    correction: () => t('statement.entries.cancellationFeeCorrected'),
  },
  tip: { default: () => t('statement.entries.tip') },
  commission: {
    default: () => t('statement.entries.commission'),
    correction: () => t('statement.entries.commissionCorrected'),
  },
  cash_kept: {
    default: () => t('statement.entries.cashKept'),
    unpaid: () => t('statement.entries.cashUnpaid'),
    correction: () => t('statement.entries.cashCorrected'),
  },
  bonus: { default: () => t('statement.entries.bonus') },
  adjustment: { default: () => t('statement.entries.adjustment') },
  payout: { default: () => t('statement.entries.payout') },
};

export const ENTRY_TYPES = Object.keys(ENTRY_DESCRIPTIONS);
export const ENTRY_CAUSES = ['unpaid', 'payment', 'correction'];

/** Returns what the entries of `trip` must total, by type, as the trip now stands. */
export function getEntryTotals(trip) {
  if (!isTripEnded(trip)) return {};
  const creditIfPaid = (amount) => (trip.isReportedUnpaid ? 0 : amount);
  return {
    fare: creditIfPaid(trip.finalFare ?? 0),
    waiting_fee: creditIfPaid(trip.waitingFee),
    extras: creditIfPaid(sumAmounts(trip.extras)),
    cancellation_fee: trip.cancellationFee,
    tip: trip.tip,
    // Subtraction, because negating 0 gives -0.
    commission: 0 - trip.commission,
    cash_kept: 0 - trip.cashKept,
  };
}

/** Returns the {type, amount} entries that bring the `postedEntries` of `trip` up to its bill. */
export function listMissingEntries(trip, postedEntries = []) {
  return Object.entries(getEntryTotals(trip))
    .map(([type, total]) => ({ type, amount: total - sumEntries(postedEntries, type) }))
    .filter(({ amount }) => amount !== 0);
}

function sumEntries(entries, ...types) {
  return sumAmounts(entries.filter(({ type }) => types.includes(type)));
}

/** Sums the earnings among {type, amount} `entries`. The other types move only the balance. */
export function sumEarnings(entries) {
  const fares = sumEntries(entries, 'fare');
  const commission = 0 - sumEntries(entries, 'commission');
  const fees = sumEntries(entries, 'waiting_fee', 'cancellation_fee');
  const tips = sumEntries(entries, 'tip');
  const bonuses = sumEntries(entries, 'bonus');
  const earnings = fares - commission + fees + tips + bonuses;
  return { fares, commission, fees, tips, bonuses, earnings };
}

/** Returns what `trip` adds to its driver's earnings and balance. */
export function getTripProceeds(trip) {
  const entries = listMissingEntries(trip);
  return { earnings: sumEarnings(entries).earnings, balance: sumAmounts(entries) };
}

/** Names a ledger entry in the driver's words, for the app and the statement. */
export function describeEntry({ type, amount, cause, paymentState, commissionPercent }) {
  if (type === 'payout' && amount > 0) return t('statement.entries.payoutReturned');
  if (type === 'bonus' && amount < 0) return t('statement.entries.bonusReversed');
  if (type === 'tip' && amount < 0) return t('statement.entries.tipReversed');
  if (type === 'commission' && !cause) {
    return t('statement.entries.commissionPercent', { commissionPercent });
  }
  if (type === 'cash_kept' && !cause && paymentState !== 'cash_collected') {
    return t('statement.entries.cashNotCollected');
  }
  if (type === 'cash_kept' && cause === 'payment' && amount > 0) {
    return t('statement.entries.paidToDispatch');
  }
  const getDescription = ENTRY_DESCRIPTIONS[type][cause] ?? ENTRY_DESCRIPTIONS[type].default;
  return getDescription();
}

export function getStatementFileName({ startsOn, endsOn }) {
  return `${t('statement.fileName', { startsOn, endsOn })}.csv`;
}
