import type { Metric } from '../types/metric';
import type { LiveSample, Totals } from '../types/sample';

interface MetricDefinition {
  label: string;
  shortLabel: string;
  /** True for a counter; false for an instantaneous value, whose total is its peak. */
  isCumulative: boolean;
  sampleField: Exclude<keyof LiveSample, 'ts'>;
  totalField: keyof Totals;
}

export const METRIC_DEFINITIONS: Record<Metric, MetricDefinition> = {
  speed: {
    label: 'Speed',
    shortLabel: 'Speed',
    isCumulative: false,
    sampleField: 'speedMs',
    totalField: 'maxSpeedMs',
  },
  distance: {
    label: 'Distance',
    shortLabel: 'Distance',
    isCumulative: true,
    sampleField: 'distanceM',
    totalField: 'distanceM',
  },
  highSpeedDistance: {
    label: 'High-speed distance',
    shortLabel: 'High-speed',
    isCumulative: true,
    sampleField: 'hsDistanceM',
    totalField: 'hsDistanceM',
  },
  heartRate: {
    label: 'Heart rate',
    shortLabel: 'Heart rate',
    isCumulative: false,
    sampleField: 'hrBpm',
    totalField: 'maxHrBpm',
  },
  playerLoad: {
    label: 'Player load',
    shortLabel: 'Player load',
    isCumulative: true,
    sampleField: 'playerLoad',
    totalField: 'playerLoad',
  },
  accelerations: {
    label: 'Accelerations',
    shortLabel: 'Accelerations',
    isCumulative: true,
    sampleField: 'accelCount',
    totalField: 'accelCount',
  },
};

/** The sum of a cumulative metric, or the peak of an instantaneous one. */
export function getMetricTotal(metric: Metric, totals: Totals): number | null {
  return totals[METRIC_DEFINITIONS[metric].totalField];
}

/** The value on a live display: the sum of a cumulative metric, or the latest reading. */
export function getLiveValue(
  metric: Metric,
  totals: Totals,
  latestSample: LiveSample | null,
): number | null {
  const { isCumulative, sampleField } = METRIC_DEFINITIONS[metric];
  return isCumulative ? getMetricTotal(metric, totals) : (latestSample?.[sampleField] ?? null);
}
