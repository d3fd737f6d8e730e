import { billFare, totalBill } from './bill.js';
import { t } from './i18n/translate.js';
import { formatMoney, sumAmounts } from './money.js';
import { isAwaitingCash } from './stages.js';

const CHANGE_DESCRIPTIONS = {
  finalFare: (from, to) => t('bill.changes.fare', { from, to }),
  waitingFee: (from, to) => t('bill.changes.waitingFee', { from, to }),
  extras: (from, to) => t('bill.changes.extras', { from, to }),
  cancellationFee: (from, to) => t('bill.changes.cancellationFee', { from, to }),
  tip: (from, to) => t('bill.changes.tip', { from, to }),
  cashKept: (from, to) => t('bill.changes.cashKept', { from, to }),
};

export const CORRECTABLE_FIELDS = Object.keys(CHANGE_DESCRIPTIONS);

function getAmount(trip, field) {
  return field === 'extras' ? sumAmounts(trip.extras) : (trip[field] ?? 0);
}

/** Returns {field, from, to} for each of `fields` whose amount differs between the two trips. */
export function listBillChanges(trip, changedTrip, fields) {
  return fields
    .map((field) => ({ field, from: getAmount(trip, field), to: getAmount(changedTrip, field) }))
    .filter(({ from, to }) => from !== to);
}

/** Stating another amount than the bill's confirms the cash, so that it stops following the bill. */
function setCashKept(trip, cashKept) {
  if (cashKept === undefined || cashKept === trip.cashKept) return trip;
  const paymentState = isAwaitingCash(trip) ? 'cash_collected' : trip.paymentState;
  return { ...trip, cashKept, paymentState };
}

/** Returns an ended `trip` with the amounts that dispatch has set. A fare of 0 writes it off. */
export function applyCorrection(trip, { finalFare, cashKept, ...amounts }) {
  const correctedTrip = totalBill({
    ...trip,
    ...(finalFare !== undefined && billFare(trip, finalFare)),
    ...(finalFare === 0 && { waitingFee: 0, extras: [] }),
    ...amounts,
    ...(amounts.extras && { unbilledExtras: trip.status === 'cancelled' ? amounts.extras : [] }),
  });
  return setCashKept(correctedTrip, cashKept);
}

export function describeBillChange({ field, from, to }, city) {
  return CHANGE_DESCRIPTIONS[field](formatMoney(from, city), formatMoney(to, city));
}
