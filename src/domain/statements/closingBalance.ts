import { Decimal } from '../money/amounts';
import type { DecimalMark } from '../money/parseAmount';
import { readAmountText } from './amountText';
import type { StatementBalance, StatementRow } from './types';

export function hasSingleAccount(rows: readonly StatementRow[]): boolean {
  return rows.every(
    ({ accountName, currency }) => accountName === rows[0]?.accountName && currency === rows[0]?.currency,
  );
}

/**
 * Returns the running balance after the newest row, at either end of the file, if it follows from the balance before
 * it. `balanceTexts` is parallel to `rows`.
 */
export function findClosingBalance(
  rows: readonly StatementRow[],
  balanceTexts: readonly string[],
  decimalMark: DecimalMark,
): StatementBalance | undefined {
  function readVerifiedBalance(index: number, previousIndex: number): StatementBalance | undefined {
    const row = rows[index];
    const amount = readAmountText(balanceTexts[index] ?? '', decimalMark);
    if (!row || !amount || rows.some(({ date }) => date > row.date)) return undefined;
    const previousAmount = readAmountText(balanceTexts[previousIndex] ?? '', decimalMark);
    const isVerified = previousAmount ? new Decimal(previousAmount).plus(row.amount).equals(amount) : rows.length === 1;
    return isVerified ? { amount, date: row.date } : undefined;
  }

  return readVerifiedBalance(rows.length - 1, rows.length - 2) ?? readVerifiedBalance(0, 1);
}
