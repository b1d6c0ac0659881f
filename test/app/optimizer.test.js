import { screen } from '@testing-library/react-native';
import { chooseEquipment } from '../equipmentSteps';
import { lookUpOptimizer, OPTIMIZER_FIELD_LABEL } from '../optimizerSteps';
import { doubleTapButton, enterText, pressButton, renderApp, restartApp } from '../renderApp';
import { saveResult } from '../saveSteps';
import { pickLabelPhoto, scanLabel } from '../scanSteps';

const SCAN_BUTTON_NAME = 'Scan the optimizer label';

async function openOptimizer(query, options) {
  const services = await renderApp(options);
  await lookUpOptimizer(query);
  return services;
}

async function checkModule(model) {
  await pressButton('Check against the module');
  await chooseEquipment('Choose a module', model);
  await pressButton('Check replacements');
}

describe('Optimizer', () => {
  it('opens a model from the autocomplete list', async () => {
    await openOptimizer('p50');

    await pressButton('P505');

    expect(screen.getByRole('heading', { name: 'S500B' })).toBeOnTheScreen();
  });

  it('shows the evidence and the dated source of a replacement', async () => {
    await openOptimizer('P505-4RM4MBM');

    expect(screen.getByText('Stated by SolarEdge')).toBeOnTheScreen();
    expect(screen.getByText(/^Source: .*Inter-Compatibility.*\(Dec 2021\)$/)).toBeOnTheScreen();
  });

  it('asks to confirm a derived replacement', async () => {
    await openOptimizer('P404');

    expect(screen.getByText('Confirm first')).toBeOnTheScreen();
  });

  it('expands the general conditions', async () => {
    await openOptimizer('P505');

    await pressButton('4 more conditions');

    expect(screen.getByText(/^Connectors must be of the same make/)).toBeOnTheScreen();
  });

  it('shows what must not share the string', async () => {
    await openOptimizer('P370');

    expect(screen.getByText('P370 must not share a string with P405, P505')).toBeOnTheScreen();
  });

  it('shows what a current model can replace', async () => {
    await openOptimizer('S500B');

    expect(screen.getByRole('heading', { name: 'S500B can replace' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'P505' })).toBeOnTheScreen();
  });

  it('shows no replacement for P401I', async () => {
    await openOptimizer('P401I-5RM4MRM');

    expect(screen.getByText('No known replacement')).toBeOnTheScreen();
  });

  it('keeps the search field mounted when the query becomes a match', async () => {
    await openOptimizer('P40');
    const searchField = screen.getByLabelText(OPTIMIZER_FIELD_LABEL);

    await enterText(OPTIMIZER_FIELD_LABEL, 'P401');

    expect(searchField).toBeOnTheScreen();
  });

  it('opens its help page', async () => {
    await openOptimizer('');

    await pressButton('Help');

    expect(screen.getByText(/a P401I is not a P401/)).toBeOnTheScreen();
  });
});

describe('Optimizer scan', () => {
  it('looks up the model on a noisy label', async () => {
    await openOptimizer('', { recognizedText: 'SolarEdge\nPN:P37O-5RM4MRM\nMax Input 60Vdc' });

    await scanLabel(SCAN_BUTTON_NAME);

    expect(screen.getByRole('heading', { name: 'P370' })).toBeOnTheScreen();
  });

  it('says so when a photo names no model', async () => {
    const services = await openOptimizer('', { recognizedText: 'Do not disconnect under load' });

    await pickLabelPhoto(services);

    expect(screen.getByText('The model could not be identified')).toBeOnTheScreen();
  });

  it('keeps the result and offers photos when the camera is denied', async () => {
    await openOptimizer('P370', { cameraPermission: 'denied' });

    await pressButton(SCAN_BUTTON_NAME);

    expect(screen.getByRole('button', { name: 'From photos' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'S440' })).toBeOnTheScreen();
  });
});

describe('Optimizer module check', () => {
  it('passes a module within the ratings', async () => {
    await openOptimizer('P505');

    await checkModule('CS6K-300MS');

    expect(screen.getByText('The module is within these ratings')).toBeOnTheScreen();
  });

  it('does not list a replacement as suitable if the module exceeds it', async () => {
    await openOptimizer('P505');

    await checkModule('CS6W-530MS');

    expect(screen.getByText('The module exceeds a rating: Pmax')).toBeOnTheScreen();
    expect(screen.queryByText('Suitable replacements')).not.toBeOnTheScreen();
  });

  it('names the quantities whose rating is unknown', async () => {
    await openOptimizer('TS4-R-S');

    await checkModule('CS6K-300MS');

    expect(screen.getByText('Not checked, rating unknown: Voc cold, Isc')).toBeOnTheScreen();
  });

  it('asks for each empty value on submit', async () => {
    await openOptimizer('P505');
    await pressButton('Check against the module');

    await pressButton('Check replacements');

    expect(screen.getAllByText('Enter a value')).toHaveLength(4);
  });

  it('refuses a coefficient in V/°C', async () => {
    await openOptimizer('P370');
    await pressButton('Check against the module');
    await chooseEquipment('Choose a module', 'CS6K-300MS');
    await enterText('Voc coefficient', '-0.12');

    await pressButton('Check replacements');

    expect(screen.getByRole('alert')).toHaveTextContent(/^This looks like V\/°C/);
  });

  it('asks before discarding typed values', async () => {
    await openOptimizer('P505');
    await pressButton('Check against the module');
    await enterText('Pmax', '360');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('saving and sharing an optimizer lookup', () => {
  it('lists a saved lookup with its replacements', async () => {
    const services = await openOptimizer('P370');
    await saveResult('Garage');

    await restartApp(services);

    expect(screen.getByText('Optimizer · P370 → S440, S500')).toBeOnTheScreen();
  });

  it('reopens with the part number and the module', async () => {
    const services = await openOptimizer('P370-5RM4MRM');
    await checkModule('CS6K-300MS');
    await saveResult('Garage');
    await restartApp(services);

    await pressButton(/^Garage/);

    expect(screen.getByLabelText(OPTIMIZER_FIELD_LABEL)).toHaveDisplayValue('P370-5RM4MRM');
    expect(screen.getByText('Canadian Solar CS6K-300MS')).toBeOnTheScreen();
  });

  it('prints the replacement with its conditions and source', async () => {
    const services = await openOptimizer('P505');

    await pressButton('PDF');

    expect(services.sharing.sharedFiles[0].getText()).toMatch(/S500B.*extension cable.*Dec 2021/s);
  });

  it('shares one PDF on a double tap', async () => {
    const services = await openOptimizer('P505');

    await doubleTapButton('PDF');

    expect(services.sharing.sharedFiles).toHaveLength(1);
  });
});
