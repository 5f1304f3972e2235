import type { AccountData } from '../../store/accountData';
import type { AlertDismissal } from '../../types/target';

export function dismissAlert(
  { stores }: AccountData,
  activityId: string,
  dismissal: AlertDismissal,
): void {
  stores.activities.getState().updateActivity(activityId, (activity) => ({
    ...activity,
    alertDismissals: [...activity.alertDismissals, dismissal],
  }));
}
