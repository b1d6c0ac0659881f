import { screen } from '@testing-library/react-native';
import { getNecArea } from '../../src/services/calculations/conductorSizes';
import { chooseEquipment } from '../equipmentSteps';
import { getRow, renderProject, restartAtProject } from '../projectSteps';
import { enterText, pressButton, renderApp, selectOption } from '../renderApp';
import {
  buildSystem,
  buildSystemWithInverter,
  buildUsSystem,
} from '../../dev/sampleData/systemBuilders';

describe('14 modules east and west on 5 kW, with 22 m of 2.5 mm² to the meter', () => {
  const system = buildSystemWithInverter({ acCable: { crossSectionMm2: 2.5 } });

  it('fails on rise and on cable protection', async () => {
    await renderProject({ system });

    await pressButton(/^All checks/);

    expect(getRow('AC voltage rise')).toHaveTextContent(/2\.96% · max\. 1%.*Fails/);
    expect(getRow('Cable protection')).toHaveTextContent(/32.A · max\. 23.A.*Fails/);
  });

  it('passes every check after the offered fix', async () => {
    await renderProject({ system });

    await pressButton('Use 10 mm²');

    expect(screen.getByText('All OK')).toBeOnTheScreen();
  });
});

describe('a 7.6 kW, 240 V system under the NEC', () => {
  const system = buildUsSystem({ acCable: { crossSectionMm2: getNecArea('10') } });

  it('fails on 10 AWG', async () => {
    await renderProject({ system });

    await pressButton(/^AC · 10.AWG/);

    expect(getRow('AC terminals')).toHaveTextContent(/39\.6.A · max\. 30.A.*Fails/);
    expect(getRow('Cable protection')).toHaveTextContent(/Fails/);
  });

  it('passes with 8 AWG on 40 A', async () => {
    await renderProject({ system });

    await pressButton(/^40.A breaker/);
    await selectOption('8');
    await pressButton('Done');

    expect(screen.getByText('All OK')).toBeOnTheScreen();
  });

  it('passes on a 200 A busbar with a 200 A main breaker', async () => {
    await renderProject({ system: buildUsSystem({ supply: { mainFuseA: null, busbarA: null } }) });

    await pressButton(/^Grid supply/);
    await enterText('Main breaker', '200');
    await enterText('Busbar rating', '200');

    expect(getRow('Busbar 120% rule')).toHaveTextContent(/239\.6.A · max\. 240.A.*OK/);
  });
});

describe('two parallel strings with Isc 13.9 A', () => {
  it('fail on a 20 A input', async () => {
    await renderProject({ system: buildSystem() });

    await pressButton(/^2 strings/);
    await pressButton(/^MPPT 1/);
    await pressButton(/^Increase Strings in parallel/);

    expect(getRow('Short-circuit current')).toHaveTextContent(/27\.8.A · max\. 20.A.*Fails/);
  });
});

describe('a first project', () => {
  it('goes from a name to a checked layout that survives a restart', async () => {
    const services = await renderApp();
    await pressButton(/^Projects/);
    await pressButton('New project');
    await enterText('Project name', 'Garage roof');
    await pressButton('Create project');

    await pressButton('Suggest a layout');
    await chooseEquipment('Choose a module', 'CS6K-300MS');
    await chooseEquipment('Choose an inverter', 'SB4.0-1AV-41');
    await enterText('Number of modules', '16');
    await enterText('DC cable length', '10');
    await enterText('AC cable length', '20');
    await enterText('Main fuse', '40');
    await pressButton('Use this layout');
    await restartAtProject(services);

    expect(getRow('2 strings × 8 modules')).toBeOnTheScreen();
    expect(getRow('AC · 6 mm² · 20 m')).toBeOnTheScreen();
    expect(screen.getByText('All OK')).toBeOnTheScreen();
  });
});
