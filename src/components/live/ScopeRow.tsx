import { StyleSheet } from 'react-native';

import { useDisplayFormat } from '../../hooks/useSettings';
import { describeTarget } from '../../lib/targets';
import { SIZES, SPACING } from '../../theme/dimensions';
import type { Target } from '../../types/target';
import { AppText } from '../ui/AppText';
import { Dropdown } from '../ui/Dropdown';
import { Row } from '../ui/Layout';

export type LiveScope = 'activity' | 'period';

interface ScopeRowProps {
  target: Target | undefined;
  scope: LiveScope;
  /** Undefined before the first period. */
  periodLabel: string | undefined;
  onChange: (scope: LiveScope) => void;
}

export function ScopeRow({ target, scope, periodLabel, onChange }: ScopeRowProps) {
  const format = useDisplayFormat();
  return (
    <Row style={styles.row}>
      <AppText variant="caption" color="secondary" numberOfLines={2} style={styles.target}>
        {target
          ? `${target.athleteId === null ? 'Group target' : 'Target'}: ${describeTarget(target, format)}`
          : 'No target for the group'}
      </AppText>
      {periodLabel !== undefined && (
        <Dropdown
          title="Show totals for"
          subtitle="Targets always count the whole activity."
          choices={[
            { value: 'activity', label: 'Whole activity' },
            { value: 'period', label: periodLabel },
          ]}
          value={scope}
          onChange={onChange}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, paddingVertical: SPACING.sm },
  row: { minHeight: SIZES.touchTarget, marginVertical: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
