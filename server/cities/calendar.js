import { tz } from '@date-fns/tz';
import { addDays, format, parseISO } from 'date-fns';

/** Returns the calendar date of `time` in the city, as YYYY-MM-DD. */
export function toLocalDate(time, city) {
  return format(time, 'yyyy-MM-dd', { in: tz(city.timeZone) });
}

/** Returns the instant at which the day `dayOffset` days after `localDate` starts in the city. */
export function getLocalDayStart(localDate, city, dayOffset = 0) {
  const date = toLocalDate(addDays(parseISO(localDate, { in: tz('UTC') }), dayOffset), {
    timeZone: 'UTC',
  });
  return new Date(parseISO(date, { in: tz(city.timeZone) }).getTime());
}
