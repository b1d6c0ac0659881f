import { screen } from '@testing-library/react-native';
import { listStrings } from '../../src/services/projects/systemModel';
import {
  createTestRecord,
  updateMeasurement,
} from '../../src/services/testRecords/testRecordEdits';
import { EMPTY_MEASUREMENT } from '../../src/services/testRecords/testRecordSchema';
import {
  getRow,
  readStoredInverter,
  readStoredProjects,
  renderProject,
  restartAtProject,
} from '../projectSteps';
import { doubleTapButton, enterText, pressButton } from '../renderApp';
import {
  buildInverterEquipment,
  buildMicroBranch,
  buildSystem,
  buildSystemWithInverter,
} from '../../dev/sampleData/systemBuilders';

const REPLACE_LABEL = 'Replace the current layout';

async function openLayoutOfFirstInverter() {
  await pressButton(/^(\d+ strings? ×|\d+ modules)/);
  await pressButton(/^Suggest a layout/);
}

async function renderLayout(system = buildSystem()) {
  const services = await renderProject({ system });
  await openLayoutOfFirstInverter();
  return services;
}

describe('Suggest a layout', () => {
  it('says why no layout is valid and cannot be applied', async () => {
    await renderLayout();

    await enterText('Number of modules', '24');

    expect(
      screen.getByText(/more than 17 modules the DC.AC ratio is above 1\.5/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: REPLACE_LABEL })).toBeDisabled();
  });

  it('offers the nearest module count that has a layout', async () => {
    await renderLayout();
    await enterText('Number of modules', '24');

    await pressButton('Use 17 modules');

    expect(screen.getByLabelText('2 strings, 17 modules: 10 + 7')).toBeOnTheScreen();
  });

  it('asks for a limit that the inverter lacks', async () => {
    await renderLayout(
      buildSystemWithInverter({ equipment: buildInverterEquipment({ maxDcVoltageV: null }) }),
    );
    expect(screen.getByText('Enter below: Max. DC voltage')).toBeOnTheScreen();

    await enterText('Max. DC voltage', '600');

    expect(screen.getByRole('button', { name: REPLACE_LABEL })).toBeEnabled();
  });

  it('shows the rating of the chosen inverter that a typed limit contradicts', async () => {
    await renderLayout(
      buildSystemWithInverter({ equipment: buildInverterEquipment({ maxIscPerMpptA: null }) }),
    );

    await enterText('Max. Isc per MPPT', '2');

    expect(screen.getByLabelText('Max. current per MPPT')).toHaveDisplayValue('16');
  });

  it('changes the supply for a three-phase inverter only when the user says so', async () => {
    const services = await renderLayout(
      buildSystemWithInverter({ equipment: buildInverterEquipment({ phaseCount: 3 }) }),
    );

    await pressButton('The supply is 3-phase, 230/400 V');
    await pressButton(REPLACE_LABEL);

    expect(readStoredProjects(services)[0].system.supply).toMatchObject({
      phaseCount: 3,
      voltageV: 400,
    });
  });

  it('keeps the input ids, which the test record refers to', async () => {
    const system = buildSystem();
    const services = await renderLayout(system);

    await enterText('Number of modules', '16');
    await pressButton(REPLACE_LABEL);

    const [firstId, secondId] = system.inverters[0].inputs.map(({ id }) => id);
    expect(readStoredInverter(services).inputs).toMatchObject([
      { id: firstId, moduleCount: 9 },
      { id: secondId, moduleCount: 7 },
    ]);
  });

  it('asks before it removes a string that has measurements', async () => {
    const system = buildSystem();
    const testRecord = updateMeasurement(createTestRecord(new Date()), listStrings(system)[1].id, {
      ...EMPTY_MEASUREMENT,
      vocV: 270,
    });
    const services = await renderProject({ system, testRecord });
    await openLayoutOfFirstInverter();
    await pressButton('Remove Roof face 2');
    await enterText('Number of modules', '12');

    await pressButton(REPLACE_LABEL);
    await pressButton('Cancel');

    expect(readStoredInverter(services).inputs).toHaveLength(2);
  });

  it('stores the branches of microinverters once on a double tap', async () => {
    const services = await renderLayout(buildSystem({ inverters: [buildMicroBranch()] }));
    await enterText('Number of modules', '15');

    await doubleTapButton(REPLACE_LABEL);

    expect(readStoredProjects(services)[0].system.inverters).toHaveLength(2);
    expect(getRow('8 microinverters')).toBeOnTheScreen();
  });

  it('keeps its input over a restart', async () => {
    const services = await renderLayout();
    await enterText('Number of modules', '16');

    await restartAtProject(services);
    await openLayoutOfFirstInverter();

    expect(screen.getByLabelText('Number of modules')).toHaveDisplayValue('16');
  });
});
