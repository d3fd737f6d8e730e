import sql from 'sql-template-tag';

/** Returns the driver's own, successful completion of a trip. */
export function findCompleteAction(db, tripId) {
  return db.queryRow(sql`
    select * from trip_actions where trip_id = ${tripId} and type = 'complete' and refusal is null`);
}
