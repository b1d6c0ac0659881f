import { calculationSchema } from '../calculators/calculationSchema';
import { documentSchema } from '../documents/documentSchema';
import { equipmentSchema } from '../equipment/equipmentSchema';
import { AppError } from '../errors/AppError';
import { projectSchema } from '../projects/projectSchema';
import { createDraftStore } from './createDraftStore';
import { createRecordStore } from './createRecordStore';
import { createSettingsStore } from './createSettingsStore';

export const SCHEMA_VERSION = 1;
const SCHEMA_VERSION_KEY = 'schemaVersion';

/** Creates the empty stores of one App instance. */
export function createStores(services) {
  return {
    settings: createSettingsStore(services),
    drafts: createDraftStore(services),
    calculations: createRecordStore(services, 'calculations', calculationSchema),
    projects: createRecordStore(services, 'projects', projectSchema),
    documents: createRecordStore(services, 'documents', documentSchema),
    equipment: createRecordStore(services, 'equipment', equipmentSchema),
  };
}

/** Fills stores from keyValueStorage. Throws, without writing, if a newer app stored the data. */
export async function loadStores(stores, keyValueStorage) {
  const storedVersion = await keyValueStorage.getItem(SCHEMA_VERSION_KEY);
  if (Number(storedVersion) > SCHEMA_VERSION) {
    throw new AppError(
      'common.errors.newerData',
      `Stored schemaVersion ${storedVersion} exceeds the supported version ${SCHEMA_VERSION}`,
    );
  }
  const storedKeys = await keyValueStorage.getAllKeys();
  await Promise.all(Object.values(stores).map((store) => store.getState().loadKeys(storedKeys)));
  if (storedVersion === null) {
    // A full disk must not block the calculators; the next start repeats the write.
    await keyValueStorage.setItem(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION)).catch(() => {});
  }
}
