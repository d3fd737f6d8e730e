import { findCity } from '../cities/queries.js';
import { listDocuments } from '../documents/queries.js';
import { countUnreadNotifications } from '../notifications/queries.js';
import { getPendingOffer } from '../offers/pendingOffers.js';
import { findOpenShift } from '../shifts/queries.js';
import { toDriverTrip } from '../trips/driverTrips.js';
import { findCurrentTrip } from '../trips/queries.js';
import { findVehicle } from './queries.js';

export async function getProfile({ db, clock }, driver) {
  const [vehicle, documents] = await Promise.all([
    findVehicle(db, driver.id),
    listDocuments(db, driver.id, clock.now()),
  ]);
  return { driver, vehicle, documents };
}

/** Returns everything that the app needs after a start or a reconnect. */
export async function getSnapshot(context, driver) {
  const { db, clock, smsGateway } = context;
  const [profile, city, shift, offer, trip, unreadNotificationCount] = await Promise.all([
    getProfile(context, driver),
    findCity(db, driver.city),
    findOpenShift(db, driver.id),
    driver.hasPendingOffer ? getPendingOffer(context, driver.id) : null,
    findCurrentTrip(db, driver.id),
    countUnreadNotifications(db, driver.id),
  ]);
  return {
    ...profile,
    city,
    shift,
    offer,
    trip: trip && toDriverTrip(trip),
    unreadNotificationCount,
    isSmsEnabled: Boolean(smsGateway),
    serverTime: clock.now().toISOString(),
  };
}
