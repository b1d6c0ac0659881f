import { readdirSync } from 'node:fs';
import path from 'node:path';
import { convertCecModuleRow } from '../../../src/services/catalog/cecModules';
import { hasPlusSign } from '../../../src/services/catalog/entry';
import { getSearchKey } from '../../../src/services/catalog/searchKey';
import { resolveProjectPath } from '../../projectFiles';
import { convertCecInverterRows } from './cecInverters';
import { readCsvRows } from '../readCsvRows';

function convertCecRows(kind, rows, source) {
  return kind === 'inverter'
    ? convertCecInverterRows(rows, source)
    : rows.map((row) => convertCecModuleRow(row, source)).filter(Boolean);
}

function getProductKey(entry) {
  return getSearchKey(entry.id) + (hasPlusSign(entry) ? '+' : '');
}

/** A product in both lists keeps its older name, because newer lists drop decimal points. */
function mergeLists(olderEntries, newerEntries) {
  const olderEntriesByKey = new Map(olderEntries.map((entry) => [getProductKey(entry), entry]));
  const newerKeys = new Set(newerEntries.map(getProductKey));
  return [
    ...olderEntries.filter((entry) => !newerKeys.has(getProductKey(entry))),
    ...newerEntries.map((entry) => {
      const { id, model } = olderEntriesByKey.get(getProductKey(entry)) ?? entry;
      return { ...entry, id, model };
    }),
  ];
}

/**
 * Returns the entries of every CEC list of kind in inputDirectory. The newest list that has a
 * model wins. A delisted model stays, because it is still installed on roofs.
 */
export function readCecLists(inputDirectory, kind) {
  const fileNames = readdirSync(resolveProjectPath(inputDirectory))
    .filter((fileName) => fileName.startsWith(`cec-${kind}s-`))
    .sort();
  let entries = [];
  for (const fileName of fileNames) {
    const date = /\d{4}-\d{2}-\d{2}/.exec(fileName)?.[0];
    if (date === undefined) {
      throw new Error(`File name ${fileName} must contain the list date as YYYY-MM-DD`);
    }
    const rows = readCsvRows(path.join(inputDirectory, fileName));
    const listEntries = convertCecRows(kind, rows, { type: 'cec', date });
    if (listEntries.length === 0) {
      throw new Error(`${fileName} has no ${kind} rows in the CSV layout of SAM`);
    }
    entries = mergeLists(entries, listEntries);
  }
  return entries;
}
