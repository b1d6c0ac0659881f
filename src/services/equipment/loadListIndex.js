import * as v from 'valibot';
import { INDEX_FORMAT_VERSION } from '../catalog/catalogIndex';
import { getListFileName } from './equipmentSchema';

// A restored backup can hold any JSON. Checking each of the rows would double the load time.
const largeArraySchema = v.custom(Array.isArray);
const indexSchema = v.looseObject({
  formatVersion: v.literal(INDEX_FORMAT_VERSION),
  manufacturers: v.array(v.object({ name: v.string(), keys: v.array(v.string()) })),
  sources: largeArraySchema,
  groups: largeArraySchema,
  rows: largeArraySchema,
  keys: largeArraySchema,
  rowIndexes: largeArraySchema,
  groupIndexes: largeArraySchema,
  postings: v.object({}),
});

const indexPromisesByList = new WeakMap();

async function readListIndex(files, list) {
  const index = JSON.parse(await files.readText(files.getStoredUri(getListFileName(list.id))));
  v.assert(indexSchema, index);
  return index;
}

/** Returns the catalog index of a bulk list record. It is read once; a failed read is repeated. */
export function loadListIndex(files, list) {
  if (!indexPromisesByList.has(list)) {
    const indexPromise = readListIndex(files, list);
    indexPromise.catch(() => indexPromisesByList.delete(list));
    indexPromisesByList.set(list, indexPromise);
  }
  return indexPromisesByList.get(list);
}
