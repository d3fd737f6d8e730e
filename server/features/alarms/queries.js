import sql from 'sql-template-tag';
import { queryPage } from '../../infrastructure/database/pagination.js';

const SELECT_ALARMS = sql`
  select alarms.*, city, full_name as driver_name, phone as driver_phone, plate
  from alarms
  join drivers on drivers.id = alarms.driver_id
  left join vehicles on vehicles.driver_id = alarms.driver_id`;

/** Returns false if the driver has already sent this `actionId`. */
export async function insertAlarm(db, alarm) {
  const { driverId, actionId, tripId, position, raisedAt, receivedAt } = alarm;
  const rowCount = await db.execute(sql`
    insert into alarms (driver_id, action_id, trip_id, lat, lng, located_at, raised_at, received_at)
    values (${driverId}, ${actionId}, ${tripId}, ${position?.lat}, ${position?.lng},
            ${position?.recordedAt}, ${raisedAt}, ${receivedAt})
    on conflict do nothing`);
  return rowCount > 0;
}

export function findAlarm(db, alarmId) {
  return db.queryRow(sql`${SELECT_ALARMS} where alarms.id = ${alarmId}`);
}

export function findAlarmByAction(db, driverId, actionId) {
  return db.queryRow(sql`
    ${SELECT_ALARMS} where alarms.driver_id = ${driverId} and action_id = ${actionId}`);
}

export function markAlarmAcknowledged(db, alarmId, acknowledgedAt) {
  return db.execute(sql`
    update alarms set acknowledged_at = ${acknowledgedAt}
    where id = ${alarmId} and acknowledged_at is null`);
}

export function listAlarms(db, { state, ...page }) {
  const statement = sql`${SELECT_ALARMS} where (acknowledged_at is null) = ${state === 'open'}`;
  return queryPage(db, statement, { ...page, listName: 'alarms', timeColumn: sql`received_at` });
}

/** The row stays, so that a phone that repeats an old alarm cannot raise it again. */
export function eraseAlarmPositions(db, cutoff) {
  return db.execute(sql`
    update alarms set lat = null, lng = null, located_at = null
    where received_at < ${cutoff} and lat is not null`);
}
