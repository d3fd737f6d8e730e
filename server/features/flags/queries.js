import sql from 'sql-template-tag';
import { queryPage } from '../../infrastructure/database/pagination.js';

/** Returns null if the trip already has this automatic flag, unanswered. */
export function insertFlag(db, { tripId, reason, note, noteValues, createdAt }) {
  return db.queryRow(sql`
    insert into trip_flags (trip_id, reason, note, note_values, created_at)
    values (${tripId}, ${reason}, ${note}, ${noteValues}, ${createdAt})
    on conflict do nothing returning *`);
}

export function lockFlagWithDriver(db, flagId) {
  return db.queryRow(sql`
    select trip_flags.*, driver_id, anonymized_at
    from trip_flags join trips on trips.id = trip_id join drivers on drivers.id = driver_id
    where trip_flags.id = ${flagId} for update of trip_flags`);
}

export function updateFlagAnswer(db, flagId, answer, answeredAt) {
  return db.queryRow(sql`
    update trip_flags set answer = ${answer}, answer_template = null, answered_at = ${answeredAt}
    where id = ${flagId} returning *`);
}

export function answerOpenFlag(db, { tripId, reason }, { answer, answerTemplate }, answeredAt) {
  return db.execute(sql`
    update trip_flags
    set answer = ${answer}, answer_template = ${answerTemplate}, answered_at = ${answeredAt}
    where trip_id = ${tripId} and reason = ${reason} and answered_at is null`);
}

export function listTripFlags(db, tripId) {
  return db.queryRows(sql`select * from trip_flags where trip_id = ${tripId} order by created_at`);
}

export function listFlags(db, { state, ...page }) {
  const statement = sql`
    select trip_flags.*, reference, trips.city, amount_due, metered_fare, driver_id,
      full_name as driver_name
    from trip_flags join trips on trips.id = trip_id left join drivers on drivers.id = driver_id
    where (answered_at is null) = ${state === 'open'}`;
  return queryPage(db, statement, { ...page, listName: 'flags', timeColumn: sql`created_at` });
}
