import { createInstance } from 'i18next';
import { CATALOGUES, DEFAULT_LANGUAGE } from './languages.js';

const i18next = createInstance();
i18next.init({
  resources: {},
  fallbackLng: CATALOGUES[DEFAULT_LANGUAGE].locale,
  // Texts are plain. Code that writes one into HTML escapes it there.
  interpolation: { escapeValue: false },
});

let currentLanguage = DEFAULT_LANGUAGE;
// i18next resolves a key anew on every call, and most texts take no values.
const constantTexts = new Map();

/** Merges `texts` into those of `language`, also within an area that it already has. */
export function addTexts(language, texts) {
  i18next.addResourceBundle(CATALOGUES[language].locale, 'translation', texts, true);
  constantTexts.clear();
}

export function addCatalogue(language, catalogue) {
  CATALOGUES[language] = catalogue;
  addTexts(language, catalogue.texts);
}

for (const [language, catalogue] of Object.entries(CATALOGUES)) addCatalogue(language, catalogue);

export function getLanguage() {
  return currentLanguage;
}

export function getCatalogue() {
  return CATALOGUES[currentLanguage];
}

/** For the app, which has one user. A language without a catalogue selects the default. */
export function setLanguage(language) {
  currentLanguage = Object.hasOwn(CATALOGUES, language) ? language : DEFAULT_LANGUAGE;
}

/** Returns the result of `render`, which must be synchronous, with texts and formats in `language`. */
export function renderInLanguage(language, render) {
  const previousLanguage = currentLanguage;
  setLanguage(language);
  try {
    return render();
  } finally {
    currentLanguage = previousLanguage;
  }
}

function renderText(key, values) {
  // `replace` keeps a value named like an option, such as `context`, from acting as one.
  return i18next.t(key, { lng: getCatalogue().locale, count: values.count, replace: values });
}

/** Returns the text of `key` in the current language. `values.count` selects a plural form. */
export function t(key, values) {
  if (values) return renderText(key, values);
  const cacheKey = `${currentLanguage}/${key}`;
  if (!constantTexts.has(cacheKey)) constantTexts.set(cacheKey, renderText(key, {}));
  return constantTexts.get(cacheKey);
}
