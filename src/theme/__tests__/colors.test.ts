import { type ColorName, COLORS } from '../colors';
import { TONES } from '../tones';

function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const SURFACES: ColorName[] = ['page', 'card', 'inset'];
const TEXT_COLORS: ColorName[] = ['text', 'secondaryText', 'accent', 'positive', 'warning', 'negative'];
const COLOR_PAIRS: ColorName[][] = [
  ...SURFACES.flatMap((surface) => TEXT_COLORS.map((text) => [text, surface])),
  ...[TONES.accent, TONES.warning, TONES.negative].map(({ text, tint }) => [text, tint]),
  ['onAccent', 'accent'],
  ['onSummary', 'summary'],
  ['onSummarySecondary', 'summary'],
  ['accentTint', 'text'],
];

describe.each(Object.entries(COLORS))('the %s theme', (_colorScheme, colors) => {
  it.each(COLOR_PAIRS)('has a contrast of at least 4.5 for %s on %s', (text, background) => {
    expect(computeContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
