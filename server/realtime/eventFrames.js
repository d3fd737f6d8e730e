import { findMessage } from '../chat/queries.js';
import { messageSchema } from '../chat/schemas.js';
import { findNotification } from '../notifications/queries.js';
import { notificationSchema } from '../notifications/schemas.js';
import { getPendingOffer } from '../offers/pendingOffers.js';
import { findOffer } from '../offers/queries.js';
import { offerSchema } from '../offers/schemas.js';
import { getDriverTrip } from '../trips/driverTrips.js';
import { tripSchema } from '../trips/schemas.js';

/** Loads the `data` of the frame for each event type. Null means that the event is obsolete. */
export const EVENT_DATA_LOADERS = {
  async 'offer.new'(context, { driverId }) {
    const offer = await getPendingOffer(context, driverId);
    return offer && offerSchema.parse(offer);
  },

  async 'offer.expired'({ db }, { driverId, id }) {
    const { tripId, response } = await findOffer(db, driverId, id);
    return { id, offerId: id, tripId, reason: response };
  },

  async 'trip.updated'(context, { driverId, id }) {
    return tripSchema.parse(await getDriverTrip(context, driverId, id));
  },

  async 'message.new'({ db }, { id: { tripId, messageId } }) {
    return messageSchema.parse(await findMessage(db, tripId, messageId));
  },

  async 'notification.new'({ db }, { id }) {
    return notificationSchema.parse(await findNotification(db, id));
  },

  /** Tells the app to fetch `GET /me` again. */
  'state.changed': async () => ({}),
};
