import type { ExpoConfig } from 'expo/config';

import phonePackageJson from '../../package.json';

const config: ExpoConfig = {
  name: 'Loadline',
  slug: 'loadline-wearos',
  version: phonePackageJson.version,
  platforms: ['android'],
  icon: '../../assets/icon.png',
  experiments: { reactCompiler: true },
  android: {
    // Play services delivers messages only between apps with the same package and signing key.
    package: 'app.loadline',
    // Google Play requires a versionCode that no phone build uses.
    versionCode: 1_000_001,
    adaptiveIcon: { foregroundImage: '../../assets/adaptive-icon.png', backgroundColor: '#13213A' },
    permissions: ['android.permission.VIBRATE'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: 30 } }],
    './plugins/withWearOs.ts',
  ],
};

export default config;
