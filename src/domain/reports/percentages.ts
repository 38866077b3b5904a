import type { FlowTotals } from './queries';

const MAX_PERCENT = 999;

/** Returns an integer within ±`MAX_PERCENT`, or undefined unless `base` is positive. */
function computePercent(part: number, base: number): number | undefined {
  if (base <= 0) return undefined;
  const magnitude = Math.min(Math.round((Math.abs(part) / base) * 100), MAX_PERCENT);
  return magnitude === 0 ? 0 : Math.sign(part) * magnitude;
}

export function computeChangePercent(currentMinor: number, previousMinor: number): number | undefined {
  return computePercent(currentMinor - previousMinor, previousMinor);
}

export function computeNetMinor({ incomeMinor, spentMinor }: FlowTotals): number {
  return incomeMinor - spentMinor;
}

/** Returns the percentage of income that was not spent, or undefined with no income. */
export function computeSavingsRate(totals: FlowTotals): number | undefined {
  return computePercent(computeNetMinor(totals), totals.incomeMinor);
}
