import { strToU8 } from 'fflate';
import {
  createBackupBytes,
  packBackup,
  readBackupBytes,
  restoreBackupBytes,
  startFilledContext,
  unpackBackup,
} from '../../../test/backupBuilders';
import {
  failEachWrite,
  getRecords,
  getStoredData,
  pickFile,
  startContext,
} from '../../../test/storageContext';
import { importDocument } from '../documents/importDocument';
import { RECORD_KINDS } from './backupFormat';
import { restoreBackup } from './restoreBackup';
import { CHUNK_SIZE_BYTES } from './zipFormat';

let source;
let backupBytes;
let target;

beforeEach(async () => {
  source = await startFilledContext();
  backupBytes = await createBackupBytes(source);
  target = await startContext();
});

function getExpectedFileNames(context) {
  return RECORD_KINDS.flatMap(({ kind, getFileNames }) =>
    getRecords(context, kind).flatMap(getFileNames),
  ).sort();
}

function failEachRestoreWrite(failureCount) {
  const operation = (context) => restoreBackupBytes(context, backupBytes);
  return failEachWrite({ arrange: startContext, operation, failureCount });
}

describe('restoreBackup', () => {
  it('reproduces every record and file on a fresh install', async () => {
    await restoreBackupBytes(target, backupBytes);

    expect(await getStoredData(target.services)).toEqual(await getStoredData(source.services));
  });

  it('reproduces a document of several chunks that contains ZIP signatures', async () => {
    const signatures = 'PK\x03\x04PK\x07\x08PK\x01\x02'.repeat(CHUNK_SIZE_BYTES / 4);
    const file = { name: 'Attachments.pdf', content: `%PDF-${signatures}%%EOF` };
    await importDocument(source, await pickFile(source, file));

    await restoreBackupBytes(target, await createBackupBytes(source));

    expect(await getStoredData(target.services)).toEqual(await getStoredData(source.services));
  });

  it('writes nothing when restoring a second time', async () => {
    const backup = await readBackupBytes(target, backupBytes);
    await restoreBackup(target, backup);
    target.services.faults.enable('anyWriteFails');

    expect(await restoreBackup(target, backup)).toMatchObject({ hasChanges: false });
  });

  it('keeps a record that the backup lacks', async () => {
    await target.stores.projects.getState().createRecord({ name: 'Barn' });

    await restoreBackupBytes(target, backupBytes);

    expect(getRecords(target, 'projects').map(({ name }) => name)).toEqual(['Barn', 'Garage roof']);
  });

  it('restores only the settings that the user has not set', async () => {
    await target.stores.settings.getState().updateSettings({ region: 'EU' });

    await restoreBackupBytes(target, backupBytes);

    expect(target.stores.settings.getState().storedSettings).toEqual({
      region: 'EU',
      companyName: 'Zon & Söhne',
    });
  });

  it('writes no entry that no record refers to, whatever its name', async () => {
    const { manifest, fileEntries } = unpackBackup(backupBytes);
    for (const name of ['../outside.txt', 'files/../outside.txt', '/absolute', 'files/extra.pdf']) {
      fileEntries[name] = strToU8('extra');
    }

    await restoreBackupBytes(target, await packBackup({ manifest, fileEntries }));

    expect(target.services.disk.listUris().join()).not.toMatch(/outside|absolute|extra/);
  });

  it('leaves only whole records and no orphaned file when any write fails', async () => {
    for (const { context } of await failEachRestoreWrite(1)) {
      const storedNames = await context.services.files.listStoredNames();
      expect(storedNames.sort()).toEqual(getExpectedFileNames(context));
    }
  });

  it('leaves only whole records and no orphaned file when killed at any write', async () => {
    for (const { context } of await failEachRestoreWrite(Infinity)) {
      const restarted = await startContext(context.services);
      const storedNames = await context.services.files.listStoredNames();
      expect(storedNames.sort()).toEqual(getExpectedFileNames(restarted));
    }
  });

  it('completes on a second run after being killed at any write', async () => {
    const expectedData = await getStoredData(source.services);

    for (const { context } of await failEachRestoreWrite(Infinity)) {
      await restoreBackupBytes(await startContext(context.services), backupBytes);
      expect(await getStoredData(context.services)).toEqual(expectedData);
    }
  });

  it('keeps the stored document intact when the disk fills during its update', async () => {
    await restoreBackupBytes(target, backupBytes);
    const expectedData = await getStoredData(target.services);
    const content = unpackBackup(backupBytes);
    content.manifest.records.documents[0].updatedAt = '2027-02-01T00:00:00.000Z';
    const backup = await readBackupBytes(target, await packBackup(content));
    target.services.faults.enable('diskFull', { skipCount: 1 });

    await expect(restoreBackup(target, backup)).rejects.toThrow('diskFull');
    expect(await getStoredData(target.services)).toEqual(expectedData);
  });

  it('repairs a corrupt record', async () => {
    const [project] = getRecords(source, 'projects');
    source.services.keyValueStorage.valuesByKey.set(`projects/${project.id}`, '{"id":');

    await restoreBackupBytes(await startContext(source.services), backupBytes);

    expect(getRecords(await startContext(source.services), 'projects')).toEqual([project]);
  });
});
