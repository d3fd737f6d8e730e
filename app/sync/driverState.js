import { isTripActive } from '@flagfall/rules/stages.js';
import { replaceEqualDeep } from '@tanstack/query-core';
import { projectQueuedActions } from './projection.js';

const STORAGE_KEY = 'cache/snapshot';

function pickNewerTrip(knownTrip, trip) {
  if (!knownTrip || !trip) return trip;
  return knownTrip.id === trip.id && knownTrip.version >= trip.version ? knownTrip : trip;
}

/**
 * Holds the last known server state, persists it for a start without signal, and publishes it to
 * the store with the outbox's actions applied. An ended trip stays in it after the driver has
 * dismissed it, so that a late event cannot bring the trip back.
 */
export async function loadDriverState({ storage, store, outbox, events, signal }) {
  let snapshot = (await storage.readValue(STORAGE_KEY)) ?? { trip: null, shift: null };
  let revision = 0;
  let unverifiedActionId = null;

  function publish() {
    const { dismissedTripId, meteredTripId, ...serverState } = snapshot;
    const entries = outbox
      .listActionEntries()
      .filter(({ action }) => !unverifiedActionId || action.body.actionId !== unverifiedActionId);
    const actions = entries.map((entry) => entry.action);
    const { trip, shift } = projectQueuedActions(snapshot, actions, outbox.getTrack);
    const isPinRefused = entries.some((entry) => entry.isPinRefused);
    const isDismissed = trip?.id === dismissedTripId && !isTripActive(trip) && !isPinRefused;
    const changes = {
      ...serverState,
      shift,
      trip: isDismissed ? null : trip,
      queuedActionCount: entries.length,
      isPinRefused,
    };
    // Keeps the identity of unchanged values, so that their subscribers do not re-render.
    store.setState((state) => replaceEqualDeep(state, { ...state, ...changes }));
  }

  async function updateSnapshot(changes) {
    if (signal.aborted) return;
    const previousTrip = snapshot.trip;
    snapshot = { ...snapshot, ...changes };
    snapshot.trip = pickNewerTrip(previousTrip, snapshot.trip);
    revision += 1;
    publish();
    if (snapshot.trip !== previousTrip && !isTripActive(snapshot.trip)) events.emit('dataChanged');
    await storage.cacheValue(STORAGE_KEY, snapshot);
  }

  publish();
  return {
    publish,
    updateSnapshot,
    getSnapshot: () => snapshot,
    /** Changes with every update, so that a reader can tell that its response is outdated. */
    getRevision: () => revision,

    /** Takes a trip from a response or an event. News of an older trip is not the current trip. */
    async receiveTrip(trip) {
      const knownTrip = snapshot.trip;
      const isNewTrip = isTripActive(trip) && !(knownTrip?.acceptedAt > trip.acceptedAt);
      if (trip.id === knownTrip?.id || isNewTrip) await updateSnapshot({ trip });
      else events.emit('dataChanged');
    },

    /** Keeps one action out of the projection while the driver waits for the server's verdict. */
    setUnverifiedActionId(actionId) {
      unverifiedActionId = actionId;
      publish();
    },
    getUnverifiedActionId: () => unverifiedActionId,
  };
}
