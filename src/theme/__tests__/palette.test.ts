import { PALETTES, TONE_ROLES } from '../palette';

/** WCAG 2 relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ROLES = ['text', 'secondary', 'muted', 'accent', 'success', 'warning', 'danger'];

const TEXT_PAIRS = [
  ...['background', 'surface', 'inset', 'dangerTint'].flatMap((background) =>
    TEXT_ROLES.map((role) => [role, background]),
  ),
  ...Object.values(TONE_ROLES).map(({ foreground, background }) => [foreground, background]),
  ...['heroText', 'heroSecondary', 'heroHighlight'].map((role) => [role, 'hero']),
  ...['primary', 'danger', 'accent'].map((background) => ['onPrimary', background]),
];

describe.each(Object.entries(PALETTES))('%s palette', (_scheme, palette) => {
  it.each(TEXT_PAIRS)(
    'gives %s text on %s a contrast of at least 4.5',
    (foreground, background) => {
      expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );

  it('gives the input outline a contrast of at least 3', () => {
    expect(getContrastRatio(palette.outline, palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
