import sql from 'sql-template-tag';
import { hasValidDocuments } from '../documents/validity.js';

const LOCK_BATCH_SIZE = 50;

export function findOpenShift(db, driverId) {
  return db.queryRow(sql`select * from shifts where driver_id = ${driverId} and ended_at is null`);
}

export function insertShift(db, driverId, startedAt) {
  return db.queryRow(sql`
    insert into shifts (driver_id, started_at) values (${driverId}, ${startedAt}) returning *`);
}

/** A shift never ends before its start or its last trip's end. Returns null if none is open. */
export function endOpenShift(db, driverId, endedAt) {
  return db.queryRow(sql`
    update shifts set ended_at = greatest(
      started_at, ${endedAt}, (select max(ended_at) from trips where driver_id = ${driverId}))
    where driver_id = ${driverId} and ended_at is null returning *`);
}

export function updateLastRide(db, shiftId, isLastRide) {
  return db.queryRow(sql`
    update shifts set is_last_ride = ${isLastRide} where id = ${shiftId} returning *`);
}

/** Returns the part of the driver's shifts that lies between `start` and `end`, in milliseconds. */
export async function sumOnlineMs(db, driverId, { start, end }, now) {
  const { onlineMs } = await db.queryRow(sql`
    select coalesce(sum(greatest(0, 1000 * extract(epoch from
      least(coalesce(ended_at, ${now}), ${end}) - greatest(started_at, ${start})
    ))), 0)::bigint as online_ms
    from shifts
    where driver_id = ${driverId} and coalesce(ended_at, 'infinity') > ${start}
      and started_at < ${end}`);
  return onlineMs;
}

/** Locks a batch of idle drivers with no shift start, ping or trip end since `cutoff`. */
export function lockSilentDrivers(db, cutoff, excludedIds) {
  // An inaccurate ping is contact too, although it does not update the position.
  const lastPingAt = sql`(
    select max(recorded_at) from location_pings where location_pings.driver_id = drivers.id)`;
  return db.queryRows(sql`
    select drivers.id, greatest(started_at, received_at, ${lastPingAt}) as last_contact_at
    from shifts
    join drivers on drivers.id = shifts.driver_id
    left join driver_positions on driver_positions.driver_id = drivers.id
    where shifts.ended_at is null and online_state = 'online' and drivers.id <> all (${excludedIds})
      and greatest(started_at, received_at) <= ${cutoff}
      and coalesce(${lastPingAt}, received_at, started_at) <= ${cutoff}
      and not exists (
        select from trips where trips.driver_id = drivers.id and trips.ended_at > ${cutoff})
    limit ${LOCK_BATCH_SIZE} for no key update of drivers skip locked`);
}

export function lockIdleDriversWithInvalidDocuments(db, now, excludedIds) {
  return db.queryRows(sql`
    select id from drivers
    where online_state = 'online' and id <> all (${excludedIds}) and not ${hasValidDocuments(now)}
    limit ${LOCK_BATCH_SIZE} for no key update skip locked`);
}
