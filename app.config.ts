import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tonkla.mobile';

// Expo transpiles only this file, so these repeat constants/theme.ts. A test compares the two.
const LIGHT_BACKGROUND = '#C1E0EC';
const DARK_BACKGROUND = '#1A1A1A';
const BRAND_GREEN = '#2E9E4F';

const config: ExpoConfig = {
  name: 'Tonkla',
  slug: 'tonkla',
  description: 'Monitor greenhouses and control their fans, pumps and lights.',
  version: '1.1.0',
  scheme: 'tonkla',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  backgroundColor: LIGHT_BACKGROUND,
  icon: './assets/icon.png',
  locales: {
    en: { ios: { CFBundleDisplayName: 'Tonkla' }, android: { app_name: 'Tonkla' } },
    th: { ios: { CFBundleDisplayName: 'ต้นกล้า' }, android: { app_name: 'ต้นกล้า' } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '2',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A restored backup would carry the session and the offline copy to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
    // Expo's template and modules declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: './assets/favicon.png',
    themeColor: LIGHT_BACKGROUND,
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'th'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_GREEN, defaultChannel: 'alerts' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 240,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
