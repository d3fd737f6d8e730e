import { Refusal } from '@flagfall/rules/refusals.js';
import { queueWebhook } from '../../infrastructure/webhooks/webhookQueue.js';
import { lockDriver, updateDriverStatus } from '../drivers/queries.js';
import { closeShift } from '../shifts/shifts.js';

const EDITABLE_STATUSES = ['pending_review', 'approved', 'rejected'];

/** Checks the status under the lock, so that an edit cannot overwrite a concurrent suspension. */
export async function lockEditableDriver(tx, driverId) {
  const driver = await lockDriver(tx.db, driverId);
  if (!EDITABLE_STATUSES.includes(driver.status)) throw new Refusal('account_restricted');
  return driver;
}

export async function submitForReview(tx, { id: driverId, city }) {
  await closeShift(tx, driverId);
  await queueWebhook(tx, 'driver.applied', { driverId, city });
  return updateDriverStatus(tx.db, driverId, 'pending_review');
}

export function resubmitApplication(context, driverId) {
  return context.runTransaction(async (tx) => {
    const driver = await lockEditableDriver(tx, driverId);
    return driver.status === 'rejected' ? submitForReview(tx, driver) : driver;
  });
}
