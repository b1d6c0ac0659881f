import { installNativeModule } from '../../../test/installNativeModule';

const nativeHaptics = installNativeModule('ExpoHaptics', { impactAsync: jest.fn() });
const { haptics } = require('./haptics');

describe('haptics.playLightImpact', () => {
  it('requests the light impact style', () => {
    haptics.playLightImpact();

    expect(nativeHaptics.impactAsync).toHaveBeenCalledWith('light');
  });
});
