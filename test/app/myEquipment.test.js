import { screen } from '@testing-library/react-native';
import { addSampleEquipment } from '../../dev/sampleData/equipment';
import { createEquipmentRecords } from '../equipment/createEquipmentRecords';
import { MODULE_LABEL_TEXT } from '../equipment/labelTexts';
import {
  doubleTapButton,
  enterText,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '../renderApp';
import { scanLabel } from '../scanSteps';
import { getRecords, startContext } from '../storageContext';

const VOC_LABEL = 'Open-circuit voltage (Voc)';

async function openMyEquipment(options) {
  const services = await renderApp(options);
  await pressButton('My equipment');
  return services;
}

async function typeNewEntry() {
  const services = await openMyEquipment();
  await pressButton(/^Type the values/);
  await enterText('Model', 'EX-445N');
  await enterText(VOC_LABEL, '40,2');
  return services;
}

async function openSampleMenu() {
  const services = await openMyEquipment({
    seedStores: (stores, seedServices) => addSampleEquipment({ stores, services: seedServices }),
  });
  await pressButton('Actions for EX-460N-48');
  return services;
}

async function readStoredEntries(services) {
  return getRecords(await startContext(services), 'equipment');
}

describe('a typed entry', () => {
  it('is listed after a restart', async () => {
    const services = await typeNewEntry();
    await pressButton('Save');

    await restartApp(services);
    await pressButton('My equipment');

    expect(screen.getByText('EX-445N')).toBeOnTheScreen();
  });

  it('is stored once after a double tap, with null for each empty value', async () => {
    const services = await typeNewEntry();

    await doubleTapButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([
      { specs: { vocV: 40.2, iscA: null } },
    ]);
  });

  it('is stored on Retry after a failed write', async () => {
    const services = await typeNewEntry();
    services.faults.enable('storageWriteFails', { failureCount: 1 });
    await pressButton('Save');

    await pressButton('Retry');

    expect(await readStoredEntries(services)).toMatchObject([{ model: 'EX-445N' }]);
  });

  it.each([
    ['Model', ' ', 'Enter the model'],
    ['MPP voltage (Vmp)', '43', /^Must be below Open-circuit voltage/],
    [VOC_LABEL, '40 volt', 'Enter only a number'],
  ])('is not stored when %s is "%s"', async (label, text, expectedMessage) => {
    const services = await typeNewEntry();
    await enterText(label, text);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toEqual([]);
  });

  it('takes the chosen kind', async () => {
    const services = await typeNewEntry();
    await selectOption('Inverter');
    await enterText('AC power', '5.000');

    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([
      { kind: 'inverter', specs: { acPowerW: 5000 } },
    ]);
  });

  it('is not discarded without a question', async () => {
    await typeNewEntry();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a scanned entry', () => {
  it('is stored with the values of the label after confirmation', async () => {
    const services = await openMyEquipment({ recognizedText: MODULE_LABEL_TEXT });
    await scanLabel(/^Scan a label/);

    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([
      { model: 'EX-445N', specs: { pmaxW: 445, vocV: 40.2 }, source: { type: 'label' } },
    ]);
  });

  it('takes the coefficients from its catalog match', async () => {
    await openMyEquipment({ recognizedText: 'Canadian Solar\nModel: CS6K-300MS' });

    await scanLabel(/^Scan a label/);

    expect(screen.getByLabelText('Voc coefficient')).toHaveDisplayValue(/^0\.\d+$/);
  });

  it('has an empty field for a doubtful value', async () => {
    await openMyEquipment({ recognizedText: MODULE_LABEL_TEXT.replace('40.2', '90.2') });

    await scanLabel(/^Scan a label/);

    expect(screen.getByLabelText(VOC_LABEL)).toHaveDisplayValue('');
  });
});

describe('a stored entry', () => {
  it('is replaced by an edit', async () => {
    const services = await openSampleMenu();
    await pressButton('Edit');
    await enterText(VOC_LABEL, '36.3');

    await pressButton('Save');

    const modules = (await readStoredEntries(services)).filter(({ kind }) => kind === 'module');
    expect(modules).toMatchObject([{ specs: { vocV: 36.3 } }]);
  });

  it('stays beside its duplicate', async () => {
    await openSampleMenu();
    await pressButton('Duplicate');
    await enterText('Model', 'EX-460N-48 Black');

    await pressButton('Save');

    expect(screen.getAllByText(/^EX-460N-48/)).toHaveLength(2);
  });

  it.each([
    ['Delete', 1],
    ['Cancel', 2],
  ])('follows the answer %s to the delete confirmation', async (answer, expectedCount) => {
    const services = await openSampleMenu();
    await pressButton('Delete');

    await pressButton(answer);

    expect(await readStoredEntries(services)).toHaveLength(expectedCount);
  });

  it('stays listed when its deletion fails', async () => {
    const { faults } = await openSampleMenu();
    faults.enable('storageWriteFails');
    await pressButton('Delete');

    await pressButton('Delete');

    expect(screen.getByText('Could not delete.')).toBeOnTheScreen();
    expect(screen.getByText('EX-460N-48')).toBeOnTheScreen();
  });

  it('is found in a long list by a filter that ignores case and punctuation', async () => {
    const records = createEquipmentRecords(30);
    await openMyEquipment({
      seedStores: (stores) => stores.equipment.getState().putRecords(records),
    });

    await enterText('Filter by name', 'ex27n');

    expect(screen.getByText(/^EX-/)).toHaveTextContent('EX-27N');
  });
});
