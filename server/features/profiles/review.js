import { DOCUMENT_TYPES } from '@flagfall/rules/documents.js';
import { Refusal, requireFound } from '@flagfall/rules/refusals.js';
import { publishEvent } from '../../infrastructure/events/events.js';
import { listDocuments } from '../documents/queries.js';
import { lockDriver, updateDriverStatus } from '../drivers/queries.js';
import { notifyDriver } from '../notifications/notifications.js';
import { closeShift } from '../shifts/shifts.js';
import { endTripForRestrictedDriver } from '../trips/dispatchActions.js';
import { lockActiveTrip } from '../trips/queries.js';

async function requireApprovedDocuments(tx, driverId) {
  const documents = await listDocuments(tx.db, driverId, tx.now);
  const approvedCount = documents.filter(({ state }) => state === 'approved').length;
  if (approvedCount < DOCUMENT_TYPES.length) throw new Refusal('documents_not_approved');
}

async function stopDriverWork(tx, driverId) {
  const trip = await lockActiveTrip(tx.db, driverId);
  if (trip) await endTripForRestrictedDriver(tx, trip);
  await closeShift(tx, driverId, { keepsAcceptingPings: Boolean(trip) });
}

export function setDriverStatus(context, driverId, { status, reason }) {
  return context.runTransaction(async (tx) => {
    // Locks the trip first, to keep the lock order.
    await lockActiveTrip(tx.db, driverId);
    const driver = requireFound(await lockDriver(tx.db, driverId));
    if (driver.status === 'deletion_requested') throw new Refusal('account_deleted');

    if (status === 'approved') await requireApprovedDocuments(tx, driverId);
    else if (driver.onlineState !== 'offline') await stopDriverWork(tx, driverId);

    if (status !== driver.status) {
      const values = { status, reason };
      await notifyDriver(tx, driverId, { kind: 'document', template: 'statusChanged', values });
    }
    publishEvent(tx, driverId, 'state.changed');
    return updateDriverStatus(tx.db, driverId, status, reason);
  });
}
