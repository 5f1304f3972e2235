import { indexBy } from '../lib/records';
import type { AccountData } from '../store/accountData';
import type { Activity } from '../types/activity';
import type { Athlete } from '../types/athlete';
import type { CloudActivity, CloudAthlete, CloudPeriod } from '../types/cloudDocuments';
import type { Period } from '../types/period';
import { mergeActivity, mergeAthlete, mergePeriodResult } from './merge';

/** The sync engine's access to the stores. Writes only what changed, and nothing once closed. */
export function createLocalRecords(
  { stores, installationId }: AccountData,
  isClosed: () => boolean,
) {
  // A reply can be older than a tombstone that has already removed the row with its revision.
  const deletedActivityIds = new Set<string>();

  const findAthlete = (id: string) => stores.athletes.getState().athletesById[id];
  const findActivity = (id: string) => stores.activities.getState().activitiesById[id];

  function findPeriod(activityId: string, periodId: string): Period | undefined {
    return findActivity(activityId)?.periods.find(({ id }) => id === periodId);
  }

  function saveAthletes(athletes: Athlete[]): void {
    const changed = athletes.filter((athlete) => athlete !== findAthlete(athlete.id));
    if (changed.length > 0 && !isClosed()) stores.athletes.getState().saveAthletes(changed);
  }

  function saveActivities(activities: Activity[]): void {
    const changed = activities.filter((activity) => activity !== findActivity(activity.id));
    if (changed.length > 0 && !isClosed()) stores.activities.getState().saveActivities(changed);
  }

  function removeActivity(id: string): void {
    if (findActivity(id) && !isClosed()) stores.activities.getState().removeActivity(id);
  }

  function updatePeriods(activityId: string, applyUpdate: (periods: Period[]) => Period[]): void {
    const activity = findActivity(activityId);
    if (!activity) return;
    const periods = applyUpdate(activity.periods);
    if (periods.some((period, index) => period !== activity.periods[index])) {
      saveActivities([{ ...activity, periods }]);
    }
  }

  function mergeAthletes(documents: CloudAthlete[]): void {
    saveAthletes(documents.map((remote) => mergeAthlete(findAthlete(remote.id), remote)));
  }

  function mergeActivities(documents: CloudActivity[]): void {
    const activities: Activity[] = [];
    for (const remote of documents) {
      const local = findActivity(remote.id);
      if (remote.deletedAt !== null) deletedActivityIds.add(remote.id);
      if (!local && deletedActivityIds.has(remote.id)) continue;

      const activity = mergeActivity(local, remote, installationId);
      if (activity) activities.push(activity);
      else removeActivity(remote.id);
    }
    saveActivities(activities);
  }

  function mergePeriodResults(activityId: string, documents: CloudPeriod[]): void {
    const documentsById = indexBy(documents, ({ id }) => id);
    updatePeriods(activityId, (periods) =>
      periods.map((period) => {
        const remote = documentsById[period.id];
        return remote ? mergePeriodResult(period, remote) : period;
      }),
    );
  }

  return {
    findAthlete,
    findActivity,
    findPeriod,
    saveAthletes,
    saveActivities,
    removeActivity,
    updatePeriods,
    mergeAthletes,
    mergeActivities,
    mergePeriodResults,
  };
}

export type LocalRecords = ReturnType<typeof createLocalRecords>;
