import sql from 'sql-template-tag';

export function findTripByReference(db, reference) {
  return db.queryRow(sql`select * from trips where reference = ${reference}`);
}

/** Returns null if the reference exists. */
export function insertTrip(db, trip) {
  return db.queryJsonRow(sql`
    insert into trips (reference, city, passenger_name, passenger_phone, pickup_address, pickup_lat,
                       pickup_lng, drop_address, drop_lat, drop_lng, route, pin, rates,
                       currency_decimals, est_fare, payment_method, requested_at, next_match_at,
                       booking, fees, commission_percent, fare_step, tariff_name, fixed_fare,
                       pickup_at, note, passenger_count, passenger_language)
    values (${trip.reference}, ${trip.city}, ${trip.passengerName}, ${trip.passengerPhone},
            ${trip.pickupAddress}, ${trip.pickupLat}, ${trip.pickupLng}, ${trip.dropAddress},
            ${trip.dropLat}, ${trip.dropLng}, ${trip.route}, ${trip.pin}, ${trip.rates},
            ${trip.currencyDecimals}, ${trip.estFare}, ${trip.paymentMethod}, ${trip.requestedAt},
            ${trip.nextMatchAt}, ${trip.booking}, ${trip.fees}, ${trip.commissionPercent},
            ${trip.fareStep}, ${trip.tariffName}, ${trip.fixedFare}, ${trip.pickupAt},
            ${trip.note}, ${trip.passengerCount}, ${trip.passengerLanguage})
    on conflict (reference) do nothing returning to_json(trips)`);
}
