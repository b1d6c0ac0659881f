const ASPECT_RATIO = 4 / 3;

/** Returns a stand-in for the image manipulator. It copies the bytes without decoding them. */
export function createImages({ faults, disk }) {
  return {
    async resizeImage(uri, { maxSizePx, format }) {
      faults.throwIfFailing('imageDecodeFails', 'diskFull');
      return {
        uri: disk.writeCacheFile(disk.readFile(uri), format === 'png' ? 'png' : 'jpg'),
        width: maxSizePx,
        height: Math.round(maxSizePx / ASPECT_RATIO),
      };
    },
  };
}
