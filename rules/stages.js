import { priceTrip } from './fare.js';
import { getDistanceM, getPickup } from './geo.js';
import { addMs, MINUTE_MS, SECOND_MS, toEpochMs, toIsoString } from './time.js';

export const OFFER_DURATION_MS = 20 * SECOND_MS;
export const ARRIVAL_RADIUS_M = 200;
export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPTS = 3;
export const PIN_LOCK_MS = 60 * SECOND_MS;
export const NO_SHOW_WAIT_MS = 5 * MINUTE_MS;
export const NO_SHOW_REASON = 'no_show';
export const PIN_UNAVAILABLE_REASON = 'pin_unavailable';

const ACTIVE_STATUSES = ['assigned', 'arrived', 'in_progress'];

export function isTripActive(trip) {
  return ACTIVE_STATUSES.includes(trip?.status);
}

export function isBeforeStart(trip) {
  return trip.status === 'assigned' || trip.status === 'arrived';
}

export function isAwaitingCash(trip) {
  return (
    trip.status === 'completed' && trip.paymentMethod === 'cash' && trip.paymentState === 'pending'
  );
}

export function needsCashConfirmation(trip) {
  return isAwaitingCash(trip) && !trip.isReportedUnpaid;
}

export function isAtPickup(trip, position) {
  return getDistanceM(position, getPickup(trip)) <= ARRIVAL_RADIUS_M;
}

export function getNoShowTime(trip) {
  return addMs(trip.arrivedAt, NO_SHOW_WAIT_MS);
}

function canReportNoShow(trip, time) {
  return trip.status === 'arrived' && toEpochMs(time) >= getNoShowTime(trip).getTime();
}

/** Returns `time` as an ISO string, moved forward to the previous stage's time if it is earlier. */
export function clampToPreviousStage(trip, time) {
  const previousTime = trip.startedAt ?? trip.arrivedAt ?? trip.acceptedAt;
  return toIsoString(Math.max(toEpochMs(time), toEpochMs(previousTime)));
}

const TRANSITIONS = {
  arrive: {
    isAllowed: (trip) => trip.status === 'assigned',
    getChanges: (trip, { at }) => ({ status: 'arrived', arrivedAt: at }),
  },
  start: {
    isAllowed: (trip) => trip.status === 'arrived',
    getChanges: (trip, { at }) => ({ status: 'in_progress', startedAt: at }),
  },
  complete: {
    isAllowed: (trip) => trip.status === 'in_progress',
    getChanges(trip, { at }, pings) {
      const { fare, ...measurement } = priceTrip(trip, pings, at);
      return { ...measurement, status: 'completed', completedAt: at, finalFare: fare };
    },
  },
  cancel: {
    isAllowed: isBeforeStart,
    getChanges: (trip, { at, reason }) => ({
      status: 'cancelled',
      cancelledAt: at,
      cancelledBy: reason === NO_SHOW_REASON ? 'passenger' : 'driver',
      cancelReason: reason,
    }),
  },
  // Ends a trip that was driven offline on a PIN that the server later rejected.
  abandon: {
    isAllowed: (trip) => trip.status === 'arrived',
    getChanges: (trip, { at }) => ({
      status: 'cancelled',
      cancelledAt: at,
      cancelledBy: 'dispatch',
      cancelReason: PIN_UNAVAILABLE_REASON,
    }),
  },
  'collect-cash': {
    isAllowed: isAwaitingCash,
    getChanges: () => ({ paymentState: 'cash_collected', isReportedUnpaid: false }),
  },
  'report-unpaid': {
    isAllowed: isAwaitingCash,
    getChanges: () => ({ isReportedUnpaid: true }),
  },
  'report-problem': {
    isAllowed: () => true,
    getChanges: () => ({}),
  },
};

export function isActionAllowed(trip, actionType) {
  return TRANSITIONS[actionType].isAllowed(trip);
}

/** Returns the code of the refusal that `action` gets on `trip`, PIN aside, or null. */
export function findRefusalCode(trip, action) {
  const { type, at, reason } = action;
  if (!isActionAllowed(trip, type)) {
    return trip.status === 'cancelled' ? 'trip_cancelled' : 'wrong_stage';
  }
  if (type === 'arrive' && !isAtPickup(trip, action)) return 'too_far_from_pickup';
  if (reason === NO_SHOW_REASON && !canReportNoShow(trip, at)) return 'no_show_too_early';
  return null;
}

/**
 * Returns `trip` after `action`. The server stores the result, and the app displays it while the
 * action is queued, so the fare shown offline is the fare that is booked.
 */
export function applyTripAction(trip, action, pings) {
  const at = clampToPreviousStage(trip, action.at);
  return { ...trip, ...TRANSITIONS[action.type].getChanges(trip, { ...action, at }, pings) };
}
