import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDate, formatDecimal } from '@flagfall/rules/i18n/formats.js';
import { matchLanguage } from '@flagfall/rules/i18n/languages.js';
import { getLanguage, renderInLanguage, t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';

function renderInEachLanguage(render) {
  return ['en', 'es', 'pt'].map((language) => renderInLanguage(language, render));
}

test('the first preferred language that has a catalogue is chosen, whatever its region', () => {
  assert.equal(matchLanguage(['gn-PY', 'ES-py', 'en']), 'es');
});

test('English is chosen when no preferred language has a catalogue', () => {
  assert.equal(matchLanguage(['de-DE', 'constructor', '*']), 'en');
});

for (const value of ['{{time}}', '{{x}}', '$t(common.save)', "O'Neil <b> & $& $1"]) {
  test(`the value ${value} stays text`, () => {
    const text = t('components.loading.updatedOnDate', { date: value, time: '14:05' });
    assert.equal(text, `Updated ${value} at 14:05`);
  });
}

test('Portuguese uses its plural forms for zero, one, thousands and a million', () => {
  const texts = renderInLanguage('pt', () =>
    [0, 1, 1200, 1e6].map((count) => t('common.tripCount', { count })),
  );
  assert.deepEqual(texts, ['0 corridas', '1 corrida', '1.200 corridas', '1.000.000 de corridas']);
});

test('money follows the language', () => {
  const city = { currencySymbol: '$', currencyDecimals: 2 };
  const texts = renderInEachLanguage(() => formatMoney(357880, city));
  assert.deepEqual(texts, ['$3,578.80', '$\u00a03.578,80', '$\u00a03.578,80']);
});

test('a decimal follows the language', () => {
  assert.deepEqual(
    renderInEachLanguage(() => formatDecimal(4.26, 1)),
    ['4.3', '4,3', '4,3'],
  );
});

test('a date follows the language', () => {
  const texts = renderInEachLanguage(() => formatDate('2027-01-04', 'd MMMM yyyy'));
  assert.deepEqual(texts, ['4 January 2027', '4 de enero de 2027', '4 de janeiro de 2027']);
});

test('the language is restored after a render that throws', () => {
  assert.throws(() => renderInLanguage('es', () => formatDate('not a date')), RangeError);
  assert.equal(getLanguage(), 'en');
});
