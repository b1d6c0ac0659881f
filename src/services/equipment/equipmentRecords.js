import { sortByUpdatedAt } from '../storage/sortRecords';
import { removeRecordFiles } from '../storage/storedFiles';
import { LIST_KIND } from './equipmentSchema';

/** Returns the single entries among records, newest first. */
export function getUserEntries(records) {
  return sortByUpdatedAt(records.filter((record) => record.kind !== LIST_KIND));
}

/** Returns the bulk lists among records, newest first. */
export function getEquipmentLists(records) {
  return sortByUpdatedAt(records.filter((record) => record.kind === LIST_KIND));
}

/** Creates or replaces the record with entry.id, so a repeated save adds no duplicate. */
export function saveEntry(stores, entry) {
  const { records, createRecord, updateRecord } = stores.equipment.getState();
  const isStored = records.some((record) => record.id === entry.id);
  return isStored ? updateRecord(entry.id, entry) : createRecord(entry);
}

/** Removes an entry, or a bulk list with its file. */
export async function removeEquipment({ services, stores }, recordId) {
  await stores.equipment.getState().removeRecord(recordId);
  await removeRecordFiles(services.files, recordId);
}
