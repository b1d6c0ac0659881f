import { strFromU8 } from 'fflate';
import { AppError } from '../errors/AppError';
import { PDF_MIME_TYPE } from './documentSchema';

const MAX_FILE_SIZE_MB = 200;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1e6;

// PDF readers accept bytes before the header and after the end marker, and real files have both.
const HEADER_SEARCH_BYTES = 1024;
const END_MARKER_SEARCH_BYTES = 64 * 1024;

async function hasMarker(files, uri, { marker, offset, length }) {
  const isLatin1 = true;
  return strFromU8(await files.readBytes(uri, offset, length), isLatin1).includes(marker);
}

/**
 * Returns the MIME type under which pickedFile is stored. Encryption and internal damage show only
 * when text extraction opens the file.
 *
 * @throws {AppError} If the file is empty, oversized, truncated, or neither a PDF nor an image.
 */
export async function validateDocumentFile(files, { uri, name, mimeType }) {
  const values = { name, maxSizeMb: MAX_FILE_SIZE_MB };
  const sizeBytes = await files.getSize(uri);
  if (sizeBytes === 0) {
    throw new AppError('documents.errors.empty', `${uri} has 0 bytes`, { values });
  }
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    const message = `sizeBytes must be at most ${MAX_FILE_SIZE_BYTES}, received ${sizeBytes}`;
    throw new AppError('documents.errors.oversized', message, { values });
  }
  if (mimeType?.startsWith('image/')) {
    return mimeType === 'image/png' ? 'image/png' : 'image/jpeg';
  }

  const header = { marker: '%PDF-', offset: 0, length: Math.min(sizeBytes, HEADER_SEARCH_BYTES) };
  if (!(await hasMarker(files, uri, header))) {
    throw new AppError('documents.errors.unsupported', `${uri} has no PDF header`, { values });
  }
  const length = Math.min(sizeBytes, END_MARKER_SEARCH_BYTES);
  if (!(await hasMarker(files, uri, { marker: '%%EOF', offset: sizeBytes - length, length }))) {
    throw new AppError('documents.errors.truncated', `${uri} has no %%EOF marker`, { values });
  }
  return PDF_MIME_TYPE;
}
