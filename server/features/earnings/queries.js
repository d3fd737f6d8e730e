import sql from 'sql-template-tag';

/** Returns {date, type, amount} rows. */
export function sumEntriesByDay(db, driverId, { start, end }, timeZone) {
  return db.queryRows(sql`
    select (created_at at time zone ${timeZone})::date as date, type, sum(amount) as amount
    from earning_entries
    where driver_id = ${driverId} and created_at >= ${start} and created_at < ${end}
    group by 1, 2`);
}
