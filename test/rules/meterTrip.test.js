import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceTrip } from '@flagfall/rules/fare.js';
import { isAtDropOff } from '@flagfall/rules/meter.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import seedrandom from 'seedrandom';
import { displacePings, shufflePings } from '../../bench/meter/faults.js';
import { createUniformJitter } from '../../bench/meter/noise.js';
import { assertProperties } from '../support/assertProperties.js';
import { addNoise, STANDARD_PINGS, START_MS, toTimestamp } from '../support/meterTracks.js';
import { createStraightTrack, offsetPosition } from '../support/tracks.js';

const DROP_OFF = STANDARD_PINGS.at(-1);
const TRIP = {
  startedAt: toTimestamp(0),
  pickupLat: STANDARD_PINGS[0].lat,
  pickupLng: STANDARD_PINGS[0].lng,
  dropLat: DROP_OFF.lat,
  dropLng: DROP_OFF.lng,
  route: { distanceKm: 13, durationMin: 15, isApproximate: true },
  rates: { base: 5000, perKm: 1200, perMin: 200, minimum: 6000 },
  currencyDecimals: 2,
};
const STANDARD_PRICE = { fare: 21000, durationMin: 20, isEstimated: false };
const ESTIMATED_PRICE = { ...STANDARD_PRICE, isEstimated: true };

function pricePings(pings, elapsedS = 1200) {
  return priceTrip(TRIP, pings, toTimestamp(elapsedS));
}

test('10 km in 20 minutes costs 210', () => {
  assertProperties(pricePings(STANDARD_PINGS), { ...STANDARD_PRICE, distanceKm: 10 });
});

test('a first fix at (0, 0) and a later one 3 km off cost 210', () => {
  const pings = displacePings(STANDARD_PINGS, { startIndex: 90, offset: { northM: 3000 } });
  assertProperties(pricePings(pings.with(0, { ...pings[0], lat: 0, lng: 0 })), STANDARD_PRICE);
});

test('no fixes through a straight 2 km tunnel cost 210', () => {
  assertProperties(pricePings(STANDARD_PINGS.toSpliced(100, 48)), ESTIMATED_PRICE);
});

test('pings shuffled and sent twice cost 210', () => {
  const pings = shufflePings([...STANDARD_PINGS, ...STANDARD_PINGS], seedrandom(1));
  assertProperties(pricePings(pings), STANDARD_PRICE);
});

test('pings before startedAt and after endedAt are not billed', () => {
  const pings = createStraightTrack({
    startTime: START_MS - 10 * MINUTE_MS,
    distanceM: 20_000,
    durationMs: 40 * MINUTE_MS,
  });
  assert.equal(pricePings(pings).distanceKm, 10);
});

test('the duration is rounded to the nearest minute', () => {
  assert.equal(pricePings(STANDARD_PINGS, 1229.999).durationMin, 20);
  assert.equal(pricePings(STANDARD_PINGS, 1230).durationMin, 21);
});

test('an endedAt before startedAt measures nothing', () => {
  assertProperties(pricePings(STANDARD_PINGS, -600), {
    distanceKm: 0,
    durationMin: 0,
    isEstimated: false,
  });
});

test('hops of exactly 20 s do not make a trip estimated', () => {
  assertProperties(
    pricePings(STANDARD_PINGS.filter((_, index) => index % 4 === 0)),
    STANDARD_PRICE,
  );
});

test('a hop of 25 s makes a trip estimated', () => {
  assertProperties(pricePings(STANDARD_PINGS.toSpliced(60, 4)), ESTIMATED_PRICE);
});

test('gaps at the start, in the middle and at the end add up', () => {
  const pings = STANDARD_PINGS.slice(42, -42).toSpliced(50, 42);
  assert.equal(pricePings(pings).isEstimated, true);
});

test('inaccurate fixes count as a gap', () => {
  const pings = STANDARD_PINGS.map((ping) => ({ ...ping, accuracyM: 900 }));
  assert.equal(pricePings(pings).isEstimated, true);
});

test('standing still is not a gap, with or without drift', () => {
  const pings = createStraightTrack({ startTime: START_MS, distanceM: 0 });
  for (const driftM of [0, 15]) {
    const price = pricePings(addNoise(pings, createUniformJitter(seedrandom(1), driftM)));
    assertProperties(price, { distanceKm: 0, isEstimated: false });
  }
});

test('a trip that is mostly one gap keeps the distance between its fixes', () => {
  const price = pricePings(STANDARD_PINGS.toSpliced(60, 120));
  assertProperties(price, { isEstimated: true, distanceKm: 10, durationMin: 20 });
});

test('a trip with no fix bills the route distance', () => {
  assertProperties(pricePings([]), { isEstimated: true, distanceKm: 13, path: [] });
});

test('an estimated trip that ends elsewhere bills the bridged distance', () => {
  const price = pricePings([STANDARD_PINGS[0], STANDARD_PINGS[120]], 600);
  assertProperties(price, { isEstimated: true, distanceKm: 5 });
});

test('a trip that loses GPS at its start bills the route distance', () => {
  assertProperties(pricePings([STANDARD_PINGS[0]]), { isEstimated: true, distanceKm: 13 });
});

test('the minutes after the last fix are billed at the route’s pace', () => {
  // 5 km are tracked. The route covers 2.6 km in the last three minutes.
  const price = pricePings(STANDARD_PINGS.slice(0, 121), 780);
  assertProperties(price, { isEstimated: true, distanceKm: 7.6 });
});

test('the estimate goes no further than the drop-off', () => {
  // 9 km are tracked, and the drop-off is 1 km further.
  const price = pricePings(STANDARD_PINGS.slice(0, 217), 1800);
  assertProperties(price, { isEstimated: true, distanceKm: 10 });
});

test('a car that is parked with coarse fixes gains no distance', () => {
  const { lat, lng } = STANDARD_PINGS[48];
  const pings = STANDARD_PINGS.map((ping, index) =>
    index <= 48 ? ping : { ...ping, lat, lng, speedKmh: 0, accuracyM: 120 },
  );
  assertProperties(pricePings(pings), { isEstimated: true, distanceKm: 2 });
});

test('losing GPS at the drop-off adds no distance', () => {
  assertProperties(pricePings(STANDARD_PINGS, 1500), { isEstimated: false, distanceKm: 10 });
});

test('a slow detour that loses GPS at its end keeps its distance and duration', () => {
  const track = { startTime: START_MS, distanceM: 20_000, durationMs: 60 * MINUTE_MS };
  const price = pricePings(createStraightTrack(track), 3900);
  assertProperties(price, { isEstimated: true, distanceKm: 20, durationMin: 65 });
});

test('an estimated trip bills at most twice the route duration', () => {
  assertProperties(pricePings(STANDARD_PINGS, 3 * 3600), { isEstimated: true, durationMin: 30 });
});

test('a measured trip bills its whole duration', () => {
  const pings = createStraightTrack({ startTime: START_MS, durationMs: 60 * MINUTE_MS });
  assertProperties(pricePings(pings, 3600), { isEstimated: false, durationMin: 60 });
});

test('the drop-off radius is 500 m', () => {
  assert.equal(isAtDropOff(TRIP, offsetPosition(DROP_OFF, { northM: 499 })), true);
  assert.equal(isAtDropOff(TRIP, offsetPosition(DROP_OFF, { northM: 501 })), false);
});

test('the pickup of a 440 m trip is not at its drop-off', () => {
  const pickup = offsetPosition(DROP_OFF, { northM: 440 });
  const trip = { ...TRIP, pickupLat: pickup.lat, pickupLng: pickup.lng };
  assert.equal(isAtDropOff(trip, pickup), false);
  assert.equal(isAtDropOff(trip, offsetPosition(DROP_OFF, { northM: 200 })), true);
});

test('no position is at a drop-off that has no coordinates', () => {
  assert.equal(isAtDropOff({ ...TRIP, dropLat: null, dropLng: null }, { lat: 0, lng: 0 }), false);
});
