import { createHeadlessServices } from '../../../dev/standIns/createHeadlessServices';
import { restoreBackupBytes } from '../../../test/backupBuilders';
import { getRecords, getStoredData, startContext } from '../../../test/storageContext';
import {
  installStoredData,
  listFixtureRecords,
  readFixture,
  recalculateOutputs,
  summarizeProjectResults,
} from '../../../test/version1Fixtures';
import { getCalculator } from '../calculators/getCalculator';
import { evaluateForm } from '../forms/evaluateForm';
import { getI18n } from '../i18n/getI18n';
import { buildProjectReport } from '../projectReport/buildProjectReport';
import { renderCalculations } from '../projectReport/renderCalculations';
import { describeCalculation } from '../savedCalculations/describeCalculation';

const COMPARED_DECIMALS = 6;
const INVALID_VALUE_PATTERN = /\b(NaN|undefined)\b/;
const CALCULATIONS = listFixtureRecords('calculations');
const i18n = getI18n('en');

let context;

beforeAll(async () => {
  context = await startContext(await installStoredData(createHeadlessServices()));
});

function findRecord(kind, name) {
  return getRecords(context, kind).find((record) => record.name === name);
}

/** The last digits of a floating-point result can differ between processors. */
function allowRoundingErrors(expectedValue) {
  return JSON.parse(JSON.stringify(expectedValue), (_, value) =>
    typeof value === 'number' ? expect.closeTo(value, COMPARED_DECIMALS) : value,
  );
}

describe('the stored data of version 1', () => {
  it.each(['projects', 'calculations', 'equipment', 'documents'])(
    'loads all %s with all their values',
    (kind) => {
      expect(getRecords(context, kind)).toMatchObject(listFixtureRecords(kind));
    },
  );

  it('loads every setting', () => {
    const { valuesByKey } = JSON.parse(readFixture('storedData.json'));

    expect(context.stores.settings.getState().storedSettings).toEqual(valuesByKey.settings);
  });

  it.each(CALCULATIONS)('lists $name with its result', ({ name }) => {
    const { subtitle } = describeCalculation(findRecord('calculations', name), i18n);

    expect(subtitle).toMatch(/ · .*\d/);
  });

  // No defaults are merged into the inputs: they would hide a renamed field.
  it.each(CALCULATIONS.filter(({ tool }) => tool !== 'optimizer'))(
    'opens $name as a valid form',
    ({ name }) => {
      const { tool, inputs } = findRecord('calculations', name);

      const { fields } = evaluateForm(getCalculator(tool), { inputs }, i18n);

      expect(fields.filter((field) => field.error !== null)).toEqual([]);
    },
  );

  it.each(CALCULATIONS)('recalculates $name to its stored outputs', ({ name, outputs }) => {
    const result = recalculateOutputs(findRecord('calculations', name));

    expect(JSON.parse(JSON.stringify(result))).toMatchObject(allowRoundingErrors(outputs));
  });

  it.each(CALCULATIONS)('prints $name from its stored outputs', ({ name }) => {
    const { markup } = renderCalculations([findRecord('calculations', name)], i18n);

    expect(String(markup)).not.toMatch(INVALID_VALUE_PATTERN);
  });

  it.each(listFixtureRecords('projects'))('prints the report of $name', ({ name }) => {
    const { body } = buildProjectReport(findRecord('projects', name), [], i18n);

    expect(String(body)).not.toMatch(INVALID_VALUE_PATTERN);
  });

  it.each(Object.entries(JSON.parse(readFixture('projectResults.json'))))(
    'checks the system and the test record of %s with the same results',
    (name, expectedResults) => {
      const results = summarizeProjectResults(findRecord('projects', name));

      expect(results).toMatchObject(allowRoundingErrors(expectedResults));
    },
  );
});

describe('the backup file of version 1', () => {
  it('restores to the stored data of version 1', async () => {
    const target = await startContext();

    await restoreBackupBytes(target, readFixture('backup.zip'));

    expect(await getStoredData(target.services)).toEqual(await getStoredData(context.services));
  });
});
