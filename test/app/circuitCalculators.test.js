import { screen } from '@testing-library/react-native';
import { chooseEquipment } from '../equipmentSteps';
import { enterText, pressButton, renderApp, selectOption } from '../renderApp';
import { saveResult } from '../saveSteps';

async function openTool(toolName, settings) {
  const services = await renderApp({ settings });
  await pressButton(toolName);
  return services;
}

describe('Voltage drop', () => {
  it('applies the size that is within the limit in one tap', async () => {
    await openTool('Voltage drop');
    await enterText('One-way length', '80');

    await pressButton('Use 10 mm²');

    expect(screen.getByText('Within limit')).toBeOnTheScreen();
  });

  it('opens Cable & breaker for a cable that may overheat', async () => {
    await openTool('Voltage drop');
    await enterText('One-way length', '2');
    await enterText('Current', '35');

    await pressButton('Size the cable');

    expect(screen.getByLabelText('Recommended cable and breaker: 10 mm² · 50 A')).toBeOnTheScreen();
  });

  it('converts the length when the units are switched', async () => {
    await openTool('Voltage drop');
    await pressButton(/^More options/);

    await selectOption('NEC, US units');

    expect(screen.getByLabelText('One-way length')).toHaveDisplayValue('98.43');
  });
});

describe('Voltage rise', () => {
  it('attributes a trip to the grid if the cable is within its limit', async () => {
    await openTool('Voltage rise');

    await enterText('Measured at meter', '252');

    expect(screen.getByText('The grid causes the trip.')).toBeOnTheScreen();
  });

  it("uses the country's trip voltage", async () => {
    await openTool('Voltage rise', { countryCode: 'GB' });

    // 262.2 V less a rise of 1.42 V, rounded down.
    expect(screen.getByLabelText('Max. grid: 260.7 V')).toBeOnTheScreen();
  });

  it('takes the supply and the current from a chosen inverter', async () => {
    await openTool('Voltage rise');

    await chooseEquipment(/^Choose an inverter/, 'SUN2000-6KTL-M1 (High Current)');

    expect(screen.getByLabelText('Line-to-line voltage')).toHaveDisplayValue('400');
    expect(screen.getByLabelText('Current')).toHaveDisplayValue('10.1');
  });
});

describe('Cable & breaker', () => {
  it('gives the NEC rating and its conductor under the US rule', async () => {
    await openTool('Cable & breaker');

    await selectOption('US 125%');
    await enterText('Continuous current', '21');

    expect(screen.getByText(/NEC ratings: 30.A with 10.AWG/)).toBeOnTheScreen();
  });

  it('splits a circuit in one tap', async () => {
    await openTool('Cable & breaker');
    await enterText('Continuous current', '150');

    await pressButton('Split in 2');

    expect(
      screen.getByLabelText('Recommended cable and breaker: 50 mm² · 100 A'),
    ).toBeOnTheScreen();
  });

  it('changes to 75 °C terminals in one tap', async () => {
    await openTool('Cable & breaker', { region: 'US' });
    await enterText('Continuous current', '48');

    await pressButton('Use 75 °C');

    expect(screen.getByLabelText('Recommended cable and breaker: 6 AWG · 60 A')).toBeOnTheScreen();
  });
});

describe('Busbar 120% rule', () => {
  it('applies the main breaker that makes the inverter fit', async () => {
    await openTool('Busbar 120% rule', { region: 'US' });
    await enterText('Inverter current', '48');

    await pressButton('Use 175 A main');

    expect(screen.getByText('Within limit')).toBeOnTheScreen();
  });
});

describe('continuing in the next tool', () => {
  it('carries an inverter from Inverter Advice through Voltage rise to Cable & breaker', async () => {
    await openTool('Inverter Advice');
    await pressButton(/^Open in Voltage rise/);
    await enterText('One-way length', '25');

    await pressButton(/^Open in Cable & breaker/);

    // 4 kW is 17.4 A; 25 m at 1% needs 6.73 mm².
    expect(screen.getByLabelText('Recommended cable and breaker: 10 mm² · 25 A')).toBeOnTheScreen();
  });

  it("carries a chosen inverter's maximum current from Inverter Advice", async () => {
    await openTool('Inverter Advice');
    await chooseEquipment(/^Choose an inverter/, 'SUN2000-6KTL-M1 (High Current)');

    await pressButton(/^Open in Voltage rise/);

    // Rated power over voltage would give 8.66 A.
    expect(screen.getByLabelText('Current')).toHaveDisplayValue('10.1');
  });

  it('carries the current from Power / current to Cable & breaker', async () => {
    await openTool('Power / current');
    await selectOption('AC 3-phase');
    await enterText('Power', '10.000');

    await pressButton(/^Open in Cable & breaker/);

    expect(screen.getByLabelText('Continuous current')).toHaveDisplayValue('14.434');
  });

  it('carries the current from Cable & breaker to the busbar rule', async () => {
    await openTool('Cable & breaker', { region: 'US' });
    await enterText('Continuous current', '48');

    await pressButton(/^Open in Busbar/);

    expect(screen.getByLabelText('Inverter current')).toHaveDisplayValue('48');
  });
});

describe('US units', () => {
  async function sizeUsCircuit() {
    const services = await openTool('Cable & breaker', { region: 'US' });
    await enterText('Continuous current', '48');
    await enterText('One-way length', '75');
    return services;
  }

  it('appear in the PDF', async () => {
    const services = await sizeUsCircuit();

    await pressButton('PDF');

    expect(services.sharing.sharedFiles[0].getText()).toMatch(/75.ft.*86.°F.*4.AWG · 60.A/s);
  });

  it('stay with a saved calculation after the region changes', async () => {
    const services = await sizeUsCircuit();
    await saveResult('Permit');
    screen.unmount();
    await renderApp({ services, settings: { region: 'EU' } });

    await pressButton('Saved');
    await pressButton(/4.AWG · 60.A/);

    expect(screen.getByLabelText('One-way length')).toHaveDisplayValue('75');
    expect(screen.getByText('ft')).toBeOnTheScreen();
  });
});
