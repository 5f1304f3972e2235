import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { Haptics, Logger } from '../types/services/platform';

/** Three 400 ms pulses. iOS takes the delay before each; Android alternates pause and pulse. */
const LIMIT_PATTERN_MS = Platform.OS === 'ios' ? [0, 600, 600] : [0, 400, 200, 400, 200, 400];

export function createHaptics(logger: Logger): Haptics {
  return {
    playFeedback(feedback) {
      // Haptic feedback is too weak to feel in a pocket, and iOS plays none in the background.
      if (feedback === 'limitExceeded') {
        Vibration.vibrate(LIMIT_PATTERN_MS);
        return;
      }
      notificationAsync(NotificationFeedbackType.Success).catch((error: unknown) =>
        logger.logError(`Playing the ${feedback} feedback failed`, error),
      );
    },
  };
}
