import { format } from 'date-fns/format';

import { HomeOverview } from '../../components/activities/HomeOverview';
import { NoActivitiesPanel } from '../../components/activities/NoActivitiesPanel';
import { LimitAlertBanners } from '../../components/live/LimitAlertBanner';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Page } from '../../components/ui/Page';
import { useActivities } from '../../hooks/useActivities';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useReopenLiveActivity } from '../../hooks/useReopenLiveActivity';

export default function HomeRoute() {
  const now = useCurrentTime(60_000);
  const activities = useActivities();
  useReopenLiveActivity();

  return (
    <Page
      header={{ isTab: true, overline: format(now, 'EEEE d MMMM'), title: 'Home' }}
      banner={
        <>
          <SyncBanner />
          <LimitAlertBanners />
        </>
      }
    >
      {activities.length > 0 ? (
        <HomeOverview activities={activities} now={now} />
      ) : (
        <NoActivitiesPanel />
      )}
    </Page>
  );
}
