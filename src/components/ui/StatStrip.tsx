import { View } from 'react-native';

import { SIZES, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Figure } from './Figure';

interface Stat {
  label: string;
  value: string;
  unit?: string;
}

export function StatStrip({ stats }: { stats: Stat[] }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {stats.map(({ label, value, unit = '' }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value} ${unit}`.trimEnd()}
          style={[styles.cell, index > 0 && styles.laterCell]}
        >
          <AppText variant="label" color="muted" numberOfLines={1}>
            {label}
          </AppText>
          <Figure value={value} unit={unit} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: SIZES.headerRule,
    borderColor: palette.divider,
  },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.xs,
  },
  laterCell: { paddingLeft: SPACING.lg, borderLeftWidth: SIZES.rule, borderColor: palette.divider },
}));
