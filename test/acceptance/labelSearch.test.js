import { screen } from '@testing-library/react-native';
import { openSearch } from '../equipmentSteps';
import recordedLabels from '../fixtures/labels.json';
import { pressButton, renderApp } from '../renderApp';
import { scanLabel } from '../scanSteps';

async function scanRecordedLabel(labelId) {
  await renderApp({ recognizedText: recordedLabels.find(({ id }) => id === labelId).ocrText });
  await openSearch();
  await scanLabel();
}

describe('acceptance check 10: OCR search', () => {
  it('shows the recognized text of a scanned label', async () => {
    await scanRecordedLabel('panel-09-paddleocr-v4');

    expect(screen.getByText(/SunPower Typ:SPR-X22-370-C0M PHOTOVOLTAIC MODULE/)).toBeOnTheScreen();
  });

  it('lists the matching catalog entry with its ratings', async () => {
    await scanRecordedLabel('panel-09-paddleocr-v4');

    expect(screen.getByRole('heading', { name: 'Best match' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'SPR-X22-370-COM' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Voc: 69.5 V')).toBeOnTheScreen();
  });
});

describe('from a scan to the answer', () => {
  it('opens String voltage with the values of a scanned module', async () => {
    await scanRecordedLabel('panel-09-paddleocr-v4');

    await pressButton('Use in String voltage');

    expect(screen.getByLabelText('Voc')).toHaveDisplayValue('69.5');
  });

  it('hands the system voltage on the label to String voltage', async () => {
    await scanRecordedLabel('panel-01-paddleocr-v4');

    await pressButton('Use in String voltage');

    expect(screen.getByText(/system voltage: 1,000.V/i)).toBeOnTheScreen();
  });

  it('opens the limits that a scanned inverter lacks for review', async () => {
    await scanRecordedLabel('inverter-37-paddleocr-v4');

    await pressButton('Check the values');

    expect(screen.getByLabelText('Max. DC voltage')).toHaveDisplayValue('480');
  });

  it('opens the replacements of a scanned optimizer', async () => {
    await scanRecordedLabel('optimizer-56-paddleocr-v4');

    await pressButton('Find replacements');

    expect(screen.getByText('S440')).toBeOnTheScreen();
  });
});
