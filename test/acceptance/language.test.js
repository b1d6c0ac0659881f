import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, restartApp, selectOption } from '../renderApp';

async function switchToGerman() {
  const services = await renderApp();
  await pressButton('Settings');
  await pressButton('Language: English');
  await selectOption('Deutsch');
  await pressButton('Zurück');
  return services;
}

describe('acceptance check 12: language switch', () => {
  it('shows the tool names in German', async () => {
    await switchToGerman();

    expect(screen.getByRole('button', { name: 'Spannungsfall' })).toBeOnTheScreen();
  });

  it('shows the help page in German', async () => {
    await switchToGerman();

    await pressButton('Wechselrichter');
    await pressButton('Hilfe');

    expect(screen.getByRole('heading', { name: 'Rechenbeispiel' })).toBeOnTheScreen();
  });

  it('prints the PDF headings and numbers in German', async () => {
    const { printing } = await switchToGerman();

    await pressButton('Wechselrichter');
    await pressButton('PDF');

    expect(printing.printJobs[0].html).toMatch(/<h2>Eingaben<.*<h2>Ergebnisse<.*5,16\skWp/s);
  });
});

describe('language', () => {
  it.each([
    ['nl', 'Spanningsval'],
    ['fr', 'Voltage drop'],
  ])('starts on a device in %s with the tool name %s', async (languageCode, expectedName) => {
    await renderApp({ deviceLocale: { languageCode, regionCode: 'BE' } });

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('persists across a restart', async () => {
    await restartApp(await switchToGerman());

    expect(screen.getByRole('button', { name: 'Einstellungen' })).toBeOnTheScreen();
  });
});
