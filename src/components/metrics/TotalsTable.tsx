import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useDisplayFormat } from '../../hooks/useSettings';
import { formatDuration } from '../../lib/timeText';
import { formatValue, getUnitSymbol, type Quantity } from '../../lib/units';
import { SIZES, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import { getMaxFontScale } from '../../theme/typography';
import type { Totals } from '../../types/sample';
import { AppText } from '../ui/AppText';
import { HorizontalScrollView } from '../ui/HorizontalScrollView';
import { layoutStyles } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

const ROW_HEIGHT = SIZES.touchTarget;
const HEADER_HEIGHT = 32;

const COLUMNS: { label: string; quantity: Quantity; field: keyof Totals }[] = [
  { label: 'Dist.', quantity: 'distance', field: 'distanceM' },
  { label: 'HS', quantity: 'highSpeedDistance', field: 'hsDistanceM' },
  { label: 'Top', quantity: 'speed', field: 'maxSpeedMs' },
  { label: 'Load', quantity: 'playerLoad', field: 'playerLoad' },
  { label: 'Max', quantity: 'heartRate', field: 'maxHrBpm' },
  { label: 'Accels', quantity: 'accelerations', field: 'accelCount' },
  { label: '', quantity: 'workRate', field: 'metresPerMinute' },
];

interface TotalsTableRow {
  key: string;
  name: string;
  /** Shown under the name. */
  detail?: ReactNode;
  /** Read by screen readers in place of `detail`. */
  detailText?: string;
  durationMs?: number;
  totals: Totals;
  onPress?: () => void;
}

interface TotalsTableProps {
  nameHeader: string;
  rows: TotalsTableRow[];
}

/** Names stay in place while the numbers scroll sideways. A screen reader hears a row from its name. */
export function TotalsTable({ nameHeader, rows }: TotalsTableProps) {
  const styles = useStyles();
  const format = useDisplayFormat();
  const scale = Math.min(
    Math.max(useWindowDimensions().fontScale, 1),
    getMaxFontScale('bodyStrong'),
  );
  const headerStyle = [styles.cell, { height: HEADER_HEIGHT * scale }];
  const cellStyle = [styles.cell, { height: ROW_HEIGHT * scale }];

  const timeColumn = {
    header: 'Time',
    values: rows.flatMap(({ durationMs }) =>
      durationMs === undefined ? [] : formatDuration(durationMs),
    ),
  };
  const totalColumns = COLUMNS.map(({ label, quantity, field }) => ({
    header: `${label} ${getUnitSymbol(quantity, format)}`.trim(),
    values: rows.map(({ totals }) => formatValue(quantity, totals[field], format)),
  }));
  const columns = timeColumn.values.length > 0 ? [timeColumn, ...totalColumns] : totalColumns;

  return (
    <View style={styles.table}>
      <View style={styles.nameColumn}>
        <View style={[headerStyle, styles.nameCell]}>
          <AppText variant="badge" color="muted">
            {nameHeader}
          </AppText>
        </View>
        {rows.map(({ key, name, detail, detailText, onPress }, rowIndex) => (
          <Touchable
            key={key}
            aria-label={[
              name,
              detailText,
              ...columns.map(({ header, values }) => `${header} ${values[rowIndex]}`),
            ]
              .filter(Boolean)
              .join(', ')}
            onPress={onPress}
            style={[cellStyle, styles.nameCell]}
          >
            <AppText variant="bodyStrong" numberOfLines={1}>
              {name}
            </AppText>
            {detail}
          </Touchable>
        ))}
      </View>
      <HorizontalScrollView
        aria-hidden
        background="background"
        style={layoutStyles.fill}
        contentContainerStyle={styles.columns}
      >
        {columns.map(({ header, values }) => (
          <View key={header} style={styles.column}>
            <View style={[headerStyle, styles.valueCell]}>
              <AppText variant="badge" color="muted">
                {header}
              </AppText>
            </View>
            {rows.map(({ key, onPress }, rowIndex) => (
              <Touchable
                key={key}
                tabIndex={-1}
                onPress={onPress}
                style={[cellStyle, styles.valueCell]}
              >
                <AppText variant="figureSmall">{values[rowIndex]}</AppText>
              </Touchable>
            ))}
          </View>
        ))}
      </HorizontalScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  table: { flexDirection: 'row' },
  nameColumn: { width: '38%' },
  columns: { flexGrow: 1, paddingRight: SPACING.gutter },
  column: { flexGrow: 1 },
  cell: { justifyContent: 'center', borderBottomWidth: SIZES.rule, borderColor: palette.divider },
  nameCell: { paddingLeft: SPACING.gutter, paddingRight: SPACING.xs },
  valueCell: { alignItems: 'flex-end', paddingLeft: SPACING.lg },
}));
