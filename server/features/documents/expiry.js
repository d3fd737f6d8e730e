import { EXPIRY_WARNING_DAYS } from '@flagfall/rules/documents.js';
import { publishEvent } from '../../infrastructure/events/events.js';
import { runInBatches } from '../../infrastructure/tasks/batches.js';
import { notifyDriver } from '../notifications/notifications.js';
import { lockDocumentsToWarnOf, updateWarnedDays } from './queries.js';

// Ascending, so that a document past several thresholds is warned about once. -1 means expired.
const THRESHOLDS_DAYS = [-1, ...EXPIRY_WARNING_DAYS].sort((first, second) => first - second);

async function warnOfExpiry(tx, { id, driverId, type, daysUntilExpiry, hasRenewal }) {
  const thresholdDays = THRESHOLDS_DAYS.find((days) => daysUntilExpiry <= days);
  await updateWarnedDays(tx.db, id, thresholdDays);
  await notifyDriver(tx, driverId, {
    kind: 'document',
    refId: id,
    template: 'documentExpiry',
    values: { type, daysUntilExpiry, hasRenewal },
  });
  publishEvent(tx, driverId, 'state.changed');
}

export async function warnOfExpiringDocuments(context) {
  for (const thresholdDays of THRESHOLDS_DAYS) {
    const lockBatch = ({ db, now }, excludedIds) =>
      lockDocumentsToWarnOf(db, { thresholdDays, now, excludedIds });
    await runInBatches(context, lockBatch, warnOfExpiry);
  }
}
