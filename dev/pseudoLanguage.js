import { CATALOGUES } from '@flagfall/rules/i18n/languages.js';

export const PSEUDO_LANGUAGE = 'en-XA';

const ASCII_LETTERS = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ACCENTED_LETTERS = 'áƀçđéƒğħíĵķłɱñóþɋřšţúṽŵẋýžÁƁÇĐÉƑĞĦÍĴĶŁṀÑÓÞɊŘŠŢÚṼŴẊÝŽ';
const PLACEHOLDER_OR_LETTER_PATTERN = /\{\{.*?\}\}|[a-z]/gi;

export function accentTexts(texts) {
  if (typeof texts === 'string') {
    return texts.replace(
      PLACEHOLDER_OR_LETTER_PATTERN,
      (match) => ACCENTED_LETTERS[ASCII_LETTERS.indexOf(match)] ?? match,
    );
  }
  return Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, accentTexts(text)]));
}

/** English with every letter accented, so that a word in plain letters is one that skipped `t`. */
export function createPseudoCatalogue() {
  const { en } = CATALOGUES;
  return {
    ...en,
    name: accentTexts(en.name),
    locale: PSEUDO_LANGUAGE,
    texts: accentTexts(en.texts),
  };
}
