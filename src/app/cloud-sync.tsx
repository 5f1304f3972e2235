import { SyncBanner } from '../components/sync/SyncBanner';
import { SyncButton } from '../components/sync/SyncButton';
import { SyncQueueList } from '../components/sync/SyncQueueList';
import { layoutStyles } from '../components/ui/Layout';
import { Page } from '../components/ui/Page';
import { StatStrip } from '../components/ui/StatStrip';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useSetting } from '../hooks/useSettings';
import { useSyncQueue } from '../hooks/useSync';
import { formatRelativeDay, formatTimeOfDay } from '../lib/timeText';

export default function CloudSyncRoute() {
  const now = useCurrentTime(60_000);
  const lastSyncedAt = useSetting('lastSyncedAt');
  const { pending, failed, synced } = useSyncQueue().periodCounts;
  const overline =
    lastSyncedAt === null
      ? 'Not synced yet'
      : `Last synced ${formatRelativeDay(lastSyncedAt, now)} ${formatTimeOfDay(lastSyncedAt)}`;

  return (
    <Page
      header={{ overline, title: 'Cloud sync' }}
      banner={<SyncBanner linksToQueue={false} />}
      footer={<SyncButton label="Sync now" style={layoutStyles.fill} />}
      isScrollable={false}
    >
      <StatStrip
        stats={[
          { label: 'Pending', value: String(pending) },
          { label: 'Failed', value: String(failed) },
          { label: 'Synced', value: String(synced) },
        ]}
      />
      <SyncQueueList />
    </Page>
  );
}
