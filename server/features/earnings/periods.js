import { addLocalDays, getLocalDayStart, toLocalDate } from '../cities/calendar.js';

function getWeekStart(date, weekCount) {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addLocalDays(date, 7 * weekCount - daysSinceMonday);
}

function getMonthStart(date, monthCount) {
  const day = new Date(date);
  day.setUTCMonth(day.getUTCMonth() + monthCount, 1);
  return day.toISOString().slice(0, 10);
}

function getYearStart(date, yearCount) {
  return `${Number(date.slice(0, 4)) + yearCount}-01-01`;
}

// Each returns the first date of the period that is a number of units after the one with `date`.
const START_FINDERS = {
  day: addLocalDays,
  week: getWeekStart,
  month: getMonthStart,
  year: getYearStart,
};

/** Returns the city's day, Monday week or month `offset` units before `now`. `end` is exclusive. */
export function getPeriod({ period: unit, offset }, now, city) {
  const today = toLocalDate(now, city);
  const startsOn = START_FINDERS[unit](today, -offset);
  const nextStartsOn = START_FINDERS[unit](today, 1 - offset);
  const dates = [];
  for (let date = startsOn; date < nextStartsOn; date = addLocalDays(date, 1)) dates.push(date);

  const start = getLocalDayStart(startsOn, city);
  const end = getLocalDayStart(nextStartsOn, city);
  return { unit, offset, start, end, dates, startsOn, endsOn: dates.at(-1) };
}

/** Returns the instants between which the city has `month`, which is YYYY-MM. `end` is exclusive. */
export function getMonthRange(month, city) {
  const startsOn = `${month}-01`;
  const nextStartsOn = getMonthStart(startsOn, 1);
  return { start: getLocalDayStart(startsOn, city), end: getLocalDayStart(nextStartsOn, city) };
}
