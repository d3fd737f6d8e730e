import { requireFound } from '@flagfall/rules/refusals.js';
import { addMs, DAY_MS } from '@flagfall/rules/time.js';
import { runForEachRow } from '../../infrastructure/tasks/batches.js';
import {
  deletePersonalWebhooks,
  queueWebhook,
} from '../../infrastructure/webhooks/webhookQueue.js';
import { lockDriver } from '../drivers/queries.js';
import { endSession } from '../sessions/sessions.js';
import { closeShift } from '../shifts/shifts.js';
import { eraseDriverHistory, eraseDriverRecords } from './erasure.js';
import { listDriversToAnonymize, markDeletionRequested } from './queries.js';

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

/** Every step can be repeated, so an erasure that is interrupted goes on at the next run. */
async function anonymizeDriver(context, { id: driverId }) {
  await eraseDriverHistory(context, driverId);
  await context.runTransaction(async (tx) => {
    if ((await lockDriver(tx.db, driverId)).anonymizedAt) return;
    await deletePersonalWebhooks(tx.db, driverId);
    await eraseDriverRecords(tx, driverId);
    // pg-boss requeues a failed job as a new row, which a concurrent delete does not see.
    await deletePersonalWebhooks(tx.db, driverId);
  });
}

export async function anonymizeDeletedDrivers(context) {
  const graceCutoff = addMs(context.clock.now(), -GRACE_PERIOD_MS);
  await runForEachRow(
    context,
    await listDriversToAnonymize(context.db, graceCutoff),
    anonymizeDriver,
  );
}
