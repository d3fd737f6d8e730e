import { addMs, MINUTE_MS } from '@flagfall/rules/time.js';
import { runInBatches } from '../../infrastructure/tasks/batches.js';
import { notifyDriver } from '../notifications/notifications.js';
import { lockIdleDriversWithInvalidDocuments, lockSilentDrivers } from './queries.js';
import { closeShift } from './shifts.js';

const MAX_SILENCE_MS = 10 * MINUTE_MS;

export function endSilentShifts(context) {
  const lockBatch = (tx) => lockSilentDrivers(tx.db, addMs(tx.now, -MAX_SILENCE_MS));
  return runInBatches(context, lockBatch, async (tx, { id, lastContactAt }) => {
    await closeShift(tx, id, { endedAt: lastContactAt, keepsAcceptingPings: true });
    await notifyDriver(tx, id, {
      kind: 'trip_update',
      title: 'You’re offline',
      body: 'We didn’t hear from your phone for 10 minutes. Go online when you’re ready.',
    });
  });
}

export function endUnlicensedShifts(context) {
  const lockBatch = (tx) => lockIdleDriversWithInvalidDocuments(tx.db, tx.now);
  return runInBatches(context, lockBatch, async (tx, { id }) => {
    await closeShift(tx, id);
    await notifyDriver(tx, id, {
      kind: 'document',
      title: 'You’re offline',
      body: 'One of your documents is no longer valid. Upload a new one to keep driving.',
    });
  });
}
