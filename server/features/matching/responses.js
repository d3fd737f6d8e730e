import { Refusal } from '@flagfall/rules/refusals.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { publishEvent } from '../../infrastructure/events/events.js';
import { markDriverOnTrip } from '../drivers/queries.js';
import { closeDriverOffer } from '../offers/closing.js';
import { lockTripByOffer } from '../trips/queries.js';
import { saveTransition } from '../trips/transitions.js';
import { matchTrip } from './matching.js';

async function lockOfferedTrip(tx, driverId, offerId) {
  const trip = await lockTripByOffer(tx.db, driverId, offerId);
  if (!trip) throw new Refusal('ride_unavailable');
  return trip;
}

export function acceptOffer(context, driverId, offerId) {
  return context.runTransaction(async (tx) => {
    const trip = await lockOfferedTrip(tx, driverId, offerId);
    if (trip.driverId === driverId && isTripActive(trip)) {
      // The phone repeats an accept when it did not receive the result.
      publishEvent(tx, driverId, 'trip.updated', trip.id);
      return;
    }
    const offer = await closeDriverOffer(tx, driverId, 'accepted', { offerId, isAnswered: true });
    if (offer?.response !== 'accepted') throw new Refusal('ride_unavailable');
    const vehicle = await markDriverOnTrip(tx.db, driverId);
    const assignment = { status: 'assigned', driverId, vehicle, acceptedAt: tx.now };
    await saveTransition(tx, trip, { ...trip, ...assignment });
  });
}

export function declineOffer(context, driverId, offerId) {
  return context.runTransaction(async (tx) => {
    const trip = await lockOfferedTrip(tx, driverId, offerId);
    if (await closeDriverOffer(tx, driverId, 'declined', { offerId, isAnswered: true })) {
      await matchTrip(tx, trip);
    }
  });
}
