import sql from 'sql-template-tag';
import { filterIfDefined, queryPage } from '../../infrastructure/database/pagination.js';

export function findDriver(db, driverId) {
  return db.queryRow(sql`select * from drivers where id = ${driverId}`);
}

/** Transactions lock in the order trip, driver, offer. */
export function lockDriver(db, driverId) {
  return db.queryRow(sql`select * from drivers where id = ${driverId} for no key update`);
}

export function listDrivers(db, { status, onlineState, city, ...page }) {
  const statement = sql`
    select * from drivers where true
      ${filterIfDefined(status, sql`status = ${status}`)}
      ${filterIfDefined(onlineState, sql`online_state = ${onlineState}`)}
      ${filterIfDefined(city, sql`city = ${city}`)}`;
  return queryPage(db, statement, { ...page, listName: 'drivers', timeColumn: sql`created_at` });
}

/** Returns null if the phone or the email is taken. */
export function insertDriver(db, { fullName, phone, email, city, passwordHash, createdAt }) {
  return db.queryRow(sql`
    insert into drivers (full_name, phone, email, city, password_hash, created_at, tracking_ended_at)
    values (${fullName}, ${phone}, ${email}, ${city}, ${passwordHash}, ${createdAt}, 'epoch')
    on conflict do nothing returning *`);
}

export function updatePersonalDetails(db, driverId, { fullName, phone, email }) {
  return db.queryRow(sql`
    update drivers set
      full_name = ${fullName}, phone = ${phone}, email = ${email},
      is_phone_confirmed = is_phone_confirmed and phone = ${phone},
      is_email_confirmed = is_email_confirmed and email is not distinct from ${email}
    where id = ${driverId} returning *`);
}

export function updatePreferences(
  db,
  driverId,
  { dailyGoal, alertSettings = {}, pushToken, language = null },
) {
  return db.queryRow(sql`
    update drivers set
      daily_goal = case when ${dailyGoal === undefined} then daily_goal else ${dailyGoal} end,
      push_token = case when ${pushToken === undefined} then push_token else ${pushToken} end,
      language = coalesce(${language}, language),
      alert_settings = alert_settings || ${alertSettings}
    where id = ${driverId} returning *`);
}

export function updateDriverStatus(db, driverId, status, reason = null) {
  return db.queryRow(sql`
    update drivers set status = ${status}, status_reason = ${reason}
    where id = ${driverId} returning *`);
}

export function updateOnlineState(db, driverId, onlineState, trackingEndedAt = null) {
  db.enqueue(sql`
    update drivers set online_state = ${onlineState}, tracking_ended_at = ${trackingEndedAt}
    where id = ${driverId}`);
}

/** Returns what the trip keeps of the driver's car. */
export function markDriverOnTrip(db, driverId) {
  return db.queryRow(sql`
    with marked as (update drivers set online_state = 'on_trip' where id = ${driverId})
    select make, model, colour, plate from vehicles where driver_id = ${driverId}`);
}

export function addToRatingTotals(db, driverId, { sumDelta, countDelta }) {
  return db.execute(sql`
    update drivers
    set rating_sum = rating_sum + ${sumDelta}, rating_count = rating_count + ${countDelta}
    where id = ${driverId}`);
}

export function findVehicle(db, driverId) {
  return db.queryRow(sql`select * from vehicles where driver_id = ${driverId}`);
}

export function upsertVehicle(db, driverId, { make, model, year, colour, plate, seats }) {
  return db.execute(sql`
    insert into vehicles (driver_id, make, model, year, colour, plate, seats)
    values (${driverId}, ${make}, ${model}, ${year}, ${colour}, ${plate}, ${seats})
    on conflict (driver_id) do update set
      make = excluded.make, model = excluded.model, year = excluded.year,
      colour = excluded.colour, plate = excluded.plate, seats = excluded.seats`);
}
