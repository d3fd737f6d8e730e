import sql from 'sql-template-tag';
import { toAssignments } from '../../infrastructure/database/rows.js';

const IS_ACTIVE = sql`status in ('assigned', 'arrived', 'in_progress')`;

export function findTrip(db, tripId) {
  return db.queryRow(sql`select * from trips where id = ${tripId}`);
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
       and payment_state = 'pending' and not is_reported_unpaid and amount_due > 0
     order by ended_at desc limit 1)
    order by ended_at nulls first limit 1`);
}

/**
 * Writes each property of `changedTrip` that differs from the locked `trip`. A property that has no
 * column fails the statement, so no change is dropped silently.
 */
export function updateTrip(db, trip, changedTrip) {
  const changes = Object.entries(changedTrip).filter(([key, value]) => value !== trip[key]);
  return db.queryRow(sql`
    update trips set ${toAssignments({ ...Object.fromEntries(changes), version: sql`version + 1` })}
    where id = ${trip.id} returning *`);
}
