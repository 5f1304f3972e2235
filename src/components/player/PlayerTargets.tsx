import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useDisplayFormat } from '../../hooks/useSettings';
import { METRIC_DEFINITIONS } from '../../lib/metrics';
import { describeTarget, evaluateTarget, listEffectiveTargets } from '../../lib/targets';
import { SPACING } from '../../theme/dimensions';
import { TargetBar } from '../targets/TargetBar';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Hint } from '../ui/Hint';
import { Column, layoutStyles, Row } from '../ui/Layout';
import { SectionHeading } from '../ui/SectionHeading';
import type { PlayerSectionProps } from './PlayerChartCard';

export function PlayerTargets({ activity, participant, data }: PlayerSectionProps) {
  const format = useDisplayFormat();
  const targets = listEffectiveTargets(activity.targets, participant.athleteId);
  return (
    <>
      <SectionHeading
        title="Targets"
        action={{
          label: 'Edit',
          accessibilityLabel: 'Edit targets',
          onPress: () => router.navigate(`/targets/${activity.id}`),
        }}
      />
      {targets.map((target) => {
        const progress = evaluateTarget(target, data.activityTotals, data.latestSample);
        return (
          <Column key={target.id} accessible gap="xs" style={styles.target}>
            <Row>
              <AppText variant="rowTitle" style={layoutStyles.fill}>
                {`${METRIC_DEFINITIONS[target.metric].label}, ${describeTarget(target, format)}`}
              </AppText>
              {target.athleteId === null ? (
                <Badge label="Group" />
              ) : (
                <Badge label="Individual" tone="accent" />
              )}
            </Row>
            {progress ? (
              <TargetBar progress={progress} />
            ) : (
              <AppText variant="caption" color="muted">
                Not measured
              </AppText>
            )}
          </Column>
        );
      })}
      {targets.length === 0 && <Hint>No targets in this activity.</Hint>}
    </>
  );
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});
