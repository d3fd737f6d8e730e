import sql from 'sql-template-tag';

const INVALID_PARAMETER_VALUE = '22023';

export function listCities(db) {
  return db.queryRows(sql`select * from cities order by name`);
}

export function findCity(db, cityId) {
  return db.queryJsonRow(sql`select to_json(cities) from cities where id = ${cityId}`);
}

/** Returns what `formatMoney` needs of a city, to be stored beside an amount. */
export function findCityCurrency(db, cityId) {
  return db.queryRow(
    sql`select currency_symbol, currency_decimals from cities where id = ${cityId}`,
  );
}

export function lockCity(db, cityId) {
  return db.queryRow(sql`select * from cities where id = ${cityId} for no key update`);
}

export async function isTimeZoneKnown(db, timeZone) {
  try {
    await db.queryRow(sql`select now() at time zone ${timeZone}::text`);
    return true;
  } catch (error) {
    if (error.code === INVALID_PARAMETER_VALUE) return false;
    throw error;
  }
}

/** Returns null if the update would change the currency of a city that has drivers or trips. */
export function upsertCity(db, city) {
  return db.queryRow(sql`
    insert into cities (id, name, country, time_zone, currency, currency_decimals, currency_symbol,
                        rates, support_phone, emergency_phone, fees, tariffs, commission_percent,
                        minimum_payout, fare_step, rematch_on_cancel, search_radius_km,
                        match_timeout_min, network_name)
    values (${city.id}, ${city.name}, ${city.country}, ${city.timeZone}, ${city.currency},
            ${city.currencyDecimals}, ${city.currencySymbol}, ${city.rates}, ${city.supportPhone},
            ${city.emergencyPhone}, ${city.fees}, ${JSON.stringify(city.tariffs)},
            ${city.commissionPercent}, ${city.minimumPayout}, ${city.fareStep},
            ${city.rematchOnCancel}, ${city.searchRadiusKm}, ${city.matchTimeoutMin},
            ${city.networkName})
    on conflict (id) do update set
      name = excluded.name, country = excluded.country, time_zone = excluded.time_zone,
      currency = excluded.currency, currency_decimals = excluded.currency_decimals,
      currency_symbol = excluded.currency_symbol, rates = excluded.rates,
      support_phone = excluded.support_phone, emergency_phone = excluded.emergency_phone,
      fees = excluded.fees, tariffs = excluded.tariffs,
      commission_percent = excluded.commission_percent, minimum_payout = excluded.minimum_payout,
      fare_step = excluded.fare_step, rematch_on_cancel = excluded.rematch_on_cancel,
      search_radius_km = excluded.search_radius_km, match_timeout_min = excluded.match_timeout_min,
      network_name = excluded.network_name
    where cities.currency = excluded.currency
      or not exists (select from drivers where city = cities.id
                     union all select from trips where city = cities.id)
    returning *`);
}
