import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WatchErrorCode, WatchKind } from '../types/services/watch';

/** The result of the latest send; `checking` while there is no recent result. */
export type WatchStatus = 'checking' | 'connected' | WatchErrorCode;

interface WatchStoreState {
  kind: WatchKind;
  status: WatchStatus;
  lastAcknowledgedAt: number | null;
}

export type WatchStore = StoreApi<WatchStoreState>;

export function createWatchStore(kind: WatchKind): WatchStore {
  return createStore<WatchStoreState>(() => ({
    kind,
    status: 'checking',
    lastAcknowledgedAt: null,
  }));
}
