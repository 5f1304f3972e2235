import type { Unsubscribe } from '../types/services/platform';
import { AbortError } from './errors';

/** Calls `listener` at once if `signal` is already aborted. */
export function onAbort(signal: AbortSignal, listener: () => void): Unsubscribe {
  if (signal.aborted) listener();
  else signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AbortError('signal is aborted');
}

export function startTimeout(callback: () => void, delayMs: number): Unsubscribe {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}

export function startInterval(callback: () => void, intervalMs: number): Unsubscribe {
  const timer = setInterval(callback, intervalMs);
  return () => clearInterval(timer);
}

/**
 * A promise that rejects when `signal` aborts, and that ends the subscriptions returned by
 * `subscribe` as soon as it settles. `subscribe` must not settle it synchronously.
 */
export function waitForEvent<Value = void>(
  signal: AbortSignal,
  subscribe: (resolve: (value: Value) => void, reject: (error: Error) => void) => Unsubscribe[],
): Promise<Value> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const subscriptions = [
      onAbort(signal, () => rejectWait(new AbortError('signal is aborted'))),
      ...subscribe(resolveWait, rejectWait),
    ];

    function resolveWait(value: Value): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      resolve(value);
    }

    function rejectWait(error: Error): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      reject(error);
    }
  });
}
