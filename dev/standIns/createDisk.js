import { strToU8 } from 'fflate';

export const STORED_DIRECTORY_URI = 'file:///documents/';
export const TEMPORARY_DIRECTORY_URI = 'file:///cache/';

export function getFileName(uri) {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

/**
 * Returns the in-memory disk that the stand-ins share. Its operations are synchronous and ignore
 * faults, so tests also use it to arrange and inspect files.
 */
export function createDisk(bytesByUri = new Map()) {
  let generatedNameCount = 0;

  const disk = {
    listUris: () => [...bytesByUri.keys()],
    hasFile: (uri) => bytesByUri.has(uri),
    removeFile: (uri) => bytesByUri.delete(uri),

    readFile(uri) {
      if (!bytesByUri.has(uri)) {
        throw new Error(`File does not exist: ${uri}`);
      }
      return bytesByUri.get(uri);
    },

    /** @param {string | Uint8Array} content A string is written as UTF-8. */
    writeFile(uri, content) {
      bytesByUri.set(uri, typeof content === 'string' ? strToU8(content) : content);
    },

    /** Writes a cache file under a generated name, as native modules do, and returns its URI. */
    writeCacheFile(content, extension) {
      generatedNameCount += 1;
      const uri = `${TEMPORARY_DIRECTORY_URI}generated/${generatedNameCount}.${extension}`;
      disk.writeFile(uri, content);
      return uri;
    },
  };
  return disk;
}
