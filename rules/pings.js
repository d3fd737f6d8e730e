import { SECOND_MS, toEpochMs } from './time.js';

export const TRIP_PING_INTERVAL_MS = 5 * SECOND_MS;
export const IDLE_PING_INTERVAL_MS = 15 * SECOND_MS;
export const MAX_FIX_AGE_MS = 60 * SECOND_MS;
// On a trip the phone expects a fix every 5 s, and a car covers a kilometre in MAX_FIX_AGE_MS.
export const MAX_TRIP_FIX_AGE_MS = 4 * TRIP_PING_INTERVAL_MS;
export const MAX_FIX_ACCURACY_M = 100;
export const MAX_PINGS_PER_REQUEST = 1000;

const MAX_SPEED_KMH = 500;
const MAX_STORED_ACCURACY_M = 1_000_000;
const INVALID_ACCURACY_M = -1;
const ISO_TIMESTAMP_PATTERN = /^2\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

function isInRange(value, min, max) {
  return typeof value === 'number' && value >= min && value <= max;
}

// iOS reports an unknown speed or heading as a negative number.
function parseMeasurement(value, max) {
  return isInRange(value, 0, max) ? value : null;
}

// iOS marks an invalid position with a negative accuracy, which must not become a missing one.
function parseAccuracy(value) {
  if (!isInRange(value, -Infinity, Infinity)) return null;
  return value < 0 ? INVALID_ACCURACY_M : Math.min(value, MAX_STORED_ACCURACY_M);
}

/**
 * Returns the ping with `recordedAt` as `timeMs`, or null if its position or time is invalid.
 * The meter and the server's storage both use it, so both sides discard the same pings.
 */
export function parsePing(ping) {
  const { lat, lng, recordedAt } = ping ?? {};
  if (!isInRange(lat, -85, 85) || !isInRange(lng, -180, 180)) return null;
  // Receivers without a fix report (0, 0).
  if (lat === 0 && lng === 0) return null;
  if (typeof recordedAt !== 'string' || !ISO_TIMESTAMP_PATTERN.test(recordedAt)) return null;
  const timeMs = Date.parse(recordedAt);
  if (Number.isNaN(timeMs)) return null;
  return {
    lat,
    lng,
    timeMs,
    heading: parseMeasurement(ping.heading, 360),
    speedKmh: parseMeasurement(ping.speedKmh, MAX_SPEED_KMH),
    accuracyM: parseAccuracy(ping.accuracyM),
    isMocked: ping.isMocked === true,
  };
}

/** A missing accuracy counts as accurate, because some receivers report none. */
export function isAccurateFix({ accuracyM }) {
  return isInRange(accuracyM ?? 0, 0, MAX_FIX_ACCURACY_M);
}

/** Returns whether `fix`, a result of `parsePing`, is valid, accurate and still fresh at `time`. */
export function isGoodFix(fix, time, maxAgeMs = MAX_FIX_AGE_MS) {
  return Boolean(fix) && isAccurateFix(fix) && toEpochMs(time) - fix.timeMs <= maxAgeMs;
}

/** Returns the valid and accurate ones of `pings` as fixes, in time order. */
export function parseAccurateFixes(pings) {
  return pings
    .map(parsePing)
    .filter((fix) => fix && isAccurateFix(fix))
    .sort((first, second) => first.timeMs - second.timeMs);
}
