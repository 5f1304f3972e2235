import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import { createEmitter } from '../lib/emitter';
import type { SyncStore } from '../store/syncStore';
import type { Result } from '../types/result';
import type { CloudResult, CloudService } from '../types/services/cloud';
import type { Unsubscribe } from '../types/services/platform';

export const SYNC_TIMEOUT_MS = 10_000;

/** The Firestore SDK sends 10 writes at a time; any more would spend their timeout in its queue. */
export const MAX_CONCURRENT_REQUESTS = 10;

/** `interrupted`: the phone went offline, the session was lost or the account was closed. */
export type RequestResult<Payload extends object = object> = Result<
  'refused' | 'timeout' | 'interrupted',
  Payload
>;

interface Observable {
  subscribe: (listener: () => void) => Unsubscribe;
}

/** An expired timeout resets the connection. */
export interface Connection {
  isAvailable: () => boolean;
  isClosed: () => boolean;
  /** Limits concurrency, and starts the timeout at dispatch. */
  sendRequest: <Payload extends object>(
    startRequest: () => Promise<CloudResult<Payload>>,
  ) => Promise<RequestResult<Payload>>;
  /** Evaluates `isSatisfied` on each change of `source`, for at most SYNC_TIMEOUT_MS. */
  waitUntil: (source: Observable, isSatisfied: () => boolean) => Promise<RequestResult>;
  /** No effect while another reset is in progress. */
  reset: () => void;
  /** Settles every request and wait in progress as `interrupted`. */
  interrupt: () => void;
  close: () => void;
}

export const TIMEOUT = { ok: false, code: 'timeout' } as const;
export const REFUSED = { ok: false, code: 'refused' } as const;
export const INTERRUPTED = { ok: false, code: 'interrupted' } as const;

export function createConnection(cloud: CloudService, store: SyncStore): Connection {
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  const interruptions = createEmitter();
  let activeReset: Promise<void> | null = null;
  let resetCount = 0;
  let isClosed = false;

  function isAvailable(): boolean {
    const { isOnline, isAuthenticated } = store.getState();
    return isOnline && isAuthenticated && !isClosed;
  }

  function reset(): void {
    if (activeReset !== null || !isAvailable()) return;
    resetCount += 1;
    activeReset = cloud.resetConnection().then(() => {
      activeReset = null;
    });
  }

  async function limitDuration<Value>(operation: Promise<Value>) {
    const resetCountAtStart = resetCount;
    let unsubscribe: Unsubscribe | undefined;
    const interruption = new Promise<typeof INTERRUPTED>((resolve) => {
      unsubscribe = interruptions.subscribe(() => resolve(INTERRUPTED));
    });
    const result = await pTimeout(Promise.race([operation, interruption]), {
      milliseconds: SYNC_TIMEOUT_MS,
      fallback: () => TIMEOUT,
    });
    unsubscribe?.();
    // Operations that waited on one dead connection share one reset.
    if (result === TIMEOUT && resetCount === resetCountAtStart) reset();
    return result;
  }

  async function dispatchRequest<Payload extends object>(
    startRequest: () => Promise<CloudResult<Payload>>,
  ): Promise<RequestResult<Payload>> {
    // A read that starts during a reset fails immediately.
    if (activeReset !== null && isAvailable()) await limitDuration(activeReset);
    if (!isAvailable()) return INTERRUPTED;

    const result = await limitDuration(startRequest());
    if (result.ok) return result;
    return { ok: false, code: result.code === 'unavailable' ? 'timeout' : result.code };
  }

  async function waitUntil(source: Observable, isSatisfied: () => boolean): Promise<RequestResult> {
    if (isSatisfied()) return { ok: true };
    if (isClosed || !store.getState().isOnline) return INTERRUPTED;

    let unsubscribe: Unsubscribe | undefined;
    const satisfaction = new Promise<RequestResult>((resolve) => {
      unsubscribe = source.subscribe(() => {
        if (isSatisfied()) resolve({ ok: true });
      });
    });
    const result = await limitDuration(satisfaction);
    unsubscribe?.();
    return result;
  }

  return {
    isAvailable,
    isClosed: () => isClosed,
    sendRequest: (startRequest) => limitConcurrency(() => dispatchRequest(startRequest)),
    waitUntil,
    reset,
    interrupt: interruptions.emit,
    close() {
      isClosed = true;
      interruptions.emit();
    },
  };
}
