import { fromByteArray } from 'base64-js';
import { strFromU8 } from 'fflate';
import { resolveFileUri } from '../../src/services/device/resolveFileUri';
import { getFileName, STORED_DIRECTORY_URI, TEMPORARY_DIRECTORY_URI } from './createDisk';

function concatenateChunks(chunks) {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Returns a stand-in for the file system adapter on top of disk.
 *
 * @param {(assetModule: *) => Promise<Uint8Array>} options.readAsset Content of a bundled asset.
 */
export function createFiles({ faults, disk, readAsset = async () => new Uint8Array() }) {
  const assetModulesByUri = new Map();

  async function readFile(uri) {
    faults.throwIfFailing('fileReadFails');
    return assetModulesByUri.has(uri) ? readAsset(assetModulesByUri.get(uri)) : disk.readFile(uri);
  }

  function throwIfWriteFails() {
    faults.throwIfFailing('fileWriteFails', 'anyWriteFails', 'diskFull');
  }

  return {
    getStoredUri: (name) => resolveFileUri(STORED_DIRECTORY_URI, name),
    getTemporaryUri: (name) => resolveFileUri(TEMPORARY_DIRECTORY_URI, name),
    getDisplayUri: async (uri) => uri,
    getSize: async (uri) => (disk.hasFile(uri) ? disk.readFile(uri).length : null),
    readText: async (uri) => strFromU8(await readFile(uri)),
    readBase64: async (uri) => fromByteArray(await readFile(uri)),
    readBytes: async (uri, offset, length) =>
      new Uint8Array((await readFile(uri)).subarray(offset, offset + length)),

    async getAssetUri(assetModule) {
      const uri = `file:///assets/${assetModule}`;
      assetModulesByUri.set(uri, assetModule);
      return uri;
    },

    async listStoredNames() {
      const storedUris = disk.listUris().filter((uri) => uri.startsWith(STORED_DIRECTORY_URI));
      return storedUris.map(getFileName);
    },

    async writeText(uri, text) {
      throwIfWriteFails();
      disk.writeFile(uri, text);
    },

    async copy(sourceUri, destinationUri) {
      throwIfWriteFails();
      disk.writeFile(destinationUri, disk.readFile(sourceUri));
    },

    // A rename and a removal allocate no space, so they succeed on a full disk.
    async move(sourceUri, destinationUri) {
      faults.throwIfFailing('fileWriteFails', 'anyWriteFails');
      const bytes = disk.readFile(sourceUri);
      disk.removeFile(sourceUri);
      disk.writeFile(destinationUri, bytes);
    },

    async remove(uri) {
      faults.throwIfFailing('fileWriteFails', 'anyWriteFails');
      disk.removeFile(uri);
    },

    async openWriter(uri) {
      throwIfWriteFails();
      disk.writeFile(uri, '');
      const chunks = [];
      return {
        async write(bytes) {
          throwIfWriteFails();
          chunks.push(new Uint8Array(bytes));
        },
        async close() {
          disk.writeFile(uri, concatenateChunks(chunks));
        },
      };
    },
  };
}
