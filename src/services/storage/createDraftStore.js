import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from './createTaskQueue';
import { readStoredValues } from './readStoredValues';

const KEY_PREFIX = 'drafts/';

/**
 * Creates the store of unsaved input, which survives a process kill. The user never confirmed a
 * draft, so a failed read or write is not reported: the draft then lasts until the app closes.
 */
export function createDraftStore({ keyValueStorage }) {
  const enqueueTask = createTaskQueue();
  const pendingKeys = new Set();

  return createStore((setState, getState) => ({
    drafts: {},

    async loadKeys(storedKeys) {
      const keys = storedKeys.filter((key) => key.startsWith(KEY_PREFIX));
      const { valuesByKey } = await readStoredValues(keyValueStorage, keys, v.unknown());
      const entries = [...valuesByKey].map(([key, value]) => [key.slice(KEY_PREFIX.length), value]);
      setState({ drafts: Object.fromEntries(entries) });
    },

    /** Sets a JSON value; null clears it. Calls during a running write coalesce into one write. */
    setDraft(key, value) {
      setState({ drafts: { ...getState().drafts, [key]: value } });
      if (pendingKeys.has(key)) {
        return;
      }
      pendingKeys.add(key);
      enqueueTask(() => {
        pendingKeys.delete(key);
        return keyValueStorage.setItem(KEY_PREFIX + key, JSON.stringify(getState().drafts[key]));
      }).catch(() => {});
    },
  }));
}
