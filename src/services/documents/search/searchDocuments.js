import { createTimeSlicer } from '../../scheduling/createTimeSlicer';
import { sortByCreatedAt } from '../../storage/sortRecords';
import { isPdfDocument } from '../documentSchema';
import { createTermMatcher } from './createTermMatcher';
import { findPageMatch } from './findPageMatch';
import { getTermBits, readIndex } from './indexLookup';
import { findCandidatePages } from './pageIndex';
import { parseDocumentQuery } from './parseDocumentQuery';

export const DEFAULT_RESULT_LIMIT = 20;
const TITLE_MATCH = { pageNumber: null, snippet: null, matchedText: null };

function compileTerm(term) {
  return {
    bits: getTermBits(term),
    findMatch: createTermMatcher(term),
    findOcrMatch: createTermMatcher(term, true),
  };
}

/** Returns where one alternative of the query may occur in userDocument, by title and index. */
function createCandidate(userDocument, indexBytes, terms) {
  const termsOutsideTitle = terms.filter((term) => term.findMatch(userDocument.title) === null);
  const isTitleMatch = termsOutsideTitle.length === 0;
  const pageTerms = isTitleMatch ? terms : termsOutsideTitle;
  const isPdf = isPdfDocument(userDocument);
  const canSearchText = indexBytes !== null && terms.some((term) => term.bits.length > 0);
  // OCR text may spell a term differently, so the filter must not exclude an image.
  const bits = isPdf ? pageTerms.flatMap((term) => term.bits) : [];
  return {
    userDocument,
    isTitleMatch,
    pages: canSearchText ? findCandidatePages(indexBytes, bits) : [],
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

async function rankCandidates(search, userDocuments, alternatives) {
  const candidates = [];
  for (const userDocument of sortByCreatedAt(userDocuments)) {
    await search.yieldIfDue();
    if (search.signal?.aborted) {
      break;
    }
    const indexBytes = await readIndex(search.files, userDocument).catch(() => {
      search.unreadableIds.add(userDocument.id);
      return null;
    });
    alternatives.forEach((terms, alternativeIndex) => {
      const candidate = createCandidate(userDocument, indexBytes, terms);
      if (candidate.isTitleMatch || candidate.pages.length > 0) {
        candidates.push({ ...candidate, alternativeIndex });
      }
    });
  }
  return candidates.sort(compareCandidates);
}

async function confirmCandidates(search, candidates, resultLimit) {
  const resultsById = new Map();
  for (const candidate of candidates) {
    const { userDocument, isTitleMatch } = candidate;
    if (resultsById.size >= resultLimit || search.signal?.aborted) {
      break;
    }
    if (resultsById.has(userDocument.id)) {
      continue;
    }
    const pageMatch = await findPageMatch(search.files, candidate, search.yieldIfDue).catch(() => {
      search.unreadableIds.add(userDocument.id);
      return null;
    });
    if (pageMatch !== null || isTitleMatch) {
      resultsById.set(userDocument.id, { userDocument, ...(pageMatch ?? TITLE_MATCH) });
    }
  }
  return [...resultsById.values()];
}

/**
 * Searches the titles and the text of userDocuments. The page indexes rank the documents, and text
 * is read only until resultLimit of them are confirmed. Nothing stays in memory between queries.
 *
 * @param {object} query See parseDocumentQuery.
 * @param {AbortSignal} [options.signal] Ends the search early, with the results so far.
 * @returns {Promise<{ results: object[], unreadableCount: number }>} results has at most one
 *   { userDocument, pageNumber, snippet, matchedText } per document, best first; the last three are
 *   null if only the title matches. unreadableCount documents could be searched by title only.
 */
export async function searchDocuments(files, userDocuments, query, options = {}) {
  const { resultLimit = DEFAULT_RESULT_LIMIT, signal } = options;
  const search = { files, signal, yieldIfDue: createTimeSlicer(), unreadableIds: new Set() };
  const alternatives = parseDocumentQuery(query).map((terms) => terms.map(compileTerm));
  const candidates = await rankCandidates(search, userDocuments, alternatives);
  const results = await confirmCandidates(search, candidates, resultLimit);
  return { results, unreadableCount: search.unreadableIds.size };
}
