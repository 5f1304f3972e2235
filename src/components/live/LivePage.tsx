import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsHeartRateOnly } from '../../hooks/useSamples';
import { listActiveParticipants } from '../../lib/participants';
import { listVisiblePeriods } from '../../lib/periods';
import { findEffectiveTarget } from '../../lib/targets';
import { SPACING } from '../../theme/dimensions';
import type { Activity } from '../../types/activity';
import type { Assignment } from '../../types/assignment';
import type { Metric } from '../../types/metric';
import { BluetoothBanner } from '../devices/BluetoothNotice';
import { MetricBar } from '../metrics/MetricBar';
import { IconButton } from '../ui/IconButton';
import { Page } from '../ui/Page';
import { ActivityDevicesSheet } from './ActivityDevicesSheet';
import { AssignmentMenu } from './AssignmentMenu';
import { ElapsedTime } from './ElapsedTime';
import { LimitAlertBanners } from './LimitAlertBanner';
import { LiveControls } from './LiveControls';
import { LiveGrid } from './LiveGrid';
import { PeriodBar } from './PeriodBar';
import { ScopeRow, type LiveScope } from './ScopeRow';
import { SoloView } from './SoloView';

export function LivePage({ activity }: { activity: Activity }) {
  const participants = listActiveParticipants(activity.assignments);
  const soloParticipant = participants.length === 1 ? participants[0] : undefined;
  const motionMetric = soloParticipant ? 'speed' : 'distance';
  const defaultMetric = useIsHeartRateOnly(activity) ? 'heartRate' : motionMetric;
  const [metric = defaultMetric, setMetric] = useState<Metric>();
  const [scope, setScope] = useState<LiveScope>('activity');
  const [isManagingDevices, setIsManagingDevices] = useState(false);
  const [menuAssignment, setMenuAssignment] = useState<Assignment | null>(null);
  const lastPeriod = listVisiblePeriods(activity.periods).at(-1);
  const view = { activity, metric, period: scope === 'period' ? lastPeriod : undefined };

  return (
    <Page
      header={{
        overline: (
          <>
            ● Live · <ElapsedTime activity={activity} sinceAt={activity.startedAt} />
          </>
        ),
        title: activity.name,
        actions: (
          <>
            <IconButton
              icon="target"
              label="Targets"
              onPress={() => router.navigate(`/targets/${activity.id}`)}
            />
            <IconButton
              icon="user-plus"
              label="Add or remove devices"
              onPress={() => setIsManagingDevices(true)}
            />
          </>
        ),
      }}
      banner={
        <>
          <PeriodBar activity={activity} />
          <BluetoothBanner />
          <LimitAlertBanners />
        </>
      }
      footer={<LiveControls activity={activity} />}
    >
      <View style={styles.body}>
        <MetricBar value={metric} onChange={setMetric} />
        <ScopeRow
          target={findEffectiveTarget(activity.targets, soloParticipant?.athleteId ?? null, metric)}
          scope={scope}
          periodLabel={lastPeriod && (lastPeriod.endAt === null ? 'Current period' : 'Last period')}
          onChange={setScope}
        />
        {soloParticipant ? (
          <SoloView
            {...view}
            participant={soloParticipant}
            onSelectMetric={setMetric}
            onOpenMenu={() => setMenuAssignment(soloParticipant.lastAssignment)}
          />
        ) : (
          <LiveGrid {...view} participants={participants} onOpenMenu={setMenuAssignment} />
        )}
      </View>
      {isManagingDevices && (
        <ActivityDevicesSheet activity={activity} onClose={() => setIsManagingDevices(false)} />
      )}
      {menuAssignment && (
        <AssignmentMenu
          activityId={activity.id}
          assignment={menuAssignment}
          onClose={() => setMenuAssignment(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
