import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS, toEpochMs, toIsoString } from '@flagfall/rules/time.js';

// A local date is a calendar date in the city, as YYYY-MM-DD. Only UTC offsets are used here:
// near a daylight-saving change, TZDate's results depend on the process's own time zone.

function getOffsetMs(timeMs, city) {
  return tzOffset(city.timeZone, new Date(timeMs)) * MINUTE_MS;
}

function toLocalIsoString(time, city) {
  const timeMs = toEpochMs(time);
  return toIsoString(timeMs + getOffsetMs(timeMs, city));
}

export function toLocalDate(time, city) {
  return toLocalIsoString(time, city).slice(0, 10);
}

/** Returns what the city's clocks show at `time`, as HH:MM. */
export function toLocalClockTime(time, city) {
  return toLocalIsoString(time, city).slice(11, 16);
}

export function addLocalDays(localDate, dayCount) {
  return toIsoString(toEpochMs(localDate) + dayCount * DAY_MS).slice(0, 10);
}

/** Returns the instant at which the day `dayOffset` days after `localDate` starts in the city. */
export function getLocalDayStart(localDate, city, dayOffset = 0) {
  const date = addLocalDays(localDate, dayOffset);
  const utcMidnightMs = toEpochMs(date);
  // The offset can change at midnight, which is then skipped or occurs twice.
  const candidatesMs = [-DAY_MS, DAY_MS]
    .map((deltaMs) => utcMidnightMs - getOffsetMs(utcMidnightMs + deltaMs, city))
    .filter((timeMs) => toLocalDate(timeMs, city) >= date);
  return new Date(Math.min(...candidatesMs));
}

/** Returns when the city's clocks show YYYY-MM-DDTHH:MM. At a clock change, that is never or twice. */
export function listInstantsAt(localTime, city) {
  const utcMs = toEpochMs(`${localTime}Z`);
  const offsetsMs = new Set([-DAY_MS, DAY_MS].map((deltaMs) => getOffsetMs(utcMs + deltaMs, city)));
  return [...offsetsMs]
    .map((offsetMs) => new Date(utcMs - offsetMs))
    .filter((time) => toLocalIsoString(time, city).startsWith(localTime));
}
