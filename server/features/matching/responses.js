import { Refusal } from '@flagfall/rules/refusals.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { publishEvent } from '../../infrastructure/events/events.js';
import { findVehicleDescription, updateOnlineState } from '../drivers/queries.js';
import { closeDriverOffer, isOfferOverdue } from '../offers/closing.js';
import { lockTripByOffer } from '../trips/queries.js';
import { saveTransition } from '../trips/transitions.js';
import { matchTrip } from './matching.js';

async function lockOfferedTrip(tx, driverId, offerId) {
  const row = await lockTripByOffer(tx.db, driverId, offerId);
  if (!row) throw new Refusal('ride_unavailable');
  const { expiresAt, ...trip } = row;
  return { trip, isOverdue: isOfferOverdue({ expiresAt }, tx.now) };
}

export function acceptOffer(context, driverId, offerId) {
  return context.runTransaction(async (tx) => {
    const { trip, isOverdue } = await lockOfferedTrip(tx, driverId, offerId);
    if (trip.driverId === driverId && isTripActive(trip)) {
      // The phone repeats an accept when it did not receive the result.
      await publishEvent(tx, driverId, 'trip.updated', trip.id);
      return;
    }
    if (
      isOverdue ||
      !(await closeDriverOffer(tx, driverId, 'accepted', { offerId, isAnswered: true }))
    ) {
      throw new Refusal('ride_unavailable');
    }
    await updateOnlineState(tx.db, driverId, 'on_trip');
    const vehicle = await findVehicleDescription(tx.db, driverId);
    const assignment = { status: 'assigned', driverId, vehicle, acceptedAt: tx.now };
    await saveTransition(tx, trip, { ...trip, ...assignment });
  });
}

export function declineOffer(context, driverId, offerId) {
  return context.runTransaction(async (tx) => {
    const { trip, isOverdue } = await lockOfferedTrip(tx, driverId, offerId);
    const response = isOverdue ? 'expired' : 'declined';
    if (await closeDriverOffer(tx, driverId, response, { offerId, isAnswered: true })) {
      await matchTrip(tx, trip);
    }
  });
}
