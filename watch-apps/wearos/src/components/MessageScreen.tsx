import { StyleSheet, View } from 'react-native';

import { Logo } from '../../../../src/components/ui/Logo';
import { COLORS, useScale } from '../theme';
import { WatchText } from './WatchText';

interface MessageScreenProps {
  overline?: string;
  title: string;
  message: string;
}

export function MessageScreen({ overline, title, message }: MessageScreenProps) {
  const scale = useScale();
  return (
    <View style={[styles.column, { gap: 6 * scale, paddingBottom: 12 * scale }]}>
      <Logo size={42 * scale} />
      <View style={{ width: 164 * scale }}>
        {overline && (
          <WatchText variant="overline" color={COLORS.accent} style={styles.text}>
            {overline}
          </WatchText>
        )}
        <WatchText role="heading" variant="title" style={styles.text}>
          {title}
        </WatchText>
      </View>
      <WatchText
        variant="message"
        color={COLORS.muted}
        numberOfLines={3}
        style={[styles.text, { width: 126 * scale }]}
      >
        {message}
      </WatchText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  text: { textAlign: 'center' },
});
