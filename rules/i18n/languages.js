import en from './catalogues/en/index.js';
import es from './catalogues/es/index.js';
import pt from './catalogues/pt/index.js';

export const CATALOGUES = { en, es, pt };
export const DEFAULT_LANGUAGE = 'en';

/** Returns the language for the first of `languageTags`, such as "es-UY", that has a catalogue. */
export function matchLanguage(languageTags) {
  const candidates = languageTags.flatMap((tag) => [tag, tag.split(/[-_]/)[0].toLowerCase()]);
  return candidates.find((language) => Object.hasOwn(CATALOGUES, language)) ?? DEFAULT_LANGUAGE;
}
