import { Linking } from 'react-native';
import { installNativeModule } from '../../../test/installNativeModule';

installNativeModule('ExpoCamera', {
  getCameraPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: false }),
  requestCameraPermissionsAsync: async () => ({
    status: 'granted',
    granted: true,
    canAskAgain: true,
  }),
});
const { camera } = require('./camera');

describe('camera', () => {
  it('returns the current permission', async () => {
    expect(await camera.getPermission()).toEqual({ isGranted: false, canAskAgain: false });
  });

  it('returns the answer to a permission request', async () => {
    expect(await camera.requestPermission()).toEqual({ isGranted: true, canAskAgain: true });
  });

  it('opens the system settings', async () => {
    await camera.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
