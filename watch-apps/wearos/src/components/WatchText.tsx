import { Text, type TextProps } from 'react-native';

import { TEXT_STYLES } from '../../../../src/theme/typography';
import { COLORS, useScale } from '../theme';

/** Larger text would extend beyond the round screen. */
const MAX_FONT_SCALE = 1.1;

const VARIANTS = {
  title: { ...TEXT_STYLES.section, fontSize: 19, lineHeight: 26 },
  name: { ...TEXT_STYLES.bodyStrong, fontSize: 13, lineHeight: 16 },
  overline: { ...TEXT_STYLES.overline, fontSize: 12, lineHeight: 17, letterSpacing: 0.8 },
  clock: { ...TEXT_STYLES.figureSmall, fontSize: 14, lineHeight: 17, letterSpacing: 0.6 },
  figure: { ...TEXT_STYLES.figure, fontSize: 26, lineHeight: 30 },
  label: { ...TEXT_STYLES.figureSmall, fontSize: 14, lineHeight: 17 },
  message: { ...TEXT_STYLES.badge, fontSize: 12, lineHeight: 16 },
};

interface WatchTextProps extends TextProps {
  variant: keyof typeof VARIANTS;
  color?: string;
}

export function WatchText({ variant, color = COLORS.text, style, ...props }: WatchTextProps) {
  const scale = useScale();
  const { fontSize, lineHeight } = VARIANTS[variant];
  const scaledStyle = { color, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[VARIANTS[variant], scaledStyle, style]}
      {...props}
    />
  );
}
