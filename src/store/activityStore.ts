import { z } from 'zod';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { indexBy, omitKey } from '../lib/records';
import { getAccountPath } from '../storage/paths';
import type { RowStorage } from '../storage/rowStorage';
import { activitySchema, type Activity } from '../types/activity';
import { buildPersistOptions } from './persistOptions';

interface ActivityStoreState {
  /** Includes tombstones. */
  activitiesById: Record<string, Activity>;
  saveActivities: (activities: Activity[]) => void;
  /** No effect if `activityId` is unknown or `applyUpdate` returns its argument. */
  updateActivity: (activityId: string, applyUpdate: (activity: Activity) => Activity) => void;
  removeActivity: (activityId: string) => void;
}

export function createActivityStore(rowStorage: RowStorage, ownerId: string) {
  return createStore<ActivityStoreState>()(
    persist(
      (set, get) => ({
        activitiesById: {},
        saveActivities: (activities) =>
          set(({ activitiesById }) => ({
            activitiesById: { ...activitiesById, ...indexBy(activities, ({ id }) => id) },
          })),
        updateActivity(activityId, applyUpdate) {
          const activity = get().activitiesById[activityId];
          if (!activity) return;
          const updatedActivity = applyUpdate(activity);
          if (updatedActivity !== activity) get().saveActivities([updatedActivity]);
        },
        removeActivity: (activityId) =>
          set(({ activitiesById }) => ({ activitiesById: omitKey(activitiesById, activityId) })),
      }),
      buildPersistOptions<ActivityStoreState, Activity>(rowStorage, {
        name: `${getAccountPath(ownerId)}/activities`,
        // Validating the activities is the largest cost of start-up.
        format: { version: 1, schema: z.compile(activitySchema) },
        selectRows: (state) => state.activitiesById,
        restoreState: (activitiesById) => ({ activitiesById }),
      }),
    ),
  );
}
