import { getActivityTime } from '../../bluetooth/recording/activityTime';
import { closeOpenPeriod, openPeriod } from '../../lib/periods';
import type { AccountData } from '../../store/accountData';
import { findLiveActivity } from '../activities/activityQueries';

export function startPeriod(account: AccountData, activityId: string): void {
  const activity = findLiveActivity(account, activityId);
  if (!activity) return;

  const periods = openPeriod(activity.periods, {
    id: account.services.ids.createUuid(),
    activityId,
    startAt: getActivityTime(account, activity),
  });
  account.stores.activities.getState().saveActivities([{ ...activity, periods }]);
}

export function endPeriod(account: AccountData, activityId: string): void {
  const activity = findLiveActivity(account, activityId);
  if (!activity) return;

  const periods = closeOpenPeriod(activity.periods, getActivityTime(account, activity));
  account.stores.activities.getState().saveActivities([{ ...activity, periods }]);
}
