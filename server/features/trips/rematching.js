import sql from 'sql-template-tag';
import { findCity } from '../cities/queries.js';

const INHERITED_COLUMNS = sql`
  city, passenger_name, passenger_phone, passenger_count, passenger_language, note, pickup_at,
  pickup_address, pickup_lat, pickup_lng, drop_address, drop_lat, drop_lng, route, pin, rates,
  currency_decimals, fees, commission_percent, fare_step, tariff_name, fixed_fare, est_fare,
  payment_method, payment_state`;

/** Returns null if `reference` exists. */
function insertSuccessor(db, tripId, reference, now) {
  return db.queryRow(sql`
    insert into trips
      (reference, requested_at, next_match_at, excluded_driver_ids, ${INHERITED_COLUMNS})
    select ${reference}, ${now}, ${now}, excluded_driver_ids || driver_id, ${INHERITED_COLUMNS}
    from trips where id = ${tripId}
    on conflict (reference) do nothing returning id`);
}

/**
 * Books a locked trip again for another driver, if its city says so, and returns the new trip's id
 * or null. The periodic matcher makes the first offer.
 */
export async function bookSuccessor({ db, now }, trip) {
  if (!(await findCity(db, trip.city)).rematchOnCancel) return null;
  const predecessorCount = trip.excludedDriverIds.length;
  const firstReference = predecessorCount ? trip.reference.replace(/#\d+$/, '') : trip.reference;
  // Dispatch may have given such a reference to a booking of its own.
  for (let number = predecessorCount + 2; ; number++) {
    const successor = await insertSuccessor(db, trip.id, `${firstReference}#${number}`, now);
    if (successor) return successor.id;
  }
}
