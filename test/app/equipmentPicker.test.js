import { screen } from '@testing-library/react-native';
import { createTestEntry } from '../catalog/entries';
import { chooseEquipment } from '../equipmentSteps';
import { doubleTapButton, enterText, pressButton, renderApp } from '../renderApp';
import { scanLabel } from '../scanSteps';

async function openInverterAdvice(appOptions) {
  await renderApp(appOptions);
  await pressButton('Inverter Advice');
}

describe('equipment picker', () => {
  it('fills the calculator with a typed module', async () => {
    await openInverterAdvice();

    await chooseEquipment('Choose a module', 'CS6K-300MS');

    expect(screen.getByLabelText('Panel power')).toHaveDisplayValue('300');
  });

  it('fills the calculator with a scanned module', async () => {
    await openInverterAdvice({ recognizedText: 'Canadian Solar\nModel: CS6K-3O0MS' });

    await scanLabel('Scan the module label');
    await pressButton('Use this model');

    expect(screen.getByLabelText('Panel power')).toHaveDisplayValue('300');
  });

  it('does not offer a scanned inverter as a module', async () => {
    await openInverterAdvice({ recognizedText: 'SolarEdge Inverter\nModel: SE6000H-US' });

    await scanLabel('Scan the module label');

    expect(screen.getByText('This is another kind of equipment')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use this model' })).toBeNull();
  });

  it("lists recent entries before the user's own", async () => {
    await openInverterAdvice({
      seedStores: (stores) =>
        stores.equipment.getState().createRecord(createTestEntry({ id: 'record-1' })),
    });
    await chooseEquipment('Choose a module', 'CS6K-300MS');

    await pressButton('CS6K-300MS');

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /· \d+.W/ });
    expect(firstRow).toHaveTextContent(/CS6K-300MS/);
    expect(secondRow).toHaveTextContent(/NC-440-54N/);
  });

  it('returns a newly added entry to the calculator', async () => {
    await openInverterAdvice();
    await pressButton('Choose a module');
    await pressButton('Add a model');

    await enterText('Model', 'NC-455');
    await enterText('Rated power (Pmax)', '455');
    await pressButton('Save');

    expect(screen.getByLabelText('Panel power')).toHaveDisplayValue('455');
  });

  it('stays in the calculator after a double tap on the match', async () => {
    await openInverterAdvice();
    await pressButton('Choose a module');
    await enterText('Model or manufacturer', 'CS6K-300MS');

    await doubleTapButton('Use this model');

    expect(screen.getByRole('heading', { name: 'Inverter Advice' })).toBeOnTheScreen();
  });

  it('clears a value of the previous inverter that the new one lacks', async () => {
    await openInverterAdvice();
    await chooseEquipment('Choose an inverter', 'SUN-5K-SG04LP3');

    await chooseEquipment('SUN-5K-SG04LP3', 'SE6000H-US');

    expect(screen.getByLabelText('Max. PV power')).toHaveDisplayValue('');
    expect(screen.getByText(/Some values are unknown/)).toBeOnTheScreen();
  });
});

describe('Inverter Advice with a chosen inverter', () => {
  it('reduces an array that is too large for the inverter in one tap', async () => {
    await openInverterAdvice();
    await enterText('Number of panels', '16');
    await chooseEquipment('Choose an inverter', 'SUN-5K-SG04LP3');

    await pressButton('Use 15 panels');

    expect(screen.getByText('Your inverter fits')).toBeOnTheScreen();
  });
});
