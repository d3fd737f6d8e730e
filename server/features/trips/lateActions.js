import { Refusal } from '@flagfall/rules/refusals.js';
import { isAwaitingCash, PIN_UNAVAILABLE_REASON } from '@flagfall/rules/stages.js';
import { describeAction } from '@flagfall/rules/tripActions.js';
import { flagTrip } from '../flags/flags.js';
import { findAcceptedMeterStop } from './actionQueries.js';
import { applyMeteredAction, meterUnstartedTrip } from './metering.js';
import { saveTransition } from './transitions.js';

/** To book a metered fare, dispatch must know whether the driver holds it. */
function flagLatePaymentReport(tx, trip) {
  const wasAbandoned = trip.cancelReason === PIN_UNAVAILABLE_REASON;
  return flagTrip(tx, trip, wasAbandoned ? 'pin_unavailable' : 'late_stage');
}

async function settleAfterCancellation(tx, trip, action) {
  const { paymentReport, stopsMeter } = describeAction(action);
  if (paymentReport && isAwaitingCash(trip)) {
    await flagLatePaymentReport(tx, trip);
    return null;
  }
  if (stopsMeter) {
    await saveTransition(tx, trip, await meterUnstartedTrip(tx.db, trip, action));
  }
  if (action.extras) await saveTransition(tx, trip, { ...trip, unbilledExtras: action.extras });
  await flagTrip(tx, trip, 'late_stage');
  const message = 'This trip had already been cancelled. Dispatch will review it.';
  return { refusal: new Refusal('trip_cancelled', { message }) };
}

function contradictsPayment({ paymentMethod, paymentState }, { paymentReport }) {
  if (paymentReport === 'collected') return paymentMethod === 'cash' && paymentState === 'paid';
  return paymentReport === 'unpaid' && paymentState === 'cash_collected';
}

/** The passenger may have paid twice, or not at all. */
async function settleAfterPayment(tx, trip, action) {
  await flagTrip(tx, trip, describeAction(action).flagReason ?? 'late_stage');
  const message = 'This fare was already recorded as paid. Dispatch will review it.';
  return { refusal: new Refusal('wrong_stage', { message }) };
}

async function settleAfterCompletion(tx, trip, action) {
  const { finalFare: meteredFare, track } = await applyMeteredAction(tx.db, trip, action);
  if (meteredFare === trip.finalFare) return { trip };
  await saveTransition(tx, trip, { ...trip, meteredFare, track });
  await flagTrip(tx, trip, 'late_stage');
  const message = 'Dispatch had already ended this trip, and will review its fare.';
  return { refusal: new Refusal('wrong_stage', { message }) };
}

/**
 * Handles an action of a driver who worked on without signal after someone else ended the trip.
 * The trip stays as it ended, and goes to dispatch for review. Returns null for an action
 * that is to be applied as usual.
 */
export async function settleLateAction(tx, trip, action) {
  const { recordsWork, stopsMeter, requiresRefusedPin } = describeAction(action);
  if (contradictsPayment(trip, describeAction(action))) return settleAfterPayment(tx, trip, action);
  const isCancelledByOthers = trip.status === 'cancelled' && trip.cancelledBy !== 'driver';
  if (isCancelledByOthers && recordsWork) {
    return settleAfterCancellation(tx, trip, action);
  }
  const isSecondCompletion = trip.status === 'completed' && stopsMeter && !requiresRefusedPin;
  if (isSecondCompletion && !(await findAcceptedMeterStop(tx.db, trip.id))) {
    return settleAfterCompletion(tx, trip, action);
  }
  return null;
}
