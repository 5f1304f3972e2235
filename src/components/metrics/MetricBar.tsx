import { METRIC_DEFINITIONS } from '../../lib/metrics';
import { METRICS, type Metric } from '../../types/metric';
import { ChoiceBar } from '../ui/ChoiceBar';

const CHOICES = METRICS.map((metric) => ({
  value: metric,
  label: METRIC_DEFINITIONS[metric].shortLabel,
}));

interface MetricBarProps {
  value: Metric;
  onChange: (metric: Metric) => void;
}

export function MetricBar(props: MetricBarProps) {
  return <ChoiceBar choices={CHOICES} {...props} />;
}
