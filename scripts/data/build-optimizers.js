import { readProjectFile, writeProjectFile } from '../projectFiles';

/** English research notes and source addresses, which the app does not show. */
const OMITTED_KEYS = ['remark', 'url'];

function readTable(name) {
  return JSON.parse(readProjectFile(`data/optimizers/${name}.json`));
}

export function buildData() {
  const tables = {
    optimizers: readTable('optimizers'),
    replacements: readTable('replacements'),
    incompatibilities: readTable('incompatibilities'),
    stringRules: readTable('string-rules'),
    sources: readTable('sources'),
  };
  writeProjectFile(
    'src/services/optimizers/generated/optimizerTables.json',
    JSON.stringify(tables, (key, value) => (OMITTED_KEYS.includes(key) ? undefined : value)),
  );
}
