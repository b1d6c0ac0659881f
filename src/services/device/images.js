import { ImageManipulator } from 'expo-image-manipulator';
import { fitImageSize } from './fitImageSize';

const JPEG_QUALITY = 0.9;

export const images = {
  /** Writes an upright copy to the cache. Decoding also converts HEIC and applies EXIF rotation. */
  async resizeImage(uri, { maxSizePx, format }) {
    const context = ImageManipulator.manipulate(uri);
    let originalImage;
    let resizedImage;
    try {
      originalImage = await context.renderAsync();
      resizedImage = await context.resize(fitImageSize(originalImage, maxSizePx)).renderAsync();
      const result = await resizedImage.saveAsync({ format, compress: JPEG_QUALITY });
      return { uri: result.uri, width: result.width, height: result.height };
    } finally {
      // A decoded photo holds about 50 MB of native memory until it is released.
      context.release();
      originalImage?.release();
      resizedImage?.release();
    }
  },
};
