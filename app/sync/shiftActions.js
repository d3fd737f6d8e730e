import { Refusal } from '@flagfall/rules/refusals.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { toIsoString } from '@flagfall/rules/time.js';

export function createShiftActions(
  { api, store, clock },
  { driverState, refreshState, actionQueue },
) {
  async function queueShiftAction(type, fields) {
    const { shift } = store.getState();
    if (shift) await actionQueue.queueAction({ type, body: { shiftId: shift.id, ...fields } });
  }

  return {
    /** Needs a connection, unlike going offline. */
    async goOnline() {
      // A queued end of the previous shift must reach the server first.
      await actionQueue.flushOutbox();
      if (store.getState().queuedActionCount > 0) throw new Refusal('no_connection');
      try {
        const { shift } = await api.post('/shifts');
        await driverState.updateSnapshot({ shift });
      } finally {
        // Verifies the clock, and finds a shift that started although its response was lost.
        refreshState();
      }
    },

    async goOffline() {
      if (isTripActive(store.getState().trip)) throw new Refusal('trip_active');
      await queueShiftAction('end', { at: toIsoString(clock.now()) });
    },

    setLastRide: (isLastRide) => queueShiftAction('last-ride', { isLastRide }),
  };
}
