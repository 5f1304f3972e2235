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
import { layoutStyles, Row } from '../ui/Layout';
import { CardDetail } from './CardDetail';
import { getCardStatus } from './cardStatus';
import { getMetricReading, type LiveViewProps } from './metricReading';

interface LiveCardProps extends LiveViewProps {
  /** A compact card has its trend beside the value, and its status in place of the target bar. */
  isCompact: boolean;
  onLongPress: () => void;
}

export function LiveCard({ isCompact, onLongPress, ...view }: LiveCardProps) {
  const { activity, participant, metric } = view;
  const data = useParticipantData(activity, participant);
  const { value, total, progress, cardVariant } = getMetricReading(view, data);
  const status = getCardStatus(data, metric);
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
      style={isCompact ? styles.compactTrend : styles.trend}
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
      <Row gap="xs" style={layoutStyles.spaceBetween}>
        <QuantityFigure
          quantity={metric}
          value={value}
          variant={isCompact ? 'figureLarge' : 'figureExtraLarge'}
          color={isReceiving ? 'text' : 'muted'}
        />
        {isCompact && trend}
      </Row>
      {!isCompact && trend}
      {status && (
        <Row>
          <Badge {...status} />
        </Row>
      )}
      {progress && !(status && isCompact) && <TargetBar progress={progress} />}
      {!progress && !status && (
        <CardDetail metric={metric} total={total} latestSample={data.latestSample} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xs },
  compactCard: { gap: 0, paddingVertical: SPACING.sm },
  trend: { flexGrow: 1, minHeight: 24, marginBottom: SPACING.xs },
  compactTrend: { flexGrow: 1, maxWidth: 64, height: 28 },
});
