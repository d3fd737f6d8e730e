import { DOCUMENT_NAMES, EXPIRY_WARNING_DAYS } from '@flagfall/rules/documents.js';
import { publishEvent } from '../../infrastructure/events/events.js';
import { runInBatches } from '../../infrastructure/tasks/batches.js';
import { notifyDriver } from '../notifications/notifications.js';
import { lockDocumentsToWarnOf, updateWarnedDays } from './queries.js';

// Ascending, so that a document past several thresholds is warned about once. -1 means expired.
const THRESHOLDS_DAYS = [-1, ...EXPIRY_WARNING_DAYS].sort((first, second) => first - second);

function describeExpiry(daysUntilExpiry) {
  if (daysUntilExpiry < 0) return 'has expired';
  if (daysUntilExpiry === 0) return 'expires today';
  return daysUntilExpiry === 1 ? 'expires tomorrow' : `expires in ${daysUntilExpiry} days`;
}

async function warnOfExpiry(tx, document) {
  const thresholdDays = THRESHOLDS_DAYS.find((days) => document.daysUntilExpiry <= days);
  await updateWarnedDays(tx.db, document.id, thresholdDays);
  await notifyDriver(tx, document.driverId, {
    kind: 'document',
    refId: document.id,
    title: `${DOCUMENT_NAMES[document.type]} ${describeExpiry(document.daysUntilExpiry)}`,
    body: document.hasRenewal
      ? 'We’re reviewing your new one.'
      : 'Upload the new one to keep driving.',
  });
  await publishEvent(tx, document.driverId, 'state.changed');
}

export async function warnOfExpiringDocuments(context) {
  for (const thresholdDays of THRESHOLDS_DAYS) {
    const lockBatch = ({ db, now }, excludedIds) =>
      lockDocumentsToWarnOf(db, { thresholdDays, now, excludedIds });
    await runInBatches(context, lockBatch, warnOfExpiry);
  }
}
