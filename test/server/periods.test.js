import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@flagfall/rules/time.js';
import { getPeriod } from '@flagfall/server/features/earnings/periods.js';

// The server's own clocks change within hours of those of several cities below.
process.env.TZ = 'America/Santiago';

const DAYLIGHT_SAVING_DAYS = [
  ['a skipped hour', 'Europe/Madrid', '2027-03-28T00:00+01:00', 23],
  ['a repeated hour', 'Pacific/Auckland', '2027-04-04T00:00+13:00', 25],
  ['a repeated half hour', 'Australia/Lord_Howe', '2027-04-04T00:00+11:00', 24.5],
  ['a skipped midnight', 'America/Santiago', '2024-09-08T01:00-03:00', 23],
  ['a repeated midnight', 'Atlantic/Azores', '2024-10-27T00:00+00:00', 25],
  ['a repeated last hour', 'America/Santiago', '2024-04-06T00:00-03:00', 25],
];

for (const [description, timeZone, dayStart, expectedHours] of DAYLIGHT_SAVING_DAYS) {
  test(`a day with ${description} in ${timeZone} lasts ${expectedHours} hours`, () => {
    const midday = new Date(Date.parse(dayStart) + 12 * HOUR_MS);

    const { start, end } = getPeriod({ period: 'day', offset: 0 }, midday, { timeZone });

    assert.deepEqual([start, (end - start) / HOUR_MS], [new Date(dayStart), expectedHours]);
  });
}

function getDateRange(period, offset, now, timeZone = 'America/Montevideo') {
  const { startsOn, endsOn } = getPeriod({ period, offset }, new Date(now), { timeZone });
  return [startsOn, endsOn];
}

test('late on Sunday in the city, the week still starts on the previous Monday', () => {
  assert.deepEqual(getDateRange('week', 0, '2027-01-03T23:59-03:00'), ['2026-12-28', '2027-01-03']);
});

test('the month before 31 March of a leap year is all of February', () => {
  assert.deepEqual(getDateRange('month', 1, '2028-03-31T12:00Z'), ['2028-02-01', '2028-02-29']);
});

test('yesterday is found when the current time of day did not exist then', () => {
  const range = getDateRange('day', 1, '2024-03-31T23:30-01:00', 'America/Nuuk');

  assert.deepEqual(range, ['2024-03-30', '2024-03-30']);
});

test('the largest offset gives a valid period', () => {
  const city = { timeZone: 'America/Montevideo' };

  const { start, end } = getPeriod({ period: 'month', offset: 5000 }, new Date('2027-01-13'), city);

  assert.ok(start < end);
});
