import { t } from '@flagfall/rules/i18n/translate.js';
import { Refusal } from '@flagfall/rules/refusals.js';

const MESSAGES_BY_REASON = {
  already_cancelled: () => t('refusals.alreadyCancelled'),
  already_paid: () => t('refusals.alreadyPaid'),
  already_completed: () => t('refusals.alreadyCompleted'),
};

/** `reason` is a key of MESSAGES_BY_REASON. */
export function createLateRefusal(code, reason) {
  return new Refusal(code, { reason, message: MESSAGES_BY_REASON[reason] });
}

/** Leaves out the message, so that a replay follows the language of its own request. */
export function serializeRefusal({ code, details }) {
  return { code, ...details };
}

/** A refusal that version 1.0.0 stored has its English `message` among the details. */
export function restoreRefusal({ code, ...details }) {
  return new Refusal(code, { message: MESSAGES_BY_REASON[details.reason], ...details });
}
