import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getTripPricing } from '@flagfall/server/features/cities/pricing.js';

const NIGHT = { name: 'Night', from: '22:00', to: '06:00' };
const HOLIDAY = { name: 'Holiday', days: [7], dates: ['2027-01-06'] };

function listTariffNames(tariffs, times) {
  return times.map(
    (time) => getTripPricing({ timeZone: 'Europe/Madrid', tariffs }, time).tariffName,
  );
}

test('a night tariff runs across midnight, from its first minute until before its last', () => {
  const times = ['13T21:59:59', '13T22:00:00', '14T00:00:00', '14T05:59:59', '14T06:00:00'];

  const names = listTariffNames(
    [NIGHT],
    times.map((time) => `2027-01-${time}+01:00`),
  );

  assert.deepEqual(names, [null, 'Night', 'Night', 'Night', null]);
});

test('Friday’s night includes Saturday morning, and not Friday morning', () => {
  const times = ['15T03:00', '15T23:00', '16T03:00', '16T23:00'];

  const names = listTariffNames(
    [{ ...NIGHT, days: [5] }],
    times.map((time) => `2027-01-${time}+01:00`),
  );

  assert.deepEqual(names, [null, 'Night', 'Night', null]);
});

test('a holiday lasts the city’s calendar day', () => {
  const times = ['05T23:59', '06T00:00', '06T23:59', '07T00:00'];

  const names = listTariffNames(
    [HOLIDAY],
    times.map((time) => `2027-01-${time}+01:00`),
  );

  assert.deepEqual(names, [null, 'Holiday', 'Holiday', null]);
});

test('the first of two matching tariffs applies', () => {
  const sundayNight = '2027-01-10T23:00+01:00';

  assert.deepEqual(listTariffNames([HOLIDAY, NIGHT], [sundayNight]), ['Holiday']);
  assert.deepEqual(listTariffNames([NIGHT, HOLIDAY], [sundayNight]), ['Night']);
});

test('the night on which clocks go forward ends at 06:00 summer time', () => {
  const times = ['01:59+01:00', '03:00+02:00', '05:59+02:00', '06:00+02:00'];

  const names = listTariffNames(
    [NIGHT],
    times.map((time) => `2027-03-28T${time}`),
  );

  assert.deepEqual(names, ['Night', 'Night', 'Night', null]);
});

test('the night on which clocks go back covers the repeated hour, and ends at 06:00 winter time', () => {
  const times = ['02:30+02:00', '02:30+01:00', '05:59+01:00', '06:00+01:00'];

  const names = listTariffNames(
    [NIGHT],
    times.map((time) => `2027-10-31T${time}`),
  );

  assert.deepEqual(names, ['Night', 'Night', 'Night', null]);
});
