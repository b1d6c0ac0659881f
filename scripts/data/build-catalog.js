/**
 * Builds the search index of the bundled catalog. To use a newer CEC list, add it to data/catalog
 * as cec-modules-YYYY-MM-DD.csv or cec-inverters-YYYY-MM-DD.csv.
 */
import path from 'node:path';
import { buildCatalogIndex } from '../../src/services/catalog/catalogIndex';
import { readProjectFile, writeProjectFile } from '../projectFiles';
import { readCecLists } from './catalog/cecLists';
import { convertDatasheetRow } from './catalog/datasheets';
import { convertOptimizer } from './catalog/optimizers';
import { readCsvRows } from './readCsvRows';

const INPUT_DIRECTORY = 'data/catalog';
const OUTPUT_FILE = 'src/services/catalog/generated/catalogIndex.json';
const compareNames = new Intl.Collator('en', { numeric: true }).compare;

function readDatasheets(kind) {
  const rows = readCsvRows(path.join(INPUT_DIRECTORY, `datasheet-${kind}s.csv`));
  return sortByManufacturerSize(rows.map((row) => convertDatasheetRow(row, kind)));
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
