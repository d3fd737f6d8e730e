import { isTripActive } from '@flagfall/rules/stages.js';
import { createOutboxSender } from './outboxSender.js';

const PIN_REFUSAL_CODES = ['wrong_pin', 'pin_locked'];

/** Queues actions, and applies the server's answers to the outbox and the driver's state. */
export function createActionQueue(session) {
  const { outbox, driverState, events, showNotice, refreshState } = session;

  function removeSentPings() {
    const { trip } = driverState.getSnapshot();
    return outbox.removeSentPings({ exceptTripId: isTripActive(trip) ? trip.id : null });
  }

  async function applyResponse(entry, { trip, shift }) {
    // The snapshot is saved first, so that a crash in between cannot undo the action on screen.
    await (trip
      ? driverState.receiveTrip(trip)
      : driverState.updateSnapshot({ shift: shift?.endedAt ? null : shift }));
    await outbox.removeEntries((other) => other === entry);
  }

  async function applyRefusal(entry, refusal) {
    const isAwaitedByDriver = entry.action.body.actionId === driverState.getUnverifiedActionId();
    if (PIN_REFUSAL_CODES.includes(refusal.code) && !isAwaitedByDriver) {
      // The meter is already running, so the start keeps its time and waits for the right PIN.
      await outbox.updateEntry(entry, { isPinRefused: true });
    } else {
      if (!isAwaitedByDriver) showNotice(refusal.message);
      await outbox.removeEntries((other) => other === entry);
    }
    await refreshState();
  }

  const { flushOutbox } = createOutboxSender(session, {
    async onActionSettled(entry, { response, refusal }) {
      await (refusal ? applyRefusal(entry, refusal) : applyResponse(entry, response));
      driverState.publish();
      events.emit('actionSettled', { actionId: entry.action.body.actionId, refusal });
      await removeSentPings();
    },

    async onPingsSettled({ response, refusal }) {
      await removeSentPings();
      const isOffline = refusal || response.onlineState === 'offline';
      if (isOffline && driverState.getSnapshot().shift) refreshState();
    },
  });

  /** A refused start is obsolete once its trip has moved on without it. */
  async function releaseHeldActions() {
    const { trip } = driverState.getSnapshot();
    const isAwaitingPin = (entry) => entry.action.tripId === trip?.id && trip.status === 'arrived';
    await outbox.removeEntries((entry) => entry.isPinRefused && !isAwaitingPin(entry));
    driverState.publish();
    flushOutbox();
  }

  events.on('connected', flushOutbox);
  events.on('refreshed', releaseHeldActions);

  return {
    flushOutbox,

    /** Saves {type, tripId, body}, shows its effect, and sends it in the background. */
    async queueAction(action) {
      const isSaved = await outbox.addAction(action);
      if (!isSaved)
        showNotice('Your phone’s storage is full. Keep Flagfall open until it has synced.');
      driverState.publish();
      flushOutbox();
    },
  };
}
