import { sumValues } from '../calculations/arithmetic';
import { createTimeSlicer } from '../scheduling/createTimeSlicer';
import { SCHEMA_VERSION } from '../storage/createStores';
import { discardFile } from '../storage/storedFiles';
import {
  FORMAT_VERSION,
  getFileEntryName,
  MANIFEST_ENTRY_NAME,
  mapRecordKinds,
  RECORD_KINDS,
} from './backupFormat';
import { createProgressTracker } from './createProgressTracker';
import { writeZip } from './writeZip';

async function createZipEntry(files, name, uri) {
  return { name, uri, sizeBytes: await files.getSize(uri) };
}

/** Omits a record with a missing file, because restore would refuse the whole backup for it. */
async function collectCompleteRecords(files, recordsByKind) {
  const yieldIfDue = createTimeSlicer();
  const records = mapRecordKinds(() => []);
  const fileEntries = [];
  let omittedCount = 0;
  for (const { kind, getFileNames } of RECORD_KINDS) {
    for (const record of recordsByKind[kind] ?? []) {
      const entries = await Promise.all(
        getFileNames(record).map((fileName) =>
          createZipEntry(files, getFileEntryName(fileName), files.getStoredUri(fileName)),
        ),
      );
      if (entries.some((entry) => entry.sizeBytes === null)) {
        omittedCount += 1;
      } else {
        records[kind].push(record);
        fileEntries.push(...entries);
      }
      await yieldIfDue();
    }
  }
  return { records, fileEntries, omittedCount };
}

async function writeBackupFile({ files, clock }, uri, { settings, recordsByKind }, options) {
  const { records, fileEntries, omittedCount } = await collectCompleteRecords(files, recordsByKind);
  const manifest = {
    formatVersion: FORMAT_VERSION,
    schemaVersion: SCHEMA_VERSION,
    createdAt: clock.getNow().toISOString(),
    settings,
    records,
  };
  const manifestUri = `${uri}.json`;
  try {
    await files.writeText(manifestUri, JSON.stringify(manifest));
    const entries = [await createZipEntry(files, MANIFEST_ENTRY_NAME, manifestUri), ...fileEntries];
    const totalBytes = sumValues(entries.map((entry) => entry.sizeBytes));
    await writeZip(files, uri, entries, createProgressTracker(totalBytes, options));
  } catch (error) {
    await discardFile(files, uri);
    throw error;
  } finally {
    await discardFile(files, manifestUri);
  }
  return omittedCount;
}

/**
 * Writes the settings and all records with their files to uri. A failure leaves no partial file.
 *
 * @param {{ onProgress?: (fraction: number) => void, signal?: AbortSignal }} [options]
 * @returns {Promise<{ omittedCount: number }>} The number of records that are unreadable or lack
 *   a file, and are therefore not in the backup.
 */
export async function createBackup({ services, stores }, uri, options) {
  const content = {
    settings: stores.settings.getState().storedSettings,
    recordsByKind: mapRecordKinds(({ kind }) => stores[kind].getState().records),
  };
  const unreadableKeys = RECORD_KINDS.flatMap(({ kind }) => stores[kind].getState().unreadableKeys);
  const incompleteCount = await writeBackupFile(services, uri, content, options);
  return { omittedCount: incompleteCount + unreadableKeys.length };
}

/** Writes one project and its calculations to uri, in the backup format and without settings. */
export async function createProjectBackup({ services, stores }, uri, project) {
  const { records } = stores.calculations.getState();
  const calculations = records.filter((calculation) => calculation.projectId === project.id);
  const content = { settings: {}, recordsByKind: { projects: [project], calculations } };
  await writeBackupFile(services, uri, content);
}
