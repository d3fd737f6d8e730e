import { isWrittenOff } from '@flagfall/rules/bill.js';
import {
  NO_SHOW_REASON,
  PASSENGER_ASKED_REASON,
  PIN_UNAVAILABLE_REASON,
  UNSAFE_REASON,
} from '@flagfall/rules/stages.js';

export const PAYMENT_METHOD_NAMES = { cash: 'Cash', online: 'Online' };

export const DRIVER_CANCEL_REASONS = {
  [NO_SHOW_REASON]: 'Passenger didn’t show',
  [PASSENGER_ASKED_REASON]: 'Passenger asked me to cancel',
  pickup_unreachable: 'I can’t reach the pickup',
  vehicle_problem: 'Problem with my vehicle',
  over_capacity: 'Too many people or bags',
  [UNSAFE_REASON]: 'I don’t feel safe',
};

const CANCEL_REASONS = new Map([
  ...Object.entries(DRIVER_CANCEL_REASONS),
  [PIN_UNAVAILABLE_REASON, 'No PIN, sent to dispatch for review'],
  ['driver_restricted', 'Cancelled when your account was restricted'],
]);

const CANCELLING_PARTIES = {
  driver: 'You cancelled',
  passenger: 'The passenger cancelled',
  dispatch: 'Dispatch cancelled',
};

export function describeCancellation({ cancelReason, cancelledBy }) {
  return CANCEL_REASONS.get(cancelReason) ?? CANCELLING_PARTIES[cancelledBy];
}

/** Returns the reason that dispatch or the passenger gave in their own words, or null. */
export function getWrittenCancelReason({ cancelReason }) {
  return CANCEL_REASONS.has(cancelReason) ? null : cancelReason;
}

/** Returns the props of a Badge for a completed trip's payment. */
export function describePayment(trip) {
  const { paymentMethod, paymentState, isReportedUnpaid } = trip;
  if (isWrittenOff(trip)) return { label: 'Written off', tone: 'neutral' };
  if (paymentState === 'cash_collected') return { label: 'Cash collected', tone: 'good' };
  if (paymentState === 'paid') {
    return { label: paymentMethod === 'cash' ? 'Paid to dispatch' : 'Paid online', tone: 'good' };
  }
  if (paymentMethod === 'online') return { label: 'Added to your balance', tone: 'good' };
  if (isReportedUnpaid) return { label: 'Reported unpaid', tone: 'bad' };
  return { label: 'Not collected yet', tone: 'warning' };
}

const ENDED_TRIP_BADGES = {
  completed: { label: 'Completed', tone: 'warning' },
  cancelled: { label: 'Cancelled', tone: 'bad' },
};

/** Returns the props of a Badge for how a trip ended, or undefined while it is active. */
export function describeOutcome(trip) {
  if (trip.isReportedUnpaid || isWrittenOff(trip)) return describePayment(trip);
  return ENDED_TRIP_BADGES[trip.status];
}

export function getTripEndTime(trip) {
  return trip.completedAt ?? trip.cancelledAt;
}
