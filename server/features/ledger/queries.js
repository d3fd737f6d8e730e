import sql from 'sql-template-tag';
import { queryPage } from '../../infrastructure/database/pagination.js';

const ENTRIES_WITH_TRIPS = sql`
  earning_entries
  left join (
    select id as trip_id, pickup_address, drop_address, is_ended_early, payment_state,
      commission_percent, is_reported_unpaid
    from trips
  ) as trip using (trip_id)`;
const SELECT_ENTRIES = sql`select * from ${ENTRIES_WITH_TRIPS}`;

/** Inserts {type, amount} `lines` that share the other columns. A trigger updates the balance. */
export function insertEntries(
  db,
  { driverId, tripId, payoutId, reference, cause, note, createdAt },
  lines,
) {
  return db.execute(sql`
    insert into earning_entries
      (driver_id, trip_id, payout_id, reference, cause, note, created_at, type, amount)
    select ${driverId}, ${tripId}, ${payoutId}, ${reference}, ${cause}, ${note}, ${createdAt},
      type, amount
    from jsonb_to_recordset(${JSON.stringify(lines)}) as line (type text, amount bigint)`);
}

export function listTripEntries(db, tripId) {
  return db.queryRows(sql`select type, amount from earning_entries where trip_id = ${tripId}`);
}

export function findEntryByReference(db, driverId, reference) {
  return db.queryRow(
    sql`${SELECT_ENTRIES} where driver_id = ${driverId} and reference = ${reference}`,
  );
}

export function listEntries(db, driverId, page) {
  return queryPage(db, sql`${SELECT_ENTRIES} where driver_id = ${driverId}`, {
    ...page,
    listName: 'entries',
    timeColumn: sql`created_at`,
    tieBreakerColumn: sql`sequence`,
  });
}

// PostgreSQL formats `localTime` several times faster than Intl does.
export function listEntriesInRange(db, driverId, { start, end }, timeZone) {
  return db.queryRows(sql`
    select to_char(created_at at time zone ${timeZone}, 'YYYY-MM-DD HH24:MI') as local_time,
      type, amount, cause, note, pickup_address, drop_address, is_ended_early, payment_state,
      commission_percent, frozen_trip_details
    from ${ENTRIES_WITH_TRIPS}
    where driver_id = ${driverId} and created_at >= ${start} and created_at < ${end}
    order by created_at, sequence`);
}

/** Returns a query for the balance at `time`. `driverId` is a value or an SQL expression. */
export function buildBalanceQuery(driverId, time) {
  const monthStart = sql`date_trunc('month', ${time}::timestamptz, 'UTC')`;
  return sql`
    select coalesce(sum(amount), 0) as balance from (
      select amount from monthly_entry_totals
      where driver_id = ${driverId} and month_start < ${monthStart}
      union all
      select amount from earning_entries
      where driver_id = ${driverId} and created_at >= ${monthStart} and created_at < ${time}
    ) as amounts`;
}

export async function getBalanceAt(db, driverId, time) {
  return (await db.queryRow(buildBalanceQuery(driverId, time))).balance;
}
