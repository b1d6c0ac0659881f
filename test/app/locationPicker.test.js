import { screen } from '@testing-library/react-native';
import { openLocationPicker, selectTown } from '../locationSteps';
import {
  doubleTapButton,
  enterText,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '../renderApp';

async function openRoofMode(toolName = 'Yield') {
  await pressButton(toolName);
  await selectOption('By roof');
}

describe('location picker', () => {
  it('names the climate site and its distance', async () => {
    await renderApp();
    await openRoofMode();

    await selectTown('Berlin');

    expect(screen.getByText('Climate site Berlin, 8 km away, altitude 37 m')).toBeOnTheScreen();
  });

  it('gives the distance in miles in region US', async () => {
    await renderApp({ settings: { region: 'US' } });
    await openRoofMode();

    await selectTown('Berlin');

    expect(screen.getByText('Climate site Berlin, 5 mi away, altitude 121 ft')).toBeOnTheScreen();
  });

  it('says so when no town matches', async () => {
    await renderApp();
    await openRoofMode();
    await openLocationPicker();

    await enterText('Search for a town', 'Xyzzy');

    expect(screen.getByText('No town found')).toBeOnTheScreen();
  });

  it('returns to the tool after a double tap on a town', async () => {
    await renderApp();
    await openRoofMode();
    await openLocationPicker();
    await enterText('Search for a town', 'the hague');

    await doubleTapButton('Den Haag');

    expect(screen.getByRole('button', { name: 'Den Haag, Zuid-Holland, NL' })).toBeOnTheScreen();
  });

  it('offers the manual specific yield beyond 200 km from a climate site', async () => {
    await renderApp();
    await openRoofMode();
    await selectTown('Tamanrasset');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'No climate data within 200 km of this town.',
    );

    await pressButton('Enter a specific yield');

    expect(screen.getByLabelText('Yearly yield: 4,500 kWh')).toBeOnTheScreen();
  });

  it('lists the recent towns', async () => {
    await renderApp();
    await openRoofMode();
    await selectTown('Lisboa');

    await openLocationPicker('Lisboa, PT');

    expect(screen.getByRole('button', { name: 'Lisboa, Portugal' })).toBeOnTheScreen();
  });

  it('fills in the last town after a restart, also in a tool that was opened earlier', async () => {
    const services = await renderApp();
    await pressButton('Payback');
    await pressButton('Back');
    await openRoofMode();
    await selectTown('Lisboa');

    await restartApp(services);
    await openRoofMode('Payback');

    expect(screen.getByRole('button', { name: 'Lisboa, PT' })).toBeOnTheScreen();
  });

  it('applies the town when it cannot be remembered', async () => {
    const services = await renderApp();
    await openRoofMode();
    services.faults.enable('storageWriteFails');

    await selectTown('Berlin');

    expect(screen.getByLabelText('Yearly yield: 5,172 kWh')).toBeOnTheScreen();
  });
});
