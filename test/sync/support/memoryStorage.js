import { setImmediate as waitForNextTurn } from 'node:timers/promises';

// AsyncStorage's limits on Android: the database's size, and the cursor window that reads a row.
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** A phone's storage, which outlives the app's process. Lower `capacityBytes` to fill it. */
export class MemoryStorage {
  values = new Map();
  capacityBytes = MAX_TOTAL_BYTES;

  getUsedBytes(values = this.values) {
    // The stored JSON is almost all ASCII, so characters stand for bytes.
    return [...values].flat().reduce((total, text) => total + text.length, 0);
  }

  #readValue(key) {
    const value = this.values.get(key) ?? null;
    if (value?.length > MAX_VALUE_BYTES) throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  #writeValue(key, value) {
    if (this.getUsedBytes(new Map(this.values).set(key, value)) > this.capacityBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    this.values.set(key, value);
  }

  /** Returns AsyncStorage for one process. After `killSignal`, calls neither apply nor settle. */
  createAsyncStorage(killSignal) {
    const defer =
      (operation) =>
      async (...args) => {
        await waitForNextTurn();
        return killSignal.aborted ? new Promise(() => {}) : operation(...args);
      };
    return {
      getItem: defer((key) => this.#readValue(key)),
      multiGet: defer((keys) => keys.map((key) => [key, this.#readValue(key)])),
      getAllKeys: defer(() => [...this.values.keys()].sort()),
      setItem: defer((key, value) => this.#writeValue(key, value)),
      removeItem: defer((key) => this.values.delete(key)),
      multiRemove: defer((keys) => keys.forEach((key) => this.values.delete(key))),
    };
  }
}
