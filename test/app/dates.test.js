import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatClockTime,
  formatPeriod,
  listDatePresets,
  toLocalDate,
} from '@flagfall/app/format/dates.js';

// The phone's zone differs from the city's.
process.env.TZ = 'Asia/Tokyo';
const CITY = { timeZone: 'America/Montevideo' };

test('a time belongs to the city’s date, not the phone’s', () => {
  assert.equal(toLocalDate('2027-01-21T02:50:00Z', CITY), '2027-01-20');
});

test('ten past midnight is 00:10', () => {
  assert.equal(formatClockTime('2027-01-21T03:10:00Z', CITY), '00:10');
});

const PERIODS = [
  ['day', '2027-01-08', '2027-01-08', 'Today'],
  ['day', '2027-01-07', '2027-01-07', 'Yesterday'],
  ['day', '2027-01-04', '2027-01-04', 'Mon 4 Jan'],
  ['day', '2026-12-31', '2026-12-31', 'Thu 31 Dec 2026'],
  ['week', '2027-01-04', '2027-01-10', '4 – 10 Jan'],
  ['week', '2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ['week', '2026-12-21', '2026-12-27', '21 – 27 Dec 2026'],
  ['month', '2026-12-01', '2026-12-31', 'December 2026'],
];

for (const [unit, startsOn, endsOn, expectedText] of PERIODS) {
  test(`on 8 January 2027, the ${unit} from ${startsOn} reads "${expectedText}"`, () => {
    assert.equal(formatPeriod({ unit, startsOn, endsOn }, '2027-01-08'), expectedText);
  });
}

test('the date presets of New Year’s Day reach back into the old year', () => {
  assert.deepEqual(listDatePresets('2027-01-01').slice(1), [
    { id: 'today', label: 'Today', from: '2027-01-01', to: '2027-01-01' },
    { id: 'yesterday', label: 'Yesterday', from: '2026-12-31', to: '2026-12-31' },
    { id: 'week', label: 'This week', from: '2026-12-28' },
    { id: 'month', label: 'This month', from: '2027-01-01' },
  ]);
});

test('a zone that the phone does not know gives the phone’s own time', () => {
  const localTime = new Date(2027, 0, 13, 9, 5);

  assert.equal(formatClockTime(localTime, { timeZone: 'Europe/Renamed' }), '09:05');
});
