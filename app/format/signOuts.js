import { t } from '@flagfall/rules/i18n/translate.js';

const MESSAGES_BY_REASON = {
  another_phone: () => t('refusals.signedOut'),
  deletion: () => t('refusals.signedOutByDeletion'),
  own_deletion: () => t('alerts.signOut.deletionRequested'),
};

/** `reason` is the runtime's `signOutReason`, which a newer server may extend. */
export function describeSignOut(reason) {
  return MESSAGES_BY_REASON[reason]?.() ?? t('refusals.signedOutByDriver');
}
