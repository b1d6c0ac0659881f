import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { enterText, pressButton, renderApp } from '../renderApp';
import { pickLabelPhoto } from '../scanSteps';

async function denyCameraInSearch(options) {
  const services = await renderApp({ enabledFaults: ['cameraDenied'], ...options });
  await pressButton('Search models and manuals');
  await pressButton('Scan');
  return services;
}

function returnToForeground() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  return act(() => listener('active'));
}

describe('with the camera permission denied', () => {
  it('check 11: Scan shows the permission message and typed search still works', async () => {
    await denyCameraInSearch();
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

    await enterText('Model, manufacturer or manual', 'cs6k 300ms');

    expect(screen.getByText('CS6K-300MS')).toBeOnTheScreen();
  });

  it('the message links to the system settings', async () => {
    const { camera } = await denyCameraInSearch();

    await pressButton('Open Settings');

    expect(camera.openSettingsCount).toBe(1);
  });

  it('From photos still works', async () => {
    const services = await denyCameraInSearch({
      recognizedText: 'Canadian Solar Model CS6K-3O0MS',
    });

    await pickLabelPhoto(services);

    expect(screen.getByText('CS6K-300MS')).toBeOnTheScreen();
  });

  it('the message disappears on return from a grant in the system settings', async () => {
    const { faults } = await denyCameraInSearch();
    faults.disable('cameraDenied');

    await returnToForeground();

    expect(screen.queryByText('Camera access is off')).not.toBeOnTheScreen();
  });

  it('the message stays on return without a grant', async () => {
    await denyCameraInSearch();

    await returnToForeground();

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });
});
