import sql, { raw } from 'sql-template-tag';

const DELETE_BATCH_SIZE = 20_000;
const UPDATE_BATCH_SIZE = 1000;
const TABLES_ERASED_BY_DRIVER = [
  'vehicles',
  'documents',
  'one_time_codes',
  'notifications',
  'payout_methods',
  'location_pings',
  'driver_positions',
];

const ERASED_TRIP_COLUMNS = sql`
  passenger_name = null, passenger_phone = null, pickup_address = null, pickup_lat = null,
  pickup_lng = null, drop_address = null, drop_lat = null, drop_lng = null, route = null,
  track = null, booking = null, cancel_reason = null, corrections = '[]'`;

export function markDeletionRequested(db, driverId, requestedAt) {
  return db.queryRow(sql`
    update drivers
    set status = 'deletion_requested', status_reason = null, deletion_requested_at = ${requestedAt}
    where id = ${driverId} returning *`);
}

/**
 * Locks one deleted driver with no pending payout. A balance or an open flag delays that until the
 * grace period ends.
 */
export async function lockDriversToAnonymize(db, graceCutoff) {
  const dueDriverId = sql`
    select id from drivers
    where status = 'deletion_requested' and anonymized_at is null
      and (deletion_requested_at <= ${graceCutoff} or (balance = 0 and not exists (
        select from trip_flags join trips on trips.id = trip_id
        where answered_at is null and trips.driver_id = drivers.id)))
      and not exists (
        select from payouts where driver_id = drivers.id and state in ('requested', 'processing'))
    order by id limit 1`;
  // The trips come first, to keep the lock order.
  await db.execute(sql`
    select from trips where driver_id = (${dueDriverId}) and ended_at is not null
    order by id for no key update`);
  return db.queryRows(sql`${dueDriverId} for no key update skip locked`);
}

export async function erasePersonalData(db, driverId, now) {
  const isOwnTrip = sql`driver_id = ${driverId} and ended_at is not null`;
  const tripIds = sql`(select id from trips where ${isOwnTrip})`;
  const statements = [
    ...TABLES_ERASED_BY_DRIVER.map(
      (table) => sql`delete from ${raw(table)} where driver_id = ${driverId}`,
    ),
    // Other drivers who were offered these trips have the pickup addresses in their inboxes.
    sql`delete from notifications using ride_offers as offer
        where offer.trip_id in ${tripIds} and notifications.driver_id = offer.driver_id
          and notifications.created_at = offer.sent_at and notifications.ref_id = offer.id`,
    sql`delete from messages where trip_id in ${tripIds}`,
    sql`delete from trip_actions where trip_id in ${tripIds}`,
    sql`update trip_flags set note = null, answer = null, answered_at = coalesce(answered_at, ${now})
        where trip_id in ${tripIds}`,
    sql`update trips set ${ERASED_TRIP_COLUMNS} where ${isOwnTrip}`,
    sql`update earning_entries set note = null where driver_id = ${driverId} and note is not null`,
    sql`update payouts set holder_name = null, encrypted_account_ref = null, masked_account_ref = null
        where driver_id = ${driverId}`,
    sql`update drivers set
          full_name = null, phone = null, email = null, password_hash = null, push_token = null,
          is_phone_confirmed = false, is_email_confirmed = false, daily_goal = null,
          anonymized_at = ${now}
        where id = ${driverId}`,
  ];
  for (const statement of statements) await db.execute(statement);
}

/** No driver's deletion reaches a booking that nobody accepted. */
export function eraseUnassignedTrips(db, cutoff) {
  return db.execute(sql`
    update trips set ${ERASED_TRIP_COLUMNS}
    where driver_id is null and passenger_name is not null and ended_at < ${cutoff}`);
}

export async function erasePassengerPhones(db, cutoff) {
  let erasedCount;
  do {
    erasedCount = await db.execute(sql`
      update trips set passenger_phone = null, booking = booking - 'passengerPhone'
      where id = any (array(
        select id from trips where passenger_phone is not null and ended_at < ${cutoff}
        limit ${UPDATE_BATCH_SIZE} for no key update skip locked))`);
  } while (erasedCount === UPDATE_BATCH_SIZE);
}

export function listDriversWithPingsBefore(db, cutoff) {
  return db.queryRows(sql`
    select id from drivers
    where (select min(recorded_at) from location_pings where driver_id = drivers.id) < ${cutoff}`);
}

/** Deletes the rows of `table` that match `condition`, in batches that stay under the timeout. */
export async function deleteInBatches(db, table, condition) {
  let deletedCount;
  do {
    deletedCount = await db.execute(sql`
      delete from ${table} where ctid = any (array(
        select ctid from ${table} where ${condition}
        limit ${DELETE_BATCH_SIZE} for update skip locked))`);
  } while (deletedCount === DELETE_BATCH_SIZE);
}
