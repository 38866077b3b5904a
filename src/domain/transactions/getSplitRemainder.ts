import { sumItems } from '../collections';
import type { AppError } from '../errors';
import { type DecimalMark, readMinorUnits } from '../money/parseAmount';
import type { TransactionFormValues } from './transactionForm';

interface SplitRemainder {
  /** The part of the amount that no split has yet. Negative if the splits exceed it. */
  remainderMinor: number;
  /** By split index. */
  splitErrors: (AppError | undefined)[];
}

/** For feedback while the user types, so a blank or invalid amount counts as zero. */
export function getSplitRemainder(
  { amount, currency, splits }: Pick<TransactionFormValues, 'amount' | 'currency' | 'splits'>,
  decimalMark: DecimalMark,
): SplitRemainder {
  const parts = splits.map((split) => readMinorUnits(split.amount.trim() || '0', currency, decimalMark));
  return {
    remainderMinor:
      readMinorUnits(amount, currency, decimalMark).minorUnits - sumItems(parts, ({ minorUnits }) => minorUnits),
    splitErrors: parts.map(({ error }) => error),
  };
}
