/** Wraps AsyncStorage for JSON values under `prefix`. Writes reach the disk in call order. */
export function createJsonStorage(asyncStorage, prefix) {
  let lastWrite = Promise.resolve();

  function queueWrite(write) {
    const result = lastWrite.then(write);
    lastWrite = result.catch(() => {});
    return result;
  }

  async function listKeys(keyPrefix) {
    const keys = await asyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix + keyPrefix));
  }

  function writeValue(key, value) {
    const json = JSON.stringify(value);
    return queueWrite(() => asyncStorage.setItem(prefix + key, json));
  }

  async function setItemWithEviction(key, json, takeEvictableKey) {
    try {
      await asyncStorage.setItem(prefix + key, json);
    } catch (error) {
      const evictableKey = takeEvictableKey();
      if (!evictableKey) throw error;
      await asyncStorage.removeItem(prefix + evictableKey);
      await setItemWithEviction(key, json, takeEvictableKey);
    }
  }

  return {
    async readValue(key) {
      return JSON.parse(await asyncStorage.getItem(prefix + key));
    },

    async readValues(keyPrefix) {
      const keys = await listKeys(keyPrefix);
      const pairs = keys.length > 0 ? await asyncStorage.multiGet(keys) : [];
      return pairs.map(([, json]) => JSON.parse(json));
    },

    writeValue,

    /**
     * Writes what `getValue` returns at the write's turn, unless that is null. While the disk is
     * full it removes the keys that `takeEvictableKey` returns, and resolves to false without one.
     */
    writeWithEviction(key, getValue, takeEvictableKey) {
      return queueWrite(async () => {
        const value = getValue();
        if (value !== null) await setItemWithEviction(key, JSON.stringify(value), takeEvictableKey);
        return true;
      }).catch(() => false);
    },

    /** Writes a value that can be fetched again, so a full disk is not an error. */
    cacheValue: (key, value) => writeValue(key, value).catch(() => {}),

    removeValue: (key) => queueWrite(() => asyncStorage.removeItem(prefix + key)),

    removeValues(keyPrefix) {
      return queueWrite(async () => {
        const keys = await listKeys(keyPrefix);
        if (keys.length > 0) await asyncStorage.multiRemove(keys);
      });
    },
  };
}
