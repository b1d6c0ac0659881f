import { screen } from '@testing-library/react-native';
import { addSamplePdf } from '../../dev/sampleData/documents';
import { createTestEntry } from '../catalog/entries';
import { pressFirstButton, searchFromHome } from '../equipmentSteps';
import { doubleTapButton, enterText, pressButton, renderApp } from '../renderApp';

async function openSpecSheet(model, appOptions) {
  const services = await renderApp(appOptions);
  await searchFromHome(model);
  await pressFirstButton(model);
  return services;
}

describe('spec sheet', () => {
  it('names its source and date', async () => {
    await openSpecSheet('CS6K-300MS');

    expect(screen.getByText('California Energy Commission list')).toBeOnTheScreen();
    expect(screen.getByText('5 Mar 2019')).toBeOnTheScreen();
  });

  it('shows an unknown value as unknown', async () => {
    await openSpecSheet('SE6000H-US');

    expect(screen.getByLabelText('Max. DC voltage: Unknown')).toBeOnTheScreen();
  });

  it('lists only the documents that mention the model', async () => {
    await openSpecSheet('P401', {
      async seedStores(stores, services) {
        await addSamplePdf({ stores, services }, 'Roof A.pdf', ['Ten P401 optimizers']);
        await addSamplePdf({ stores, services }, 'Roof B.pdf', ['Ten P401I optimizers']);
      },
    });

    expect(screen.getByText('Roof A')).toBeOnTheScreen();
    expect(screen.queryByText('Roof B')).toBeNull();
  });

  it('shares one PDF with the ratings and the source on a double tap', async () => {
    const { sharing } = await openSpecSheet('CS6K-300MS');

    await doubleTapButton('PDF');

    expect(sharing.sharedFiles).toHaveLength(1);
    expect(sharing.sharedFiles[0].getText()).toMatch(
      /CS6K-300MS.*39\.7.*California Energy Commission/s,
    );
  });

  it('shares the PDF on Retry after a failure', async () => {
    const { faults, sharing } = await openSpecSheet('CS6K-300MS');
    faults.enable('printFails', { failureCount: 1 });
    await pressButton('PDF');

    await pressButton('Retry');

    expect(sharing.sharedFiles).toHaveLength(1);
  });

  it("prints the user's model name as text", async () => {
    const entry = createTestEntry({ id: 'record-1', model: '<b>NC & 440' });
    const { sharing } = await openSpecSheet(entry.model, {
      seedStores: (stores) => stores.equipment.getState().createRecord(entry),
    });

    await pressButton('PDF');

    expect(sharing.sharedFiles[0].getText()).toContain('&lt;b&gt;NC &amp; 440');
  });

  it.each(['Complete a copy', 'Add the missing values'])(
    'shows the copy saved after "%s"',
    async (buttonName) => {
      await openSpecSheet('SE6000H-US');
      await pressButton(buttonName);

      await enterText('Max. DC voltage', '480');
      await pressButton('Save');

      expect(screen.getByLabelText('Max. DC voltage: 480 V')).toBeOnTheScreen();
    },
  );

  it('opens a calculator with the entry', async () => {
    await openSpecSheet('CS6K-300MS');

    await pressButton('Use in Inverter Advice');

    expect(screen.getByLabelText('Array: 3.6 kWp')).toBeOnTheScreen();
  });
});
