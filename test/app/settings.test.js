import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp, restartApp, selectOption } from '../renderApp';

const US_DEVICE = { deviceLocale: { languageCode: 'en', regionCode: 'US' } };

async function openSettings(options) {
  const services = await renderApp(options);
  await pressButton('Settings');
  return services;
}

function getStoredSettings({ keyValueStorage }) {
  return JSON.parse(keyValueStorage.valuesByKey.get('settings') ?? '{}');
}

describe('Settings', () => {
  it('sets the region from the chosen country', async () => {
    const services = await openSettings();
    await pressButton('Country: Not set');

    await selectOption('Mexico');

    expect(getStoredSettings(services)).toEqual({
      countryCode: 'MX',
      region: 'US',
      specificYieldDefault: 1550,
    });
  });

  it('clears a country of the other region', async () => {
    const services = await openSettings({ settings: { countryCode: 'NL' } });

    await selectOption('US · NEC, AWG');

    expect(getStoredSettings(services)).toEqual({
      countryCode: null,
      region: 'US',
      specificYieldDefault: 1250,
    });
  });

  it('does not store an invalid specific yield', async () => {
    const services = await openSettings();

    await enterText('Specific yield', '90');

    expect(getStoredSettings(services)).toEqual({});
  });

  it('applies the appearance to native views', async () => {
    const { application } = await openSettings();

    await selectOption('Dark');

    expect(application.colorScheme).toBe('dark');
  });

  it('stores a change on Retry after a failed write', async () => {
    const services = await openSettings();
    services.faults.enable('storageWriteFails', { failureCount: 1 });
    await enterText('Company name', 'Zonnewerk');

    await pressButton('Retry');

    expect(getStoredSettings(services)).toEqual({ companyName: 'Zonnewerk' });
  });

  it('prints the chosen logo on reports', async () => {
    const { printing } = await openSettings({
      pickedFiles: [{ name: 'logo.png', mimeType: 'image/png', content: 'logo' }],
    });
    await pressButton('Logo');
    await pressButton('Back');

    await pressButton('Inverter Advice');
    await pressButton('PDF');

    expect(printing.printJobs[0].html).toContain('src="data:image/png;base64,');
  });
});

describe('region offer', () => {
  it('switches to region US when accepted', async () => {
    await renderApp(US_DEVICE);

    await pressButton('Switch to US');

    expect(screen.getByRole('button', { name: 'Busbar 120% rule' })).toBeOnTheScreen();
  });

  it('does not return after it is declined', async () => {
    const services = await renderApp(US_DEVICE);
    await pressButton('Keep metric');

    await restartApp(services);

    expect(screen.queryByText('Working in the United States?')).not.toBeOnTheScreen();
  });
});
