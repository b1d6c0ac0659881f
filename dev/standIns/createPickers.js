import { rejectConcurrentCalls } from './rejectConcurrentCalls';

/**
 * Returns stand-ins for the photo and document pickers. A pick takes the next queued file, and
 * with an empty queue the result of chooseFile({ mimeTypes }), where null is a cancellation.
 * A file is { name, mimeType, content: string | Uint8Array }.
 */
export function createPickers({ faults, disk, pickedFiles = [], chooseFile = async () => null }) {
  const queuedFiles = [...pickedFiles];

  const pickFile = rejectConcurrentCalls('pickFile', async ({ mimeTypes }) => {
    faults.throwIfFailing('pickerFails');
    const file = await (queuedFiles.shift() ?? chooseFile({ mimeTypes }));
    if (file === null) {
      return null;
    }
    const uri = disk.writeCacheFile(file.content, encodeURIComponent(file.name.split('.').pop()));
    return { uri, name: file.name, mimeType: file.mimeType, sizeBytes: disk.readFile(uri).length };
  });

  return {
    pickFile,

    async pickImage() {
      const file = await pickFile({ mimeTypes: ['image/*'] });
      return file && { uri: file.uri, name: file.name, mimeType: file.mimeType };
    },

    queueFile(file) {
      queuedFiles.push(file);
    },
  };
}
