import { installNativeModule } from '../../../test/installNativeModule';

const { launchImageLibraryAsync } = installNativeModule('ExponentImagePicker', {
  launchImageLibraryAsync: jest.fn(),
});
const { getDocumentAsync } = installNativeModule('ExpoDocumentPicker', {
  getDocumentAsync: jest.fn(),
});
const { pickers } = require('./pickers');

const CANCELED_RESULT = { canceled: true, assets: null };

describe('pickers.pickImage', () => {
  const uri = 'file:///cache/ImagePicker/1.heic';

  it('returns the cache copy with its original name', async () => {
    const asset = { uri, fileName: 'IMG_7.HEIC', mimeType: 'image/heic', width: 4032 };
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await pickers.pickImage()).toEqual({ uri, name: 'IMG_7.HEIC', mimeType: 'image/heic' });
  });

  it('names the image after its cache copy when the system gives no name', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri, fileName: null }],
    });

    expect(await pickers.pickImage()).toEqual({ uri, name: '1.heic', mimeType: null });
  });

  it('returns null on cancel', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);

    expect(await pickers.pickImage()).toBeNull();
  });
});

describe('pickers.pickFile', () => {
  const mimeTypes = ['application/pdf'];

  it('requests one cache copy of the given types', async () => {
    getDocumentAsync.mockResolvedValue(CANCELED_RESULT);

    await pickers.pickFile({ mimeTypes });

    expect(getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ type: mimeTypes, copyToCacheDirectory: true, multiple: false }),
    );
  });

  it('returns the picked file', async () => {
    const file = { uri: 'file:///cache/1.pdf', name: 'Manual.pdf', mimeType: 'application/pdf' };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...file, size: 12 }] });

    expect(await pickers.pickFile({ mimeTypes })).toEqual({ ...file, sizeBytes: 12 });
  });

  it('returns null for a type and size that the provider omits', async () => {
    const file = { uri: 'file:///cache/1.PAN', name: 'Module.PAN' };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [file] });

    expect(await pickers.pickFile({ mimeTypes })).toMatchObject({
      mimeType: null,
      sizeBytes: null,
    });
  });

  it('returns null on cancel', async () => {
    getDocumentAsync.mockResolvedValue(CANCELED_RESULT);

    expect(await pickers.pickFile({ mimeTypes })).toBeNull();
  });
});
