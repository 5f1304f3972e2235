import { useState } from 'react';

import { findOpenPeriod, getDefaultPeriodName, listVisiblePeriods } from '../../lib/periods';
import { SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import type { Activity } from '../../types/activity';
import type { Period } from '../../types/period';
import { PeriodNameSheet } from '../periods/PeriodNameSheet';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column, layoutStyles, Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { ElapsedTime } from './ElapsedTime';

function getTexts(openPeriod: Period | undefined, lastPeriod: Period | undefined) {
  if (openPeriod) {
    const label = getDefaultPeriodName(openPeriod.index);
    return { label, title: openPeriod.name === label ? 'Add a name' : openPeriod.name };
  }
  return lastPeriod
    ? { label: 'Rest after', title: lastPeriod.name }
    : { label: 'No period yet', title: 'Recording' };
}

/** The open period, or the rest since the last one. A tap names that period. */
export function PeriodBar({ activity }: { activity: Activity }) {
  const styles = useStyles();
  const [isNaming, setIsNaming] = useState(false);
  const openPeriod = findOpenPeriod(activity.periods);
  const lastPeriod = listVisiblePeriods(activity.periods).at(-1);
  const { label, title } = getTexts(openPeriod, lastPeriod);

  return (
    <>
      <Touchable
        accessibilityHint="Names the period"
        disabled={!lastPeriod}
        onPress={() => setIsNaming(true)}
        style={styles.bar}
      >
        <Column style={layoutStyles.fill}>
          <AppText variant="label" color="heroSecondary">
            {label}
          </AppText>
          <Row>
            <AppText
              variant="section"
              color="heroText"
              numberOfLines={1}
              style={layoutStyles.shrink}
            >
              {title}
            </AppText>
            {lastPeriod && <Icon name="edit-2" size={14} color="heroSecondary" />}
          </Row>
        </Column>
        <AppText variant="figureLarge" color={openPeriod ? 'heroText' : 'heroSecondary'}>
          <ElapsedTime
            activity={activity}
            sinceAt={lastPeriod?.endAt ?? lastPeriod?.startAt ?? activity.startedAt}
          />
        </AppText>
      </Touchable>
      {isNaming && lastPeriod && (
        <PeriodNameSheet period={lastPeriod} onClose={() => setIsNaming(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm - 1,
    backgroundColor: palette.hero,
  },
}));
