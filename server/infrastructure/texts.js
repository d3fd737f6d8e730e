// Adds the texts that only the server uses. rules/ does not import them, so the app does not bundle them.
import { CATALOGUES } from '@flagfall/rules/i18n/languages.js';
import { addTexts } from '@flagfall/rules/i18n/translate.js';

export const SERVER_TEXTS = {};

for (const language of Object.keys(CATALOGUES)) {
  const module = await import(`@flagfall/rules/i18n/catalogues/${language}/server/index.js`);
  SERVER_TEXTS[language] = module.default;
  addTexts(language, module.default);
}
