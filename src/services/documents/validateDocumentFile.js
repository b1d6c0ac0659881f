import { strFromU8 } from 'fflate';
import { AppError } from '../errors/AppError';
import { PDF_MIME_TYPE } from './documentSchema';

export const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|png|hei[cf]|webp|gif|bmp|tiff?|avif)$/i;

const MAX_FILE_SIZE_MB = 200;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1e6;

// PDF readers accept bytes before the header and after the end marker, and real files have both.
const HEADER_SEARCH_BYTES = 1024;
const END_MARKER_SEARCH_BYTES = 64 * 1024;

async function hasMarker(files, uri, { marker, offset, length }) {
  const isLatin1 = true;
  return strFromU8(await files.readBytes(uri, offset, length), isLatin1).includes(marker);
}

/** A picker reports no type, or a generic one, for some files from mail and cloud apps. */
function getStoredImageType({ uri, name, mimeType }) {
  if (!mimeType?.startsWith('image/') && !IMAGE_EXTENSION_PATTERN.test(name)) {
    const message = `${uri} has no PDF header, and mimeType ${mimeType} is not an image type`;
    throw new AppError('documents.errors.unsupported', message, { values: { name } });
  }
  return mimeType === 'image/png' || /\.png$/i.test(name) ? 'image/png' : 'image/jpeg';
}

/**
 * Returns the MIME type under which pickedFile is stored. Encryption and internal damage show only
 * when text extraction opens the file.
 *
 * @throws {AppError} If the file is empty, oversized, truncated, or neither a PDF nor an image.
 */
export async function validateDocumentFile(files, pickedFile) {
  const { uri, name } = pickedFile;
  const values = { name, maxSizeMb: MAX_FILE_SIZE_MB };
  const sizeBytes = await files.getSize(uri);
  if (sizeBytes === 0) {
    throw new AppError('documents.errors.empty', `${uri} has 0 bytes`, { values });
  }
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    const message = `sizeBytes must be at most ${MAX_FILE_SIZE_BYTES}, received ${sizeBytes}`;
    throw new AppError('documents.errors.oversized', message, { values });
  }

  const header = { marker: '%PDF-', offset: 0, length: Math.min(sizeBytes, HEADER_SEARCH_BYTES) };
  if (!(await hasMarker(files, uri, header))) {
    return getStoredImageType(pickedFile);
  }
  const length = Math.min(sizeBytes, END_MARKER_SEARCH_BYTES);
  if (!(await hasMarker(files, uri, { marker: '%%EOF', offset: sizeBytes - length, length }))) {
    throw new AppError('documents.errors.truncated', `${uri} has no %%EOF marker`, { values });
  }
  return PDF_MIME_TYPE;
}
