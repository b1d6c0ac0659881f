import { fireEvent, screen } from '@testing-library/react-native';
import { chooseEquipment } from '../equipmentSteps';
import { getRow, readStoredInverter, readStoredProjects, renderProject } from '../projectSteps';
import { doubleTapButton, enterText, pressButton, pressControl, selectOption } from '../renderApp';
import {
  buildInput,
  buildInverterEquipment,
  buildMicroBranch,
  buildOptimizerInverter,
  buildSystem,
  buildSystemWithInverter,
} from '../../dev/sampleData/systemBuilders';

const LENGTH_LABEL = 'One-way length';
const THIN_CABLE_SYSTEM = buildSystemWithInverter({ acCable: { crossSectionMm2: 6 } });

async function openAcCircuitEditor() {
  const services = await renderProject({ system: buildSystem() });
  await pressButton(/^AC ·/);
  return services;
}

async function openFirstInput() {
  const services = await renderProject({ system: buildSystem() });
  await pressButton(/^2 strings/);
  await pressButton(/^MPPT 1/);
  return services;
}

describe('saving an editor', () => {
  it('does not render the covered project screen again', async () => {
    await openAcCircuitEditor();

    await enterText(LENGTH_LABEL, '15');

    expect(
      screen.getByText(/^AC · 10.mm² · 22.m/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('stores a value with a decimal comma while the field has focus', async () => {
    const services = await openAcCircuitEditor();

    await enterText(LENGTH_LABEL, '12,5');

    expect(readStoredInverter(services).acCable.lengthM).toBe(12.5);
  });

  it('stores a value typed just before leaving', async () => {
    await openAcCircuitEditor();

    fireEvent.changeText(screen.getByLabelText(LENGTH_LABEL), '15');
    await pressButton('Back');

    expect(getRow('AC · 10 mm² · 15 m')).toBeOnTheScreen();
  });

  it('does not keep a valid prefix of a discarded invalid value', async () => {
    const services = await openAcCircuitEditor();

    await enterText(LENGTH_LABEL, '200');
    await enterText(LENGTH_LABEL, '2000');
    await pressButton('Back');
    await pressButton('Discard');

    expect(readStoredInverter(services).acCable.lengthM).toBe(22);
  });

  it('stores the value on Retry after a failed write', async () => {
    const services = await openAcCircuitEditor();
    services.faults.enable('storageWriteFails', { failureCount: 1 });

    await enterText(LENGTH_LABEL, '15');
    await pressButton('Retry');

    expect(readStoredInverter(services).acCable.lengthM).toBe(15);
  });

  it('asks before leaving after a failed write', async () => {
    const services = await openAcCircuitEditor();
    services.faults.enable('storageWriteFails');

    await enterText(LENGTH_LABEL, '15');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a check that lacks a value', () => {
  it('asks for the value and then runs', async () => {
    const equipment = buildInverterEquipment({ maxDcVoltageV: null });
    await renderProject({ system: buildSystemWithInverter({ equipment }) });
    expect(screen.getByText('Missing: Max. DC voltage')).toBeOnTheScreen();

    await pressButton('Enter it');
    await enterText('Max. DC voltage', '600');
    await pressButton('Done');

    expect(screen.getByText('All OK')).toBeOnTheScreen();
  });

  it('keeps no limit of the previous inverter', async () => {
    const services = await renderProject({ system: buildSystemWithInverter({ maxBreakerA: 40 }) });

    await pressButton(/^5.kW inverter/);
    await chooseEquipment(/^V5000/, 'SG10RT');

    expect(readStoredInverter(services)).toMatchObject({
      maxBreakerA: null,
      equipment: { model: 'SG10RT', specs: { maxIscPerMpptA: null } },
    });
  });
});

describe('the inverter editor', () => {
  it('does not carry the modules per optimizer over to microinverters', async () => {
    const inverters = [buildOptimizerInverter({ modulesPerUnit: 2 })];
    const services = await renderProject({ system: buildSystem({ inverters }) });
    await pressButton(/^5.kW inverter/);

    await selectOption('Micro');

    expect(readStoredInverter(services).modulesPerUnit).toBe(1);
  });

  it('reports a string that exceeds the limit just entered', async () => {
    await renderProject({ system: buildSystem() });
    await pressButton(/^5.kW inverter/);

    await enterText('Max. Isc per MPPT', '13');
    await enterText('Max. current per MPPT', '13');

    expect(screen.getByText(/^MPPT 1: The short-circuit current is above 13.A/)).toBeOnTheScreen();
  });
});

describe('the input editor', () => {
  it('reports a DC cable that the strings just entered overload', async () => {
    await openFirstInput();

    await enterText('Strings in parallel', '2');

    expect(getRow('DC cable capacity')).toHaveTextContent(/Fails/);
  });

  it('refuses a Voc coefficient in V/°C', async () => {
    await openFirstInput();

    await enterText('Voc coefficient', '-0.11');

    expect(screen.getByText(/^This looks like V.°C/)).toBeOnTheScreen();
  });
});

describe('the module of an input', () => {
  function readFuseRatings(services) {
    return readStoredInverter(services).inputs.map(({ module }) => module.specs.maxSeriesFuseA);
  }

  it('is edited once for all inputs that share it', async () => {
    const services = await openFirstInput();

    await enterText('Max. series fuse', '30');

    expect(readFuseRatings(services)).toEqual([30, 30]);
  });

  it('is restored on the other inputs when sharing is switched off afterwards', async () => {
    const services = await openFirstInput();

    await enterText('Max. series fuse', '30');
    await pressControl('switch', 'Same module on all inputs');

    expect(readFuseRatings(services)).toEqual([30, 25]);
  });

  it('is edited alone after sharing is switched off', async () => {
    const services = await openFirstInput();

    await pressControl('switch', 'Same module on all inputs');
    await enterText('Max. series fuse', '30');

    expect(readFuseRatings(services)).toEqual([30, 25]);
  });
});

describe('a fix', () => {
  it('is reverted by Undo', async () => {
    const services = await renderProject({ system: THIN_CABLE_SYSTEM });

    await pressButton('Use 10 mm²');
    await pressButton('Undo');

    expect(readStoredInverter(services).acCable.crossSectionMm2).toBe(6);
  });

  it('cannot be undone once an editor is open', async () => {
    await renderProject({ system: THIN_CABLE_SYSTEM });
    await pressButton('Use 10 mm²');

    await pressButton(/^AC ·/);

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  it('is not retried over a later edit', async () => {
    const services = await renderProject({ system: THIN_CABLE_SYSTEM });
    services.faults.enable('storageWriteFails', { failureCount: 1 });
    await pressButton('Use 10 mm²');
    await pressButton(/^AC ·/);
    await enterText(LENGTH_LABEL, '15');

    await pressButton('Retry');

    expect(readStoredInverter(services).acCable.lengthM).toBe(15);
  });

  it('splits a branch once on a double tap', async () => {
    const services = await renderProject({
      system: buildSystem({ inverters: [buildMicroBranch({ maxUnitsPerBranch: 6 })] }),
    });

    await doubleTapButton('Split into 2 branches');

    expect(readStoredProjects(services)[0].system.inverters).toHaveLength(2);
  });

  it('splits a string from within its editor', async () => {
    const services = await renderProject({
      system: buildSystemWithInverter({ inputs: [buildInput()] }),
    });
    await pressButton(/^1 string/);
    await pressButton(/^MPPT 1/);
    await enterText('Modules in series', '15');

    await pressButton('Wire as 8 + 7 on 2 inputs');

    expect(screen.getByLabelText('Modules in series')).toHaveDisplayValue('8');
    expect(readStoredInverter(services).inputs).toMatchObject([
      { moduleCount: 8 },
      { moduleCount: 7 },
    ]);
  });
});

describe('the detail of a check', () => {
  async function openRiseDetail() {
    await renderProject({ system: THIN_CABLE_SYSTEM });
    await pressButton(/^All checks/);
    await pressButton(/^AC voltage rise/);
  }

  it('shows the new value after its fix', async () => {
    await openRiseDetail();

    await pressButton('Use 10 mm²');

    expect(screen.getByLabelText('AC voltage rise: 0.74%')).toBeOnTheScreen();
  });

  it('opens its calculator with the same result', async () => {
    await openRiseDetail();

    await pressButton(/^Open in Voltage rise/);

    expect(screen.getByLabelText('Voltage rise: 1.23%')).toBeOnTheScreen();
  });
});

describe('the parts of a system', () => {
  it('adds one blank inverter on a double tap', async () => {
    const services = await renderProject();

    await doubleTapButton(/^Enter it yourself/);

    expect(readStoredProjects(services)[0].system.inverters).toHaveLength(1);
  });

  it('adds one input with the module of the last one on a double tap', async () => {
    const services = await renderProject({ system: buildSystem() });
    await pressButton(/^2 strings/);

    await doubleTapButton('Add an MPPT input');

    expect(readStoredInverter(services).inputs.map(({ module }) => module.model)).toEqual([
      'HM-430',
      'HM-430',
      'HM-430',
    ]);
  });

  it('removes an input after confirmation', async () => {
    const services = await renderProject({ system: buildSystem() });
    await pressButton(/^2 strings/);

    await pressButton('Remove MPPT 1');
    await pressButton('Delete');

    expect(readStoredInverter(services).inputs).toMatchObject([{ azimuthDeg: 270 }]);
  });

  it('returns to the first-use state after the only inverter is removed', async () => {
    await renderProject({ system: buildSystem() });
    await pressButton(/^5.kW inverter/);

    await pressButton('Remove Inverter 1');
    await pressButton('Delete');

    expect(screen.getByText('What goes on this roof?')).toBeOnTheScreen();
  });

  it('keeps the strings when the topology is switched and switched back', async () => {
    const system = buildSystemWithInverter({ inputs: [buildInput({ stringCount: 2, fuseA: 25 })] });
    const services = await renderProject({ system });
    await pressButton(/^5.kW inverter/);

    await selectOption('Micro');
    await selectOption('Strings');

    expect(readStoredInverter(services)).toEqual(system.inverters[0]);
  });
});
