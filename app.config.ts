import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Ble Beacon Simulator',
  slug: 'ble-beacon-simulator',
  version: '1.0.0',
  scheme: 'blebeacon',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  plugins: [['expo-router', { root: './src/app' }]],
  extra: { sourceUrl: process.env.SOURCE_URL },
};

export default config;
