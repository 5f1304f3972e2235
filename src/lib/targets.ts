import { METRICS, type Metric } from '../types/metric';
import type { LiveSample, Totals } from '../types/sample';
import type { DisplayFormat } from '../types/settings';
import type { Target, TargetStatus } from '../types/target';
import { getLiveValue, getMetricTotal } from './metrics';
import { formatQuantity } from './units';

export const DIRECTION_LABELS: Record<Target['direction'], string> = {
  min: 'At least',
  max: 'At most',
};

export interface TargetProgress {
  target: Target;
  status: TargetStatus;
  /** 0-100, rounded down so that 100 is never shown before the target is reached. */
  progressPct: number;
  /** The amount by which the total or peak is above the target, in SI units; at least 0. */
  excess: number;
}

/** An individual target overrides the group target of the same metric. */
export function findEffectiveTarget(
  targets: Target[],
  athleteId: string | null,
  metric: Metric,
): Target | undefined {
  const metricTargets = targets.filter((target) => target.metric === metric);
  return (
    metricTargets.find((target) => target.athleteId === athleteId) ??
    metricTargets.find((target) => target.athleteId === null)
  );
}

export function listEffectiveTargets(targets: Target[], athleteId: string | null): Target[] {
  return METRICS.flatMap((metric) => findEffectiveTarget(targets, athleteId, metric) ?? []);
}

function getTargetStatus(target: Target, total: number): TargetStatus {
  if (target.direction === 'min') return total >= target.value ? 'met' : 'inProgress';
  return total > target.value ? 'exceeded' : 'withinLimit';
}

function getProgressPct(target: Target, value: number, status: TargetStatus): number {
  if (target.value === 0) return status === 'withinLimit' ? 0 : 100;
  return value >= target.value ? 100 : Math.floor((value * 100) / target.value);
}

/**
 * Judges `target` on the whole activity's totals; null if the metric was not measured.
 * For speed and heart rate the status follows the peak, so a crossing is remembered, and the
 * progress follows `latestSample` when one is passed.
 */
export function evaluateTarget(
  target: Target,
  activityTotals: Totals,
  latestSample: LiveSample | null = null,
): TargetProgress | null {
  const total = getMetricTotal(target.metric, activityTotals);
  if (total === null) return null;

  const status = getTargetStatus(target, total);
  const value = latestSample
    ? (getLiveValue(target.metric, activityTotals, latestSample) ?? 0)
    : total;
  return {
    target,
    status,
    progressPct: getProgressPct(target, value, status),
    excess: Math.max(0, total - target.value),
  };
}

/** For example "at least 3,000 m". */
export function describeTarget(target: Target, format: DisplayFormat): string {
  return `${DIRECTION_LABELS[target.direction].toLowerCase()} ${formatQuantity(target.metric, target.value, format)}`;
}
