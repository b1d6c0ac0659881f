import { EXTENSIONS_BY_MIME_TYPE } from './documentSchema';

/** A text segment is a file with the text of this many consecutive pages, one page per line. */
export const PAGES_PER_SEGMENT = 20;

export function getContentFileName({ id, mimeType }) {
  return `${id}.${EXTENSIONS_BY_MIME_TYPE[mimeType]}`;
}

export function getSegmentFileName({ id }, segmentIndex) {
  return `${id}.text-${segmentIndex}.txt`;
}

export function getIndexFileName({ id }) {
  return `${id}.index`;
}

/** Returns the names of the complete files of userDocument; extraction may be writing others. */
export function getDocumentFileNames(userDocument) {
  const segmentCount = Math.ceil(userDocument.extractedPageCount / PAGES_PER_SEGMENT);
  return [
    getContentFileName(userDocument),
    ...Array.from({ length: segmentCount }, (_, index) => getSegmentFileName(userDocument, index)),
    ...(userDocument.ocrState === 'done' ? [getIndexFileName(userDocument)] : []),
  ];
}
