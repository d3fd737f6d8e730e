import sql from 'sql-template-tag';
import { filterIfDefined } from '../../infrastructure/database/pagination.js';

export function insertOffer(db, { id, tripId, driverId, originLat, originLng, sentAt, expiresAt }) {
  db.enqueue(sql`
    with claimed as (update drivers set has_pending_offer = true where id = ${driverId})
    insert into ride_offers (id, trip_id, driver_id, origin_lat, origin_lng, sent_at, expires_at)
    values (${id}, ${tripId}, ${driverId}, ${originLat}, ${originLng}, ${sentAt}, ${expiresAt})`);
}

/**
 * Locks the driver, and gives `response` to the pending offer if it passes the optional filters. An
 * offer that the phone has neither answered nor been seen to receive is withdrawn instead, and one
 * that is overdue at `now` expires.
 */
export function updatePendingOffer(db, driverId, response, options) {
  const { now, offerId, sentBefore, isAnswered = false } = options;
  const isDelivered = sql`is_delivered or ${isAnswered}`;
  return db.queryRow(sql`
    with locked as (
      select id from drivers where id = ${driverId} for no key update
    ), closed as (
      update ride_offers set
        response = case
          when not (${isDelivered}) then 'withdrawn'
          when expires_at <= ${now} then 'expired'
          else ${response} end,
        is_delivered = ${isDelivered}, origin_lat = null, origin_lng = null
      where driver_id = (select id from locked) and response = 'pending'
        ${filterIfDefined(offerId, sql`id = ${offerId}`)}
        ${filterIfDefined(sentBefore, sql`sent_at <= ${new Date(sentBefore)}`)}
      returning id, trip_id, driver_id, response
    ), released as (
      update drivers set has_pending_offer = false where id in (select driver_id from closed)
    )
    select * from closed`);
}

export function markOfferDelivered(db, offerId) {
  return db.execute(sql`
    update ride_offers set is_delivered = is_delivered or response = 'pending' where id = ${offerId}`);
}

export function findOffer(db, driverId, offerId) {
  return db.queryRow(
    sql`select * from ride_offers where id = ${offerId} and driver_id = ${driverId}`,
  );
}

export async function findPendingOfferWithTrip(db, driverId, now) {
  const offer = await db.queryJsonRow(sql`
    select to_json(offer) from (
      select ride_offers.*, pickup_address, pickup_lat, pickup_lng, drop_address, drop_lat,
        drop_lng, route, est_fare, payment_method, commission_percent, tariff_name, fixed_fare,
        pickup_at, passenger_count
      from ride_offers join trips on trips.id = trip_id
      where ride_offers.driver_id = ${driverId} and response = 'pending'
    ) as offer`);
  return offer && new Date(offer.expiresAt) > now ? offer : null;
}

export function listTripOffers(db, tripId) {
  return db.queryRows(sql`select * from ride_offers where trip_id = ${tripId} order by sent_at`);
}

// With the filter in SQL, the planner reads the index of every pending offer in the network.
export async function listPendingTripOffers(db, tripId) {
  const offers = await db.queryRows(sql`
    select id, driver_id, response from ride_offers where trip_id = ${tripId}`);
  return offers.filter((offer) => offer.response === 'pending');
}

export async function listOfferedDriverIds(db) {
  const rows = await db.queryRows(
    sql`select driver_id from ride_offers where response = 'pending'`,
  );
  return rows.map((row) => row.driverId);
}

/** Returns a batch of pending offers past their deadline, with their drivers locked. */
export function lockOverdueOffers(db, now, excludedIds) {
  return db.queryRows(sql`
    select ride_offers.* from ride_offers join drivers on drivers.id = driver_id
    where response = 'pending' and expires_at <= ${now} and ride_offers.id <> all (${excludedIds})
    limit 50 for no key update of drivers skip locked`);
}

/** Skips a locked trip instead of waiting, so the caller may already hold a driver's lock. */
export function markDueForMatching(db, tripId, now) {
  return db.execute(sql`
    update trips set next_match_at = ${now}
    where id = (select id from trips where id = ${tripId} for no key update skip locked)`);
}
