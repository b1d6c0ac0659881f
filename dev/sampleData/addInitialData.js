import { createStores } from '../../src/services/storage/createStores';
import { addSampleCalculations } from './calculations';
import { addSampleDocuments } from './documents';
import { addSampleEquipment } from './equipment';
import { addSampleProjects } from './projects';

// Projects precede calculations, which refer to them.
const SAMPLE_WRITERS = {
  projects: addSampleProjects,
  calculations: addSampleCalculations,
  documents: addSampleDocuments,
  equipment: addSampleEquipment,
};

export const SAMPLE_AREAS = Object.keys(SAMPLE_WRITERS);

/**
 * Fills the storage of a fresh install.
 *
 * @param {string[]} options.samples Areas whose sample records are added.
 * @param {object} [options.settings] Stored settings.
 * @param {Object<string, object[]>} [options.records] Complete records by store name.
 * @param {Object<string, string>} [options.storedValues] Unvalidated key-value entries.
 * @param {Object<string, string>} [options.storedTexts] Content of stored files by file name.
 */
export async function addInitialData(services, options) {
  const { samples, settings, records, storedValues, storedTexts } = options;
  const stores = createStores(services);
  if (settings) {
    await stores.settings.getState().updateSettings(settings);
  }
  for (const [storeName, storeRecords] of Object.entries(records ?? {})) {
    await stores[storeName].getState().putRecords(storeRecords);
  }
  for (const area of SAMPLE_AREAS.filter((name) => samples.includes(name))) {
    await SAMPLE_WRITERS[area]({ stores, services });
  }
  for (const [key, value] of Object.entries(storedValues ?? {})) {
    await services.keyValueStorage.setItem(key, value);
  }
  for (const [name, text] of Object.entries(storedTexts ?? {})) {
    await services.files.writeText(services.files.getStoredUri(name), text);
  }
}
