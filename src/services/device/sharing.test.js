import { installNativeModule } from '../../../test/installNativeModule';

const nativeSharing = installNativeModule('ExpoSharing', { shareAsync: jest.fn() });
const { sharing } = require('./sharing');

describe('sharing.shareFile', () => {
  it('passes the MIME type and the dialog title', async () => {
    await sharing.shareFile('file:///a.pdf', { mimeType: 'application/pdf', title: 'Roof A' });

    expect(nativeSharing.shareAsync).toHaveBeenLastCalledWith('file:///a.pdf', {
      mimeType: 'application/pdf',
      dialogTitle: 'Roof A',
    });
  });

  it('rejects when the native call fails', async () => {
    nativeSharing.shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));

    await expect(sharing.shareFile('file:///a.pdf', {})).rejects.toThrow('Failed to share');
  });
});
