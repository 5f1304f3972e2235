import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { OPACITIES, RADII, SIZES, SPACING } from '../../theme/dimensions';
import type { ColorRole } from '../../theme/palette';
import { usePalette } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './Layout';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'plain' | 'danger';

const VARIANT_ROLES: Record<
  ButtonVariant,
  { label: ColorRole; fill?: ColorRole; border?: ColorRole }
> = {
  primary: { label: 'onPrimary', fill: 'primary' },
  secondary: { label: 'text', border: 'divider' },
  tinted: { label: 'accent', fill: 'accentTint' },
  plain: { label: 'text' },
  danger: { label: 'onPrimary', fill: 'danger' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const roles = VARIANT_ROLES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        roles.fill && { backgroundColor: palette[roles.fill] },
        roles.border && { borderWidth: SIZES.rule, borderColor: palette[roles.border] },
        isDisabled && { opacity: OPACITIES.disabled },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={palette[roles.label]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={roles.label} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'rowTitle'}
        color={roles.label}
        style={[layoutStyles.shrink, layoutStyles.centeredText]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
});
