import { renderInLanguage } from '@flagfall/rules/i18n/translate.js';
import { ACCOUNT_TEMPLATES } from './accountTemplates.js';
import { DOCUMENT_TEMPLATES } from './documentTemplates.js';
import { MONEY_TEMPLATES } from './moneyTemplates.js';
import { TRIP_TEMPLATES } from './tripTemplates.js';

// Each template maps its values to {title, body}. Stored rows refer to the names of both, so neither
// may change once released. An amount is in minor units, beside its `currency`.
const TEMPLATES = {
  ...ACCOUNT_TEMPLATES,
  ...DOCUMENT_TEMPLATES,
  ...MONEY_TEMPLATES,
  ...TRIP_TEMPLATES,
};

export function renderTemplate(template, values, language) {
  return renderInLanguage(language, () => TEMPLATES[template](values));
}

/** A row without a known template, as from version 1.0.0, keeps its stored English. */
export function translateNotification({ template, templateValues, ...notification }, language) {
  if (!Object.hasOwn(TEMPLATES, template)) return notification;
  return { ...notification, ...renderTemplate(template, templateValues, language) };
}
