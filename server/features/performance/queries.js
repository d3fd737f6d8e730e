import sql from 'sql-template-tag';

// Cancellations are counted among the same offers as acceptances, so the rate cannot exceed 100%.
export function countOfferOutcomes(db, driverId, { start, end }) {
  return db.queryRow(sql`
    select count(*) filter (where response = 'accepted') as accepted_count,
      count(*) filter (where response = 'declined') as declined_count,
      count(*) filter (where response = 'expired') as expired_count,
      count(*) filter (where response = 'accepted' and trip_id in (
        select id from trips
        where driver_id = ${driverId} and status = 'cancelled' and cancelled_by = 'driver'
          and ended_at >= ${start}
      )) as cancelled_count
    from ride_offers where driver_id = ${driverId} and sent_at >= ${start} and sent_at < ${end}`);
}

export function countCompletedTripsByRating(db, driverId, { start, end }) {
  return db.queryRows(sql`
    select rating_by_passenger as stars, count(*) from trips
    where driver_id = ${driverId} and status = 'completed'
      and ended_at >= ${start} and ended_at < ${end}
    group by 1`);
}
