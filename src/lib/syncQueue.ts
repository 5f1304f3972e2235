import type { Activity } from '../types/activity';
import type { Athlete } from '../types/athlete';
import type { ClosedPeriod, Period } from '../types/period';
import { getActivityState, isOriginalActivity } from './activities';

// The queue is derived from the stored records, so it cannot differ from them.

export function hasUnsentChanges(record: Athlete | Activity): boolean {
  return record.revision === 0 || record.changedFields.length > 0;
}

/** Includes tombstones. */
export function listQueuedAthletes(athletesById: Record<string, Athlete>): Athlete[] {
  return Object.values(athletesById).filter(hasUnsentChanges);
}

/** True if the activity's own document is out of date in the cloud, or its deletion is unfinished. */
export function isActivityQueued(activity: Activity, installationId: string): boolean {
  if (activity.deletedAt !== null) return true;
  if (activity.isRemovedFromCloud) return false;
  return (
    hasUnsentChanges(activity) || activity.cloudState !== getActivityState(activity, installationId)
  );
}

/** Includes tombstones. */
export function listQueuedActivities(
  activitiesById: Record<string, Activity>,
  installationId: string,
): Activity[] {
  return Object.values(activitiesById).filter((activity) =>
    isActivityQueued(activity, installationId),
  );
}

/** The periods that this phone is responsible for sending, whatever their sync state. */
function listSendablePeriods(activity: Activity, installationId: string): ClosedPeriod[] {
  if (activity.isRemovedFromCloud || !isOriginalActivity(activity, installationId)) return [];
  return activity.periods.filter((period): period is ClosedPeriod => period.endAt !== null);
}

/** The `pending` and `failed` periods of `activity`, including tombstones. */
export function listQueuedPeriods(activity: Activity, installationId: string): ClosedPeriod[] {
  return listSendablePeriods(activity, installationId).filter(
    (period) => period.syncState !== 'synced',
  );
}

/** Each activity that has queued periods, newest first. */
export function listPeriodQueue(
  activitiesById: Record<string, Activity>,
  installationId: string,
): { activity: Activity; periods: ClosedPeriod[] }[] {
  return Object.values(activitiesById)
    .map((activity) => ({ activity, periods: listQueuedPeriods(activity, installationId) }))
    .filter(({ periods }) => periods.length > 0)
    .sort((first, second) => second.activity.startedAt - first.activity.startedAt);
}

/** A tombstone counts only until it is synced. */
export function countPeriodsBySyncState(
  activities: Activity[],
  installationId: string,
): Record<Period['syncState'], number> {
  const counts = { pending: 0, failed: 0, synced: 0 };
  for (const activity of activities) {
    for (const { syncState, deletedAt } of listSendablePeriods(activity, installationId)) {
      if (deletedAt === null || syncState !== 'synced') counts[syncState] += 1;
    }
  }
  return counts;
}
