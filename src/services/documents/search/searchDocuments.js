import { createTimeSlicer } from '../../scheduling/createTimeSlicer';
import { throwIfAborted } from '../../scheduling/throwIfAborted';
import { getIndexFileName } from '../documentFiles';
import { sortByImportTime } from '../documentRecords';
import { isPdfDocument } from '../documentSchema';
import { createTermMatcher } from './createTermMatcher';
import { findPageMatch } from './findPageMatch';
import {
  findCandidatePages,
  getFilterBits,
  getIndexSizeBytes,
  MIN_INDEXED_KEY_LENGTH,
} from './pageIndex';
import { parseDocumentQuery } from './parseDocumentQuery';

export const DEFAULT_RESULT_LIMIT = 20;
const EMPTY_INDEX = new Uint8Array(0);
const TITLE_MATCH = { pageNumber: null, snippet: null };

function compileTerm(term) {
  return {
    isIndexed: term.key.length >= MIN_INDEXED_KEY_LENGTH,
    bits: getFilterBits(term.key),
    findMatch: createTermMatcher(term),
    findOcrMatch: createTermMatcher(term, true),
  };
}

async function readIndex(files, userDocument) {
  if (userDocument.ocrState !== 'done') {
    return EMPTY_INDEX;
  }
  const uri = files.getStoredUri(getIndexFileName(userDocument));
  return files.readBytes(uri, 0, getIndexSizeBytes(userDocument.pageCount));
}

/** Returns where one alternative of the query may occur in userDocument, by title and index. */
function createCandidate(userDocument, indexBytes, terms) {
  const termsOutsideTitle = terms.filter((term) => term.findMatch(userDocument.title) === null);
  const isTitleMatch = termsOutsideTitle.length === 0;
  const pageTerms = isTitleMatch ? terms : termsOutsideTitle;
  const isPdf = isPdfDocument(userDocument);
  // OCR text may spell a term differently, so the filter must not exclude an image.
  const bits = isPdf ? pageTerms.flatMap((term) => term.bits) : [];
  return {
    userDocument,
    isTitleMatch,
    pages: terms.some((term) => term.isIndexed) ? findCandidatePages(indexBytes, bits) : [],
    matchers: pageTerms.map((term) => (isPdf ? term.findMatch : term.findOcrMatch)),
  };
}

function compareCandidates(first, second) {
  return (
    first.alternativeIndex - second.alternativeIndex ||
    second.isTitleMatch - first.isTitleMatch ||
    second.pages.length - first.pages.length
  );
}

/**
 * Searches the titles and the text of userDocuments. The page indexes rank the documents, and text
 * is read only until resultLimit of them are confirmed. Nothing stays in memory between queries.
 *
 * @param {object} query See parseDocumentQuery.
 * @returns {Promise<{ results: object[], unreadableCount: number }>} results has at most one
 *   { userDocument, pageNumber, snippet } per document, best first; pageNumber and snippet are null
 *   if only the title matches. unreadableCount documents could be searched by title only.
 */
export async function searchDocuments(files, userDocuments, query, options = {}) {
  const { resultLimit = DEFAULT_RESULT_LIMIT, signal } = options;
  const alternatives = parseDocumentQuery(query).map((terms) => terms.map(compileTerm));
  const yieldIfDue = createTimeSlicer();
  const unreadableIds = new Set();

  function recoverFromReadError(userDocument) {
    unreadableIds.add(userDocument.id);
    return null;
  }

  const candidates = [];
  for (const userDocument of sortByImportTime(userDocuments)) {
    await yieldIfDue();
    throwIfAborted(signal);
    const indexBytes = await readIndex(files, userDocument).catch(() =>
      recoverFromReadError(userDocument),
    );
    alternatives.forEach((terms, alternativeIndex) => {
      const candidate = createCandidate(userDocument, indexBytes ?? EMPTY_INDEX, terms);
      if (candidate.isTitleMatch || candidate.pages.length > 0) {
        candidates.push({ ...candidate, alternativeIndex });
      }
    });
  }

  const resultsById = new Map();
  for (const candidate of candidates.sort(compareCandidates)) {
    const { userDocument, isTitleMatch } = candidate;
    if (resultsById.size < resultLimit && !resultsById.has(userDocument.id)) {
      throwIfAborted(signal);
      const pageMatch = await findPageMatch(files, candidate, yieldIfDue).catch(() =>
        recoverFromReadError(userDocument),
      );
      if (pageMatch !== null || isTitleMatch) {
        resultsById.set(userDocument.id, { userDocument, ...(pageMatch ?? TITLE_MATCH) });
      }
    }
  }
  return { results: [...resultsById.values()], unreadableCount: unreadableIds.size };
}
