import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { createSamplePdf } from '../../../dev/sampleData/createSamplePdf';
import {
  createBackupBytes,
  packBackup,
  readBackupBytes,
  restoreBackupBytes,
  startFilledContext,
  unpackBackup,
} from '../../../test/backupBuilders';
import { getStoredData, startContext } from '../../../test/storageContext';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };
const REFUSAL_PATTERN = /^backup\.errors\.(foreign|damaged|newerVersion)$/;

let source;
let backupBytes;

beforeAll(async () => {
  source = await startFilledContext();
  backupBytes = await createBackupBytes(source);
});

/** Returns the code of the refusal, the message of any other error, or null if content is valid. */
async function getRefusalCode(content) {
  return readBackupBytes(await startContext(), content).then(
    () => null,
    (error) => error.code ?? error.message,
  );
}

function editBackup(editContent) {
  const content = unpackBackup(backupBytes);
  editContent(content);
  return packBackup(content);
}

describe('readBackup', () => {
  it('changes no stored data', async () => {
    const context = await startContext();
    const expectedData = await getStoredData(context.services);

    await readBackupBytes(context, backupBytes);

    expect(await getStoredData(context.services)).toEqual(expectedData);
  });

  it('names the file that it refuses', async () => {
    await expect(readBackupBytes(await startContext(), 'text')).rejects.toMatchObject({
      values: { name: 'backup.zip' },
    });
  });

  it.each([
    ['an empty file', ''],
    ['a PDF', createSamplePdf(['Cover'])],
    ['the ZIP of another app', zipSync({ 'photo.jpg': strToU8('pixels') })],
  ])('refuses %s as foreign', async (_, content) => {
    expect(await getRefusalCode(content)).toBe('backup.errors.foreign');
  });

  it.each([
    { formatVersion: 2, schemaVersion: 1 },
    { formatVersion: 1, schemaVersion: 2 },
  ])('refuses %j as newer, whatever else the manifest holds', async (manifest) => {
    expect(await getRefusalCode(await packBackup({ manifest }))).toBe('backup.errors.newerVersion');
  });

  it.each([
    ['an invalid record', ({ manifest }) => delete manifest.records.projects[0].name],
    ['a repeated id', ({ manifest: { records } }) => records.projects.push(records.projects[0])],
    ['a path as id', ({ manifest }) => Object.assign(manifest.records.projects[0], { id: '../x' })],
    ['invalid settings', ({ manifest }) => Object.assign(manifest.settings, { language: 'xx' })],
    ['a missing file', ({ fileEntries }) => delete fileEntries[Object.keys(fileEntries)[0]]],
  ])('refuses a backup with %s as damaged', async (_, editContent) => {
    expect(await getRefusalCode(await editBackup(editContent))).toBe('backup.errors.damaged');
  });

  it('does not blame the file for a full disk', async () => {
    const context = await startContext();
    context.services.faults.enable('diskFull');

    await expect(readBackupBytes(context, backupBytes)).rejects.toThrow('diskFull');
  });

  it('refuses arbitrary bytes', async () => {
    const property = fc.asyncProperty(fc.uint8Array({ size: 'medium' }), async (bytes) => {
      expect(await getRefusalCode(bytes)).toMatch(REFUSAL_PATTERN);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('refuses arbitrary text or JSON as the manifest', async () => {
    const manifests = fc.oneof(fc.string({ unit: 'grapheme' }), fc.json());
    const property = fc.asyncProperty(manifests, async (manifest) => {
      expect(await getRefusalCode(await packBackup({ manifest }))).toMatch(REFUSAL_PATTERN);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('refuses arbitrary JSON as a record', async () => {
    const kinds = fc.constantFrom('projects', 'calculations', 'equipment', 'documents');
    const property = fc.asyncProperty(kinds, fc.jsonValue(), async (kind, record) => {
      const content = await editBackup(({ manifest }) => manifest.records[kind].push(record));

      expect(await getRefusalCode(content)).toBe('backup.errors.damaged');
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('refuses a backup that is truncated at any length', async () => {
    const property = fc.asyncProperty(fc.nat(backupBytes.length - 1), async (length) => {
      expect(await getRefusalCode(backupBytes.slice(0, length))).toMatch(REFUSAL_PATTERN);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('refuses a backup with one changed byte, unless its content is unaffected', async () => {
    const expectedData = await getStoredData(source.services);
    const offsets = fc.nat(backupBytes.length - 1);
    const property = fc.asyncProperty(
      offsets,
      fc.integer({ min: 1, max: 255 }),
      async (offset, mask) => {
        const content = backupBytes.with(offset, backupBytes[offset] ^ mask);
        if (REFUSAL_PATTERN.test(await getRefusalCode(content))) {
          return;
        }
        const context = await startContext();
        await restoreBackupBytes(context, content);

        expect(await getStoredData(context.services)).toEqual(expectedData);
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
