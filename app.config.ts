import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = process.env.APP_BUNDLE_ID || 'org.example.blebeaconsimulator';
const DISPLAY_COLOR = '#07130E';

/** Requested by Expo's template or by a library, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const config: ExpoConfig = {
  name: 'Ble Beacon Simulator',
  slug: 'ble-beacon-simulator',
  version: '1.0.0',
  scheme: 'blebeacon',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: BUNDLE_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
  },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DISPLAY_COLOR,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { root: './src/app' }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: DISPLAY_COLOR },
    ],
    [
      'expo-build-properties',
      {
        // Android 8 added advertising sets and scans that deliver to a PendingIntent.
        android: { minSdkVersion: 26 },
        // An app built with Xcode 27 does not launch without the scene lifecycle.
        ios: { enableSceneSupport: true },
      },
    ],
    './modules/beacon/plugin/withBeacon.ts',
    './modules/beacon/plugin/withLaunchLink.ts',
    '@bacons/apple-targets',
  ],
  extra: { sourceUrl: process.env.SOURCE_URL },
};

export default config;
