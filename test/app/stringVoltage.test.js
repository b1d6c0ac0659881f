import { screen } from '@testing-library/react-native';
import { chooseEquipment } from '../equipmentSteps';
import { selectTown } from '../locationSteps';
import { enterText, pressButton, renderApp, restartApp, selectOption } from '../renderApp';
import { saveResult } from '../saveSteps';

async function openStringVoltage(options) {
  const services = await renderApp(options);
  await pressButton('String voltage');
  return services;
}

describe('String voltage', () => {
  it('asks for the inverter limit on first use', async () => {
    await openStringVoltage();

    expect(screen.getByLabelText('Voc at −20 °C: 557.4 V')).toBeOnTheScreen();
    expect(screen.getByText('Enter the inverter’s max. DC to see what fits.')).toBeOnTheScreen();
  });

  it('resolves an overvoltage with the offered fix', async () => {
    await openStringVoltage();
    await enterText('Inverter max. DC', '550');

    await pressButton('Use 9');

    expect(screen.getByLabelText('Modules in series')).toHaveDisplayValue('9');
    expect(screen.getByText('Within limit')).toBeOnTheScreen();
  });

  it('refuses a coefficient typed as a fraction', async () => {
    await openStringVoltage();

    await enterText('Voc coefficient', '-0.0028');

    expect(screen.getByText('Enter it in percent: −0.28, not −0.0028')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Voc at/)).not.toBeOnTheScreen();
  });

  // Public case negative-decimal-entry: https://github.com/evcc-io/app/issues/115
  it.each(['0.0', '-0.0', '-0,05'])(
    'does not rewrite the coefficient %s while typing',
    async (text) => {
      await openStringVoltage();

      await enterText('Voc coefficient', text);

      expect(screen.getByLabelText('Voc coefficient')).toHaveDisplayValue(text);
    },
  );

  it('reopens a saved calculation with its module', async () => {
    const services = await openStringVoltage();
    await chooseEquipment('Choose a module', 'CS6W-530MS');
    await saveResult('Roof A');
    await restartApp(services);

    await pressButton(/^Roof A/);

    expect(screen.getByText('CS6W-530MS')).toBeOnTheScreen();
    expect(screen.getByLabelText('Voc')).toHaveDisplayValue('48.8');
  });

  it('prints the failure and the module name in the PDF', async () => {
    const services = await openStringVoltage();
    await chooseEquipment('Choose a module', 'CS6W-530MS');
    await enterText('Inverter max. DC', '500');

    await pressButton('PDF');

    expect(services.sharing.sharedFiles[0].getText()).toMatch(
      /Too high.*Canadian Solar CS6W-530MS/s,
    );
  });
});

describe('String voltage in region US', () => {
  const settings = { region: 'US' };

  it('defaults to −22 °F', async () => {
    await openStringVoltage({ settings });

    expect(screen.getByLabelText('Voc at −22 °F: 571.2 V')).toBeOnTheScreen();
  });

  it('converts a typed temperature when the standard changes', async () => {
    await openStringVoltage({ settings });
    await enterText('Min. temperature', '14');
    await pressButton('More options');

    await selectOption('IEC, metric');

    expect(screen.getByLabelText('Voc at −10 °C: 543.5 V')).toBeOnTheScreen();
  });

  it('notes the dwelling limit above 600 V', async () => {
    await openStringVoltage({ settings });

    await enterText('Modules in series', '11');

    expect(
      screen.getByText('On a dwelling, the 600 V limit allows only 10 modules.'),
    ).toBeOnTheScreen();
  });
});

describe('String voltage with equipment', () => {
  it('uses the Pmax coefficient of a module for Vmp', async () => {
    await openStringVoltage();

    await chooseEquipment('Choose a module', 'CS6K-300MS');

    // 10 × 32.6 V × (1 − 0.004048 × 45)
    expect(screen.getByLabelText('Vmp at 70 °C: 266.6 V')).toBeOnTheScreen();
  });

  it('clears and asks for a coefficient that the module lacks', async () => {
    await openStringVoltage();

    await chooseEquipment('Choose a module', 'CHSM54M-HC 400');

    expect(screen.getByText('Voc coefficient: Enter a value')).toBeOnTheScreen();
  });

  it('shows the module count range of a chosen inverter', async () => {
    await openStringVoltage();

    await chooseEquipment('Choose an inverter', 'Primo GEN24 6.0 Plus');

    expect(screen.getByText('7 to 10 modules fit this inverter.')).toBeOnTheScreen();
  });

  it('clears the limit of the previous inverter if the next one lacks it', async () => {
    await openStringVoltage();
    await chooseEquipment('Choose an inverter', 'Primo GEN24 6.0 Plus');

    await chooseEquipment('Primo GEN24 6.0 Plus', 'SE5000H-US');

    expect(screen.getByLabelText('Inverter max. DC')).toHaveDisplayValue('');
  });
});

describe('String voltage with a location', () => {
  it('applies a colder design minimum, also below −40 °C', async () => {
    await openStringVoltage();

    await selectTown('Fairbanks');

    expect(screen.getByLabelText('Voc at −43 °C: 589.2 V')).toBeOnTheScreen();
  });

  it('does not apply a warmer design minimum', async () => {
    await openStringVoltage();

    await selectTown('Lisboa');

    expect(screen.getByLabelText('Min. temperature')).toHaveDisplayValue('−20');
  });

  it('offers a warmer design minimum', async () => {
    await openStringVoltage();
    await selectTown('Lisboa');

    await pressButton('Use the site’s 2 °C');

    expect(screen.getByLabelText('Min. temperature')).toHaveDisplayValue('2');
  });

  it('warns when the temperature is raised above the design minimum', async () => {
    await openStringVoltage();
    await selectTown('Fairbanks');

    await enterText('Min. temperature', '-10');

    expect(screen.getByText('The site gets colder than you entered.')).toBeOnTheScreen();
  });
});

describe('continuing from String voltage', () => {
  it('fills Voltage drop with the Vmp and Imp of the string', async () => {
    await openStringVoltage();
    await chooseEquipment('Choose a module', 'CS6W-530MS');

    await pressButton('Open in Voltage drop');

    expect(screen.getByLabelText('Voltage')).toHaveDisplayValue('406');
    expect(screen.getByLabelText('Current')).toHaveDisplayValue('13.06');
  });

  it('asks for the current in Voltage drop if no module is chosen', async () => {
    await openStringVoltage();

    await pressButton('Open in Voltage drop');

    expect(screen.getByText('Current: Enter a value')).toBeOnTheScreen();
  });

  it('fills String fuse with the module, the inverter and the cold Voc', async () => {
    await openStringVoltage();
    await chooseEquipment('Choose a module', 'CS6W-530MS');
    await chooseEquipment('Choose an inverter', 'Primo GEN24 6.0 Plus');

    await pressButton('Open in String fuse');

    expect(screen.getByLabelText('Isc')).toHaveDisplayValue('13.8');
    expect(screen.getByLabelText('Inverter max. Isc')).toHaveDisplayValue('19');
    expect(screen.getByLabelText('String Voc, cold')).toHaveDisplayValue('548');
  });
});
