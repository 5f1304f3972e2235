import { useStore } from 'zustand';

import { listRoster } from '../lib/roster';
import type { Athlete } from '../types/athlete';
import { useAccount } from './useAccount';

/** Includes tombstones. */
export function useAthletesById(): Record<string, Athlete> {
  return useStore(useAccount().stores.athletes, (state) => state.athletesById);
}

export function useRoster(): Athlete[] {
  return listRoster(useAthletesById());
}

/** Undefined for a null id, and for an unknown or deleted athlete. */
export function useAthlete(athleteId: string | null): Athlete | undefined {
  const athlete = useStore(useAccount().stores.athletes, (state) =>
    athleteId === null ? undefined : state.athletesById[athleteId],
  );
  return athlete?.deletedAt === null ? athlete : undefined;
}
