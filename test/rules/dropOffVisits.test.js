import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findOverdueDropOffTime } from '@flagfall/rules/dropOffVisits.js';
import { MINUTE_MS, toEpochMs } from '@flagfall/rules/time.js';
import { createStraightTrack, offsetPosition, ORIGIN } from '../support/tracks.js';

const STARTED_AT = '2027-01-13T15:00:00.000Z';

/** Each leg is [metres to the east, minutes]. */
function createTrack(legs) {
  const pings = [{ ...ORIGIN, recordedAt: STARTED_AT }];
  for (const [distanceM, durationMin] of legs) {
    const from = pings.at(-1);
    const options = {
      from,
      startTime: from.recordedAt,
      distanceM,
      durationMs: durationMin * MINUTE_MS,
    };
    pings.push(...createStraightTrack(options).slice(1));
  }
  return pings;
}

function findOverdueMinute(dropOffEastM, pings, route) {
  const { lat: dropLat, lng: dropLng } = offsetPosition(ORIGIN, { eastM: dropOffEastM });
  const trip = {
    startedAt: STARTED_AT,
    pickupLat: ORIGIN.lat,
    pickupLng: ORIGIN.lng,
    dropLat,
    dropLng,
    route,
  };
  const time = findOverdueDropOffTime(trip, pings, pings.at(-1).recordedAt);
  return time && (toEpochMs(time) - toEpochMs(STARTED_AT)) / MINUTE_MS;
}

// prettier-ignore
const CASES = [
  ['two minutes at the drop-off', 5000, [[5000, 10], [0, 2]], null],
  ['three minutes at the drop-off', 5000, [[5000, 10], [0, 3]], 10],
  ['a departure from the drop-off', 5000, [[5000, 10], [0, 0.5], [1000, 2]], 10],
  ['five minutes in traffic 400 m short', 5000, [[4600, 10], [0, 5]], null],
  ['ten minutes parked 400 m short', 5000, [[4600, 10], [0, 10]], 10],
  ['a return after driving past the drop-off', 5000, [[6000, 12], [-1000, 2]], null],
  ['a detour around the block on a short trip', 440, [[300, 1], [-250, 1]], null],
  ['a wait at the start of a round trip', 0, [[0, 5], [2000, 4]], null],
  ['three minutes at the end of a round trip', 0, [[2000, 4], [-2000, 4], [0, 3]], 8],
];

for (const [name, dropOffEastM, legs, expectedMinute] of CASES) {
  test(`after ${name}, Complete is ${expectedMinute ? 'overdue' : 'not overdue'}`, () => {
    assert.equal(findOverdueMinute(dropOffEastM, createTrack(legs)), expectedMinute);
  });
}

test('a GPS spike at the drop-off is not a departure', () => {
  const pings = createTrack([
    [5000, 10],
    [0, 1],
  ]);
  const spike = { ...pings.at(-1), ...offsetPosition(pings.at(-1), { northM: 900 }) };

  assert.equal(findOverdueMinute(5000, pings.with(-1, spike)), null);
});

test('passing the drop-off on the way to the route’s U-turn is not an arrival', () => {
  assert.equal(findOverdueMinute(5000, createTrack([[6000, 12]]), { distanceKm: 7 }), null);
});

test('a stop opposite the drop-off is an arrival, also before the route’s U-turn', () => {
  const pings = createTrack([
    [5000, 10],
    [0, 0.5],
    [1000, 2],
  ]);

  assert.equal(findOverdueMinute(5000, pings, { distanceKm: 7 }), 10);
});
