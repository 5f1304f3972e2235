import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';

import type { AppLifecycle, KeepAwake, Logger } from '../types/services/platform';

const KEEP_AWAKE_TAG = 'loadline';

export function createKeepAwake(appLifecycle: AppLifecycle, logger: Logger): KeepAwake {
  const locks = new Set<symbol>();
  const runExclusive = pLimit(1);
  let isTagActive = false;

  /**
   * Android sets the window flag only when the first tag is activated. A tag outlives its window
   * when the system destroys the app's screen, so it is deactivated before each activation.
   */
  async function applyLocks(): Promise<void> {
    if (isTagActive) {
      await deactivateKeepAwake(KEEP_AWAKE_TAG);
      isTagActive = false;
    }
    if (locks.size > 0) {
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      isTagActive = true;
    }
  }

  function scheduleUpdate(): void {
    runExclusive(applyLocks).catch((error: unknown) =>
      logger.logError(`Applying ${locks.size} keep-awake locks failed`, error),
    );
  }

  appLifecycle.onForeground(scheduleUpdate);

  return {
    acquireLock() {
      const lock = Symbol();
      locks.add(lock);
      scheduleUpdate();
      return () => {
        if (locks.delete(lock)) scheduleUpdate();
      };
    },
  };
}
