import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { warnOfExpiringDocuments } from '../documents/expiry.js';
import { expireOffers } from '../offers/closing.js';
import { matchDueTrips } from '../offers/matching.js';
import { anonymizeDeletedDrivers } from '../privacy/deletion.js';
import { deleteExpiredData } from '../privacy/retention.js';
import { endSilentShifts, endUnlicensedShifts } from '../shifts/forcedOffline.js';
import { sendDueWebhooks } from '../webhooks/webhookQueue.js';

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
