import { StyleSheet } from 'react-native';

import { useParticipantData } from '../../hooks/useParticipantData';
import { buildTrendValues } from '../../lib/chartSeries';
import { isBatteryLow } from '../../lib/deviceHealth';
import { SPACING } from '../../theme/dimensions';
import { BatteryFact } from '../devices/DeviceFacts';
import { QuantityFigure } from '../metrics/QuantityFigure';
import { Sparkline } from '../metrics/Sparkline';
import { openPlayerDetail } from '../player/openPlayerDetail';
import { TargetBar } from '../targets/TargetBar';
import { TARGET_STATUS_STYLES } from '../targets/targetText';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, layoutStyles, Row } from '../ui/Layout';
import { CardDetail } from './CardDetail';
import { getCardStatus } from './cardStatus';
import { getMetricReading, type LiveViewProps } from './metricReading';

/** A `tall` card has its trend under the value, and room for both its status and its target bar. */
export type CardShape = 'compact' | 'wide' | 'tall';

interface LiveCardProps extends LiveViewProps {
  shape: CardShape;
  onLongPress: () => void;
}

export function LiveCard({ shape, onLongPress, ...view }: LiveCardProps) {
  const { activity, participant, metric } = view;
  const data = useParticipantData(activity, participant);
  const { value, total, progress, cardVariant } = getMetricReading(view, data);
  const status = getCardStatus(data, metric);
  const isCompact = shape === 'compact';
  const isTall = shape === 'tall';
  const isReceiving = data.signalState === 'receiving';
  const batteryPct = data.link?.batteryPct ?? null;
  const trend = (
    <Sparkline
      values={
        isReceiving && data.latestSample
          ? buildTrendValues(data.segments, metric, data.latestSample.ts)
          : []
      }
      color={TARGET_STATUS_STYLES[progress?.status ?? 'inProgress'].color}
      style={trendStyles[shape]}
    />
  );

  return (
    <Card
      variant={cardVariant}
      onPress={() => openPlayerDetail(activity, participant)}
      onLongPress={onLongPress}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      <Row gap="xs">
        {data.jerseyNumber !== null && (
          <AppText variant="figureSmall" color="muted">
            {data.jerseyNumber}
          </AppText>
        )}
        <AppText
          variant={isCompact ? 'bodyStrong' : 'rowTitle'}
          numberOfLines={1}
          style={layoutStyles.fill}
        >
          {data.name}
        </AppText>
        {isBatteryLow(batteryPct) && <BatteryFact batteryPct={batteryPct} />}
      </Row>
      <Row gap="xs" style={styles.valueRow}>
        <QuantityFigure
          quantity={metric}
          value={value}
          variant={isCompact ? 'figureLarge' : 'figureExtraLarge'}
          color={isReceiving ? 'text' : 'muted'}
        />
        {!isTall && trend}
      </Row>
      {isTall && trend}
      <Column gap="sm" style={styles.footer}>
        {status && (
          <Row>
            <Badge {...status} />
          </Row>
        )}
        {progress && (isTall || !status) && <TargetBar progress={progress} />}
        {!progress && !status && (
          <CardDetail metric={metric} total={total} latestSample={data.latestSample} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  compactCard: { justifyContent: 'space-evenly', paddingVertical: SPACING.xs },
  valueRow: { justifyContent: 'space-between', marginVertical: -2 },
  footer: { minHeight: 24, justifyContent: 'center' },
});

const trendStyles = StyleSheet.create({
  compact: { flexGrow: 1, maxWidth: 64, height: 28 },
  wide: { width: '45%', height: 48 },
  tall: { flexGrow: 1, minHeight: 20, maxHeight: 64, marginVertical: SPACING.xs },
});
