import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMoney, toMinorUnits } from '@flagfall/rules/money.js';
import fc from 'fast-check';

const PESO = { currencySymbol: '$', currencyDecimals: 2 };
const YEN = { currencySymbol: '¥', currencyDecimals: 0 };
const DINAR = { currencySymbol: 'KWD', currencyDecimals: 3 };

const FORMAT_CASES = [
  [21_000, PESO, '$210'],
  [13_440, PESO, '$134.40'],
  [-4200, PESO, '−$42'],
  [-0, PESO, '$0'],
  [1_284_000, YEN, '¥1,284,000'],
  [-5, DINAR, '−KWD\u00a00.005'],
];

for (const [amount, city, expected] of FORMAT_CASES) {
  test(`${amount} minor units are formatted as ${expected}`, () => {
    assert.equal(formatMoney(amount, city), expected);
  });
}

test('with fixedDecimals, the digits of any formatted amount are exactly its minor units', () => {
  const amountArbitrary = fc.integer({ min: 0, max: 1e12 });
  const property = fc.property(
    amountArbitrary,
    fc.constantFrom(PESO, YEN, DINAR),
    (amount, city) => {
      const digits = formatMoney(amount, city, { fixedDecimals: true }).replace(/\D/g, '');
      assert.equal(Number(digits), amount);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('conversion to minor units has no floating-point error', () => {
  assert.deepEqual([toMinorUnits(19.99, PESO), toMinorUnits(1.005, DINAR)], [1999, 1005]);
});
