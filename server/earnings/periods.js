import { tz } from '@date-fns/tz';
import { add, eachDayOfInterval, startOfDay, startOfISOWeek, startOfMonth } from 'date-fns';
import { toLocalDate } from '../cities/calendar.js';

const UNITS = {
  day: { getStart: startOfDay, durationKey: 'days' },
  week: { getStart: startOfISOWeek, durationKey: 'weeks' },
  month: { getStart: startOfMonth, durationKey: 'months' },
};

/** Returns the city's day, Monday week or month `offset` units before `now`. `end` is exclusive. */
export function getPeriod({ period: unit, offset }, now, city) {
  const { getStart, durationKey } = UNITS[unit];
  const inCity = { in: tz(city.timeZone) };
  const getBoundary = (unitCount) =>
    new Date(getStart(add(now, { [durationKey]: unitCount }, inCity), inCity).getTime());

  const start = getBoundary(-offset);
  const end = getBoundary(1 - offset);
  const days = eachDayOfInterval({ start, end: end.getTime() - 1 }, inCity);
  const dates = days.map((day) => toLocalDate(day, city));
  return { unit, offset, start, end, dates, startsOn: dates[0], endsOn: dates.at(-1) };
}
