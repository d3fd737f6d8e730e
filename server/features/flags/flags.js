import { renderInLanguage } from '@flagfall/rules/i18n/translate.js';
import { Refusal, requireFound } from '@flagfall/rules/refusals.js';
import { queueWebhook } from '../../infrastructure/webhooks/webhookQueue.js';
import { notifyDriver } from '../notifications/notifications.js';
import {
  answerOpenFlag,
  insertFlag,
  listTripFlags,
  lockFlagWithDriver,
  updateFlagAnswer,
} from './queries.js';
import { ANSWER_TEMPLATES, FLAG_NOTES } from './reasons.js';

function createNote(reason, { typedNote, values = {} } = {}) {
  if (typedNote || !FLAG_NOTES[reason]) return { note: typedNote };
  return { note: FLAG_NOTES[reason](values), noteValues: values };
}

/** `noteSource` is the driver's {typedNote}, or the {values} of the reason's own note. */
export async function flagTrip(tx, { id: tripId, reference, driverId }, reason, noteSource) {
  const note = createNote(reason, noteSource);
  const flag = await insertFlag(tx.db, { tripId, reason, ...note, createdAt: tx.now });
  if (!flag) return;
  await queueWebhook(tx, 'trip.flagged', { flagId: flag.id, tripId, reference, driverId, reason });
}

/** Answers the trip's open flag of `reason`, if any, with a key of ANSWER_TEMPLATES. */
export function closeFlag({ db, now }, trip, reason, answerTemplate) {
  const answer = ANSWER_TEMPLATES[answerTemplate]();
  return answerOpenFlag(db, { tripId: trip.id, reason }, { answer, answerTemplate }, now);
}

function translateFlag(flag) {
  return {
    ...flag,
    note: flag.noteValues ? FLAG_NOTES[flag.reason](flag.noteValues) : flag.note,
    answer: flag.answerTemplate ? ANSWER_TEMPLATES[flag.answerTemplate]() : flag.answer,
  };
}

/** What the server wrote on the flags is in `language`, and what people typed stays as typed. */
export async function listTranslatedFlags(db, tripId, language) {
  const flags = await listTripFlags(db, tripId);
  return renderInLanguage(language, () => flags.map(translateFlag));
}

export function answerFlag(context, flagId, answer) {
  return context.runTransaction(async (tx) => {
    const flag = requireFound(await lockFlagWithDriver(tx.db, flagId));
    if (flag.answer === answer) return flag;
    if (flag.anonymizedAt) throw new Refusal('account_deleted');
    await notifyDriver(tx, flag.driverId, {
      kind: 'trip_update',
      refId: flag.tripId,
      template: 'tripReviewed',
      values: { answer },
    });
    return updateFlagAnswer(tx.db, flagId, answer, tx.now);
  });
}
