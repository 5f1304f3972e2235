import { Platform } from 'react-native';
import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import { createEmitter } from '../../lib/emitter';
import type { Logger } from '../../types/services/platform';
import type { WatchErrorCode, WatchLink } from '../../types/services/watch';

/** `WCError.Code.notReachable`, as the native module reports it. */
const NOT_REACHABLE_ERROR_CODE = '7007';

async function getUnreachableReason(): Promise<WatchErrorCode> {
  if (Platform.OS === 'ios' && Platform.isPad) return 'unsupported';
  if (!(await getIsPaired())) return 'notPaired';
  return (await getIsWatchAppInstalled()) ? 'unreachable' : 'appNotInstalled';
}

async function writeContext(json: string): Promise<void> {
  if (await getIsWatchAppInstalled()) updateApplicationContext({ json });
}

/** iOS only. Create it once: its native subscriptions last until the app exits. */
export function createAppleWatchLink(logger: Logger): WatchLink {
  const changes = createEmitter();
  const logContextError = (error: unknown) =>
    logger.logError('Updating the WCSession application context failed', error);

  watchEvents.on('paired', () => changes.emit());
  watchEvents.on('installed', () => changes.emit());
  watchEvents.on('reachability', () => changes.emit());
  // The event also holds the context, whose athlete data must stay out of the log.
  watchEvents.on('application-context-error', ({ error }) => logContextError(error));
  watchEvents.on('activation-error', ({ error }) =>
    logger.logError('Activating WCSession failed', error),
  );

  return {
    kind: 'appleWatch',
    async sendSnapshot(json) {
      if (!(await getReachability())) return { ok: false, code: await getUnreachableReason() };

      return new Promise((resolve, reject) => {
        sendMessage(
          { json },
          () => resolve({ ok: true }),
          (error) => {
            if (error.code === NOT_REACHABLE_ERROR_CODE)
              resolve({ ok: false, code: 'unreachable' });
            else reject(error);
          },
        );
      });
    },
    updateContext: (json) => void writeContext(json).catch(logContextError),
    onChange: changes.subscribe,
  };
}
