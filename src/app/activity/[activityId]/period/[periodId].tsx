import { useLocalSearchParams } from 'expo-router';

import { PeriodPage } from '../../../../components/periods/PeriodPage';
import { NotFoundPage } from '../../../../components/shell/NotFoundPage';
import { useAccount } from '../../../../hooks/useAccount';
import { useActivity } from '../../../../hooks/useActivities';
import { isOriginalActivity } from '../../../../lib/activities';
import { listVisiblePeriods } from '../../../../lib/periods';

export default function PeriodRoute() {
  const { installationId } = useAccount();
  const { activityId, periodId } = useLocalSearchParams<{ activityId: string; periodId: string }>();
  const activity = useActivity(activityId);
  if (!activity || !isOriginalActivity(activity, installationId))
    return <NotFoundPage subject="activity" />;

  const period = listVisiblePeriods(activity.periods).find(({ id }) => id === periodId);
  return period ? (
    <PeriodPage activity={activity} period={period} />
  ) : (
    <NotFoundPage subject="period" />
  );
}
