import sql from 'sql-template-tag';

// A slot is this many hours of one weekday on the city's clocks, such as Friday from 18:00.
export const SLOT_HOURS = 3;

function buildSlotColumns(time, timeZone) {
  const localTime = sql`${time} at time zone ${timeZone}`;
  return sql`
    date_part('isodow', ${localTime})::integer as weekday,
    date_part('hour', ${localTime})::integer / ${SLOT_HOURS} * ${SLOT_HOURS} as start_hour`;
}

/** Returns {weekday, startHour, dayCount, onlineMs} rows. */
export function sumOnlineMsBySlot(db, driverId, { start, now }, timeZone) {
  return db.queryRows(sql`
    select ${buildSlotColumns(sql`hour_start`, timeZone)},
      count(distinct (hour_start at time zone ${timeZone})::date) as day_count,
      (1000 * extract(epoch from sum(
        least(shift_end, hour_start + interval '1 hour') - greatest(shift_start, hour_start)
      )))::bigint as online_ms
    from (
      select greatest(started_at, ${start}) as shift_start, coalesce(ended_at, ${now}) as shift_end
      from shifts where driver_id = ${driverId} and coalesce(ended_at, 'infinity') > ${start}
    ) as recent_shifts,
      generate_series(date_trunc('hour', shift_start, ${timeZone}), shift_end, interval '1 hour')
        as hour_start
    where hour_start < shift_end
    group by 1, 2 order by 1, 2`);
}

/** Returns one summed bill per slot and `isReportedUnpaid`. A trip counts where it was accepted. */
export function sumBillsBySlot(db, driverId, start, timeZone) {
  return db.queryRows(sql`
    select ${buildSlotColumns(sql`accepted_at`, timeZone)}, is_reported_unpaid,
      sum(final_fare) as final_fare, sum(commission) as commission, sum(tip) as tip,
      sum(waiting_fee) as waiting_fee, sum(cancellation_fee) as cancellation_fee
    from trips where driver_id = ${driverId} and ended_at >= ${start}
    group by 1, 2, 3`);
}
