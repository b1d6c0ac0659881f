import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { resolveFileUri } from './resolveFileUri';

/** A subdirectory, because on Android native libraries also write to Paths.document. */
function getStoredDirectory() {
  return new Directory(Paths.document, 'stored');
}

function prepareDestinationFile(uri) {
  const file = new File(uri);
  if (!file.parentDirectory.exists) {
    file.parentDirectory.create({ intermediates: true });
  }
  return file;
}

export const files = {
  getStoredUri: (name) => resolveFileUri(getStoredDirectory().uri, name),
  getTemporaryUri: (name) => resolveFileUri(Paths.cache.uri, name),
  getDisplayUri: async (uri) => uri,
  readText: async (uri) => new File(uri).text(),
  readBase64: async (uri) => new File(uri).base64(),

  async getAssetUri(assetModule) {
    // In a release build this copies the asset out of the app bundle, without the network.
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return asset.localUri;
  },

  async listStoredNames() {
    const directory = getStoredDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  async getSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async readBytes(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async writeText(uri, text) {
    prepareDestinationFile(uri).write(text);
  },

  async openWriter(uri) {
    const file = prepareDestinationFile(uri);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  async copy(sourceUri, destinationUri) {
    await new File(sourceUri).copy(prepareDestinationFile(destinationUri), { overwrite: true });
  },

  async move(sourceUri, destinationUri) {
    await new File(sourceUri).move(prepareDestinationFile(destinationUri), { overwrite: true });
  },

  async remove(uri) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },
};
