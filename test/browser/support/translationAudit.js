import { PSEUDO_LANGUAGE } from '@flagfall/dev/pseudoLanguage.js';
import { getStreetData } from '@flagfall/dev/streets/streetData.js';
import { expect } from '@playwright/test';
import { waitForScreen } from './screenAudit.js';

const INVARIANT_WORDS = 'Flagfall Google Maps Apple Waze OpenStreetMap contributors km min jpg';
const LANGUAGE_NAMES = 'English Español Português';
// The pseudo-language formats dates as English does.
const DATE_WORDS = `Mon Tue Wed Thu Fri Sat Sun Monday Tuesday Wednesday Thursday Friday Saturday
  Sunday Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec January February March April June July
  August September October November December`;
const NAMES_QUERY = `
  select name as text from cities
  union select concat_ws(' ', full_name, email) from drivers
  union select concat_ws(' ', make, model, colour) from vehicles
  union select concat_ws(' ', passenger_name, pickup_address, drop_address) from trips`;
const TYPED_SENTENCES_QUERY = `
  select status_reason as text from drivers
  union select reject_reason from documents
  union select body from messages
  union select note from earning_entries`;

/** Runs in the page. Returns what it shows, and what it tells a screen reader. */
function listPageTexts() {
  const texts = [...document.querySelectorAll('[dir=auto]')].map((node) => node.textContent);
  const attributes = ['aria-label', 'aria-valuetext', 'placeholder', 'alt'].flatMap((name) =>
    [...document.querySelectorAll(`[${name}]`)].map((node) => node.getAttribute(name)),
  );
  return [...new Set([...texts, ...attributes])];
}

/** Skips single letters and words in capitals, which are units, initials, plates and currencies. */
function listPlainWords(text) {
  return (text.match(/\p{L}{2,}/gu) ?? []).filter((word) => /[a-z]/.test(word));
}

/** Returns a function that fails if a screen in the pseudo-language has a plain word that is not data. */
export function createTranslationAuditor({ page, stack }) {
  const streetNames = getStreetData().streets.map(({ name }) => name);

  async function queryTexts(query) {
    const { rows } = await stack.server.context.db.query(query);
    return rows.map(({ text }) => text).filter(Boolean);
  }

  return async function auditScreen(name) {
    await waitForScreen(page, PSEUDO_LANGUAGE);
    const names = [...streetNames, ...(await queryTexts(NAMES_QUERY))];
    const allowedWords = new Set(
      listPlainWords([INVARIANT_WORDS, LANGUAGE_NAMES, DATE_WORDS, ...names].join(' ')),
    );
    const typedSentences = await queryTexts(TYPED_SENTENCES_QUERY);
    const untranslatedTexts = (await page.evaluate(listPageTexts))
      .map((text) => typedSentences.reduce((rest, sentence) => rest.replace(sentence, ''), text))
      .filter((text) => listPlainWords(text).some((word) => !allowedWords.has(word)));
    expect.soft(untranslatedTexts, name).toEqual([]);
  };
}
