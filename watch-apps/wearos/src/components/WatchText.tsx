import { Text, type TextProps } from 'react-native';

import { TEXT_STYLES } from '../../../../src/theme/typography';
import { COLORS, useScale } from '../theme';

const VARIANTS = {
  title: { ...TEXT_STYLES.section, fontSize: 19, lineHeight: 26 },
  name: { ...TEXT_STYLES.bodyStrong, fontSize: 13, lineHeight: 16 },
  overline: { ...TEXT_STYLES.overline, fontSize: 12, lineHeight: 17, letterSpacing: 0.6 },
  clock: { ...TEXT_STYLES.figureSmall, fontSize: 14, lineHeight: 17, letterSpacing: 0.6 },
  figure: { ...TEXT_STYLES.figure, fontSize: 25, lineHeight: 29 },
  label: { ...TEXT_STYLES.figureSmall, fontSize: 13.5, lineHeight: 17 },
  message: { ...TEXT_STYLES.badge, fontSize: 12, lineHeight: 16 },
};

interface WatchTextProps extends TextProps {
  variant: keyof typeof VARIANTS;
  color?: string;
}

/** The activity screen fills the circle, so only titles and messages follow the system's text size. */
function getMaxFontScale(variant: WatchTextProps['variant']): number {
  return variant === 'title' || variant === 'message' ? 1.2 : 1;
}

export function WatchText({ variant, color = COLORS.text, style, ...props }: WatchTextProps) {
  const scale = useScale();
  const { fontSize, lineHeight } = VARIANTS[variant];
  const scaledStyle = { color, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[VARIANTS[variant], scaledStyle, style]}
      {...props}
    />
  );
}
