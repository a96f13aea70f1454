import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.sinew.mobile';
const IDENTITY_DIRECTORY = './assets/identity';

const config: ExpoConfig = {
  name: 'Sinew',
  slug: 'sinew',
  scheme: 'sinew',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${IDENTITY_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${IDENTITY_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${IDENTITY_DIRECTORY}/monochrome-icon.png`,
      backgroundColor: '#211F1C',
    },
    permissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
      'android.permission.health.READ_HEART_RATE_VARIABILITY',
      'android.permission.health.READ_RESTING_HEART_RATE',
      'android.permission.health.READ_SLEEP',
      'android.permission.health.READ_WEIGHT',
    ],
    // The project template and the libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Health Connect's client library needs API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: `${IDENTITY_DIRECTORY}/splash-light.png`,
        imageWidth: 140,
        backgroundColor: '#EDEBE7',
        dark: { image: `${IDENTITY_DIRECTORY}/splash-dark.png`, backgroundColor: '#121110' },
      },
    ],
    // The app is in English only. Android would mirror it, and the Map's callouts, in an RTL locale.
    ['expo-localization', { supportsRTL: false }],
    './plugins/withoutPushEntitlement',
    [
      'expo-notifications',
      { icon: `${IDENTITY_DIRECTORY}/notification-icon.png`, color: '#C4491F' },
    ],
    'react-native-health-connect',
    './plugins/withHealthRationale',
    './plugins/withoutReleaseInternet',
  ],
};

export default config;
