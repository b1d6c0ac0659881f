import { v4 as createUuid } from 'uuid';
import { AppError } from '../errors/AppError';
import { discardFile, removeRecordFiles } from '../storage/storedFiles';
import { getContentFileName } from './documentFiles';
import { normalizeTitle } from './documentRecords';
import { PDF_MIME_TYPE } from './documentSchema';
import { IMAGE_EXTENSION_PATTERN, validateDocumentFile } from './validateDocumentFile';

/** An attachment that was saved without its extension has the generic type. */
export const IMPORT_MIME_TYPES = [PDF_MIME_TYPE, 'image/*', 'application/octet-stream'];

const MAX_IMAGE_SIZE_PX = 4096;

function getTitle(fileName) {
  const baseName = fileName.replace(/\.pdf$/i, '').replace(IMAGE_EXTENSION_PATTERN, '');
  return normalizeTitle(baseName.replace(/_|%20/g, ' ')) || fileName;
}

/** Re-encoding converts HEIC, applies the EXIF rotation and bounds the viewer's memory. */
async function storeImage({ files, images }, pickedFile, { storedUri, mimeType }) {
  const format = mimeType === 'image/png' ? 'png' : 'jpeg';
  let image;
  try {
    image = await images.resizeImage(pickedFile.uri, { maxSizePx: MAX_IMAGE_SIZE_PX, format });
  } catch (cause) {
    throw new AppError('documents.errors.unreadableImage', `Cannot re-encode ${pickedFile.uri}`, {
      values: { name: pickedFile.name },
      cause,
    });
  }
  await files.move(image.uri, storedUri);
}

/**
 * Moves pickedFile, the picker's cache copy, into the library and returns its record, whose text
 * extraction is pending. A failed import leaves neither a record nor a file.
 */
export async function importDocument({ services, stores }, pickedFile) {
  const { files } = services;
  const id = createUuid();
  try {
    const mimeType = await validateDocumentFile(files, pickedFile);
    const storedUri = files.getStoredUri(getContentFileName({ id, mimeType }));
    if (mimeType === PDF_MIME_TYPE) {
      await files.move(pickedFile.uri, storedUri);
    } else {
      await storeImage(services, pickedFile, { storedUri, mimeType });
    }
    return await stores.documents.getState().createRecord({
      id,
      title: getTitle(pickedFile.name),
      mimeType,
      sizeBytes: await files.getSize(storedUri),
      pageCount: null,
      extractedPageCount: 0,
      ocrState: 'pending',
      failureReason: null,
    });
  } catch (error) {
    await removeRecordFiles(files, id);
    throw error;
  } finally {
    await discardFile(files, pickedFile.uri);
  }
}
