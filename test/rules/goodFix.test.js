import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isGoodFix, parsePing } from '@flagfall/rules/pings.js';
import { STANDARD_PINGS, toTimestamp } from '../support/meterTracks.js';

function isGoodPing(changes, ageS = 0) {
  return isGoodFix(parsePing({ ...STANDARD_PINGS[0], ...changes }), toTimestamp(ageS));
}

for (const accuracyM of [0, 100, null, undefined]) {
  test(`a fix with accuracyM ${accuracyM} is good`, () => {
    assert.equal(isGoodPing({ accuracyM }), true);
  });
}

for (const accuracyM of [-1, -0.5, 101, 4600, 5_000_000, Infinity]) {
  test(`a fix with accuracyM ${accuracyM} is not good`, () => {
    assert.equal(isGoodPing({ accuracyM }), false);
  });
}

test('a fix is good for 60 s', () => {
  assert.deepEqual([isGoodPing({}, 60), isGoodPing({}, 60.001)], [true, false]);
});

test('a fix at (0, 0) is not good', () => {
  assert.equal(isGoodPing({ lat: 0, lng: 0 }), false);
});

test('parsePing keeps isMocked only when it is true', () => {
  const fixes = [true, 'true', undefined].map((isMocked) =>
    parsePing({ ...STANDARD_PINGS[0], isMocked }),
  );
  assert.deepEqual(
    fixes.map((fix) => fix.isMocked),
    [true, false, false],
  );
});
