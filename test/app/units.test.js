import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeBalance } from '@flagfall/app/format/payouts.js';
import { formatDistance, formatPercent, formatShortDuration } from '@flagfall/app/format/units.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';

test('a rate without data is a dash', () => {
  assert.equal(formatPercent(null), '—');
});

test('0% and 100% are shown only when they are exact', () => {
  assert.deepEqual([0, 0.001, 0.999, 1].map(formatPercent), ['0%', '1%', '99%', '100%']);
});

test('a distance that rounds to 1000 m is shown in kilometres', () => {
  assert.deepEqual([0.999, 0.9996].map(formatDistance), ['999 m', '1.0 km']);
});

test('a short duration leaves out zero hours and zero minutes', () => {
  const texts = [59, 60, 2285].map((minutes) => formatShortDuration(minutes * MINUTE_MS));

  assert.deepEqual(texts, ['59 min', '1 h', '38 h 05']);
});

test('a negative balance reads "You owe", without a sign', () => {
  const city = { currencyDecimals: 2, currencySymbol: '$' };

  assert.deepEqual(describeBalance(-4200, city), { label: 'You owe', amount: '$42' });
});
