import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createExtraFormSchema } from '@flagfall/rules/schemas/amounts.js';

const PESO = { currency: 'UYU', currencySymbol: '$', currencyDecimals: 2 };
const YEN = { currency: 'JPY', currencySymbol: '¥', currencyDecimals: 0 };
const DINAR = { currency: 'KWD', currencySymbol: 'KWD', currencyDecimals: 3 };
const MAX_AMOUNT = 200_000;

function parseExtra(amount, city) {
  return createExtraFormSchema(city, MAX_AMOUNT).safeParse({ amount });
}

for (const [city, expected, texts] of [
  [PESO, 4250, ['42.50', '42,50', '42,5', ' $ 42.50 ', '42,50 uyu', '４２．５０', '٤٢٫٥٠']],
  [PESO, 125_050, ['1250.5', '1,250.50', '1.250,50', '1 250,50']],
  [PESO, MAX_AMOUNT, ['2000', '2000.']],
  [YEN, 1200, ['1200', '¥1 200']],
  [DINAR, 250, ['0.250', '0,25', '.25']],
]) {
  test(`${texts.join(' | ')} are each ${expected} minor units of ${city.currency}`, () => {
    for (const text of texts) assert.equal(parseExtra(text, city).data?.amount, expected, text);
  });
}

for (const [city, expected, texts] of [
  [PESO, /no sign or thousands separator/, ['1,250', '1.250', '4,2,5', '42 50', '-42', '1e2', ',']],
  [YEN, /such as 1200/, ['1,200', '42.50']],
  [PESO, /above zero/, ['0', '0,00']],
  [PESO, /up to \$2,000 more/, ['2000.01']],
  [PESO, /amount that you paid/, [' ']],
]) {
  test(`${texts.join(' | ')} in ${city.currency} are each refused with ${expected}`, () => {
    for (const text of texts) {
      assert.match(parseExtra(text, city).error.issues[0].message, expected);
    }
  });
}

test('"1,250" dinars is refused only where the limit allows both readings', () => {
  const parseWithLimit = (limit) =>
    createExtraFormSchema(DINAR, limit).safeParse({ amount: '1,250' });

  assert.equal(parseWithLimit(5000).data.amount, 1250);
  assert.equal(parseWithLimit(5_000_000).success, false);
});
