import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ChartValues } from '../../lib/chartSeries';
import type { ColorRole } from '../../theme/palette';
import { usePalette } from '../../theme/themeContext';
import { useLayoutSize } from '../ui/useLayoutSize';

const STROKE_WIDTH = 2;

/** A smooth curve through the midpoints of neighbouring values, broken at each gap. */
function buildPath(values: ChartValues, width: number, height: number): string {
  const measuredValues = values.filter((value) => value !== null);
  const minimum = Math.min(...measuredValues);
  const maximum = Math.max(...measuredValues);
  // A minimum range keeps a steady value flat instead of magnifying its rounding noise.
  const range = Math.max(maximum - minimum, maximum * 0.15) || 1;
  const middle = (minimum + maximum) / 2;
  const stepX = (width - 2 * STROKE_WIDTH) / (values.length - 1);
  const getY = (value: number) =>
    height / 2 - ((value - middle) / range) * (height - 2 * STROKE_WIDTH);

  return values
    .map((value, index) => {
      if (value === null) return '';
      const x = STROKE_WIDTH + index * stepX;
      const y = getY(value);
      const nextValue = values[index + 1] ?? null;
      if ((values[index - 1] ?? null) === null) return `M${x} ${y}`;
      if (nextValue === null) return `L${x} ${y}`;
      return `Q${x} ${y} ${x + stepX / 2} ${(y + getY(nextValue)) / 2}`;
    })
    .join('');
}

interface SparklineProps {
  values: ChartValues;
  color: ColorRole;
  style: StyleProp<ViewStyle>;
}

export function Sparkline({ values, color, style }: SparklineProps) {
  const { width, height, onLayout } = useLayoutSize();
  return (
    <View aria-hidden onLayout={onLayout} style={style}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={buildPath(values, width, height)}
          fill="none"
          stroke={usePalette()[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
