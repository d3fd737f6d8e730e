import { getDistanceM, getPickup } from './geo.js';
import { addMs, MINUTE_MS, SECOND_MS, toEpochMs, toIsoString } from './time.js';

export const OFFER_DURATION_MS = 20 * SECOND_MS;
export const ARRIVAL_RADIUS_M = 200;
export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPTS = 3;
export const PIN_LOCK_MS = 60 * SECOND_MS;
export const NO_SHOW_WAIT_MS = 5 * MINUTE_MS;
export const NO_SHOW_REASON = 'no_show';
export const PASSENGER_ASKED_REASON = 'passenger_asked';
export const UNSAFE_REASON = 'unsafe';
export const PIN_UNAVAILABLE_REASON = 'pin_unavailable';

// Dispatch reads this note of a problem report, so it stays in English.
export const MISSING_PIN_NOTE = 'The passenger is at the car and has no PIN.';

const REMOTE_START_DISTANCE_M = 500;
const ACTIVE_STATUSES = ['assigned', 'arrived', 'in_progress'];

export function isTripActive(trip) {
  return ACTIVE_STATUSES.includes(trip?.status);
}

export function isBeforeStart(trip) {
  return trip.status === 'assigned' || trip.status === 'arrived';
}

export function isTripEnded(trip) {
  return trip.status === 'completed' || trip.status === 'cancelled';
}

/** The trip was driven although it ended as cancelled. Nothing is booked until dispatch completes it. */
export function isDrivenCancellation(trip) {
  return trip.status === 'cancelled' && Number.isInteger(trip.meteredFare);
}

export function isAwaitingCash(trip) {
  const wasDriven = trip.status === 'completed' || isDrivenCancellation(trip);
  return wasDriven && trip.paymentMethod === 'cash' && trip.paymentState === 'pending';
}

/** Returns the cash that the driver has yet to collect for `trip`. */
export function getCashDue(trip) {
  if (!isAwaitingCash(trip)) return 0;
  return isDrivenCancellation(trip) ? trip.meteredAmountDue : trip.amountDue;
}

export function needsCashConfirmation(trip) {
  return getCashDue(trip) > 0 && !trip.isReportedUnpaid;
}

export function isAtPickup(trip, position) {
  return getDistanceM(position, getPickup(trip)) <= ARRIVAL_RADIUS_M;
}

/** Returns the refusal code for an action that needs a good fix at the pickup, or null. */
export function findPickupRefusalCode(trip, action) {
  if (action.lat === undefined) return 'no_gps';
  return isAtPickup(trip, action) ? null : 'too_far_from_pickup';
}

/** Returns whether a start without Arrived has no position, or one far from the booked pickup. */
export function isRemoteStart(trip, action) {
  return (
    action.lat === undefined || getDistanceM(action, getPickup(trip)) > REMOTE_START_DISTANCE_M
  );
}

/** A driver who is early for an advance booking waits from its `pickupAt`. */
export function getWaitStartMs({ arrivedAt, pickupAt }) {
  return Math.max(toEpochMs(arrivedAt), toEpochMs(pickupAt ?? arrivedAt));
}

export function getNoShowTime(trip) {
  return addMs(getWaitStartMs(trip), NO_SHOW_WAIT_MS);
}

export function canReportNoShow(trip, time) {
  return trip.status === 'arrived' && toEpochMs(time) >= getNoShowTime(trip).getTime();
}

/** Returns `time` as an ISO string, moved forward to the previous stage's time if it is earlier. */
export function clampToPreviousStage(trip, time) {
  const previousTime = trip.startedAt ?? trip.arrivedAt ?? trip.acceptedAt;
  return toIsoString(Math.max(toEpochMs(time), toEpochMs(previousTime)));
}
