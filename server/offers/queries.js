import { createRuler } from '@flagfall/rules/geo.js';
import sql from 'sql-template-tag';
import { filterIfDefined } from '../database/pagination.js';
import { hasValidDocuments } from '../documents/validity.js';

/** Selects the fresh positions within `radiusM` of the pickup, nearest first. */
function selectNearbyPositions({ pickupLat, pickupLng }, radiusM, oldestFixTime) {
  const [lngPerM, latPerM] = createRuler(pickupLat).offset([0, 0], 1, 1);
  const pickup = sql`point(${pickupLng}, ${pickupLat})`;
  const cornerOffset = sql`point(${radiusM} * ${lngPerM}, ${radiusM} * ${latPerM})`;
  const offsetM = sql`point((lng - ${pickupLng}) / ${lngPerM}, (lat - ${pickupLat}) / ${latPerM})`;
  const distanceM = sql`(${offsetM} <-> point(0, 0))`;
  return sql`
    select driver_id, lat, lng, ${distanceM} as distance_m from driver_positions
    where not is_on_trip and cell && box(${pickup} - ${cornerOffset}, ${pickup} + ${cornerOffset})
      and ${distanceM} <= ${radiusM} and recorded_at > ${oldestFixTime}
    order by distance_m`;
}

/**
 * Locks the nearest driver who can take `trip`, trying each of the ascending `radiiM` in turn.
 * SKIP LOCKED sends a concurrent booking to the next nearest driver, and a driver who has just been
 * claimed fails the recheck of the locked row. The lateral joins stop at the first match, whatever
 * the planner's statistics, so only that driver is locked.
 */
export function lockNearestAvailableDriver(db, trip, { radiiM, oldestFixTime, now }) {
  const lockDriverIfAvailable = sql`
    select id from drivers
    where id = nearby.driver_id
      and city = ${trip.city} and online_state = 'online' and not has_pending_offer
      and id <> all (array(select driver_id from ride_offers where trip_id = ${trip.id}))
      and ${hasValidDocuments(now)}
    for no key update skip locked`;
  return db.queryRow(sql`
    select nearest.*
    from unnest(${radiiM}::float8[]) with ordinality as search (radius_m, attempt), lateral (
      select id, lat, lng
      from (${selectNearbyPositions(trip, sql`radius_m`, oldestFixTime)}) as nearby,
        lateral (${lockDriverIfAvailable}) as available
      order by distance_m limit 1
    ) as nearest
    order by attempt limit 1`);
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

export async function findPendingOfferWithTrip(db, driverId, now) {
  const offer = await db.queryRow(sql`
    select ride_offers.*, pickup_address, pickup_lat, pickup_lng, drop_address, drop_lat, drop_lng,
           route, est_fare, payment_method
    from ride_offers join trips on trips.id = trip_id
    where ride_offers.driver_id = ${driverId} and response = 'pending'`);
  return offer && new Date(offer.expiresAt) > now ? offer : null;
}

export function listTripOffers(db, tripId) {
  return db.queryRows(sql`select * from ride_offers where trip_id = ${tripId} order by sent_at`);
}

// With the filter in SQL, the planner reads the index of every pending offer in the network.
export async function listPendingTripOffers(db, tripId) {
  const offers = await listTripOffers(db, tripId);
  return offers.filter((offer) => offer.response === 'pending');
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
