import { createFieldRefusal } from '@flagfall/rules/refusals.js';
import { dateSchema } from '@flagfall/rules/schemas/fields.js';
import sql, { empty, join } from 'sql-template-tag';
import { getLocalDayStart } from './calendar.js';
import { listCities } from './queries.js';

export const dateFilterFields = {
  from: dateSchema.optional().describe('The first day of `requestedAt`, in its city’s time zone'),
  to: dateSchema.optional().describe('The last day, inclusive'),
};

/**
 * Returns `and <condition>` for rows whose `requested_at` is on the days `from` to `to` of their own
 * city. `cityId` is the SQL expression of a row's city.
 */
export async function buildDateFilter(db, { from, to }, cityId) {
  if (from && to && to < from) {
    throw createFieldRefusal('invalid_input', 'to', `Expected ${from} or a later date.`);
  }
  const cities = from || to ? await listCities(db) : [];
  if (cities.length === 0) return empty;

  const ranges = cities.map((city) => ({
    id: city.id,
    start: sql`${from ? getLocalDayStart(from, city) : '-infinity'}::timestamptz`,
    end: sql`${to ? getLocalDayStart(to, city, 1) : 'infinity'}::timestamptz`,
  }));
  const cases = ranges.map(
    ({ id, start, end }) => sql`when ${id} then requested_at >= ${start} and requested_at < ${end}`,
  );
  // An index serves the outer bounds, but not the CASE.
  return sql`
    and requested_at >= least(${join(ranges.map(({ start }) => start))})
    and requested_at < greatest(${join(ranges.map(({ end }) => end))})
    and case ${cityId} ${join(cases, ' ')} end`;
}
