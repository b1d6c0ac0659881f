import { sortByCreatedAt } from '../storage/sortRecords';
import { removeRecordFiles } from '../storage/storedFiles';
import { isPdfDocument, MAX_TITLE_LENGTH } from './documentSchema';

export function normalizeTitle(title) {
  // iOS reports file names with decomposed accents.
  return title.normalize('NFC').replace(/\s+/g, ' ').trim().slice(0, MAX_TITLE_LENGTH);
}

/** Returns the record with the given id, or null. */
export function findDocument(records, id) {
  return records.find((record) => record.id === id) ?? null;
}

/** Returns the pending document that was imported first and is not in skippedIds, or null. */
export function findNextPendingDocument(records, skippedIds) {
  const pendingRecords = records.filter(
    ({ id, ocrState }) => ocrState === 'pending' && !skippedIds.includes(id),
  );
  return sortByCreatedAt(pendingRecords).at(-1) ?? null;
}

export function renameDocument({ stores }, id, title) {
  return stores.documents.getState().updateRecord(id, { title: normalizeTitle(title) });
}

export async function deleteDocument({ services, stores }, id) {
  await stores.documents.getState().removeRecord(id);
  await removeRecordFiles(services.files, id);
}

/** Returns whether a second extraction can end differently. OCR can, since it may time out. */
export function canRetryExtraction(userDocument) {
  const { ocrState, failureReason } = userDocument;
  return ocrState === 'failed' && (failureReason === 'interrupted' || !isPdfDocument(userDocument));
}

export function requeueExtraction({ stores }, id) {
  return stores.documents.getState().updateRecord(id, { ocrState: 'pending', failureReason: null });
}
