import { createStore, type StoreApi } from 'zustand/vanilla';

import { omitKey } from '../lib/records';
import type { SampleSeries } from '../types/sample';

interface SampleStoreState {
  /** The recordings that are in memory; `SampleRepository` loads and evicts them. */
  seriesByRecordingId: Record<number, SampleSeries>;
  setSeries: (recordingId: number, series: SampleSeries) => void;
  removeSeries: (recordingId: number) => void;
}

export type SampleStore = StoreApi<SampleStoreState>;

export function createSampleStore(): SampleStore {
  return createStore<SampleStoreState>((set) => ({
    seriesByRecordingId: {},
    setSeries: (recordingId, series) =>
      set((state) => ({
        seriesByRecordingId: { ...state.seriesByRecordingId, [recordingId]: series },
      })),
    removeSeries: (recordingId) =>
      set((state) => ({ seriesByRecordingId: omitKey(state.seriesByRecordingId, recordingId) })),
  }));
}
