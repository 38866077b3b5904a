import type { ColorName } from './colors';

export type Tone = 'neutral' | 'accent' | 'positive' | 'warning' | 'negative';

/** The colours of a state: `text` is readable on `tint`, and `fill` is for bars. */
export const TONES: Record<Tone, Record<'text' | 'tint' | 'fill', ColorName>> = {
  neutral: { text: 'secondaryText', tint: 'inset', fill: 'secondaryText' },
  accent: { text: 'accent', tint: 'accentTint', fill: 'accent' },
  positive: { text: 'positive', tint: 'inset', fill: 'positive' },
  warning: { text: 'warning', tint: 'warningTint', fill: 'warningFill' },
  negative: { text: 'negative', tint: 'negativeTint', fill: 'negative' },
};
