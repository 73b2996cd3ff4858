const KEY_PREFIX = 'landfall/';
const FORMAT_VERSION = 1;

/**
 * Versioned JSON records on top of AsyncStorage, one record a key.
 * @param {import('@react-native-async-storage/async-storage').AsyncStorageStatic} asyncStorage
 * @param {(error: Error) => void} onUnreadableRecord
 */
export function createRecordStorage(asyncStorage, onUnreadableRecord) {
  /** An unreadable record is skipped and left in storage, so that it costs only itself. */
  function parseRecord(text) {
    try {
      const { version, data } = JSON.parse(text);
      if (version === FORMAT_VERSION && data) return data;
    } catch {
      // The parser's message can quote the record, so a fixed message is reported below.
    }
    onUnreadableRecord(new Error(`A stored record is not JSON of version ${FORMAT_VERSION}`));
    return null;
  }

  return {
    async read(key) {
      const text = await asyncStorage.getItem(KEY_PREFIX + key);
      return text === null ? null : parseRecord(text);
    },

    async readAll(keyPrefix) {
      const allKeys = await asyncStorage.getAllKeys();
      const keys = allKeys.filter((key) => key.startsWith(KEY_PREFIX + keyPrefix));
      const entries = keys.length > 0 ? await asyncStorage.multiGet(keys) : [];
      return entries.map(([, text]) => parseRecord(text)).filter(Boolean);
    },

    /** Writes `recordsByKey` in one call, which Android runs as one transaction. */
    async write(recordsByKey) {
      await asyncStorage.multiSet(
        Object.entries(recordsByKey).map(([key, data]) => [
          KEY_PREFIX + key,
          JSON.stringify({ version: FORMAT_VERSION, data }),
        ]),
      );
    },

    async remove(keys) {
      await asyncStorage.multiRemove(keys.map((key) => KEY_PREFIX + key));
    },
  };
}
