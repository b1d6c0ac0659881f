import * as v from 'valibot';
import { ENTRY_KINDS, SPEC_KEYS_BY_KIND, USER_SOURCE_TYPES } from '../catalog/entry';
import { RECORD_ENTRIES } from '../storage/recordEntries';

/** The kind of a record that stands for an imported bulk list. Other records are single entries. */
export const LIST_KIND = 'list';
export const INVERTER_TYPES = ['string', 'hybrid', 'micro'];

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

function createSpecsSchema(kind) {
  const entries = SPEC_KEYS_BY_KIND[kind].map((key) => {
    const valueSchema = key === 'inverterType' ? v.picklist(INVERTER_TYPES) : v.number();
    return [key, v.nullish(valueSchema, null)];
  });
  return v.object(Object.fromEntries(entries));
}

export const SPEC_SCHEMAS_BY_KIND = Object.fromEntries(
  ENTRY_KINDS.map((kind) => [kind, createSpecsSchema(kind)]),
);

function createEntrySchema(kind) {
  return v.object({
    ...RECORD_ENTRIES,
    kind: v.literal(kind),
    manufacturer: v.string(),
    model: v.pipe(v.string(), v.nonEmpty()),
    aliases: v.array(v.string()),
    specs: SPEC_SCHEMAS_BY_KIND[kind],
    source: v.object({
      type: v.picklist(USER_SOURCE_TYPES),
      date: v.pipe(v.string(), v.isoTimestamp()),
      title: v.optional(v.string()),
    }),
    docRef: v.null(),
  });
}

const listSchema = v.object({
  ...RECORD_ENTRIES,
  kind: v.literal(LIST_KIND),
  name: v.string(),
  sourceSizeBytes: countSchema,
  entryCount: countSchema,
  skippedRowCount: countSchema,
});

export const equipmentSchema = v.variant('kind', [
  ...ENTRY_KINDS.map(createEntrySchema),
  listSchema,
]);

export function getListFileName(listId) {
  return `${listId}.index.json`;
}

/** Returns the names of the stored files that belong to record. */
export function getEquipmentFileNames(record) {
  return record.kind === LIST_KIND ? [getListFileName(record.id)] : [];
}
