import sql from 'sql-template-tag';

// Small enough for rows that each lie on a page of their own, on a cold disk.
export const BATCH_SIZE = 1000;

export const ERASED_TRIP_COLUMNS = sql`
  passenger_name = null, passenger_phone = null, pickup_address = null, pickup_lat = null,
  pickup_lng = null, drop_address = null, drop_lat = null, drop_lng = null, route = null,
  track = null, vehicle = null, booking = null, cancel_reason = null, corrections = '[]', note = null,
  passenger_language = null, previous_pickups = '[]', previous_drop_offs = '[]',
  previous_routes = '[]'`;

export function markDeletionRequested(db, driverId, requestedAt) {
  return db.queryRow(sql`
    update drivers
    set status = 'deletion_requested', status_reason = null, deletion_requested_at = ${requestedAt}
    where id = ${driverId} returning *`);
}

/**
 * Lists the deleted drivers with no pending payout. A balance, an open flag or an open alarm delays
 * that until the grace period ends.
 */
export function listDriversToAnonymize(db, graceCutoff) {
  return db.queryRows(sql`
    select id from drivers
    where status = 'deletion_requested' and anonymized_at is null
      and (deletion_requested_at <= ${graceCutoff} or (balance = 0 and not exists (
        select from trip_flags join trips on trips.id = trip_id
        where answered_at is null and trips.driver_id = drivers.id
        union all
        select from alarms where acknowledged_at is null and alarms.driver_id = drivers.id)))
      and not exists (
        select from payouts where driver_id = drivers.id and state in ('requested', 'processing'))
    order by deletion_requested_at`);
}

export function listDriversWithPingsBefore(db, cutoff) {
  return db.queryRows(sql`
    select id from drivers
    where (select min(recorded_at) from location_pings where driver_id = drivers.id) < ${cutoff}`);
}

/** Runs `command` on the rows of `table` that match `condition`, which they must then stop matching. */
async function executeInBatches(db, command, table, condition) {
  let rowCount;
  do {
    rowCount = await db.execute(sql`
      ${command} where ctid = any (array(
        select ctid from ${table} where ${condition} limit ${BATCH_SIZE} for update skip locked))`);
  } while (rowCount === BATCH_SIZE);
}

export function deleteInBatches(db, table, condition) {
  return executeInBatches(db, sql`delete from ${table}`, table, condition);
}

function updateTripsInBatches(db, assignments, condition) {
  return executeInBatches(db, sql`update trips set ${assignments}`, sql`trips`, condition);
}

/** No driver's deletion reaches a booking that nobody accepted. */
export function eraseUnassignedTrips(db, cutoff) {
  const isDue = sql`driver_id is null and passenger_name is not null and ended_at < ${cutoff}`;
  return updateTripsInBatches(db, ERASED_TRIP_COLUMNS, isDue);
}

export function erasePassengerPhones(db, cutoff) {
  const assignments = sql`passenger_phone = null, booking = booking - 'passengerPhone'`;
  const isDue = sql`passenger_phone is not null and ended_at < ${cutoff}`;
  return updateTripsInBatches(db, assignments, isDue);
}
