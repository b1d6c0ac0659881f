import { screen } from '@testing-library/react-native';
import { lookUpOptimizer } from '../optimizerSteps';
import { enterText, pressButton, renderApp } from '../renderApp';

describe('acceptance check 4: String voltage', () => {
  async function enterString(moduleCountText) {
    await renderApp();
    await pressButton('String voltage');
    await enterText('Modules in series', moduleCountText);
    await enterText('Voc', '49.5');
    await enterText('Voc coefficient', '-0.28');
    await enterText('Min. temperature', '-10');
    await enterText('Inverter max. DC', '550');
  }

  it('passes 10 modules at 543.5 V', async () => {
    await enterString('10');

    expect(screen.getByLabelText('Voc at −10 °C: 543.5 V')).toBeOnTheScreen();
    expect(screen.getByText('Within limit')).toBeOnTheScreen();
  });

  it('fails 11 modules at 597.9 V', async () => {
    await enterString('11');

    expect(screen.getByLabelText('Voc at −10 °C: 597.9 V')).toBeOnTheScreen();
    expect(screen.getByText('Too high')).toBeOnTheScreen();
    expect(screen.getByText('47.9 V over the inverter limit.')).toBeOnTheScreen();
  });
});

describe('acceptance check 9: Optimizer lookup', () => {
  it('lists the replacements of a known model', async () => {
    await renderApp();

    await lookUpOptimizer('P370');

    expect(screen.getByRole('heading', { name: 'S440' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'S500' })).toBeOnTheScreen();
  });

  it('shows "No known replacement" and a tip for an unknown string', async () => {
    await renderApp();

    await lookUpOptimizer('XYZ-999');

    expect(screen.getByText('No known replacement')).toBeOnTheScreen();
    expect(screen.getByText(/check the datasheet/)).toBeOnTheScreen();
  });
});
