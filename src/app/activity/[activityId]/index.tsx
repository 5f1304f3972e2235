import { useLocalSearchParams } from 'expo-router';

import { LivePage } from '../../../components/live/LivePage';
import { NotFoundPage } from '../../../components/shell/NotFoundPage';
import { RemoteActivityPage } from '../../../components/summary/RemoteActivityPage';
import { SummaryPage } from '../../../components/summary/SummaryPage';
import { useAccount } from '../../../hooks/useAccount';
import { useActivity } from '../../../hooks/useActivities';
import { isOriginalActivity } from '../../../lib/activities';

/** Live and its summary share a route, so ending an activity needs no navigation. */
export default function ActivityRoute() {
  const { installationId } = useAccount();
  const activity = useActivity(useLocalSearchParams<{ activityId: string }>().activityId);
  if (!activity) return <NotFoundPage subject="activity" />;
  if (!isOriginalActivity(activity, installationId))
    return <RemoteActivityPage activity={activity} />;

  return activity.endedAt === null ? (
    <LivePage activity={activity} />
  ) : (
    <SummaryPage activity={activity} />
  );
}
