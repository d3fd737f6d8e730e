import { formatDate } from '@flagfall/rules/i18n/formats.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

export { formatDate };

// Times are shown in the city's zone. A `date` is a calendar date there, as YYYY-MM-DD.

const FORMAT_OPTIONS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};
const formattersByTimeZone = new Map();

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-GB', { ...FORMAT_OPTIONS, timeZone });
  } catch {
    // An older Android lacks recent names such as Europe/Kyiv. Its own zone is usually the city's.
    return new Intl.DateTimeFormat('en-GB', FORMAT_OPTIONS);
  }
}

// @date-fns/tz needs the `longOffset` time zone name, so this relies on plain formatting only.
function getLocalFields(time, { timeZone }) {
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(timeZone, createFormatter(timeZone));
  }
  const text = formattersByTimeZone.get(timeZone).format(new Date(time));
  const [day, month, year, hour, minute] = text.match(/\d+/g);
  return { date: `${year}-${month}-${day}`, clockTime: `${hour}:${minute}` };
}

export function toLocalDate(time, city) {
  return getLocalFields(time, city).date;
}

export function formatClockTime(time, city) {
  return getLocalFields(time, city).clockTime;
}

/** Returns "4 Jan", with the year unless it is that of `today`. */
export function formatShortDate(date, today) {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "Today", "Yesterday" or a date such as "Mon 4 Jan". */
export function formatDayHeading(date, today) {
  const daysAgo = differenceInCalendarDays(parseISO(today), parseISO(date));
  if (daysAgo === 0) return t('common.today');
  if (daysAgo === 1) return t('common.yesterday');
  return `${formatDate(date, 'EEE')} ${formatShortDate(date, today)}`;
}

/** Names an ISO weekday, from 1 for Monday to 7. 1 January 2024 was a Monday. */
export function formatWeekday(weekday, pattern) {
  return formatDate(`2024-01-0${weekday}`, pattern);
}

export function formatDateRange(from, to, today) {
  if (from === to) return formatShortDate(to, today);
  const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${formatDate(from, isSameMonth ? 'd' : 'd MMM')} – ${formatShortDate(to, today)}`;
}

export function formatPeriod({ unit, startsOn, endsOn }, today) {
  if (unit === 'day') return formatDayHeading(startsOn, today);
  if (unit === 'week') return formatDateRange(startsOn, endsOn, today);
  return formatDate(startsOn, 'MMMM yyyy');
}

/** The inverse of date-fns's `parseISO` for a calendar date. */
export function toDateString(day) {
  return format(day, 'yyyy-MM-dd');
}

export const ALL_DATES = { id: 'all' };

/** Returns the {id, label, from, to} ranges that a date filter offers. Both ends are inclusive. */
export function listDatePresets(today) {
  const day = parseISO(today);
  const yesterday = toDateString(addDays(day, -1));
  return [
    { ...ALL_DATES, label: t('common.allDates') },
    { id: 'today', label: t('common.today'), from: today, to: today },
    { id: 'yesterday', label: t('common.yesterday'), from: yesterday, to: yesterday },
    { id: 'week', label: t('common.thisWeek'), from: toDateString(startOfISOWeek(day)) },
    { id: 'month', label: t('common.thisMonth'), from: toDateString(startOfMonth(day)) },
  ];
}
