import { isTripActive } from '@flagfall/rules/stages.js';
import { describeAction } from '@flagfall/rules/tripActions.js';
import { replaceEqualDeep } from '@tanstack/query-core';
import { projectQueuedActions } from './projection.js';
import { parseStoredSnapshot } from './storedSnapshot.js';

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
export async function loadDriverState({ storage, store, events, signal }, { outbox }) {
  let snapshot = parseStoredSnapshot(await storage.readValue(STORAGE_KEY));
  let revision = 0;

  function publishState() {
    const { dismissedTripId, ...serverState } = snapshot;
    const allEntries = outbox.listActionEntries();
    const pinState = allEntries.find((entry) => entry.pinState)?.pinState ?? null;
    const entries = allEntries.filter((entry) => entry.pinState !== 'checking');
    const actions = entries.map((entry) => entry.action);
    const { trip, shift } = projectQueuedActions(snapshot, actions, outbox.getTrack);
    const isDismissed = trip?.id === dismissedTripId && !isTripActive(trip) && !pinState;
    const changes = {
      ...serverState,
      shift,
      trip: isDismissed ? null : trip,
      track: isTripActive(trip) ? outbox.getTrack(trip.id) : [],
      queuedActions: actions,
      queuedActionCount: entries.length,
      hasUnsentTrip: actions.some((action) => describeAction(action).stopsMeter),
      pinState,
    };
    // Keeps the identity of unchanged values, so that their subscribers do not re-render.
    store.setState((state) => replaceEqualDeep(state, { ...state, ...changes }));
  }

  async function replaceSnapshot(newSnapshot) {
    if (signal.aborted) return;
    const previousTrip = snapshot.trip;
    snapshot = newSnapshot;
    revision += 1;
    publishState();
    if (snapshot.trip !== previousTrip && !isTripActive(snapshot.trip)) events.emit('dataChanged');
    // A trip can be reopened without signal only from this value, so it outranks idle pings.
    await storage.writeWithEviction(STORAGE_KEY, () => newSnapshot, outbox.takeEvictableKey);
  }

  function updateSnapshot({ trip = snapshot.trip, ...changes }) {
    if (trip?.status === 'completed') events.emit('completedTripReceived', trip);
    return replaceSnapshot({ ...snapshot, ...changes, trip: pickNewerTrip(snapshot.trip, trip) });
  }

  /** Takes a trip from a response or an event. An update of an older trip is not the current trip. */
  async function receiveTrip(trip) {
    const knownTrip = snapshot.trip;
    const isNewTrip = isTripActive(trip) && !(knownTrip?.acceptedAt > trip.acceptedAt);
    if (trip.id === knownTrip?.id || isNewTrip) return updateSnapshot({ trip });
    // A `GET /me` in flight may still hold this trip as active.
    revision += 1;
    events.emit('dataChanged');
  }

  outbox.subscribe(publishState);
  events.on('trip.updated', receiveTrip);
  publishState();
  return {
    receiveTrip,
    updateSnapshot,
    getSnapshot: () => snapshot,
    /** Changes with every update, so that a reader can tell that its response is outdated. */
    getRevision: () => revision,

    /** Stores the lock that a refusal reports, since signal may be lost before the next refresh. */
    async setPinLock(tripId, pinLockedUntil) {
      if (snapshot.trip?.id !== tripId) return;
      await replaceSnapshot({ ...snapshot, trip: { ...snapshot.trip, pinLockedUntil } });
    },
  };
}
