import { parseInput, Refusal } from '@flagfall/rules/refusals.js';
import { offerResponseSchema, outgoingMessageSchema } from '@flagfall/rules/schemas/trips.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { requireRecord } from '../drivers.js';
import { addMessage, updateTrip } from '../trips.js';

function requireOffer(driver, data) {
  return requireRecord(driver.offers, parseInput(offerResponseSchema, data).offerId);
}

/** The frames that the app sends, by type. */
export const FRAME_HANDLERS = {
  'offer.accept'(context, { driver, data, now }) {
    const offer = requireOffer(driver, data);
    if (offer.response === 'accepted') return;
    if (offer.response !== 'pending') throw new Refusal('ride_unavailable');
    offer.response = 'accepted';
    const trip = requireRecord(context.bookedTrips, offer.tripId);
    driver.trips.unshift(trip);
    updateTrip(context, trip, { status: 'assigned', driverId: driver.id, acceptedAt: now });
  },

  'offer.decline'(context, { driver, data }) {
    const offer = requireOffer(driver, data);
    if (offer.response === 'pending') offer.response = 'declined';
  },

  'message.send'({ socket }, { driver, data, now }) {
    const input = parseInput(outgoingMessageSchema, data);
    const trip = requireRecord(driver.trips, input.tripId);
    if (!isTripActive(trip)) throw new Refusal('chat_closed');
    const message = addMessage(trip, { ...input, sender: 'driver', sentAt: now });
    socket.sendFrame(driver.id, 'message.ack', message);
  },
};
