import * as v from 'valibot';

async function readTexts(keyValueStorage, keys) {
  try {
    return await keyValueStorage.multiGet(keys);
  } catch {
    // On Android one oversized row rejects the whole batch, so each key is read on its own.
    return Promise.all(
      keys.map(async (key) => [key, await keyValueStorage.getItem(key).catch(() => null)]),
    );
  }
}

/**
 * Reads and validates the JSON stored under existing keys. A key that cannot be read, parsed or
 * validated is listed in unreadableKeys and left untouched.
 *
 * @returns {Promise<{ valuesByKey: Map<string, *>, unreadableKeys: string[] }>}
 */
export async function readStoredValues(keyValueStorage, keys, schema) {
  const valuesByKey = new Map();
  const unreadableKeys = [];
  const entries = keys.length > 0 ? await readTexts(keyValueStorage, keys) : [];
  for (const [key, text] of entries) {
    try {
      valuesByKey.set(key, v.parse(schema, JSON.parse(text)));
    } catch {
      unreadableKeys.push(key);
    }
  }
  return { valuesByKey, unreadableKeys };
}
