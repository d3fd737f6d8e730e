// A trip's bill is a set of properties stored on the trip. docs/money.md describes them.
import { calculateCommission, calculateFare, DEFAULT_COMMISSION_PERCENT } from './fare.js';
import { billWaiting, DEFAULT_FEES, DRIVER_EXTRA_KINDS } from './fees.js';
import { sumAmounts } from './money.js';
import { isAwaitingCash, isTripEnded } from './stages.js';

export const EXTRA_KINDS = [...DRIVER_EXTRA_KINDS, 'other'];

/** The bill of a trip that has just been booked, in a city that sets no options. */
export const EMPTY_BILL = {
  fees: DEFAULT_FEES,
  finalFare: null,
  fareLines: [],
  commissionPercent: DEFAULT_COMMISSION_PERCENT,
  commission: 0,
  waitingMin: 0,
  waitingFee: 0,
  extras: [],
  unbilledExtras: [],
  cancellationFee: 0,
  tip: 0,
  amountDue: null,
  cashKept: 0,
  corrections: [],
};

/** Returns the fixed fare of `trip`, or the formula's lines for its distance and duration. */
function listFareLines(trip) {
  if (trip.fixedFare) return [{ kind: 'fixed', amount: trip.fixedFare }];
  const { base, distance, time, adjustment, isMinimum } = calculateFare(trip);
  const lines = [
    { kind: 'base', amount: base },
    { kind: 'distance', amount: distance },
    { kind: 'time', amount: time },
  ];
  if (adjustment !== 0) {
    lines.push({ kind: isMinimum ? 'minimum' : 'rounding', amount: adjustment });
  }
  return lines;
}

/**
 * Returns `finalFare` with its lines and its commission. A trip keeps the lines that it was first
 * billed with, and one correction line makes up any difference.
 */
export function billFare(trip, finalFare) {
  const originalLines = trip.fareLines.filter(({ kind }) => kind !== 'correction');
  const fareLines = originalLines.length > 0 ? originalLines : listFareLines(trip);
  const difference = finalFare - sumAmounts(fareLines);
  if (difference !== 0) fareLines.push({ kind: 'correction', amount: difference });
  const commission = calculateCommission(finalFare, trip.commissionPercent);
  return { finalFare, fareLines, commission };
}

/** Returns the bill of a driven cancellation that has been given its `arrivedAt` and `startedAt`. */
export function billDrivenTrip(trip) {
  return {
    ...billFare(trip, trip.meteredFare),
    ...billWaiting(trip, trip.startedAt),
    extras: trip.unbilledExtras,
    cancellationFee: 0,
  };
}

/** Cash follows the bill until it is confirmed, and is frozen from then on. */
function getCashKept(trip, amountDue) {
  if (trip.status !== 'completed' || !isAwaitingCash(trip)) return trip.cashKept;
  return trip.isReportedUnpaid ? 0 : amountDue;
}

export function sumBill({ finalFare, waitingFee, extras, cancellationFee }) {
  return (finalFare ?? 0) + waitingFee + sumAmounts(extras) + cancellationFee;
}

/** Returns `trip` with the `amountDue` and `cashKept` that follow from the rest of its bill. */
export function totalBill(trip) {
  if (!isTripEnded(trip)) return trip;
  const amountDue = sumBill(trip);
  return { ...trip, amountDue, cashKept: getCashKept(trip, amountDue) };
}

export function isWrittenOff({ status, amountDue }) {
  return status === 'completed' && amountDue === 0;
}
