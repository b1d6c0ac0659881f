import { createSamplePdf } from '../../../dev/sampleData/createSamplePdf';
import { createPageSource } from '../../../dev/sampleData/documents';
import { createHeadlessServices } from '../../../dev/standIns/createHeadlessServices';
import { failEachWrite, getRecords, pickFile, startContext } from '../../../test/storageContext';
import { AppError } from '../errors/AppError';
import { getDocumentFileNames } from './documentFiles';
import { deleteDocument, renameDocument } from './documentRecords';
import { createImagePageSource, extractDocumentText } from './extractDocumentText';
import { importDocument } from './importDocument';
import { searchDocuments } from './search/searchDocuments';

const PAGE_TEXTS = Array.from({ length: 45 }, (_, pageIndex) => `Alarm A${101 + pageIndex}`);
const PDF_FILE = { name: 'Manual.pdf', content: createSamplePdf(PAGE_TEXTS) };
const IMAGE_FILE = { name: 'Label.jpg', mimeType: 'image/jpeg', content: 'pixels' };

async function startWithFile(file = PDF_FILE, serviceOptions = {}) {
  const context = await startContext(createHeadlessServices(serviceOptions));
  await importDocument(context, await pickFile(context, file));
  return context;
}

function getDocument(context) {
  return getRecords(context, 'documents')[0];
}

function extractText(context, job) {
  const defaultJob = {
    userDocument: getDocument(context),
    pageSource: createPageSource(PAGE_TEXTS),
  };
  return extractDocumentText(context, { ...defaultJob, ...job });
}

function extractImageText(context) {
  const pageSource = createImagePageSource(context.services, getDocument(context));
  return extractText(context, { pageSource });
}

/** Returns a page source that awaits action() before it returns page 30. */
function createInterruptedSource(action) {
  return {
    ...createPageSource(PAGE_TEXTS),
    async getPageText(pageNumber) {
      if (pageNumber === 30) {
        await action();
      }
      return PAGE_TEXTS[pageNumber - 1];
    },
  };
}

async function findPageNumber(context, text) {
  const { results } = await searchDocuments(context.services.files, [getDocument(context)], {
    text,
  });
  return results[0]?.pageNumber;
}

function findAllPageNumbers(context) {
  return Promise.all(PAGE_TEXTS.map((text) => findPageNumber(context, text)));
}

const ALL_PAGE_NUMBERS = PAGE_TEXTS.map((_, pageIndex) => pageIndex + 1);

describe('extractDocumentText', () => {
  it('makes every page searchable', async () => {
    const context = await startWithFile();

    await extractText(context);

    expect(await findAllPageNumbers(context)).toEqual(ALL_PAGE_NUMBERS);
  });

  it('stores its progress after each segment', async () => {
    const context = await startWithFile();
    const pageCounts = new Set();
    context.stores.documents.subscribe(({ records }) =>
      pageCounts.add(records[0].extractedPageCount),
    );

    await extractText(context);

    expect([...pageCounts]).toEqual([20, 40, 45]);
  });

  it('joins a word that is hyphenated at a line break', async () => {
    const context = await startWithFile();

    await extractText(context, { pageSource: createPageSource(['Die Leerlauf-\nspan-\nnung']) });

    expect(await findPageNumber(context, 'spannung')).toBe(1);
  });

  it('leaves an aborted document pending', async () => {
    const context = await startWithFile();
    const controller = new AbortController();
    const pageSource = createInterruptedSource(() => controller.abort());

    await extractText(context, { pageSource, signal: controller.signal });

    expect(getDocument(context)).toMatchObject({ ocrState: 'pending', extractedPageCount: 20 });
  });

  it('resumes after the last stored page', async () => {
    const context = await startWithFile();
    const failingSource = createInterruptedSource(() => Promise.reject(new Error('Process exit')));
    await extractText(context, { pageSource: failingSource });
    const pageSource = createPageSource(PAGE_TEXTS);
    jest.spyOn(pageSource, 'getPageText');

    await extractText(context, { pageSource });

    expect(pageSource.getPageText.mock.calls.flat()).toEqual(ALL_PAGE_NUMBERS.slice(20));
  });

  it('completes after a restart when killed at any write', async () => {
    const outcomes = await failEachWrite({
      arrange: startWithFile,
      operation: extractText,
      failureCount: Infinity,
    });

    for (const { context } of outcomes) {
      const restarted = await startContext(context.services);
      expect(getDocument(restarted).ocrState).toBe('pending');
      await extractText(restarted);
      expect(await findAllPageNumbers(restarted)).toEqual(ALL_PAGE_NUMBERS);
    }
  });

  it('never reports done when one write fails', async () => {
    const outcomes = await failEachWrite({
      arrange: startWithFile,
      operation: extractText,
      failureCount: 1,
    });

    expect(outcomes.map(({ context }) => getDocument(context).ocrState)).not.toContain('done');
  });

  it('rejects when the outcome cannot be stored', async () => {
    const context = await startWithFile();
    context.services.faults.enable('diskFull');

    await expect(extractText(context)).rejects.toThrow('diskFull');
  });

  it('leaves no file when the document is deleted meanwhile', async () => {
    const context = await startWithFile();
    const { id } = getDocument(context);

    await extractText(context, {
      pageSource: createInterruptedSource(() => deleteDocument(context, id)),
    });

    expect(await context.services.files.listStoredNames()).toEqual([]);
  });

  it('keeps a title that is changed meanwhile', async () => {
    const context = await startWithFile();
    const { id } = getDocument(context);

    await extractText(context, {
      pageSource: createInterruptedSource(() => renameDocument(context, id, 'Alarms')),
    });

    expect(getDocument(context)).toMatchObject({ title: 'Alarms', ocrState: 'done' });
  });

  it('fails with noText for a PDF without text', async () => {
    const context = await startWithFile();

    await extractText(context, { pageSource: createPageSource(['', ' \n']) });

    expect(getDocument(context)).toMatchObject({ ocrState: 'failed', failureReason: 'noText' });
  });

  it('keeps no index of a failed extraction', async () => {
    const context = await startWithFile();

    const userDocument = await extractText(context, { pageSource: createPageSource(['']) });

    expect(await context.services.files.listStoredNames()).toEqual(
      getDocumentFileNames(userDocument),
    );
  });

  it.each(['encrypted', 'damaged'])('fails with %s if opening reports it', async (reason) => {
    const context = await startWithFile();
    const error = new AppError(`documents.errors.${reason}`, 'Cannot open');

    await extractText(context, { pageSource: { openDocument: () => Promise.reject(error) } });

    expect(getDocument(context)).toMatchObject({ ocrState: 'failed', failureReason: reason });
  });

  it('finds a model in an image although OCR confused its characters', async () => {
    const context = await startWithFile(IMAGE_FILE, { recognizedText: 'Model:CS6K-3O0M5' });

    await extractImageText(context);

    expect(await findPageNumber(context, 'cs6k-300ms')).toBe(1);
  });

  it.each(['ocrThrows', 'ocrEmpty'])('fails with noText for an image when %s', async (fault) => {
    const context = await startWithFile(IMAGE_FILE, { enabledFaults: [fault] });

    await extractImageText(context);

    expect(getDocument(context)).toMatchObject({ ocrState: 'failed', failureReason: 'noText' });
  });
});
