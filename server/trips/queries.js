import sql from 'sql-template-tag';

const IS_ACTIVE = sql`status in ('assigned', 'arrived', 'in_progress')`;

export function findTrip(db, tripId) {
  return db.queryRow(sql`select * from trips where id = ${tripId}`);
}

export function findTripByReference(db, reference) {
  return db.queryRow(sql`select * from trips where reference = ${reference}`);
}

export function lockTrip(db, tripId) {
  return db.queryRow(sql`select * from trips where id = ${tripId} for no key update`);
}

export function lockActiveTrip(db, driverId) {
  return db.queryRow(sql`
    select * from trips where driver_id = ${driverId} and ${IS_ACTIVE} for no key update`);
}

/** Returns the driver's active trip, or else the newest one whose cash is unconfirmed. */
export function findCurrentTrip(db, driverId) {
  return db.queryRow(sql`
    (select * from trips where driver_id = ${driverId} and ${IS_ACTIVE})
    union all
    (select * from trips
     where driver_id = ${driverId} and status = 'completed' and payment_method = 'cash'
       and payment_state = 'pending' and not is_reported_unpaid
     order by ended_at desc limit 1)
    order by ended_at nulls first limit 1`);
}

// One trip per transaction, so that an offer is published as soon as it is made.
export function lockTripsDueForMatching(db, cutoff) {
  return db.queryRows(sql`
    select * from trips where status = 'requested' and next_match_at <= ${cutoff}
    order by next_match_at limit 1 for no key update skip locked`);
}

/** Returns null if the reference exists. */
export function insertTrip(db, trip) {
  return db.queryRow(sql`
    insert into trips (reference, city, passenger_name, passenger_phone, pickup_address, pickup_lat,
                       pickup_lng, drop_address, drop_lat, drop_lng, route, pin, rates,
                       currency_decimals, est_fare, payment_method, requested_at, next_match_at)
    values (${trip.reference}, ${trip.city}, ${trip.passengerName}, ${trip.passengerPhone},
            ${trip.pickupAddress}, ${trip.pickupLat}, ${trip.pickupLng}, ${trip.dropAddress},
            ${trip.dropLat}, ${trip.dropLng}, ${trip.route}, ${trip.pin}, ${trip.rates},
            ${trip.currencyDecimals}, ${trip.estFare}, ${trip.paymentMethod}, ${trip.requestedAt},
            ${trip.nextMatchAt})
    on conflict (reference) do nothing returning *`);
}

/** Writes every mutable column of a locked trip. */
export function updateTrip(db, trip) {
  return db.queryRow(sql`
    update trips set
      version = version + 1, status = ${trip.status}, driver_id = ${trip.driverId},
      wrong_pin_count = ${trip.wrongPinCount}, pin_locked_until = ${trip.pinLockedUntil},
      final_fare = ${trip.finalFare}, metered_fare = ${trip.meteredFare},
      distance_km = ${trip.distanceKm}, duration_min = ${trip.durationMin},
      is_estimated = ${trip.isEstimated}, track = ${trip.track && JSON.stringify(trip.track)},
      payment_state = ${trip.paymentState}, is_reported_unpaid = ${trip.isReportedUnpaid},
      cancelled_by = ${trip.cancelledBy}, cancel_reason = ${trip.cancelReason},
      rating_by_passenger = ${trip.ratingByPassenger}, accepted_at = ${trip.acceptedAt},
      arrived_at = ${trip.arrivedAt}, started_at = ${trip.startedAt},
      completed_at = ${trip.completedAt}, cancelled_at = ${trip.cancelledAt}
    where id = ${trip.id} returning *`);
}

export function updateNextMatchTime(db, tripId, nextMatchAt) {
  return db.execute(sql`update trips set next_match_at = ${nextMatchAt} where id = ${tripId}`);
}

/** Skips a locked trip instead of waiting, so the caller may already hold a driver's lock. */
export function markDueForMatching(db, tripId, now) {
  return db.execute(sql`
    update trips set next_match_at = ${now}
    where id = (select id from trips where id = ${tripId} for no key update skip locked)`);
}
