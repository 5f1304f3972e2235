import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../theme/dimensions';
import { TONE_ROLES, type Tone } from '../../theme/palette';
import { usePalette } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles, Row } from './Layout';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { foreground, background } = TONE_ROLES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: usePalette()[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="badge" color={foreground} numberOfLines={1} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.xl,
  },
});
