import type { AthleteFields } from '../../lib/athleteForm';
import { buildAthleteTombstone, changeAthlete } from '../../lib/localChanges';
import type { AccountData } from '../../store/accountData';

/** Returns the new athlete's id. */
export function addAthlete({ services, stores, user }: AccountData, fields: AthleteFields): string {
  const id = services.ids.createUuid();
  const now = services.clock.getTime();
  stores.athletes.getState().saveAthletes([
    {
      ...fields,
      id,
      ownerId: user.id,
      createdAt: now,
      updatedAt: now,
      deletedAt: null,
      revision: 0,
      changedFields: [],
    },
  ]);
  return id;
}

export function updateAthlete(
  { services, stores }: AccountData,
  athleteId: string,
  fields: Partial<AthleteFields>,
): void {
  const { athletesById, saveAthletes } = stores.athletes.getState();
  const athlete = athletesById[athleteId];
  if (athlete?.deletedAt === null)
    saveAthletes([changeAthlete(athlete, fields, services.clock.getTime())]);
}

/** `startDeletedAthleteCleanup` then unmaps the athlete's device. */
export function deleteAthlete({ services, stores }: AccountData, athleteId: string): void {
  const { athletesById, saveAthletes } = stores.athletes.getState();
  const athlete = athletesById[athleteId];
  if (athlete?.deletedAt === null)
    saveAthletes([buildAthleteTombstone(athlete, services.clock.getTime())]);
}
