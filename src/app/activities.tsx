import { FlatList } from 'react-native';

import { ActivityRow } from '../components/activities/ActivityRow';
import { NoActivitiesPanel } from '../components/activities/NoActivitiesPanel';
import { SyncBanner } from '../components/sync/SyncBanner';
import { Page, SCROLL_PROPS } from '../components/ui/Page';
import { useActivities } from '../hooks/useActivities';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { formatCount } from '../lib/text';

export default function ActivitiesRoute() {
  const now = useCurrentTime(60_000);
  const activities = useActivities();
  return (
    <Page
      header={{
        overline: formatCount(activities.length, 'activity', 'activities'),
        title: 'All activities',
      }}
      banner={<SyncBanner />}
      isScrollable={false}
    >
      <FlatList
        {...SCROLL_PROPS}
        data={activities}
        keyExtractor={(activity) => activity.id}
        renderItem={({ item }) => <ActivityRow activity={item} now={now} />}
        ListEmptyComponent={<NoActivitiesPanel />}
      />
    </Page>
  );
}
