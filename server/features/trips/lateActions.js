import { Refusal } from '@flagfall/rules/refusals.js';
import { isAwaitingCash, isBeforeStart, PIN_UNAVAILABLE_REASON } from '@flagfall/rules/stages.js';
import { describeAction } from '@flagfall/rules/tripActions.js';
import { flagTrip } from '../flags/flags.js';
import { findAcceptedMeterStop, hasRefusedMeterStart } from './actionQueries.js';
import { canRebillCancellation, rebillCancellation } from './cancellationBills.js';
import { reviewShownAmount } from './fareReview.js';
import { applyMeteredAction, meterUnstartedTrip } from './metering.js';
import { createLateRefusal } from './storedRefusals.js';
import { saveTransition } from './transitions.js';

/** To book a metered fare, dispatch must know whether the driver holds it. */
function flagLatePaymentReport(tx, trip) {
  const wasAbandoned = trip.cancelReason === PIN_UNAVAILABLE_REASON;
  return flagTrip(tx, trip, wasAbandoned ? 'pin_unavailable' : 'late_stage');
}

async function saveLateChanges(tx, trip, action) {
  const { getLateChanges, findRefusalCode } = describeAction(action);
  if (!getLateChanges || findRefusalCode?.(trip, action)) return;
  await saveTransition(tx, trip, { ...trip, ...getLateChanges(trip, action) });
}

/** Resolves to whether `action` is the driver's own cancellation, for a reason that is flagged. */
async function flagLateCancellation(tx, trip, action) {
  const { endsTrip, findFlagReason } = describeAction(action);
  const reason = endsTrip && findFlagReason?.(trip, action);
  if (reason) await flagTrip(tx, trip, reason);
  return Boolean(reason);
}

async function settleAfterCancellation(tx, trip, action) {
  const { paymentReport, stopsMeter, recordsArrival, recordsWork } = describeAction(action);
  const isFlagged = await flagLateCancellation(tx, trip, action);
  if (canRebillCancellation(trip, action)) {
    await rebillCancellation(tx, trip, action);
    return { refusal: new Refusal('trip_cancelled') };
  }
  if (!recordsWork) {
    // A returned refusal stores the flag, or the arrival from which a driven trip's waiting is billed.
    return isFlagged || recordsArrival ? { refusal: new Refusal('trip_cancelled') } : null;
  }
  if (paymentReport && isAwaitingCash(trip)) {
    await flagLatePaymentReport(tx, trip);
    return null;
  }
  if (stopsMeter) await saveTransition(tx, trip, await meterUnstartedTrip(tx.db, trip, action));
  else await saveLateChanges(tx, trip, action);
  await flagTrip(tx, trip, 'late_stage');
  return { refusal: createLateRefusal('trip_cancelled', 'already_cancelled') };
}

function contradictsPayment({ paymentMethod, paymentState }, { paymentReport }) {
  if (paymentReport === 'collected') return paymentMethod === 'cash' && paymentState === 'paid';
  return paymentReport === 'unpaid' && paymentState === 'cash_collected';
}

/** The passenger may have paid twice, or not at all. */
async function settleAfterPayment(tx, trip, action) {
  await flagTrip(tx, trip, describeAction(action).flagReason ?? 'late_stage');
  return { refusal: createLateRefusal('wrong_stage', 'already_paid') };
}

async function settleAfterCompletion(tx, trip, action) {
  const { stopsMeter, requiresRefusedPin, getLateChanges } = describeAction(action);
  const isPartOfRide = getLateChanges || (stopsMeter && !requiresRefusedPin);
  if (!isPartOfRide || (await findAcceptedMeterStop(tx.db, trip.id))) return null;
  if (stopsMeter) {
    const { finalFare: meteredFare, track } = await applyMeteredAction(tx.db, trip, action);
    if (meteredFare === trip.finalFare) {
      await reviewShownAmount(tx, trip, action);
      return { trip };
    }
    await saveTransition(tx, trip, { ...trip, meteredFare, track });
  } else {
    await saveLateChanges(tx, trip, action);
  }
  await flagTrip(tx, trip, 'late_stage');
  return { refusal: createLateRefusal('wrong_stage', 'already_completed') };
}

/** The action is stored, and applied when the meter stops. Until then the trip may be rematched. */
async function deferDestination({ db }, trip, action) {
  if (!describeAction(action).recordsDestination) return null;
  return (await hasRefusedMeterStart(db, trip.id, action.at)) ? { trip } : null;
}

/**
 * Handles an action of a driver who worked on without signal after someone else ended the trip.
 * The trip stays as it ended, and goes to dispatch for review. It also keeps a destination that was
 * typed after a refused PIN. Returns null for an action that is to be applied as usual.
 */
export function settleLateAction(tx, trip, action) {
  if (contradictsPayment(trip, describeAction(action))) return settleAfterPayment(tx, trip, action);
  if (isBeforeStart(trip)) return deferDestination(tx, trip, action);
  if (trip.status === 'completed') return settleAfterCompletion(tx, trip, action);
  const isCancelledByOthers = trip.status === 'cancelled' && trip.cancelledBy !== 'driver';
  return isCancelledByOthers ? settleAfterCancellation(tx, trip, action) : null;
}
