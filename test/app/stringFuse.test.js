import { screen } from '@testing-library/react-native';
import { chooseEquipment } from '../equipmentSteps';
import { enterText, pressButton, renderApp } from '../renderApp';

async function openStringFuse(options) {
  const services = await renderApp(options);
  await pressButton('String fuse');
  return services;
}

describe('String fuse', () => {
  it('shows the rating and the cable ampacity of fused strings', async () => {
    await openStringFuse();

    await enterText('Strings in parallel', '4');
    await enterText('Isc', '12,28');
    await enterText('Max. series fuse', '20');

    expect(screen.getByLabelText('Fuse per string: 20 A')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cable at least: 20 A')).toBeOnTheScreen();
  });

  it('says that two strings require no fuse', async () => {
    await openStringFuse();

    await enterText('Strings in parallel', '2');

    expect(screen.getByLabelText('Fuse per string: Not required')).toBeOnTheScreen();
  });

  it('says when no rating fits', async () => {
    await openStringFuse();

    await enterText('Max. series fuse', '20');

    expect(screen.getByLabelText('Fuse per string: No rating fits')).toBeOnTheScreen();
  });

  it('resolves an overloaded inverter input with the offered fix', async () => {
    await openStringFuse();
    await chooseEquipment('Choose an inverter', 'Primo GEN24 6.0 Plus');

    await pressButton('Use 1 string');

    expect(screen.getByText('Within limit')).toBeOnTheScreen();
  });

  it('applies NEC 690.9 in region US', async () => {
    await openStringFuse({ settings: { region: 'US' } });

    expect(screen.getByLabelText('Min. rating: 21.72 A')).toBeOnTheScreen();
  });

  it('refuses a maximum series fuse that is not above Isc', async () => {
    await openStringFuse();

    await enterText('Max. series fuse', '13.9');

    expect(screen.getByText('Must be above Isc')).toBeOnTheScreen();
  });

  it('clears and asks for a fuse rating that the module lacks', async () => {
    await openStringFuse();

    await chooseEquipment('Choose a module', 'CS6K-300MS');

    expect(screen.getByText('Max. series fuse: Enter a value')).toBeOnTheScreen();
  });

  it('clears the string voltage when a module is chosen', async () => {
    await openStringFuse();
    await enterText('String Voc, cold', '550');

    await chooseEquipment('Choose a module', 'CS6W-530MS');

    expect(screen.getByLabelText('Min. DC voltage rating: Not checked')).toBeOnTheScreen();
  });

  it('prints the standard and the substituted formula in the PDF', async () => {
    const services = await openStringFuse();

    await pressButton('PDF');

    expect(services.sharing.sharedFiles[0].getText()).toMatch(
      /IEC 62548.*1\.5 × 13\.9 = 20\.85.A/s,
    );
  });
});
