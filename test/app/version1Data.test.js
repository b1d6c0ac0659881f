/** Version 1 wrote these fixtures. If a test fails, add a migration; never regenerate them. */
import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { createStandInServices } from '../../dev/standIns/createStandInServices';
import { resolveProjectPath } from '../../scripts/projectFiles';
import { RECORD_KINDS } from '../../src/services/backup/backupFormat';
import { getCalculator } from '../../src/services/calculators/getCalculator';
import { getI18n } from '../../src/services/i18n/getI18n';
import { restoreBackupBytes } from '../backupBuilders';
import storedData from '../fixtures/version1/storedData.json';
import { openProject } from '../projectSteps';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';
import { getRecords, startContext } from '../storageContext';

async function installStoredData() {
  const services = createStandInServices();
  for (const [key, value] of Object.entries(storedData.valuesByKey)) {
    await services.keyValueStorage.setItem(key, JSON.stringify(value));
  }
  for (const [fileName, base64] of Object.entries(storedData.base64ByFileName)) {
    services.disk.writeFile(services.files.getStoredUri(fileName), Buffer.from(base64, 'base64'));
  }
  return services;
}

async function restoreBackupFile() {
  const context = await startContext(createStandInServices());
  await restoreBackupBytes(
    context,
    readFileSync(resolveProjectPath('test/fixtures/version1/backup.zip')),
  );
  return context.services;
}

describe.each([
  ['stored data', installStoredData],
  ['backup file', restoreBackupFile],
])('the %s of version 1', (_, createServices) => {
  let services;

  beforeEach(async () => {
    services = await createServices();
  });

  it('loads every record and setting with all its values', async () => {
    const context = await startContext(services);

    const recordEntries = RECORD_KINDS.flatMap(({ kind }) =>
      getRecords(context, kind).map((record) => [`${kind}/${record.id}`, record]),
    );
    const { settings } = context.stores.settings.getState();
    const { schemaVersion, ...expectedValues } = storedData.valuesByKey;
    expect({ ...Object.fromEntries(recordEntries), settings }).toMatchObject(expectedValues);
  });

  it('shows the stored result of every tool', async () => {
    const calculations = getRecords(await startContext(services), 'calculations');

    const values = calculations
      .flatMap(({ tool, inputs, outputs }) =>
        getCalculator(tool).getResultRows(inputs, outputs, getI18n('en')),
      )
      .map((row) => `${row.value}`);

    expect(values.length).toBeGreaterThan(calculations.length);
    expect(values.join(' ')).not.toMatch(/NaN|undefined/);
  });

  it('reopens a calculation with its inputs', async () => {
    await renderApp({ services });
    await pressButton('Saved');
    await enterText(/^Search/, 'Roof A');

    await pressButton(/^Roof A/);

    expect(screen.getByLabelText('One-way length')).toHaveDisplayValue('42');
  });

  it('opens the test record of a project', async () => {
    await renderApp({ services });
    await openProject('Garage roof');

    await pressControl('tab', 'Test record');

    expect(screen.getByText(/Sam Jansen/)).toBeOnTheScreen();
  });

  it('finds a model in the page index of a PDF', async () => {
    await renderApp({ services });
    await pressButton('Documents');

    await enterText('Search titles and text', 'ex460n');

    expect(screen.getByText(/^Page 2 · .*EX-460N-48/)).toBeOnTheScreen();
  });

  it('finds a module of an imported list', async () => {
    await renderApp({ services });
    await pressButton('Search models and manuals');

    await enterText(getI18n('en').t('catalog.search.placeholder'), 'ex0415n');

    expect(screen.getByText('EX0-415N')).toBeOnTheScreen();
  });
});
