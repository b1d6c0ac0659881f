import { addSamplePdf } from '../../../dev/sampleData/documents';
import { failEachWrite, getRecords, startContext } from '../../../test/storageContext';
import { getDocumentFileNames } from './documentFiles';
import { canRetryExtraction, deleteDocument, renameDocument } from './documentRecords';

async function startWithDocument() {
  const context = await startContext();
  const { id } = await addSamplePdf(context, 'Manual.pdf', Array(25).fill('Clamp zones'));
  return { ...context, id };
}

describe('renameDocument', () => {
  it('collapses the white space of the title', async () => {
    const context = await startWithDocument();

    const userDocument = await renameDocument(context, context.id, '  Roof \n A ');

    expect(userDocument.title).toBe('Roof A');
  });
});

describe('deleteDocument', () => {
  it('removes the files of that document only', async () => {
    const context = await startWithDocument();
    const otherDocument = await addSamplePdf(context, 'Other.pdf', ['Torque']);

    await deleteDocument(context, context.id);

    expect((await context.services.files.listStoredNames()).sort()).toEqual(
      getDocumentFileNames(otherDocument).sort(),
    );
  });

  it('leaves the document whole or absent when killed at any write', async () => {
    const outcomes = await failEachWrite({
      arrange: startWithDocument,
      operation: (context) => deleteDocument(context, context.id),
      failureCount: Infinity,
    });

    for (const { context, error } of outcomes) {
      const records = getRecords(await startContext(context.services), 'documents');
      expect(records).toHaveLength(error ? 1 : 0);
      expect((await context.services.files.listStoredNames()).sort()).toEqual(
        records.flatMap(getDocumentFileNames).sort(),
      );
    }
  });
});

describe('canRetryExtraction', () => {
  it.each([
    ['application/pdf', 'interrupted', true],
    ['application/pdf', 'noText', false],
    ['application/pdf', 'encrypted', false],
    ['image/jpeg', 'noText', true],
  ])('for %s with failureReason %s returns %s', (mimeType, failureReason, expected) => {
    expect(canRetryExtraction({ ocrState: 'failed', mimeType, failureReason })).toBe(expected);
  });
});
