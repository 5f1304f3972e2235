import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '../../theme/palette';
import { usePalette } from '../../theme/themeContext';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TEXT_STYLES[variant], { color: palette[color] }, style]}
      {...props}
    />
  );
}
