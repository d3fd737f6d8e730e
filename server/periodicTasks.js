import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { warnOfExpiringDocuments } from './features/documents/expiry.js';
import { matchDueTrips } from './features/matching/matching.js';
import { expireOffers } from './features/offers/closing.js';
import { anonymizeDeletedDrivers } from './features/privacy/deletion.js';
import { deleteExpiredData } from './features/privacy/retention.js';
import { endSilentShifts, endUnlicensedShifts } from './features/shifts/forcedOffline.js';
import { sendDueWebhooks } from './infrastructure/webhooks/webhookQueue.js';

export const periodicTasks = [
  { run: expireOffers, intervalMs: 0 },
  { run: matchDueTrips, intervalMs: 0 },
  { run: sendDueWebhooks, intervalMs: 0 },
  { run: endSilentShifts, intervalMs: 30 * SECOND_MS },
  { run: endUnlicensedShifts, intervalMs: MINUTE_MS },
  { run: anonymizeDeletedDrivers, intervalMs: MINUTE_MS },
  { run: warnOfExpiringDocuments, intervalMs: 10 * MINUTE_MS },
  { run: deleteExpiredData, intervalMs: HOUR_MS },
];
