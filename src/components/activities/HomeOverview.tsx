import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useLiveActivities } from '../../hooks/useActivities';
import { formatHoursAndMinutes } from '../../lib/timeText';
import { computeWeekStats } from '../../lib/weekStats';
import { SPACING } from '../../theme/dimensions';
import type { Activity } from '../../types/activity';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { SectionHeading } from '../ui/SectionHeading';
import { StatStrip } from '../ui/StatStrip';
import { ActivityRow } from './ActivityRow';
import { LiveActivityCard } from './LiveActivityCard';
import { useStartAction } from './useStartAction';

const RECENT_ACTIVITY_COUNT = 6;

interface HomeOverviewProps {
  activities: Activity[];
  now: number;
}

export function HomeOverview({ activities, now }: HomeOverviewProps) {
  const startAction = useStartAction();
  const liveActivities = useLiveActivities();
  const recentActivities = activities
    .filter((activity) => !liveActivities.includes(activity))
    .slice(0, RECENT_ACTIVITY_COUNT);
  const { activityCount, durationMs } = computeWeekStats(activities, now);

  return (
    <>
      <StatStrip
        stats={[
          {
            label: 'This week',
            value: String(activityCount),
            unit: activityCount === 1 ? 'activity' : 'activities',
          },
          { label: 'Time tracked', value: formatHoursAndMinutes(durationMs), unit: 'h' },
        ]}
      />
      <Column gap="sm" style={styles.actions}>
        {liveActivities.map((activity) => (
          <LiveActivityCard key={activity.id} activity={activity} />
        ))}
        <Button {...startAction} variant={liveActivities.length > 0 ? 'secondary' : 'primary'} />
      </Column>
      {recentActivities.length > 0 && (
        <SectionHeading
          title="Recent activities"
          action={{ label: 'See all', onPress: () => router.navigate('/activities') }}
        />
      )}
      {recentActivities.map((activity) => (
        <ActivityRow key={activity.id} activity={activity} now={now} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.lg },
});
