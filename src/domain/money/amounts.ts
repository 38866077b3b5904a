import BaseDecimal from 'decimal.js';

import { getMinorDigits } from './currencies';

/** Precise enough for the exact product of any amount and rate. Rounds half away from zero. */
export const Decimal = BaseDecimal.clone({ precision: 64, rounding: BaseDecimal.ROUND_HALF_UP });

export const MAX_MINOR_UNITS = 999_999_999_999;
const RATE_SIGNIFICANT_DIGITS = 12;

/** Rounds the decimal string `amount` to an integer count of minor units, as it is displayed. */
export function toMinorUnits(amount: string, currency: string): number {
  const minorUnits = Number(new Decimal(amount).toFixed(getMinorDigits(currency)).replace('.', ''));
  return minorUnits === 0 ? 0 : minorUnits; // Avoids negative zero.
}

export function fromMinorUnits(minorUnits: number, currency: string): string {
  const digitCount = getMinorDigits(currency);
  return new Decimal(`${minorUnits}e-${digitCount}`).toFixed(digitCount);
}

export function roundAmount(amount: string, currency: string): string {
  return fromMinorUnits(toMinorUnits(amount, currency), currency);
}

/** Returns `amount` with the opposite sign and the same digits. */
export function negateAmount(amount: string): string {
  if (amount.startsWith('-')) return amount.slice(1);
  return new Decimal(amount).isZero() ? amount : `-${amount}`;
}

export function getAbsoluteAmount(amount: string): string {
  return amount.replace(/^-/, '');
}

/** Returns the exact product of `amount` and `rate`, with at least the minor digits of `quoteCurrency`. */
export function convertAmount(amount: string, rate: string, quoteCurrency: string): string {
  const product = new Decimal(amount).times(rate);
  return product.toFixed(Math.max(product.decimalPlaces(), getMinorDigits(quoteCurrency)));
}

/** Returns the rate that turns `baseAmount` into `quoteAmount`, to 12 significant digits. */
export function computeRate(quoteAmount: string, baseAmount: string): string {
  return new Decimal(quoteAmount).dividedBy(baseAmount).abs().toSignificantDigits(RATE_SIGNIFICANT_DIGITS).toFixed();
}

/**
 * Divides `totalMinorUnits` in proportion to the decimal strings `weights`. Each share is the difference of two
 * rounded running totals, so the shares sum to `totalMinorUnits` exactly. `weights` must not sum to zero.
 */
export function allocateMinorUnits(totalMinorUnits: number, weights: readonly string[]): number[] {
  const totalWeight = Decimal.sum(...weights);
  let runningWeight = new Decimal(0);
  let allocatedMinorUnits = 0;
  return weights.map((weight) => {
    runningWeight = runningWeight.plus(weight);
    const runningTotal = runningWeight.times(totalMinorUnits).dividedBy(totalWeight).round().toNumber();
    const share = runningTotal - allocatedMinorUnits;
    allocatedMinorUnits = runningTotal;
    return share === 0 ? 0 : share;
  });
}
