import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WatchAlert, WatchSnapshot } from '../../../src/types/watchSnapshot';

export interface DisplayState {
  snapshot: WatchSnapshot | null;
  isStale: boolean;
  /** The phone sends another snapshot version. */
  isUpdateRequired: boolean;
  /** Displayed instead of the metrics for a few seconds after the vibration. */
  alert: WatchAlert | null;
}

export type DisplayStore = StoreApi<DisplayState>;

export function createDisplayStore(): DisplayStore {
  return createStore<DisplayState>(() => ({
    snapshot: null,
    isStale: false,
    isUpdateRequired: false,
    alert: null,
  }));
}
