import { useActivityTime } from '../../hooks/useActivityTime';
import { buildChartValues } from '../../lib/chartSeries';
import { findLatestSample } from '../../lib/segments';
import { formatDuration } from '../../lib/timeText';
import type { Activity } from '../../types/activity';
import type { Metric } from '../../types/metric';
import type { SampleSegment, TimeWindow } from '../../types/sample';
import type { Target } from '../../types/target';
import { MetricChart } from './MetricChart';

const RECENT_DURATION_MS = 120_000;
const MAX_SAMPLE_AGE_MS = 2_000;

interface ParticipantChartProps {
  activity: Activity;
  segments: SampleSegment[];
  metric: Metric;
  target: Target | undefined;
  /** Omitted for the last two minutes. */
  window?: TimeWindow;
}

export function ParticipantChart({
  activity,
  segments,
  metric,
  target,
  window,
}: ParticipantChartProps) {
  const activityTime = useActivityTime(activity);
  const latestTs = findLatestSample(segments)?.ts ?? 0;
  // Following the samples while they arrive, and not also the clock, redraws once a second.
  const currentTime = activityTime - latestTs < MAX_SAMPLE_AGE_MS ? latestTs : activityTime;
  const endAt = window?.endAt ?? currentTime;
  const startAt = Math.min(window?.startAt ?? endAt - RECENT_DURATION_MS, endAt);
  const timeLabels = window
    ? [startAt, (startAt + endAt) / 2, endAt].map((time) =>
        formatDuration(time - activity.startedAt),
      )
    : ['−2 min', '−1 min', 'Now'];
  const values = buildChartValues(
    segments,
    metric,
    { startAt, endAt },
    window?.startAt ?? activity.startedAt,
  );

  return <MetricChart metric={metric} values={values} target={target} timeLabels={timeLabels} />;
}
