import { listActionTypes } from '@flagfall/rules/tripActions.js';
import sql from 'sql-template-tag';
import { serializeRefusal } from './storedRefusals.js';

/** Returns the driver's own, successful completion of a trip. */
export function findAcceptedMeterStop(db, tripId) {
  return db.queryRow(sql`
    select * from trip_actions
    where trip_id = ${tripId} and type = any(${listActionTypes('stopsMeter')}) and refusal is null`);
}

export async function hasRefusedMeterStart(db, tripId, latestTime) {
  const action = await db.queryRow(sql`
    select id from trip_actions
    where trip_id = ${tripId} and type = any(${listActionTypes('startsMeter')})
      and refusal is not null and performed_at <= ${latestTime}
    limit 1`);
  return Boolean(action);
}

export function findTripAction(db, tripId, actionId) {
  return db.queryRow(
    sql`select * from trip_actions where trip_id = ${tripId} and id = ${actionId}`,
  );
}

function findLatestAction(db, tripId, property) {
  return db.queryRow(sql`
    select * from trip_actions
    where trip_id = ${tripId} and type = any(${listActionTypes(property)})
    order by performed_at desc limit 1`);
}

export function findLatestArrival(db, tripId) {
  return findLatestAction(db, tripId, 'recordsArrival');
}

export function findLatestDestination(db, tripId) {
  return findLatestAction(db, tripId, 'recordsDestination');
}

export function findLatestMeterStart(db, tripId) {
  return findLatestAction(db, tripId, 'startsMeter');
}

export function findLatestMeterStop(db, tripId) {
  return findLatestAction(db, tripId, 'stopsMeter');
}

export function insertTripAction(db, tripId, { actionId, type, at, address }, refusal) {
  db.enqueue(sql`
    insert into trip_actions (trip_id, id, type, performed_at, address, refusal)
    values (${tripId}, ${actionId}, ${type}, ${at}, ${address},
      ${refusal && serializeRefusal(refusal)})`);
}
