import type { ColorScheme } from './colors';

export const HUES = {
  green: '#3B7A4E',
  orange: '#B85A1E',
  blue: '#2C6CA8',
  teal: '#1F7A72',
  purple: '#7A52A8',
  pink: '#B23F62',
  yellow: '#94700A',
  grey: '#6B645C',
} as const;

export interface TileColors {
  background: string;
  glyph: string;
  /** For chart segments and bars. */
  fill: string;
}

const TINT_OPACITY = 0.2;
const WHITE_RATIOS = { light: { glyph: 0, fill: 0 }, dark: { glyph: 0.45, fill: 0.22 } };

function parseChannels(color: string): number[] {
  const digits = /^#([\da-f]{3}|[\da-f]{6})$/i.exec(color.trim())?.[1];
  if (!digits) return parseChannels(HUES.grey);
  const sixDigits = digits.length === 3 ? digits.replace(/./g, '$&$&') : digits;
  return [0, 2, 4].map((index) => parseInt(sixDigits.slice(index, index + 2), 16));
}

function lightenChannels(channels: number[], whiteRatio: number): string {
  return `rgb(${channels.map((channel) => Math.round(channel + (255 - channel) * whiteRatio)).join(', ')})`;
}

/** `color` may come from a user's file. Anything but `#RGB` or `#RRGGBB` gives the grey tile. */
export function getTileColors(color: string | null | undefined, colorScheme: ColorScheme): TileColors {
  const channels = parseChannels(color ?? HUES.grey);
  return {
    background: `rgba(${channels.join(', ')}, ${TINT_OPACITY})`,
    glyph: lightenChannels(channels, WHITE_RATIOS[colorScheme].glyph),
    fill: lightenChannels(channels, WHITE_RATIOS[colorScheme].fill),
  };
}
