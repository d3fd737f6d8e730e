import { Refusal } from '@flagfall/rules/refusals.js';
import { NO_SHOW_REASON } from '@flagfall/rules/stages.js';
import { describeAction, findRefusalCode, isActionAllowed } from '@flagfall/rules/tripActions.js';

const PIN_RESPONSE_TIMEOUT_MS = 4000;

function isReplacedByAbandon(action) {
  const { startsMeter, stopsMeter } = describeAction(action);
  return startsMeter || stopsMeter;
}

export function createTripActions(
  { store, events, platform, showNotice },
  { outbox, driverState, refreshState, actionQueue, tracking },
) {
  let isQueueing = false;

  /** Queues an action on the current trip. A repeated tap is ignored, and returns false. */
  async function queueTripAction(type, fields, pinState) {
    const { trip } = store.getState();
    if (isQueueing || !trip || !isActionAllowed(trip, type)) return false;
    const action = actionQueue.createTripAction(type, trip.id, fields);
    // Without signal, an action that the server refuses later would take every later stage with it.
    const refusalCode = findRefusalCode(trip, { ...action.body, type });
    if (refusalCode) {
      showNotice(new Refusal(refusalCode).message);
      return false;
    }
    isQueueing = true;
    const { startsMeter, stopsMeter } = describeAction(action);
    // Both are appended in the same tick, so that no later ping can come between them.
    await Promise.all([
      (startsMeter || stopsMeter) && tracking.recordStagePing(action.body.at),
      actionQueue.queueAction(action, pinState),
    ]);
    isQueueing = false;
    return true;
  }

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

  async function dismissTrip() {
    const { trip } = store.getState();
    if (!trip) return;
    await driverState.updateSnapshot({ dismissedTripId: trip.id });
    // An earlier trip may still await its cash confirmation.
    refreshState();
  }

  return {
    dismissTrip,

    arriveAtPickup() {
      const { lat, lng } = store.getState().position;
      return queueTripAction('arrive', { lat, lng });
    },

    /** Rejects if the server refuses the PIN promptly. Otherwise the meter starts. */
    async startTrip(pin) {
      if (outbox.findEntryByPinState('checking')) return;
      const actionId = platform.createId();
      const isQueued = await queueTripAction('start', { actionId, pin }, 'checking');
      if (isQueued) await waitForPinCheck(actionId, 'checking');
    },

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
        completion && { at: completion.action.body.at },
      );
      // The server meters the trip on receiving it, so it must follow the trip's pings.
      await Promise.all([
        completion ? outbox.updateEntry(completion, { action }) : outbox.addAction(action),
        outbox.removeEntries((entry) => entry !== completion && replacedEntries.includes(entry)),
      ]);
      showNotice('Sent for review. Dispatch will answer in your inbox.', 'neutral');
      actionQueue.flushOutbox();
    },

    completeTrip: () => queueTripAction('complete'),

    async cancelTrip(reason) {
      if (!(await queueTripAction('cancel', { reason }))) return;
      const isNoShow = reason === NO_SHOW_REASON;
      showNotice(
        isNoShow ? 'No-show recorded. It doesn’t count against you.' : 'You cancelled the trip.',
        'neutral',
      );
      await dismissTrip();
    },

    confirmCash: () => queueTripAction('collect-cash'),

    confirmLatePayment(tripId) {
      return actionQueue.queueAction(actionQueue.createTripAction('collect-cash', tripId));
    },

    async reportUnpaid() {
      if (!(await queueTripAction('report-unpaid'))) return;
      showNotice('Reported as unpaid. Dispatch will answer in your inbox.', 'neutral');
      await dismissTrip();
    },

    reportProblem(tripId, note) {
      return actionQueue.queueAction(
        actionQueue.createTripAction('report-problem', tripId, { note }),
      );
    },
  };
}
