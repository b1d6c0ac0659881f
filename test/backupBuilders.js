import { strFromU8, strToU8, unzipSync } from 'fflate';
import { v4 as createUuid } from 'uuid';
import { addCalculation } from '../dev/sampleData/calculations';
import { addSamplePdf } from '../dev/sampleData/documents';
import { createHeadlessServices } from '../dev/standIns/createHeadlessServices';
import { MANIFEST_ENTRY_NAME } from '../src/services/backup/backupFormat';
import { createBackup } from '../src/services/backup/createBackup';
import { readBackup } from '../src/services/backup/readBackup';
import { restoreBackup } from '../src/services/backup/restoreBackup';
import { writeZip } from '../src/services/backup/writeZip';
import { getListFileName } from '../src/services/equipment/equipmentSchema';
import { pickFile, startContext } from './storageContext';

async function addEquipmentList({ services: { files }, stores }) {
  const id = createUuid();
  await files.writeText(files.getStoredUri(getListFileName(id)), '{}');
  const counts = { sourceSizeBytes: 2, entryCount: 0, skippedRowCount: 0 };
  await stores.equipment.getState().createRecord({ id, kind: 'list', name: 'CEC', ...counts });
}

/** Returns a context with settings and one record of each kind. */
export async function startFilledContext() {
  const context = await startContext(createHeadlessServices({ now: '2027-01-09T10:00:00Z' }));
  const { stores } = context;
  await stores.settings.getState().updateSettings({ companyName: 'Zon & Söhne', region: 'US' });
  await addCalculation(stores, {
    tool: 'inverterAdvice',
    name: 'Roof A',
    projectName: 'Garage roof',
  });
  await addEquipmentList(context);
  await addSamplePdf(context, 'Manual.pdf', ['Clamp zones', 'Tensão']);
  return context;
}

export async function createBackupBytes(context) {
  const { files, disk } = context.services;
  const uri = files.getTemporaryUri('backup.zip');
  await createBackup(context, uri);
  return disk.readFile(uri);
}

export async function readBackupBytes(context, content, options) {
  const pickedFile = await pickFile(context, { name: 'backup.zip', content });
  return readBackup(context.services.files, pickedFile, options);
}

export async function restoreBackupBytes(context, content) {
  return restoreBackup(context, await readBackupBytes(context, content));
}

/** Returns { manifest, fileEntries } of a backup, read by fflate's own ZIP reader. */
export function unpackBackup(bytes) {
  const { [MANIFEST_ENTRY_NAME]: manifestBytes, ...fileEntries } = unzipSync(bytes);
  return { manifest: JSON.parse(strFromU8(manifestBytes)), fileEntries };
}

/** Returns a backup with valid checksums around any content. A string manifest is not encoded. */
export async function packBackup({ manifest, fileEntries = {} }) {
  const { files, disk } = createHeadlessServices();
  const manifestText = typeof manifest === 'string' ? manifest : JSON.stringify(manifest);
  const bytesByName = { [MANIFEST_ENTRY_NAME]: strToU8(manifestText), ...fileEntries };
  const entries = Object.entries(bytesByName).map(([name, bytes]) => ({
    name,
    uri: disk.writeCacheFile(bytes, 'bin'),
    sizeBytes: bytes.length,
  }));
  const zipUri = files.getTemporaryUri('backup.zip');
  await writeZip(files, zipUri, entries, async () => {});
  return disk.readFile(zipUri);
}
