import { act, screen } from '@testing-library/react-native';
import { OCR_TIMEOUT_MS } from '../../src/services/ocr/recognizeImageText';
import { MODULE_LABEL_TEXT } from '../equipment/labelTexts';
import { advanceTime, doubleTapButton, pressButton, pressControl, renderApp } from '../renderApp';
import { pickLabelPhoto } from '../scanSteps';

async function openCamera(options) {
  const services = await renderApp({ recognizedText: MODULE_LABEL_TEXT, ...options });
  await pressButton('My equipment');
  await pressButton(/^Scan a label/);
  return services;
}

describe('Scan', () => {
  it('switches the torch on', async () => {
    await openCamera();

    await pressControl('switch', 'Torch');

    expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
  });

  it('recognizes one photo after a double tap on the shutter', async () => {
    const recognizedText = jest.fn(() => MODULE_LABEL_TEXT);
    await openCamera({ recognizedText });

    await doubleTapButton('Take photo');

    expect(recognizedText).toHaveBeenCalledTimes(1);
  });

  it.each(['ocrEmpty', 'ocrThrows'])(
    'stays on the camera with a message after %s',
    async (fault) => {
      await openCamera({ enabledFaults: [fault] });

      await pressButton('Take photo');

      expect(screen.getByText('No text recognised')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    },
  );

  it('shows progress until the timeout, and then the message', async () => {
    await openCamera({ enabledFaults: ['ocrHangs'] });
    await pressButton('Take photo');
    expect(screen.getByText('Reading the label…')).toBeOnTheScreen();

    await advanceTime(OCR_TIMEOUT_MS);

    expect(screen.getByText('No text recognised')).toBeOnTheScreen();
  });

  it('removes a photo without text', async () => {
    const { disk } = await openCamera({ enabledFaults: ['ocrEmpty'] });

    await pressButton('Take photo');

    expect(disk.listUris()).toEqual([]);
  });

  it('ignores a result that arrives after the user went back', async () => {
    let resolveText;
    await openCamera({ recognizedText: () => new Promise((resolve) => (resolveText = resolve)) });
    await pressButton('Take photo');
    await pressButton('Back');
    await pressButton('Help');

    await act(async () => resolveText(MODULE_LABEL_TEXT));
    await advanceTime();

    expect(screen.getByText('Scanning a label')).toBeOnTheScreen();
  });

  it('takes the photo on Retry after a failed capture', async () => {
    const { faults } = await openCamera();
    faults.enable('cameraCaptureFails', { failureCount: 1 });
    await pressButton('Take photo');

    await pressButton('Retry');

    expect(screen.getByText('7 values read')).toBeOnTheScreen();
  });

  it('starts the camera on Retry after a failed start', async () => {
    const { faults } = await openCamera({ enabledFaults: ['cameraMountFails'] });
    faults.disable('cameraMountFails');

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('reads a photo from the library when the camera does not start', async () => {
    const services = await openCamera({ enabledFaults: ['cameraMountFails'] });

    await pickLabelPhoto(services);

    expect(screen.getByText('7 values read')).toBeOnTheScreen();
  });
});
