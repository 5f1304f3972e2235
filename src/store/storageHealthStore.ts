import { createStore, type StoreApi } from 'zustand/vanilla';

interface StorageHealth {
  hasUnsavedRows: boolean;
  hasUnsavedSamples: boolean;
  hasUnreadableData: boolean;
}

export type StorageHealthStore = StoreApi<StorageHealth>;

export function createStorageHealthStore(): StorageHealthStore {
  return createStore<StorageHealth>(() => ({
    hasUnsavedRows: false,
    hasUnsavedSamples: false,
    hasUnreadableData: false,
  }));
}
