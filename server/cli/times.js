import { toLocalClockTime, toLocalDate } from '../features/cities/calendar.js';

/** Formats `time` on the city's clocks as "2027-03-01 06:30", which the commands also accept. */
export function formatTime(time, city) {
  return time ? `${toLocalDate(time, city)} ${toLocalClockTime(time, city)}` : null;
}

export function formatPositionAt({ lat, lng }, time, city) {
  return time ? `${lat.toFixed(5)},${lng.toFixed(5)} at ${formatTime(time, city)}` : null;
}
