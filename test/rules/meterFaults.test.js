import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureTrack } from '@flagfall/rules/meter.js';
import seedrandom from 'seedrandom';
import { generateDrive } from '../../bench/meter/drives.js';
import { displacePings, FAULTS, removeMeasurements } from '../../bench/meter/faults.js';
import { assertDistance, STANDARD_PINGS, toTimestamp } from '../support/meterTracks.js';
import { offsetPosition } from '../support/tracks.js';

const DRIVES = [1, 5].flatMap((intervalS) =>
  Array.from({ length: 6 }, (_, seed) => generateDrive(100 + seed, { streetCount: 8, intervalS })),
);
const TRIAL_COUNT = 5;

function displaceNorth(northM, startIndex, count) {
  return displacePings(STANDARD_PINGS, { startIndex, count, offset: { northM } });
}

for (const [faultName, injectFault] of Object.entries(FAULTS)) {
  test(`generated drives measure within 4%: ${faultName}`, () => {
    const random = seedrandom(faultName);
    for (const { pings, truthKm } of DRIVES) {
      for (let trial = 0; trial < TRIAL_COUNT; trial++) {
        assertDistance(injectFault(pings, random), truthKm, 0.04 * truthKm);
      }
    }
  });
}

for (const distanceM of [200, 2000, 500_000]) {
  test(`one fix ${distanceM} m off changes nothing, at any index and in any direction`, () => {
    const pings = removeMeasurements(STANDARD_PINGS.slice(0, 25));
    for (const startIndex of pings.keys()) {
      for (let angle = 0; angle < 2 * Math.PI; angle += Math.PI / 6) {
        const offset = { eastM: distanceM * Math.sin(angle), northM: distanceM * Math.cos(angle) };
        assertDistance(displacePings(pings, { startIndex, offset }), 1);
      }
    }
  });

  test(`a run of up to a minute of fixes ${distanceM} m off changes nothing`, () => {
    for (let count = 2; count <= 13; count++) {
      assertDistance(displaceNorth(distanceM, 100, count), 10);
    }
  });

  test(`five minutes of alternating good fixes and fixes ${distanceM} m off change nothing`, () => {
    for (const period of [2, 3, 4]) {
      const pings = displaceNorth(distanceM, 60, 60).map((ping, index) =>
        index % period === 0 ? ping : STANDARD_PINGS[index],
      );
      assertDistance(pings, 10);
    }
  });
}

test('three minutes of fixes 2 km off change nothing', () => {
  assertDistance(displaceNorth(2000, 100, 36), 10);
});

test('a run of fixes scattered in different directions changes nothing', () => {
  const offsets = [{ northM: 200 }, { eastM: -900 }, { northM: -150 }, { eastM: 300, northM: 300 }];
  const scatteredPings = offsets.map((offset, index) => {
    const ping = STANDARD_PINGS[100 + index];
    return { ...ping, ...offsetPosition(ping, offset) };
  });
  assertDistance(STANDARD_PINGS.toSpliced(100, offsets.length, ...scatteredPings), 10);
});

test('the jump from a run of bad first fixes is not billed', () => {
  // The first good fix is eight hops in, and one hop of 42 m is extrapolated.
  assertDistance(displaceNorth(2000, 0, 8), 9.71);
});

test('the jump to three last fixes 200 m off is not billed', () => {
  assertDistance(displaceNorth(200, 238, 3), 9.92);
});

test('a bad last fix that the Complete ping repeats is not billed', () => {
  const pings = removeMeasurements(displaceNorth(200, 240, 1));
  assertDistance([...pings, { ...pings.at(-1), recordedAt: toTimestamp(1203) }], 10);
});

test('a lasting position correction keeps the track on both of its sides', () => {
  const { validFixes } = measureTrack(displaceNorth(500, 120, 121));
  assert.ok(validFixes.length >= 230, `validFixes.length is ${validFixes.length}`);
});

test('fixes with an accuracy over 100 m are dropped, however long they last', () => {
  const pings = displaceNorth(150, 100, 60).map((ping, index) =>
    ping === STANDARD_PINGS[index] ? ping : { ...ping, accuracyM: 101 },
  );
  assertDistance(pings, 10);
});

test('a position frozen through a tunnel just before the drop-off is bridged', () => {
  const pings = STANDARD_PINGS.map((ping, index) =>
    index > 190 && index < 239 ? { ...STANDARD_PINGS[190], recordedAt: ping.recordedAt } : ping,
  );
  assertDistance(pings, 10);
});

test('a bad first fix after a tunnel changes nothing', () => {
  assertDistance(displaceNorth(2000, 148, 1).toSpliced(100, 48), 10);
});

test('of two pings with one timestamp, the first is kept', () => {
  const laterPings = displaceNorth(30, 0, STANDARD_PINGS.length);
  assert.deepEqual(measureTrack([...STANDARD_PINGS, ...laterPings]), measureTrack(STANDARD_PINGS));
});

test('an invalid ping is dropped alone', () => {
  const ping = { ...STANDARD_PINGS[0], recordedAt: toTimestamp(602) };
  const invalidPings = [
    null,
    {},
    { ...ping, lat: NaN },
    { ...ping, lng: '7' },
    { ...ping, recordedAt: 'noon' },
  ];
  assertDistance([...invalidPings, ...STANDARD_PINGS], 10);
});
