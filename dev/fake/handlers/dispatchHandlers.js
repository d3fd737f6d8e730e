import { Refusal } from '@flagfall/rules/refusals.js';
import { isBeforeStart } from '@flagfall/rules/stages.js';
import { findPendingOffer, requireRecord } from '../drivers.js';
import { addMessage, closeOffer, createTrip, quoteBooking, updateTrip } from '../trips.js';

/** Only the part of the dispatch API that the simulated dispatcher and the Ride tab call. */
export const DISPATCH_HANDLERS = {
  'GET /dispatch/drivers': ({ drivers }, { query }) => ({
    drivers: drivers.filter(({ onlineState }) => onlineState === query.onlineState),
    nextCursor: null,
  }),

  'POST /dispatch/trips'({ bookedTrips }, { body, now }) {
    const trip = createTrip(quoteBooking(body), now);
    bookedTrips.unshift(trip);
    return { trip };
  },

  'GET /dispatch/trips': ({ bookedTrips }) => ({ trips: bookedTrips, nextCursor: null }),

  'GET /dispatch/trips/:id'({ bookedTrips }, { params }) {
    const trip = requireRecord(bookedTrips, params.id);
    return { trip, offers: trip.offers, flags: trip.flags, driverPosition: null };
  },

  'POST /dispatch/trips/:id/cancel'(
    context,
    { params, body: { cancelledBy, reason = null }, now },
  ) {
    const trip = requireRecord(context.bookedTrips, params.id);
    if (trip.status !== 'requested' && !isBeforeStart(trip)) throw new Refusal('wrong_stage');
    closeOffer(context, findPendingOffer(trip), 'withdrawn');
    const changes = { status: 'cancelled', cancelledAt: now, cancelledBy, cancelReason: reason };
    return { trip: updateTrip(context, trip, changes) };
  },

  'POST /dispatch/trips/:id/payment'(context, { params }) {
    const trip = requireRecord(context.bookedTrips, params.id);
    return { trip: updateTrip(context, trip, { paymentState: 'paid' }) };
  },

  'GET /dispatch/trips/:id/messages': ({ bookedTrips }, { params }) => ({
    messages: requireRecord(bookedTrips, params.id).messages,
  }),

  'POST /dispatch/trips/:id/messages'({ bookedTrips, socket }, { params, body, now }) {
    const trip = requireRecord(bookedTrips, params.id);
    const message = addMessage(trip, { ...body, sender: 'passenger', sentAt: now });
    socket.sendFrame(trip.driverId, 'message.new', message);
    return { message };
  },
};
