import { installNativeModule } from '../../../test/installNativeModule';

const { manipulate } = installNativeModule('ExpoImageManipulator', { manipulate: jest.fn() });
const { images } = require('./images');

const OPTIONS = { maxSizePx: 2000, format: 'jpeg' };

/** Mocks the native context of one image and returns the shared objects that it allocates. */
function mockNativeImage(originalSize) {
  let size = originalSize;
  const context = {
    release: jest.fn(),
    resize(nextSize) {
      size = nextSize;
      return context;
    },
    async renderAsync() {
      const saveAsync = async ({ format }) => ({ uri: `file:///cache/1.${format}`, ...size });
      const image = { ...size, saveAsync, release: jest.fn() };
      sharedObjects.push(image);
      return image;
    },
  };
  const sharedObjects = [context];
  manipulate.mockReturnValue(context);
  return sharedObjects;
}

describe('images.resizeImage', () => {
  it.each([
    ['landscape', { width: 4000, height: 3000 }, { width: 2000, height: 1500 }],
    ['portrait', { width: 3000, height: 4000 }, { width: 1500, height: 2000 }],
    ['small', { width: 800, height: 600 }, { width: 800, height: 600 }],
  ])('limits the longer side of a %s image', async (_name, originalSize, expectedSize) => {
    mockNativeImage(originalSize);

    const result = await images.resizeImage('file:///a.heic', OPTIONS);

    expect(result).toEqual({ uri: 'file:///cache/1.jpeg', ...expectedSize });
  });

  it('releases every native object', async () => {
    const sharedObjects = mockNativeImage({ width: 4000, height: 3000 });

    await images.resizeImage('file:///a.heic', OPTIONS);

    expect(sharedObjects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
  });

  it('releases the context when decoding fails', async () => {
    const [context] = mockNativeImage({ width: 1, height: 1 });
    context.renderAsync = () => Promise.reject(new Error('Could not load the image'));

    await expect(images.resizeImage('file:///a.txt', OPTIONS)).rejects.toThrow('Could not load');
    expect(context.release).toHaveBeenCalled();
  });
});
