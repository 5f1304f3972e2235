import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ParticipantData } from '../../hooks/useParticipantData';
import { getActivityWindow } from '../../lib/activities';
import { METRIC_DEFINITIONS } from '../../lib/metrics';
import { listVisiblePeriods } from '../../lib/periods';
import { SPACING } from '../../theme/dimensions';
import type { Activity } from '../../types/activity';
import type { Participant } from '../../types/assignment';
import type { Metric } from '../../types/metric';
import { getMetricReading } from '../live/metricReading';
import { MetricBar } from '../metrics/MetricBar';
import { ParticipantChart } from '../metrics/ParticipantChart';
import { QuantityFigure } from '../metrics/QuantityFigure';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Dropdown } from '../ui/Dropdown';
import { Column, layoutStyles, Row } from '../ui/Layout';

export interface PlayerSectionProps {
  activity: Activity;
  participant: Participant;
  data: ParticipantData;
}

interface PlayerChartCardProps extends PlayerSectionProps {
  /** "recent", "activity" or a period id. */
  range: string;
  onRangeChange: (range: string) => void;
}

export function PlayerChartCard({
  activity,
  participant,
  data,
  range,
  onRangeChange,
}: PlayerChartCardProps) {
  const { maxSpeedMs, maxHrBpm } = data.activityTotals;
  const [metric, setMetric] = useState<Metric>(
    maxSpeedMs === null && maxHrBpm !== null ? 'heartRate' : 'speed',
  );
  const periods = listVisiblePeriods(activity.periods);
  const period = periods.find(({ id }) => id === range);
  const { value, total, target } = getMetricReading(
    { activity, participant, metric, period },
    data,
  );
  const { isCumulative } = METRIC_DEFINITIONS[metric];
  const showsPeak = !isCumulative && range !== 'recent';
  const choices = [
    ...(data.signalState === 'inactive' ? [] : [{ value: 'recent', label: 'Last 2 min' }]),
    { value: 'activity', label: 'Whole activity' },
    ...periods.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <Column gap="sm" style={styles.section}>
      <MetricBar value={metric} onChange={setMetric} />
      <Card style={styles.card}>
        <Row gap="lg" style={layoutStyles.spaceBetween}>
          <Row gap="xs" style={styles.figure}>
            <QuantityFigure
              quantity={metric}
              value={showsPeak ? total : value}
              variant="figureLarge"
            />
            {showsPeak && total !== null && (
              <AppText variant="badge" color="muted">
                peak
              </AppText>
            )}
          </Row>
          <Dropdown title="Chart range" choices={choices} value={range} onChange={onRangeChange} />
        </Row>
        <ParticipantChart
          activity={activity}
          segments={data.segments}
          metric={metric}
          // A cumulative target applies to the whole activity, so it has no line in one period.
          target={period && isCumulative ? undefined : target}
          window={range === 'recent' ? undefined : (period ?? getActivityWindow(activity))}
        />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
  card: { minHeight: 230, paddingHorizontal: SPACING.lg },
  figure: { alignItems: 'baseline' },
});
