import { sendMessage, watchEvents } from 'react-native-wear-connectivity';
import { z } from 'zod';

import type { Result } from '../../types/result';
import type { Unsubscribe } from '../../types/services/platform';

/** The phone sends `json`; the watch sends `type`. */
const wearMessageSchema = z.object({
  json: z.string().optional(),
  type: z.enum(['acknowledgement', 'snapshotRequest']).optional(),
});
type WearMessage = z.infer<typeof wearMessageSchema>;

// The library reports errors only as text: see WearConnectivityModule.java.
const UNSUPPORTED_PATTERN = /GooglePlay Services not available|install the Google Play Wear app/;
const UNREACHABLE_PATTERN = /No (connected|nearby) nodes found/;

/** Success means that Play services accepted `message`, not that the other app received it. */
export function sendWearMessage(
  message: WearMessage,
): Promise<Result<'unsupported' | 'unreachable'>> {
  return new Promise((resolve, reject) => {
    sendMessage(
      message,
      () => resolve({ ok: true }),
      (errorText) => {
        if (UNSUPPORTED_PATTERN.test(errorText)) resolve({ ok: false, code: 'unsupported' });
        else if (UNREACHABLE_PATTERN.test(errorText)) resolve({ ok: false, code: 'unreachable' });
        else reject(new Error(errorText));
      },
    );
  });
}

/** Ignores a malformed message. */
export function onWearMessage(listener: (message: WearMessage) => void): Unsubscribe {
  return watchEvents.on('message', (payload: unknown) => {
    const message = wearMessageSchema.safeParse(payload);
    if (message.success) listener(message.data);
  }) as Unsubscribe;
}
