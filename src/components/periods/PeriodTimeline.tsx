import { View } from 'react-native';

import { listVisiblePeriods } from '../../lib/periods';
import { formatTimeOfDay } from '../../lib/timeText';
import { RADII, SIZES, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import type { Activity } from '../../types/activity';
import { AppText } from '../ui/AppText';
import { Column, layoutStyles, Row } from '../ui/Layout';

const MIN_LABELLED_WIDTH_PCT = 5;

export function PeriodTimeline({ activity }: { activity: Activity }) {
  const styles = useStyles();
  const { startedAt, endedAt } = activity;
  if (endedAt === null) return null;

  const convertToPct = (durationMs: number) =>
    (durationMs * 100) / Math.max(1, endedAt - startedAt);
  return (
    <Column aria-hidden gap="xs" style={styles.timeline}>
      <View style={styles.track}>
        {listVisiblePeriods(activity.periods).map(({ id, index, startAt, endAt }) => {
          const widthPct = convertToPct((endAt ?? endedAt) - startAt);
          return (
            <View
              key={id}
              style={[
                styles.block,
                { left: `${convertToPct(startAt - startedAt)}%`, width: `${widthPct}%` },
              ]}
            >
              {widthPct >= MIN_LABELLED_WIDTH_PCT && (
                <AppText variant="captionStrong" color="onPrimary">
                  {index}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
      <Row style={layoutStyles.spaceBetween}>
        {[startedAt, endedAt].map((time, index) => (
          <AppText key={index} variant="caption" color="secondary">
            {formatTimeOfDay(time)}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  timeline: {
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
    borderBottomWidth: SIZES.rule,
    borderColor: palette.divider,
  },
  track: { height: 30, borderRadius: RADII.sm, backgroundColor: palette.inset, overflow: 'hidden' },
  block: {
    position: 'absolute',
    height: '100%',
    minWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    borderWidth: SIZES.rule,
    borderColor: palette.inset,
    backgroundColor: palette.primary,
  },
}));
