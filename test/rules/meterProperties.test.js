import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureTrack, measureTrip } from '@flagfall/rules/meter.js';
import fc from 'fast-check';
import seedrandom from 'seedrandom';
import { shufflePings } from '../../bench/meter/faults.js';
import { createUniformJitter } from '../../bench/meter/noise.js';
import { toTimestamp } from '../support/meterTracks.js';
import { CORNER_RIDE } from '../support/meterTrips.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';

const HOPS_MODULE_URL = import.meta.resolve('@flagfall/rules/track/hops.js');

const offsetArbitrary = fc.oneof(
  ...[0, 20, 300, 5000].map((maxM) => fc.integer({ min: -maxM, max: maxM })),
);
const stepArbitrary = fc.record({
  eastM: offsetArbitrary,
  northM: offsetArbitrary,
  durationS: fc.constantFrom(0.25, 1, 5, 5, 5, 40, 600),
  speedKmh: fc.constantFrom(null, 0, 50),
  accuracyM: fc.constantFrom(null, 5, 5, 500),
});
const pingsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' }).map((steps) => {
  let position = ORIGIN;
  let elapsedS = 0;
  return steps.map(({ eastM, northM, durationS, ...measurements }) => {
    position = offsetPosition(position, { eastM, northM });
    elapsedS += durationS;
    return { ...position, ...measurements, recordedAt: toTimestamp(elapsedS) };
  });
});

// Each takes a ping's index and returns its offset from ORIGIN.
const ADVERSARIAL_PATTERNS = {
  'scattered over 30 m': createUniformJitter(seedrandom(1), 15),
  'scattered over 400 m': createUniformJitter(seedrandom(2), 200),
  'scattered over 1,000 km': createUniformJitter(seedrandom(3), 500_000),
  'alternating between two positions': (index) => ({ eastM: (index % 2) * 200 }),
  'jumping forward again and again': (index) => ({ eastM: Math.floor(index / 4) * 200 }),
  'creeping with reversals': (index) => ({ eastM: index * 9 + (index % 3 === 0 ? 12 : 0) }),
};

function assertForAnyPings(assertPings) {
  fc.assert(fc.property(pingsArbitrary, assertPings), { seed: 1, numRuns: 500 });
}

/** Every distance takes one Math.sqrt, so its call count measures work without a clock. */
function countSquareRoots(run) {
  const { sqrt } = Math;
  let callCount = 0;
  Math.sqrt = (value) => {
    callCount++;
    return sqrt(value);
  };
  try {
    run();
  } finally {
    Math.sqrt = sqrt;
  }
  return callCount;
}

test('any pings give a finite distance and a finite path', () => {
  assertForAnyPings((pings) => {
    const { distanceKm, path } = measureTrack(pings);
    assert.ok([distanceKm, ...path.flatMap(({ lat, lng }) => [lat, lng])].every(Number.isFinite));
  });
});

for (const [name, changes] of Object.entries({
  'no answer': {},
  'a confirmed drop-off': { isAtDropOff: true },
  'an unknown pickup': { isPickupUnknown: true },
  'no route': { route: null, dropLat: null, dropLng: null },
})) {
  test(`any pings give a trip with ${name} a finite, non-negative distance`, () => {
    assertForAnyPings((pings) => {
      const trip = { ...CORNER_RIDE.trip, ...changes, startedAt: toTimestamp(10) };
      const { distanceKm } = measureTrip(trip, pings, pings.at(-1)?.recordedAt ?? toTimestamp(60));
      assert.ok(distanceKm >= 0 && distanceKm < Infinity, `distanceKm is ${distanceKm}`);
    });
  });
}

test('the order and repetition of pings change nothing', () => {
  const random = seedrandom(1);
  assertForAnyPings((pings) => {
    assert.deepEqual(measureTrack(shufflePings([...pings, ...pings], random)), measureTrack(pings));
  });
});

test('hops are bit-identical at every latitude when Math.cos differs in its last bits', async () => {
  const { cos } = Math;
  const distancesByError = [];
  for (const relativeError of [-4 * Number.EPSILON, 4 * Number.EPSILON]) {
    // The query gives each run its own instance of the module, with an empty cache of scales.
    const { getHop } = await import(`${HOPS_MODULE_URL}?${relativeError}`);
    Math.cos = (angle) => cos(angle) * (1 + relativeError);
    try {
      distancesByError.push(
        Array.from({ length: 8501 }, (_, index) => {
          const lat = index / 100;
          return getHop({ lat, lng: 7 }, { lat: lat + 0.001, lng: 7.001 }).distanceM;
        }),
      );
    } finally {
      Math.cos = cos;
    }
  }
  assert.deepEqual(distancesByError[0], distancesByError[1]);
});

for (const [patternName, getOffset] of Object.entries(ADVERSARIAL_PATTERNS)) {
  test(`50,000 pings ${patternName} take under 100 distance calculations each`, () => {
    const pings = Array.from({ length: 50_000 }, (_, index) => {
      const { lat, lng } = offsetPosition(ORIGIN, getOffset(index));
      return { lat, lng, recordedAt: toTimestamp(index * 5) };
    });
    const callsPerPing = countSquareRoots(() => measureTrack(pings)) / pings.length;
    assert.ok(callsPerPing > 1 && callsPerPing < 100, `callsPerPing is ${callsPerPing}`);
  });
}
