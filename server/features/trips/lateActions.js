import { Refusal } from '@flagfall/rules/refusals.js';
import { PIN_UNAVAILABLE_REASON } from '@flagfall/rules/stages.js';
import { describeAction } from '@flagfall/rules/tripActions.js';
import { flagTrip } from '../flags/flags.js';
import { findAcceptedMeterStop } from './actionQueries.js';
import { applyMeteredAction, meterUnstartedTrip } from './metering.js';
import { saveTransition } from './transitions.js';

/** To settle a metered fare, dispatch must know whether the driver holds it. */
async function recordLateCash(tx, trip) {
  const wasAbandoned = trip.cancelReason === PIN_UNAVAILABLE_REASON;
  await flagTrip(tx, trip, wasAbandoned ? 'pin_unavailable' : 'late_stage');
  return { trip: await saveTransition(tx, trip, { ...trip, paymentState: 'cash_collected' }) };
}

async function settleAfterCancellation(tx, trip, action) {
  const { paymentReport, stopsMeter } = describeAction(action);
  if (paymentReport === 'collected' && trip.paymentMethod === 'cash' && trip.meteredFare !== null) {
    return recordLateCash(tx, trip);
  }
  if (stopsMeter) {
    await saveTransition(tx, trip, await meterUnstartedTrip(tx.db, trip, action.at));
  }
  await flagTrip(tx, trip, 'late_stage');
  const message = 'This trip was cancelled while you had no signal. Dispatch will review it.';
  return { refusal: new Refusal('trip_cancelled', { message }) };
}

async function settleAfterCompletion(tx, trip, action) {
  const { finalFare: meteredFare, track } = await applyMeteredAction(tx.db, trip, action);
  if (meteredFare === trip.finalFare) return { trip };
  await saveTransition(tx, trip, { ...trip, meteredFare, track });
  await flagTrip(tx, trip, 'late_stage');
  const message = 'Dispatch ended this trip while you had no signal, and will review its fare.';
  return { refusal: new Refusal('wrong_stage', { message }) };
}

/**
 * Handles an action of a driver who worked on without signal after someone else ended the trip.
 * The trip stays as it ended, and goes to dispatch for review. Returns null for any other action.
 */
export async function settleLateAction(tx, trip, action) {
  const { recordsWork, stopsMeter, requiresRefusedPin } = describeAction(action);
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
