import Papa from 'papaparse';
import { readProjectFile } from '../projectFiles';

/** Returns one object per line of a CSV file with a header. options are those of Papa.parse. */
export function readCsvRows(relativePath, options = {}) {
  const text = readProjectFile(relativePath);
  return Papa.parse(text, { header: true, skipEmptyLines: true, ...options }).data;
}
