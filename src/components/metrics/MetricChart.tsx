import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { useDisplayFormat } from '../../hooks/useSettings';
import { getAxisMaximum, type ChartValues } from '../../lib/chartSeries';
import { METRIC_DEFINITIONS } from '../../lib/metrics';
import { formatNumber } from '../../lib/numbers';
import { convertFromSi, formatQuantity, formatValue } from '../../lib/units';
import { SPACING } from '../../theme/dimensions';
import { usePalette } from '../../theme/themeContext';
import { TEXT_STYLES } from '../../theme/typography';
import type { Metric } from '../../types/metric';
import type { Target } from '../../types/target';
import { AppText } from '../ui/AppText';
import { layoutStyles, Row } from '../ui/Layout';
import { useLayoutSize } from '../ui/useLayoutSize';

const MIN_PLOT_HEIGHT = 88;
/** The space that the library adds above and below the plot. */
const PLOT_MARGIN = 20;
const AXIS_CHARACTER_WIDTH = 8;

interface MetricChartProps {
  metric: Metric;
  values: ChartValues;
  target: Target | undefined;
  /** For the start, middle and end of the time axis. */
  timeLabels: string[];
}

/** One invisible segment for each run of lines that start or end at a missing value. */
function listGapSegments(values: ChartValues) {
  const segments: { startIndex: number; endIndex: number; color: string }[] = [];
  for (let index = 1; index < values.length; index += 1) {
    if (values[index] !== null && values[index - 1] !== null) continue;
    const lastSegment = segments.at(-1);
    if (lastSegment?.endIndex === index - 1) lastSegment.endIndex = index;
    else segments.push({ startIndex: index - 1, endIndex: index, color: 'transparent' });
  }
  return segments;
}

/** Grows to fill its column. */
export function MetricChart({ metric, values, target, timeLabels }: MetricChartProps) {
  const format = useDisplayFormat();
  const palette = usePalette();
  const { width, height, onLayout } = useLayoutSize();
  const convertValue = (value: number) => convertFromSi(metric, value, format);

  const measuredValues = values.filter((value) => value !== null);
  const peak = measuredValues.length > 0 ? Math.max(...measuredValues) : null;
  const axisMaximum = getAxisMaximum(convertValue(Math.max(peak ?? 0, target?.value ?? 0)));
  const axisLabels = [0, axisMaximum / 2, axisMaximum].map((value) =>
    formatNumber(value, 0, format.locale),
  );
  const axisWidth =
    Math.max(...axisLabels.map(({ length }) => length)) * AXIS_CHARACTER_WIDTH + SPACING.md;
  const plotWidth = Math.max(1, width - axisWidth);
  // Without `labelComponent` the library mounts an empty text view for every point.
  const data = values.map((value) => ({
    value: convertValue(value ?? 0),
    labelComponent: () => null,
  }));
  const targetColor = target?.direction === 'max' ? palette.danger : palette.success;

  return (
    <View
      accessible
      role="img"
      aria-label={`${METRIC_DEFINITIONS[metric].label} chart, highest ${formatQuantity(metric, peak, format)}`}
      style={styles.chart}
    >
      <View onLayout={onLayout} style={styles.plot}>
        <View style={StyleSheet.absoluteFill}>
          <LineChart
            // The area and the line are separate series: the library would copy the gap markers of
            // `lineSegments` into the area's path data, which react-native-svg rejects on Android.
            data={data}
            areaChart1
            color1="transparent"
            data2={data}
            color2={palette.accent}
            lineSegments2={listGapSegments(values)}
            hideDataPoints
            disableScroll
            width={plotWidth}
            height={Math.max(MIN_PLOT_HEIGHT, height - PLOT_MARGIN)}
            // The library clips points beyond `width` instead of scaling them.
            spacing={plotWidth / Math.max(1, values.length - 1)}
            initialSpacing={0}
            endSpacing={0}
            thickness={2}
            startFillColor={palette.accent}
            endFillColor={palette.accent}
            startOpacity={0.14}
            endOpacity={0.14}
            maxValue={axisMaximum}
            noOfSections={2}
            yAxisLabelTexts={axisLabels}
            yAxisLabelWidth={axisWidth}
            yAxisTextStyle={[TEXT_STYLES.caption, { color: palette.muted }]}
            yAxisThickness={0}
            xAxisColor={palette.divider}
            rulesType="solid"
            rulesColor={palette.divider}
            showReferenceLine1={target !== undefined}
            referenceLine1Position={convertValue(target?.value ?? 0)}
            referenceLine1Config={{
              width: plotWidth,
              color: targetColor,
              type: 'dashed',
              dashWidth: 4,
              dashGap: 4,
              labelText:
                target &&
                `${target.direction === 'max' ? 'Max' : 'Min'} ${formatValue(metric, target.value, format)}`,
              labelTextStyle: [TEXT_STYLES.badge, styles.targetLabel, { color: targetColor }],
            }}
          />
        </View>
      </View>
      <Row style={[layoutStyles.spaceBetween, { marginLeft: axisWidth, marginTop: -SPACING.sm }]}>
        {timeLabels.map((label, index) => (
          <AppText key={index} variant="caption" color="muted">
            {label}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, marginTop: SPACING.xs, pointerEvents: 'none' },
  plot: { flexGrow: 1, minHeight: MIN_PLOT_HEIGHT + PLOT_MARGIN },
  targetLabel: { left: 0, top: -18 },
});
