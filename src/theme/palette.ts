const heroColors = {
  heroText: '#FFFFFF',
  heroSecondary: '#B9C4D8',
  heroHighlight: '#5EE6B0',
  heroTrack: '#3A4A68',
};

const lightPalette = {
  ...heroColors,
  background: '#FAFAF8',
  surface: '#FFFFFF',
  inset: '#F0F2F5',
  divider: '#E1E4EA',
  outline: '#7D8796',
  text: '#13213A',
  secondary: '#4B5668',
  muted: '#626C7C',
  primary: '#13213A',
  onPrimary: '#FFFFFF',
  accent: '#1A56D6',
  accentTint: '#E7EEFC',
  success: '#046C4E',
  successTint: '#E1F3EC',
  warning: '#9A4A06',
  warningTint: '#FCF0DC',
  danger: '#C02718',
  dangerTint: '#FCE9E6',
  hero: '#13213A',
  backdrop: '#0A111E',
};

export type ColorRole = keyof typeof lightPalette;
export type Palette = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

const darkPalette: Palette = {
  ...heroColors,
  background: '#0A111E',
  surface: '#131C2D',
  inset: '#1C273B',
  divider: '#27334B',
  outline: '#7D8796',
  text: '#EAEFF7',
  secondary: '#B2BCCC',
  muted: '#93A0B4',
  primary: '#85AEFF',
  onPrimary: '#0A111E',
  accent: '#85AEFF',
  accentTint: '#1B2C4F',
  success: '#45D9A1',
  successTint: '#11352F',
  warning: '#F7BC55',
  warningTint: '#3A2E17',
  danger: '#FF8E82',
  dangerTint: '#3F2024',
  hero: '#1E3158',
  backdrop: '#000000',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_ROLES: Record<Tone, { foreground: ColorRole; background: ColorRole }> = {
  neutral: { foreground: 'secondary', background: 'inset' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};
