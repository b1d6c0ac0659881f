import * as v from 'valibot';
import { AppError } from '../errors/AppError';
import { SCHEMA_VERSION } from '../storage/createStores';
import { discardFile } from '../storage/storedFiles';
import {
  FORMAT_VERSION,
  getFileEntryName,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  RECORD_KINDS,
} from './backupFormat';
import { createProgressTracker } from './createProgressTracker';
import { extractEntry, hasEndRecord, isEntryIntact, readNextEntry } from './readZip';

function createRefusal(code, zipFile, message) {
  return new AppError(code, `${zipFile.name}: ${message}`, { values: { name: zipFile.name } });
}

function assertIntact(isIntact, zipFile, message) {
  if (!isIntact) {
    throw createRefusal('backup.errors.damaged', zipFile, message);
  }
}

function parseOrRefuse(schema, value, zipFile) {
  const { success, output, issues } = v.safeParse(schema, value);
  assertIntact(success, zipFile, issues?.[0].message);
  return output;
}

/** Reads through a file, which decodes natively; the TextDecoder of Expo is a slow polyfill. */
async function readEntryText(files, zipFile, entry) {
  const destinationUri = files.getTemporaryUri('restore-manifest.json');
  try {
    await extractEntry(files, zipFile, entry, { destinationUri });
    return await files.readText(destinationUri);
  } finally {
    await discardFile(files, destinationUri);
  }
}

async function readManifest(files, zipFile, entry, advanceProgress) {
  const isIntact = await isEntryIntact(files, zipFile, entry, advanceProgress);
  assertIntact(isIntact, zipFile, 'the manifest does not match its checksum');
  const text = await readEntryText(files, zipFile, entry);
  const manifest = parseOrRefuse(v.pipe(v.string(), v.parseJson()), text, zipFile);
  const versionsSchema = v.object({ formatVersion: v.number(), schemaVersion: v.number() });
  const { formatVersion, schemaVersion } = parseOrRefuse(versionsSchema, manifest, zipFile);
  if (formatVersion > FORMAT_VERSION || schemaVersion > SCHEMA_VERSION) {
    const message = `formatVersion ${formatVersion} or schemaVersion ${schemaVersion} is unsupported`;
    throw createRefusal('backup.errors.newerVersion', zipFile, message);
  }
  return parseOrRefuse(manifestSchema, manifest, zipFile);
}

async function readFileEntries(files, zipFile, manifestEntry, advanceProgress) {
  assertIntact(await hasEndRecord(files, zipFile), zipFile, 'the end record is missing');
  const entriesByName = new Map();
  let entry = await readNextEntry(files, zipFile, manifestEntry);
  while (entry !== null) {
    const isIntact = await isEntryIntact(files, zipFile, entry, advanceProgress);
    assertIntact(isIntact, zipFile, `${entry.name} does not match its checksum`);
    entriesByName.set(entry.name, entry);
    entry = await readNextEntry(files, zipFile, entry);
  }
  return entriesByName;
}

/** File names derive from the validated record. An entry name is only a lookup key. */
function createItem({ schema, getFileNames }, value, { zipFile, entriesByName }) {
  const record = parseOrRefuse(schema, value, zipFile);
  const fileEntries = getFileNames(record).map((fileName) => {
    const entry = entriesByName.get(getFileEntryName(fileName));
    assertIntact(entry !== undefined, zipFile, `there is no entry for ${fileName}`);
    return { fileName, entry };
  });
  return { record, fileEntries };
}

/**
 * Validates every checksum and record of the backup in pickedFile. It changes no stored data.
 *
 * @param {{ onProgress?: (fraction: number) => void, signal?: AbortSignal }} [options]
 * @returns {Promise<object>} { zipFile, createdAt, settings, itemsByKind }, where an item is
 *   { record, fileEntries }.
 * @throws {AppError} If the file is foreign, damaged or from a newer version.
 */
export async function readBackup(files, { uri, name }, options) {
  const zipFile = { uri, name, sizeBytes: await files.getSize(uri) };
  const advanceProgress = createProgressTracker(zipFile.sizeBytes, options);
  const manifestEntry = await readNextEntry(files, zipFile, null);
  if (manifestEntry?.name !== MANIFEST_ENTRY_NAME) {
    const message = `the first entry is not ${MANIFEST_ENTRY_NAME}`;
    throw createRefusal('backup.errors.foreign', zipFile, message);
  }
  const manifest = await readManifest(files, zipFile, manifestEntry, advanceProgress);
  const entriesByName = await readFileEntries(files, zipFile, manifestEntry, advanceProgress);

  const itemsByKind = {};
  for (const recordKind of RECORD_KINDS) {
    const itemsById = new Map();
    for (const value of manifest.records[recordKind.kind]) {
      const item = createItem(recordKind, value, { zipFile, entriesByName });
      assertIntact(!itemsById.has(item.record.id), zipFile, `id ${item.record.id} is not unique`);
      itemsById.set(item.record.id, item);
      await advanceProgress(0);
    }
    itemsByKind[recordKind.kind] = [...itemsById.values()];
  }
  return { zipFile, createdAt: manifest.createdAt, settings: manifest.settings, itemsByKind };
}
