/** Version 1 wrote these fixtures. If a test fails, add a migration; never regenerate them. */
import { readFileSync } from 'node:fs';
import { resolveProjectPath } from '../scripts/projectFiles';
import { getCalculator } from '../src/services/calculators/getCalculator';
import { getOptimizerOutputs } from '../src/services/calculators/optimizer/optimizerCalculator';
import { searchOptimizers } from '../src/services/optimizers/optimizerSearch';
import { getCompatibility } from '../src/services/optimizers/replacements';
import { checkSystem } from '../src/services/projects/checkSystem';
import { evaluateTestRecord } from '../src/services/testRecords/evaluateTestRecord';

export function readFixture(fileName) {
  return readFileSync(resolveProjectPath(`test/fixtures/version1/${fileName}`));
}

/** Writes the values and files of storedData.json to services, and returns services. */
export async function installStoredData(services) {
  const { valuesByKey, base64ByFileName } = JSON.parse(readFixture('storedData.json'));
  for (const [key, value] of Object.entries(valuesByKey)) {
    await services.keyValueStorage.setItem(key, JSON.stringify(value));
  }
  for (const [fileName, base64] of Object.entries(base64ByFileName)) {
    services.disk.writeFile(services.files.getStoredUri(fileName), Buffer.from(base64, 'base64'));
  }
  return services;
}

/** Returns the records of one kind as version 1 stored them. */
export function listFixtureRecords(kind) {
  const { valuesByKey } = JSON.parse(readFixture('storedData.json'));
  return Object.entries(valuesByKey)
    .filter(([key]) => key.startsWith(`${kind}/`))
    .map(([, record]) => record);
}

export function recalculateOutputs({ tool, inputs }) {
  if (tool === 'optimizer') {
    const { match } = searchOptimizers(inputs.query);
    return getOptimizerOutputs(getCompatibility(match, inputs.moduleInputs));
  }
  return getCalculator(tool).calculateResult(inputs);
}

/** Returns the checks and the test results of project, in the form of projectResults.json. */
export function summarizeProjectResults({ system, testRecord }) {
  const { checks } = checkSystem(system);
  const { entries } = evaluateTestRecord(system, testRecord);
  return Object.fromEntries([
    ...checks.map(({ id, status, value, min, max }) => [id, { status, value, min, max }]),
    ...entries.map(({ string, status }) => [`${string.id}/tests`, { status }]),
  ]);
}
