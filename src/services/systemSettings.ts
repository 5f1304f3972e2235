import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import type { Logger, SystemSettings } from '../types/services/platform';

const ANDROID_INTENT_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function createSystemSettings(logger: Logger): SystemSettings {
  return {
    openSettings(page) {
      // iOS has a public URL only for the app's own page.
      const request =
        Platform.OS === 'android' && page !== 'app'
          ? sendIntent(ANDROID_INTENT_ACTIONS[page])
          : openSettings();
      request.catch((error: unknown) =>
        logger.logError(`Opening the ${page} page of the system settings failed`, error),
      );
    },
  };
}
