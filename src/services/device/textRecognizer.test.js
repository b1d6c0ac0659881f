import { installNativeModule } from '../../../test/installNativeModule';
import { isTextRecognizerAvailable, recognizeText } from './textRecognizer';

describe('with the native recognizer', () => {
  beforeEach(() => {
    installNativeModule('ExpoMlkitOcr', {
      recognizeText: async (uri) => ({ text: `Text of ${uri}`, blocks: [] }),
    });
  });

  it('reports the recognizer as available', () => {
    expect(isTextRecognizerAvailable()).toBe(true);
  });

  it('returns the text of the image', async () => {
    expect(await recognizeText('file:///a.jpg')).toEqual({ text: 'Text of file:///a.jpg' });
  });
});

describe('without the native recognizer', () => {
  beforeEach(() => {
    installNativeModule('ExpoMlkitOcr', undefined);
  });

  it('reports the recognizer as unavailable', () => {
    expect(isTextRecognizerAvailable()).toBe(false);
  });

  it('rejects a recognition', async () => {
    await expect(recognizeText('file:///a.jpg')).rejects.toThrow('ExpoMlkitOcr');
  });
});
