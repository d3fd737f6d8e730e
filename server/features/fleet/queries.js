import sql from 'sql-template-tag';
import { filterIfDefined, queryPage } from '../../infrastructure/database/pagination.js';

export function listWorkingCars(db, { city, ...page }) {
  const statement = sql`
    select shifts.driver_id, shifts.started_at as shift_started_at, drivers.city, online_state,
      full_name as driver_name, phone as driver_phone, plate, lat, lng, recorded_at as located_at,
      (select id from trips where trips.driver_id = shifts.driver_id
         and trips.status in ('assigned', 'arrived', 'in_progress')) as trip_id
    from shifts
    join drivers on drivers.id = shifts.driver_id
    join vehicles on vehicles.driver_id = shifts.driver_id
    left join driver_positions on driver_positions.driver_id = shifts.driver_id
    where shifts.ended_at is null ${filterIfDefined(city, sql`drivers.city = ${city}`)}`;
  return queryPage(db, statement, {
    ...page,
    listName: 'cars',
    timeColumn: sql`shift_started_at`,
    tieBreakerColumn: sql`driver_id`,
  });
}
