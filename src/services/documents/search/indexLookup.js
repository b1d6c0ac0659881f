import { getIndexFileName } from '../documentFiles';
import { canStartInsideWord } from './createTermMatcher';
import { findCandidatePages, getFilterBits, getIndexSizeBytes } from './pageIndex';
import { parseDocumentQuery } from './parseDocumentQuery';

export function getTermBits(term) {
  return getFilterBits(term.key, canStartInsideWord(term) ? [] : [0]);
}

/** Returns whether the typed text is long enough for the index. If not, it matches titles only. */
export function canSearchPages(text) {
  return parseDocumentQuery({ text }).some((terms) => terms.flatMap(getTermBits).length > 0);
}

/** Returns the bytes of the page index of userDocument, or null if it has none. */
export async function readIndex(files, userDocument) {
  if (userDocument.ocrState !== 'done') {
    return null;
  }
  const uri = files.getStoredUri(getIndexFileName(userDocument));
  return files.readBytes(uri, 0, getIndexSizeBytes(userDocument.pageCount));
}

/** Returns the pages that may contain the typed text, or null without a readable index. */
export async function findCandidatePageNumbers(files, userDocument, text) {
  const indexBytes = await readIndex(files, userDocument).catch(() => null);
  if (indexBytes === null) {
    return null;
  }
  const pages = parseDocumentQuery({ text }).flatMap((terms) =>
    findCandidatePages(indexBytes, terms.flatMap(getTermBits)),
  );
  return [...new Set(pages.map(({ pageIndex }) => pageIndex + 1))];
}
