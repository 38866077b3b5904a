import type { TextStyle } from 'react-native';

/** Android ignores `fontWeight` for a font loaded at run time, so the family name selects the weight. */
export const FONT_FAMILIES = {
  regular: 'Manrope_400Regular',
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

export const TYPOGRAPHY = {
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 30, letterSpacing: -0.3 },
  section: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const AMOUNT_FONT_SIZES = { hero: 52, large: 34 } as const;

/** Limits the system text size in titles and bars, whose width is fixed. */
export const MAX_BAR_FONT_SCALE = 1.3;
