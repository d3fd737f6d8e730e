export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Converts a Date, an ISO 8601 string or epoch milliseconds to epoch milliseconds. */
export function toEpochMs(time) {
  return new Date(time).getTime();
}

export function toIsoString(time) {
  return new Date(time).toISOString();
}

export function addMs(time, durationMs) {
  return new Date(toEpochMs(time) + durationMs);
}
