import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SyncStoreState {
  isOnline: boolean;
  isSyncing: boolean;
  /** Cloud requests carry this account's uid. */
  isAuthenticated: boolean;
  /** The session is lost. Like `isAuthenticated`, false until the auth service has reported. */
  needsSignIn: boolean;
  /** Why the last attempt to send a queued athlete or activity failed, by its id. */
  failuresById: Record<string, 'timeout' | 'refused'>;
}

export type SyncStore = StoreApi<SyncStoreState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncStoreState>(() => ({
    isOnline: true,
    isSyncing: false,
    isAuthenticated: false,
    needsSignIn: false,
    failuresById: {},
  }));
}
