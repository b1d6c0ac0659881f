import { OCR_TIMEOUT_MS, recognizeImageText } from './recognizeImageText';

const IMAGE_URI = 'file:///cache/photo.heic';
const JPEG_URI = 'file:///cache/resized.jpg';
const NO_TEXT_ERROR = { code: 'scan.errors.noText' };

function createServices(recognizeText) {
  return {
    images: { resizeImage: jest.fn(async () => ({ uri: JPEG_URI })) },
    files: { remove: jest.fn(async () => {}) },
    recognizeText: jest.fn(recognizeText),
  };
}

describe('recognizeImageText', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('returns the trimmed text', async () => {
    const services = createServices(async () => ({ text: ' Voc 38.3 V\n' }));

    await expect(recognizeImageText(services, IMAGE_URI)).resolves.toBe('Voc 38.3 V');
  });

  it('passes the JPEG copy to the recognizer', async () => {
    const services = createServices(async () => ({ text: 'Voc' }));

    await recognizeImageText(services, IMAGE_URI);

    expect(services.recognizeText).toHaveBeenCalledWith(JPEG_URI);
  });

  it('removes only the JPEG copy', async () => {
    const services = createServices(async () => ({ text: 'Voc' }));

    await recognizeImageText(services, IMAGE_URI);

    expect(services.files.remove.mock.calls).toEqual([[JPEG_URI]]);
  });

  it('returns the text when removing the copy fails', async () => {
    const services = createServices(async () => ({ text: 'Voc' }));
    services.files.remove.mockRejectedValue(new Error('EBUSY'));

    await expect(recognizeImageText(services, IMAGE_URI)).resolves.toBe('Voc');
  });

  it('clears the timer after recognition', async () => {
    const services = createServices(async () => ({ text: 'Voc' }));

    await recognizeImageText(services, IMAGE_URI);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('rejects when the text is only whitespace', async () => {
    const services = createServices(async () => ({ text: ' \n' }));

    await expect(recognizeImageText(services, IMAGE_URI)).rejects.toMatchObject(NO_TEXT_ERROR);
  });

  it('rejects when the recognizer throws', async () => {
    const services = createServices(() => Promise.reject(new Error('Recognizer unavailable')));

    await expect(recognizeImageText(services, IMAGE_URI)).rejects.toMatchObject(NO_TEXT_ERROR);
  });

  it('rejects when the image cannot be decoded', async () => {
    const services = createServices(async () => ({ text: 'Voc' }));
    services.images.resizeImage.mockRejectedValue(new Error('Unsupported format'));

    await expect(recognizeImageText(services, IMAGE_URI)).rejects.toMatchObject(NO_TEXT_ERROR);
  });

  it('rejects after OCR_TIMEOUT_MS', async () => {
    const services = createServices(() => new Promise(() => {}));
    const handleError = jest.fn();
    recognizeImageText(services, IMAGE_URI).catch(handleError);

    await jest.advanceTimersByTimeAsync(OCR_TIMEOUT_MS - 1);
    expect(handleError).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(handleError).toHaveBeenCalledWith(expect.objectContaining(NO_TEXT_ERROR));
  });
});
