import { countMatches, findMaxBy } from '../../collections';
import type { ColumnProfile } from './columnProfiles';

export type MoneyColumns = Partial<Record<'amount' | 'debit' | 'credit' | 'fee' | 'balance', ColumnProfile>>;

const TOLERANCE = 0.0005;
const MIN_RECONCILED_SHARE = 0.6;

function computeChange({ amount, debit, credit, fee }: MoneyColumns, rowIndex: number): number {
  const getMagnitude = (column?: ColumnProfile): number => Math.abs(column?.numbers[rowIndex] ?? 0);
  return (amount?.numbers[rowIndex] ?? 0) + getMagnitude(credit) - getMagnitude(debit) - getMagnitude(fee);
}

/** Returns the share of balance differences that `columns` explain, whether the file is oldest or newest first. */
function measureReconciliation(columns: MoneyColumns, ignoresSign: boolean): number {
  const balances = columns.balance?.numbers ?? [];
  function countExplainedRows(previousOffset: number): number {
    return countMatches(balances, (balance, index) => {
      const difference = balance - (balances[index + previousOffset] ?? NaN);
      const change = computeChange(columns, index);
      const error = ignoresSign ? Math.abs(difference) - Math.abs(change) : difference - change;
      return change !== 0 && Math.abs(error) < TOLERANCE;
    });
  }
  return Math.max(countExplainedRows(-1), countExplainedRows(1)) / Math.max(1, balances.length - 1);
}

/** Returns whether the balance rises and falls with the signs as printed. */
export function hasReconciledSigns(columns: MoneyColumns): boolean {
  return measureReconciliation(columns, false) >= Math.max(MIN_RECONCILED_SHARE, measureReconciliation(columns, true));
}

/** Returns the candidate that best explains one of `balanceColumns`, together with that balance. */
export function findReconciledColumns(
  candidates: readonly MoneyColumns[],
  balanceColumns: readonly ColumnProfile[],
): MoneyColumns | undefined {
  const combinations = candidates.flatMap((candidate) =>
    balanceColumns
      .filter((balance) => !Object.values(candidate).includes(balance))
      .map((balance) => ({ ...candidate, balance })),
  );
  // A single amount column may take its sign from a direction column.
  const getShare = (columns: MoneyColumns): number => measureReconciliation(columns, columns.amount !== undefined);
  const bestColumns = findMaxBy(combinations, getShare);
  return bestColumns && getShare(bestColumns) >= MIN_RECONCILED_SHARE ? bestColumns : undefined;
}
