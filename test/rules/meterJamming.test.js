import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertProperties } from '../support/assertProperties.js';
import { toTimestamp } from '../support/meterTracks.js';
import { changePings, CORNER_RIDE, priceAtMinute } from '../support/meterTrips.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';

const { trip: TRIP, pings: PINGS } = CORNER_RIDE;
const ESTIMATED_PRICE = { fare: 21000, distanceKm: 10, durationMin: 20, isEstimated: true };
const AIRPORT = offsetPosition(ORIGIN, { northM: -120_000 });

const FALSE_POSITIONS = {
  'pinned 120 km away': () => AIRPORT,
  'pinned 8 km away': () => offsetPosition(ORIGIN, { northM: -8000 }),
  'circling 120 km away': (ping, index) =>
    offsetPosition(AIRPORT, {
      eastM: 500 * Math.sin(index / 5),
      northM: 500 * Math.cos(index / 5),
    }),
  'shifted by 120 km': (ping) => offsetPosition(ping, { northM: -120_000 }),
};
const PERIODS = {
  'first 11': [-1, 11],
  'middle 11': [4, 15],
  'last 11': [9, 21],
  'whole 20': [-1, 21],
};

for (const [positionName, getPosition] of Object.entries(FALSE_POSITIONS)) {
  for (const [periodName, period] of Object.entries(PERIODS)) {
    test(`fixes ${positionName} for the ${periodName} minutes are a gap`, () => {
      const pings = changePings(PINGS, period, getPosition);
      assertProperties(priceAtMinute(TRIP, pings), ESTIMATED_PRICE);
    });
  }
}

test('a false position is not believed once a car could have reached it', () => {
  const jammedPings = Array.from({ length: 2000 }, (_, index) => ({
    ...AIRPORT,
    recordedAt: toTimestamp(5 + index * 5),
  }));
  const price = priceAtMinute(TRIP, [PINGS[0], ...jammedPings], 160);
  assertProperties(price, { distanceKm: 10, durationMin: 40, isEstimated: true });
});

// A 1.0.0 phone sends a negative accuracy as null.
for (const accuracyM of [-1, null]) {
  test(`95 s of fixes 600 m off with accuracyM ${accuracyM} cost 210`, () => {
    const pings = changePings(PINGS, [4, 4 + 100 / 60], (ping) => ({
      ...offsetPosition(ping, { northM: 600 }),
      accuracyM,
    }));
    assertProperties(priceAtMinute(TRIP, pings), ESTIMATED_PRICE);
  });
}

test('a position that freezes with speed 0 around a corner is bridged along the route', () => {
  const { lat, lng } = PINGS[72];
  const pings = changePings(PINGS, [6, 18], () => ({ lat, lng, speedKmh: 0 }));
  assertProperties(priceAtMinute(TRIP, pings), ESTIMATED_PRICE);
});

test('a lasting position correction is marked, and adds no more than a car can drive', () => {
  const pings = changePings(PINGS, [4, 21], (ping) => offsetPosition(ping, { northM: 900 }));
  const { distanceKm, isEstimated } = priceAtMinute(TRIP, pings);
  assert.ok(isEstimated && distanceKm >= 9.9 && distanceKm <= 10.3, `distanceKm is ${distanceKm}`);
});

test('three minutes of fixes 200 m off are marked', () => {
  const pings = changePings(PINGS, [4, 7], (ping) => offsetPosition(ping, { northM: 200 }));
  assert.equal(priceAtMinute(TRIP, pings).isEstimated, true);
});
