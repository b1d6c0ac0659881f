import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { createHeadlessServices } from '../../../dev/standIns/createHeadlessServices';
import { files as deviceFiles } from './files';

// expo-file-system ships an in-memory mock of its native module, which jest-expo installs.
describe.each([
  ['device files', deviceFiles],
  ['stand-in files', createHeadlessServices().files],
])('%s', (_name, files) => {
  const storedUri = files.getStoredUri('a.txt');
  const temporaryUri = files.getTemporaryUri('b.txt');

  afterEach(async () => {
    for (const name of await files.listStoredNames()) {
      await files.remove(files.getStoredUri(name));
    }
  });

  it('lists no names on a fresh install', async () => {
    expect(await files.listStoredNames()).toEqual([]);
  });

  it('lists stored files by their decoded name, without temporary files', async () => {
    await files.writeText(files.getStoredUri('Süd #1.txt'), 'a');
    await files.writeText(temporaryUri, 'b');

    expect(await files.listStoredNames()).toEqual(['Süd #1.txt']);
  });

  it('escapes the characters that java.net.URI rejects', () => {
    expect(files.getTemporaryUri('[a]^|b 5%.pdf')).toMatch(/\/%5Ba%5D%5E%7Cb%205%25\.pdf$/);
  });

  it.each(['', '..', 'a/b', 'a\\b'])('rejects the file name "%s"', (name) => {
    expect(() => files.getStoredUri(name)).toThrow(RangeError);
  });

  it('reads back written text', async () => {
    await files.writeText(storedUri, '4 mm² ≥ 1 MΩ');

    expect(await files.readText(storedUri)).toBe('4 mm² ≥ 1 MΩ');
  });

  it('reads a file as base64', async () => {
    await files.writeText(storedUri, 'abc');

    expect(await files.readBase64(storedUri)).toBe('YWJj');
  });

  it('truncates a byte range at the end of the file', async () => {
    await files.writeText(storedUri, 'abcd');

    expect([...(await files.readBytes(storedUri, 2, 10))]).toEqual([99, 100]);
  });

  it('rejects reading a missing file', async () => {
    await expect(files.readText(storedUri)).rejects.toThrow();
  });

  it('returns the size in bytes', async () => {
    await files.writeText(storedUri, 'Ω');

    expect(await files.getSize(storedUri)).toBe(2);
  });

  it('replaces a file with the chunks of a writer', async () => {
    await files.writeText(storedUri, 'previous content');

    const writer = await files.openWriter(storedUri);
    await writer.write(Uint8Array.of(97));
    await writer.write(Uint8Array.of(98));
    await writer.close();

    expect(await files.readText(storedUri)).toBe('ab');
  });

  it.each(['copy', 'move'])('overwrites the destination on %s', async (operation) => {
    await files.writeText(temporaryUri, 'new');
    await files.writeText(storedUri, 'old');

    await files[operation](temporaryUri, storedUri);

    expect(await files.readText(storedUri)).toBe('new');
  });

  it('removes the source on move', async () => {
    await files.writeText(temporaryUri, 'a');

    await files.move(temporaryUri, storedUri);

    expect(await files.getSize(temporaryUri)).toBeNull();
  });

  it('ignores the removal of a missing file', async () => {
    await expect(files.remove(storedUri)).resolves.toBeUndefined();
  });
});

describe('device files only', () => {
  it('does not list the files of other libraries', async () => {
    new File(Paths.document, 'profileInstalled').write('');

    expect(await deviceFiles.listStoredNames()).toEqual([]);
  });

  it('resolves an asset to its local copy', async () => {
    const downloadAsync = async () => ({ localUri: 'file:///cache/viewer.html' });
    jest.spyOn(Asset, 'fromModule').mockReturnValueOnce({ localUri: null, downloadAsync });

    expect(await deviceFiles.getAssetUri(1)).toBe('file:///cache/viewer.html');
  });
});
