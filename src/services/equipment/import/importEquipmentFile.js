import { strFromU8 } from 'fflate';
import { v4 as createUuid } from 'uuid';
import { getEntryCount } from '../../catalog/catalogIndex';
import { AppError } from '../../errors/AppError';
import { throwIfAborted } from '../../scheduling/throwIfAborted';
import { removeRecordFiles } from '../../storage/storedFiles';
import { getEquipmentLists } from '../equipmentRecords';
import { getListFileName, LIST_KIND } from '../equipmentSchema';
import { parseCecModuleList } from './parseCecModuleList';
import { isPvsystText, parsePvsystFile } from './parsePvsystFile';

export const MAX_FILE_SIZE_MB = 60;
/** Enough for a whole PAN or OND file, which has about 4 KB. */
const HEAD_SIZE_BYTES = 65536;
const PVSYST_NAME_PATTERN = /\.(pan|ond)$/i;
const SPREADSHEET_NAME_PATTERN = /\.(xlsx?|xlsm|ods|numbers)$/i;

function validateFile({ name, sizeBytes }) {
  if (sizeBytes === 0) {
    throw new AppError('equipment.errors.emptyFile', `${name} has 0 bytes`);
  }
  if (sizeBytes > MAX_FILE_SIZE_MB * 1e6) {
    throw new AppError('equipment.errors.fileTooLarge', `${name} has ${sizeBytes} bytes`, {
      values: { limit: MAX_FILE_SIZE_MB },
    });
  }
  if (SPREADSHEET_NAME_PATTERN.test(name)) {
    throw new AppError('equipment.errors.spreadsheet', `${name} is a spreadsheet, not CSV`);
  }
}

async function readFile(read) {
  try {
    return await read();
  } catch (cause) {
    throw new AppError('equipment.errors.unreadableFile', 'Cannot read the picked file', { cause });
  }
}

async function importModuleList({ services, stores }, { uri, name, sizeBytes }, options) {
  const { files, clock } = services;
  const { records, createRecord } = stores.equipment.getState();
  const isDuplicate = getEquipmentLists(records).some(
    (list) => list.name === name && list.sourceSizeBytes === sizeBytes,
  );
  if (isDuplicate) {
    throw new AppError('equipment.errors.alreadyImported', `${name} is already imported`);
  }

  const text = await readFile(() => files.readText(uri));
  const source = { type: 'cecImport', date: clock.getNow().toISOString(), title: name };
  const { index, skippedRowCount } = await parseCecModuleList(text, { ...options, source });
  throwIfAborted(options.signal);

  const id = createUuid();
  try {
    await files.writeText(files.getStoredUri(getListFileName(id)), JSON.stringify(index));
    return await createRecord({
      id,
      kind: LIST_KIND,
      name,
      sourceSizeBytes: sizeBytes,
      entryCount: getEntryCount(index),
      skippedRowCount,
    });
  } catch (error) {
    await removeRecordFiles(files, id);
    throw error;
  }
}

/**
 * Imports a picked file according to its content. A PVsyst file yields `{ draft }`, which the user
 * reviews before it is saved. A CEC module list is stored and yields `{ list }`, its record.
 *
 * @param {{ onProgress?: (fraction: number) => void, signal?: AbortSignal }} [options]
 */
export async function importEquipmentFile(context, { uri, name }, options = {}) {
  const { files } = context.services;
  const file = { uri, name, sizeBytes: await readFile(() => files.getSize(uri)) };
  validateFile(file);

  // PVsyst also writes Windows-1252, which the native text reader of iOS rejects.
  const head = strFromU8(await readFile(() => files.readBytes(uri, 0, HEAD_SIZE_BYTES)));
  if (isPvsystText(head)) {
    return { draft: { ...parsePvsystFile(head), source: { type: 'pvsyst', title: name } } };
  }
  if (PVSYST_NAME_PATTERN.test(name)) {
    throw new AppError('equipment.errors.binaryPvsyst', `${name} has no PVObject_ header`);
  }
  return { list: await importModuleList(context, file, options) };
}
