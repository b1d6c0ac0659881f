import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { getDefaultSettings, storedSettingsSchema } from '../settings/settingsSchema';
import { createTaskQueue } from './createTaskQueue';
import { readStoredValues } from './readStoredValues';

const SETTINGS_KEY = 'settings';

/**
 * Creates the settings store. Only the user's own choices (storedSettings) are persisted, so the
 * language follows the device until one is chosen.
 */
export function createSettingsStore({ keyValueStorage, locale }) {
  const defaultSettings = getDefaultSettings(locale.getDeviceLocale());
  const enqueueTask = createTaskQueue();

  return createStore((setState, getState) => {
    function applyStoredSettings(storedSettings, unreadableKeys) {
      const settings = { ...defaultSettings, ...storedSettings };
      setState({ settings, storedSettings, unreadableKeys });
    }

    return {
      settings: defaultSettings,
      storedSettings: {},
      unreadableKeys: [],

      async loadKeys(storedKeys) {
        const keys = storedKeys.filter((key) => key === SETTINGS_KEY);
        const stored = await readStoredValues(keyValueStorage, keys, storedSettingsSchema);
        applyStoredSettings(stored.valuesByKey.get(SETTINGS_KEY) ?? {}, stored.unreadableKeys);
      },

      updateSettings(changes) {
        return enqueueTask(async () => {
          const candidate = { ...getState().storedSettings, ...changes };
          const storedSettings = v.parse(storedSettingsSchema, candidate);
          await keyValueStorage.setItem(SETTINGS_KEY, JSON.stringify(storedSettings));
          applyStoredSettings(storedSettings, []);
        });
      },
    };
  });
}
