import { STORED_DIRECTORY_URI } from '../standIns/createDisk';
import { clearPersistentMap, openPersistentMap } from './persistentMap';

const KEY_VALUE_DATABASE_NAME = 'kilopeak-key-values';
const FILE_DATABASE_NAME = 'kilopeak-files';

/** Returns the stand-ins' backing maps. Cache files are dropped on reload, as a phone may do. */
export async function openBrowserStorage() {
  return {
    valuesByKey: await openPersistentMap(KEY_VALUE_DATABASE_NAME),
    bytesByUri: await openPersistentMap(FILE_DATABASE_NAME, (uri) =>
      uri.startsWith(STORED_DIRECTORY_URI),
    ),
  };
}

export async function clearBrowserStorage() {
  await clearPersistentMap(KEY_VALUE_DATABASE_NAME);
  await clearPersistentMap(FILE_DATABASE_NAME);
}
