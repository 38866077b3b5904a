import { memoizeByText } from '../../collections';
import { createYielder } from '../../scheduling';
import { readCurrencyCode } from '../amountText';
import type { ColumnMapping, RawEntry, SkipReason, TableRow } from '../types';
import { isBalanceLabel, readUnsettledStatus } from '../vocabulary';
import { normalizeHeader } from './headerVocabulary';
import { isKnownHeader, type TableStructure } from './tableStructure';

function getCell(cells: readonly string[], index: number | undefined): string {
  return index === undefined ? '' : (cells[index] ?? '');
}

function listMoneyIndexes({ amount, debit, credit }: ColumnMapping): number[] {
  return amount === undefined ? [debit, credit].filter((index) => index !== undefined) : [amount];
}

/** Returns whether an unquoted delimiter has split the amount, or shifted another value into its column. */
function isMisaligned(cells: string[], { headers, rowWidth }: TableStructure, mapping: ColumnMapping): boolean {
  const width = headers.length || rowWidth;
  if (cells.length <= width || (cells.length <= rowWidth && !cells.slice(width).some(Boolean))) return false;
  const hasExtraValues = headers.length > 0 && cells.slice(Math.max(width, rowWidth)).some(Boolean);
  return listMoneyIndexes(mapping).some((index) => {
    const isSplit = /^[^.,]*\d,(\d{1,2}|\d{3}(\.\d+)?)$/.test(`${cells[index]},${cells[index + 1]}`);
    return isSplit || (hasExtraValues && Math.min(mapping.payee ?? index, mapping.note ?? index) < index);
  });
}

function buildEntry({ lineNumber, cells }: TableRow, text: string, mapping: ColumnMapping): RawEntry {
  const hasAmountColumn = mapping.amount !== undefined;
  return {
    lineNumber,
    text,
    date: getCell(cells, mapping.date),
    amount: getCell(cells, mapping.amount),
    debit: hasAmountColumn ? '' : getCell(cells, mapping.debit),
    credit: hasAmountColumn ? '' : getCell(cells, mapping.credit),
    direction: getCell(cells, mapping.direction),
    fee: getCell(cells, mapping.fee),
    balance: getCell(cells, mapping.balance),
    payee: getCell(cells, mapping.payee),
    payer: getCell(cells, mapping.payer),
    note: getCell(cells, mapping.note),
    categoryName: getCell(cells, mapping.category),
    currency: getCell(cells, mapping.currency),
    accountName: getCell(cells, mapping.account),
  };
}

/** Returns the currency in a header such as `Amount (EUR)`. */
function findHeaderCurrency(labels: string[], mapping: ColumnMapping): string | undefined {
  const words = listMoneyIndexes(mapping).flatMap((index) => getCell(labels, index).split(' '));
  return words.map(readCurrencyCode).find(Boolean);
}

/** Converts every row but the header to an entry, so that each one is either imported or listed as skipped. */
export async function buildTableEntries(
  table: TableStructure,
  mapping: ColumnMapping,
  delimiter: string,
): Promise<RawEntry[]> {
  const labels = table.headers.map(normalizeHeader);
  const headerCurrency = findHeaderCurrency(labels, mapping);
  const getStatus = memoizeByText(readUnsettledStatus);
  const isBalance = memoizeByText(isBalanceLabel);

  function findSkipReason(entry: RawEntry, cells: string[]): SkipReason | undefined {
    if (isMisaligned(cells, table, mapping)) return 'misalignedColumns';
    // A tracker exports an opening balance as a categorised transaction.
    if (!entry.categoryName && isBalance(entry.payee || (entry.note ?? ''))) return 'balance';
    return getStatus(getCell(cells, mapping.status));
  }

  const entries = table.titleRows.map((row) => buildEntry(row, row.cells.join(delimiter), {}));
  // After a further header, holds the index in that section of each column of the first header.
  let sectionIndexes: number[] | undefined;
  const yieldIfDue = createYielder();
  for (const row of table.bodyRows) {
    await yieldIfDue();
    const cells = sectionIndexes?.map((index) => getCell(row.cells, index)) ?? row.cells;
    const entry = buildEntry({ lineNumber: row.lineNumber, cells }, row.cells.join(delimiter), mapping);
    entry.currency = headerCurrency ?? entry.currency;
    entry.skipReason = findSkipReason(entry, cells);
    if (labels.length > 0 && !/\d/.test(entry.date) && isKnownHeader(row.cells)) {
      const sectionLabels = row.cells.map(normalizeHeader);
      const isRepeated = sectionLabels.join() === labels.join();
      sectionIndexes = isRepeated ? undefined : labels.map((label) => sectionLabels.indexOf(label));
      entry.skipReason = 'notTransaction';
    }
    entries.push(entry);
  }
  return entries;
}
