import { isOriginalActivity } from '../../lib/activities';
import { revisePeriod } from '../../lib/periods';
import {
  findPeriodTimesError,
  type PeriodTimes,
  type PeriodTimesErrorCode,
} from '../../lib/periodTimes';
import type { AccountData } from '../../store/accountData';
import type { Result } from '../../types/result';
import { findActivity } from '../activities/activityQueries';

const DELETED_PERIOD_NAME = 'Deleted period';

interface PeriodKey {
  id: string;
  activityId: string;
}

/** Only the recording phone changes an activity's periods. */
function changePeriod(
  account: AccountData,
  { id, activityId }: PeriodKey,
  changes: Parameters<typeof revisePeriod>[2],
): void {
  account.stores.activities.getState().updateActivity(activityId, (activity) => {
    const isEditable =
      isOriginalActivity(activity, account.installationId) &&
      activity.periods.some((period) => period.id === id && period.deletedAt === null);
    return isEditable
      ? { ...activity, periods: revisePeriod(activity.periods, id, changes) }
      : activity;
  });
}

/** `name` is the output of `periodNameSchema`. */
export function renamePeriod(account: AccountData, period: PeriodKey, name: string): void {
  changePeriod(account, period, { name });
}

export function editPeriod(
  account: AccountData,
  period: PeriodKey,
  fields: PeriodTimes & { name: string },
): Result<PeriodTimesErrorCode> {
  const activity = findActivity(account, period.activityId);
  const code = activity ? findPeriodTimesError(activity, period.id, fields) : 'outside-activity';
  if (code) return { ok: false, code };

  changePeriod(account, period, fields);
  return { ok: true };
}

export function deletePeriod(account: AccountData, period: PeriodKey): void {
  changePeriod(account, period, {
    name: DELETED_PERIOD_NAME,
    deletedAt: account.services.clock.getTime(),
  });
}
