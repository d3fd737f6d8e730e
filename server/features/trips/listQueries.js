import sql from 'sql-template-tag';
import { filterIfDefined, queryPage } from '../../infrastructure/database/pagination.js';
import { buildDateFilter } from '../cities/dateFilter.js';

// Lists leave out the route and the track, which are most of a row's size.
const SUMMARY_COLUMNS = sql`
  id, reference, city, pin, driver_id, status, passenger_name, pickup_address, drop_address,
  est_fare, final_fare, distance_km, duration_min, payment_method, payment_state,
  amount_due, metered_fare, is_reported_unpaid, cancelled_by,
  cancel_reason, rating_by_passenger, requested_at, accepted_at, arrived_at, started_at,
  completed_at, cancelled_at, ended_at, pickup_at, is_ended_early, next_trip_id`;

// Without statistics the planner takes `status = 'completed'` for rare, and sorts a whole history.
function hasStatus(status) {
  return status === 'completed' ? sql`completed_at is not null` : sql`status = ${status}`;
}

function buildHistoryCondition({ driverId, status, start, end }) {
  return sql`
    driver_id = ${driverId} and ended_at is not null
    ${filterIfDefined(status, hasStatus(status))}
    ${filterIfDefined(start, sql`ended_at >= ${start}`)}
    ${filterIfDefined(end, sql`ended_at < ${end}`)}`;
}

export function listEndedTrips(db, filters, timeZone, page) {
  const statement = sql`
    select ${SUMMARY_COLUMNS}, (ended_at at time zone ${timeZone})::date as ended_on
    from trips where ${buildHistoryCondition(filters)}`;
  return queryPage(db, statement, { ...page, listName: 'trips', timeColumn: sql`ended_at` });
}

export function countEndedTripsByDay(db, filters, timeZone) {
  return db.queryRows(sql`
    select (ended_at at time zone ${timeZone})::date as date, count(*) as trip_count
    from trips where ${buildHistoryCondition(filters)}
    group by 1 order by 1 desc`);
}

export async function listTripsForDispatch(db, { status, driverId, reference, from, to, ...page }) {
  const statement = sql`
    select ${SUMMARY_COLUMNS} from trips where true
      ${await buildDateFilter(db, { from, to }, sql`city`)}
      ${filterIfDefined(status, hasStatus(status))}
      ${filterIfDefined(driverId, sql`driver_id = ${driverId} and accepted_at is not null`)}
      ${filterIfDefined(reference, sql`reference = ${reference}`)}`;
  return queryPage(db, statement, { ...page, listName: 'trips', timeColumn: sql`requested_at` });
}
