import { getLocalDayStart } from '../cities/calendar.js';
import { findCity } from '../cities/queries.js';
import { countEndedTripsByDay, listEndedTrips } from './listQueries.js';

function toTimeRange(from, to, city) {
  return { start: from && getLocalDayStart(from, city), end: to && getLocalDayStart(to, city, 1) };
}

/** Returns a page of ended trips, and the full trip count of each day that the page touches. */
export async function getTripHistory({ db }, driver, { status, from, to, ...page }) {
  const city = await findCity(db, driver.city);
  const filters = { driverId: driver.id, status, ...toTimeRange(from, to, city) };
  const { trips, nextCursor } = await listEndedTrips(db, filters, city.timeZone, page);
  if (trips.length === 0) return { trips, nextCursor, days: [] };

  const pageRange = toTimeRange(trips.at(-1).endedOn, trips[0].endedOn, city);
  const days = await countEndedTripsByDay(db, { ...filters, ...pageRange }, city.timeZone);
  return { trips, nextCursor, days };
}
