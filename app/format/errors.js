import { t } from '@flagfall/rules/i18n/translate.js';
import { Refusal } from '@flagfall/rules/refusals.js';

/** Only a Refusal's messages are written for the driver. A field's message is the most specific. */
export function getErrorMessage(error) {
  if (!(error instanceof Refusal)) return t('common.unexpectedError');
  return Object.values(error.details.fields ?? {})[0] ?? error.message;
}
