import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { indexBy } from '../lib/records';
import { getAccountPath } from '../storage/paths';
import type { RowStorage } from '../storage/rowStorage';
import { athleteSchema, type Athlete } from '../types/athlete';
import { buildPersistOptions } from './persistOptions';

interface AthleteStoreState {
  /** Includes tombstones. */
  athletesById: Record<string, Athlete>;
  saveAthletes: (athletes: Athlete[]) => void;
}

export function createAthleteStore(rowStorage: RowStorage, ownerId: string) {
  return createStore<AthleteStoreState>()(
    persist(
      (set) => ({
        athletesById: {},
        saveAthletes: (athletes) =>
          set(({ athletesById }) => ({
            athletesById: { ...athletesById, ...indexBy(athletes, (athlete) => athlete.id) },
          })),
      }),
      buildPersistOptions<AthleteStoreState, Athlete>(rowStorage, {
        name: `${getAccountPath(ownerId)}/athletes`,
        format: { version: 1, schema: athleteSchema },
        selectRows: (state) => state.athletesById,
        restoreState: (athletesById) => ({ athletesById }),
      }),
    ),
  );
}
