import { createFileName } from '../reports/createFileName';
import { discardFile } from '../storage/storedFiles';
import { BACKUP_MIME_TYPE } from './backupFormat';
import { createBackup, createProjectBackup } from './createBackup';

/** The draft that holds { fileName, createdAt } of the most recent backup file. */
export const LAST_BACKUP_DRAFT_KEY = 'lastBackup';

/**
 * Writes a backup to the cache and opens the share sheet. See createBackup for options and result.
 *
 * The file stays in the cache until the next backup: on Android the receiving app reads it after
 * the share sheet has closed.
 */
export async function shareBackup(context, title, options) {
  const { files, sharing, clock } = context.services;
  const { drafts, setDraft } = context.stores.drafts.getState();
  const previousFileName = drafts[LAST_BACKUP_DRAFT_KEY]?.fileName;
  if (previousFileName) {
    await discardFile(files, files.getTemporaryUri(previousFileName));
  }

  const now = clock.getNow();
  const fileName = createFileName([title], now, 'zip');
  const uri = files.getTemporaryUri(fileName);
  const result = await createBackup(context, uri, options);
  try {
    await sharing.shareFile(uri, { mimeType: BACKUP_MIME_TYPE, title });
  } catch (error) {
    await discardFile(files, uri);
    throw error;
  }
  setDraft(LAST_BACKUP_DRAFT_KEY, { fileName, createdAt: now.toISOString() });
  return result;
}

/** Opens the share sheet with a backup file that holds only project and its calculations. */
export async function shareProject(context, title, project) {
  const { files, sharing, clock } = context.services;
  const uri = files.getTemporaryUri(createFileName([title, project.name], clock.getNow(), 'zip'));
  await createProjectBackup(context, uri, project);
  await sharing.shareFile(uri, { mimeType: BACKUP_MIME_TYPE, title });
}
