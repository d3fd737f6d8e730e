import sql from 'sql-template-tag';
import { filterIfDefined } from '../database/pagination.js';
import { hasValidDocuments } from '../documents/validity.js';

const EARTH_RADIUS_M = 6_371_000;

/**
 * Locks the nearest driver who can take `trip`. SKIP LOCKED sends a concurrent booking to the next
 * nearest driver, and a driver who has just been claimed fails the recheck of the locked row.
 */
export function lockNearestAvailableDriver(db, trip, { radiusM, oldestFixTime, now }) {
  const distance = sql`
    project_mercator(lat, lng) <-> project_mercator(${trip.pickupLat}, ${trip.pickupLng})`;
  const mercatorRadius = radiusM / (EARTH_RADIUS_M * Math.cos((trip.pickupLat * Math.PI) / 180));
  return db.queryRow(sql`
    select drivers.id, lat, lng
    from driver_positions join drivers on drivers.id = driver_positions.driver_id
    where project_mercator(lat, lng)
        <@ circle(project_mercator(${trip.pickupLat}, ${trip.pickupLng}), ${mercatorRadius})
      and recorded_at > ${oldestFixTime}
      and city = ${trip.city} and online_state = 'online' and not has_pending_offer
      and drivers.id <> all (array(select driver_id from ride_offers where trip_id = ${trip.id}))
      and ${hasValidDocuments(now)}
    order by ${distance}
    limit 1 for no key update of drivers skip locked`);
}

export function insertOffer(db, { tripId, driver, sentAt, expiresAt }) {
  return db.queryRow(sql`
    with claimed as (update drivers set has_pending_offer = true where id = ${driver.id})
    insert into ride_offers (trip_id, driver_id, origin_lat, origin_lng, sent_at, expires_at)
    values (${tripId}, ${driver.id}, ${driver.lat}, ${driver.lng}, ${sentAt}, ${expiresAt})
    returning *`);
}

/** Gives `response` to the driver's pending offer, if it passes the optional filters. */
export function updatePendingOffer(db, driverId, response, { offerId, sentBefore }) {
  return db.queryRow(sql`
    with closed as (
      update ride_offers set response = ${response}, origin_lat = null, origin_lng = null
      where driver_id = ${driverId} and response = 'pending'
        ${filterIfDefined(offerId, sql`id = ${offerId}`)}
        ${filterIfDefined(sentBefore, sql`sent_at <= ${new Date(sentBefore)}`)}
      returning *
    ), released as (
      update drivers set has_pending_offer = false where id in (select driver_id from closed)
    )
    select * from closed`);
}

export function findOffer(db, driverId, offerId) {
  return db.queryRow(
    sql`select * from ride_offers where id = ${offerId} and driver_id = ${driverId}`,
  );
}

export function findPendingOfferWithTrip(db, driverId, now) {
  return db.queryRow(sql`
    select ride_offers.*, pickup_address, pickup_lat, pickup_lng, drop_address, drop_lat, drop_lng,
           route, est_fare, payment_method
    from ride_offers join trips on trips.id = trip_id
    where ride_offers.driver_id = ${driverId} and response = 'pending' and expires_at > ${now}`);
}

export function listTripOffers(db, tripId) {
  return db.queryRows(sql`select * from ride_offers where trip_id = ${tripId} order by sent_at`);
}

export function listPendingTripOffers(db, tripId) {
  return db.queryRows(sql`
    select * from ride_offers where trip_id = ${tripId} and response = 'pending'`);
}

export async function listOfferedDriverIds(db) {
  const rows = await db.queryRows(
    sql`select driver_id from ride_offers where response = 'pending'`,
  );
  return rows.map((row) => row.driverId);
}

/** Returns a batch of pending offers past their deadline, with their drivers locked. */
export function lockOverdueOffers(db, now) {
  return db.queryRows(sql`
    select ride_offers.* from ride_offers join drivers on drivers.id = driver_id
    where response = 'pending' and expires_at <= ${now}
    limit 50 for no key update of drivers skip locked`);
}
