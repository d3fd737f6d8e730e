import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDropOff, getPickup } from '@flagfall/rules/geo.js';
import { needsEstimateReview } from '@flagfall/rules/meter.js';
import { buildStraightRoute } from '@flagfall/rules/routes.js';
import { insertWait } from '../../bench/meter/outages.js';
import { assertProperties } from '../support/assertProperties.js';
import { toTimestamp } from '../support/meterTracks.js';
import { CORNER_RIDE, createRide, priceAtMinute, removePings } from '../support/meterTrips.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';

const { trip: TRIP, pings: PINGS } = CORNER_RIDE;
const ESTIMATED_PRICE = { fare: 21000, distanceKm: 10, durationMin: 20, isEstimated: true };
const RETURN_RIDE = createRide([
  [5000, 0],
  [0, 0],
]);

function withStraightRoute(trip) {
  return { ...trip, route: buildStraightRoute(getPickup(trip), getDropOff(trip)) };
}

for (const gapMin of [1, 3, 9, 15]) {
  test(`no fix for the first ${gapMin} min is bridged from the pickup`, () => {
    assertProperties(priceAtMinute(TRIP, removePings(PINGS, [-1, gapMin])), ESTIMATED_PRICE);
  });
}

for (const [name, ageS, acceptedS, distanceKm] of [
  ['a fix from 50 s before Start begins the trip', 50, -600, 10.3],
  ['a fix from 70 s before Start is ignored', 70, -600, 10],
  ['a fix from before the acceptance is ignored', 50, -40, 10],
]) {
  test(name, () => {
    const ping = { ...offsetPosition(ORIGIN, { eastM: -300 }), recordedAt: toTimestamp(-ageS) };
    const trip = { ...TRIP, acceptedAt: toTimestamp(acceptedS) };
    assertProperties(priceAtMinute(trip, [ping, ...removePings(PINGS, [-1, 3])]), { distanceKm });
  });
}

test('a trip with an unknown pickup is metered from its first fix', () => {
  const trip = { ...TRIP, pickupLat: TRIP.pickupLat + 1, isPickupUnknown: true };
  const price = priceAtMinute(trip, removePings(PINGS, [-1, 3]));
  assertProperties(price, { distanceKm: 8.5, durationMin: 20, isEstimated: true });
});

test('a 9-minute gap around a corner is bridged along the route', () => {
  assertProperties(priceAtMinute(TRIP, removePings(PINGS, [5.5, 14.5])), ESTIMATED_PRICE);
});

test('a gap across the antimeridian is bridged along the route', () => {
  const corners = [
    [5000, 0],
    [5000, 5000],
  ];
  const { trip, pings } = createRide(corners, { lat: -16.8, lng: 179.97 });
  assertProperties(priceAtMinute(trip, removePings(pings, [4, 14])), ESTIMATED_PRICE);
});

for (const [name, trip] of Object.entries({
  'an approximate route': withStraightRoute(TRIP),
  'no route': { ...TRIP, route: null, dropLat: null, dropLng: null },
  'a route that the car left': createRide([
    [0, 5000],
    [5000, 5000],
  ]).trip,
})) {
  test(`a gap with ${name} is a straight line`, () => {
    const price = priceAtMinute(trip, removePings(PINGS, [7, 14]));
    assertProperties(price, { distanceKm: 9, isEstimated: true });
  });
}

test('a loop of the route that is too long for the gap is not billed', () => {
  const { trip } = createRide([
    [2000, 0],
    [2000, 1000],
    [2200, 1000],
    [2200, 0],
    [5000, 0],
    [5000, 5000],
  ]);
  assertProperties(priceAtMinute(trip, removePings(PINGS, [3.75, 4.75])), ESTIMATED_PRICE);
});

for (const [name, { trip, pings }] of Object.entries({
  'doubles back': RETURN_RIDE,
  'crosses itself': createRide([
    [3000, 0],
    [3000, 1000],
    [2000, 1000],
    [2000, -4000],
  ]),
})) {
  test(`a 3-minute gap anywhere on a route that ${name} is bridged along it`, () => {
    for (let fromMin = 0; fromMin <= 17; fromMin += 0.5) {
      const price = priceAtMinute(trip, removePings(pings, [fromMin, fromMin + 3]));
      assertProperties({ ...price, fromMin }, { ...ESTIMATED_PRICE, fromMin });
    }
  });
}

for (const [name, trip] of Object.entries({
  'a route of length 0': withStraightRoute(RETURN_RIDE.trip),
  'a route out and back': RETURN_RIDE.trip,
})) {
  test(`a round trip with ${name} and a 25-minute wait without GPS costs 260`, () => {
    const price = priceAtMinute(trip, insertWait(RETURN_RIDE.pings, 120, 25), 45);
    assertProperties(price, { fare: 26000, distanceKm: 10, durationMin: 45 });
  });
}

test('a wait without GPS adds no distance where the route passes again', () => {
  const price = priceAtMinute(RETURN_RIDE.trip, insertWait(RETURN_RIDE.pings, 60, 10), 30);
  assertProperties(price, { distanceKm: 10, durationMin: 30 });
});

test('a long wait before turning back early does not bill the rest of the way out', () => {
  const { pings } = createRide([
    [4000, 0],
    [0, 0],
  ]);
  const price = priceAtMinute(RETURN_RIDE.trip, insertWait(pings, 96, 25), 41);
  assertProperties(price, { distanceKm: 8, durationMin: 41 });
});

test('a short route never lowers the distance or duration between two good fixes', () => {
  const { trip } = createRide([[1000, 0]]);
  const price = priceAtMinute(trip, removePings(PINGS, [1, 9]), 10);
  assertProperties(price, { distanceKm: 5, durationMin: 10 });
});

test('estimates total at most the route’s length', () => {
  const { trip } = createRide([[1000, 0]]);
  assertProperties(priceAtMinute(trip, removePings(PINGS, [-1, 9]), 10), { distanceKm: 1.5 });
});

for (const [name, gap, endMin, isExpected] of [
  ['a clean trip', [0, 0], 20, false],
  ['a gap worth 18 of 210', [5, 8], 20, false],
  ['a gap worth 24 of 210', [5, 9], 20, true],
  ['an hour without GPS at the drop-off', [0, 0], 80, true],
]) {
  test(`needsEstimateReview is ${isExpected} for ${name}`, () => {
    const endedAt = toTimestamp(endMin * 60);
    assert.equal(needsEstimateReview(TRIP, removePings(PINGS, gap), endedAt, 21000), isExpected);
  });
}
