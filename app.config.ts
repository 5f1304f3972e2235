import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'app.loadline';

const config: ExpoConfig = {
  name: 'Loadline',
  slug: 'loadline',
  scheme: 'loadline',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#13213A' },
    // Expo's template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FAFAF8',
        dark: { backgroundColor: '#0A111E' },
      },
    ],
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        isBackgroundEnabled: true,
        modes: ['central'],
        bluetoothAlwaysPermission:
          'Loadline uses Bluetooth to find your athletes’ devices and receive their data, also while the phone is locked.',
      },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: { types: ['connectedDevice'] },
          icons: [
            { name: 'notification_icon', path: './assets/notification-icon.png', type: 'small' },
          ],
        },
      },
    ],
    ['@bacons/apple-targets', { root: './watch-apps' }],
    // 3,000 activities of 10 kB take 30 MB. The limit reserves no space.
    ['./plugins/withAsyncStorageSize.ts', { sizeMb: 256 }],
    './plugins/withoutAndroidBackup.ts',
  ],
};

export default config;
