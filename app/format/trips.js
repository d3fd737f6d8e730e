import { isWrittenOff } from '@flagfall/rules/bill.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import {
  NO_SHOW_REASON,
  PASSENGER_ASKED_REASON,
  PIN_UNAVAILABLE_REASON,
  UNSAFE_REASON,
} from '@flagfall/rules/stages.js';

export const DRIVER_CANCEL_REASONS = {
  [NO_SHOW_REASON]: () => t('ride.cancelReasons.noShow'),
  [PASSENGER_ASKED_REASON]: () => t('ride.cancelReasons.passengerAsked'),
  pickup_unreachable: () => t('ride.cancelReasons.pickupUnreachable'),
  vehicle_problem: () => t('ride.cancelReasons.vehicleProblem'),
  over_capacity: () => t('ride.cancelReasons.overCapacity'),
  [UNSAFE_REASON]: () => t('ride.cancelReasons.unsafe'),
};

const CANCEL_REASONS = new Map([
  ...Object.entries(DRIVER_CANCEL_REASONS),
  [PIN_UNAVAILABLE_REASON, () => t('ride.cancelReasons.pinUnavailable')],
  ['driver_restricted', () => t('ride.cancelReasons.driverRestricted')],
]);

const CANCELLING_PARTIES = {
  driver: () => t('ride.cancellation.byDriver'),
  passenger: () => t('ride.cancellation.byPassenger'),
  dispatch: () => t('ride.cancellation.byDispatch'),
};

export function describeCancellation({ cancelReason, cancelledBy }) {
  const describe = CANCEL_REASONS.get(cancelReason) ?? CANCELLING_PARTIES[cancelledBy];
  return describe();
}

/** Returns the reason that dispatch or the passenger gave in their own words, or null. */
export function getWrittenCancelReason({ cancelReason }) {
  return CANCEL_REASONS.has(cancelReason) ? null : cancelReason;
}

export function describePaymentMethod(paymentMethod) {
  return paymentMethod === 'cash' ? t('ride.paymentMethods.cash') : t('ride.paymentMethods.online');
}

/** Returns the props of a Badge for a completed trip's payment. */
export function describePayment(trip) {
  const { paymentMethod, paymentState, isReportedUnpaid } = trip;
  if (isWrittenOff(trip)) return { label: t('ride.paymentStates.writtenOff'), tone: 'neutral' };
  if (paymentState === 'cash_collected') {
    return { label: t('ride.paymentStates.cashCollected'), tone: 'good' };
  }
  if (paymentState === 'paid') {
    return {
      label:
        paymentMethod === 'cash'
          ? t('ride.paymentStates.paidToDispatch')
          : t('ride.paymentStates.paidOnline'),
      tone: 'good',
    };
  }
  if (paymentMethod === 'online') {
    return { label: t('ride.paymentStates.addedToBalance'), tone: 'good' };
  }
  if (isReportedUnpaid) return { label: t('ride.paymentStates.reportedUnpaid'), tone: 'bad' };
  return { label: t('ride.paymentStates.notCollected'), tone: 'warning' };
}

/** Returns the props of a Badge for how a trip ended, or undefined while it is active. */
export function describeOutcome(trip) {
  if (trip.isReportedUnpaid || isWrittenOff(trip)) return describePayment(trip);
  if (trip.status === 'completed') return { label: t('ride.outcomes.completed'), tone: 'warning' };
  if (trip.status === 'cancelled') return { label: t('ride.outcomes.cancelled'), tone: 'bad' };
  return undefined;
}

export function getTripEndTime(trip) {
  return trip.completedAt ?? trip.cancelledAt;
}
