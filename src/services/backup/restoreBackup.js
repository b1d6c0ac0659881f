import { sumValues } from '../calculations/arithmetic';
import { discardFile, getRecordIds, removeRecordFiles } from '../storage/storedFiles';
import { mapRecordKinds, RECORD_KINDS } from './backupFormat';
import { createProgressTracker } from './createProgressTracker';
import { planRestore } from './planRestore';
import { extractEntry } from './readZip';

const RECORD_BATCH_SIZE = 100;
/** In the progress, storing a record counts as copying this many bytes. */
const RECORD_WEIGHT_BYTES = 100000;

function getItemWeight({ fileEntries }) {
  return sumValues(fileEntries.map(({ entry }) => entry.sizeBytes)) + RECORD_WEIGHT_BYTES;
}

async function restoreItemWithFiles({ files, store, zipFile, advanceProgress }, item) {
  // A file that replaces a stored one must be complete first.
  const destinationUri = files.getTemporaryUri('restore-entry.tmp');
  try {
    for (const { fileName, entry } of item.fileEntries) {
      await extractEntry(files, zipFile, entry, { destinationUri, advanceProgress });
      await files.move(destinationUri, files.getStoredUri(fileName));
    }
    await store.getState().putRecords([item.record]);
  } catch (error) {
    await discardFile(files, destinationUri);
    if (!getRecordIds(store).includes(item.record.id)) {
      await removeRecordFiles(files, item.record.id);
    }
    throw error;
  }
  await advanceProgress(RECORD_WEIGHT_BYTES);
}

async function restoreItems(target, items) {
  const records = items.filter((item) => item.fileEntries.length === 0).map((item) => item.record);
  for (let start = 0; start < records.length; start += RECORD_BATCH_SIZE) {
    const batch = records.slice(start, start + RECORD_BATCH_SIZE);
    await target.store.getState().putRecords(batch);
    await target.advanceProgress(batch.length * RECORD_WEIGHT_BYTES);
  }
  for (const item of items.filter(({ fileEntries }) => fileEntries.length > 0)) {
    await restoreItemWithFiles(target, item);
  }
}

/**
 * Merges backup, the result of readBackup, into the stores and returns the applied plan. Each
 * record is restored whole or not at all, so repeating an interrupted restore completes it.
 *
 * @param {{ onProgress?: (fraction: number) => void, signal?: AbortSignal }} [options]
 */
export async function restoreBackup({ services, stores }, backup, options) {
  const plan = planRestore(stores, backup);
  const itemsByKind = mapRecordKinds(({ kind }) => {
    const { addedItems, updatedItems } = plan.plansByKind[kind];
    return [...addedItems, ...updatedItems];
  });
  const allItems = Object.values(itemsByKind).flat();
  const totalWeight = sumValues(allItems.map(getItemWeight));
  const advanceProgress = createProgressTracker(totalWeight, options);

  const source = { files: services.files, zipFile: backup.zipFile, advanceProgress };
  for (const { kind } of RECORD_KINDS) {
    await restoreItems({ ...source, store: stores[kind] }, itemsByKind[kind]);
  }
  if (plan.hasAddedSettings) {
    await stores.settings.getState().updateSettings(plan.addedSettings);
  }
  return plan;
}
