import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';
import { version } from '../../../package.json';

export const application = {
  version,
  loadFonts: loadAsync,
  hideSplashScreen: hideAsync,

  /** Also applies to native UI: the keyboard, pickers and the share sheet. */
  async setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  },
};
