import Papa from 'papaparse';

import { fromMinorUnits } from '../money/amounts';
import type { Transaction } from '../records/schemas';
import type { ProgressListener } from '../scheduling';
import type { CategoryEntry, TransactionEffects } from '../transactions/effects';
import type { TransactionFilter } from '../transactions/queries';
import { type DisplayNames, type ExportServices, exportTransactions, type TextFormat } from './exportTransactions';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
const COLUMNS = [
  'Date',
  'Payee',
  'Amount',
  'Currency',
  'Account',
  'Category',
  'Kind',
  'Transfer account',
  'Home amount',
  'Home currency',
  'Tags',
  'Note',
  'Added by',
  'ID',
] as const;

/** A spreadsheet that splits on semicolons or tabs ignores our quotes, so a cell may also start inside a field. */
const CELL_START = /(^|[;\t\r\n])([\s";]*)([=+\-@＝＋－＠]?)/g;

type CsvRow = Record<(typeof COLUMNS)[number], string>;

function escapeFormulas(text: string): string {
  return text.replace(CELL_START, (match, separator: string, padding: string, operator: string) =>
    operator ? `${separator}${padding}'${operator}` : match,
  );
}

function formatLines(rows: string[][]): string {
  return rows.length > 0 ? `${Papa.unparse(rows)}\r\n` : '';
}

function matchesFilter({ categoryId, flow }: CategoryEntry, filter: TransactionFilter): boolean {
  return (!filter.categoryIds?.length || filter.categoryIds.includes(categoryId)) && (filter.flow ?? flow) === flow;
}

/** A split transaction gives a row for each split that matches `filter`, so that the columns add up as in the app. */
export function exportCsv(
  services: ExportServices,
  { filter, names }: { filter: TransactionFilter; names: DisplayNames },
  onProgress?: ProgressListener,
): Promise<void> {
  const { homeCurrency } = services.ledger.getSettings();

  function listRows(transaction: Transaction, effects: TransactionEffects): CsvRow[] {
    const { amount, splits, transfer } = transaction;
    return (splits?.length ? splits : [{ amount, note: undefined }]).flatMap((split, index) => {
      const entry = effects.categoryEntries[index];
      if (entry && !matchesFilter(entry, filter)) return [];
      const { homeMinor } = entry ?? effects;
      return {
        Date: transaction.date,
        Payee: escapeFormulas(transaction.payee),
        Amount: split.amount,
        Currency: transaction.currency,
        Account: escapeFormulas(names.getAccountName(transaction.accountId)),
        Category: entry?.categoryId ? escapeFormulas(names.getCategoryLabel(entry.categoryId).name) : '',
        Kind: effects.type,
        'Transfer account': transfer ? escapeFormulas(names.getAccountName(transfer.accountId)) : '',
        'Home amount': homeMinor === null ? '' : fromMinorUnits(homeMinor, homeCurrency),
        'Home currency': homeCurrency,
        Tags: escapeFormulas(transaction.tags?.join(', ') ?? ''),
        Note: escapeFormulas([transaction.note, split.note].filter(Boolean).join(' / ')),
        'Added by': escapeFormulas(transaction.createdBy ?? ''),
        ID: transaction.id,
      };
    });
  }

  const format: TextFormat = {
    extension: 'csv',
    mimeType: 'text/csv',
    header: BYTE_ORDER_MARK + formatLines([[...COLUMNS]]),
    formatTransaction: (transaction, effects) =>
      formatLines(listRows(transaction, effects).map((row) => COLUMNS.map((column) => row[column]))),
  };
  return exportTransactions(services, { format, filter }, onProgress);
}
