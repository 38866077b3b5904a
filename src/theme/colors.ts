export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  page: '#F6F5F1',
  card: '#FFFFFF',
  inset: '#ECEBE5',
  divider: '#E2E0D9',
  text: '#2A211C',
  secondaryText: '#625C55',
  accent: '#5C3A2A',
  onAccent: '#FFF9F3',
  accentTint: '#EFE4DB',
  summary: '#5C3A2A',
  onSummary: '#FFF9F3',
  onSummarySecondary: '#E6D3C5',
  positive: '#23703F',
  warning: '#845000',
  warningFill: '#C77F0A',
  warningTint: '#FBEFD9',
  negative: '#B3261E',
  negativeTint: '#FBE5E2',
  scrim: '#15110F80',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  page: '#15110F',
  card: '#231D1A',
  inset: '#302925',
  divider: '#3A322D',
  text: '#F5EFE9',
  secondaryText: '#B0A69D',
  accent: '#E0AC90',
  onAccent: '#21150F',
  accentTint: '#3C2C24',
  summary: '#43291D',
  onSummary: '#FFF9F3',
  onSummarySecondary: '#E6D3C5',
  positive: '#6FD394',
  warning: '#F0B95A',
  warningFill: '#F0B95A',
  warningTint: '#3A2D16',
  negative: '#F59088',
  negativeTint: '#40211E',
  scrim: '#000000B3',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
