import { Refusal } from '@flagfall/rules/refusals.js';
import { findRefusalCode, isActionAllowed } from '@flagfall/rules/stages.js';

const PIN_RESPONSE_TIMEOUT_MS = 4000;
const ABANDONED_TYPES = ['start', 'complete', 'report-unpaid'];

export function createTripActions(session) {
  const { store, outbox, driverState, actionQueue, tracking, events, platform, showNotice } =
    session;
  let isQueueing = false;

  /** Queues an action on the current trip. A repeated tap is ignored, and returns false. */
  async function queueTripAction(type, fields) {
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
    const bindsMeter = type === 'start' || type === 'complete';
    // Both are appended in the same tick, so that no later ping can come between them.
    await Promise.all([
      bindsMeter && tracking.recordStagePing(action.body.at),
      actionQueue.queueAction(action),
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

  async function dismissTrip() {
    const { trip } = store.getState();
    if (!trip) return;
    await driverState.updateSnapshot({ dismissedTripId: trip.id });
    // An earlier trip may still await its cash confirmation.
    session.refreshState();
  }

  return {
    dismissTrip,

    arriveAtPickup() {
      const { lat, lng } = store.getState().position;
      return queueTripAction('arrive', { lat, lng });
    },

    /** Rejects if the server refuses the PIN promptly. Otherwise the meter starts. */
    async startTrip(pin) {
      if (driverState.getUnverifiedActionId()) return;
      const actionId = platform.createId();
      driverState.setUnverifiedActionId(actionId);
      const isQueued = await queueTripAction('start', { actionId, pin });
      const refusal = isQueued && (await waitForActionResult(actionId));
      driverState.setUnverifiedActionId(null);
      if (refusal) throw refusal;
    },

    /** Resends a refused start with a new PIN and its original time. */
    async correctPin(pin) {
      const entry = outbox.findRefusedStart();
      if (!entry) return;
      const body = { ...entry.action.body, actionId: platform.createId(), pin };
      driverState.setCorrectingPin(true);
      await outbox.updateEntry(entry, { action: { ...entry.action, body }, isPinRefused: false });
      actionQueue.flushOutbox();
      const refusal = await waitForActionResult(body.actionId);
      driverState.setCorrectingPin(false);
      if (refusal) throw refusal;
    },

    /** Replaces a refused start and the trip's completion with an `abandon`. */
    async abandonTrip() {
      const startEntry = outbox.findRefusedStart();
      if (!startEntry) return;
      const { tripId } = startEntry.action;
      const replacedEntries = outbox
        .listActionEntries()
        .filter(({ action }) => action.tripId === tripId && ABANDONED_TYPES.includes(action.type));
      const completion = replacedEntries.find(({ action }) => action.type === 'complete');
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
      driverState.publishState();
      showNotice('Sent for review. Dispatch will answer in your inbox.', 'neutral');
      actionQueue.flushOutbox();
    },

    completeTrip: () => queueTripAction('complete'),

    async cancelTrip(reason) {
      if (await queueTripAction('cancel', { reason })) await dismissTrip();
    },

    confirmCash: () => queueTripAction('collect-cash'),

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
