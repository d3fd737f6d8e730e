import { priceTrip } from '@flagfall/rules/fare.js';
import { createRuler, toCoordinate, toPosition } from '@flagfall/rules/geo.js';
import { buildRoute } from '@flagfall/rules/routes.js';
import { toTimestamp } from './meterTracks.js';
import { offsetPosition, ORIGIN } from './tracks.js';

const SPEED_KMH = 30;
const HOP_M = (SPEED_KMH / 3.6) * 5;
export const PINGS_PER_MINUTE = 12;

function wrapPosition({ lat, lng }) {
  return { lat, lng: lng > 180 ? lng - 360 : lng };
}

/**
 * Returns {trip, pings} of a car that follows its road route at 30 km/h. The route leads from
 * `from` through `corners`, each [eastM, northM] from there.
 */
export function createRide(corners, from = ORIGIN) {
  const positions = [[0, 0], ...corners].map(([eastM, northM]) =>
    wrapPosition(offsetPosition(from, { eastM, northM })),
  );
  const coordinates = positions.map(toCoordinate);
  const ruler = createRuler(from.lat);
  const hopCount = Math.round(ruler.lineDistance(coordinates) / HOP_M);
  const trip = {
    startedAt: toTimestamp(0),
    pickupLat: from.lat,
    pickupLng: from.lng,
    dropLat: positions.at(-1).lat,
    dropLng: positions.at(-1).lng,
    route: buildRoute({ coordinates, durationS: hopCount * 5 }),
    rates: { base: 5000, perKm: 1200, perMin: 200, minimum: 6000 },
    currencyDecimals: 2,
  };
  const pings = Array.from({ length: hopCount + 1 }, (_, index) => ({
    ...wrapPosition(toPosition(ruler.along(coordinates, index * HOP_M))),
    speedKmh: SPEED_KMH,
    accuracyM: 5,
    recordedAt: toTimestamp(index * 5),
  }));
  return { trip, pings };
}

/** 10 km in 20 minutes, with a right-angle corner halfway. It costs 210. */
export const CORNER_RIDE = createRide([
  [5000, 0],
  [5000, 5000],
]);

/** Merges `getChanges(ping, index)` into each ping after minute `fromMin` and before `toMin`. */
export function changePings(pings, [fromMin, toMin], getChanges) {
  return pings.map((ping, index) =>
    index > fromMin * PINGS_PER_MINUTE && index < toMin * PINGS_PER_MINUTE
      ? { ...ping, ...getChanges(ping, index) }
      : ping,
  );
}

/** Removes the pings after minute `fromMin` and before `toMin`. */
export function removePings(pings, [fromMin, toMin]) {
  const [from, to] = [fromMin, toMin].map((minute) => toTimestamp(minute * 60));
  return pings.filter(({ recordedAt }) => recordedAt <= from || recordedAt >= to);
}

export function priceAtMinute(trip, pings, elapsedMin = 20) {
  return priceTrip(trip, pings, toTimestamp(elapsedMin * 60));
}
