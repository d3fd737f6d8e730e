import * as z from 'zod';
import { billFare, totalBill } from './bill.js';
import { priceTrip } from './fare.js';
import {
  createDigitsSchema,
  createLineSchema,
  idSchema,
  positionSchema,
  timestampSchema,
} from './schemas/fields.js';
import { problemReportSchema } from './schemas/trips.js';
import {
  canReportNoShow,
  clampToPreviousStage,
  isAtPickup,
  isAwaitingCash,
  isBeforeStart,
  NO_SHOW_REASON,
  PIN_LENGTH,
  PIN_UNAVAILABLE_REASON,
} from './stages.js';

const actionSchema = z.object({ actionId: idSchema, at: timestampSchema });
const pinSchema = createDigitsSchema(PIN_LENGTH, 'Enter the 4-digit PIN.');

/**
 * Everything that a driver can do to a trip, by the last segment of `POST /trips/:id/<type>`.
 * The server and the phone read these properties, and never compare an action's type.
 *
 * - `summary`, `bodySchema`: the route's description and input.
 * - `isAllowed(trip)`: whether the trip's stage permits the action.
 * - `findRefusalCode(trip, action)`, optional: any further precondition.
 * - `getChanges(trip, action, pings)`: the trip's changed properties.
 * - `flagReason`: the action flags the trip for dispatch.
 * - `startsMeter`: it carries the PIN, and billing begins at its time.
 * - `stopsMeter`: billing ends at its time, so it must follow the trip's pings.
 * - `endsTrip`: the trip is no longer active after it.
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
    findRefusalCode: (trip, action) => (isAtPickup(trip, action) ? null : 'too_far_from_pickup'),
    getChanges: (trip, { at }) => ({ status: 'arrived', arrivedAt: at }),
  },

  start: {
    summary: 'Start the trip with the passenger’s PIN',
    bodySchema: actionSchema.extend({ pin: pinSchema }),
    isAllowed: (trip) => trip.status === 'arrived',
    getChanges: (trip, { at }) => ({ status: 'in_progress', startedAt: at }),
    startsMeter: true,
    recordsWork: true,
  },

  complete: {
    summary: 'Complete the trip and bill its fare',
    bodySchema: actionSchema,
    isAllowed: (trip) => trip.status === 'in_progress',
    getChanges(trip, { at }, pings) {
      const { fare, ...measurement } = priceTrip(trip, pings, at);
      const bill = billFare({ ...trip, ...measurement }, fare);
      return { ...measurement, ...bill, status: 'completed', completedAt: at };
    },
    stopsMeter: true,
    endsTrip: true,
    recordsWork: true,
  },

  cancel: {
    summary: 'Cancel before the start; the reason `no_show` counts as the passenger’s',
    bodySchema: actionSchema.extend({ reason: createLineSchema(200, 'Choose a reason.') }),
    isAllowed: isBeforeStart,
    findRefusalCode: (trip, { at, reason }) =>
      reason === NO_SHOW_REASON && !canReportNoShow(trip, at) ? 'no_show_too_early' : null,
    getChanges: (trip, { at, reason }) => ({
      status: 'cancelled',
      cancelledAt: at,
      cancelledBy: reason === NO_SHOW_REASON ? 'passenger' : 'driver',
      cancelReason: reason,
    }),
    endsTrip: true,
  },

  abandon: {
    summary: 'End a trip whose queued PIN was refused, for dispatch to review',
    bodySchema: actionSchema,
    isAllowed: (trip) => trip.status === 'arrived',
    getChanges: (trip, { at }) => ({
      status: 'cancelled',
      cancelledAt: at,
      cancelledBy: 'dispatch',
      cancelReason: PIN_UNAVAILABLE_REASON,
    }),
    flagReason: 'pin_unavailable',
    requiresRefusedPin: true,
    stopsMeter: true,
    endsTrip: true,
    recordsWork: true,
  },

  'collect-cash': {
    summary: 'Confirm that the cash was collected',
    bodySchema: actionSchema,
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
