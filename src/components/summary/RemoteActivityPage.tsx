import { useEffect, useState } from 'react';

import { endActivity } from '../../actions/activities/endActivity';
import { useAccount } from '../../hooks/useAccount';
import { useSyncState } from '../../hooks/useSync';
import { getActivityDurationMs } from '../../lib/activities';
import { getPeriodDurationMs, listVisiblePeriods } from '../../lib/periods';
import { joinDetails } from '../../lib/text';
import { formatDuration, formatTimeOfDay } from '../../lib/timeText';
import type { Activity } from '../../types/activity';
import { PeriodIndex } from '../periods/PeriodIndex';
import { SYNC_BADGES } from '../sync/syncText';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Hint } from '../ui/Hint';
import { layoutStyles } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Page } from '../ui/Page';
import { SectionHeading } from '../ui/SectionHeading';
import { LoadingPanel } from '../ui/StatePanel';
import { StatStrip } from '../ui/StatStrip';
import { buildSummaryHeader } from './summaryHeader';

function RemotePeriods({ activity }: { activity: Activity }) {
  const { syncEngine } = useAccount();
  const isOnline = useSyncState('isOnline');
  const isAuthenticated = useSyncState('isAuthenticated');
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [refreshCount, setRefreshCount] = useState(0);
  const periods = listVisiblePeriods(activity.periods);

  useEffect(() => {
    void syncEngine
      .loadRemotePeriods(activity.id)
      .then(({ ok }) => setStatus(ok ? 'loaded' : 'failed'));
  }, [syncEngine, activity.id, activity.revision, isOnline, isAuthenticated, refreshCount]);

  return (
    <>
      <SectionHeading
        title="Periods"
        action={{ label: 'Refresh', onPress: () => setRefreshCount(refreshCount + 1) }}
      />
      {periods.map((period) => (
        <ListRow
          key={period.id}
          title={period.name}
          subtitle={joinDetails([
            `From ${formatTimeOfDay(period.startAt)}`,
            `lasted ${formatDuration(getPeriodDurationMs(period))}`,
          ])}
          leading={<PeriodIndex index={period.index} />}
          trailing={<Badge {...SYNC_BADGES[period.syncState]} />}
        />
      ))}
      {status === 'loading' && periods.length === 0 && <LoadingPanel message="Loading periods…" />}
      {status === 'loaded' && periods.length === 0 && (
        <Hint>No periods have been synced from the recording phone.</Hint>
      )}
      {status === 'failed' && (
        <Hint>The latest periods couldn’t be loaded. Check your connection, then refresh.</Hint>
      )}
    </>
  );
}

/** An activity that another phone recorded: its periods are read-only and it has no samples here. */
export function RemoteActivityPage({ activity }: { activity: Activity }) {
  const account = useAccount();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const isLive = activity.endedAt === null;

  return (
    <Page
      header={buildSummaryHeader(activity)}
      banner={
        <Banner
          tone="accent"
          icon="smartphone"
          message="Recorded on another phone. The athletes’ numbers are on that phone."
        />
      }
      footer={
        isLive && (
          <Button
            label="End activity"
            variant="secondary"
            onPress={() => setIsConfirmingEnd(true)}
            style={layoutStyles.fill}
          />
        )
      }
    >
      <StatStrip
        stats={[
          {
            label: 'Duration',
            value: isLive ? 'Live' : formatDuration(getActivityDurationMs(activity)),
          },
          { label: 'Devices', value: String(activity.deviceSerials.length) },
        ]}
      />
      <RemotePeriods activity={activity} />
      {isConfirmingEnd && isLive && (
        <Dialog
          title="End it from here?"
          message="Use this if the recording phone is lost. If that phone is still recording, it carries on."
          actions={[{ label: 'Mark as ended', onPress: () => endActivity(account, activity.id) }]}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </Page>
  );
}
