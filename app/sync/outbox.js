// An entry is stored under `outbox/<sequence>`, as one of:
//   {sequence, action: {type, tripId, body}, isPinRefused}
//   {sequence, tripId, pings, sentCount}
// Sent pings of the current trip stay stored, because they are also the meter's track.

const KEY_PREFIX = 'outbox/';
const MAX_PINGS_PER_ENTRY = 100;

function hasUnsentPings(entry) {
  return Boolean(entry.pings) && entry.sentCount < entry.pings.length;
}

/** Opens one driver's durable, ordered queue of actions and pings. */
export async function loadOutbox(storage) {
  let entries = (await storage.readValues(KEY_PREFIX)).sort((a, b) => a.sequence - b.sequence);
  let lastSequence = entries.at(-1)?.sequence ?? 0;
  const unsavedActionEntries = new Set();

  function appendEntry(content) {
    const entry = { ...content, sequence: ++lastSequence };
    entries.push(entry);
    return entry;
  }

  async function removeEntries(shouldRemove) {
    const removedEntries = entries.filter(shouldRemove);
    entries = entries.filter((entry) => !removedEntries.includes(entry));
    // An entry that survives a failed removal is sent again, which the server ignores.
    await Promise.allSettled(
      removedEntries.map((entry) => storage.removeValue(KEY_PREFIX + entry.sequence)),
    );
  }

  /** Evicts the oldest idle pings while the disk is full. Returns false if it stays full. */
  async function saveEntry(entry) {
    while (entries.includes(entry)) {
      try {
        await storage.writeValue(KEY_PREFIX + entry.sequence, entry);
        break;
      } catch {
        const idleEntry = entries.find((other) => other !== entry && other.pings && !other.tripId);
        if (!idleEntry) return false;
        await removeEntries((other) => other === idleEntry);
      }
    }
    return true;
  }

  return {
    removeEntries,

    /** Resolves to false if the action is queued in memory only. */
    async addAction(action) {
      const entry = appendEntry({ action });
      unsavedActionEntries.add(entry);
      const isSaved = await saveEntry(entry);
      unsavedActionEntries.delete(entry);
      return isSaved;
    },

    /** `tripId` is null for an idle ping. */
    addPing(ping, tripId) {
      const lastEntry = entries.at(-1);
      const hasRoom = lastEntry?.pings?.length < MAX_PINGS_PER_ENTRY && lastEntry.tripId === tripId;
      const entry = hasRoom ? lastEntry : appendEntry({ tripId, pings: [], sentCount: 0 });
      entry.pings.push(ping);
      return saveEntry(entry);
    },

    /** Adds to the track pings that the server already has. */
    async addSentPings(pings, tripId) {
      for (let index = 0; index < pings.length; index += MAX_PINGS_PER_ENTRY) {
        const chunk = pings.slice(index, index + MAX_PINGS_PER_ENTRY);
        await saveEntry(appendEntry({ tripId, pings: chunk, sentCount: chunk.length }));
      }
    },

    updateEntry(entry, changes) {
      return saveEntry(Object.assign(entry, changes));
    },

    removeSentPings({ exceptTripId }) {
      const isTrack = (entry) => Boolean(entry.tripId) && entry.tripId === exceptTripId;
      return removeEntries((entry) => entry.pings && !hasUnsentPings(entry) && !isTrack(entry));
    },

    /** Returns the next entry to send. A refused PIN holds back the actions that depend on it. */
    getNextEntry() {
      let isHeld = false;
      for (const entry of entries) {
        if (unsavedActionEntries.has(entry)) return null;
        isHeld ||= Boolean(entry.isPinRefused);
        const isSendableAction =
          entry.action && (!isHeld || entry.action.type === 'report-problem');
        if (isSendableAction || hasUnsentPings(entry)) return entry;
      }
      return null;
    },

    listActionEntries: () => entries.filter((entry) => entry.action),

    getTrack(tripId) {
      return entries.flatMap((entry) =>
        entry.pings && entry.tripId === tripId ? entry.pings : [],
      );
    },
  };
}
