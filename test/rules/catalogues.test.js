import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATALOGUES } from '@flagfall/rules/i18n/languages.js';
import { SERVER_TEXTS } from '@flagfall/server/infrastructure/texts.js';
import { listTranslationCalls } from '../support/translationCalls.js';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

/** Flattens `texts` to [{path, key, text}], where `key` is `path` without its plural suffix. */
function listEntries(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, text]) => {
    const path = prefix + name;
    if (typeof text !== 'string') return listEntries(text, `${path}.`);
    return { path, key: path.replace(PLURAL_SUFFIX_PATTERN, ''), text };
  });
}

/** A plural form takes `count` even if it does not show it. */
function getValueNames({ path, key, text }) {
  const names = [...text.matchAll(/\{\{(\w+)/g)].map(([, name]) => name);
  return [...new Set(path === key ? names : [...names, 'count'])].sort().join();
}

function listPluralForms(locale) {
  const rules = new Intl.PluralRules(locale);
  const { pluralCategories } = rules.resolvedOptions();
  // CLDR makes 0 singular in Portuguese, but people say "0 corridas".
  return rules.select(0) === 'one' ? [...pluralCategories, 'zero'] : pluralCategories;
}

function listMissingKeys(expectedEntries, actualEntries) {
  const actualKeys = new Set(actualEntries.map(({ key }) => key));
  return expectedEntries.map(({ key }) => key).filter((key) => !actualKeys.has(key));
}

function listLanguageEntries(language) {
  return [...listEntries(CATALOGUES[language].texts), ...listEntries(SERVER_TEXTS[language])];
}

const appCalls = listTranslationCalls(['app', 'rules']);
const calls = [...appCalls, ...listTranslationCalls(['server'])];
const appEntries = listEntries(CATALOGUES.en.texts);
const englishEntries = listLanguageEntries('en');
const valueNamesByKey = new Map(englishEntries.map((entry) => [entry.key, getValueNames(entry)]));

test('every key in the code has an English text', () => {
  assert.deepEqual(listMissingKeys(calls, englishEntries), []);
});

test('every English text is used', () => {
  assert.deepEqual(listMissingKeys(englishEntries, calls), []);
});

test('the app and the rules use no text from a catalogue’s server/', () => {
  assert.deepEqual(listMissingKeys(appCalls, appEntries), []);
});

test('a text that only the server uses is in its catalogue’s server/', () => {
  assert.deepEqual(listMissingKeys(appEntries, appCalls), []);
});

test('every call passes exactly the values of its text, as an object literal', () => {
  const mismatchedCalls = calls.filter(
    ({ key, valueNames }) => valueNames.toSorted().join() !== valueNamesByKey.get(key),
  );
  assert.deepEqual(mismatchedCalls, []);
});

for (const [language, { texts, locale }] of Object.entries(CATALOGUES)) {
  const entries = listLanguageEntries(language);

  if (language !== 'en') {
    test(`${language} has every English key`, () => {
      assert.deepEqual(listMissingKeys(englishEntries, entries), []);
    });

    test(`${language} has no key that English lacks`, () => {
      assert.deepEqual(listMissingKeys(entries, englishEntries), []);
    });
  }

  test(`every form of a text in ${language} has the same values as in English`, () => {
    const isMismatched = (entry) => getValueNames(entry) !== valueNamesByKey.get(entry.key);
    assert.deepEqual(entries.filter(isMismatched), []);
  });

  test(`${language} has every plural form`, () => {
    const paths = new Set(entries.map(({ path }) => path));
    const missingPaths = [...englishEntries, ...entries]
      .filter(({ path, key }) => path !== key)
      .flatMap(({ key }) => listPluralForms(locale).map((form) => `${key}_${form}`))
      .filter((path) => !paths.has(path));
    assert.deepEqual([...new Set(missingPaths)], []);
  });

  test(`the permission texts in ${language} need no escaping, since Expo writes them as they are`, () => {
    assert.doesNotMatch(Object.values(texts.native.permissions).join(), /["\\\n]/);
  });
}
