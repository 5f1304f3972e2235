import { StyleSheet } from 'react-native';

import { MISSING_VALUE_TEXT } from '../../lib/numbers';
import type { ColorRole } from '../../theme/palette';
import { AppText } from './AppText';
import { Row } from './Layout';

export interface FigureProps {
  value: string;
  unit?: string;
  variant?: 'figureSmall' | 'figure' | 'figureLarge' | 'figureExtraLarge' | 'figureHero';
  color?: ColorRole;
}

export function Figure({ value, unit = '', variant = 'figure', color }: FigureProps) {
  return (
    <Row gap="xs" style={styles.figure}>
      <AppText variant={variant} color={color}>
        {value}
      </AppText>
      {unit !== '' && value !== MISSING_VALUE_TEXT && (
        <AppText variant={variant === 'figureHero' ? 'rowTitle' : 'badge'} color="muted">
          {unit}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'baseline', flexShrink: 1, flexWrap: 'wrap' },
});
