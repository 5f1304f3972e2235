import { StyleSheet, View } from 'react-native';

import type { WatchMetric } from '../../../../src/types/watchSnapshot';
import { COLORS, STATUS_COLORS, useScale } from '../theme';
import { StatusIcon } from './StatusIcon';
import { WatchText } from './WatchText';

const BAR_HEIGHT = 4;

/** Without a target, a rule takes the bar's height, so that the rows never move. */
function TargetBar({ target }: Pick<WatchMetric, 'target'>) {
  const height = BAR_HEIGHT * useScale();
  if (!target) return <View style={[styles.rule, { height }]} />;

  const backgroundColor = STATUS_COLORS[target.status];
  return (
    <View style={[styles.track, { height }]}>
      <View style={[styles.fill, { width: `${target.progressPct}%`, backgroundColor }]} />
    </View>
  );
}

export function MetricRow({ label, valueText, unit, target }: WatchMetric) {
  const scale = useScale();
  const status = target?.status;
  const isCrossed = status === 'met' || status === 'exceeded';
  const description = `${label} ${valueText} ${unit}`.trimEnd();
  return (
    <View accessible aria-label={target ? `${description}, ${target.statusText}` : description}>
      <View style={styles.line}>
        <WatchText variant="figure" style={styles.value}>
          {valueText}
        </WatchText>
        <WatchText variant="label" color={COLORS.secondary} style={styles.unit}>
          {unit}
        </WatchText>
        <WatchText
          variant="label"
          color={isCrossed ? STATUS_COLORS[status] : COLORS.secondary}
          style={styles.label}
        >
          {isCrossed && (
            <>
              <StatusIcon status={status} size={11 * scale} />{' '}
            </>
          )}
          {label}
        </WatchText>
      </View>
      <TargetBar target={target} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  value: { flexShrink: 0 },
  unit: { flexGrow: 1, flexShrink: 0 },
  label: { flexShrink: 1 },
  rule: { borderTopWidth: 1, borderColor: COLORS.divider },
  track: { borderRadius: BAR_HEIGHT, overflow: 'hidden', backgroundColor: COLORS.divider },
  fill: { flex: 1, borderRadius: BAR_HEIGHT },
});
