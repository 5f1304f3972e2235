import { createEmitter } from '../../lib/emitter';
import type { Logger } from '../../types/services/platform';
import type { WatchLink } from '../../types/services/watch';
import { onWearMessage, sendWearMessage } from './wearOsMessages';

/** Android only. Create it once: its native subscription lasts until the app exits. */
export function createWearOsLink(logger: Logger): WatchLink {
  const snapshotRequests = createEmitter();
  let listenerCount = 0;
  let contextJson: string | null = null;
  let resolveLatestSend: (() => void) | null = null;

  /** The library has no application context, so the link itself answers after sign-out. */
  function answerSnapshotRequest(): void {
    if (listenerCount > 0) return snapshotRequests.emit();
    if (contextJson === null) return;
    sendWearMessage({ json: contextJson }).catch((error) =>
      logger.logError('Sending the context to the Wear OS app failed', error),
    );
  }

  onWearMessage(({ type }) => {
    if (type === 'acknowledgement') resolveLatestSend?.();
    if (type === 'snapshotRequest') answerSnapshotRequest();
  });

  return {
    kind: 'wearOs',
    async sendSnapshot(json) {
      const acknowledgement = new Promise<void>((resolve) => {
        resolveLatestSend = resolve;
      });
      const result = await sendWearMessage({ json });
      if (result.ok) await acknowledgement;
      return result;
    },
    updateContext(json) {
      contextJson = json;
    },
    onChange(listener) {
      const unsubscribe = snapshotRequests.subscribe(listener);
      listenerCount += 1;
      return () => {
        unsubscribe();
        listenerCount -= 1;
      };
    },
  };
}
