import type { TextStyle } from 'react-native';

import type { FONT_ASSETS } from './fontAssets';

function buildTextStyle(
  fontFamily: keyof typeof FONT_ASSETS,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

function buildFigureStyle(fontSize: number, lineHeight: number): TextStyle {
  const fontFamily = fontSize < 24 ? 'BarlowCondensed_600SemiBold' : 'BarlowCondensed_700Bold';
  return { ...buildTextStyle(fontFamily, fontSize, lineHeight), fontVariant: ['tabular-nums'] };
}

export const TEXT_STYLES = {
  headline: buildTextStyle('Oswald_700Bold', 40, 52),
  pageTitle: buildTextStyle('Oswald_700Bold', 34, 44),
  title: buildTextStyle('Oswald_600SemiBold', 24, 32),
  section: buildTextStyle('Oswald_600SemiBold', 19, 26),
  overline: {
    ...buildTextStyle('Oswald_600SemiBold', 12, 16),
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
  figureSmall: buildFigureStyle(19, 24),
  figure: buildFigureStyle(30, 36),
  figureLarge: buildFigureStyle(38, 44),
  figureExtraLarge: buildFigureStyle(52, 60),
  figureHero: buildFigureStyle(104, 112),
  rowTitle: buildTextStyle('Archivo_600SemiBold', 16, 21),
  body: buildTextStyle('Archivo_400Regular', 15, 21),
  bodyStrong: buildTextStyle('Archivo_600SemiBold', 14, 19),
  caption: buildTextStyle('Archivo_400Regular', 13, 18),
  captionStrong: buildTextStyle('Archivo_600SemiBold', 13, 18),
  badge: buildTextStyle('Archivo_600SemiBold', 12, 16),
  label: {
    ...buildTextStyle('Archivo_600SemiBold', 12, 16),
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Titles and figures start large, so they grow less than reading text. */
export function getMaxFontScale(variant: TextVariant): number {
  const fontSize = TEXT_STYLES[variant].fontSize ?? 0;
  if (fontSize >= 40) return 1;
  if (fontSize >= 30) return 1.15;
  return fontSize >= 19 ? 1.3 : 1.6;
}
