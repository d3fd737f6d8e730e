import { isDocumentTypeValid } from '@flagfall/rules/documents.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { getLatestDocuments } from './documents.js';

const LOCATION_BLOCKERS = {
  denied: () => t('home.blockers.locationPermission'),
  undetermined: () => t('home.blockers.locationPermission'),
  servicesDisabled: () => t('home.blockers.locationServices'),
};

function describeInvalidDocuments(documents) {
  const replacements = getLatestDocuments(documents).filter(
    ({ type }) => !isDocumentTypeValid(documents, type),
  );
  if (replacements.length === 0) return null;
  return replacements.every(({ state }) => state === 'submitted')
    ? t('home.blockers.documentInReview')
    : t('home.blockers.invalidDocuments');
}

/**
 * Answers "can I get offers, and if not, why?". Returns a message or null for each cause, in order
 * of importance.
 */
export function describeOfferBlockers({
  driver,
  documents,
  isUpdateRequired,
  locationPermission,
  isGpsLost,
  isDisconnected,
}) {
  const isApproved = driver.status === 'approved';
  return {
    account: isApproved ? null : new Refusal('not_approved').message,
    documents: isApproved ? describeInvalidDocuments(documents) : null,
    update: isUpdateRequired ? new Refusal('update_required').message : null,
    location: LOCATION_BLOCKERS[locationPermission]?.() ?? null,
    connection: isDisconnected ? t('home.blockers.connection') : null,
    gps: isGpsLost ? t('home.blockers.gps') : null,
  };
}

/** Returns why the server would refuse a shift. Going online itself deals with the other causes. */
export function getShiftBlocker({ account, documents, update }) {
  return account ?? documents ?? update;
}
