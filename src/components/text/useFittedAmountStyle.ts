import { type TextStyle, useWindowDimensions } from 'react-native';

import { AMOUNT_FONT_SIZES, FONT_FAMILIES, GUTTER, MAX_BAR_FONT_SCALE, SPACING } from '../../theme';

export type AmountSize = keyof typeof AMOUNT_FONT_SIZES;

const CHARACTER_WIDTH_EM = 0.63;
const HORIZONTAL_INSET = 2 * (GUTTER + SPACING.xl);

/**
 * Returns the largest style, up to `size`, at which `characterCount` characters fit across a card. The result includes
 * the system text size, so set `allowFontScaling` to false.
 */
export function useFittedAmountStyle(size: AmountSize, characterCount: number): TextStyle & { fontSize: number } {
  const { width, fontScale } = useWindowDimensions();
  const maxFontSize = AMOUNT_FONT_SIZES[size] * Math.min(fontScale, MAX_BAR_FONT_SCALE);
  const fittingFontSize = (width - HORIZONTAL_INSET) / (characterCount * CHARACTER_WIDTH_EM);
  const fontSize = Math.floor(Math.min(maxFontSize, fittingFontSize));
  return {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.03 * fontSize,
  };
}
