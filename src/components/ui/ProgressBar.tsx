import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import type { ColorRole } from '../../theme/palette';
import { usePalette } from '../../theme/themeContext';
import { useLayoutSize } from './useLayoutSize';

const BAR_HEIGHT = 6;
const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface ProgressBarProps {
  progressPct: number;
  color?: ColorRole;
  trackColor?: ColorRole;
}

/** Fills the free width of the row that contains it. */
export function ProgressBar({
  progressPct,
  color = 'accent',
  trackColor = 'divider',
}: ProgressBarProps) {
  const palette = usePalette();
  const { width, onLayout } = useLayoutSize();
  const displayedPct = useSharedValue(progressPct);
  const fillProps = useAnimatedProps(() => ({ width: (width * displayedPct.get()) / 100 }));

  useEffect(() => displayedPct.set(withTiming(progressPct)), [displayedPct, progressPct]);

  return (
    <View
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progressPct)}
      onLayout={onLayout}
      style={styles.bar}
    >
      <Svg width={width} height={BAR_HEIGHT} style={StyleSheet.absoluteFill}>
        <Rect width={width} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={palette[trackColor]} />
        <AnimatedRect
          animatedProps={fillProps}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={palette[color]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1, minWidth: 16, height: BAR_HEIGHT } });
