import sql from 'sql-template-tag';
import { toAssignments, toColumnList } from '../../infrastructure/database/rows.js';

const IS_ACTIVE = sql`status in ('assigned', 'arrived', 'in_progress')`;
// `ended_at` is generated, and the matcher sets `next_match_at` without a new version.
const ALWAYS_RETURNED_KEYS = ['endedAt', 'nextMatchAt'];

export function findTrip(db, tripId) {
  return db.queryJsonRow(sql`select to_json(trips) from trips where id = ${tripId}`);
}

export function lockTrip(db, tripId) {
  return db.queryJsonRow(sql`
    select to_json(trips) from trips where id = ${tripId} for no key update`);
}

export function lockTripByOffer(db, driverId, offerId) {
  return db.queryJsonRow(sql`
    select to_json(trips) from trips
    where id = (select trip_id from ride_offers where id = ${offerId} and driver_id = ${driverId})
    for no key update`);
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
 * column fails the statement, so no change is dropped silently. Only the written columns are read
 * back, because pg's cost for a row grows with its number of columns.
 */
export async function updateTrip(db, trip, changedTrip) {
  const changes = Object.entries(changedTrip).filter(([key, value]) => value !== trip[key]);
  const values = { ...Object.fromEntries(changes), version: sql`version + 1` };
  const storedValues = await db.queryRow(sql`
    update trips set ${toAssignments(values)} where id = ${trip.id}
    returning ${toColumnList([...Object.keys(values), ...ALWAYS_RETURNED_KEYS])}`);
  return { ...trip, ...storedValues };
}
