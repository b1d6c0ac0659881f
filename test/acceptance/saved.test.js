import { fireEvent, screen } from '@testing-library/react-native';
import { addCalculation } from '../../dev/sampleData/calculations';
import {
  advanceTime,
  doubleTapButton,
  enterText,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '../renderApp';
import { saveResult } from '../saveSteps';

async function seedStores(stores) {
  await addCalculation(stores, { tool: 'inverterAdvice', name: 'Roof A', projectName: 'Müller' });
  await addCalculation(stores, { tool: 'inverterAdvice', name: 'Carport' });
}

function getStoredKeys({ keyValueStorage }, kind) {
  return [...keyValueStorage.valuesByKey.keys()].filter((key) => key.startsWith(`${kind}/`));
}

async function openSaved() {
  const services = await renderApp({ seedStores });
  await pressButton('Saved');
  return services;
}

async function openSaveScreen(options) {
  const services = await renderApp(options);
  await pressButton('Inverter Advice');
  await pressButton('Save');
  return services;
}

describe('acceptance check 7: save and reopen', () => {
  it('shows the empty state on a fresh install', async () => {
    await renderApp();

    await pressButton('Saved');

    expect(screen.getByText('No saved calculations yet')).toBeOnTheScreen();
  });

  it('restores the stored inputs after a restart', async () => {
    const services = await renderApp();
    await pressButton('Inverter Advice');
    await enterText('Number of panels', '17');
    await saveResult('Roof A');
    await enterText('Number of panels', '5');

    await restartApp(services);
    await pressButton('Saved');
    await pressButton('Roof A');

    expect(screen.getByLabelText('Number of panels')).toHaveDisplayValue('17');
  });
});

describe('Save', () => {
  it('stores one record on a double tap', async () => {
    const services = await openSaveScreen();

    await doubleTapButton('Save');

    expect(getStoredKeys(services, 'calculations')).toHaveLength(1);
  });

  it('keeps the input when the write fails', async () => {
    const services = await openSaveScreen();
    await enterText('Name', 'Roof B');
    services.faults.enable('diskFull');

    await pressButton('Save');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Roof B');
  });

  it.each([0, 1])(
    'stores one project and one calculation on Retry after %d successful writes',
    async (skipCount) => {
      const services = await openSaveScreen();
      await enterText('Project', 'Garage');
      services.faults.enable('storageWriteFails', { skipCount, failureCount: 1 });
      await pressButton('Save');

      await pressButton('Retry');

      expect(getStoredKeys(services, 'projects')).toHaveLength(1);
      expect(getStoredKeys(services, 'calculations')).toHaveLength(1);
    },
  );

  it('suggests an existing project', async () => {
    await openSaveScreen({ seedStores });
    await enterText('Project', 'mul');

    await selectOption('Müller');

    expect(screen.getByLabelText('Project')).toHaveDisplayValue('Müller');
  });

  it('reuses a project whose name differs only in case and spaces', async () => {
    const services = await openSaveScreen({ seedStores });
    await enterText('Project', ' müller ');

    await pressButton('Save');

    expect(getStoredKeys(services, 'projects')).toHaveLength(1);
  });

  it('asks before discarding a typed name', async () => {
    await openSaveScreen();
    await enterText('Name', 'Roof B');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it.each([
    ['Update', 2],
    ['Save as copy', 3],
  ])(
    'stores the changed inputs of a reopened calculation with %s',
    async (buttonName, expectedCount) => {
      const services = await openSaved();
      await pressButton('Roof A');
      await enterText('Number of panels', '28');
      await pressButton('Save');

      await pressButton(buttonName);
      await pressButton('Back');

      expect(screen.getByText('Inverter Advice · 10 kW')).toBeOnTheScreen();
      expect(getStoredKeys(services, 'calculations')).toHaveLength(expectedCount);
    },
  );
});

describe('Saved', () => {
  it('groups calculations by project', async () => {
    await openSaved();

    expect(screen.getByRole('button', { name: 'Open project Müller' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No project' })).toBeOnTheScreen();
  });

  it('filters by project name without accents', async () => {
    await openSaved();

    await enterText('Search name, project or tool', 'MULLER');

    expect(screen.getByText('Roof A')).toBeOnTheScreen();
    expect(screen.queryByText('Carport')).not.toBeOnTheScreen();
  });

  it('treats a query as text, not as a pattern', async () => {
    await openSaved();

    await enterText('Search name, project or tool', '.*(');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  it('renames a calculation', async () => {
    await openSaved();
    await pressButton('Actions for Carport');
    await pressButton('Rename');
    await enterText('Name', 'Shed');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Shed' })).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 1],
    ['Cancel', 2],
  ])('follows %s in the delete confirmation', async (buttonName, expectedCount) => {
    const services = await openSaved();
    await pressButton('Actions for Carport');
    await pressButton('Delete');

    await pressButton(buttonName);

    expect(getStoredKeys(services, 'calculations')).toHaveLength(expectedCount);
  });

  it('asks for confirmation from the swipe action', async () => {
    await openSaved();

    fireEvent.press(screen.getAllByText('Delete', { includeHiddenElements: true })[0]);
    await advanceTime();

    expect(screen.getByText('Delete this calculation?')).toBeOnTheScreen();
  });

  it('keeps the row when the deletion fails', async () => {
    const services = await openSaved();
    await pressButton('Actions for Carport');
    await pressButton('Delete');
    services.faults.enable('anyWriteFails');

    await pressButton('Delete');

    expect(screen.getByText('Could not delete.')).toBeOnTheScreen();
    expect(screen.getByText('Carport')).toBeOnTheScreen();
  });
});
