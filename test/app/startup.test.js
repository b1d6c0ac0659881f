import { screen } from '@testing-library/react-native';
import { inverterAdviceCalculator } from '../../src/services/calculators/inverterAdvice/inverterAdviceCalculator';
import { pressButton, renderApp } from '../renderApp';

describe('startup', () => {
  it('hides the splash screen', async () => {
    const { application } = await renderApp();

    expect(application.isSplashScreenVisible).toBe(false);
  });

  it('reports an unreadable record and leaves it untouched', async () => {
    const { keyValueStorage } = await renderApp({
      valuesByKey: new Map([['calculations/damaged', '{"id":']]),
    });

    expect(screen.getByText('1 saved item could not be read')).toBeOnTheScreen();
    expect(keyValueStorage.valuesByKey.get('calculations/damaged')).toBe('{"id":');
  });

  it('lists a calculation whose outputs have the wrong shape', async () => {
    const calculation = {
      tool: 'payback',
      name: '',
      projectId: null,
      inputs: {},
      outputs: {},
      status: null,
    };

    await renderApp({
      seedStores: (stores) => stores.calculations.getState().createRecord(calculation),
    });

    expect(screen.getByText('Stored result unreadable')).toBeOnTheScreen();
  });

  it('refuses data of a newer version', async () => {
    await renderApp({ valuesByKey: new Map([['schemaVersion', '2']]) });

    expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  });

  it('opens Home on Retry after a failed read', async () => {
    const { faults } = await renderApp({ enabledFaults: ['storageReadFails'] });
    faults.disable('storageReadFails');

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Kilopeak' })).toBeOnTheScreen();
  });

  it('returns to Home from the crash screen', async () => {
    await renderApp();
    const calculateSpy = jest
      .spyOn(inverterAdviceCalculator, 'calculateResult')
      .mockImplementation(() => {
        throw new Error('Simulated render error');
      });
    await pressButton('Inverter Advice');
    calculateSpy.mockRestore();
    console.error.mockClear();

    await pressButton('Back to Home');

    expect(screen.getByRole('heading', { name: 'Kilopeak' })).toBeOnTheScreen();
  });
});
