import { Refusal } from '@flagfall/rules/refusals.js';
import { clampToPreviousStage } from '@flagfall/rules/stages.js';
import { addMs, SECOND_MS } from '@flagfall/rules/time.js';
import { applyTripAction, describeAction } from '@flagfall/rules/tripActions.js';
import { min } from 'date-fns/min';
import { flagTrip } from '../flags/flags.js';
import { findLatestMeterStart, findTripAction, insertTripAction } from './actionQueries.js';
import { requireOwnTrip, toDriverTrip } from './driverTrips.js';
import { reviewShownCash } from './fareReview.js';
import { settleLateAction } from './lateActions.js';
import { meterAndReviewTrip, meterUnstartedTrip } from './metering.js';
import { checkPin } from './pin.js';
import { lockTrip } from './queries.js';
import { bookSuccessor } from './rematching.js';
import { findActionRefusalCode, reviewActionTime } from './stageChecks.js';
import { restoreRefusal } from './storedRefusals.js';
import { saveTransition } from './transitions.js';

// An outcome is {trip} or {refusal}. A returned refusal commits its side effects, such as a counted
// PIN attempt, and is replayed for the same action id. A thrown refusal changes nothing.

const MAX_CLOCK_SKEW_MS = 5 * SECOND_MS;

async function checkPreconditions(tx, trip, action) {
  const refusalCode = await findActionRefusalCode(tx.db, trip, action);
  if (refusalCode) throw new Refusal(refusalCode);
  if (describeAction(action).requiresRefusedPin && !(await findLatestMeterStart(tx.db, trip.id))) {
    throw new Refusal('wrong_stage');
  }
}

function getChangedTrip(tx, trip, action) {
  if (!describeAction(action).stopsMeter) return applyTripAction(trip, action);
  if (trip.startedAt) return meterAndReviewTrip(tx, trip, action);
  return meterUnstartedTrip(tx.db, applyTripAction(trip, action), action);
}

/** Returns an outcome, or the {changedTrip} that is to be saved. */
async function executeAction(tx, trip, action) {
  const { startsMeter, stopsMeter, paymentReport, flagReason, findFlagReason, permitsRematch } =
    describeAction(action);
  const lateOutcome = await settleLateAction(tx, trip, action);
  if (lateOutcome) return lateOutcome;
  await checkPreconditions(tx, trip, action);
  if (startsMeter || stopsMeter) await reviewActionTime(tx, trip, action);
  const refusal = startsMeter ? await checkPin(tx, trip, action.pin) : null;
  if (refusal) return { refusal };

  const reason = flagReason ?? findFlagReason?.(trip, action);
  if (reason) await flagTrip(tx, trip, reason, { typedNote: action.note });
  if (paymentReport) await reviewShownCash(tx, trip, action);
  const changedTrip = await getChangedTrip(tx, trip, action);
  if (permitsRematch?.(action)) changedTrip.nextTripId = await bookSuccessor(tx, trip);
  return { changedTrip };
}

function replayOutcome(trip, previousAction, action) {
  if (previousAction.type !== action.type) throw new Refusal('reference_reused');
  if (!previousAction.refusal) return { trip };
  return { refusal: restoreRefusal(previousAction.refusal) };
}

/** Performs {type, actionId, at, ...} once per `actionId`, as of the time of the tap. */
export async function performTripAction(context, driverId, tripId, input, { skipsEvent } = {}) {
  const outcome = await context.runTransaction(async (tx) => {
    const [trip, previousAction] = await Promise.all([
      lockTrip(tx.db, tripId),
      findTripAction(tx.db, tripId, input.actionId),
    ]);
    requireOwnTrip(trip, driverId);
    if (previousAction) return replayOutcome(trip, previousAction, input);

    const at = clampToPreviousStage(trip, min([input.at, addMs(tx.now, MAX_CLOCK_SKEW_MS)]));
    const action = { ...input, at, claimedAt: input.at };
    const { changedTrip, refusal } = await executeAction(tx, trip, action);
    insertTripAction(tx.db, tripId, action, refusal);
    if (!changedTrip) return { trip, refusal };
    return {
      trip: await saveTransition(tx, trip, changedTrip, { isDriverAction: true, skipsEvent }),
    };
  });
  if (outcome.refusal) throw outcome.refusal;
  return toDriverTrip(outcome.trip);
}
