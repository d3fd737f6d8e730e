import sql from 'sql-template-tag';

export function sumEntriesByDay(db, driverId, { start, end }, timeZone) {
  return db.queryRows(sql`
    select (created_at at time zone ${timeZone})::date as date,
      count(*) filter (where type = 'fare') as trip_count,
      coalesce(sum(amount) filter (where type = 'fare'), 0) as fares,
      coalesce(-sum(amount) filter (where type = 'commission'), 0) as commission,
      coalesce(sum(amount) filter (where type = 'bonus'), 0) as bonuses,
      coalesce(sum(amount) filter (where type in ('fare', 'commission', 'bonus')), 0) as earnings
    from earning_entries
    where driver_id = ${driverId} and created_at >= ${start} and created_at < ${end}
    group by 1`);
}
