import { DARK_COLORS, LIGHT_COLORS } from './tokens';

/** WCAG 2.2 relative luminance of '#RRGGBB'. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(color.slice(start, start + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_PAIRS = [
  ...['textPrimary', 'textSecondary', 'accentText', 'danger'].flatMap((text) =>
    ['background', 'surface', 'surfaceInset', 'accentTint'].map((fill) => [text, fill]),
  ),
  ...['debtFirst', 'hybrid', 'investFirst'].map((fill) => ['onStrategy', fill]),
  ['onAccent', 'accentFill'],
  ['onDanger', 'danger'],
  ['onInverseSurface', 'inverseSurface'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of 4.5 or more', (text, fill) => {
    const luminances = [colors[text], colors[fill]].map((color) => getLuminance(color) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
