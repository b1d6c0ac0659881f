/** Android's CursorWindow cannot return a row above 2 MB. */
const MAX_READABLE_VALUE_LENGTH = 2 * 1024 * 1024;

/** Returns a stand-in for AsyncStorage that keeps its items in the Map valuesByKey. */
export function createKeyValueStorage({ faults, valuesByKey = new Map() }) {
  function readValue(key) {
    const value = valuesByKey.get(key) ?? null;
    if (value?.length > MAX_READABLE_VALUE_LENGTH) {
      throw new Error(`Row too big to fit into CursorWindow: key ${key}`);
    }
    return value;
  }

  return {
    valuesByKey,

    async getItem(key) {
      faults.throwIfFailing('storageReadFails');
      return readValue(key);
    },

    async multiGet(keys) {
      faults.throwIfFailing('storageReadFails');
      return keys.map((key) => [key, readValue(key)]);
    },

    async getAllKeys() {
      faults.throwIfFailing('storageReadFails');
      return [...valuesByKey.keys()];
    },

    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new TypeError(`value must be a string, received ${typeof value} for key ${key}`);
      }
      faults.throwIfFailing('storageWriteFails', 'anyWriteFails', 'diskFull');
      valuesByKey.set(key, value);
    },

    async removeItem(key) {
      faults.throwIfFailing('storageWriteFails', 'anyWriteFails');
      valuesByKey.delete(key);
    },
  };
}
