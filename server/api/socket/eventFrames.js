import { findMessage } from '../../features/chat/queries.js';
import { messageSchema } from '../../features/chat/schemas.js';
import { addPickupRoute, getPendingOffer } from '../../features/matching/pendingOffers.js';
import { offerSchema } from '../../features/matching/schemas.js';
import { findNotification } from '../../features/notifications/queries.js';
import { notificationSchema } from '../../features/notifications/schemas.js';
import { translateNotification } from '../../features/notifications/templates.js';
import { findOffer } from '../../features/offers/queries.js';
import { getDriverTrip, toDriverTrip } from '../../features/trips/driverTrips.js';
import { tripSchema } from '../../features/trips/schemas.js';

/** Loads the `data` of the frame for each event type. Null means that the event is obsolete. */
export const EVENT_DATA_LOADERS = {
  async 'offer.new'(context, { driverId, record }) {
    const offer = record ? addPickupRoute(record) : await getPendingOffer(context, driverId);
    return offer && offerSchema.parse(offer);
  },

  async 'offer.expired'({ db }, { driverId, id, record }) {
    const { tripId, response } = record ?? (await findOffer(db, driverId, id));
    return { id, offerId: id, tripId, reason: response };
  },

  async 'trip.updated'(context, { driverId, id, record }) {
    const trip = record ? toDriverTrip(record) : await getDriverTrip(context, driverId, id);
    return tripSchema.parse(trip);
  },

  async 'message.new'({ db }, { id: { tripId, messageId } }) {
    return messageSchema.parse(await findMessage(db, tripId, messageId));
  },

  async 'notification.new'({ db }, { id, language }) {
    const notification = await findNotification(db, id);
    return notificationSchema.parse(translateNotification(notification, language));
  },

  /** Tells the app to fetch `GET /me` again. */
  'state.changed': async () => ({}),
};
