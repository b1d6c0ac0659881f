/**
 * An index is plain JSON that can be searched as soon as it is parsed. Rows and postings stay
 * serialized until a query needs them.
 *
 * groups         Runs of names with one kind and manufacturer: { kind, manufacturer, start, end }.
 * manufacturers  { name, keys } per manufacturer.
 * sources        The distinct entry sources.
 * rows           Per entry, the JSON text of [model, aliases, sourceIndex, specValues, id?].
 * keys           The search key of each name. An entry's names are its model, then its aliases.
 * rowIndexes     The row of each name.
 * groupIndexes   The group of each name.
 * postings       The encoded name indexes by trigram.
 */
import { createEntry, getDefaultEntryId, getModelNames, SPEC_KEYS_BY_KIND } from './entry';
import { getManufacturerKeys } from './manufacturers';
import { getSearchKey } from './searchKey';
import { encodePostings, getTrigrams, KEY_START } from './trigrams';

export const INDEX_FORMAT_VERSION = 1;
const SERIES_AND_POWER_PATTERN = /^([A-Z]+-)(\S+) (\d{3})$/;

/**
 * A datasheet names a series and lists its power classes ('TSM-NEG21C.20 690'). The label prints
 * the power class after the series prefix ('TSM-690NEG21C.20'), so that order is searched too.
 */
function getSearchNames(entry) {
  const names = getModelNames(entry);
  return entry.kind === 'module'
    ? [...names, entry.model.replace(SERIES_AND_POWER_PATTERN, '$1$3$2')]
    : names;
}

function getSpecValues({ kind, specs }) {
  const values = SPEC_KEYS_BY_KIND[kind].map((key) => specs[key] ?? null);
  while (values[values.length - 1] === null) {
    values.pop();
  }
  return values;
}

/**
 * Returns a builder that takes entries in batches. An entry with the id and specs of an earlier
 * one is skipped. With the same id and other specs it is a revision, and its id gets a suffix.
 */
export function createIndexBuilder() {
  const tables = { groups: [], rows: [], keys: [], rowIndexes: [], groupIndexes: [] };
  const sourceIndexesByJson = new Map();
  const revisionsById = new Map();
  const nameIndexesByTrigram = new Map();

  function addRow(entry, id) {
    const sourceJson = JSON.stringify(entry.source);
    if (!sourceIndexesByJson.has(sourceJson)) {
      sourceIndexesByJson.set(sourceJson, sourceIndexesByJson.size);
    }
    const fields = [
      entry.model,
      entry.aliases,
      sourceIndexesByJson.get(sourceJson),
      getSpecValues(entry),
    ];
    tables.rows.push(JSON.stringify(id === getDefaultEntryId(entry) ? fields : [...fields, id]));
  }

  function addName(key, { kind, manufacturer }) {
    const nameIndex = tables.keys.length;
    const lastGroup = tables.groups[tables.groups.length - 1];
    if (lastGroup?.kind === kind && lastGroup.manufacturer === manufacturer) {
      lastGroup.end = nameIndex + 1;
    } else {
      tables.groups.push({ kind, manufacturer, start: nameIndex, end: nameIndex + 1 });
    }
    tables.keys.push(key);
    tables.rowIndexes.push(tables.rows.length - 1);
    tables.groupIndexes.push(tables.groups.length - 1);
    new Set(getTrigrams(KEY_START + key)).forEach((trigram) => {
      if (!nameIndexesByTrigram.has(trigram)) {
        nameIndexesByTrigram.set(trigram, []);
      }
      nameIndexesByTrigram.get(trigram).push(nameIndex);
    });
  }

  function addEntry(entry) {
    const revisions = revisionsById.get(entry.id) ?? [];
    const revision = getSpecValues(entry).join();
    if (revisions.includes(revision)) {
      return;
    }
    revisionsById.set(entry.id, [...revisions, revision]);
    addRow(entry, revisions.length === 0 ? entry.id : `${entry.id}#${revisions.length + 1}`);
    new Set(getSearchNames(entry).map(getSearchKey)).forEach((key) => addName(key, entry));
  }

  function getIndex() {
    const postings = {};
    nameIndexesByTrigram.forEach((nameIndexes, trigram) => {
      postings[trigram] = encodePostings(nameIndexes);
    });
    const manufacturerNames = [...new Set(tables.groups.map((group) => group.manufacturer))];
    return {
      formatVersion: INDEX_FORMAT_VERSION,
      manufacturers: manufacturerNames.map((name) => ({ name, keys: getManufacturerKeys(name) })),
      sources: [...sourceIndexesByJson.keys()].map((sourceJson) => JSON.parse(sourceJson)),
      ...tables,
      postings,
    };
  }

  return { addEntries: (entries) => entries.forEach(addEntry), getIndex };
}

export function buildCatalogIndex(entries) {
  const builder = createIndexBuilder();
  builder.addEntries(entries);
  return builder.getIndex();
}

export function getEntryCount(index) {
  return index.rows.length;
}

export function getGroup(index, nameIndex) {
  return index.groups[index.groupIndexes[nameIndex]];
}

/** Returns whether the name belongs to an entry of kind. Kind null accepts every name. */
export function hasKind(index, nameIndex, kind) {
  return kind === null || getGroup(index, nameIndex).kind === kind;
}

/** Returns the entry that the name belongs to. */
export function getEntry(index, nameIndex) {
  const { kind, manufacturer } = getGroup(index, nameIndex);
  const [model, aliases, sourceIndex, specValues, id] = JSON.parse(
    index.rows[index.rowIndexes[nameIndex]],
  );
  const specs = {};
  specValues.forEach((value, position) => {
    specs[SPEC_KEYS_BY_KIND[kind][position]] = value;
  });
  return createEntry({
    id,
    kind,
    manufacturer,
    model,
    aliases,
    specs,
    source: index.sources[sourceIndex],
  });
}

/** Returns every entry of index, in the order of insertion. */
export function getAllEntries(index) {
  return index.rowIndexes.flatMap((rowIndex, nameIndex) =>
    rowIndex === index.rowIndexes[nameIndex - 1] ? [] : [getEntry(index, nameIndex)],
  );
}
