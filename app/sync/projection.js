import { applyTripAction, isActionAllowed, isTripActive } from '@flagfall/rules/stages.js';

function applyShiftAction({ trip, shift }, { type, body }) {
  if (shift?.id !== body.shiftId) return { trip, shift };
  return { trip, shift: type === 'end' ? null : { ...shift, isLastRide: body.isLastRide } };
}

function applyQueuedAction(state, action, getTrack) {
  if (!action.tripId) return applyShiftAction(state, action);
  const { type, tripId, body } = action;
  // An action that the server has applied but not yet acknowledged is no longer allowed.
  if (state.trip?.id !== tripId || !isActionAllowed(state.trip, type)) return state;

  const trip = applyTripAction(state.trip, { ...body, type }, getTrack(tripId));
  const endsShift = state.shift?.isLastRide && !isTripActive(trip);
  return { trip, shift: endsShift ? null : state.shift };
}

/** Returns {trip, shift} as they will be once the server has received the queued `actions`. */
export function projectQueuedActions({ trip, shift }, actions, getTrack) {
  return actions.reduce((state, action) => applyQueuedAction(state, action, getTrack), {
    trip,
    shift,
  });
}
