import { useDisplayFormat } from '../../hooks/useSettings';
import { METRIC_DEFINITIONS } from '../../lib/metrics';
import { formatQuantity } from '../../lib/units';
import type { Metric } from '../../types/metric';
import type { LiveSample } from '../../types/sample';
import { AppText } from '../ui/AppText';

interface CardDetailProps {
  metric: Metric;
  total: number | null;
  latestSample: LiveSample | null;
}

/** The last line of a card that has no target bar. */
export function CardDetail({ metric, total, latestSample }: CardDetailProps) {
  const format = useDisplayFormat();
  const { isCumulative, sampleField } = METRIC_DEFINITIONS[metric];

  function getText(): string {
    if (latestSample?.[sampleField] === null) return 'Not measured';
    if (isCumulative)
      return `Now ${formatQuantity('speed', latestSample?.speedMs ?? null, format)}`;
    return `Top ${formatQuantity(metric, total, format)}`;
  }

  return (
    <AppText variant="caption" color="muted" numberOfLines={1}>
      {getText()}
    </AppText>
  );
}
