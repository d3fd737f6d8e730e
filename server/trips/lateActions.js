import { Refusal } from '@flagfall/rules/refusals.js';
import { PIN_UNAVAILABLE_REASON } from '@flagfall/rules/stages.js';
import { flagTrip } from '../flags/flags.js';
import { findCompleteAction } from './actionQueries.js';
import { meterCompletedTrip, meterUnstartedTrip } from './metering.js';
import { saveTransition } from './transitions.js';

const STAGE_ACTION_TYPES = ['arrive', 'start', 'complete', 'abandon', 'collect-cash'];

/** To settle a metered fare, dispatch must know whether the driver holds it. */
async function recordLateCash(tx, trip) {
  const wasAbandoned = trip.cancelReason === PIN_UNAVAILABLE_REASON;
  await flagTrip(tx, trip, wasAbandoned ? 'pin_unavailable' : 'late_stage');
  return { trip: await saveTransition(tx, trip, { ...trip, paymentState: 'cash_collected' }) };
}

async function settleAfterCancellation(tx, trip, action) {
  if (
    action.type === 'collect-cash' &&
    trip.paymentMethod === 'cash' &&
    trip.meteredFare !== null
  ) {
    return recordLateCash(tx, trip);
  }
  if (action.type === 'complete' || action.type === 'abandon') {
    await saveTransition(tx, trip, await meterUnstartedTrip(tx.db, trip, action.at));
  }
  await flagTrip(tx, trip, 'late_stage');
  const message = 'This trip was cancelled while you had no signal. Dispatch will review it.';
  return { refusal: new Refusal('trip_cancelled', { message }) };
}

async function settleAfterCompletion(tx, trip, action) {
  const { finalFare: meteredFare, track } = await meterCompletedTrip(tx.db, trip, action.at);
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
  const isCancelledByOthers = trip.status === 'cancelled' && trip.cancelledBy !== 'driver';
  if (isCancelledByOthers && STAGE_ACTION_TYPES.includes(action.type)) {
    return settleAfterCancellation(tx, trip, action);
  }
  const isSecondCompletion = trip.status === 'completed' && action.type === 'complete';
  if (isSecondCompletion && !(await findCompleteAction(tx.db, trip.id))) {
    return settleAfterCompletion(tx, trip, action);
  }
  return null;
}
