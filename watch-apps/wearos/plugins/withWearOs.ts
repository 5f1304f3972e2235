import {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { Manifest, Styles } = AndroidConfig;

const BLACK_BACKGROUND = { name: 'android:windowBackground', value: '@android:color/black' };
const THEME_ITEMS = [
  { parent: { name: 'AppTheme' }, name: 'android:windowSwipeToDismiss', value: 'true' },
  { parent: { name: 'AppTheme' }, ...BLACK_BACKGROUND },
  { parent: { name: 'Theme.App.SplashScreen' }, ...BLACK_BACKGROUND },
];

const withWatchManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch', 'android:required': 'true' } },
    ];
    Manifest.addMetaDataItemToMainApplication(
      Manifest.getMainApplicationOrThrow(modResults),
      'com.google.android.wearable.standalone',
      'false',
    );
    return modConfig;
  });

const withWatchTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    for (const item of THEME_ITEMS) {
      modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, { ...item, add: true });
    }
    return modConfig;
  });

/** Makes the Android project a Wear OS app that depends on its phone app. */
const withWearOs: ConfigPlugin = (config) => withWatchTheme(withWatchManifest(config));

export default withWearOs;
