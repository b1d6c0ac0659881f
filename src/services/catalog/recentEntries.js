import * as v from 'valibot';
import { ENTRY_KINDS, getEntryName } from './entry';
import { getResultEntries } from './searchResult';
import { searchCatalog } from './typedSearch';

export const RECENT_ENTRIES_DRAFT_KEY = 'recentEntries';
const MAX_RECENT_COUNT = 5;

/** A reference, not a copy, so that a corrected or deleted entry never returns with old values. */
const referencesSchema = v.fallback(
  v.array(v.object({ id: v.string(), kind: v.picklist(ENTRY_KINDS), name: v.string() })),
  [],
);

/** Returns draft with entry first. Each kind keeps its own most recent references. */
export function addRecentEntry(draft, entry) {
  const references = [
    { id: entry.id, kind: entry.kind, name: getEntryName(entry) },
    ...v.parse(referencesSchema, draft).filter(({ id }) => id !== entry.id),
  ];
  const evictedReference = references.filter(({ kind }) => kind === entry.kind)[MAX_RECENT_COUNT];
  return references.filter((reference) => reference !== evictedReference);
}

/** Returns the current version of each recent entry of kind (null for any) that still exists. */
export function getRecentEntries(draft, { indexes, userEntries, kind }) {
  const findEntry = (reference) =>
    userEntries.find(({ id }) => id === reference.id) ??
    getResultEntries(searchCatalog(indexes, reference.name, { kind: reference.kind })).find(
      ({ id }) => id === reference.id,
    );
  return v
    .parse(referencesSchema, draft)
    .filter((reference) => kind === null || reference.kind === kind)
    .map(findEntry)
    .filter(Boolean)
    .slice(0, MAX_RECENT_COUNT);
}
