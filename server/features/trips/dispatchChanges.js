import { Refusal, requireFound } from '@flagfall/rules/refusals.js';
import { lockTrip } from './queries.js';

/** Runs `change(tx, trip)` in a transaction that has locked the trip. */
export function changeTrip(context, tripId, change) {
  return context.runTransaction(async (tx) =>
    change(tx, requireFound(await lockTrip(tx.db, tripId))),
  );
}

/** Like `changeTrip`, on the last successor of a rematched trip, which the caller may not know yet. */
export function changeLatestTrip(context, tripId, change) {
  return changeTrip(context, tripId, async (tx, givenTrip) => {
    let trip = givenTrip;
    while (trip.nextTripId) trip = await lockTrip(tx.db, trip.nextTripId);
    return change(tx, trip);
  });
}

/** Every booking has a passenger's name until its personal data is erased. */
export function isTripAnonymized(trip) {
  return !trip.passengerName;
}

export function requireStatus(trip, allowedStatuses) {
  if (allowedStatuses.includes(trip.status)) return;
  const message = `The trip is ${trip.status}; expected ${allowedStatuses.join(' or ')}.`;
  throw new Refusal('wrong_stage', { message });
}
