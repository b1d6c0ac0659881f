/**
 * A stored file is named `<record id>.<suffix>`. It is written before its record and removed after
 * it, so an interruption leaves at most an orphaned file, never a record without its file.
 */
const KINDS_WITH_FILES = ['documents', 'equipment'];
const STORED_FILE_PATTERN = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\./;

/** Removes a file that nothing refers to. A failure only delays the release of its space. */
export function discardFile(files, uri) {
  return files.remove(uri).catch(() => {});
}

/** Returns the ids of the records in a record store, including the unreadable ones. */
export function getRecordIds(store) {
  const { records, unreadableKeys } = store.getState();
  const unreadableIds = unreadableKeys.map((key) => key.slice(key.indexOf('/') + 1));
  return [...records.map((record) => record.id), ...unreadableIds];
}

async function removeStoredFiles(files, shouldRemove) {
  const fileNames = await files.listStoredNames().catch(() => []);
  for (const fileName of fileNames.filter(shouldRemove)) {
    await discardFile(files, files.getStoredUri(fileName));
  }
}

/** Removes every stored file of recordId. It never rejects: the next start removes the rest. */
export function removeRecordFiles(files, recordId) {
  return removeStoredFiles(files, (fileName) => fileName.startsWith(`${recordId}.`));
}

/**
 * Removes the files that an interrupted import, restore or deletion left without a record. The
 * files of unreadable records stay. Call it after loadStores and before any of those operations.
 */
export function removeOrphanedFiles(files, stores) {
  const recordIds = new Set(KINDS_WITH_FILES.flatMap((kind) => getRecordIds(stores[kind])));
  return removeStoredFiles(files, (fileName) => {
    const recordId = STORED_FILE_PATTERN.exec(fileName)?.[1];
    return recordId !== undefined && !recordIds.has(recordId);
  });
}
