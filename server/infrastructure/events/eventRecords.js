// Only the records of transactions that were rolled back are never taken.
const MAX_RECORD_COUNT = 100;

/** Holds the records that this process's events are about, until their notifications arrive. */
export function createEventRecords() {
  const recordsByKey = new Map();

  return {
    setRecord(key, record) {
      recordsByKey.set(key, record);
      const [oldestKey] = recordsByKey.keys();
      if (recordsByKey.size > MAX_RECORD_COUNT) recordsByKey.delete(oldestKey);
    },

    /** Returns undefined for another process's event. */
    takeRecord(key) {
      const record = recordsByKey.get(key);
      recordsByKey.delete(key);
      return record;
    },
  };
}
