// A cancellation is billed from what the server knew then. A phone without signal may later send
// an action from before it, such as the Arrived that earns the cancellation fee.
import { billCancellation } from '@flagfall/rules/fees.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { toEpochMs } from '@flagfall/rules/time.js';
import { applyTripAction, describeAction } from '@flagfall/rules/tripActions.js';
import { flagTrip } from '../flags/flags.js';
import { findActionRefusalCode, findLaterPosition, isArrivalContradicted } from './stageChecks.js';
import { queueBillWebhook, saveTransition } from './transitions.js';

/** A bill that dispatch has corrected stands. */
export function canRebillCancellation(trip, action) {
  const isEarlier = toEpochMs(action.at) < toEpochMs(trip.cancelledAt);
  return describeAction(action).rebillsCancellation && isEarlier && trip.corrections.length === 0;
}

function toUncancelledTrip(trip) {
  const status = trip.arrivedAt ? 'arrived' : 'assigned';
  return { ...trip, status, extras: trip.unbilledExtras, cancellationFee: 0 };
}

async function isContradictedByPings(db, trip, action) {
  const laterPosition = await findLaterPosition(db, trip.driverId, action.at);
  return Boolean(laterPosition) || isArrivalContradicted(db, trip);
}

/** Bills a cancelled `trip` as if `action` had come in time. The cancellation itself stands. */
export async function rebillCancellation(tx, trip, action) {
  const activeTrip = toUncancelledTrip(trip);
  if (await findActionRefusalCode(tx.db, activeTrip, action)) return;

  const { status, cancelledAt, cancelledBy, cancelReason } = trip;
  const changedTrip = applyTripAction(activeTrip, action);
  const savedTrip = await saveTransition(tx, trip, {
    ...changedTrip,
    ...(isTripActive(changedTrip) && billCancellation(changedTrip, cancelledBy, cancelledAt)),
    status,
    cancelledAt,
    cancelledBy,
    cancelReason,
  });
  if (savedTrip.amountDue !== trip.amountDue) await queueBillWebhook(tx, trip, savedTrip);
  const isRaised = savedTrip.amountDue > trip.amountDue;
  if (isRaised && (await isContradictedByPings(tx.db, savedTrip, action))) {
    await flagTrip(tx, trip, 'stage_mismatch');
  }
}
