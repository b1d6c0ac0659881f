import { screen } from '@testing-library/react-native';
import { OCR_TIMEOUT_MS } from '../../src/services/ocr/recognizeImageText';
import { openSearch, SEARCH_FIELD_LABEL, searchFromHome } from '../equipmentSteps';
import { advanceTime, enterText, pressButton, renderApp, selectOption } from '../renderApp';
import { pickLabelPhoto, scanLabel } from '../scanSteps';

const LISTED_LABEL = 'Canadian Solar\nModel: CS6K-3O0MS';
const UNLISTED_LABEL =
  'Jinko Solar\nModel: JKM430N-54HL4R-V\nPmax 430 W\nVmp 32.58 V\nImp 13.20 A\nVoc 39.16 V\nIsc 13.65 A';
const REVISED_LABEL =
  'Canadian Solar\nModel: CS6K-300MS\nPmax 300 W\nVmp 32.6 V\nImp 9.20 A\nVoc 40.9 V\nIsc 9.70 A';

async function scanFromHome(recognizedText) {
  await renderApp({ recognizedText });
  await scanLabel('Scan a label');
}

describe('scanning in Search', () => {
  it('matches a label from the photo library', async () => {
    const services = await renderApp({ recognizedText: LISTED_LABEL });
    await openSearch();

    await pickLabelPhoto(services);

    expect(screen.getByLabelText('Voc: 39.7 V')).toBeOnTheScreen();
  });

  it('searches again when the user corrects the text', async () => {
    await scanFromHome('Canadian Solar\nModel: CS6K-300NS');

    await pressButton('Edit the recognised text');
    await enterText('Recognised text', LISTED_LABEL);

    expect(screen.getByLabelText('Voc: 39.7 V')).toBeOnTheScreen();
  });

  it('ignores the filter of the previous query', async () => {
    await renderApp({ recognizedText: LISTED_LABEL });
    await searchFromHome('huawei');
    await selectOption('Inverters');

    await scanLabel();

    expect(screen.getByLabelText('Voc: 39.7 V')).toBeOnTheScreen();
  });

  it('returns to typed search when the scan is cleared', async () => {
    await scanFromHome(LISTED_LABEL);

    await pressButton('Clear the scan and type instead');

    expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toHaveDisplayValue('');
  });

  it('adds an unlisted module with the values of its label', async () => {
    await scanFromHome(UNLISTED_LABEL);

    await pressButton('Add to My equipment');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'JKM430N-54HL4R-V' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Voc: 39.16 V')).toBeOnTheScreen();
  });

  it('does not offer to calculate with values that the label contradicts', async () => {
    await scanFromHome(REVISED_LABEL);

    expect(screen.getByText(/40.9.V read, 39.7.V listed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use in String voltage' })).toBeNull();
  });

  it("saves the label's values in a copy of the contradicted entry", async () => {
    await scanFromHome(REVISED_LABEL);

    await pressButton('Check the values');
    await pressButton('Save');

    expect(screen.getByLabelText('Voc: 40.9 V')).toBeOnTheScreen();
  });

  it('keeps typed search after the recognition timeout', async () => {
    const services = await renderApp({ enabledFaults: ['ocrHangs'] });
    await openSearch();

    await pickLabelPhoto(services);
    await advanceTime(OCR_TIMEOUT_MS);

    expect(screen.getByText('No text recognised')).toBeOnTheScreen();
    expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toBeOnTheScreen();
  });
});
