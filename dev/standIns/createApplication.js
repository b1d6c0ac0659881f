import { version } from '../../package.json';

/** Returns a stand-in for the application adapter that records its state. */
export function createApplication() {
  const application = {
    version,
    isSplashScreenVisible: true,
    colorScheme: 'system',
    loadedFontFamilies: [],

    async loadFonts(fontsByFamily) {
      application.loadedFontFamilies = Object.keys(fontsByFamily);
    },

    async hideSplashScreen() {
      application.isSplashScreenVisible = false;
    },

    async setColorScheme(colorScheme) {
      application.colorScheme = colorScheme;
    },
  };
  return application;
}
