import { strFromU8 } from 'fflate';
import { getFileName } from './createDisk';
import { rejectConcurrentCalls } from './rejectConcurrentCalls';

/**
 * Returns a stand-in for the share sheet, which stays open until the promise of
 * showShareSheet(sharedFile) resolves.
 */
export function createSharing({ faults, disk, showShareSheet = async () => {} }) {
  const sharedFiles = [];
  return {
    sharedFiles,

    shareFile: rejectConcurrentCalls('shareFile', async (uri, { mimeType, title }) => {
      faults.throwIfFailing('shareFails');
      const bytes = disk.readFile(uri);
      const name = getFileName(uri);
      const sharedFile = { uri, name, mimeType, title, bytes, getText: () => strFromU8(bytes) };
      sharedFiles.push(sharedFile);
      await showShareSheet(sharedFile);
    }),
  };
}
