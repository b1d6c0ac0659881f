import { screen } from '@testing-library/react-native';
import { createEquipment } from '../../src/services/projects/createSystem';
import {
  doubleTapButton,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  selectOption,
} from '../renderApp';
import {
  buildMicroBranch,
  buildOptimizerInverter,
  buildSystem,
  buildUsSystem,
} from '../../dev/sampleData/systemBuilders';
import { buildTestedProject, buildTestRecord } from '../testRecordBuilders';

async function openTestRecord() {
  await pressButton(/^Projects/);
  await pressButton(/^Garage roof/);
  await pressControl('tab', 'Test record');
}

async function renderTestRecord(projectFields) {
  const services = await renderApp({
    now: '2026-06-20T12:00:00',
    seedStores: (stores) =>
      stores.projects.getState().putRecords([buildTestedProject(projectFields)]),
  });
  await openTestRecord();
  return services;
}

async function renderFirstString(projectFields) {
  const services = await renderTestRecord(projectFields);
  await pressButton(/^String 1\.1\.1/);
  return services;
}

function readStoredRecord({ keyValueStorage }) {
  return JSON.parse(keyValueStorage.valuesByKey.get('projects/tested-project')).testRecord;
}

function readStoredMeasurements(services) {
  return Object.values(readStoredRecord(services).measurementsByStringId);
}

describe('testing a string', () => {
  it("diagnoses a string that measures one module's Voc too low", async () => {
    await renderFirstString();

    await enterText('Irradiance', '1.000');
    await enterText('Module temp.', '45');
    await enterText('Measured Voc', '220,6');

    // 7 × 38.7 V × (1 − 0.0025 × 20)
    expect(screen.getByLabelText(/^Expected ±5%: 257\.4.V/)).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/About one module’s Voc too low/);
  });

  it('expects 1 V per optimizer of an idle SolarEdge string', async () => {
    await renderFirstString({ system: buildSystem({ inverters: [buildOptimizerInverter()] }) });

    expect(screen.getByLabelText(/^Expected ±10%: 12.V/)).toBeOnTheScreen();
  });

  it('does not call a fully measured Tigo string incomplete', async () => {
    const optimizer = createEquipment('optimizer', { manufacturer: 'Tigo', model: 'TS4-A-O' });
    const system = buildSystem({ inverters: [buildOptimizerInverter({ optimizer })] });

    await renderFirstString({ system, testRecord: buildTestRecord(system) });

    expect(screen.getByText('Partly checked')).toBeOnTheScreen();
  });

  it('counts a string as passed once all five tests pass', async () => {
    await renderFirstString();

    await enterText('Irradiance', '1000');
    await enterText('Module temp.', '25');
    await selectOption('Continuous');
    await selectOption('Correct');
    await enterText('Measured Voc', '270');
    await enterText('Measured Isc', '13.7');
    await selectOption(/^500.V/);
    await enterText('Positive to earth', '200');
    await enterText('Negative to earth', '180');
    await pressButton('Back');

    expect(screen.getByLabelText(/^Strings passed: 1.of 2/)).toBeOnTheScreen();
  });

  it('keeps readings over a restart in the middle of a string', async () => {
    const services = await renderFirstString();
    await enterText('Measured Voc', '270.4');

    await restartApp(services);
    await openTestRecord();
    await pressButton(/^String 1\.1\.1/);

    expect(screen.getByLabelText('Measured Voc')).toHaveDisplayValue('270.4');
  });

  it('stores a reading on Retry after a failed write', async () => {
    const services = await renderFirstString();
    services.faults.enable('storageWriteFails', { failureCount: 1 });

    await enterText('Measured Voc', '270.4');
    await pressButton('Retry');

    expect(readStoredMeasurements(services)).toMatchObject([{ vocV: 270.4 }]);
  });

  it('asks before Next string drops an invalid reading', async () => {
    await renderFirstString();
    await enterText('Measured Voc', '27000');

    await pressButton('Next string');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('advances one string on a double tap of Next string', async () => {
    await renderFirstString();

    await doubleTapButton('Next string');

    expect(screen.getByRole('heading', { name: 'String 1.2.1' })).toBeOnTheScreen();
  });

  it('copies the conditions of the previous string', async () => {
    await renderFirstString();
    await enterText('Module temp.', '41');
    await pressButton('Next string');

    await pressButton('Same as string 1.1.1');

    expect(screen.getByLabelText('Module temp.')).toHaveDisplayValue('41');
  });

  it('stores the °F of a US system as °C', async () => {
    const services = await renderFirstString({ system: buildUsSystem() });

    await enterText('Module temp.', '113');

    expect(readStoredMeasurements(services)).toMatchObject([{ moduleTempC: 45 }]);
  });

  it('clears only the open string', async () => {
    const system = buildSystem();
    const services = await renderFirstString({ system, testRecord: buildTestRecord(system) });

    await pressButton('Clear readings');
    await pressButton('Clear');

    expect(readStoredMeasurements(services)).toMatchObject([{ iscA: null }, { iscA: 13.9 }]);
  });

  it('creates no record for a string that was only opened', async () => {
    const services = await renderFirstString();

    await pressButton('Back');

    expect(readStoredRecord(services)).toBeNull();
  });

  it('explains that microinverters have no strings', async () => {
    await renderTestRecord({ system: buildSystem({ inverters: [buildMicroBranch()] }) });

    expect(screen.getByText(/^Microinverters have no DC strings/)).toBeOnTheScreen();
  });
});

describe('tester and instrument', () => {
  it("stores the tester with today's date", async () => {
    const services = await renderTestRecord();
    await pressButton(/^Tester and instrument/);

    await enterText('Tested by', ' Sam Jansen ');

    expect(readStoredRecord(services)).toMatchObject({
      testerName: 'Sam Jansen',
      testDate: '2026-06-20',
    });
  });

  it('refuses a day that the month lacks', async () => {
    await renderTestRecord();
    await pressButton(/^Tester and instrument/);

    await enterText('Day', '31');

    expect(screen.getByRole('alert')).toHaveTextContent('Not a day of this month');
  });
});
