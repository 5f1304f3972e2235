import type { AccountData } from '../../store/accountData';
import type { Unsubscribe } from '../../types/services/platform';
import { applyMappingChanges } from './mappingChanges';

function removeReferencesToDeletedAthletes(account: AccountData): void {
  const { athletes, devices } = account.stores;
  const { settings, updateSettings } = account.stores.settings.getState();

  function isDeleted(athleteId: string | null): boolean {
    const athlete = athleteId === null ? undefined : athletes.getState().athletesById[athleteId];
    return athlete !== undefined && athlete.deletedAt !== null;
  }

  for (const { serial, mappedAthleteId } of Object.values(devices.getState().devicesBySerial)) {
    if (isDeleted(mappedAthleteId)) applyMappingChanges(account, { [serial]: null });
  }
  if (isDeleted(settings.watchAthleteId)) updateSettings({ watchAthleteId: null });

  const defaultTargets = settings.defaultTargets.filter(({ athleteId }) => !isDeleted(athleteId));
  if (defaultTargets.length < settings.defaultTargets.length) updateSettings({ defaultTargets });
}

/** Observes the store, so that a deletion has the same effects whichever phone made it. */
export function startDeletedAthleteCleanup(account: AccountData): Unsubscribe {
  removeReferencesToDeletedAthletes(account);
  return account.stores.athletes.subscribe(() => removeReferencesToDeletedAthletes(account));
}
