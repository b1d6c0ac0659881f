import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The system pickers. They need no permission, return a cache copy, and null on cancel. */
export const pickers = {
  async pickImage() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (canceled) {
      return null;
    }
    const [{ uri, fileName, mimeType }] = assets;
    return { uri, name: fileName ?? Paths.basename(uri), mimeType: mimeType ?? null };
  },

  async pickFile({ mimeTypes }) {
    const { canceled, assets } = await getDocumentAsync({
      type: mimeTypes,
      copyToCacheDirectory: true,
    });
    if (canceled) {
      return null;
    }
    const [{ uri, name, mimeType, size }] = assets;
    return { uri, name, mimeType: mimeType ?? null, sizeBytes: size ?? null };
  },
};
