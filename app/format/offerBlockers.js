import { isDocumentTypeValid } from '@flagfall/rules/documents.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { getLatestDocuments } from './documents.js';

const LOCATION_BLOCKERS = {
  denied: 'No offers until you allow location',
  undetermined: 'No offers until you allow location',
  servicesDisabled: 'No offers until you switch Location on',
};

function describeInvalidDocuments(documents) {
  const replacements = getLatestDocuments(documents).filter(
    ({ type }) => !isDocumentTypeValid(documents, type),
  );
  if (replacements.length === 0) return null;
  return replacements.every(({ state }) => state === 'submitted')
    ? 'Offers resume once your new document is approved'
    : 'No offers until your documents are valid';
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
    location: LOCATION_BLOCKERS[locationPermission] ?? null,
    connection: isDisconnected ? 'Offers resume when you reconnect' : null,
    gps: isGpsLost ? 'No offers until GPS is back' : null,
  };
}

/** Returns why the server would refuse a shift. Going online itself deals with the other causes. */
export function getShiftBlocker({ account, documents, update }) {
  return account ?? documents ?? update;
}
