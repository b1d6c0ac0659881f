import { recognizeImageText } from '../ocr/recognizeImageText';
import { createTimeSlicer } from '../scheduling/createTimeSlicer';
import { throwIfAborted } from '../scheduling/throwIfAborted';
import { discardFile, removeRecordFiles } from '../storage/storedFiles';
import {
  getContentFileName,
  getIndexFileName,
  getSegmentFileName,
  PAGES_PER_SEGMENT,
} from './documentFiles';
import { findDocument } from './documentRecords';
import { createIndexEntry } from './search/pageIndex';

const FAILURE_REASONS_BY_ERROR_CODE = {
  'scan.errors.noText': 'noText',
  'documents.errors.encrypted': 'encrypted',
  'documents.errors.damaged': 'damaged',
};
const HYPHENATED_LINE_BREAK = /([a-zß-ÿ])[-\u00ad]\n(?=[a-zß-ÿ])/g;

function normalizePageText(text) {
  return text
    .normalize('NFC')
    .replace(HYPHENATED_LINE_BREAK, '$1')
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .trim();
}

/** Returns the page source of an image: one page, whose text comes from OCR. */
export function createImagePageSource(services, userDocument) {
  const imageUri = services.files.getStoredUri(getContentFileName(userDocument));
  return {
    openDocument: async () => ({ pageCount: 1 }),
    getPageText: () => recognizeImageText(services, imageUri),
  };
}

/** Returns the page texts of one segment, and extracts and stores them unless a run already has. */
async function loadSegment(context, { userDocument, pageSource, signal }, segment) {
  const { files } = context.services;
  const { segmentIndex, pageCount } = segment;
  const segmentUri = files.getStoredUri(getSegmentFileName(userDocument, segmentIndex));
  const firstPageNumber = segmentIndex * PAGES_PER_SEGMENT + 1;
  const lastPageNumber = Math.min(pageCount, firstPageNumber + PAGES_PER_SEGMENT - 1);
  if (lastPageNumber <= userDocument.extractedPageCount) {
    return (await files.readText(segmentUri)).split('\n');
  }

  const pageTexts = [];
  for (let pageNumber = firstPageNumber; pageNumber <= lastPageNumber; pageNumber += 1) {
    pageTexts.push(normalizePageText(await pageSource.getPageText(pageNumber)));
    throwIfAborted(signal);
  }
  await files.writeText(segmentUri, pageTexts.join('\n'));
  const { updateRecord } = context.stores.documents.getState();
  await updateRecord(userDocument.id, { pageCount, extractedPageCount: lastPageNumber });
  return pageTexts;
}

/** Writes the text segments and the page index. Returns whether any page has text. */
async function writeTextAndIndex(context, job) {
  const { files } = context.services;
  const { pageCount } = await job.pageSource.openDocument();
  const yieldIfDue = createTimeSlicer();
  const writer = await files.openWriter(files.getStoredUri(getIndexFileName(job.userDocument)));
  let hasText = false;
  try {
    for (let segmentIndex = 0; segmentIndex * PAGES_PER_SEGMENT < pageCount; segmentIndex += 1) {
      let textOffset = 0;
      for (const pageText of await loadSegment(context, job, { segmentIndex, pageCount })) {
        await writer.write(createIndexEntry(pageText, textOffset));
        textOffset += pageText.length + '\n'.length;
        hasText ||= pageText !== '';
        await yieldIfDue();
      }
    }
  } finally {
    await writer.close();
  }
  return hasText;
}

/**
 * Extracts and indexes the text of a pending document, resuming after its extractedPageCount, and
 * stores the outcome as ocrState and failureReason.
 *
 * @param {object} job.userDocument
 * @param {{ openDocument(): Promise<{ pageCount }>, getPageText(pageNumber): Promise<string> }}
 *   job.pageSource
 * @param {AbortSignal} [job.signal] Stops the run and leaves the document pending.
 * @returns {Promise<object | null>} The updated record; null if aborted or deleted meanwhile.
 *   Rejects only if the outcome cannot be stored.
 */
export async function extractDocumentText(context, job) {
  const { files } = context.services;
  const { userDocument, signal } = job;
  let failureReason;
  try {
    failureReason = (await writeTextAndIndex(context, job)) ? null : 'noText';
  } catch (error) {
    failureReason = FAILURE_REASONS_BY_ERROR_CODE[error.code] ?? 'interrupted';
  }

  const { records, updateRecord } = context.stores.documents.getState();
  if (findDocument(records, userDocument.id) === null) {
    await removeRecordFiles(files, userDocument.id);
    return null;
  }
  if (signal?.aborted) {
    return null;
  }
  if (failureReason !== null) {
    await discardFile(files, files.getStoredUri(getIndexFileName(userDocument)));
  }
  const ocrState = failureReason === null ? 'done' : 'failed';
  return updateRecord(userDocument.id, { ocrState, failureReason });
}
