/**
 * Builds the search index of the bundled catalog. To use a newer CEC list, add it to data/catalog
 * as cec-modules-YYYY-MM-DD.csv or cec-inverters-YYYY-MM-DD.csv.
 */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { buildCatalogIndex } from '../../src/services/catalog/catalogIndex';
import { convertCecModuleRow } from '../../src/services/catalog/cecModules';
import { getSearchKey } from '../../src/services/catalog/searchKey';
import { readProjectFile, resolveProjectPath, writeProjectFile } from '../projectFiles';
import { convertCecInverterRows } from './catalog/cecInverters';
import { convertDatasheetRow } from './catalog/datasheets';
import { convertOptimizer } from './catalog/optimizers';

const INPUT_DIRECTORY = 'data/catalog';
const OUTPUT_FILE = 'src/services/catalog/generated/catalogIndex.json';
const compareNames = new Intl.Collator('en', { numeric: true }).compare;

function readCsvRows(filePath) {
  return Papa.parse(readProjectFile(filePath), { header: true, skipEmptyLines: true }).data;
}

function convertCecRows(kind, rows, source) {
  return kind === 'inverter'
    ? convertCecInverterRows(rows, source)
    : rows.map((row) => convertCecModuleRow(row, source)).filter(Boolean);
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
    const listKeys = new Set(listEntries.map((entry) => getSearchKey(entry.id)));
    entries = [...entries.filter((entry) => !listKeys.has(getSearchKey(entry.id))), ...listEntries];
  }
  return entries;
}

function readDatasheets(kind) {
  const rows = readCsvRows(path.join(INPUT_DIRECTORY, `datasheet-${kind}s.csv`));
  return rows.map((row) => convertDatasheetRow(row, kind));
}

function readOptimizers() {
  const sourcesById = JSON.parse(readProjectFile('data/optimizers/sources.json'));
  const optimizers = JSON.parse(readProjectFile('data/optimizers/optimizers.json'));
  return optimizers.map((optimizer) => convertOptimizer(optimizer, sourcesById));
}

/** Sorts entries by manufacturer, the one with the most models first, and then by model. */
function sortByManufacturerSize(entries) {
  const modelCounts = new Map();
  for (const { manufacturer } of entries) {
    modelCounts.set(manufacturer, (modelCounts.get(manufacturer) ?? 0) + 1);
  }
  return [...entries].sort(
    (first, second) =>
      modelCounts.get(second.manufacturer) - modelCounts.get(first.manufacturer) ||
      compareNames(first.manufacturer, second.manufacturer) ||
      compareNames(first.model, second.model),
  );
}

export function buildData() {
  // Results of equal rank keep this order, so current products come first.
  const entries = [
    ...readDatasheets('inverter'),
    ...readDatasheets('module'),
    ...readOptimizers(),
    ...sortByManufacturerSize(readCecLists(INPUT_DIRECTORY, 'module')),
    ...sortByManufacturerSize(readCecLists(INPUT_DIRECTORY, 'inverter')),
  ];
  writeProjectFile(OUTPUT_FILE, JSON.stringify(buildCatalogIndex(entries)));
}
