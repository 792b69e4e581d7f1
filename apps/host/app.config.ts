import type { ExpoConfig } from 'expo/config';

// Node evaluates this file without the bundler, so it cannot import the workspace packages.
const NAVY = '#0D2236';
const TRANSLATED_LANGUAGES = ['de', 'fr', 'es', 'it', 'nl', 'pt'];

const applicationId = process.env.PORCHLIGHT_APPLICATION_ID ?? 'app.porchlight.host';
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: 'Porchlight',
  slug: 'porchlight',
  scheme: 'porchlight',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: NAVY,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    TRANSLATED_LANGUAGES.map((language) => [language, `./native-locales/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: 1,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    // Waiting edits can hold Wi-Fi passwords and door codes.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', ...TRANSLATED_LANGUAGES] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: NAVY },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Porchlight uses the camera so that you can photograph your property for the TV.',
        photosPermission:
          'Porchlight opens your photos so that you can choose pictures for the guest guide.',
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
  ],
  extra: {
    hasGoogleMapsKey: {
      ios: Boolean(iosGoogleMapsApiKey),
      android: Boolean(androidGoogleMapsApiKey),
    },
  },
};

export default config;
