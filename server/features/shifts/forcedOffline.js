import { addMs, MINUTE_MS } from '@flagfall/rules/time.js';
import { runInBatches } from '../../infrastructure/tasks/batches.js';
import { notifyDriver } from '../notifications/notifications.js';
import { lockIdleDriversWithInvalidDocuments, lockSilentDrivers } from './queries.js';
import { closeShift } from './shifts.js';

const MAX_SILENCE_MS = 10 * MINUTE_MS;

async function lockSilentBatch({ db, now, uptime }, excludedIds) {
  const drivers = await lockSilentDrivers(db, addMs(now, -MAX_SILENCE_MS), excludedIds);
  uptime.recordCheck();
  // No ping could be stored during an outage of the server or its database.
  return uptime.getDurationMs() < MAX_SILENCE_MS ? [] : drivers;
}

async function endSilentShift(tx, { id, lastContactAt }) {
  await closeShift(tx, id, { endedAt: lastContactAt, keepsAcceptingPings: true });
  await notifyDriver(tx, id, { kind: 'trip_update', template: 'offlineForSilence' });
}

export function endSilentShifts(context) {
  return runInBatches(context, lockSilentBatch, endSilentShift);
}

async function endUnlicensedShift(tx, { id }) {
  await closeShift(tx, id);
  await notifyDriver(tx, id, { kind: 'document', template: 'offlineForDocument' });
}

export function endUnlicensedShifts(context) {
  const lockBatch = (tx, excludedIds) =>
    lockIdleDriversWithInvalidDocuments(tx.db, tx.now, excludedIds);
  return runInBatches(context, lockBatch, endUnlicensedShift);
}
