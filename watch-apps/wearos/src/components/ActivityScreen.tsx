import { StyleSheet, View } from 'react-native';

import type { WatchSnapshot } from '../../../../src/types/watchSnapshot';
import { COLORS, useScale } from '../theme';
import { MetricRow } from './MetricRow';
import { TimeOfDay } from './TimeOfDay';
import { WatchText } from './WatchText';

// Each width fits the chord of the round screen at that element's height.
const NAME_WIDTH = 100;
const STATUS_WIDTH = 136;
const METRICS_WIDTH = 140;
/** The lowest opacity at which the labels keep a contrast ratio of 4.5. */
const STALE_OPACITY = 0.63;

interface ActivityScreenProps {
  snapshot: WatchSnapshot;
  isStale: boolean;
}

function StatusText({ snapshot, isStale }: ActivityScreenProps) {
  const { phase, phaseText, periodName, periodClockText, updatedAtText } = snapshot;
  if (isStale || phase !== 'live') {
    return (
      <WatchText variant="overline" color={phase === 'ended' ? COLORS.success : COLORS.warning}>
        {isStale ? `Last update ${updatedAtText}` : phaseText}
      </WatchText>
    );
  }
  return (
    <>
      <WatchText variant="overline" color={COLORS.accent} style={styles.periodName}>
        {periodName}
      </WatchText>
      <WatchText variant="clock" color={COLORS.accent} style={styles.periodClock}>
        · {periodClockText}
      </WatchText>
    </>
  );
}

export function ActivityScreen({ snapshot, isStale }: ActivityScreenProps) {
  const scale = useScale();
  const opacity = isStale || snapshot.phase === 'signalLost' ? STALE_OPACITY : 1;
  return (
    <View style={[styles.screen, { paddingTop: 4 * scale }]}>
      <WatchText role="heading" variant="name" style={{ maxWidth: NAME_WIDTH * scale }}>
        {snapshot.athleteName}
      </WatchText>
      <View style={[styles.status, { maxWidth: STATUS_WIDTH * scale }]}>
        <StatusText snapshot={snapshot} isStale={isStale} />
      </View>
      <View
        testID="metrics"
        style={{
          width: METRICS_WIDTH * scale,
          gap: 2 * scale,
          marginTop: 2 * scale,
          marginBottom: 9 * scale,
          opacity,
        }}
      >
        {snapshot.metrics.map((metric) => (
          <MetricRow key={metric.label} {...metric} />
        ))}
      </View>
      <TimeOfDay />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center' },
  status: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  periodName: { flexShrink: 1 },
  periodClock: { flexShrink: 0 },
});
