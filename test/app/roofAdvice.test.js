import { screen } from '@testing-library/react-native';
import { completeAdvice } from '../adviceSteps';
import { selectTown } from '../locationSteps';
import { enterText, pressButton, renderApp, selectOption } from '../renderApp';

async function openRoofStep(townName) {
  const services = await renderApp();
  await pressButton('Start');
  await enterText('Yearly use', '4000');
  await pressButton('Next');
  await pressButton('Next');
  await selectOption('By roof');
  await selectTown(townName);
  return services;
}

async function showAdvice() {
  await pressButton('Next');
  await selectOption('Yes, include a battery');
  await pressButton('Show my advice');
}

describe('Quick PV Advice by roof', () => {
  it('adds the monthly chart and the self-sufficiency to the result', async () => {
    await openRoofStep('Utrecht');

    await showAdvice();

    expect(screen.getByLabelText('To cover 4,000 kWh a year: 11 panels')).toBeOnTheScreen();
    expect(
      screen.getByRole('img', { name: /^Solar, kWh: January.* Your use: January/ }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Self-sufficiency: 70%')).toBeOnTheScreen();
  });

  it('advises more panels for a roof that faces east', async () => {
    await openRoofStep('Utrecht');

    await selectOption('East');
    await showAdvice();

    expect(screen.getByLabelText('To cover 4,000 kWh a year: 14 panels')).toBeOnTheScreen();
  });

  it('prints the chart and the self-sufficiency', async () => {
    const services = await openRoofStep('Utrecht');
    await showAdvice();

    await pressButton('PDF');

    expect(services.sharing.sharedFiles[0].getText()).toMatch(
      /Month by month.*<svg.*Self-sufficiency/s,
    );
  });

  it('offers the manual number for a town without climate data', async () => {
    await openRoofStep('Tamanrasset');
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();

    await pressButton('Enter a specific yield');

    expect(screen.getByLabelText('Specific yield')).toHaveDisplayValue('900');
  });

  it('continues in Payback with the same yield and self-sufficiency', async () => {
    await openRoofStep('Utrecht');
    await showAdvice();

    await pressButton('When does it pay back?');

    expect(screen.getByRole('heading', { name: 'Payback' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Yearly yield: 4,696 kWh')).toBeOnTheScreen();
    expect(screen.getByLabelText('Self-sufficiency: 70%')).toBeOnTheScreen();
  });

  it('gives the same self-sufficiency in Payback by way of Battery', async () => {
    await openRoofStep('Utrecht');
    await showAdvice();

    await pressButton('Open in Battery');
    await pressButton('When does it pay back?');

    expect(screen.getByLabelText('Yearly yield: 4,696 kWh')).toBeOnTheScreen();
    expect(screen.getByLabelText('Self-sufficiency: 70%')).toBeOnTheScreen();
  });
});

describe('Quick PV Advice after Brazil is chosen in Settings', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton('Country');
    await selectOption('Brazil');
    await pressButton('Back');
    await pressButton('Start');
  });

  it('asks for the monthly consumption', () => {
    expect(screen.getByLabelText('Monthly use')).toHaveDisplayValue('150');
  });

  it('starts from the specific yield of Brazil', async () => {
    await pressButton('Next');
    await pressButton('Next');

    expect(screen.getByLabelText('Specific yield')).toHaveDisplayValue('1250');
  });
});

describe('Quick PV Advice with a manual specific yield', () => {
  it('continues in Battery with the advised capacity', async () => {
    await renderApp();
    await completeAdvice();

    await pressButton('Open in Battery');

    expect(screen.getByLabelText('Nominal capacity: 7.3 kWh')).toBeOnTheScreen();
  });

  it('continues in Payback with the advised sizes', async () => {
    await renderApp();
    await completeAdvice();

    await pressButton('When does it pay back?');

    expect(screen.getByLabelText('Array power')).toHaveDisplayValue('5.16');
    expect(screen.getByLabelText('Usable battery')).toHaveDisplayValue('6.6');
  });
});
