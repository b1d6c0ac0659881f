import { fireEvent, screen } from '@testing-library/react-native';
import { selectTown } from '../locationSteps';
import {
  advanceTime,
  doubleTapButton,
  enterText,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '../renderApp';
import { saveResult } from '../saveSteps';

async function openRoofYield(townName = 'Berlin') {
  const services = await renderApp();
  await pressButton('Yield');
  await selectOption('By roof');
  await selectTown(townName);
  return services;
}

describe('Yield with manual inputs', () => {
  it('multiplies kWp, specific yield and the remainder after the loss', async () => {
    await renderApp();
    await pressButton('Yield');

    await enterText('Array power', '5,16');
    await enterText('Specific yield', '1.000');
    await enterText('Extra loss', '10');

    expect(screen.getByLabelText('Yearly yield: 4,644 kWh')).toBeOnTheScreen();
  });

  it('takes over the total power of the roof faces', async () => {
    await openRoofYield();
    await enterText('Array power', '10');
    await pressButton('Add a roof face');

    await selectOption('Manual');

    expect(screen.getByLabelText('Array power')).toHaveDisplayValue('10');
  });
});

describe('Yield by roof', () => {
  it('shows the example of the help page with its range and months', async () => {
    await openRoofYield();

    expect(screen.getByLabelText('Yearly yield: 5,172 kWh')).toBeOnTheScreen();
    expect(screen.getByText('±10%: 4,655 to 5,689 kWh')).toBeOnTheScreen();
    expect(screen.getByLabelText('Specific yield: 1,034 kWh/kWp')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /January 163; .*December 105/ })).toBeOnTheScreen();
  });

  it('compares a direction chosen on the compass with the best one', async () => {
    await openRoofYield();

    await selectOption('East');

    expect(screen.getByLabelText('Of the best orientation: 80%')).toBeOnTheScreen();
  });

  it('selects the nearest compass point for typed degrees', async () => {
    await openRoofYield();

    await enterText('Direction in degrees from north', '215');

    expect(screen.getByRole('radio', { name: 'South-west' })).toBeChecked();
  });

  it('faces north in the southern hemisphere', async () => {
    await openRoofYield('São Paulo');

    expect(screen.getByRole('radio', { name: 'North' })).toBeChecked();
  });

  it('divides the array over both sides when a face is added', async () => {
    await openRoofYield();

    await pressButton('Add a roof face');

    const powerInputs = screen.getAllByLabelText('Array power');
    expect(powerInputs.map((input) => input.props.value)).toEqual(['2.5', '2.5']);
  });

  it('allows at most four roof faces', async () => {
    await openRoofYield();

    await pressButton('Add a roof face');
    await pressButton('Add a roof face');
    await pressButton('Add a roof face');

    expect(screen.getAllByLabelText('Tilt')).toHaveLength(4);
    expect(screen.queryByRole('button', { name: 'Add a roof face' })).toBeNull();
  });

  it('discards the invalid text of a removed face', async () => {
    await openRoofYield();
    await pressButton('Add a roof face');
    fireEvent.changeText(screen.getAllByLabelText('Tilt')[0], 'steep');
    await advanceTime();

    await pressButton('Remove Roof face 1');

    expect(screen.getByLabelText('Tilt')).toHaveDisplayValue('35');
  });

  it('removes one face on a double tap', async () => {
    await openRoofYield();
    await pressButton('Add a roof face');
    await pressButton('Add a roof face');

    await doubleTapButton('Remove Roof face 1');

    expect(screen.getAllByLabelText('Tilt')).toHaveLength(2);
  });

  it('replaces an undersized inverter in one tap', async () => {
    await openRoofYield();
    await pressButton('More options');
    await enterText('Inverter', '2');

    await pressButton('Use 4.17 kW');

    expect(screen.getByLabelText('Yearly yield: 5,172 kWh')).toBeOnTheScreen();
  });

  it('reopens a saved roof at its own town', async () => {
    const services = await openRoofYield();
    await saveResult('Roof A');
    await selectTown('Madrid', 'Berlin, DE');
    await restartApp(services);

    await pressButton('Roof A');

    expect(screen.getByLabelText('Yearly yield: 5,172 kWh')).toBeOnTheScreen();
  });

  it('states the climate site and the range in the report', async () => {
    const services = await openRoofYield();

    await pressButton('PDF');

    const report = services.sharing.sharedFiles[0].getText();
    expect(report).toContain('Climate site Berlin');
    expect(report).toContain('±10%: 4,655 to 5,689');
  });
});
