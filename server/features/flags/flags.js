import { Refusal, requireFound } from '@flagfall/rules/refusals.js';
import { queueWebhook } from '../../infrastructure/webhooks/webhookQueue.js';
import { notifyDriver } from '../notifications/notifications.js';
import { insertFlag, lockFlagWithDriver, updateFlagAnswer } from './queries.js';
import { FLAG_NOTES } from './reasons.js';

export async function flagTrip(
  tx,
  { id: tripId, reference, driverId },
  reason,
  note = FLAG_NOTES[reason],
) {
  const flag = await insertFlag(tx.db, { tripId, reason, note, createdAt: tx.now });
  if (!flag) return;
  await queueWebhook(tx, 'trip.flagged', { flagId: flag.id, tripId, reference, driverId, reason });
}

export function answerFlag(context, flagId, answer) {
  return context.runTransaction(async (tx) => {
    const flag = requireFound(await lockFlagWithDriver(tx.db, flagId));
    if (flag.answer === answer) return flag;
    if (flag.anonymizedAt) throw new Refusal('account_deleted');
    await notifyDriver(tx, flag.driverId, {
      kind: 'trip_update',
      refId: flag.tripId,
      title: 'Dispatch reviewed your trip',
      body: answer,
    });
    return updateFlagAnswer(tx.db, flagId, answer, tx.now);
  });
}
