import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDaylight } from '@flagfall/app/sync/guidance/daylight.js';

const MONTEVIDEO = { lat: -34.9, lng: -56.19 };
const TROMSO = { lat: 69.65, lng: 18.96 };

const CASES = [
  ['before a summer sunrise', MONTEVIDEO, '2027-01-13T05:38:00-03:00', false],
  ['after a summer sunrise', MONTEVIDEO, '2027-01-13T05:50:00-03:00', true],
  ['before a summer sunset', MONTEVIDEO, '2027-01-13T19:56:00-03:00', true],
  ['after a winter sunset', MONTEVIDEO, '2027-06-21T17:50:00-03:00', false],
  ['under the midnight sun', TROMSO, '2027-06-21T00:45:00+02:00', true],
  ['at noon in the polar night', TROMSO, '2027-12-21T12:00:00+01:00', false],
];

for (const [description, position, time, expected] of CASES) {
  test(`it is ${expected ? 'day' : 'night'} ${description}`, () => {
    assert.equal(isDaylight(position, Date.parse(time)), expected);
  });
}
