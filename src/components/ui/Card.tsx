import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ReactNode } from 'react';

import { RADII, SIZES, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import { Touchable } from './Touchable';

export type CardVariant = 'surface' | 'hero' | 'alert' | 'inactive' | 'placeholder';

interface CardProps {
  children: ReactNode;
  variant?: CardVariant;
  accessibilityLabel?: string;
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'surface',
  accessibilityLabel,
  onPress,
  onLongPress,
  style,
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADII.lg,
    borderWidth: SIZES.rule,
    borderStyle: 'solid',
  },
  surface: { backgroundColor: palette.surface, borderColor: palette.divider },
  hero: { padding: SPACING.gutter, backgroundColor: palette.hero, borderColor: palette.hero },
  alert: {
    backgroundColor: palette.dangerTint,
    borderColor: palette.danger,
    outlineWidth: SIZES.rule,
    outlineStyle: 'solid',
    outlineColor: palette.danger,
  },
  inactive: { borderStyle: 'dashed', borderColor: palette.outline },
  placeholder: { borderStyle: 'dashed', borderColor: palette.accent },
}));
