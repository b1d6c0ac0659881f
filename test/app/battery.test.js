import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp, selectOption } from '../renderApp';

describe('Battery', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Battery');
  });

  it('shows the size for nights and for whole days', async () => {
    await enterText('Daily use', '10');
    await enterText('Autonomy', '2');

    expect(screen.getByLabelText('Usable capacity: 12 kWh')).toBeOnTheScreen();
    expect(screen.getByLabelText('Nominal capacity: 13.3 kWh')).toBeOnTheScreen();
    expect(screen.getByLabelText('For days without sun: 22.2 kWh')).toBeOnTheScreen();
  });

  it.each([
    ['Per year', 'Yearly use', '4.000'],
    ['Per month', 'Monthly use', '333'],
  ])('accepts the consumption "%s"', async (period, label, text) => {
    await selectOption(period);

    await enterText(label, text);

    expect(screen.getByLabelText('Nominal capacity: 7.3 kWh')).toBeOnTheScreen();
  });

  it('refuses a depth of discharge that is typed as a fraction', async () => {
    await enterText('Depth of discharge', '0,9');

    expect(screen.getByRole('alert')).toHaveTextContent('At least 10%');
  });

  it('continues in Payback with the consumption and the usable capacity', async () => {
    await pressButton('When does it pay back?');

    expect(screen.getByLabelText('Yearly use')).toHaveDisplayValue('3650');
    expect(screen.getByLabelText('Usable battery')).toHaveDisplayValue('6');
  });
});
