import { isTripActive } from '@flagfall/rules/stages.js';
import { applyTripAction, isActionAllowed } from '@flagfall/rules/tripActions.js';

/** The server ends the shift with the last ride, but reports the trip's end before the shift's. */
function applyLastRide({ trip, shift }) {
  return { trip, shift: shift?.isLastRide && !isTripActive(trip) ? null : shift };
}

function applyShiftAction({ trip, shift }, { type, body }) {
  if (shift?.id !== body.shiftId) return { trip, shift };
  return { trip, shift: type === 'end' ? null : { ...shift, isLastRide: body.isLastRide } };
}

function applyQueuedAction(state, action, getTrack) {
  if (!action.tripId) return applyShiftAction(state, action);
  const { type, tripId, body } = action;
  // An action that the server has applied but not yet acknowledged is no longer allowed.
  if (state.trip?.id !== tripId || !isActionAllowed(state.trip, type)) return state;
  return { ...state, trip: applyTripAction(state.trip, { ...body, type }, getTrack(tripId)) };
}

/** Returns {trip, shift} as they will be once the server has received the queued `actions`. */
export function projectQueuedActions(snapshot, actions, getTrack) {
  return actions.reduce(
    (state, action) => applyLastRide(applyQueuedAction(state, action, getTrack)),
    applyLastRide(snapshot),
  );
}
