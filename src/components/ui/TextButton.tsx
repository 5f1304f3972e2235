import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../theme/dimensions';
import type { ColorRole } from '../../theme/palette';
import type { TextVariant } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface TextAction {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

interface TextButtonProps extends TextAction {
  variant?: TextVariant;
  color?: ColorRole;
  trailingIcon?: IconName;
  isUnderlined?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  variant = 'bodyStrong',
  color = 'accent',
  trailingIcon,
  isUnderlined = false,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText
        variant={variant}
        color={color}
        numberOfLines={1}
        style={[styles.label, isUnderlined && styles.underlined]}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
