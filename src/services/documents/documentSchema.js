import * as v from 'valibot';
import { RECORD_ENTRIES } from '../storage/recordEntries';

export const MAX_TITLE_LENGTH = 120;
export const PDF_MIME_TYPE = 'application/pdf';
export const EXTENSIONS_BY_MIME_TYPE = {
  [PDF_MIME_TYPE]: 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

const MAX_PAGE_COUNT = 100000;
const pageCountSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_PAGE_COUNT));

export const documentSchema = v.object({
  ...RECORD_ENTRIES,
  title: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TITLE_LENGTH)),
  mimeType: v.picklist(Object.keys(EXTENSIONS_BY_MIME_TYPE)),
  sizeBytes: v.pipe(v.number(), v.integer(), v.minValue(1)),
  /** null until text extraction has opened the file. */
  pageCount: v.nullable(pageCountSchema),
  /** The number of leading pages whose text is stored. Extraction resumes after them. */
  extractedPageCount: pageCountSchema,
  ocrState: v.picklist(['pending', 'done', 'failed']),
  failureReason: v.nullable(v.picklist(['noText', 'encrypted', 'damaged', 'interrupted'])),
});

export function isPdfDocument(userDocument) {
  return userDocument.mimeType === PDF_MIME_TYPE;
}
