import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { getAccountPath } from '../storage/paths';
import type { RowStorage } from '../storage/rowStorage';
import { settingsSchema, type Settings } from '../types/settings';
import { buildPersistOptions } from './persistOptions';

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  appearance: 'system',
  highSpeedThresholdMs: 5.5,
  defaultTargets: [],
  watchAthleteId: null,
  watchMetrics: ['distance', 'speed', 'heartRate'],
  lastSyncedAt: null,
};

interface SettingsStoreState {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsStore(rowStorage: RowStorage, ownerId: string) {
  return createStore<SettingsStoreState>()(
    persist(
      (set) => ({
        settings: DEFAULT_SETTINGS,
        updateSettings: (changes) =>
          set(({ settings }) => ({ settings: { ...settings, ...changes } })),
      }),
      buildPersistOptions<SettingsStoreState, Settings>(rowStorage, {
        name: `${getAccountPath(ownerId)}/settings`,
        format: { version: 1, schema: settingsSchema },
        selectRows: (state) => ({ current: state.settings }),
        restoreState: (rows) => ({ settings: rows.current ?? DEFAULT_SETTINGS }),
      }),
    ),
  );
}
