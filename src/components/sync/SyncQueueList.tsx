import { router } from 'expo-router';
import { SectionList } from 'react-native';

import { useAccount } from '../../hooks/useAccount';
import { useActivitiesById } from '../../hooks/useActivities';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSyncQueue, useSyncState } from '../../hooks/useSync';
import { listPeriodQueue } from '../../lib/syncQueue';
import { formatRelativeDay } from '../../lib/timeText';
import type { Activity } from '../../types/activity';
import type { Athlete } from '../../types/athlete';
import type { Period } from '../../types/period';
import { PeriodIndex } from '../periods/PeriodIndex';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { SCROLL_PROPS } from '../ui/Page';
import { SectionHeading } from '../ui/SectionHeading';
import { StatePanel } from '../ui/StatePanel';
import { RetryPeriodButton } from './SyncButton';
import { SYNC_BADGES, SYNC_FAILURE_MESSAGES } from './syncText';

function describeQueuedRecord({ deletedAt }: Period | Athlete | Activity): string {
  return deletedAt === null ? 'Saved on this phone' : 'Deleted on this phone';
}

function QueuedPeriodRow({ period }: { period: Period }) {
  const { failureReason, attemptCount } = period;
  return (
    <ListRow
      title={period.name}
      subtitle={
        failureReason
          ? `Failed. ${SYNC_FAILURE_MESSAGES[failureReason]}`
          : describeQueuedRecord(period)
      }
      subtitleColor={failureReason ? 'danger' : 'secondary'}
      leading={<PeriodIndex index={period.index} />}
      trailing={!failureReason && <Badge {...SYNC_BADGES.pending} />}
      controls={failureReason && <RetryPeriodButton period={period} />}
    >
      {attemptCount > 0 && (
        <AppText
          variant="caption"
          color="secondary"
        >{`Tried ${attemptCount === 1 ? 'once' : `${attemptCount} times`}.`}</AppText>
      )}
    </ListRow>
  );
}

function QueuedRecordRow({ record }: { record: Athlete | Activity }) {
  const failureReason = useSyncState('failuresById')[record.id];
  return (
    <ListRow
      title={record.name}
      subtitle={failureReason ? SYNC_FAILURE_MESSAGES[failureReason] : describeQueuedRecord(record)}
      subtitleColor={failureReason ? 'danger' : 'secondary'}
      trailing={<Badge {...SYNC_BADGES[failureReason ? 'failed' : 'pending']} />}
    />
  );
}

export function SyncQueueList() {
  const now = useCurrentTime(60_000);
  const periodQueue = listPeriodQueue(useActivitiesById(), useAccount().installationId);
  const otherRecords = useSyncQueue().queuedRecords.filter(
    (record) => !periodQueue.some(({ activity }) => activity === record),
  );
  const periodSections = periodQueue.map(({ activity, periods }) => ({
    key: activity.id,
    title: activity.name,
    action: {
      label: formatRelativeDay(activity.startedAt, now),
      accessibilityLabel: `Open ${activity.name}`,
      onPress: () => router.navigate(`/activity/${activity.id}`),
    },
    data: periods,
  }));
  const otherSection = {
    key: 'other',
    title: 'Athletes and activities',
    action: undefined,
    data: otherRecords,
  };

  return (
    <SectionList<Period | Athlete | Activity, Parameters<typeof SectionHeading>[0]>
      {...SCROLL_PROPS}
      stickySectionHeadersEnabled={false}
      sections={otherRecords.length > 0 ? [...periodSections, otherSection] : periodSections}
      keyExtractor={(record) => record.id}
      renderSectionHeader={({ section }) => (
        <SectionHeading title={section.title} action={section.action} />
      )}
      renderItem={({ item }) =>
        'syncState' in item ? <QueuedPeriodRow period={item} /> : <QueuedRecordRow record={item} />
      }
      ListEmptyComponent={
        <StatePanel
          icon="check-circle"
          tone="success"
          title="Everything is synced"
          message="Your periods, athletes and activities are in the cloud, ready for the desktop console."
        />
      }
    />
  );
}
