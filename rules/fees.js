// What a trip pays beside its fare, from the `fees` that it copied from its city at booking.
import { sumAmounts } from './money.js';
import { getWaitStartMs } from './stages.js';
import { addMs, MINUTE_MS, toEpochMs } from './time.js';

export const DEFAULT_FEES = { waitPerMin: 0, freeWaitMin: 2, cancellation: 0, maxExtras: 0 };
export const MAX_PAID_WAIT_MIN = 30;
export const DRIVER_EXTRA_KINDS = ['toll', 'parking'];
export const MAX_EXTRA_COUNT = 20;

export function getFreeWaitEnd(trip) {
  return addMs(getWaitStartMs(trip), trip.fees.freeWaitMin * MINUTE_MS);
}

/** Returns the paid minutes and their fee, for an arrived `trip` that starts at `time`. */
export function billWaiting(trip, time) {
  const { waitPerMin } = trip.fees;
  const overdueMin = Math.floor((toEpochMs(time) - getFreeWaitEnd(trip).getTime()) / MINUTE_MS);
  const waitingMin = waitPerMin > 0 ? Math.min(Math.max(overdueMin, 0), MAX_PAID_WAIT_MIN) : 0;
  return { waitingMin, waitingFee: waitingMin * waitPerMin };
}

/**
 * Returns the bill of a `trip` that `cancelledBy` cancels at `time`. Only a passenger who kept the
 * car waiting owes the fee, and the extras that the driver paid on the way. `unbilledExtras` keeps
 * them in either case, for a trip that turns out to have been driven.
 */
export function billCancellation(trip, cancelledBy, time) {
  const wasWaiting =
    trip.status === 'arrived' && toEpochMs(time) >= toEpochMs(trip.pickupAt ?? time);
  const isOwed = cancelledBy === 'passenger' && wasWaiting;
  const bill = isOwed ? { cancellationFee: trip.fees.cancellation } : { extras: [] };
  return { ...bill, unbilledExtras: trip.extras };
}

/** Returns how much more the driver may add beside `extras`. It is negative over the cap. */
export function getRemainingExtrasLimit({ fees }, extras) {
  return fees.maxExtras - sumAmounts(extras);
}

export function areExtrasOverLimit(trip, extras) {
  return extras.length > MAX_EXTRA_COUNT || getRemainingExtrasLimit(trip, extras) < 0;
}
