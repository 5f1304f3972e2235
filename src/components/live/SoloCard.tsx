import { StyleSheet } from 'react-native';

import type { ParticipantData } from '../../hooks/useParticipantData';
import { useDisplayFormat } from '../../hooks/useSettings';
import { isBatteryLow } from '../../lib/deviceHealth';
import { METRIC_DEFINITIONS } from '../../lib/metrics';
import type { TargetProgress } from '../../lib/targets';
import { SPACING } from '../../theme/dimensions';
import { BatteryFact } from '../devices/DeviceFacts';
import { ParticipantChart } from '../metrics/ParticipantChart';
import { QuantityFigure } from '../metrics/QuantityFigure';
import { openPlayerDetail } from '../player/openPlayerDetail';
import { describeTargetOutcome, TARGET_STATUS_STYLES } from '../targets/targetText';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, layoutStyles, Row } from '../ui/Layout';
import { JerseyTile } from '../ui/Tile';
import { getCardStatus } from './cardStatus';
import { getMetricReading, type LiveViewProps } from './metricReading';

function TargetBadge({ progress }: { progress: TargetProgress }) {
  const outcome = describeTargetOutcome(progress, useDisplayFormat());
  if (progress.status === 'withinLimit')
    return <Badge label="Under the limit" tone="success" icon="check" />;

  const { color, icon } = TARGET_STATUS_STYLES[progress.status];
  return (
    <Badge
      label={outcome ?? `${progress.progressPct}% of target`}
      tone={color}
      icon={icon ?? 'target'}
    />
  );
}

interface SoloCardProps {
  view: LiveViewProps;
  data: ParticipantData;
  onLongPress: () => void;
}

export function SoloCard({ view, data, onLongPress }: SoloCardProps) {
  const { activity, participant, metric } = view;
  const { value, total, target, progress, cardVariant } = getMetricReading(view, data);
  const status = getCardStatus(data, metric);
  const batteryPct = data.link?.batteryPct ?? null;

  return (
    <Card
      variant={cardVariant}
      onPress={() => openPlayerDetail(activity, participant)}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <Row gap="md">
        <JerseyTile jerseyNumber={data.jerseyNumber} />
        <Column style={layoutStyles.fill}>
          <AppText variant="rowTitle" numberOfLines={1}>
            {data.name}
          </AppText>
          {isBatteryLow(batteryPct) && <BatteryFact batteryPct={batteryPct} />}
        </Column>
        {status ? <Badge {...status} /> : progress && <TargetBadge progress={progress} />}
      </Row>
      <Row style={styles.figures}>
        <QuantityFigure
          quantity={metric}
          value={value}
          variant="figureHero"
          color={cardVariant === 'inactive' ? 'muted' : 'text'}
        />
        {!METRIC_DEFINITIONS[metric].isCumulative && (
          <Column style={styles.peak}>
            <AppText variant="label" color="muted">
              {metric === 'speed' ? 'Top speed' : 'Highest'}
            </AppText>
            <QuantityFigure quantity={metric} value={total} />
          </Column>
        )}
      </Row>
      <ParticipantChart
        activity={activity}
        segments={data.segments}
        metric={metric}
        target={target}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  figures: { alignItems: 'flex-end', justifyContent: 'space-between', marginTop: -SPACING.md },
  peak: { alignItems: 'flex-end', paddingBottom: SPACING.sm },
});
