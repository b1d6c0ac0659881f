import { createBackupBytes, startFilledContext, unpackBackup } from '../../../test/backupBuilders';
import { failEachWrite, getRecords, startContext } from '../../../test/storageContext';
import { getContentFileName } from '../documents/documentFiles';
import { createBackup } from './createBackup';
import { shareBackup, shareProject } from './shareBackup';

const BACKUP_URI = 'file:///cache/backup.zip';

let context;

beforeEach(async () => {
  context = await startFilledContext();
});

describe('createBackup', () => {
  it('writes a ZIP in which a standard reader finds every stored file', async () => {
    const storedNames = await context.services.files.listStoredNames();

    const { fileEntries } = unpackBackup(await createBackupBytes(context));

    expect(Object.keys(fileEntries).sort()).toEqual(
      storedNames.map((name) => `files/${name}`).sort(),
    );
  });

  it('reports progress that ends at 1', async () => {
    const onProgress = jest.fn();

    await createBackup(context, BACKUP_URI, { onProgress });

    expect(onProgress.mock.calls.length).toBeGreaterThan(1);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('omits and counts a document whose file is missing', async () => {
    const { files, disk } = context.services;
    await files.remove(files.getStoredUri(getContentFileName(getRecords(context, 'documents')[0])));

    expect(await createBackup(context, BACKUP_URI)).toEqual({ omittedCount: 1 });
    expect(unpackBackup(disk.readFile(BACKUP_URI)).manifest.records.documents).toEqual([]);
  });

  it('counts a corrupt record as omitted', async () => {
    context.services.keyValueStorage.valuesByKey.set('projects/corrupt', '{"id":');
    const restarted = await startContext(context.services);

    expect(await createBackup(restarted, BACKUP_URI)).toEqual({ omittedCount: 1 });
  });

  it('leaves no partial file when aborted', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(createBackup(context, BACKUP_URI, options)).rejects.toThrow('aborted');
    expect(context.services.disk.hasFile(BACKUP_URI)).toBe(false);
  });

  it('leaves no partial file when any write fails', async () => {
    const outcomes = await failEachWrite({
      arrange: startFilledContext,
      operation: (arranged) => createBackup(arranged, BACKUP_URI),
      failureCount: 1,
    });

    for (const outcome of outcomes) {
      expect(outcome.context.services.disk.hasFile(BACKUP_URI)).toBe(outcome.error === null);
    }
  });

  it('rejects when a stored file cannot be read', async () => {
    context.services.faults.enable('fileReadFails', { skipCount: 1 });

    await expect(createBackup(context, BACKUP_URI)).rejects.toThrow('fileReadFails');
  });
});

describe('shareBackup', () => {
  it('shares a dated ZIP file', async () => {
    await shareBackup(context, 'Kilopeak backup');

    expect(context.services.sharing.sharedFiles).toMatchObject([
      { name: 'Kilopeak backup - 2027-01-09.zip', mimeType: 'application/zip' },
    ]);
  });

  it('removes the previous backup from the cache', async () => {
    const { clock, disk, sharing } = context.services;
    await shareBackup(context, 'Kilopeak backup');
    clock.setNow('2027-02-01T10:00:00Z');

    await shareBackup(context, 'Kilopeak backup');

    expect(sharing.sharedFiles.map(({ uri }) => disk.hasFile(uri))).toEqual([false, true]);
  });
});

describe('shareProject', () => {
  it('shares nothing but the project and its calculations', async () => {
    const [project] = getRecords(context, 'projects');
    const [calculation] = getRecords(context, 'calculations');
    const unrelatedCalculation = { ...calculation, id: 'unrelated', projectId: null };
    await context.stores.calculations.getState().createRecord(unrelatedCalculation);
    await context.stores.projects.getState().createRecord({ name: 'Barn' });

    await shareProject(context, 'Kilopeak project', project);

    const { manifest, fileEntries } = unpackBackup(context.services.sharing.sharedFiles[0].bytes);
    expect({ ...manifest.records, settings: manifest.settings, fileEntries }).toEqual({
      projects: [project],
      calculations: [calculation],
      equipment: [],
      documents: [],
      settings: {},
      fileEntries: {},
    });
  });
});
