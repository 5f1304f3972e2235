import { useStore } from 'zustand';

import {
  countPeriodsBySyncState,
  listQueuedActivities,
  listQueuedAthletes,
} from '../lib/syncQueue';
import type { SyncStoreState } from '../store/syncStore';
import { useAccount } from './useAccount';
import { useActivitiesById } from './useActivities';
import { useAthletesById } from './useAthletes';

export function useSyncState<Key extends keyof SyncStoreState>(key: Key): SyncStoreState[Key] {
  return useStore(useAccount().syncEngine.store, (state) => state[key]);
}

export function useSyncQueue() {
  const { installationId } = useAccount();
  const activitiesById = useActivitiesById();
  const periodCounts = countPeriodsBySyncState(Object.values(activitiesById), installationId);
  return {
    periodCounts,
    queuedPeriodCount: periodCounts.pending + periodCounts.failed,
    queuedRecords: [
      ...listQueuedAthletes(useAthletesById()),
      ...listQueuedActivities(activitiesById, installationId),
    ],
  };
}
