import { billFare, totalBill } from './bill.js';
import { getRestoredDropOff, getTypedDestinationChanges, hasEndedEarly } from './destinations.js';
import { priceTrip } from './fare.js';
import { areExtrasOverLimit, billCancellation, billWaiting } from './fees.js';
import {
  findPreviousArrival,
  findPreviousPickup,
  getArrivalChanges,
  getRestoredPickup,
  restorePickup,
} from './pickups.js';
import { positionSchema } from './schemas/fields.js';
import {
  actionSchema,
  cancelSchema,
  collectCashSchema,
  completeSchema,
  meterStopSchema,
  setExtrasSchema,
  startHereSchema,
  startSchema,
} from './schemas/tripActions.js';
import { destinationSchema, problemReportSchema } from './schemas/trips.js';
import {
  canReportNoShow,
  clampToPreviousStage,
  findPickupRefusalCode,
  isAwaitingCash,
  isBeforeStart,
  isRemoteStart,
  isTripActive,
  NO_SHOW_REASON,
  PASSENGER_ASKED_REASON,
  PIN_UNAVAILABLE_REASON,
  UNSAFE_REASON,
} from './stages.js';

const REASONS_WITHOUT_REMATCH = [NO_SHOW_REASON, PASSENGER_ASKED_REASON, UNSAFE_REASON];

/** Returns the properties of `trip` that change when it is cancelled, by anyone. */
export function getCancellationChanges(trip, { at, cancelledBy, reason }) {
  const bill = billCancellation(trip, cancelledBy, at);
  return { ...bill, status: 'cancelled', cancelledAt: at, cancelledBy, cancelReason: reason };
}

function getCompletionChanges(trip, action, pings) {
  const { at, isAtDropOff = null } = action;
  const ending = { ...getRestoredDropOff(trip, pings, action), isAtDropOff };
  const { fare, ...measurement } = priceTrip({ ...trip, ...ending }, pings, at);
  const measuredTrip = { ...trip, ...ending, ...measurement };
  return {
    ...ending,
    ...measurement,
    ...billFare(measuredTrip, fare),
    isEndedEarly: hasEndedEarly(measuredTrip, pings, at),
    status: 'completed',
    completedAt: at,
  };
}

/**
 * Everything that a driver can do to a trip, by the last segment of `POST /trips/:id/<type>`.
 * The server and the phone read these properties, and never compare an action's type.
 *
 * - `summary`, `bodySchema`: the route's description and input.
 * - `isAllowed(trip)`: whether the trip's stage permits the action.
 * - `findRefusalCode(trip, action)`, optional: any further precondition.
 * - `getChanges(trip, action, pings)`: the trip's changed properties.
 * - `getLateChanges(trip, action)`: what a trip keeps of it if someone else has ended the trip.
 * - `rebillsCancellation`: if it precedes someone else's cancellation, that bill follows it.
 * - `flagReason`: the action flags the trip for dispatch.
 * - `findFlagReason(trip, action)`: the same, for an action that does so only in some cases.
 * - `usesStoredPosition`: the server takes its `lat` and `lng` from a good stored ping, if any.
 * - `recordsArrival`: waiting begins at its time.
 * - `recordsDestination`: its `address` also counts for a trip that is driven after a refused start.
 * - `startsMeter`: it carries the PIN, and billing begins at its time.
 * - `stopsMeter`: billing ends at its time, so it must follow the trip's pings.
 * - `endsTrip`: the trip is no longer active after it.
 * - `permitsRematch(action)`: the passenger still needs a car after it.
 * - `requiresRefusedPin`: the server accepts it only after refusing a PIN.
 * - `paymentReport`: what it says about the cash, "collected" or "unpaid".
 * - `recordsWork`: it is evidence for dispatch if someone else has cancelled the trip.
 * - `bypassesPinHold`: it is sent although an earlier PIN was refused.
 */
export const TRIP_ACTIONS = {
  arrive: {
    summary: 'Arrive at the pickup',
    bodySchema: actionSchema.extend(positionSchema.shape),
    isAllowed: (trip) => trip.status === 'assigned',
    findRefusalCode: (trip, action) =>
      findPreviousPickup(trip, action) ? null : findPickupRefusalCode(trip, action),
    getChanges: getArrivalChanges,
    rebillsCancellation: true,
    recordsArrival: true,
  },

  start: {
    summary: 'Start the trip with the passenger’s PIN',
    bodySchema: startSchema,
    isAllowed: (trip) =>
      trip.status === 'arrived' || (isBeforeStart(trip) && Boolean(findPreviousArrival(trip))),
    getChanges(trip, { at }) {
      const pickup = getRestoredPickup(trip, at);
      const waiting = billWaiting({ ...trip, ...pickup }, at);
      return { ...pickup, ...waiting, status: 'in_progress', startedAt: at };
    },
    startsMeter: true,
    recordsWork: true,
  },

  'start-here': {
    summary: 'Record Arrived and Start together with the PIN, and move the pickup to the car',
    bodySchema: startHereSchema,
    // After a moved pickup, the phone may not know whether its Arrived has counted.
    isAllowed: (trip) =>
      trip.status === 'assigned' || (isBeforeStart(trip) && trip.previousPickups?.length > 0),
    getChanges: (trip, { at, lat, lng }) => ({
      ...restorePickup(trip, findPreviousPickup(trip, { lat, lng })),
      status: 'in_progress',
      arrivedAt: at,
      startedAt: at,
      ...(lat === undefined ? { isPickupUnknown: true } : { pickupLat: lat, pickupLng: lng }),
    }),
    findFlagReason: (trip, action) => (isRemoteStart(trip, action) ? 'remote_start' : null),
    recordsArrival: true,
    startsMeter: true,
    recordsWork: true,
  },

  'change-destination': {
    summary: 'Replace the drop-off and its route with an address; a fixed fare becomes metered',
    bodySchema: actionSchema.extend(destinationSchema.shape),
    isAllowed: (trip) => trip.status === 'in_progress',
    getChanges: getTypedDestinationChanges,
    getLateChanges: getTypedDestinationChanges,
    recordsDestination: true,
    recordsWork: true,
  },

  'set-extras': {
    summary: 'Set the tolls and parking that the passenger repays',
    bodySchema: setExtrasSchema,
    isAllowed: isTripActive,
    findRefusalCode: (trip, { extras }) =>
      areExtrasOverLimit(trip, extras) ? 'extras_over_limit' : null,
    getChanges: (trip, { extras }) => ({ extras }),
    getLateChanges: (trip, { extras }) => ({ unbilledExtras: extras }),
    rebillsCancellation: true,
    recordsWork: true,
  },

  complete: {
    summary: 'Complete the trip and bill its fare',
    bodySchema: completeSchema,
    isAllowed: (trip) => trip.status === 'in_progress',
    getChanges: getCompletionChanges,
    stopsMeter: true,
    endsTrip: true,
    recordsWork: true,
  },

  cancel: {
    summary: 'Cancel before the start; the reason `no_show` counts as the passenger’s',
    bodySchema: cancelSchema,
    isAllowed: isBeforeStart,
    findRefusalCode(trip, action) {
      if (action.reason !== NO_SHOW_REASON) return null;
      if (!canReportNoShow(trip, action.at)) return 'no_show_too_early';
      return findPickupRefusalCode(trip, action);
    },
    getChanges(trip, { at, reason }) {
      const cancelledBy = reason === NO_SHOW_REASON ? 'passenger' : 'driver';
      return getCancellationChanges(trip, { at, cancelledBy, reason });
    },
    findFlagReason: (trip, { reason }) => (reason === UNSAFE_REASON ? 'unsafe' : null),
    permitsRematch: ({ reason }) => !REASONS_WITHOUT_REMATCH.includes(reason),
    rebillsCancellation: true,
    usesStoredPosition: true,
    endsTrip: true,
  },

  abandon: {
    summary: 'End a trip whose queued PIN was refused, for dispatch to review',
    bodySchema: meterStopSchema,
    isAllowed: isBeforeStart,
    getChanges: (trip, { at }) =>
      getCancellationChanges(trip, { at, cancelledBy: 'dispatch', reason: PIN_UNAVAILABLE_REASON }),
    flagReason: 'pin_unavailable',
    requiresRefusedPin: true,
    stopsMeter: true,
    endsTrip: true,
    recordsWork: true,
  },

  'collect-cash': {
    summary: 'Confirm that the cash was collected',
    bodySchema: collectCashSchema,
    isAllowed: isAwaitingCash,
    getChanges: (trip) => ({
      paymentState: 'cash_collected',
      isReportedUnpaid: false,
      cashKept: trip.status === 'completed' ? trip.amountDue : trip.cashKept,
    }),
    paymentReport: 'collected',
    recordsWork: true,
  },

  'report-unpaid': {
    summary: 'Report that the passenger did not pay',
    bodySchema: actionSchema,
    isAllowed: isAwaitingCash,
    getChanges: () => ({ isReportedUnpaid: true }),
    flagReason: 'unpaid',
    paymentReport: 'unpaid',
    recordsWork: true,
  },

  'report-problem': {
    summary: 'Flag the trip for dispatch with a note',
    bodySchema: actionSchema.extend(problemReportSchema.shape),
    isAllowed: () => true,
    getChanges: () => ({}),
    flagReason: 'problem',
    bypassesPinHold: true,
  },
};

/** Returns the description of `action`, which is empty for an action on a shift. */
export function describeAction({ type }) {
  return TRIP_ACTIONS[type] ?? {};
}

/** Returns the types of the actions whose description has `property`. */
export function listActionTypes(property) {
  return Object.keys(TRIP_ACTIONS).filter((type) => TRIP_ACTIONS[type][property]);
}

export function isActionAllowed(trip, actionType) {
  return TRIP_ACTIONS[actionType].isAllowed(trip);
}

/** Returns the code of the refusal that `action` gets on `trip`, PIN aside, or null. */
export function findRefusalCode(trip, action) {
  if (!isActionAllowed(trip, action.type)) {
    return trip.status === 'cancelled' ? 'trip_cancelled' : 'wrong_stage';
  }
  return describeAction(action).findRefusalCode?.(trip, action) ?? null;
}

/**
 * Returns `trip` after `action`. The server stores the result, and the app displays it while the
 * action is queued, so the fare shown offline is the fare that is billed.
 */
export function applyTripAction(trip, action, pings) {
  const at = clampToPreviousStage(trip, action.at);
  const changes = describeAction(action).getChanges(trip, { ...action, at }, pings);
  return totalBill({ ...trip, ...changes });
}
