import { useStore } from 'zustand';

import { listLiveActivities, listVisibleActivities } from '../lib/activities';
import type { Activity } from '../types/activity';
import { useAccount } from './useAccount';

/** Includes tombstones. */
export function useActivitiesById(): Record<string, Activity> {
  return useStore(useAccount().stores.activities, (state) => state.activitiesById);
}

/** Newest first. */
export function useActivities(): Activity[] {
  return listVisibleActivities(useActivitiesById());
}

/** The activities that this phone is recording. */
export function useLiveActivities(): Activity[] {
  return listLiveActivities(useActivitiesById(), useAccount().installationId);
}

/** Undefined for an unknown or deleted activity. */
export function useActivity(activityId: string): Activity | undefined {
  const activity = useStore(
    useAccount().stores.activities,
    (state) => state.activitiesById[activityId],
  );
  return activity?.deletedAt === null ? activity : undefined;
}
