import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import { createEmitter } from '../lib/emitter';
import type { Logger, Network, Unsubscribe } from '../types/services/platform';

/**
 * An offline state can end without an event: Android reports no network while Doze or Data Saver
 * blocks the app, and iOS reports none when its query times out.
 */
export const OFFLINE_POLL_INTERVAL_MS = 10_000;

export function createNetwork(logger: Logger): Network {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  /**
   * Reads only `type`. On Android, `isConnected` is false for an unlisted transport such as USB, and
   * `isInternetReachable` is false wherever the system's own probe is blocked.
   */
  function applyState({ type }: NetworkState): void {
    const wasOnline = isOnline;
    isOnline = type !== NetworkStateType.NONE;
    if (isOnline !== wasOnline) changes.emit(isOnline);
  }

  async function getIsOnline(): Promise<boolean> {
    const state = await getNetworkStateAsync().catch((error: unknown) => {
      logger.logError('Reading the network state failed', error);
      return { type: NetworkStateType.UNKNOWN };
    });
    applyState(state);
    return isOnline;
  }

  function onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    const unsubscribe = changes.subscribe(listener);
    const nativeSubscription = addNetworkStateListener((state) => applyState(state));
    const pollTimer = setInterval(() => {
      if (!isOnline) void getIsOnline();
    }, OFFLINE_POLL_INTERVAL_MS);
    return () => {
      unsubscribe();
      nativeSubscription.remove();
      clearInterval(pollTimer);
    };
  }

  return { getIsOnline, onChange };
}
