import { requireFound } from '@flagfall/rules/refusals.js';
import { addMs, DAY_MS } from '@flagfall/rules/time.js';
import { runInBatches } from '../../infrastructure/tasks/batches.js';
import {
  deletePersonalWebhooks,
  queueWebhook,
} from '../../infrastructure/webhooks/webhookQueue.js';
import { lockDriver } from '../drivers/queries.js';
import { endSession } from '../sessions/sessions.js';
import { closeShift } from '../shifts/shifts.js';
import { erasePersonalData, lockDriversToAnonymize, markDeletionRequested } from './queries.js';

const GRACE_PERIOD_MS = 30 * DAY_MS;

/** A repeated request changes nothing, so the grace period runs from the first. */
export function requestDeletion(context, driverId) {
  return context.runTransaction(async (tx) => {
    const storedDriver = requireFound(await lockDriver(tx.db, driverId));
    if (storedDriver.status === 'deletion_requested') return storedDriver;
    await closeShift(tx, driverId);
    await endSession(tx, driverId, 'deletion');
    const driver = await markDeletionRequested(tx.db, driverId, tx.now);
    await queueWebhook(tx, 'driver.deletion_requested', { driverId, balance: driver.balance });
    return driver;
  });
}

export function anonymizeDeletedDrivers(context) {
  const lockBatch = (tx) => lockDriversToAnonymize(tx.db, addMs(tx.now, -GRACE_PERIOD_MS));
  return runInBatches(context, lockBatch, async (tx, driver) => {
    await deletePersonalWebhooks(tx.db, driver.id);
    await erasePersonalData(tx.db, driver.id, tx.now);
    // pg-boss requeues a failed job as a new row, which a concurrent delete does not see.
    await deletePersonalWebhooks(tx.db, driver.id);
  });
}
