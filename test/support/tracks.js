import { createRuler, toCoordinate, toPosition } from '@flagfall/rules/geo.js';
import { MINUTE_MS, toEpochMs, toIsoString } from '@flagfall/rules/time.js';

export const ORIGIN = { lat: -34.9035, lng: -56.188 };

export function offsetPosition(position, { northM = 0, eastM = 0 }) {
  return toPosition(createRuler(position.lat).offset(toCoordinate(position), eastM, northM));
}

/** Returns pings every 5 s along a line to the east. The default is 10 km in 20 minutes. */
export function createStraightTrack({
  from = ORIGIN,
  startTime,
  distanceM = 10_000,
  durationMs = 20 * MINUTE_MS,
}) {
  const hopCount = Math.round(durationMs / 5000);
  return Array.from({ length: hopCount + 1 }, (_, index) => ({
    ...offsetPosition(from, { eastM: (distanceM * index) / hopCount }),
    heading: 90,
    speedKmh: (distanceM / durationMs) * 3600,
    accuracyM: 5,
    recordedAt: toIsoString(toEpochMs(startTime) + (durationMs * index) / hopCount),
  }));
}
