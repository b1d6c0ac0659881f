import { fireEvent, screen } from '@testing-library/react-native';
import { completeAdvice } from '../adviceSteps';
import { enterText, pressButton, renderApp, selectOption } from '../renderApp';

describe('acceptance check 5: Inverter Advice', () => {
  it('recommends 4 kW for 12 panels of 430 Wp at ratio 1.2', async () => {
    await renderApp();
    await pressButton('Inverter Advice');

    await enterText('Number of panels', '12');
    await enterText('Panel power', '430');
    await enterText('DC/AC ratio', '1.2');

    expect(screen.getByLabelText('Array: 5.16 kWp')).toBeOnTheScreen();
    expect(screen.getByLabelText('Required AC: 4.3 kW')).toBeOnTheScreen();
    expect(screen.getByLabelText('Recommended inverter: 4 kW')).toBeOnTheScreen();
  });
});

describe('acceptance check 6: Quick PV Advice', () => {
  it('advises 12 panels for 4.000 kWh', async () => {
    await renderApp();

    await completeAdvice({ annualKwhText: '4.000' });

    expect(screen.getByLabelText('To cover 4,000 kWh a year: 12 panels')).toBeOnTheScreen();
    expect(screen.getByLabelText('Required power: 4.44 kWp')).toBeOnTheScreen();
    expect(screen.getByLabelText('Battery: 7.3 kWh')).toBeOnTheScreen();
    expect(screen.getByLabelText('Yearly yield: 4,644 kWh')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'A roof with 12 panels' })).toBeOnTheScreen();
  });
});

describe('Quick PV Advice', () => {
  it('advises 11 panels when the reserve is 0', async () => {
    await renderApp();
    await completeAdvice();

    await enterText('Reserve for ageing and growth', '0');

    expect(screen.getByLabelText(/: 11.panels$/)).toBeOnTheScreen();
  });

  it('keeps a later answer when an earlier step is edited', async () => {
    await renderApp();
    await pressButton('Start');
    await pressButton('Next');
    await enterText('Panel power', '455');

    await pressButton('Back');
    await selectOption('1 person');
    await pressButton('Next');

    expect(screen.getByLabelText('Panel power')).toHaveDisplayValue('455');
  });

  it('converts a monthly bill to yearly use', async () => {
    await renderApp();
    await pressButton('Start');
    await selectOption('Per month');
    await enterText('Monthly use', '350');

    await selectOption('Per year');

    expect(screen.getByLabelText('Yearly use')).toHaveDisplayValue('4200');
  });

  it('shows a grouped number as it was understood after blur', async () => {
    await renderApp();
    await pressButton('Start');
    await enterText('Yearly use', '4.000');

    fireEvent(screen.getByLabelText('Yearly use'), 'blur');

    expect(screen.getByLabelText('Yearly use')).toHaveDisplayValue('4000');
  });

  it('disables Next while the answer is invalid', async () => {
    await renderApp();
    await pressButton('Start');

    await enterText('Yearly use', '');

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('pre-fills Inverter Advice with the advised panel count', async () => {
    await renderApp();
    await completeAdvice({ annualKwhText: '6000' });

    await pressButton('Open in Inverter Advice');

    expect(screen.getByLabelText('Number of panels')).toHaveDisplayValue('18');
  });
});
