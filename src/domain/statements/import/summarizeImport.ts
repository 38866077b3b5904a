import { getBalance } from '../../accounts/balances';
import { groupItems, sumItems } from '../../collections';
import type { DateRange } from '../../dates/calendar';
import { getRecord } from '../../ledger/changes';
import type { Account } from '../../records/schemas';
import type { Services } from '../../services';
import type { ImportRow } from './buildImportRows';
import type { Suggestion } from './listSuggestions';
import type { ImportPreview } from './previewImport';

/** What an import does to one account, in that account's minor units. */
export interface AccountSummary extends DateRange {
  account: Account;
  rowCount: number;
  inflowMinor: number;
  outflowMinor: number;
  /** Rows that the sums leave out because they await a rate. */
  pendingCount: number;
  /** Today's balance before the import. */
  balanceMinor: number;
  balanceChangeMinor: number;
}

export function listAcceptedSuggestions(
  { suggestions }: ImportPreview,
  acceptedKeys: ReadonlySet<string>,
): Suggestion[] {
  return suggestions.filter(({ key }) => acceptedKeys.has(key));
}

/** Leaves out the rows of accepted matches. A row that joins a transfer takes that transaction's date. */
export function listAddedRows(preview: ImportPreview, acceptedKeys: ReadonlySet<string>): ImportRow[] {
  const suggestionsByRow = new Map(listAcceptedSuggestions(preview, acceptedKeys).map((item) => [item.row, item]));
  return preview.newRows.flatMap((row) => {
    const suggestion = suggestionsByRow.get(row);
    if (!suggestion) return row;
    return suggestion.kind === 'match'
      ? []
      : { ...row, transaction: { ...row.transaction, date: suggestion.entry.date } };
  });
}

export function summarizeImport(
  services: Pick<Services, 'accounts' | 'ledger' | 'today'>,
  addedRows: readonly ImportRow[],
): AccountSummary[] {
  const today = services.today.getState().date;
  return [...groupItems(addedRows, ({ transaction }) => transaction.accountId)].map(([accountId, rows]) => {
    const account = getRecord(services.ledger, 'account', accountId);
    const dates = rows.map(({ transaction }) => transaction.date);
    const countedRows = rows.filter(
      ({ transaction: { date } }) => date >= (account.openingDate ?? '') && date <= today,
    );
    return {
      account,
      rowCount: rows.length,
      startDate: dates.reduce((left, right) => (left < right ? left : right)),
      endDate: dates.reduce((left, right) => (left > right ? left : right)),
      inflowMinor: sumItems(rows, ({ accountMinor }) => Math.max(accountMinor ?? 0, 0)),
      outflowMinor: sumItems(rows, ({ accountMinor }) => Math.min(accountMinor ?? 0, 0)),
      pendingCount: rows.filter(({ accountMinor }) => accountMinor === null).length,
      balanceMinor: getBalance(services, account, today).amountMinor,
      balanceChangeMinor: sumItems(countedRows, ({ accountMinor }) => accountMinor ?? 0),
    };
  });
}
