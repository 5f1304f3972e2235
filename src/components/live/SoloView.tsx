import { StyleSheet, View } from 'react-native';

import { useParticipantData, type ParticipantData } from '../../hooks/useParticipantData';
import { METRIC_DEFINITIONS } from '../../lib/metrics';
import { SPACING } from '../../theme/dimensions';
import { METRICS, type Metric } from '../../types/metric';
import { QuantityFigure } from '../metrics/QuantityFigure';
import { TargetBar } from '../targets/TargetBar';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { getMetricReading, type LiveViewProps } from './metricReading';
import { SoloCard } from './SoloCard';

const TILE_COUNT = 4;

interface MetricTileProps {
  view: LiveViewProps;
  data: ParticipantData;
  onPress: () => void;
}

function MetricTile({ view, data, onPress }: MetricTileProps) {
  const { value, progress, cardVariant } = getMetricReading(view, data);
  return (
    <Card variant={cardVariant} onPress={onPress} style={styles.tile}>
      <AppText variant="label" color="muted" numberOfLines={1}>
        {METRIC_DEFINITIONS[view.metric].shortLabel}
      </AppText>
      <QuantityFigure
        quantity={view.metric}
        value={value}
        variant="figureLarge"
        color={cardVariant === 'inactive' ? 'muted' : 'text'}
      />
      {progress && <TargetBar progress={progress} />}
    </Card>
  );
}

interface SoloViewProps extends LiveViewProps {
  onSelectMetric: (metric: Metric) => void;
  onOpenMenu: () => void;
}

/** The rehab layout for an activity with one device. */
export function SoloView({ onSelectMetric, onOpenMenu, ...view }: SoloViewProps) {
  const data = useParticipantData(view.activity, view.participant);
  const otherMetrics = METRICS.filter((metric) => metric !== view.metric).slice(0, TILE_COUNT);
  return (
    <Column gap="sm" style={styles.view}>
      <SoloCard view={view} data={data} onLongPress={onOpenMenu} />
      <View style={styles.tiles}>
        {otherMetrics.map((metric) => (
          <MetricTile
            key={metric}
            view={{ ...view, metric }}
            data={data}
            onPress={() => onSelectMetric(metric)}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, flexBasis: '40%', paddingVertical: SPACING.sm - 2 },
});
