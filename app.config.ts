import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Sinew',
  slug: 'sinew',
  scheme: 'sinew',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.sinew.mobile' },
  android: { package: 'app.sinew.mobile', allowBackup: false },
};

export default config;
