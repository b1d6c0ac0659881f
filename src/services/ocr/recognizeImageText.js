import { AppError } from '../errors/AppError';

export const OCR_TIMEOUT_MS = 20000;
const MAX_IMAGE_SIZE_PX = 2000;

/** Re-encoding converts HEIC to JPEG and applies the EXIF rotation. */
async function recognizeJpegCopy({ images, files, recognizeText }, imageUri) {
  const jpeg = await images.resizeImage(imageUri, { maxSizePx: MAX_IMAGE_SIZE_PX, format: 'jpeg' });
  try {
    const { text } = await recognizeText(jpeg.uri);
    return text.trim();
  } finally {
    // The copy is in the cache directory, which the system clears if this removal fails.
    await files.remove(jpeg.uri).catch(() => {});
  }
}

function rejectAfterTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Timeout after ${timeoutMs} ms`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/**
 * Returns the text that the on-device recognizer finds in the image at imageUri.
 *
 * @throws {AppError} scan.errors.noText if the text is empty, if decoding or recognition throws,
 *   or after OCR_TIMEOUT_MS.
 */
export async function recognizeImageText(services, imageUri) {
  let text;
  try {
    text = await rejectAfterTimeout(recognizeJpegCopy(services, imageUri), OCR_TIMEOUT_MS);
  } catch (cause) {
    throw new AppError('scan.errors.noText', `Text recognition failed for ${imageUri}`, { cause });
  }
  if (text === '') {
    throw new AppError('scan.errors.noText', `recognizeText returned no text for ${imageUri}`);
  }
  return text;
}
