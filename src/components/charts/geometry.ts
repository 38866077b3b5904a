import { sumItems } from '../../domain/collections';

/** Keeps a zero or tiny value visible. */
const MIN_BAR_HEIGHT = 3;
const MIN_SEGMENT_WIDTH = 4;
const SEGMENT_GAP = 3;

export interface Point {
  x: number;
  y: number;
}

export interface BarLayout {
  baselineY: number;
  /** A negative value hangs below the baseline. */
  getBarExtent(value: number): { y: number; height: number };
}

/** Scales bars from zero, so that all of `values` fit in `height`. */
export function layOutBars(values: readonly number[], height: number): BarLayout {
  const max = Math.max(0, ...values);
  const min = Math.min(0, ...values);
  const scale = (height - 2 * MIN_BAR_HEIGHT) / (max - min || 1);
  const baselineY = min < 0 ? MIN_BAR_HEIGHT + max * scale : height;
  return {
    baselineY,
    getBarExtent(value) {
      const barHeight = Math.max(Math.abs(value) * scale, MIN_BAR_HEIGHT);
      return { y: value < 0 ? baselineY : baselineY - barHeight, height: barHeight };
    },
  };
}

export interface LineLayout {
  points: Point[];
  /** Undefined unless the line crosses zero. */
  zeroY: number | undefined;
  findNearestIndex(x: number): number;
}

/** Spreads `values` evenly inside `inset`, from their minimum to their maximum. Equal values give a centred line. */
export function layOutLine(
  values: readonly number[],
  { width, height, inset }: { width: number; height: number; inset: number },
): LineLayout {
  const max = Math.max(...values);
  const min = Math.min(...values);
  const step = Math.max(width - 2 * inset, 1) / Math.max(values.length - 1, 1);
  const getY = (value: number): number =>
    max === min ? height / 2 : inset + ((max - value) / (max - min)) * (height - 2 * inset);
  return {
    points: values.map((value, index) => ({ x: inset + index * step, y: getY(value) })),
    zeroY: min < 0 && max > 0 ? getY(0) : undefined,
    findNearestIndex: (x) => Math.min(Math.max(Math.round((x - inset) / step), 0), values.length - 1),
  };
}

/** Divides `width` in proportion to the positive `shares`, with a gap between segments. */
export function layOutSegments(shares: readonly number[], width: number): { x: number; width: number }[] {
  const totalShare = sumItems(shares, (share) => share);
  const flexibleWidth = Math.max(width + SEGMENT_GAP - shares.length * (SEGMENT_GAP + MIN_SEGMENT_WIDTH), 0);
  let x = 0;
  return shares.map((share) => {
    const segment = { x, width: MIN_SEGMENT_WIDTH + (share / totalShare) * flexibleWidth };
    x += segment.width + SEGMENT_GAP;
    return segment;
  });
}
