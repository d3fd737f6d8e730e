import { billWaiting, getFreeWaitEnd, MAX_PAID_WAIT_MIN } from '@flagfall/rules/fees.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney, sumAmounts } from '@flagfall/rules/money.js';
import { SECOND_MS, toEpochMs } from '@flagfall/rules/time.js';
import { formatTimer } from './units.js';

export function describeExtra({ kind, amount }, city) {
  const price = formatMoney(amount, city);
  return kind === 'toll'
    ? t('ride.extras.tollWithPrice', { price })
    : t('ride.extras.parkingWithPrice', { price });
}

/** Where waiting is paid, the free wait counts down and then the fee counts up. */
export function describeWait(trip, nowMs, city) {
  const waited = formatTimer((nowMs - toEpochMs(trip.arrivedAt)) / SECOND_MS);
  if (trip.fees.waitPerMin === 0) return t('ride.waiting.elapsed', { timer: waited });
  const paidSeconds = Math.floor((nowMs - getFreeWaitEnd(trip).getTime()) / SECOND_MS);
  if (paidSeconds < 0) return t('ride.waiting.paidStartsIn', { timer: formatTimer(-paidSeconds) });
  const { waitingMin, waitingFee } = billWaiting(trip, nowMs);
  const fee = formatMoney(waitingFee, city);
  return waitingMin < MAX_PAID_WAIT_MIN
    ? t('ride.waiting.paid', { timer: formatTimer(paidSeconds), fee })
    : t('ride.waiting.limitReached', { fee });
}

/** Lists what a running trip's total includes beside its fare. */
export function listRunningCharges({ waitingFee, extras }, city) {
  const sumExtras = (kind) => sumAmounts(extras.filter((extra) => extra.kind === kind));
  const tolls = sumExtras('toll');
  const parking = sumExtras('parking');
  return [
    waitingFee > 0 && t('ride.meter.waitingCharge', { amount: formatMoney(waitingFee, city) }),
    tolls > 0 && t('ride.meter.tollCharge', { amount: formatMoney(tolls, city) }),
    parking > 0 && t('ride.meter.parkingCharge', { amount: formatMoney(parking, city) }),
  ].filter(Boolean);
}
