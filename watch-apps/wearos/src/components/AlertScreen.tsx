import { StyleSheet, View } from 'react-native';

import type { WatchAlert } from '../../../../src/types/watchSnapshot';
import { COLORS, STATUS_COLORS, useScale } from '../theme';
import { StatusIcon } from './StatusIcon';
import { WatchText } from './WatchText';

const RING_DIAMETER = 186;

export function AlertScreen({ status, statusText, label, targetText }: WatchAlert) {
  const scale = useScale();
  const color = STATUS_COLORS[status];
  return (
    <View
      accessible
      role="alert"
      aria-live="assertive"
      style={[styles.ring, { width: RING_DIAMETER * scale, borderColor: color }]}
    >
      <StatusIcon status={status} size={36 * scale} />
      <WatchText variant="title" color={color} style={{ marginBottom: 8 * scale }}>
        {statusText}
      </WatchText>
      <WatchText variant="name" color={COLORS.secondary}>
        {label}
      </WatchText>
      <WatchText variant="figure">{targetText}</WatchText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 5,
    borderRadius: RING_DIAMETER,
  },
});
