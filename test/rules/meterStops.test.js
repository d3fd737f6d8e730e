import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureTrack, measureTrip, needsDropOffAnswer } from '@flagfall/rules/meter.js';
import seedrandom from 'seedrandom';
import { createUniformJitter } from '../../bench/meter/noise.js';
import { toTimestamp } from '../support/meterTracks.js';
import { createRide } from '../support/meterTrips.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';

// A step is [metres east of the previous ping, reported km/h], and lasts 5 s.

const START = [[0, 0]];
const PULL_AWAY = [
  [20, 29],
  [58, 50],
];
const BRAKE = [
  [55, 28],
  [18, 0],
];
const CRUISE = Array(12).fill([70, 50]);
const BLOCK = [...PULL_AWAY, ...CRUISE, ...BRAKE];
const DRIFTING_STOP = Array.from({ length: 8 }, (_, index) => [index % 2 ? -0.6 : 0.6, 0]);
const REPEAT = Array(24).fill([0, 0]);

const { trip: TRIP } = createRide([[9000, 0]]);
const TRIP_WITHOUT_DROP_OFF = { ...TRIP, route: null, dropLat: null, dropLng: null };

function createPings(stepLists) {
  let eastM = 0;
  return stepLists.flat().map(([stepM, speedKmh], index) => {
    eastM += stepM;
    return { ...offsetPosition(ORIGIN, { eastM }), speedKmh, recordedAt: toTimestamp(index * 5) };
  });
}

function isMarked(trip, stepLists) {
  const pings = createPings([START, ...stepLists]);
  return measureTrip(trip, pings, pings.at(-1).recordedAt).isEstimated;
}

for (const [name, trip, stepLists] of [
  ['begins at 50 km/h, though stops drift', TRIP, [DRIFTING_STOP, PULL_AWAY, REPEAT, BLOCK]],
  ['begins at 90 km/h and lasts until Complete', TRIP, [PULL_AWAY, [[100, 90]], REPEAT]],
  ['ends 70 m away, though stops drift', TRIP, [BLOCK, REPEAT, [[70, 0]], DRIFTING_STOP]],
  ['ends a trip whose stops drift', TRIP_WITHOUT_DROP_OFF, [BLOCK, DRIFTING_STOP, BLOCK, REPEAT]],
  ['ends in a last fix 3 km away', TRIP_WITHOUT_DROP_OFF, [REPEAT, BLOCK, REPEAT, [[3000, 30]]]],
]) {
  test(`a repeated position is marked if it ${name}`, () => {
    assert.equal(isMarked(trip, stepLists), true);
  });
}

for (const [name, stepLists] of [
  ['at each red light and at the end', [BLOCK, REPEAT, BLOCK, REPEAT]],
  ['at only one of two red lights', [BLOCK, DRIFTING_STOP, BLOCK, REPEAT, BLOCK]],
  ['from its last fix before the stop', [PULL_AWAY, CRUISE, [[45, 15]], REPEAT, BLOCK]],
  ['while the car creeps 70 m', [BLOCK, REPEAT, [[70, 8]], REPEAT, BLOCK]],
]) {
  test(`a receiver that repeats its position ${name} is not marked`, () => {
    assert.equal(isMarked(TRIP_WITHOUT_DROP_OFF, stepLists), false);
  });
}

test('a final repeat is not marked if the receiver also repeated before Start', () => {
  const trip = { ...TRIP_WITHOUT_DROP_OFF, startedAt: toTimestamp(REPEAT.length * 5) };
  assert.equal(isMarked(trip, [REPEAT, BLOCK, REPEAT]), false);
});

test('a wait 200 m short of the drop-off needs no answer if the receiver repeats at stops', () => {
  const pings = createPings([START, BLOCK, REPEAT, BLOCK, REPEAT]);
  const { trip } = createRide([[2180, 0]]);
  assert.equal(needsDropOffAnswer(trip, pings, pings.at(-1).recordedAt), false);
});

test('five minutes of drift do not absorb a U-turn beside the stop', () => {
  const uTurn = [
    [24, 16],
    [-24, 20],
    [-60, 45],
  ];
  const pings = createPings([START, BLOCK, Array(60).fill([0, 1]), uTurn]);
  const sampleJitter = createUniformJitter(seedrandom(1), 12);
  const driftingPings = pings.map((ping) =>
    ping.speedKmh === 1 ? { ...ping, ...offsetPosition(ping, sampleJitter()) } : ping,
  );
  assert.equal(measureTrack(driftingPings).distanceKm, 1.1);
});
