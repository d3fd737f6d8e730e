import assert from 'node:assert/strict';
import { test } from 'node:test';
import { needsDropOffAnswer } from '@flagfall/rules/meter.js';
import seedrandom from 'seedrandom';
import { createUniformJitter } from '../../bench/meter/noise.js';
import { assertProperties } from '../support/assertProperties.js';
import { toTimestamp } from '../support/meterTracks.js';
import {
  changePings,
  CORNER_RIDE,
  createRide,
  PINGS_PER_MINUTE,
  priceAtMinute,
  removePings,
} from '../support/meterTrips.js';
import { offsetPosition } from '../support/tracks.js';

const { trip: TRIP, pings: PINGS } = CORNER_RIDE;
const CONFIRMED_TRIP = { ...TRIP, isAtDropOff: true };
const TRIP_WITHOUT_DROP_OFF = { ...TRIP, route: null, dropLat: null, dropLng: null };
const ESTIMATED_PRICE = { fare: 21000, distanceKm: 10, durationMin: 20, isEstimated: true };

function freezePings(fromMin, jitterM = 0) {
  const sampleJitter = createUniformJitter(seedrandom(1), jitterM);
  return changePings(PINGS, [fromMin, 21], () => ({
    ...offsetPosition(PINGS[fromMin * PINGS_PER_MINUTE], sampleJitter()),
    speedKmh: 0,
  }));
}

test('GPS lost 500 m before the drop-off, and Complete 68 s later, bills the whole route', () => {
  const { trip, pings } = createRide([
    [1500, 0],
    [1500, 300],
  ]);
  const price = priceAtMinute(trip, pings.slice(0, 32), (155 + 68) / 60);
  assertProperties(price, { distanceKm: 1.8, isEstimated: true });
});

for (const isAtDropOff of [null, false]) {
  test(`68 s without GPS and with isAtDropOff ${isAtDropOff} cost the minimum`, () => {
    const price = priceAtMinute({ ...TRIP, isAtDropOff }, [], 68 / 60);
    assertProperties(price, { fare: 6000, isEstimated: true });
  });
}

test('a confirmed drop-off bills the rest of the route, also ahead of its pace', () => {
  assertProperties(priceAtMinute(CONFIRMED_TRIP, removePings(PINGS, [4, 21]), 12), {
    distanceKm: 10,
  });
});

test('a confirmed drop-off bills no more than a car can drive', () => {
  assertProperties(priceAtMinute(CONFIRMED_TRIP, [], 0.5), { distanceKm: 1.67 });
});

test('a confirmed drop-off adds nothing while good fixes show the car elsewhere', () => {
  assertProperties(priceAtMinute(CONFIRMED_TRIP, PINGS, 10), { distanceKm: 5, isEstimated: false });
});

for (const [fromMin, jitterM] of [
  [0, 0],
  [4, 0],
  [4, 3],
  [19.25, 0],
]) {
  test(`a confirmed drop-off bridges a freeze from minute ${fromMin}, ±${jitterM} m`, () => {
    assertProperties(priceAtMinute(CONFIRMED_TRIP, freezePings(fromMin, jitterM)), ESTIMATED_PRICE);
  });
}

test('an unchanging position without a confirmed drop-off is a stop', () => {
  const price = priceAtMinute({ ...TRIP, isAtDropOff: false }, freezePings(4));
  assertProperties(price, { distanceKm: 2, durationMin: 20, isEstimated: false });
});

test('a final gap without a drop-off adds its time and no distance', () => {
  const price = priceAtMinute(TRIP_WITHOUT_DROP_OFF, removePings(PINGS, [4, 21]));
  assertProperties(price, { distanceKm: 2, durationMin: 20, isEstimated: true });
});

test('a freeze without a drop-off is marked', () => {
  assertProperties(priceAtMinute(TRIP_WITHOUT_DROP_OFF, freezePings(4)), { isEstimated: true });
});

test('a final gap without a route bills an hour at most', () => {
  assertProperties(priceAtMinute(TRIP_WITHOUT_DROP_OFF, PINGS, 600), { durationMin: 80 });
});

test('the cap on a final gap never lowers the tracked duration', () => {
  assertProperties(priceAtMinute(createRide([[1000, 0]]).trip, PINGS, 600), { durationMin: 30 });
});

const sampleCoarseError = createUniformJitter(seedrandom(2), 100);
for (const [name, pings] of Object.entries({
  'no fixes': removePings(PINGS, [4, 21]),
  'coarse fixes': changePings(PINGS, [4, 21], (ping) => ({
    ...offsetPosition(ping, sampleCoarseError()),
    accuracyM: 300,
  })),
})) {
  test(`the live fare rises in small steps through an hour of ${name}`, () => {
    let previousFare = TRIP.rates.minimum;
    for (let elapsedS = 0; elapsedS <= 3600; elapsedS += 5) {
      const { fare } = priceAtMinute(TRIP, pings, elapsedS / 60);
      const step = fare - previousFare;
      assert.ok(step >= 0 && step <= 500, `the fare changes by ${step} at ${elapsedS} s`);
      previousFare = fare;
    }
  });
}

for (const [name, trip, pings, isExpected] of [
  ['good fixes', TRIP, PINGS, false],
  ['a stop at the drop-off', createRide([[2080, 0]]).trip, freezePings(4), false],
  ['a stop 300 m short of the drop-off', createRide([[2300, 0]]).trip, freezePings(4, 3), false],
  ['GPS lost at the drop-off', createRide([[2000, 0]]).trip, removePings(PINGS, [4, 21]), false],
  ['no drop-off', TRIP_WITHOUT_DROP_OFF, [], false],
  ['no fix', TRIP, [], true],
  ['GPS lost on the way', TRIP, removePings(PINGS, [19, 21]), true],
  ['a frozen position', TRIP, freezePings(4), true],
]) {
  test(`needsDropOffAnswer is ${isExpected} with ${name}`, () => {
    assert.equal(needsDropOffAnswer(trip, pings, toTimestamp(1200)), isExpected);
  });
}
