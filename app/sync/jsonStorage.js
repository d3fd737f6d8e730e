const QUARANTINE_PREFIX = 'quarantine/';

/** Wraps AsyncStorage for JSON values under `prefix`. Writes reach the disk in call order. */
export function createJsonStorage(asyncStorage, prefix, reportError) {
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

  /** Returns undefined for damaged JSON, and for a value that `validate` throws on. */
  function parseValue(json, validate) {
    try {
      const value = JSON.parse(json);
      validate?.(value);
      return value;
    } catch (error) {
      reportError(error, 'storage');
      return undefined;
    }
  }

  const removeValue = (key) => queueWrite(() => asyncStorage.removeItem(prefix + key));

  /** Moves a value to a key that nothing reads. On a full disk it stays until the next launch. */
  function quarantineValue(key) {
    return queueWrite(async () => {
      const json = await asyncStorage.getItem(prefix + key);
      await asyncStorage.setItem(
        `${prefix}${QUARANTINE_PREFIX}${Date.now()}-${key.replaceAll('/', '-')}`,
        json,
      );
      await asyncStorage.removeItem(prefix + key);
    }).catch(() => {});
  }

  return {
    /** Drops a damaged value, and resolves to null as for a missing one. */
    async readValue(key) {
      const value = parseValue(await asyncStorage.getItem(prefix + key));
      if (value === undefined) await removeValue(key);
      return value ?? null;
    },

    /** Resolves to {values, quarantinedCount}. `validate` throws on a value of the wrong shape. */
    async readValues(keyPrefix, validate) {
      const keys = await listKeys(keyPrefix);
      const pairs = keys.length > 0 ? await asyncStorage.multiGet(keys) : [];
      const values = [];
      for (const [fullKey, json] of pairs) {
        const value = parseValue(json, validate);
        if (value === undefined) await quarantineValue(fullKey.slice(prefix.length));
        else values.push(value);
      }
      return { values, quarantinedCount: pairs.length - values.length };
    },

    quarantineValue,
    removeValue,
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

    removeValues(keyPrefix) {
      return queueWrite(async () => {
        const keys = await listKeys(keyPrefix);
        if (keys.length > 0) await asyncStorage.multiRemove(keys);
      });
    },
  };
}
