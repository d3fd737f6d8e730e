import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureTrack } from '@flagfall/rules/meter.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import seedrandom from 'seedrandom';
import { generateDrive } from '../../bench/meter/drives.js';
import { FAULTS, removeMeasurements } from '../../bench/meter/faults.js';
import {
  createGaussianJitter,
  createUniformJitter,
  NOISE_MODELS,
} from '../../bench/meter/noise.js';
import {
  addNoise,
  assertDistance,
  createCorneringTrack,
  STANDARD_PINGS,
  START_MS,
  toTimestamp,
} from '../support/meterTracks.js';
import { createStraightTrack } from '../support/tracks.js';

const SPEED_VARIANTS = {
  'with speeds': (pings) => pings,
  'without speeds': removeMeasurements,
  'with the speed stuck at 0': FAULTS['speed stuck at 0'],
};
const CRAWL_PINGS = createStraightTrack({
  startTime: START_MS,
  distanceM: 1000,
  durationMs: 12 * MINUTE_MS,
});
const PARKED_PINGS = createStraightTrack({
  startTime: START_MS,
  distanceM: 0,
  durationMs: 10 * MINUTE_MS,
});
const SEED_COUNT = 20;

test('a straight 10 km measures exactly 10.00 at any latitude', () => {
  for (let lat = -70.004; lat <= 70; lat += 3.331) {
    assertDistance(createStraightTrack({ from: { lat, lng: 77.59 }, startTime: START_MS }), 10);
  }
});

test('a track across the antimeridian measures its true length', () => {
  assertDistance(
    createStraightTrack({ from: { lat: -16.8, lng: 179.95 }, startTime: START_MS }).map((ping) => ({
      ...ping,
      lng: ping.lng > 180 ? ping.lng - 360 : ping.lng,
    })),
    10,
  );
});

test('the path of a clean track is its positions', () => {
  const positions = STANDARD_PINGS.map(({ lat, lng }) => ({ lat, lng }));
  assert.deepEqual(measureTrack(STANDARD_PINGS).path, positions);
});

test('tracks of zero to three pings measure their hops', () => {
  const distancesKm = [0, 1, 2, 3].map(
    (count) => measureTrack(STANDARD_PINGS.slice(0, count)).distanceKm,
  );
  assert.deepEqual(distancesKm, [0, 0, 0.04, 0.08]);
});

for (const intervalS of [1, 5, 15, 40]) {
  test(`a straight road measures the same at any speed, with pings every ${intervalS} s`, () => {
    for (const speedKmh of [10, 50, 130, 190]) {
      assertDistance(createCorneringTrack({ corners: [[0, 5000]], speedKmh, intervalS }), 5);
    }
  });
}

for (const [variantName, applyVariant] of Object.entries(SPEED_VARIANTS)) {
  test(`an instant 130 km/h with right-angle corners loses no fix, ${variantName}`, () => {
    for (let sideM = 400; sideM <= 1000; sideM += 37) {
      const corners = [
        [sideM, 0],
        [sideM, sideM],
        [0, sideM],
        [0, 2 * sideM],
      ];
      const pings = applyVariant(createCorneringTrack({ corners, speedKmh: 130 }));
      assert.equal(measureTrack(pings).validFixes.length, pings.length, `sideM is ${sideM}`);
    }
  });

  test(`a U-turn counts in both directions, ${variantName}`, () => {
    const pings = createCorneringTrack({
      corners: [
        [500, 0],
        [0, 0],
      ],
      speedKmh: 36,
    });
    assertDistance(applyVariant(pings), 1);
  });

  test(`laps of an 80 m block count, ${variantName}`, () => {
    const lap = [
      [80, 0],
      [80, 80],
      [0, 80],
      [0, 0],
    ];
    const pings = createCorneringTrack({ corners: [...lap, ...lap, ...lap], speedKmh: 19.2 });
    assertDistance(applyVariant(pings), 0.96);
  });

  test(`a 1 km crawl at 5 km/h measures 1 km, ${variantName}`, () => {
    assertDistance(applyVariant(CRAWL_PINGS), 1);
  });
}

for (const [modelName, createNoise] of Object.entries(NOISE_MODELS)) {
  test(`ten minutes parked with 15 m of ${modelName} measure under 50 m`, () => {
    for (let seed = 0; seed < SEED_COUNT; seed++) {
      assertDistance(addNoise(PARKED_PINGS, createNoise(seedrandom(seed), 15)), 0, 0.04);
    }
  });

  test(`a 1 km crawl with 3 m of ${modelName} measures about 1 km`, () => {
    for (let seed = 0; seed < SEED_COUNT; seed++) {
      assertDistance(addNoise(CRAWL_PINGS, createNoise(seedrandom(seed), 3)), 1, 0.04);
    }
  });
}

test('jitter on pings every second adds under 1.5%', () => {
  const pings = createCorneringTrack({ corners: [[4000, 0]], speedKmh: 30, intervalS: 1 });
  assertDistance(addNoise(pings, createGaussianJitter(seedrandom(1), 2)), 4, 0.06);
});

test('a crawl with jitter on pings every second is not taken for drift', () => {
  const pings = createCorneringTrack({ corners: [[1000, 0]], speedKmh: 5, intervalS: 1 });
  assertDistance(addNoise(pings, createUniformJitter(seedrandom(1), 3)), 1, 0.02);
});

test('a Start ping that repeats a fix up to 5 s old is kept at highway speed', () => {
  const [firstPing, , ...laterPings] = createStraightTrack({
    startTime: START_MS,
    durationMs: 5 * MINUTE_MS,
  });
  for (const ageS of [0.1, 2.5, 4.9]) {
    assertDistance([{ ...firstPing, recordedAt: toTimestamp(ageS) }, ...laterPings], 10);
  }
});

test('a Start ping that the next fix follows at once is kept', () => {
  for (const ageS of [3, 4.5, 4.999]) {
    assertDistance(
      STANDARD_PINGS.with(0, { ...STANDARD_PINGS[0], recordedAt: toTimestamp(ageS) }),
      10,
    );
  }
});

test('a Complete ping that repeats the last fix adds nothing', () => {
  for (const ageS of [0.001, 2.5, 5]) {
    const pings = [
      ...STANDARD_PINGS,
      { ...STANDARD_PINGS.at(-1), recordedAt: toTimestamp(1200 + ageS) },
    ];
    assertDistance(pings, 10);
    assertDistance(removeMeasurements(pings), 10);
  }
});

test('the live distance never falls by more than 30 m as pings arrive', () => {
  const { pings } = generateDrive(1);
  const distancesKm = pings.map((_, index) => measureTrack(pings.slice(0, index + 1)).distanceKm);
  const decreasesKm = distancesKm
    .slice(1)
    .map((distanceKm, index) => distancesKm[index] - distanceKm);
  assert.ok(Math.max(...decreasesKm) <= 0.03);
});
