import { screen } from '@testing-library/react-native';
import { selectTown } from '../locationSteps';
import { enterText, pressButton, renderApp, restartApp, selectOption } from '../renderApp';
import { saveResult } from '../saveSteps';

async function openPayback(options) {
  const services = await renderApp(options);
  await pressButton('Payback');
  return services;
}

async function enterPrices() {
  await enterText('System price', '7.000');
  await enterText('Battery price', '3000');
  await enterText('Import price', '0,350');
  await enterText('Export price', '0.08');
}

describe('Payback', () => {
  it('shows the example of the help page', async () => {
    await openPayback();
    await selectOption('By roof');
    await selectTown('Berlin');

    await enterPrices();

    expect(screen.getByText('Saves €1,117 a year')).toBeOnTheScreen();
    expect(screen.getByLabelText('Panels alone: 9.9 years')).toBeOnTheScreen();
    expect(screen.getByLabelText('Battery alone: 7.3–9.1 years')).toBeOnTheScreen();
    expect(screen.getByLabelText('Self-consumption: 57%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Self-sufficiency: 67%')).toBeOnTheScreen();
  });

  it('labels each price that was not entered as an example', async () => {
    await openPayback();

    await enterText('Import price', '0.35');

    expect(screen.getAllByText('Example price')).toHaveLength(3);
    expect(screen.getByText(/with example prices$/)).toBeOnTheScreen();
  });

  it('counts an empty surplus price as unpaid, not as an example', async () => {
    await openPayback();
    await enterPrices();
    await selectOption('Net metering');

    await enterText('Surplus price', '');

    expect(screen.getByText('Saves €1,400 a year')).toBeOnTheScreen();
  });

  it('uses the currency of the country in Settings', async () => {
    await openPayback({ settings: { countryCode: 'BR' } });

    expect(screen.getByLabelText('Total price: R$30,000')).toBeOnTheScreen();
  });

  it('refuses a tariff that is typed in cents', async () => {
    await openPayback();

    await enterText('Export price', '8');

    expect(screen.getByRole('alert')).toHaveTextContent('In cents? Enter 0.08');
  });

  it('says that an expensive battery does not pay within its life', async () => {
    await openPayback();

    await enterText('Battery price', '6500');

    expect(
      screen.getByText('The battery does not pay back within its life (15 years).'),
    ).toBeOnTheScreen();
  });

  it('says that a battery never pays under net metering', async () => {
    await openPayback();

    await selectOption('Net metering');

    expect(screen.getByLabelText('Battery alone: Never')).toBeOnTheScreen();
  });

  it('removes a battery that does not pay in one tap', async () => {
    await openPayback();
    await enterText('Battery price', '6500');

    await pressButton('No battery');

    expect(screen.getByLabelText('Total price: €7,000')).toBeOnTheScreen();
  });

  it('charts the self-sufficiency when no battery size saves money', async () => {
    await openPayback();

    await selectOption('Net metering');

    expect(screen.getByText('What a battery adds')).toBeOnTheScreen();
  });

  it('labels the price of the size chart as an example after the battery is removed', async () => {
    const services = await openPayback();
    await enterText('Battery price', '6500');
    await pressButton('No battery');

    await pressButton('PDF');

    expect(services.sharing.sharedFiles[0].getText()).toContain('€600/kWh (example)');
  });

  it('warns when the array outgrows the entered inverter', async () => {
    await openPayback();
    await selectOption('By roof');
    await selectTown('Berlin');
    await pressButton('More options');
    await enterText('Inverter', '4');

    await enterText('Array power', '12');

    expect(screen.getByText(/^This inverter costs \d+% of the yield/)).toBeOnTheScreen();
  });

  it('accepts the consumption of a monthly bill', async () => {
    await openPayback();
    await pressButton('Per month');
    await enterText('Monthly use', '350');

    await pressButton('Per year');

    expect(screen.getByLabelText('Yearly use')).toHaveDisplayValue('4200');
  });

  it('keeps the tariffs but not the totals when another tool hands over a size', async () => {
    await openPayback();
    await enterPrices();
    await pressButton('Back');
    await pressButton('Yield');

    await pressButton('When does it pay back?');

    expect(screen.getByLabelText('Import price')).toHaveDisplayValue('0.35');
    expect(screen.getByLabelText('System price')).toHaveDisplayValue('');
  });

  it('reopens a saved calculation in its own currency', async () => {
    const services = await openPayback({ settings: { countryCode: 'GB' } });
    await saveResult('Quote 1');
    screen.unmount();
    await renderApp({ services, settings: { countryCode: 'DE' } });

    await pressButton('Quote 1');

    expect(screen.getByLabelText('Total price: £10,500')).toBeOnTheScreen();
  });

  it('remembers the prices after a restart', async () => {
    const services = await openPayback();
    await enterText('System price', '8200');
    await restartApp(services);

    await pressButton('Payback');

    expect(screen.getByLabelText('System price')).toHaveDisplayValue('8200');
  });

  it('prints the charts and marks the example prices in the report', async () => {
    const services = await openPayback();

    await pressButton('PDF');

    const report = services.sharing.sharedFiles[0].getText();
    expect(report).toMatch(/Where the energy goes.*<svg.*Which battery size pays\?.*<svg/s);
    expect(report).toContain('€7,000 (example)');
  });
});
