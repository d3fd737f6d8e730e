import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDailyGoalSchema } from '@flagfall/rules/schemas/amounts.js';

const PESO = { currency: 'UYU', currencyDecimals: 2, currencySymbol: '$' };
const YEN = { currency: 'JPY', currencyDecimals: 0, currencySymbol: '¥' };
const DINAR = { currency: 'KWD', currencyDecimals: 3, currencySymbol: 'KWD' };

function parseGoal(dailyGoal, city = PESO) {
  const { data, error } = createDailyGoalSchema(city).safeParse({ dailyGoal });
  return data?.dailyGoal ?? error.issues[0].message;
}

for (const text of [
  '2000',
  ' 2 000 ',
  '$2,000',
  '2.000',
  '2.000,00',
  '2,000.00',
  '2’000',
  '2000 uyu',
  '２０００',
]) {
  test(`the goal "${text}" is two thousand`, () => {
    assert.equal(parseGoal(text), 200_000);
  });
}

test('a goal grouped in lakhs is read', () => {
  assert.equal(parseGoal('1,00,000'), 10_000_000);
});

test('a goal in a currency without decimals is not scaled', () => {
  assert.equal(parseGoal('¥20,000', YEN), 20_000);
});

test('"2.500" is refused where it could be two and a half', () => {
  assert.match(parseGoal('2.500', DINAR), /whole amount/);
});

const REFUSED_GOALS = [
  ['', /whole amount/],
  ['12.50', /whole amount/],
  ['-500', /whole amount/],
  ['2k', /whole amount/],
  ['1e3', /whole amount/],
  ['0', /above zero/],
  ['100000000', /too large/],
];

for (const [text, expectedMessage] of REFUSED_GOALS) {
  test(`the goal "${text}" is refused with its cause`, () => {
    assert.match(parseGoal(text), expectedMessage);
  });
}
