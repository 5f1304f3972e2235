import { getActivityTime } from '../../bluetooth/recording/activityTime';
import { closeAssignments } from '../../lib/assignments';
import { changeActivity } from '../../lib/localChanges';
import { closeOpenPeriod } from '../../lib/periods';
import type { AccountData } from '../../store/accountData';

/** Closes the open period and assignments. Also ends an activity that another phone left live. */
export function endActivity(account: AccountData, activityId: string): void {
  account.stores.activities.getState().updateActivity(activityId, (activity) => {
    if (activity.endedAt !== null || activity.deletedAt !== null) return activity;

    const endedAt = getActivityTime(account, activity);
    return {
      ...changeActivity(activity, { endedAt }),
      periods: closeOpenPeriod(activity.periods, endedAt),
      assignments: closeAssignments(activity.assignments, activity.deviceSerials, endedAt),
    };
  });
}
