import { createHeadlessServices } from '../dev/standIns/createHeadlessServices';
import { createStores, loadStores } from '../src/services/storage/createStores';
import { removeOrphanedFiles } from '../src/services/storage/storedFiles';

/** Starts the storage layer as the app does. Passing the services of a context restarts it. */
export async function startContext(services = createHeadlessServices()) {
  const stores = createStores(services);
  await loadStores(stores, services.keyValueStorage);
  await removeOrphanedFiles(services.files, stores);
  return { services, stores };
}

export function getRecords({ stores }, kind) {
  return stores[kind].getState().records;
}

/** Returns { name, mimeType, content } as the document picker hands it to the app. */
export function pickFile({ services }, file) {
  services.pickers.queueFile(file);
  return services.pickers.pickFile({});
}

/** Returns the settings, records and stored files on a device, in a form that toEqual compares. */
export async function getStoredData({ keyValueStorage, files }) {
  const valueEntries = [...keyValueStorage.valuesByKey]
    .filter(([key]) => !key.startsWith('drafts/'))
    .map(([key, text]) => [key, JSON.parse(text)]);
  const base64ByFileName = {};
  for (const fileName of await files.listStoredNames()) {
    base64ByFileName[fileName] = await files.readBase64(files.getStoredUri(fileName));
  }
  return { valuesByKey: Object.fromEntries(valueEntries), base64ByFileName };
}

/**
 * Runs operation once per write that it makes, each time on a new context from arrange() and with
 * that write failing.
 *
 * @param {number} options.failureCount 1 fails that write only. Infinity also fails all later
 *   writes, as if the process were killed.
 * @returns {Promise<{ context: object, error: Error | null }[]>} One outcome per write.
 */
export async function failEachWrite({ arrange, operation, failureCount }) {
  const outcomes = [];
  for (let skipCount = 0; ; skipCount += 1) {
    const context = await arrange();
    const { faults } = context.services;
    const previousCount = faults.getOperationCount('anyWriteFails');
    faults.enable('anyWriteFails', { skipCount, failureCount });
    const error = await operation(context).then(
      () => null,
      (reason) => reason,
    );
    faults.disable('anyWriteFails');
    const writeCount = faults.getOperationCount('anyWriteFails') - previousCount;
    if (writeCount === 0) {
      throw new Error('operation made no write');
    }
    if (writeCount <= skipCount) {
      return outcomes;
    }
    outcomes.push({ context, error });
  }
}
