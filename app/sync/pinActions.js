import { t } from '@flagfall/rules/i18n/translate.js';
import { describeAction } from '@flagfall/rules/tripActions.js';
import { showReportNotice } from './notices.js';

const PIN_RESPONSE_TIMEOUT_MS = 4000;

function isReplacedByAbandon(action) {
  const { startsMeter, stopsMeter } = describeAction(action);
  return startsMeter || stopsMeter;
}

/** The trip actions that carry the passenger's PIN, or follow its refusal. */
export function createPinActions(
  { store, events, platform, showNotice },
  { outbox, actionQueue, tracking, queueTripAction },
) {
  /** Resolves to the action's refusal, or to undefined on success or if no answer comes in time. */
  function waitForActionResult(actionId) {
    if (store.getState().connection !== 'connected') return undefined;
    return new Promise((resolve) => {
      const timer = setTimeout(() => onSettled({ actionId }), PIN_RESPONSE_TIMEOUT_MS);
      function onSettled(result) {
        if (result.actionId !== actionId) return;
        clearTimeout(timer);
        events.off('actionSettled', onSettled);
        resolve(result.refusal);
      }
      events.on('actionSettled', onSettled);
    });
  }

  /** Rejects with the refusal of the PIN in `pinState`. After a timeout the meter runs on it. */
  async function waitForPinCheck(actionId, pinState) {
    const refusal = await waitForActionResult(actionId);
    if (refusal) throw refusal;
    const unansweredEntry = outbox.findEntryByPinState(pinState);
    if (unansweredEntry) await outbox.updateEntry(unansweredEntry, { pinState: null });
    actionQueue.flushOutbox();
  }

  /** Rejects if the server refuses the PIN promptly. Otherwise the meter starts. */
  async function startMeter(type, fields) {
    if (outbox.findEntryByPinState('checking')) return;
    const actionId = platform.createId();
    const isQueued = await queueTripAction(type, { actionId, ...fields }, 'checking');
    if (isQueued) await waitForPinCheck(actionId, 'checking');
  }

  return {
    startTrip: (pin) => startMeter('start', { pin }),

    startTripHere: (pin) => startMeter('start-here', { pin, ...tracking.getGoodPosition() }),

    /** Resends a refused start with a new PIN and its original time. */
    async correctPin(pin) {
      const entry = outbox.findEntryByPinState('refused');
      if (!entry) return;
      const body = { ...entry.action.body, actionId: platform.createId(), pin };
      await outbox.updateEntry(entry, {
        action: { ...entry.action, body },
        pinState: 'rechecking',
      });
      actionQueue.flushOutbox();
      await waitForPinCheck(body.actionId, 'rechecking');
    },

    /** Replaces a refused start and the trip's completion with an `abandon`. */
    async abandonTrip() {
      const startEntry = outbox.findEntryByPinState('refused');
      if (!startEntry) return;
      const { tripId } = startEntry.action;
      const replacedEntries = outbox
        .listActionEntries()
        .filter(({ action }) => action.tripId === tripId && isReplacedByAbandon(action));
      const completion = replacedEntries.find(({ action }) => describeAction(action).stopsMeter);
      const action = actionQueue.createTripAction(
        'abandon',
        tripId,
        completion && { ...completion.action.body, actionId: platform.createId() },
      );
      // The server meters the trip on receiving it, so it must follow the trip's pings.
      await Promise.all([
        completion ? outbox.updateEntry(completion, { action }) : outbox.addAction(action),
        outbox.removeEntries((entry) => entry !== completion && replacedEntries.includes(entry)),
      ]);
      showReportNotice({ store, showNotice }, t('alerts.trip.sentForReview'));
      actionQueue.flushOutbox();
    },
  };
}
