import { isTripActive } from '@flagfall/rules/stages.js';
import { getDeviceToken } from '../accounts/knownDevices.js';
import { findCity } from '../cities/queries.js';
import { listDocuments } from '../documents/queries.js';
import { findVehicle } from '../drivers/queries.js';
import { getPendingOffer } from '../matching/pendingOffers.js';
import { countUnreadNotifications } from '../notifications/queries.js';
import { findOpenShift } from '../shifts/queries.js';
import { toDriverTrip } from '../trips/driverTrips.js';
import { findCurrentTrip } from '../trips/queries.js';

export async function getProfile({ db, clock }, driver) {
  const [vehicle, documents] = await Promise.all([
    findVehicle(db, driver.id),
    listDocuments(db, driver.id, clock.now()),
  ]);
  return { driver, vehicle, documents };
}

/** Returns everything that the app needs after a start or a reconnect. */
export async function getSnapshot(context, driver) {
  const { db, clock, settings, smsGateway } = context;
  // Read before the trip, or an accept between the two reads would leave the snapshot with neither.
  const offer = driver.hasPendingOffer ? await getPendingOffer(context, driver.id) : null;
  const [profile, city, shift, trip, unreadNotificationCount] = await Promise.all([
    getProfile(context, driver),
    findCity(db, driver.city),
    findOpenShift(db, driver.id),
    findCurrentTrip(db, driver.id),
    countUnreadNotifications(db, driver.id),
  ]);
  return {
    ...profile,
    city,
    shift,
    offer: isTripActive(trip) ? null : offer,
    trip: trip && toDriverTrip(trip),
    unreadNotificationCount,
    isSmsEnabled: Boolean(smsGateway),
    minAppVersion: settings.minAppVersion,
    deviceToken: getDeviceToken(context, driver.id),
    serverTime: clock.now().toISOString(),
  };
}
