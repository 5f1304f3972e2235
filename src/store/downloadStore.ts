import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileProgress } from '../types/downloadFile';

interface DownloadStoreState {
  /**
   * Incomplete files whose download has been started, also before an app restart. A complete file
   * has no entry: it is read from `Activity.downloadFiles`.
   */
  filesByRecordingId: Record<number, FileProgress>;
  /** One entry for each activity whose download is running. `remainingMs` is null until known. */
  runsByActivityId: Record<string, { remainingMs: number | null }>;
}

export type DownloadStore = StoreApi<DownloadStoreState>;

export function createDownloadStore(): DownloadStore {
  return createStore<DownloadStoreState>(() => ({ filesByRecordingId: {}, runsByActivityId: {} }));
}
