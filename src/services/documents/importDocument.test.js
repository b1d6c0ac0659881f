import { createSamplePdf } from '../../../dev/sampleData/createSamplePdf';
import { failEachWrite, getRecords, pickFile, startContext } from '../../../test/storageContext';
import { getContentFileName, getDocumentFileNames } from './documentFiles';
import { importDocument } from './importDocument';
import { MAX_FILE_SIZE_BYTES } from './validateDocumentFile';

const PDF_BYTES = createSamplePdf(['Clamp zones']);
const PDF_FILE = { name: 'Manual.pdf', mimeType: 'application/pdf', content: PDF_BYTES };
const IMAGE_FILE = { name: 'Label.HEIC', mimeType: 'image/heic', content: 'pixels' };

async function importFile(context, file) {
  return importDocument(context, await pickFile(context, file));
}

describe('importDocument', () => {
  let context;

  beforeEach(async () => {
    context = await startContext();
  });

  it('creates a pending record titled after the file', async () => {
    expect(await importFile(context, PDF_FILE)).toMatchObject({
      title: 'Manual',
      mimeType: 'application/pdf',
      sizeBytes: PDF_BYTES.length,
      ocrState: 'pending',
    });
  });

  it('moves the unchanged PDF from the cache into app storage', async () => {
    const { disk, files } = context.services;

    const storedUri = files.getStoredUri(getContentFileName(await importFile(context, PDF_FILE)));

    expect(disk.listUris()).toEqual([storedUri]);
    expect(disk.readFile(storedUri)).toEqual(PDF_BYTES);
  });

  it('stores a HEIC image as JPEG', async () => {
    expect(await importFile(context, IMAGE_FILE)).toMatchObject({ mimeType: 'image/jpeg' });
  });

  it.each([null, 'application/octet-stream', 'image/jpeg'])(
    'recognizes a PDF for which the picker reports the type %s',
    async (mimeType) => {
      const userDocument = await importFile(context, { ...PDF_FILE, name: 'DOC-0001', mimeType });

      expect(userDocument.mimeType).toBe('application/pdf');
    },
  );

  it.each([null, 'application/octet-stream'])(
    'recognizes an image for which the picker reports the type %s',
    async (mimeType) => {
      const userDocument = await importFile(context, { ...IMAGE_FILE, mimeType });

      expect(userDocument.mimeType).toBe('image/jpeg');
    },
  );

  it('accepts a PDF with padding after its end marker', async () => {
    const content = Buffer.concat([PDF_BYTES, Buffer.alloc(4096)]);

    expect(await importFile(context, { ...PDF_FILE, content })).toHaveProperty('id');
  });

  it.each([
    ['../<b>Roof & "A".pdf', '../<b>Roof & "A"'],
    ['SB5.0-1AV-41', 'SB5.0-1AV-41'],
    ['Gera\u0308t.PDF', 'Gerät'],
    ['SG5.0RS_User_Manual.pdf', 'SG5.0RS User Manual'],
    ['Quick%20guide.pdf', 'Quick guide'],
    ['.pdf', '.pdf'],
    [`${'x'.repeat(200)}.pdf`, 'x'.repeat(120)],
  ])('derives a title from the file name %s', async (name, expectedTitle) => {
    expect((await importFile(context, { ...PDF_FILE, name })).title).toBe(expectedTitle);
  });

  it.each([
    ['empty', ''],
    ['truncated', PDF_BYTES.slice(0, -40)],
    ['unsupported', '<html>Please sign in</html>'],
  ])('refuses a file that is %s, by name', async (cause, content) => {
    await expect(importFile(context, { ...PDF_FILE, content })).rejects.toMatchObject({
      code: `documents.errors.${cause}`,
      values: { name: 'Manual.pdf' },
    });
  });

  it('refuses a file above 200 MB', async () => {
    jest.spyOn(context.services.files, 'getSize').mockResolvedValue(MAX_FILE_SIZE_BYTES + 1);

    await expect(importFile(context, PDF_FILE)).rejects.toMatchObject({
      code: 'documents.errors.oversized',
      values: { maxSizeMb: 200 },
    });
  });

  it('refuses an image that cannot be decoded', async () => {
    context.services.faults.enable('imageDecodeFails');

    await expect(importFile(context, IMAGE_FILE)).rejects.toMatchObject({
      code: 'documents.errors.unreadableImage',
    });
  });

  it('leaves no file when the disk is full', async () => {
    context.services.faults.enable('diskFull');

    await expect(importFile(context, PDF_FILE)).rejects.toThrow('diskFull');
    expect(context.services.disk.listUris()).toEqual([]);
  });

  it.each([
    ['a PDF', PDF_FILE],
    ['an image', IMAGE_FILE],
  ])('stores %s whole or not at all when killed at any write', async (_, file) => {
    const outcomes = await failEachWrite({
      arrange: startContext,
      operation: (arranged) => importFile(arranged, file),
      failureCount: Infinity,
    });

    for (const { context: killed, error } of outcomes) {
      const records = getRecords(await startContext(killed.services), 'documents');
      expect(records).toHaveLength(error ? 0 : 1);
      expect(await killed.services.files.listStoredNames()).toEqual(
        records.flatMap(getDocumentFileNames),
      );
    }
  });
});
