import { t } from '@flagfall/rules/i18n/translate.js';
import { describeAction } from '@flagfall/rules/tripActions.js';
import {
  getKey,
  hasUnsentPings,
  KEY_PREFIX,
  parseStoredEntry,
  storedEntrySchema,
  toStoredEntry,
} from './outboxEntries.js';

const MAX_PINGS_PER_ENTRY = 100;

/** Opens one driver's durable, ordered queue of actions and pings. */
export async function loadOutbox({ storage, showNotice }) {
  const { values, quarantinedCount } = await storage.readValues(
    KEY_PREFIX,
    storedEntrySchema.parse,
  );
  if (quarantinedCount > 0) showNotice(t('alerts.storage.damaged'));
  let entries = values
    .map(parseStoredEntry)
    .sort((first, second) => first.sequence - second.sequence);
  let lastSequence = entries.at(-1)?.sequence ?? 0;
  const pendingWrites = new Map();
  const unsavedEntries = new WeakSet();
  const listeners = [];
  const notifyListeners = () => listeners.forEach((listener) => listener());

  function appendEntry(content) {
    const entry = { ...content, sequence: ++lastSequence };
    entries.push(entry);
    return entry;
  }

  function getTrack(tripId) {
    return entries.flatMap((entry) => (entry.pings && entry.tripId === tripId ? entry.pings : []));
  }

  async function removeEntries(shouldRemove) {
    const removedEntries = entries.filter(shouldRemove);
    if (removedEntries.length === 0) return;
    entries = entries.filter((entry) => !removedEntries.includes(entry));
    notifyListeners();
    // An entry that survives a failed removal is sent again, which the server ignores.
    await Promise.allSettled(removedEntries.map((entry) => storage.removeValue(getKey(entry))));
  }

  const removeEntry = (entry) => removeEntries((other) => other === entry);

  /** Drops the oldest entry of idle pings from memory, and returns its key. */
  function takeEvictableKey(exceptEntry) {
    const idleEntry = entries.find(
      (entry) => entry !== exceptEntry && entry.pings && !entry.tripId,
    );
    entries = entries.filter((entry) => entry !== idleEntry);
    return idleEntry && getKey(idleEntry);
  }

  async function saveEntry(entry) {
    unsavedEntries.add(entry);
    const pendingWrite = storage.writeWithEviction(
      getKey(entry),
      // The first queued write stores every change so far, so a batch of pings is written once.
      () => (entries.includes(entry) && unsavedEntries.delete(entry) ? toStoredEntry(entry) : null),
      () => takeEvictableKey(entry),
    );
    pendingWrites.set(entry, pendingWrite);
    const isSaved = await pendingWrite;
    if (!isSaved) unsavedEntries.add(entry);
    if (pendingWrites.get(entry) !== pendingWrite) return;
    pendingWrites.delete(entry);
    notifyListeners();
  }

  /** Also retries the entries that a full disk has left in memory only. */
  async function saveNewContent(entry) {
    const entriesToSave = entries.filter((other) => other === entry || unsavedEntries.has(other));
    await Promise.all(entriesToSave.map(saveEntry));
    return !unsavedEntries.has(entry);
  }

  return {
    removeEntries,
    removeEntry,
    takeEvictableKey,

    /** Calls `listener` after an entry has been saved or removed. */
    subscribe: (listener) => listeners.push(listener),

    /** Resolves to false if the action is queued in memory only. */
    addAction: (action, pinState) => saveNewContent(appendEntry({ action, pinState })),

    /** `tripId` is null for an idle ping. */
    addPing(ping, tripId) {
      const lastEntry = entries.at(-1);
      const hasRoom = lastEntry?.pings?.length < MAX_PINGS_PER_ENTRY && lastEntry.tripId === tripId;
      const entry = hasRoom ? lastEntry : appendEntry({ tripId, pings: [], sentCount: 0 });
      entry.pings.push(ping);
      return saveNewContent(entry);
    },

    /** Adds to the track those of the server's `pings` that it lacks. */
    async addSentPings(pings, tripId) {
      const knownTimes = new Set(getTrack(tripId).map((ping) => ping.recordedAt));
      const newPings = pings.filter((ping) => !knownTimes.has(ping.recordedAt));
      const writes = [];
      while (newPings.length > 0) {
        const chunk = newPings.splice(0, MAX_PINGS_PER_ENTRY);
        writes.push(saveEntry(appendEntry({ tripId, pings: chunk, sentCount: chunk.length })));
      }
      await Promise.all(writes);
    },

    /** A count that is not saved only causes a repeat, so it evicts nothing. */
    async setSentCount(entry, sentCount) {
      entry.sentCount = sentCount;
      const getValue = () => (entries.includes(entry) ? entry : null);
      await storage.writeWithEviction(getKey(entry), getValue, () => null);
    },

    updateEntry(entry, changes) {
      return saveEntry(Object.assign(entry, changes));
    },

    /** Takes an entry that cannot be sent out of the queue, and keeps it on the phone. */
    async quarantineEntry(entry) {
      await storage.quarantineValue(getKey(entry));
      await removeEntry(entry);
      showNotice(t('alerts.storage.damaged'));
    },

    removeSentPings({ exceptTripId }) {
      const isTrack = (entry) => Boolean(entry.tripId) && entry.tripId === exceptTripId;
      return removeEntries((entry) => entry.pings && !hasUnsentPings(entry) && !isTrack(entry));
    },

    /**
     * Returns the next entry to send, or null while it is being saved. A refused PIN holds back
     * the actions that depend on it.
     */
    getNextEntry() {
      let isHeld = false;
      for (const entry of entries) {
        isHeld ||= entry.pinState === 'refused';
        const isSendableAction =
          entry.action && (!isHeld || describeAction(entry.action).bypassesPinHold);
        if (isSendableAction || hasUnsentPings(entry)) {
          return pendingWrites.has(entry) ? null : entry;
        }
      }
      return null;
    },

    listActionEntries: () => entries.filter((entry) => entry.action),
    findEntryByPinState: (pinState) => entries.find((entry) => entry.pinState === pinState),
    getLastPing: () => entries.findLast((entry) => entry.pings)?.pings.at(-1),
    getTrack,
  };
}
