const { ios: permissionTexts } = require('./assets/locales/en.json');
const { version } = require('./package.json');

const LANGUAGES = ['nl', 'en', 'es', 'de', 'pt'];
const UNUSED_PERMISSIONS = ['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];
// Only Metro and the developer menu need these. With INTERNET, ML Kit would send usage metrics.
const DEVELOPMENT_PERMISSIONS = ['INTERNET', 'SYSTEM_ALERT_WINDOW'];

const isDevelopmentVariant = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopmentVariant ? 'com.kilopeak.app.dev' : 'com.kilopeak.app';
const blockedPermissions = isDevelopmentVariant
  ? UNUSED_PERMISSIONS
  : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS];

module.exports = {
  name: isDevelopmentVariant ? 'Kilopeak Dev' : 'Kilopeak',
  slug: 'kilopeak',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FFB81F',
    },
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentVariant }],
    // A right-to-left system language would mirror the layout, and swap east and west on the compass.
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F6F4EF',
        dark: { backgroundColor: '#0B121C' },
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeMb: 200 }],
  ],
};
