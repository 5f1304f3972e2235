import { isLiveHere, listLiveActivities } from '../../lib/activities';
import type { AccountData } from '../../store/accountData';
import type { Activity } from '../../types/activity';

/** Undefined for an unknown or deleted activity. */
export function findActivity({ stores }: AccountData, activityId: string): Activity | undefined {
  const activity = stores.activities.getState().activitiesById[activityId];
  return activity?.deletedAt === null ? activity : undefined;
}

/** Undefined unless this phone is recording the activity. */
export function findLiveActivity(account: AccountData, activityId: string): Activity | undefined {
  const activity = findActivity(account, activityId);
  return activity && isLiveHere(activity, account.installationId) ? activity : undefined;
}

export function getLiveActivities({ stores, installationId }: AccountData): Activity[] {
  return listLiveActivities(stores.activities.getState().activitiesById, installationId);
}
