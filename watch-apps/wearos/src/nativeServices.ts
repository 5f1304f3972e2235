import { Vibration } from 'react-native';

import { createAppLifecycle } from '../../../src/services/appLifecycle';
import { createKeepAwake } from '../../../src/services/keepAwake';
import { createLogger } from '../../../src/services/logger';
import { onWearMessage, sendWearMessage } from '../../../src/services/watch/wearOsMessages';
import type { Logger } from '../../../src/types/services/platform';
import type { PhoneLink } from '../../../src/types/services/watch';
import type { WatchServices } from './watchServices';

const VIBRATION_DURATIONS_MS = { targetMet: 250, limitExceeded: 800 };

function createPhoneLink(logger: Logger): PhoneLink {
  function sendToPhone(type: 'acknowledgement' | 'snapshotRequest'): void {
    sendWearMessage({ type }).catch((error) => logger.logError(`Sending ${type} failed`, error));
  }

  return {
    onSnapshot: (listener) =>
      onWearMessage(({ json }) => {
        if (json === undefined) return;
        sendToPhone('acknowledgement');
        listener(json);
      }),
    requestSnapshot: () => sendToPhone('snapshotRequest'),
  };
}

export function createWatchServices(): WatchServices {
  const appLifecycle = createAppLifecycle();
  const logger = createLogger();
  return {
    appLifecycle,
    haptics: { playFeedback: (feedback) => Vibration.vibrate(VIBRATION_DURATIONS_MS[feedback]) },
    keepAwake: createKeepAwake(appLifecycle, logger),
    logger,
    phoneLink: createPhoneLink(logger),
  };
}
