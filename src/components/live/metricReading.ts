import type { ParticipantData } from '../../hooks/useParticipantData';
import { getLiveValue, getMetricTotal } from '../../lib/metrics';
import { evaluateTarget, findEffectiveTarget, type TargetProgress } from '../../lib/targets';
import { computeTotals } from '../../lib/totals';
import type { Activity } from '../../types/activity';
import type { Participant } from '../../types/assignment';
import type { Metric } from '../../types/metric';
import type { Period } from '../../types/period';
import type { Target } from '../../types/target';
import type { CardVariant } from '../ui/Card';

export interface LiveViewProps {
  activity: Activity;
  participant: Participant;
  metric: Metric;
  /** Set to show this period's totals instead of the whole activity's. */
  period: Period | undefined;
}

interface MetricReading {
  value: number | null;
  /** The sum or peak in the shown window. */
  total: number | null;
  target: Target | undefined;
  /** Judged on the whole activity, whichever window is shown. */
  progress: TargetProgress | null;
  cardVariant: CardVariant;
}

export function getMetricReading(
  { activity, participant, metric, period }: LiveViewProps,
  data: ParticipantData,
): MetricReading {
  const totals = period ? computeTotals(data.segments, period) : data.activityTotals;
  const target = findEffectiveTarget(activity.targets, participant.athleteId, metric);
  const progress = target ? evaluateTarget(target, data.activityTotals, data.latestSample) : null;
  const receivingVariant = progress?.status === 'exceeded' ? 'alert' : 'surface';
  return {
    value: getLiveValue(metric, totals, data.latestSample),
    total: getMetricTotal(metric, totals),
    target,
    progress,
    cardVariant: data.signalState === 'receiving' ? receivingVariant : 'inactive',
  };
}
