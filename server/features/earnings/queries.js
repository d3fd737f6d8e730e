import sql from 'sql-template-tag';
import { buildBalanceQuery } from '../ledger/queries.js';

/** Returns {date, type, amount} rows. */
export function sumEntriesByDay(db, driverId, { start, end }, timeZone) {
  return db.queryRows(sql`
    select (created_at at time zone ${timeZone})::date as date, type, sum(amount) as amount
    from earning_entries
    where driver_id = ${driverId} and created_at >= ${start} and created_at < ${end}
    group by 1, 2`);
}

/** Returns {date, tripCount, distanceKm} rows. A trip from a closed month counts when it was booked. */
export function sumCompletedTripsByDay(db, driverId, { start, end }, timeZone) {
  return db.queryRows(sql`
    select (counted_at at time zone ${timeZone})::date as date, count(*) as trip_count,
      sum(distance_km) as distance_km
    from (
      select ended_at as counted_at, distance_km from trips
      where driver_id = ${driverId} and ended_at >= ${start} and ended_at < ${end}
        and completed_at is not null and late_booked_at is null
      union all
      select late_booked_at, distance_km from trips
      where driver_id = ${driverId} and late_booked_at >= ${start} and late_booked_at < ${end}
    ) as counted_trips
    group by 1`);
}

/** Returns each driver of a city, with the balance at `start` and the {type, amount} sums until `end`. */
export function sumEntriesByDriver(db, cityId, { start, end }) {
  return db.queryRows(sql`
    select id as driver_id, full_name,
      (${buildBalanceQuery(sql`drivers.id`, start)}) as opening_balance,
      (select coalesce(json_agg(sums), '[]') from (
        select type, sum(amount) as amount from earning_entries
        where driver_id = drivers.id and created_at >= ${start} and created_at < ${end}
        group by type
      ) as sums) as entries
    from drivers where city = ${cityId}
    order by full_name, id`);
}
