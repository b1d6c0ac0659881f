import { fitImageSize } from '../../src/services/device/fitImageSize';

/** Returns an image adapter that decodes and scales with a canvas. */
export function createCanvasImages({ faults, disk }) {
  return {
    async resizeImage(uri, { maxSizePx, format }) {
      faults.throwIfFailing('imageDecodeFails', 'diskFull');
      const bitmap = await createImageBitmap(new Blob([disk.readFile(uri)]));
      const { width, height } = fitImageSize(bitmap, maxSizePx);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: `image/${format}` });
      const bytes = new Uint8Array(await blob.arrayBuffer());
      return { uri: disk.writeCacheFile(bytes, format), width, height };
    },
  };
}
